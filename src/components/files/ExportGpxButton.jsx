// Shares a stored workout's route as a GPX file.
import { useExportGpx } from '../../hooks/files/useExports';
import { useText } from '../../hooks/useText';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';

export default function ExportGpxButton({ workout }) {
  const { t } = useText();
  const share = useExportGpx(workout);
  if (!workout.route) return null;
  return (
    <>
      <ErrorBanner error={share.error} />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('files.exportGpx')}
        busy={share.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );
}
