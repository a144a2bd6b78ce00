// How the athlete's workouts complete a week.
import { isStrength } from '../days.js';
import { THRESHOLDS } from '../thresholds.js';

const placeOf = (date, index) => `${date}/${index}`;

/** Which workout completes which session. The athlete's choices go first, then the longest. */
function pairUp(days, workouts) {
  const completing = new Map();
  const take = (workout, date, fits) => {
    const sessions = days.find((day) => day.date === date)?.sessions ?? [];
    const index = sessions.findIndex(
      (one, at) => fits(one, at) && !completing.has(placeOf(date, at)),
    );
    if (index >= 0) completing.set(placeOf(date, index), workout);
    return index >= 0;
  };
  const takeChosen = (workout) =>
    workout.countsFor &&
    take(workout, workout.countsFor.date, (_, index) => index === workout.countsFor.index);
  const extras = [...workouts]
    .sort((a, b) => b.durationS - a.durationS)
    .filter((workout) => !takeChosen(workout))
    .filter((workout) => !take(workout, workout.date, ({ sport }) => sport === workout.sport));
  return { completing, extras };
}

// Several times faster than a spread with new fields, and an outline matches hundreds of weeks.
const extended = (item, fields) => Object.assign({}, item, fields);

const statusOfDone = ({ durationMin }, { durationS }) =>
  durationS >= durationMin * 60 * THRESHOLDS.session.doneShare ? 'done' : 'partlyDone';

function statusOfDay(sessions, whenEmpty) {
  if (!sessions.length) return whenEmpty;
  const [{ status }] = sessions;
  return sessions.every((session) => session.status === status) ? status : 'partlyDone';
}

/**
 * A matched week: each session has its `status` and the workout that it was `done` by, and each day
 * its `status`, `extras`, `isBefore` the plan began and `isOpen` to change. Nothing of this is
 * stored, so a late sync repairs it.
 */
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
      const done = completing.get(placeOf(date, index)) ?? null;
      return extended(session, {
        done,
        status: done === null ? unfinished : statusOfDone(session, done),
      });
    });
    return extended(day, {
      sessions,
      isBefore,
      isOpen: date >= today && !sessions.some(({ done }) => done),
      status: statusOfDay(sessions, isBefore ? 'before' : 'rest'),
      extras: extras.filter((workout) => workout.date === date),
    });
  });
  return { ...week, days, workouts: own };
}

const plannedWeightOf = (session) =>
  isStrength(session)
    ? null
    : { weight: session.load / session.durationMin, isFixed: session.kind === 'runWalk' };

/**
 * `[workoutId, { weight, isFixed } or null]` for each workout since a matched week began: the load
 * per minute that was planned, and whether an effort rating leaves it as it is.
 */
export const plannedWeightsOf = ({ days }) =>
  days
    .filter((day) => !day.isBefore)
    .flatMap(({ sessions, extras }) => [
      ...sessions.filter(({ done }) => done).map((one) => [one.done.id, plannedWeightOf(one)]),
      ...extras.map(({ id }) => [id, null]),
    ]);
