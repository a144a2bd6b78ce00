// Readings that the athlete types in. They go by way of the upload queue, so they work offline.
import { deviceWallClock } from '@passada/domain/calendar';
import { valuesOf } from '@passada/domain/health/typed';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '../../context/services';
import { useServerChange } from '../useServer';
import { useQueued } from '../workouts/useUploadQueue';

/** Those still on this phone, newest first: each a chart's entry, with its `queueId`. */
export const useQueuedReadings = () =>
  useQueued('reading')
    .map(({ id, ...typed }) => ({
      ...typed,
      ...valuesOf(typed),
      ...deviceWallClock(typed.at),
      queueId: id,
      source: 'manual',
      origin: null,
    }))
    .sort((a, b) => b.at.localeCompare(a.at));

/** Takes the body of `POST /v1/health/readings`. It replaces the queued `entry`, if there is one. */
export function useSaveReading(entry) {
  const { uploads } = useServices();
  // One id for the form, however often Save is tapped.
  const [id] = useState(() => randomUUID());
  return useMutation({
    async mutationFn(summary) {
      if (entry?.queueId && (await uploads.amend(entry.queueId, { summary }))) return;
      await uploads.add({ id, kind: 'reading', summary });
    },
  });
}

export function useDeleteReading() {
  const { uploads } = useServices();
  return useServerChange(async (api, { id, queueId }) => {
    if (id) await api.delete(`/v1/health/readings/${id}`);
    if (queueId) await uploads.discard(queueId);
  });
}
