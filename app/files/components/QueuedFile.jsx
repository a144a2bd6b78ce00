// A file in the upload queue: waiting, on its way, being read, or refused.
import IconButton from '../../../src/components/ui/IconButton';
import ProgressBar from '../../../src/components/ui/ProgressBar';
import { useText } from '../../../src/hooks/useText';
import FileCard from './FileCard';

export default function QueuedFile({ file, onDiscard }) {
  const { t } = useText();
  const { id, name, progress } = file;

  if (progress === undefined) {
    const remove = (
      <IconButton icon="close" label={t('files.remove', { name })} onPress={() => onDiscard(id)} />
    );
    return (
      <FileCard
        file={file}
        icon="time"
        tone="secondary"
        status={t('files.waiting')}
        action={remove}
      />
    );
  }
  const status = t(progress < 1 ? 'files.sending' : 'files.reading');
  return (
    <FileCard file={file} icon="cloud-upload" tone="action" status={status}>
      <ProgressBar progress={progress} label={status} />
    </FileCard>
  );
}
