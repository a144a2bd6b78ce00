// The last 7 days' load against the 28-day average: the two figures that size the next week.
import { loadBalance } from '@passada/domain/progress/load';

import LineChart from '../../../src/components/charts/LineChart';
import Card from '../../../src/components/ui/Card';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';
import { weekAxis } from '../../../src/lib/progress/weekAxis';

const LINES = [
  { name: 'acuteLoad', tone: 'action' },
  { name: 'chronicLoad', tone: 'good', filled: true },
];

export default function LoadCard({ load, weeks }) {
  const { t, format } = useText();
  const { tones } = useTheme();
  const highest = Math.max(10, ...load.weeks.flatMap((week) => [week.acuteLoad, week.chronicLoad]));

  return (
    <Card title={t('progress.load.title')}>
      <Row top>
        {LINES.map(({ name, tone }) => (
          <Figure
            key={name}
            grow
            tone={tone}
            {...format.parts.load(load[name])}
            label={t(`progress.load.${name}`)}
          />
        ))}
        {load.ratio !== null && (
          <Figure {...format.parts.factor(load.ratio)} label={t('progress.load.ratio')} />
        )}
      </Row>
      <LineChart
        {...weekAxis(weeks, format)}
        yDomain={[0, highest]}
        formatY={format.load}
        summary={t('progress.load.summary')}
        series={LINES.map(({ name, tone, filled }) => ({
          points: load.weeks.map((week, place) => [place, week[name]]),
          colour: tones[tone],
          filled,
        }))}
      />
      <Text tone="soft">{t(`progress.load.balances.${loadBalance(load.ratio)}`)}</Text>
    </Card>
  );
}
