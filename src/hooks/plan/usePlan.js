// This week's plan and the proposals that wait for the athlete.
import { useCallback } from 'react';

import { useServices } from '../../context/services';
import { withEveryField } from '../../lib/plan/savedPlan';
import { useServerChange, useServerData } from '../useServer';
import { usePendingInPlan } from '../workouts/usePendingInPlan';

const IMPORT_POLL_MS = 2000;
const IMPORT_POLLS = 60;

export function usePlan() {
  const withPending = usePendingInPlan();
  const select = useCallback((plan) => withPending(withEveryField(plan)), [withPending]);
  return useServerData(['plan'], '/v1/plan', { select });
}

export const useLadder = () => useServerData(['ladder'], '/v1/plan/ladder');

/** The first week is built from history, so it waits for any import that is still running. */
export function useGenerateFirstWeek() {
  const { healthSync } = useServices();
  return useServerChange(
    async (api) => {
      await healthSync.whenImported();
      return api.post('/v1/plan');
    },
    {
      retry: (failures, error) => error.code === 'importRunning' && failures < IMPORT_POLLS,
      retryDelay: IMPORT_POLL_MS,
    },
  );
}
