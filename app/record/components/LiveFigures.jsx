// The clock, distance, pace or speed, and heart rate with its zone.
import { ZONE_INDEXES } from '@passada/domain/zones';
import { StyleSheet, View } from 'react-native';

import Card from '../../../src/components/ui/Card';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import { RADIUS, SPACE } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';
import { paceName, SLOWEST_MPS } from '../../../src/lib/workouts/figures';
import { usePairedStrap } from '../../../src/stores/strap';

const UNKNOWN = { value: '–' };
// Over the first few steps an average is mostly noise.
const AVERAGE_FROM_M = 50;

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

export default function LiveFigures({ live }) {
  const { t, format } = useText();
  const hasStrap = usePairedStrap(({ device }) => Boolean(device));
  const { sport, status, activeS, distanceM, speedMps, bpm, zone } = live;
  const isPaused = status !== 'recording';
  const pace = (mps) => (mps >= SLOWEST_MPS ? format.parts.paceOrSpeed(mps, sport) : UNKNOWN);
  const column = { centred: true, style: styles.column };

  return (
    <Card large style={styles.card}>
      <Figure
        centred
        role="timer"
        variant="figureHuge"
        tone={isPaused ? 'decision' : 'text'}
        value={format.duration(Math.floor(activeS))}
        label={t(isPaused ? `record.status.${status}` : 'workouts.figures.time')}
      />
      <Row wrap top gap="xs">
        <Figure
          {...column}
          {...format.parts.distance(distanceM)}
          label={t('workouts.figures.distance')}
        />
        <Figure
          {...column}
          {...pace(isPaused ? 0 : speedMps)}
          label={t(`workouts.figures.${paceName(sport)}`)}
        />
        {hasStrap ? (
          <Figure
            {...column}
            {...(bpm ? format.parts.heartRate(bpm) : UNKNOWN)}
            tone={zone ? `zone${zone}` : 'text'}
            label={zone ? t('zones.long', { zone }) : t('workouts.figures.heartRate')}
          />
        ) : (
          <Figure
            {...column}
            {...pace(distanceM >= AVERAGE_FROM_M ? distanceM / activeS : 0)}
            label={t('record.average')}
          />
        )}
      </Row>
      {hasStrap && <ZoneMeter zone={zone} />}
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
  column: { flexGrow: 1, minWidth: '30%' },
  meter: { height: 14, marginHorizontal: SPACE.md },
  zone: { flex: 1, height: 8, borderRadius: RADIUS.round, opacity: 0.35 },
  current: { height: 14, opacity: 1 },
});
