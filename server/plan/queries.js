// Reads and writes the plan's tables. Every read covers a bounded window.
import { addDays, weekStartOf } from '@passada/domain/calendar';
import { situationOf } from '@passada/domain/plan/situation';
import { THRESHOLDS } from '@passada/domain/plan/thresholds';

import { workoutsBetween } from '../workouts/queries.js';

// Next week, this one, the four before, and an older one that those may repeat.
const WEEKS_READ = THRESHOLDS.history.chronicWeeks + 3;

const own = ({ db, athlete }, table) => db(table).where({ userId: athlete.id });

const activeWeeks = (scope) =>
  own(scope, 'planWeeks').where({ status: 'active' }).orderBy('weekStart', 'desc');

const oldestFirst = (rows) => rows.map(({ id, content }) => ({ ...content, id })).reverse();

export const ownProposals = (scope) => own(scope, 'proposals');

export const pendingProposals = (scope) =>
  ownProposals(scope)
    .where({ status: 'pending' })
    .where('expiresOn', '>', scope.today)
    .orderBy('weekStart');

/** Undefined until the athlete first asks the planner for anything. */
export const readState = (scope) => own(scope, 'plans').first();

/** Every change to what This Week shows ends here, even with no `columns`. */
export const saveState = ({ db, athlete }, columns) =>
  db('plans')
    .insert({ userId: athlete.id, ...columns })
    .onConflict('userId')
    .merge({ ...columns, revision: db.raw('plans.revision + 1') });

/** The approved weeks that decide the days from one date to another, oldest first. */
export async function weeksCovering(scope, fromDate, toDate) {
  const firstMonday = weekStartOf(fromDate);
  const later = await activeWeeks(scope).whereBetween('weekStart', [
    addDays(firstMonday, 1),
    toDate,
  ]);
  const first = await activeWeeks(scope).where('weekStart', '<=', firstMonday).limit(1);
  return oldestFirst([...later, ...first]);
}

export async function activateWeek(scope, week) {
  const { weekStart } = week;
  await own(scope, 'planWeeks')
    .where({ weekStart, status: 'active' })
    .update({ status: 'superseded' });
  await scope.db('planWeeks').insert({
    userId: scope.athlete.id,
    weekStart,
    status: 'active',
    content: week,
    createdAt: scope.now,
  });
}

async function firstWorkoutOn(scope) {
  const first = await own(scope, 'workouts')
    .where({ excluded: false })
    .orderBy('date')
    .first('date');
  return first?.date ?? null;
}

export async function readRecords(scope) {
  const { today, athlete } = scope;
  const from = addDays(today, -THRESHOLDS.history.daysRead);
  return {
    today,
    profile: athlete.profile,
    race: (await readState(scope))?.race ?? null,
    firstWorkoutOn: await firstWorkoutOn(scope),
    workouts: await workoutsBetween(scope, from, addDays(weekStartOf(today), 13)),
    weeks: oldestFirst(await activeWeeks(scope).limit(WEEKS_READ)),
  };
}

export const readSituation = async (scope) => situationOf(await readRecords(scope));
