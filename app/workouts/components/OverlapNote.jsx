// Says what a workout's figures leave out because another workout counts it.
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

export default function OverlapNote({ overlap }) {
  const { t, format } = useText();
  const time = format.duration(overlap.durationS);
  const part = overlap.distanceM ? `${time} (${format.distance(overlap.distanceM)})` : time;
  return (
    <Text variant="caption" tone="soft">
      {t('workouts.report.overlap', { part })}
    </Text>
  );
}
