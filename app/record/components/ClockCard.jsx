// A free workout's figures: its clock, the rest under it, the zone, and the lap once there is one.
import { ZONE_INDEXES } from '@passada/domain/zones';
import { StyleSheet, View } from 'react-native';

import Card from '../../../src/components/ui/Card';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { RADIUS, SPACE } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';
import { lapLine, liveFigures } from '../../../src/lib/recorder/figures';
import FigureGrid from './FigureGrid';

function ZoneMeter({ zone }) {
  const fills = useFills();
  return (
    <Row gap="xs" aria-hidden style={styles.meter}>
      {ZONE_INDEXES.map((index) => (
        <View key={index} style={[styles.zone, fills[index], index === zone && styles.current]} />
      ))}
    </Row>
  );
}

export default function ClockCard({ live }) {
  const words = useText();
  const names = ['distance', 'speed', live.hasHeart ? 'heart' : 'average', 'power', 'cadence'];
  const [{ name, ...time }, ...figures] = liveFigures(['time', ...names], live, words);
  return (
    <Card large style={[styles.card, live.isIndoor && styles.alone]}>
      <Figure centred variant="figureHuge" {...time} />
      <FigureGrid figures={figures} />
      {live.hasHeart && <ZoneMeter zone={live.zone} />}
      {live.lastLap && (
        <Text variant="heading" tone="soft" centred>
          {lapLine(live, words)}
        </Text>
      )}
    </Card>
  );
}

const useFills = themedStyles(({ zoneFills }) =>
  StyleSheet.create(
    Object.fromEntries(ZONE_INDEXES.map((index) => [index, { backgroundColor: zoneFills[index] }])),
  ),
);

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.md, paddingHorizontal: SPACE.sm },
  alone: { flexGrow: 1, justifyContent: 'center' },
  meter: { height: 14, marginHorizontal: SPACE.md },
  zone: { flex: 1, height: 8, borderRadius: RADIUS.round, opacity: 0.35 },
  current: { height: 14, opacity: 1 },
});
