// Each kilometre or mile as a bar: the longer, the faster.
import { UNITS } from '@passada/domain/units';
import { speedOf } from '@passada/domain/workouts/metrics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../src/components/ui/Button';
import Card from '../../../src/components/ui/Card';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { RADIUS } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

const SHOWN_AT_FIRST = 15;

function Split({ split, number, sport, fastestMps }) {
  const styles = useStyles();
  const { format } = useText();
  const part = UNITS[format.units].distance.fromMetric(split.distanceM);
  const speedMps = speedOf(split) ?? 0;
  // Splits differ by a few percent, which only shows when the share is cubed.
  const width = `${Math.max(100 * (speedMps / fastestMps) ** 3, 6)}%`;
  return (
    <Row accessible>
      <Text tone="secondary" style={styles.number}>
        {part < 0.995 ? format.number(part, 2) : number}
      </Text>
      <Stack grow>
        <View style={[styles.bar, { width }]} />
      </Stack>
      <Text variant="strong">
        {speedMps ? format.parts.paceOrSpeed(speedMps, sport).value : '–'}
      </Text>
      {split.avgHr && (
        <Text variant="caption" tone="secondary" style={styles.heartRate}>
          {format.heartRate(split.avgHr)}
        </Text>
      )}
    </Row>
  );
}

export default function SplitsCard({ workout }) {
  const { t, format } = useText();
  const [showsAll, setShowsAll] = useState(false);
  const splits = workout.splits?.[format.units] ?? [];
  if (splits.length < 2 || !splits.some(speedOf)) return null;
  const shown = showsAll ? splits : splits.slice(0, SHOWN_AT_FIRST);
  const fastestMps = Math.max(...splits.map((split) => speedOf(split) ?? 0));

  return (
    <Card title={t(`workouts.report.splits.${format.units}`)}>
      <Stack gap="xs">
        {shown.map((split, index) => (
          <Split
            key={index}
            split={split}
            number={index + 1}
            sport={workout.sport}
            fastestMps={fastestMps}
          />
        ))}
      </Stack>
      {shown.length < splits.length && (
        <Button
          variant="plain"
          label={t('workouts.report.allSplits', { total: splits.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    number: { minWidth: 32 },
    bar: { height: 12, borderRadius: RADIUS.round, backgroundColor: theme.glow.blue },
    heartRate: { minWidth: 54, textAlign: 'right' },
  }),
);
