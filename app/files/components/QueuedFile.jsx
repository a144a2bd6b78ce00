// A file in the upload queue: waiting, on its way, being imported, or refused.
import Button from '../../../src/components/ui/Button';
import IconButton from '../../../src/components/ui/IconButton';
import ProgressBar from '../../../src/components/ui/ProgressBar';
import { useText } from '../../../src/hooks/useText';
import FileCard from './FileCard';

function stageOf({ sentShare, fileCount, filesRead }, t) {
  if (sentShare < 1) {
    return {
      share: sentShare,
      status: t('files.sending', { percent: Math.floor(100 * sentShare) }),
    };
  }
  if (fileCount === null) return { share: 0, status: t('files.searching') };
  return { share: filesRead / fileCount, status: t('files.reading', { filesRead, fileCount }) };
}

export default function QueuedFile({ file, onDiscard, onRetry }) {
  const { t } = useText();
  const { id, name, progress, isOutOfTries } = file;
  const remove = (
    <IconButton icon="close" label={t('files.remove', { name })} onPress={() => onDiscard(id)} />
  );

  if (progress === null) {
    return (
      <FileCard
        file={file}
        icon="time"
        tone="secondary"
        status={t('files.waiting')}
        action={remove}
      >
        {isOutOfTries && (
          <Button variant="plain" label={t('common.retry')} onPress={() => onRetry(id)} />
        )}
      </FileCard>
    );
  }
  const { share, status } = stageOf(progress, t);
  // Once it has all arrived, the server imports it whatever the phone does.
  const canCancel = progress.sentShare < 1;
  return (
    <FileCard
      file={file}
      icon="cloud-upload"
      tone="action"
      status={status}
      action={canCancel && remove}
    >
      <ProgressBar progress={share} label={status} />
    </FileCard>
  );
}
