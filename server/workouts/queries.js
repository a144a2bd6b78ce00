// Reads an athlete's workouts.
import { deriveDetail, rankCopies } from '@passada/domain/workouts/entry';
import { loadOf } from '@passada/domain/workouts/load';

import { found } from '../core/refusal.js';

const SUMMARY = [
  'id',
  'sport',
  'source',
  'date',
  'startAt',
  'durationS',
  'distanceM',
  'avgHr',
  'maxHr',
  'zoneSeconds',
  'load',
  'isLoadEstimated',
  'effort',
  'countsFor',
  'excluded',
];

const WITH_COPIES = `*, (
  select json_agg(copy) from (
    select source, external_id as "externalId", is_replaced as "isReplaced",
      untrimmed_s as "untrimmedS", figures, detail
    from workout_copies where workout_id = workouts.id
  ) as copy) as copies`;

const ownWorkouts = ({ db, athlete }) => db('workouts').where({ userId: athlete.id });

/** Light summaries, oldest first, of the local days from one date to another, both included. */
export const workoutsBetween = (scope, fromDate, toDate) =>
  ownWorkouts(scope)
    .whereBetween('date', [fromDate, toDate])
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
    .unionAll(copies().whereIn('source', ['phone', 'manual']).where({ externalId: id }));
  return found(await ownWorkouts(scope).whereIn('id', formerly).first(columns));
}

/** An entry's copies, best first, with the `columns` asked for. */
export const copiesOf = async ({ db }, entry, columns) =>
  rankCopies(
    await db('workoutCopies')
      .where({ workoutId: entry.id })
      .select('id', 'source', 'externalId', 'isReplaced', 'figures', ...columns),
  );

/** The whole report: the entry with its route, splits and curves. */
export async function readWorkout(scope, id) {
  const { copies, ...entry } = await findEntry(scope, id, scope.db.raw(WITH_COPIES));
  const recorded = rankCopies(copies).find((copy) => copy.source === 'phone');
  return {
    ...entry,
    ...deriveDetail(copies),
    recording: recorded
      ? { durationS: recorded.figures.durationS, untrimmedS: recorded.untrimmedS }
      : null,
  };
}

export const lengthS = ({ startAt, endAt }) => (endAt - startAt) / 1000;

/** Prices unmeasured minutes as the matched sessions do: `weights` maps an id to load a minute. */
export async function applyPlannedWeights(scope, weights) {
  if (!weights.size) return;
  for (const entry of await workoutsWithIds(scope, [...weights.keys()])) {
    const plannedWeight = weights.get(entry.id) ?? null;
    if (plannedWeight === entry.plannedWeight) continue;
    const load = loadOf({ ...entry, plannedWeight }, entry.basis.zones);
    await ownWorkouts(scope)
      .where({ id: entry.id })
      .update({ plannedWeight, ...load });
  }
}
