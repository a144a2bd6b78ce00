// The week in force on a date, and how the athlete's workouts complete it.
import { addDays, weekStartOf } from '../calendar.js';
import { sum } from '../numbers.js';
import { isStrength } from './days.js';
import { THRESHOLDS } from './thresholds.js';

/** When next week is proposed, on Saturday. */
export const PROPOSAL_TIME = '18:00';

export const mondayAfter = (date) => addDays(weekStartOf(date), 7);

/** The days that repeat after `week`: its own, unless it was special or changed on the way. */
export const repeatingDaysOf = (week) => week.repeats ?? week.days;

/** `approved` is oldest first. A week that has none of its own repeats the last ordinary one. */
export function weekAt(approved, date) {
  const weekStart = weekStartOf(date);
  const latest = approved.filter((week) => week.weekStart <= weekStart).at(-1);
  if (!latest || latest.weekStart === weekStart) return latest ?? null;
  return {
    ...latest,
    weekStart,
    beginsOn: weekStart,
    kind: 'ordinary',
    isRepeated: true,
    days: repeatingDaysOf(latest).map((day, at) => ({ ...day, date: addDays(weekStart, at) })),
    repeats: null,
    figures: null,
    reasons: [{ code: 'repeated' }],
  };
}

const placeOf = ({ date, index }) => `${date}/${index}`;

/** Which workout completes which session. The athlete's choices go first, then the longest. */
function pairUp(days, workouts) {
  const completing = new Map();
  const longestFirst = [...workouts].sort((a, b) => b.durationS - a.durationS);
  const take = (workout, date, fits) => {
    const sessions = days.find((day) => day.date === date)?.sessions ?? [];
    const isFree = (index) => !completing.has(placeOf({ date, index }));
    const index = sessions.findIndex((session, at) => fits(session, at) && isFree(at));
    if (index >= 0) completing.set(placeOf({ date, index }), workout);
    return index >= 0;
  };
  const takeChosen = ({ countsFor }, at) =>
    countsFor && take(longestFirst[at], countsFor.date, (_, index) => index === countsFor.index);
  const extras = longestFirst
    .filter((workout, at) => !takeChosen(workout, at))
    .filter((workout) => !take(workout, workout.date, ({ sport }) => sport === workout.sport));
  return { completing, extras };
}

function statusOfDay(sessions, whenEmpty) {
  const statuses = new Set(sessions.map(({ status }) => status));
  return statuses.size > 1 ? 'partlyDone' : (sessions[0]?.status ?? whenEmpty);
}

/** The week with each session's status and workout. Nothing is stored, so a late sync repairs it. */
export function matchWeek(week, workouts, today) {
  const weekEnd = week.days.at(-1).date;
  const own = workouts.filter(
    ({ date, excluded }) => !excluded && date >= week.weekStart && date <= weekEnd,
  );
  const { completing, extras } = pairUp(week.days, own);

  const days = week.days.map((day) => {
    const { date } = day;
    const isBefore = date < week.beginsOn;
    const unfinished = isBefore ? 'before' : date < today ? 'missed' : 'planned';
    const sessions = day.sessions.map((session, index) => {
      const done = completing.get(placeOf({ date, index })) ?? null;
      if (!done) return { ...session, done, status: unfinished };
      const isWhole = done.durationS >= session.durationMin * 60 * THRESHOLDS.session.doneShare;
      return { ...session, done, status: isWhole ? 'done' : 'partlyDone' };
    });
    return {
      ...day,
      sessions,
      isBefore,
      isOpen: date >= today && !sessions.some(({ done }) => done),
      status: statusOfDay(sessions, isBefore ? 'before' : 'rest'),
      extras: extras.filter((workout) => workout.date === date),
    };
  });
  return { ...week, days, workouts: own };
}

const averageZoneOf = ({ steps, durationMin }) =>
  sum(steps, ({ zone, durationS }) => zone * durationS) / (60 * durationMin);

/** `[workoutId, load per minute or null]` for each workout since a matched week began. */
export const plannedWeightsOf = ({ days }) =>
  days
    .filter((day) => !day.isBefore)
    .flatMap(({ sessions, extras }) => [
      ...sessions
        .filter(({ done }) => done)
        .map((session) => [session.done.id, isStrength(session) ? null : averageZoneOf(session)]),
      ...extras.map(({ id }) => [id, null]),
    ]);
