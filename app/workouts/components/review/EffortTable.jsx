// Each effort's figures, and where it stood against its target.
import { nounOf } from '@passada/domain/review/sentences';

import Table from '../../../../src/components/charts/Table';
import { useText } from '../../../../src/hooks/useText';

const FIELDS = { duration: 'durationS', pace: 'speedMps', power: 'avgPowerW', heartRate: 'avgHr' };

export default function EffortTable({ efforts, sport }) {
  const { t, format } = useText();
  const measures = ['duration', sport === 'cycle' ? 'power' : 'pace', 'heartRate'].filter(
    (measure) => efforts.some((effort) => effort[FIELDS[measure]]),
  );
  const isJudged = efforts[0].isOnTarget !== null;
  const context = nounOf(efforts);

  const columns = [
    { heading: t('reviewCards.number'), share: 0.5 },
    ...measures.map((measure) => ({
      heading: format.parts[measure](1).unit || t('workouts.figures.time'),
      share: measure === 'heartRate' ? 0.85 : 1.15,
    })),
    ...(isJudged ? [{ heading: t('reviewCards.targetColumn', { context }), share: 1.5 }] : []),
  ];

  function figureOf(effort, measure) {
    const value = effort[FIELDS[measure]];
    const variant = ['pace', 'power'].includes(measure) ? 'strong' : 'body';
    return { text: value ? format.parts[measure](value).value : '–', variant };
  }
  const outcomeOf = ({ side }) => ({
    text: t(`reviewCards.sides.${side ?? 'on'}`, { context }),
    tone: side === null ? 'good' : 'decision',
    variant: 'label',
  });
  const rows = efforts.map((effort, at) => [
    { text: at + 1, tone: 'secondary' },
    ...measures.map((measure) => figureOf(effort, measure)),
    ...(isJudged ? [outcomeOf(effort)] : []),
  ]);

  return <Table label={t(`review.nouns.${context}`)} columns={columns} rows={rows} />;
}
