// The files that wait in the upload queue, the results of those sent, and a way to pick more.
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import { useImports } from '../../stores/imports';
import { useUploadQueue } from '../workouts/useUploadQueue';

export function useFileImports() {
  const { fileImports, uploads } = useServices();
  const { progress, results } = useImports();
  const queued = useUploadQueue()
    .filter(({ kind, isSent }) => kind === 'file' && !isSent)
    .map(({ id, summary, refusal }) => {
      return { id, name: summary.name, refusal, progress: progress[id], isQueued: true };
    });
  const pick = useMutation({ mutationFn: fileImports.pick });
  return { queued, results, pick, discard: uploads.discard };
}
