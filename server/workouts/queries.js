// Reads an athlete's workouts.
import { PHONE_SOURCES } from '@passada/domain/workouts/copy';
import { METRIC_FIELDS } from '@passada/domain/workouts/metrics';
import { rankCopies } from '@passada/domain/workouts/ranking';
import { assembleReport } from '@passada/domain/workouts/report';

import { found } from '../core/refusal.js';

const SUMMARY = [
  'id',
  'sport',
  'source',
  'date',
  'startAt',
  ...METRIC_FIELDS,
  'isIndoor',
  'isVirtual',
  'isRace',
  'zoneSeconds',
  'load',
  'isLoadEstimated',
  'effort',
  'countsFor',
  'excluded',
];

const COPY = [
  'id',
  'workoutId',
  'source',
  'externalId',
  'origin',
  'sport',
  'startAt',
  'endAt',
  'isReplaced',
  'breaks',
  'figures',
];

// One statement, so that a report never mixes what was there before and after a change.
const WITH_ANALYSIS_AND_COPIES = `*,
  (select detail from workout_analyses where workout_id = workouts.id),
  (select laps from workout_analyses where workout_id = workouts.id),
  (select json_agg(json_build_object(${COPY.map((name) => `'${name}', ??`)}))
    from workout_copies where workout_id = workouts.id) as copies`;

const ownWorkouts = ({ db, athlete }) => db('workouts').where({ userId: athlete.id });

/** Light summaries, oldest first, of the local days from one date to another, both included. */
export const workoutsBetween = (scope, fromDate, toDate) =>
  ownWorkouts(scope)
    .whereBetween('date', [fromDate, toDate])
    // One whose every minute counts in another is no workout of its own.
    .where('durationS', '>', 0)
    .orderBy(['date', 'startAt'])
    .select(SUMMARY);

/** Entries without route or curves, oldest first. */
export const workoutsWithIds = (scope, ids) =>
  ownWorkouts(scope).whereRaw('id = any(?)', [ids]).orderBy('startAt');

/** Newest first. A cursor is the start and id of the last workout on the page before. */
export async function listWorkouts(scope, { limit, cursor, sport }) {
  const page = ownWorkouts(scope).orderByRaw('start_at desc, id desc');
  if (sport) page.where({ sport });
  if (cursor) {
    const [startMs, id] = cursor.split('_');
    page.whereRaw('(start_at, id) < (?, ?)', [new Date(Number(startMs)), id]);
  }
  const rows = await page.limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : null;
  return {
    items: rows.slice(0, limit),
    nextCursor: last && `${last.startAt.getTime()}_${last.id}`,
  };
}

/** Also answers to the id of an entry that was merged into it, and to the phone's client id. */
export async function findEntry(scope, id, columns = '*') {
  const entry = await ownWorkouts(scope).where({ id }).first(columns);
  if (entry) return entry;
  const copies = () =>
    scope.db('workoutCopies').where({ userId: scope.athlete.id }).select('workoutId');
  const formerly = copies()
    .where({ id })
    .unionAll(copies().whereIn('source', PHONE_SOURCES).where({ externalId: id }));
  return found(await ownWorkouts(scope).whereIn('id', formerly).first(columns));
}

/** An entry's copies, best first, with any `more` columns. */
export const copiesOf = async ({ db }, entry, more = []) =>
  rankCopies(
    await db('workoutCopies')
      .where({ workoutId: entry.id })
      .select(...COPY, ...more),
    entry.trimmedAt,
  );

const withDates = (copy) => ({
  ...copy,
  startAt: new Date(copy.startAt),
  endAt: new Date(copy.endAt),
});

/** The whole report: the entry with its route, splits, laps, curves and copies. */
export async function readWorkout(scope, id) {
  const columns = scope.db.raw(WITH_ANALYSIS_AND_COPIES, COPY);
  const { detail, laps, copies, ...entry } = await findEntry(scope, id, columns);
  const thresholdNowW = scope.athlete.profile.thresholdPowerW;
  return assembleReport({ entry, copies: copies.map(withDates), detail, laps, thresholdNowW });
}

/** Maps each id to `{ timeline, laps }`, as `timelineOf` and `lapsOf` describe them. */
export async function readTimelines({ db, athlete }, ids) {
  const rows = await db('workoutAnalyses')
    .where({ userId: athlete.id })
    .whereRaw('workout_id = any(?)', [ids])
    .select('workoutId', 'timeline', 'laps');
  return new Map(rows.map(({ workoutId, ...samples }) => [workoutId, samples]));
}

export const hasRoute = async ({ db }, entry) =>
  Boolean(
    await db('workoutAnalyses')
      .where({ workoutId: entry.id })
      .whereRaw(`json_typeof(detail -> 'route') = 'object'`)
      .first('workoutId'),
  );
