// Downloads a file of the plan and offers it to the share sheet.
import { useShare } from '../../hooks/files/useExports';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';

export default function ShareFileButton({ file, ...props }) {
  const share = useShare(file);
  return (
    <>
      <ErrorBanner error={share.error} />
      <Button
        icon="share-outline"
        busy={share.isPending}
        onPress={() => share.mutate()}
        {...props}
      />
    </>
  );
}
