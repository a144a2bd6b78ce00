// When a workout was done, and every figure that it has.
import { capitalise } from '@passada/domain/format';
import { startTimeOf } from '@passada/domain/workouts/title';
import { StyleSheet } from 'react-native';

import Card from '../../../src/components/ui/Card';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { SPACE } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';
import { mainFigures, otherFigures } from '../../../src/lib/workouts/figures';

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

export default function FiguresCard({ workout }) {
  const text = useText();
  const when = text.t('workouts.report.when', {
    weekday: capitalise(text.format.weekday(workout.date)),
    date: text.format.date(workout.date),
    time: startTimeOf(workout),
  });
  return (
    <Card large>
      <Text variant="label" tone="soft">
        {when}
      </Text>
      <Figures figures={mainFigures(workout, text)} variant="figure" />
      <Figures figures={otherFigures(workout, text)} variant="figureSmall" />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACE.md, marginRight: -SPACE.sm },
  cell: { minWidth: '33.3%', paddingRight: SPACE.sm },
  // A long label wraps within its column, and narrow phones get two columns.
  figureSmall: { width: '33.3%', minWidth: 106 },
});
