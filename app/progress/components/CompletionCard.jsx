// Sessions done against sessions planned. Those still to come don't count against the athlete.
import { sum } from '@passada/domain/numbers';
import { Fragment } from 'react';

import Plot from '../../../src/components/charts/Plot';
import Card from '../../../src/components/ui/Card';
import Figure from '../../../src/components/ui/Figure';
import Text from '../../../src/components/ui/Text';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';
import { placeOf, weekAxis } from '../../../src/lib/progress/weekAxis';
import Bar from './Bar';

export default function CompletionCard({ completion, weeks }) {
  const { t, format } = useText();
  const { tones, track } = useTheme();
  const done = sum(completion, (week) => week.doneSessions);
  const partly = sum(completion, (week) => week.partlyDoneSessions);
  const due = done + partly + sum(completion, (week) => week.missedSessions);
  if (!due) return null;

  const most = Math.max(...completion.map((week) => week.plannedSessions));
  const summary = t('progress.completion.done', { done, count: due });

  return (
    <Card title={t('progress.completion.title')}>
      <Figure {...format.parts.percent((100 * done) / due)} label={summary} />
      <Plot
        {...weekAxis(weeks, format)}
        height={96}
        yDomain={[0, most]}
        yTicks={[0, most]}
        formatY={format.count}
        summary={t('progress.completion.summary')}
      >
        {(scales) =>
          completion.map(({ weekStart, plannedSessions, doneSessions }) => {
            const bar = { ...scales, place: placeOf(weekStart, weeks) };
            return (
              <Fragment key={weekStart}>
                <Bar {...bar} value={plannedSessions} colour={track} />
                {doneSessions > 0 && <Bar {...bar} value={doneSessions} colour={tones.good} />}
              </Fragment>
            );
          })
        }
      </Plot>
      {partly > 0 && <Text tone="soft">{t('progress.completion.partly', { count: partly })}</Text>}
    </Card>
  );
}
