// Stores and removes the copies that sources send. Every workout comes in through here.
import { OWN_SOURCES } from '@passada/domain/workouts/copy';

import { change } from '../core/scope.js';
import { inBatches, refreshEntries } from './entries.js';

const UNUSED_ORIGIN = /^com\.strava(\.|$)/i;
const SPAN = ['startAt', 'endAt', 'workoutId'];

// What a source may change by sending a copy again. Its offset is not here, so its day stays.
const CONTENT = [
  'digest',
  'origin',
  'sport',
  'startAt',
  'endAt',
  'isLeg',
  'untrimmedS',
  'figures',
  'detail',
  'samples',
];

const keyOf = ({ source, externalId }) => `${source}/${externalId}`;

const ownCopies = ({ db, athlete }) => db('workoutCopies').where({ userId: athlete.id });

/** Passada doesn't use Strava's data, so nothing that its apps wrote is taken in. */
export const isUnusedOrigin = (origin) => UNUSED_ORIGIN.test(origin ?? '');

async function storedLike(scope, copies) {
  const rows = await ownCopies(scope)
    .whereIn('source', [...new Set(copies.map((copy) => copy.source))])
    .whereRaw('external_id = any(?)', [copies.map((copy) => copy.externalId)])
    .select('id', 'source', 'externalId', 'deleted', 'digest', ...SPAN);
  return new Map(rows.map((row) => [keyOf(row), row]));
}

function outcomeOf(copy, stored) {
  if (isUnusedOrigin(copy.origin)) return 'skipped';
  if (!stored) return 'added';
  if (stored.deleted) return copy.source === 'file' ? 'added' : 'deleted';
  const isRetry = copy.source === 'phone' || copy.source === 'manual';
  return isRetry || stored.digest === copy.digest ? 'unchanged' : 'updated';
}

async function writeCopies(scope, copies, stored) {
  const former = copies.map((copy) => stored.get(keyOf(copy))).filter(Boolean);
  const markerIds = former.filter((row) => row.deleted).map((row) => row.id);
  if (markerIds.length) await ownCopies(scope).whereIn('id', markerIds).delete();

  const userId = scope.athlete.id;
  for (const batch of inBatches(copies)) {
    // A Buffer arrives from a worker thread as a plain Uint8Array.
    const rows = batch.map((copy) => ({ ...copy, userId, samples: Buffer.from(copy.samples) }));
    await scope
      .db('workoutCopies')
      .insert(rows)
      .onConflict(['userId', 'source', 'externalId'])
      .merge(CONTENT);
  }
  return refreshEntries(scope, [...copies, ...former.filter((row) => !row.deleted)]);
}

/**
 * Stores what `prepareCopy` made, and gives `{ outcome, workoutId }` for each, in order.
 * The outcome is 'added', 'updated', 'unchanged', 'deleted' (by the athlete) or 'skipped'.
 */
export const storeCopies = (outer, prepared) =>
  change(outer, async (scope) => {
    if (!prepared.length) return [];
    const before = await storedLike(scope, prepared);
    const outcome = (copy) => outcomeOf(copy, before.get(keyOf(copy)));
    const latest = [...new Map(prepared.map((copy) => [keyOf(copy), copy])).values()];
    const changed = latest.filter((copy) => ['added', 'updated'].includes(outcome(copy)));

    const linked = await writeCopies(scope, changed, before);
    const after = new Map([...before, ...linked.map((copy) => [keyOf(copy), copy])]);
    return prepared.map((copy) => ({
      outcome: outcome(copy),
      workoutId: after.get(keyOf(copy))?.workoutId ?? null,
    }));
  });

/** Follows a deletion at the source; with no `externalIds`, of all it sent. Gives the count. */
export const removeCopies = (outer, source, externalIds) =>
  change(outer, async (scope) => {
    const copies = ownCopies(scope).where({ source, deleted: false });
    if (externalIds) copies.whereRaw('external_id = any(?)', [externalIds]);
    const removed = await copies.delete(SPAN);
    await refreshEntries(scope, removed);
    return removed.length;
  });

/** Erases the copies of an entry that the athlete made, leaving markers. Gives the count. */
export async function eraseOwnCopies(scope, workoutId) {
  const own = () =>
    ownCopies(scope).where({ workoutId, isReplaced: false }).whereIn('source', OWN_SOURCES);
  const spans = await own().select(SPAN);
  const erased = [...CONTENT, 'utcOffsetMin', 'workoutId'].map((name) => [name, null]);
  await own().update({ ...Object.fromEntries(erased), deleted: true });
  await refreshEntries(scope, spans);
  return spans.length;
}
