// Makes a workout count in the plan from the moment it is finished, uploaded or not.
import { useCallback } from 'react';

import { withPendingWorkouts } from '../../lib/workouts/pendingInPlan';
import { useMe } from '../account/useMe';
import { useToday } from '../useToday';
import { useQueued } from './useUploadQueue';

/** A `select` for a query of the plan or of a week. A queued workout's `done` has `isPending`. */
export function usePendingInPlan() {
  const queued = useQueued('workout');
  const me = useMe().data;
  const today = useToday();
  return useCallback((plan) => withPendingWorkouts(plan, queued, me, today), [queued, me, today]);
}
