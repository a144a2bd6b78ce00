// One workout's report, worked out on the phone until it is uploaded, and the ways to change it.
import { deriveDetail, deriveEntry } from '@passada/domain/workouts/entry';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import { analysePayload } from '../../lib/uploads/workoutUploads';
import { useUploads } from '../../stores/uploads';
import { useMe } from '../account/useMe';
import { useServerChange, useServerData } from '../useServer';
import { useQueued } from './useUploadQueue';

function useReportOnPhone(id, enabled) {
  const { uploads } = useServices();
  const { zones, profile } = useMe().data;
  return useQuery({
    queryKey: ['queuedWorkout', id],
    async queryFn() {
      const { effort, ...copy } = analysePayload(await uploads.read(id));
      const entry = deriveEntry([copy], { zones, weightKg: profile.weightKg }, { effort });
      return { ...entry, ...deriveDetail([copy]), id, effort };
    },
    enabled,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
}

/** `id` may be a client id. `pending` is the queue's item while the workout waits there. */
export function useWorkout(id) {
  const isQueueLoaded = useUploads((uploads) => uploads.isLoaded);
  const pending = useQueued('workout').find((item) => item.id === id && item.isPending);
  const onPhone = useReportOnPhone(id, Boolean(pending));
  const onServer = useServerData(['workout', id], `/v1/workouts/${id}`, {
    enabled: isQueueLoaded && !pending,
  });
  return { query: pending ? onPhone : onServer, pending };
}

/** Takes any of `effort`, `note`, `sport`, `excluded` and `countsFor`. */
export const useEditWorkout = (id) =>
  useServerChange((api, edits) => api.patch(`/v1/workouts/${id}`, edits));

export const useTrimWorkout = (id) =>
  useServerChange((api, kept) => api.post(`/v1/workouts/${id}/trim`, kept));

// When a deletion's reply was lost, the second try finds the workout gone already.
function unlessGone(error) {
  if (error.status !== 404) throw error;
}

export const useDeleteWorkout = (id, options) =>
  useServerChange((api) => api.delete(`/v1/workouts/${id}`).catch(unlessGone), options);
