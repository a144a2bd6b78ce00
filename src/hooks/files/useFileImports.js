// The files that wait in the upload queue, the results of those sent, and a way to pick more.
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import { useImports } from '../../stores/imports';
import { useSession } from '../../stores/session';
import { useUploads } from '../../stores/uploads';

export function useFileImports() {
  const { fileImports, uploads } = useServices();
  const { current, results } = useImports();
  const athleteId = useSession((session) => session.athleteId);
  const queued = useUploads(({ items }) => items)
    .filter((item) => item.kind === 'file' && item.athleteId === athleteId && !item.isSent)
    .map(({ id, summary, refusal, isOutOfTries }) => ({
      id,
      name: summary.name,
      refusal,
      isOutOfTries,
      isPending: true,
      progress: current?.id === id ? current : null,
    }));
  const pick = useMutation({ mutationFn: fileImports.pick });
  return { queued, results, pick, discard: uploads.discard, retry: uploads.retry };
}
