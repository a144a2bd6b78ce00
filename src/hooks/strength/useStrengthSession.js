// The strength session planned for a date, and what became of it.
import { isStrength } from '@passada/domain/plan/days';

import { usePlanDay } from '../plan/usePlanDay';
import { useQueued } from '../workouts/useUploadQueue';

/** `outcome` is 'done', 'partlyDone', 'queued' while its workout is still on the phone, or null. */
export function useStrengthSession(date) {
  const { query, day } = usePlanDay(date);
  const session = day?.sessions.find(isStrength);
  const isQueued = useQueued('workout').some(
    (workout) => isStrength(workout) && workout.date === date,
  );

  if (session?.completedWorkoutId) return { query, session, outcome: session.status };
  return { query, session, outcome: isQueued ? 'queued' : null };
}
