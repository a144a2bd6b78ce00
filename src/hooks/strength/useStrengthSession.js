// The strength session planned for a date, and what became of it.
import { usePlan } from '../plan/usePlan';
import { useQueued } from '../workouts/useUploadQueue';

const isStrength = ({ sport }) => sport === 'strength';

/** `outcome` is 'done', 'partlyDone', 'queued' while its workout is still on the phone, or null. */
export function useStrengthSession(date) {
  const plan = usePlan();
  const isQueued = useQueued('workout').some(
    (workout) => isStrength(workout) && workout.date === date,
  );
  const session = [plan.data?.week, plan.data?.nextWeek]
    .flatMap((week) => week?.days ?? [])
    .find((day) => day.date === date)
    ?.sessions.find(isStrength);

  if (session?.completedWorkoutId) return { plan, session, outcome: session.status };
  return { plan, session, outcome: isQueued ? 'queued' : null };
}
