// The files that wait in the upload queue, the results of those sent, and a way to pick more.
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import { useImports } from '../../stores/imports';
import { useQueued } from '../workouts/useUploadQueue';

export function useFileImports() {
  const { fileImports, uploads } = useServices();
  const { progress, results } = useImports();
  const queued = useQueued('file')
    .filter(({ isPending }) => isPending)
    .map((file) => ({ ...file, progress: progress[file.id] }));
  const pick = useMutation({ mutationFn: fileImports.pick });
  return { queued, results, pick, discard: uploads.discard };
}
