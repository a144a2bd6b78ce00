// How far the first import has come, and what it has brought.
import { useText } from '../../hooks/useText';
import { useSyncStatus } from '../../stores/healthSync';
import ProgressBar from '../ui/ProgressBar';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

export default function ImportMeter() {
  const { t, format } = useText();
  const status = useSyncStatus();
  const counted = (list) =>
    t(`healthSync.${list}`, { count: status[list], amount: format.count(status[list]) });

  return (
    <Stack gap="sm" aria-live="off">
      <ProgressBar progress={status.progress} label={t('healthSync.importing')} />
      <Text variant="caption" tone="secondary">
        {counted('workouts')} · {counted('readings')}
      </Text>
    </Stack>
  );
}
