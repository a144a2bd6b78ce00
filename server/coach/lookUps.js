// Reads the athlete's records for the coach. Each look-up resolves to records for the fact sheet.
import { readingRecord, trendRecord } from '@passada/domain/coach/records/body';
import { dayRecord, proposalRecord } from '@passada/domain/coach/records/plan';
import {
  bestRecord,
  comparisonRecord,
  reportRecord,
  totalsOf,
  totalsRecord,
} from '@passada/domain/coach/records/training';
import { describeProblem } from '@passada/domain/fields';
import { proposalRequestSchema } from '@passada/domain/plan/requests';
import { ValidationError } from 'yup';

import { Refusal } from '../core/refusal.js';
import { readingsBetween } from '../health/days.js';
import { validate } from '../http/validation.js';
import { requestProposal } from '../plan/proposals.js';
import { readWeek } from '../plan/view.js';
import { readBests } from '../progress/bests.js';
import { listWorkouts, readWorkout, workoutsBetween } from '../workouts/queries.js';

const MOST_WORKOUTS_A_DAY = 4;

/** Something to tell the athlete that is no record, such as that there is none. */
export const notice = (message) => ({ kind: 'notice', title: message, words: { message } });

export const orNotice = (records, { t }, key) =>
  records.length ? records : [notice(t(`notices.${key}`))];

/** A look-up that is refused gives the reason, for the model to pass on. */
export async function orRefusal(scope, lookUp) {
  try {
    return await lookUp();
  } catch (error) {
    if (error instanceof Refusal) return [notice(scope.t(`errors.${error.code}`, error.values))];
    if (!ValidationError.isError(error)) throw error;
    return [notice(describeProblem({ path: error.path, message: error.errors[0] }, scope))];
  }
}

export const report = async (scope, { id }) => reportRecord(await readWorkout(scope, id), scope);

const reports = (scope, workouts) => Promise.all(workouts.map((one) => report(scope, one)));

export async function lastWorkout(scope, { sport }) {
  const { items } = await listWorkouts(scope, { limit: 1, sport });
  return orNotice(await reports(scope, items), scope, 'noWorkout');
}

export async function day(scope, { date }) {
  const done = await workoutsBetween(scope, date, date);
  const week = await readWeek(scope, date);
  const planned = week?.days.filter((one) => one.date === date && one.status !== 'before') ?? [];
  const records = [
    ...(await reports(scope, done.slice(-MOST_WORKOUTS_A_DAY))),
    ...planned.map((one) => dayRecord(one, week, scope)),
  ];
  return orNotice(records, scope, date < scope.today ? 'noWorkout' : 'noPlan');
}

/** Each period's totals and, for two periods, how they differ. */
export async function totals(scope, { periods, sport }) {
  const sums = await Promise.all(
    periods.map(async ({ from, to }) =>
      totalsOf(await workoutsBetween(scope, from, to), { from, to, sport }),
    ),
  );
  const records = sums.map((one) => totalsRecord(one, scope));
  return sums.length === 2 ? [...records, comparisonRecord(...sums, scope)] : records;
}

export async function bests(scope, { sport }) {
  const wanted = (await readBests(scope)).filter((best) => !sport || best.sport === sport);
  return orNotice(
    wanted.map((best) => bestRecord(best, scope)),
    scope,
    'noWorkout',
  );
}

export async function readings(scope, { kind, from, to }) {
  const days = await readingsBetween(scope, kind, from, to);
  if (days.length > 1) return [trendRecord(days, scope)];
  return orNotice(
    days.map((one) => readingRecord(one, scope)),
    scope,
    'noReading',
  );
}

/** The one look-up that writes: it asks the planner, whose proposal only the athlete can approve. */
export async function proposal(scope, request) {
  const made = await requestProposal(scope, validate(proposalRequestSchema, request, scope.now));
  return [{ ...proposalRecord(made, scope), isRequested: true }];
}
