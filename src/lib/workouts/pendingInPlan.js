// Lays the workouts that are still on the phone over a plan that the server made without them.
import { matchWeek, totalsOf } from '@passada/domain/plan';
import { loadOf, zoneSecondsOf } from '@passada/domain/workouts/load';

/** Each stays with the session that the server gave it. */
const storedIn = ({ days }) =>
  days.flatMap(({ date, sessions, extras }) => [
    ...sessions.flatMap(({ done }, index) => (done ? { ...done, countsFor: { date, index } } : [])),
    ...extras,
  ]);

// An upload can arrive before the phone hears of it, and the plan doesn't know client ids.
const isSame = (a, b) => ['date', 'sport', 'durationS'].every((field) => a[field] === b[field]);

function dayWith(day, matched) {
  const sessions = day.sessions.map((session, index) => {
    const { done, status } = matched.sessions[index];
    return done && !session.done
      ? { ...session, done, status, completedWorkoutId: done.id }
      : session;
  });
  const first = sessions.find(({ done }) => done);
  const outcome = first && {
    status: matched.status,
    isOpen: false,
    completedWorkoutId: first.done.id,
  };
  return { ...day, ...outcome, sessions, extras: matched.extras };
}

function weekWith(week, queued, today) {
  const stored = storedIn(week);
  const dates = week.days.map(({ date }) => date);
  const added = queued.filter(
    (one) => dates.includes(one.date) && !one.excluded && !stored.some((its) => isSame(one, its)),
  );
  if (!added.length) return week;

  const matched = matchWeek({ ...week, beginsOn: week.weekStart }, [...stored, ...added], today);
  const more = totalsOf({ ...matched, workouts: added });
  return {
    ...week,
    days: week.days.map((day, index) => dayWith(day, matched.days[index])),
    doneMin: week.doneMin + more.doneMin,
    doneLoad: week.doneLoad + more.doneLoad,
    doneDistanceM: (week.doneDistanceM ?? 0) + more.doneDistanceM,
  };
}

/** Takes any reply with a `week` or a `nextWeek`, the `queued` summaries, and `/v1/me`. */
export function withPendingWorkouts(plan, queued, { zones, profile }, today) {
  if (!queued.length) return plan;
  const { thresholdPowerW } = profile;
  const priced = queued.map((summary) => ({
    ...summary,
    ...loadOf({ ...summary, thresholdPowerW, zoneSeconds: zoneSecondsOf(summary, zones) }, zones),
  }));
  const laidOver = (week) => week && weekWith(week, priced, today);
  return { ...plan, week: laidOver(plan.week), nextWeek: laidOver(plan.nextWeek) };
}
