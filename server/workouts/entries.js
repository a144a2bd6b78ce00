// Keeps the entries true to their copies whenever copies arrive, change or go.
import { isDeepStrictEqual } from 'node:util';

import { offsetMinIn } from '@passada/domain/calendar';
import { deriveEntry } from '@passada/domain/workouts/entry';

import { announce } from '../core/scope.js';
import { analysesFor } from './analyses.js';
import {
  column,
  copiesAround,
  relinkCopies,
  saveAnalyses,
  saveCopies,
  saveEntries,
} from './rows.js';
import { entryIdsOf, workoutsAmong } from './succession.js';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

const basisFor = ({ zones, profile, timeZone }, startAt) => ({
  zones,
  weightKg: profile.weightKg,
  thresholdPowerW: profile.thresholdPowerW ?? null,
  utcOffsetMin: offsetMinIn(timeZone, startAt),
});

/** The days on which an entry came, went, or changed in more than its note. */
function changedDates(before, after) {
  const training = (entry) => entry && { ...entry, note: null };
  const changed = [...new Set([...before.keys(), ...after.keys()])]
    .map((id) => [before.get(id), after.get(id)])
    .filter(([was, is]) => !was || !is || !isDeepStrictEqual(training(was), training(is)));
  return [...new Set(column(changed.flat().filter(Boolean), 'date'))].sort();
}

/**
 * Derives again every entry near `spans`: the `{ startAt, endAt, workoutId }` of the copies that
 * changed, as they were and as they are. `incoming` copies are saved here, once their entry is
 * known, and so is an `edited` entry. Gives each copy of those entries, with its `workoutId`.
 */
export async function refreshEntries(scope, spans, { incoming = [], edited = null } = {}) {
  if (!spans.length) return [];
  const { db, athlete } = scope;
  const stored = await copiesAround(scope, spans);
  const copies = [...byId([...stored, ...incoming]).values()];
  const before = await db('workouts').whereRaw('id = any(?)', [entryIdsOf([...spans, ...copies])]);

  const workouts = workoutsAmong(copies, byId(edited ? [...before, edited] : before));
  const analyses = await analysesFor(scope, workouts, incoming);
  const entries = workouts.map(({ id, ranked, edits, basis }) => ({
    ...deriveEntry({
      ranked,
      edits,
      figures: analyses.figures.get(id),
      basis: basis ?? basisFor(athlete, ranked[0].startAt),
    }),
    id,
    userId: athlete.id,
  }));
  const linked = byId(
    workouts.flatMap(({ id, group }) => group.map((copy) => ({ ...copy, workoutId: id }))),
  );

  await saveEntries(scope, entries);
  await saveAnalyses(scope, analyses.unsaved);
  await saveCopies(
    scope,
    incoming.map(({ id }) => linked.get(id)),
  );
  await relinkCopies(scope, stored, linked);
  const after = byId(entries);
  const gone = column(before, 'id').filter((id) => !after.has(id));
  if (gone.length) await db('workouts').whereRaw('id = any(?)', [gone]).delete();

  const dates = changedDates(byId(before), after);
  await announce(scope, 'workoutsChanged', { dates, ids: [...after.keys()], entries });
  return [...linked.values()];
}
