// A guided workout's figures, less the one that its target already shows.
import { StyleSheet } from 'react-native';

import Card from '../../../src/components/ui/Card';
import { SPACE } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';
import { liveFigures } from '../../../src/lib/recorder/figures';
import FigureGrid from './FigureGrid';

const NAMES = ['heart', 'speed', 'power', 'cadence', 'distance', 'time'];

export default function LiveFigures({ live, leftOut }) {
  const names = NAMES.filter((name) => name !== leftOut);
  return (
    <Card large style={styles.card}>
      <FigureGrid figures={liveFigures(names, live, useText())} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.sm },
});
