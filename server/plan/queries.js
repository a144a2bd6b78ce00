// Reads the plan's tables. Every read covers a bounded window.
import { addDays, weekStartOf } from '@passada/domain/calendar';
import { situationOf, THRESHOLDS } from '@passada/domain/plan';

import { readFitness } from '../fitness/read.js';
import { poorNightsBetween } from '../health/poorNights.js';
import { readReviews } from '../review/queries.js';
import { workoutsBetween } from '../workouts/queries.js';

const { chronicWeeks, daysRead } = THRESHOLDS.history;

// Next week, this one, the four before, and an older one that those may repeat.
const WEEKS_READ = chronicWeeks + 3;

const NO_STATE = { race: null, pastRaces: [], absences: [], proposedFor: null, proposeAt: null };

export const own = ({ db, athlete }, table) => db(table).where({ userId: athlete.id });

const activeWeeks = (scope) => own(scope, 'planWeeks').where({ status: 'active' });

const latestWeeks = (scope) =>
  activeWeeks(scope).orderBy('weekStart', 'desc').select('id', 'content');

export const ownProposals = (scope) => own(scope, 'proposals');

export const pendingProposals = (scope) =>
  ownProposals(scope)
    .where({ status: 'pending' })
    .whereRaw('(expires_on is null or expires_on > ?)', [scope.today])
    .orderBy(['weekStart', 'createdAt', 'topic']);

/** `proposeAt` is null until the athlete first asks the planner for anything. */
export const readState = async (scope) => (await own(scope, 'plans').first()) ?? NO_STATE;

async function planWith(scope, latestFirst) {
  const { race, pastRaces, absences } = await readState(scope);
  const weeks = latestFirst.map(({ id, content }) => ({ ...content, id })).reverse();
  return { weeks, race, pastRaces, absences };
}

/** The plan, with the approved weeks that decide the days from one date to another. */
export async function planCovering(scope, fromDate, toDate) {
  const monday = weekStartOf(fromDate);
  const first = activeWeeks(scope).where('weekStart', '<=', monday).max('weekStart');
  const weeks = latestWeeks(scope).whereRaw('week_start between coalesce(?, ?) and ?', [
    first,
    monday,
    toDate,
  ]);
  return planWith(scope, await weeks);
}

export const firstWeekStart = async (scope) =>
  (await activeWeeks(scope).min('weekStart').first()).min;

async function firstWorkoutOn(scope) {
  const first = await own(scope, 'workouts')
    .where({ excluded: false })
    .orderBy('date')
    .first('date');
  return first?.date ?? null;
}

export const withReviews = (workouts, reviews) =>
  workouts.map((workout) => ({ ...workout, review: reviews.get(workout.id) ?? null }));

/** Enough to say what is in force and what was done. */
export async function readRecords(scope) {
  const { today, time, athlete } = scope;
  return {
    today,
    time,
    profile: athlete.profile,
    plan: await planWith(scope, await latestWeeks(scope).limit(WEEKS_READ)),
    firstWorkoutOn: await firstWorkoutOn(scope),
    workouts: await workoutsBetween(
      scope,
      addDays(today, -daysRead),
      addDays(weekStartOf(today), 13),
    ),
    fitness: { run: null, cycle: null },
    poorNights: [],
  };
}

/** All that planning goes by. */
export async function readSituation(scope) {
  const { today } = scope;
  const records = await readRecords(scope);
  const reviews = await readReviews(
    scope,
    addDays(weekStartOf(today), -7 * chronicWeeks),
    addDays(today, 1),
  );
  return situationOf({
    ...records,
    workouts: withReviews(records.workouts, reviews),
    fitness: await readFitness(scope),
    poorNights: await poorNightsBetween(scope, addDays(today, 1 - THRESHOLDS.feedback.days), today),
  });
}
