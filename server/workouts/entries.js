// Keeps the entries true to their copies whenever copies arrive, change or go.
import { offsetMinIn } from '@passada/domain/calendar';
import { deriveEntry } from '@passada/domain/workouts/entry';
import { groupCopies } from '@passada/domain/workouts/grouping';

import { announce } from '../core/scope.js';
import { column, copiesAround, relinkCopies, saveCopies, saveEntries } from './rows.js';

const KEPT_FIELDS = ['basis', 'chosenSport', 'effort', 'countsFor', 'plannedWeight'];

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** What the athlete and the plan set on entries that are now one; the oldest entry's first. */
function keptFrom(entries) {
  const firstSet = (field) => entries.find((entry) => entry[field] !== null)?.[field] ?? null;
  return {
    ...Object.fromEntries(KEPT_FIELDS.map((field) => [field, firstSet(field)])),
    note: [...new Set(column(entries, 'note'))].filter(Boolean).join('\n') || null,
    excluded: entries.length > 0 && entries.every((entry) => entry.excluded),
  };
}

function entryRow({ athlete }, id, group, formerEntries) {
  const kept = keptFrom(formerEntries);
  const basis = kept.basis ?? {
    zones: athlete.zones,
    weightKg: athlete.profile.weightKg,
    utcOffsetMin: offsetMinIn(athlete.timeZone, group[0].startAt),
  };
  const entry = deriveEntry(group, basis, kept);
  const bestEfforts = JSON.stringify(entry.bestEfforts);
  return { ...kept, ...entry, id, userId: athlete.id, basis, bestEfforts };
}

const byArrival = (a, b) => a.arrival - b.arrival;

const formerIds = (rows) => [...new Set(column(rows, 'workoutId'))].filter(Boolean);

/** The `entries`, and the copies `linked` to them, by id. An entry takes its first copy's id. */
function entriesOf(scope, copies, formerById) {
  const groups = groupCopies(copies).map((group) => group.sort(byArrival));
  const entries = new Map();
  const linked = new Map();
  for (const group of groups.sort(([a], [b]) => byArrival(a, b))) {
    const shown = group.filter((copy) => !copy.isReplaced);
    // A replaced copy hands its entry only to a leg that has none yet.
    const former = formerIds(formerIds(shown).length ? shown : group);
    const id = [...former, ...column(shown, 'id')].find((candidate) => !entries.has(candidate));
    const formerEntries = former.map((each) => formerById.get(each));
    entries.set(id, entryRow(scope, id, group, formerEntries));
    for (const copy of group) linked.set(copy.id, { ...copy, workoutId: id });
  }
  return { entries, linked };
}

/**
 * Derives again every entry near `spans`: the `{ startAt, endAt, workoutId }` of the copies that
 * changed, as they were and as they are. `incoming` copies are saved here, once their entry is
 * known. Gives each copy of those entries, with its `workoutId`.
 */
export async function refreshEntries(scope, spans, incoming = []) {
  if (!spans.length) return [];
  const { db } = scope;
  const stored = await copiesAround(scope, spans);
  const copies = [...byId([...stored, ...incoming]).values()];
  const touched = formerIds([...spans, ...copies]);
  const before = touched.length ? await db('workouts').whereRaw('id = any(?)', [touched]) : [];
  const { entries, linked } = entriesOf(scope, copies, byId(before));

  const after = [...entries.values()];
  const arrived = incoming.map(({ id }) => linked.get(id));
  const areAllNew = !before.length;
  await saveEntries(scope, after, { areAllNew });
  await saveCopies(scope, arrived, { areAllNew });
  await relinkCopies(scope, stored, linked);
  const gone = column(before, 'id').filter((id) => !entries.has(id));
  if (gone.length) await db('workouts').whereRaw('id = any(?)', [gone]).delete();

  const dates = [...new Set(column([...before, ...after], 'date'))].sort();
  await announce(scope, 'workoutsChanged', { dates });
  return [...linked.values()];
}
