// One workout's report, worked out on the phone until it is uploaded, and the ways to change it.
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import { pendingReport, pendingSummary } from '../../lib/workouts/pendingReport';
import { useUploads } from '../../stores/uploads';
import { useMe } from '../account/useMe';
import { useServerChange, useServerData } from '../useServer';
import { useQueued } from './useUploadQueue';

function useReportOnPhone(id, pending) {
  const { uploads } = useServices();
  const { zones, profile } = useMe().data;
  return useQuery({
    queryKey: ['queuedWorkout', id, pending?.edits],
    async queryFn() {
      const basis = { zones, weightKg: profile.weightKg, thresholdPowerW: profile.thresholdPowerW };
      return { ...pendingReport(await uploads.read(id), basis, pending.edits), id };
    },
    enabled: Boolean(pending),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
}

/** `id` may be a client id. `pending` is the queue's item while the workout waits there. */
export function useWorkout(id) {
  const isQueueLoaded = useUploads((uploads) => uploads.isLoaded);
  const pending = useQueued('workout').find((item) => item.id === id && item.isPending);
  const onPhone = useReportOnPhone(id, pending);
  const onServer = useServerData(['workout', id], `/v1/workouts/${id}`, {
    enabled: isQueueLoaded && !pending,
  });
  return { query: pending ? onPhone : onServer, pending };
}

/** Takes a request of `editsSchema`. A workout that is still queued takes its edits along. */
export function useEditWorkout(id) {
  const { uploads } = useServices();

  async function editQueued(request) {
    const item = useUploads.getState().items.find((each) => each.id === id && !each.isSent);
    if (!item) return false;
    const edits = { ...item.edits, ...request };
    return uploads.amend(id, { edits, summary: pendingSummary(await uploads.read(id), edits) });
  }

  return useServerChange(
    async (api, request) => (await editQueued(request)) || api.patch(`/v1/workouts/${id}`, request),
    // One at a time, so that no edit overtakes an earlier one.
    { scope: { id } },
  );
}

// When a deletion's reply was lost, the second try finds the workout gone already.
function unlessGone(error) {
  if (error.status !== 404) throw error;
}

export const useDeleteWorkout = (id, options) =>
  useServerChange((api) => api.delete(`/v1/workouts/${id}`).catch(unlessGone), options);
