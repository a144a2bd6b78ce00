// When a workout was done, and every figure that it has.
import { capitalise } from '@passada/domain/format';
import { startTimeOf } from '@passada/domain/workouts/title';
import { StyleSheet } from 'react-native';

import Card from '../../../src/components/ui/Card';
import Chip from '../../../src/components/ui/Chip';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { SPACE } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';
import { mainFigures, otherFigures } from '../../../src/lib/workouts/figures';
import OverlapNote from './OverlapNote';

function Figures({ figures, variant }) {
  if (!figures.length) return null;
  return (
    <Row wrap top gap="none" style={styles.grid}>
      {figures.map((figure) => (
        <Figure
          key={figure.label}
          variant={variant}
          style={[styles.cell, styles[variant]]}
          {...figure}
        />
      ))}
    </Row>
  );
}

const MARKS = {
  race: { icon: 'flag', tone: 'good', holds: ({ isRace }) => isRace },
  indoors: { icon: 'home-outline', holds: ({ isIndoor, isVirtual }) => isIndoor && !isVirtual },
  virtual: { icon: 'tv-outline', holds: ({ isVirtual }) => isVirtual },
  trimmed: { icon: 'cut-outline', holds: ({ trim }) => trim && trim.durationS < trim.untrimmedS },
  corrected: {
    icon: 'create-outline',
    holds: ({ source, chosenDistanceM }) => source !== 'manual' && chosenDistanceM !== null,
  },
  overlaps: { icon: 'copy-outline', holds: ({ overlap }) => Boolean(overlap) },
  noHeartRate: { icon: 'heart-dislike-outline', holds: ({ ignoresHeartRate }) => ignoresHeartRate },
};

function Marks({ workout }) {
  const { t } = useText();
  const marks = Object.entries(MARKS).filter(([, { holds }]) => holds(workout));
  if (!marks.length) return null;
  return (
    <Row wrap>
      {marks.map(([name, { icon, tone }]) => (
        <Chip key={name} icon={icon} tone={tone} label={t(`workouts.marks.${name}`)} />
      ))}
    </Row>
  );
}

export default function FiguresCard({ workout }) {
  const words = useText();
  const when = words.t('workouts.report.when', {
    weekday: capitalise(words.format.weekday(workout.date)),
    date: words.format.date(workout.date),
    time: startTimeOf(workout),
  });
  return (
    <Card large>
      <Text variant="label" tone="soft">
        {when}
      </Text>
      <Figures figures={mainFigures(workout, words)} variant="figure" />
      <Figures figures={otherFigures(workout, words)} variant="figureSmall" />
      <Marks workout={workout} />
      {workout.overlap && <OverlapNote overlap={workout.overlap} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACE.md, marginRight: -SPACE.sm },
  cell: { minWidth: '33.3%', paddingRight: SPACE.sm },
  // A long label wraps within its column, and narrow phones get two columns.
  figureSmall: { width: '33.3%', minWidth: 106 },
});
