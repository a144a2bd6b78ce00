// Reads the athlete's records on one topic, for a question or for the model's own look-up.
import { addDays } from '@passada/domain/calendar';
import { readingRecord, trendRecord, zonesRecord } from '@passada/domain/coach/records/body';
import {
  dayRecord,
  loadRecord,
  proposalRecord,
  weekRecord,
} from '@passada/domain/coach/records/plan';
import { fitnessRecord, raceRecord } from '@passada/domain/coach/records/season';
import {
  bestRecord,
  comparisonRecord,
  totalsOf,
  totalsRecord,
  workoutRecord,
} from '@passada/domain/coach/records/training';
import { bmiOf } from '@passada/domain/health/days';
import { READING_KINDS } from '@passada/domain/health/kinds';
import { sessionsOf } from '@passada/domain/plan';
import { sportsOf } from '@passada/domain/sports';

import { readFitness } from '../fitness/read.js';
import { readingsBetween } from '../health/days.js';
import { readRace } from '../plan/race.js';
import { matchedWeeksBetween, readLoad, readWeek } from '../plan/view.js';
import { readBests } from '../progress/bests.js';
import { withReview } from '../review/report.js';
import { listWorkouts, readWorkout, workoutsBetween } from '../workouts/queries.js';

const MOST_WORKOUTS_A_DAY = 3;
const SEARCHED_DAYS = 14;

const forEach = async (items, read) => (await Promise.all(items.map(read))).flat();

const ofSport = (items, sport) => items.filter((item) => !sport || item.sport === sport);

/** Something to tell the athlete that is no record, such as that there is none. */
export const notice = (message) => ({ kind: 'notice', title: 'Notice', words: { message } });

export const report = async (scope, id) =>
  workoutRecord(await withReview(scope, await readWorkout(scope, id)), scope);

async function workout(scope, { sport, type }) {
  const weeks = type
    ? await matchedWeeksBetween(scope, addDays(scope.today, -SEARCHED_DAYS), scope.today)
    : [];
  const ofType = weeks
    .flatMap(({ days }) => ofSport(sessionsOf(days), sport))
    .findLast((session) => session.type === type && session.done);
  if (ofType) return [await report(scope, ofType.done.id)];
  const { items } = await listWorkouts(scope, { limit: 1, sport });
  return forEach(items, ({ id }) => report(scope, id));
}

/** A week that is only proposed is all that there is to say of its days. */
const proposalsFor = (scope, date) =>
  scope.plan.proposals
    .filter(({ days }) => days.some((one) => one.date === date))
    .map((proposal) => proposalRecord(proposal, scope));

const day = (scope, { periods, sport }) =>
  forEach(periods, async ({ from: date }) => {
    const done = ofSport(await workoutsBetween(scope, date, date), sport);
    const reports = await forEach(done.slice(-MOST_WORKOUTS_A_DAY), ({ id }) => report(scope, id));
    if (done.length && date < scope.today) return reports;
    const week = await readWeek(scope, date);
    const planned = week?.days.find((one) => one.date === date && one.status !== 'before');
    return [
      ...reports,
      ...(planned ? [dayRecord(planned, week, scope)] : proposalsFor(scope, date)),
    ];
  });

function next(scope, { sport, type }) {
  const isWanted = (session) => session.status === 'planned' && (!type || session.type === type);
  return [scope.plan.week, scope.plan.nextWeek]
    .flatMap((week) =>
      (week?.days ?? [])
        .filter(({ sessions }) => ofSport(sessions, sport).some(isWanted))
        .map((one) => dayRecord(one, week, scope)),
    )
    .slice(0, 1);
}

const plan = (scope, { periods }) =>
  forEach(periods.length ? periods : [{ to: scope.today }], async ({ to }) => {
    const week = await readWeek(scope, to);
    return week ? weekRecord(week, scope) : proposalsFor(scope, to);
  });

function proposals(scope) {
  const { proposals: pending, nextWeek, week } = scope.plan;
  if (pending.length) return pending.map((proposal) => proposalRecord(proposal, scope));
  return week ? [weekRecord(nextWeek ?? week, scope)] : [];
}

/** Each period's totals and, for two periods, how they differ. Sports are never added together. */
async function totals(scope, { periods, sport }) {
  const done = await Promise.all(periods.map(({ from, to }) => workoutsBetween(scope, from, to)));
  return sportsOf(sport ?? scope.athlete.profile.sport).flatMap((one) => {
    const sums = periods.map((period, at) => totalsOf(done[at], { ...period, sport: one }));
    const records = sums.map((sum) => totalsRecord(sum, scope));
    return sums.length === 2 ? [...records, comparisonRecord(...sums, scope)] : records;
  });
}

async function bests(scope, { sport, type }) {
  return ofSport(await readBests(scope), sport)
    .filter(({ kind }) => type !== 'long' || ['farthest', 'longest'].includes(kind))
    .map((best) => bestRecord(best, scope));
}

async function fitness(scope) {
  const estimate = await readFitness(scope);
  return estimate.run || estimate.cycle ? [fitnessRecord(estimate, scope)] : [];
}

/** Until there is a weight reading, Health shows the profile's. */
function latestReading({ health, athlete: { profile } }, kind) {
  const value = { weight: profile.weightKg, bmi: bmiOf(profile.weightKg, profile.heightCm) }[kind];
  return health.cards[kind] ?? (value ? { kind, value } : null);
}

async function readings(scope, { topic: kind, periods }) {
  const latest = latestReading(scope, kind);
  if (!periods.length || !latest?.date) return latest ? [readingRecord(latest, scope)] : [];
  return forEach(periods, async ({ from, to }) => {
    const days = await readingsBetween(scope, kind, from, to);
    if (!days.length) return [];
    const [first] = days;
    const single = readingRecord(first.date === latest.date ? latest : first, scope);
    if (days.length > 1) return trendRecord(days, scope);
    return kind === 'bpSys' && first.count > 1 ? [trendRecord(days, scope), single] : single;
  });
}

/** How each topic is read, and what the athlete is told when there is nothing. */
const LOOK_UPS = {
  workout: [workout, 'noWorkout'],
  day: [day, 'noPlan'],
  next: [next, 'noPlan'],
  plan: [plan, 'noPlan'],
  proposals: [proposals, 'noPlan'],
  totals: [totals, 'noWorkout'],
  fitness: [fitness, 'noFitness'],
  bests: [bests, 'noWorkout'],
  race: [
    async (scope) => [raceRecord({ ...(await readRace(scope)), goal: scope.plan.goal }, scope)],
  ],
  load: [async (scope) => [loadRecord(await readLoad(scope), scope)]],
  zones: [(scope) => [zonesRecord(scope)]],
  ...Object.fromEntries(READING_KINDS.map((kind) => [kind, [readings, 'noReading']])),
};

export const TOPICS = Object.keys(LOOK_UPS);

/**
 * Resolves to records for the fact sheet. `wanted` is one of `readQuestion`'s look-ups, and the
 * scope also holds the athlete's `plan` and `health`, as their routes give them.
 */
export async function lookUp(scope, wanted) {
  const [read, nothing] = LOOK_UPS[wanted.topic];
  const records = await read(scope, wanted);
  if (records.length) return records;
  const isOver = nothing === 'noPlan' && wanted.periods.some(({ to }) => to < scope.today);
  return [notice(scope.t(`notices.${isOver ? 'nothingThen' : nothing}`))];
}
