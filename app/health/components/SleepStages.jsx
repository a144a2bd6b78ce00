// A night's stages: through the night where the source gave a timeline, else as shares of a bar.
import { StyleSheet, View } from 'react-native';

import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { RADIUS } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';
import { STAGE_FILLS } from '../looks';
import ColourKey from './ColourKey';
import StageTimeline from './StageTimeline';

function Share({ stage, minutes }) {
  return <View style={[styles.share, { flex: minutes, backgroundColor: STAGE_FILLS[stage] }]} />;
}

/** `withTotals` lists each stage's time under a timeline too. */
export default function SleepStages({ night, withTotals }) {
  const { t, format } = useText();
  const hasTimeline = night.timeline.length > 0;
  const totals = night.stages.map(({ stage, minutes }) => ({
    colour: STAGE_FILLS[stage],
    label: `${t(`health.stages.${stage}`)} ${format.hoursAndMinutes(minutes)}`,
  }));
  const summary = t('health.stagesSummary', {
    stages: totals.map(({ label }) => label).join(', '),
  });

  return (
    <>
      {hasTimeline && <StageTimeline night={night} summary={summary} />}
      {!hasTimeline && totals.length > 0 && (
        <Row style={styles.bar}>
          {night.stages.map((total) => (
            <Share key={total.stage} {...total} />
          ))}
        </Row>
      )}
      {(withTotals || !hasTimeline) && totals.length > 0 && <ColourKey items={totals} />}
      {!hasTimeline && night.bedtime && (
        <Text variant="caption" tone="secondary">{`${night.bedtime} – ${night.wakeTime}`}</Text>
      )}
      {night.napMin > 0 && (
        <Text variant="caption" tone="secondary">
          {t('health.nap', { length: format.hoursAndMinutes(night.napMin) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2, borderRadius: RADIUS.round, overflow: 'hidden' },
  share: { height: 14 },
});
