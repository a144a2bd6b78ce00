// Stores and removes the copies that sources send. Every workout comes in through here.
import { randomUUID } from 'node:crypto';

import { OWN_SOURCES, PHONE_SOURCES } from '@passada/domain/workouts/copy';

import { change } from '../core/scope.js';
import { refreshEntries } from './entries.js';
import { CONTENT, KEPT_ON_REWRITE } from './rows.js';

const UNUSED_ORIGIN = /^com\.strava(\.|$)/i;
const SPAN = ['startAt', 'endAt', 'workoutId'];
const AFTER_ALL_STORED = 2 ** 52;

// Half an emoji comes back from the database as a replacement character.
const keyOf = ({ source, externalId }) => `${source}/${externalId}`.toWellFormed();

const ownCopies = ({ db, athlete }) => db('workoutCopies').where({ userId: athlete.id });

/** Passada doesn't use Strava's data, so nothing that its apps wrote is taken in. */
export const isUnusedOrigin = (origin) => UNUSED_ORIGIN.test(origin ?? '');

async function storedLike(scope, copies) {
  const rows = await ownCopies(scope)
    .whereIn('source', [...new Set(copies.map((copy) => copy.source))])
    .whereRaw('external_id = any(?)', [copies.map((copy) => copy.externalId)])
    .select('source', 'externalId', 'deleted', 'digest', 'startAt', 'endAt', ...KEPT_ON_REWRITE);
  return new Map(rows.map((row) => [keyOf(row), row]));
}

function outcomeOf(copy, stored) {
  if (isUnusedOrigin(copy.origin)) return 'skipped';
  if (!stored) return 'added';
  if (stored.deleted) return copy.source === 'file' ? 'added' : 'deleted';
  const isRetry = PHONE_SOURCES.includes(copy.source);
  return isRetry || stored.digest === copy.digest ? 'unchanged' : 'updated';
}

async function writeCopies(scope, copies, stored) {
  const former = copies.map((copy) => stored.get(keyOf(copy))).filter(Boolean);
  const markerIds = former.filter((row) => row.deleted).map((row) => row.id);
  if (markerIds.length) await ownCopies(scope).whereIn('id', markerIds).delete();

  const incoming = copies.map((copy, index) => {
    const row = stored.get(keyOf(copy));
    if (!row || row.deleted)
      return { ...copy, id: randomUUID(), arrival: AFTER_ALL_STORED + index };
    return { ...copy, ...Object.fromEntries(KEPT_ON_REWRITE.map((name) => [name, row[name]])) };
  });
  return refreshEntries(scope, [...incoming, ...former.filter((row) => !row.deleted)], {
    incoming,
  });
}

/**
 * Stores what `prepareCopy` made, and gives `{ outcome, workoutId, isNew }` for each, in order.
 * The outcome is 'added', 'updated', 'unchanged', 'deleted' (by the athlete) or 'skipped'.
 * `isNew` says that the copy began an entry, as a second device's copy does not.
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
    const unreported = new Set(changed.map(keyOf));
    return prepared.map((copy) => {
      const { id, workoutId = null } = after.get(keyOf(copy)) ?? {};
      const isNew = outcome(copy) === 'added' && id === workoutId && unreported.delete(keyOf(copy));
      return { outcome: outcome(copy), workoutId, isNew };
    });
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

/** Erases those of the athlete's own copies that `match`, leaving markers. Gives the count. */
export async function eraseOwnCopies(scope, match) {
  const own = () =>
    ownCopies(scope)
      .where({ ...match, deleted: false })
      .whereIn('source', OWN_SOURCES);
  const spans = await own().select(SPAN);
  const erased = [...CONTENT, 'utcOffsetMin', 'workoutId'].map((name) => [name, null]);
  await own().update({ ...Object.fromEntries(erased), deleted: true });
  await refreshEntries(scope, spans);
  return spans.length;
}

/** Erases what the phone sent under a client id. If that is still on its way, it stays deleted. */
export const eraseSent = (outer, externalId) =>
  change(outer, async (scope) => {
    if (await eraseOwnCopies(scope, { externalId })) return;
    const marker = { userId: scope.athlete.id, externalId, deleted: true, breaks: null };
    const markers = PHONE_SOURCES.map((source) => ({ ...marker, source }));
    await scope.db('workoutCopies').insert(markers).onConflict().ignore();
  });
