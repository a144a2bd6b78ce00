// The strength session planned for a date, and what became of it.
import { weekStartOf } from '@passada/domain/calendar';
import { isStrength } from '@passada/domain/plan';

import { usePlanDay } from '../plan/usePlanDay';
import { useToday } from '../useToday';
import { useQueued } from '../workouts/useUploadQueue';

/**
 * `outcome` is 'done', 'partlyDone', 'queued' while its workout is still on the phone, or null.
 * `countsFor` makes a workout done today complete it, on another day of its week.
 */
export function useStrengthSession(date) {
  const today = useToday();
  const { query, day } = usePlanDay(date);
  const session = day?.sessions.find(isStrength);
  const isQueued = useQueued('workout').some(
    (one) => one.isPending && one.sport === 'strength' && (one.countsFor ?? one).date === date,
  );

  const stored = session?.completedWorkoutId ? session.status : null;
  const canCount = session && date !== today && weekStartOf(date) === weekStartOf(today);
  return {
    query,
    session,
    outcome: isQueued ? 'queued' : stored,
    countsFor:
      canCount && stored !== 'done' ? { date, index: day.sessions.indexOf(session) } : null,
  };
}
