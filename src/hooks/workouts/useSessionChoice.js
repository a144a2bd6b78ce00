// The planned session that a workout completes, and the others of its week that it could.
import { weekStartOf } from '@passada/domain/calendar';

import { useServerData } from '../useServer';
import { usePendingInPlan } from './usePendingInPlan';

/** Each session comes with its `date` and `index`, as `countsFor` takes them. */
export function useSessionChoice({ id, date, sport }) {
  const weekStart = weekStartOf(date);
  const { data } = useServerData(['planWeek', weekStart], `/v1/plan/weeks/${weekStart}`, {
    select: usePendingInPlan(),
  });
  const sessions = (data?.week?.days ?? [])
    .flatMap((day) => day.sessions.map((session, index) => ({ ...session, date: day.date, index })))
    .filter((session) => session.sport === sport && (session.completedWorkoutId ?? id) === id);
  return { sessions, completed: sessions.find((session) => session.completedWorkoutId === id) };
}
