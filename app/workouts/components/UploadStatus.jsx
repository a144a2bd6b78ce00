// Says that a workout is still on this phone, or why the server refused it.
import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import { useText } from '../../../src/hooks/useText';
import { useRetryUpload } from '../../../src/hooks/workouts/useUploadQueue';

export default function UploadStatus({ upload }) {
  const { t } = useText();
  const retry = useRetryUpload(upload.id);
  if (!upload.refusal) {
    return (
      <Banner
        tone="action"
        icon="cloud-upload-outline"
        title={t('workouts.list.pending')}
        message={t('workouts.report.pending')}
      />
    );
  }
  return (
    <Banner tone="danger" title={t('workouts.list.refused')} message={upload.refusal}>
      <Button variant="secondary" label={t('common.retry')} onPress={retry.mutate} />
    </Banner>
  );
}
