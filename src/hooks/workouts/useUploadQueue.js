// The signed-in athlete's uploads that are still on this phone, and what they can do with them.
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { useServices } from '../../context/services';
import { useSession } from '../../stores/session';
import { useUploads } from '../../stores/uploads';

/** Each is its summary, `id`, `isPending` (false once sent), and any `edits` and `refusal`. */
export function useQueued(kind) {
  const athleteId = useSession((session) => session.athleteId);
  const items = useUploads((uploads) => uploads.items);
  return useMemo(
    () =>
      items
        .filter((item) => item.kind === kind && item.athleteId === athleteId)
        .map(({ id, summary, edits, refusal, isSent }) => ({
          ...summary,
          id,
          edits,
          refusal,
          isPending: !isSent,
        })),
    [items, kind, athleteId],
  );
}

/** Queues one manual entry, however often the button is tapped. It works offline. */
export function useAddWorkout() {
  const { uploads } = useServices();
  const [clientId] = useState(() => randomUUID());
  return useMutation({ mutationFn: (fields) => uploads.addWorkout({ clientId, ...fields }) });
}

export function useRetryUpload(id) {
  const { uploads } = useServices();
  return useMutation({ mutationFn: () => uploads.retry(id) });
}

export function useDiscardUpload(id, options) {
  const { uploads } = useServices();
  return useMutation({ mutationFn: () => uploads.deleteWorkout(id), ...options });
}
