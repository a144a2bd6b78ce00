// Keeps the entries true to their copies whenever copies arrive, change or go.
import { offsetMinIn } from '@passada/domain/calendar';
import { MAX_HOURS } from '@passada/domain/workouts/copy';
import { deriveEntry } from '@passada/domain/workouts/entry';
import { groupCopies, SAME_START_MS } from '@passada/domain/workouts/grouping';

import { announce } from '../core/scope.js';

const ROWS_PER_INSERT = 500;
const KEPT_FIELDS = ['basis', 'chosenSport', 'effort', 'countsFor', 'plannedWeight'];

// `offset 0` keeps the subquery apart, so each span is one short walk along the index.
const COPIES_TOUCHING = `
  select distinct on (id) copy.*
  from unnest(:starts::timestamptz[], :ends::timestamptz[]) as span (start_at, end_at),
  lateral (
    select id, arrival, workout_id, source, external_id, origin, sport, start_at, end_at,
      utc_offset_min, is_leg, figures
    from workout_copies
    where user_id = :userId
      and start_at between span.start_at - :longest::interval and span.end_at + :margin::interval
      and end_at >= span.start_at - :margin::interval
    offset 0
  ) as copy`;

const LINK_COPIES = `
  update workout_copies set workout_id = link.workout_id, is_replaced = link.is_replaced
  from unnest(?::uuid[], ?::uuid[], ?::boolean[]) as link (id, workout_id, is_replaced)
  where workout_copies.id = link.id`;

const column = (rows, name) => rows.map((row) => row[name]);

export function* inBatches(rows) {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    yield rows.slice(from, from + ROWS_PER_INSERT);
  }
}

/** The copies that touch these spans of time, those that touch them, and so on. */
async function copiesAround({ db, athlete }, spans) {
  const keyOf = ({ startAt, endAt }) => `${startAt.getTime()}-${endAt.getTime()}`;
  const searched = new Set();
  const copies = new Map();
  let next = spans;
  while (next.length) {
    const { rows } = await db.raw(COPIES_TOUCHING, {
      userId: athlete.id,
      starts: column(next, 'startAt'),
      ends: column(next, 'endAt'),
      longest: `${MAX_HOURS + 1} hours`,
      margin: `${SAME_START_MS} milliseconds`,
    });
    next.forEach((span) => searched.add(keyOf(span)));
    rows.forEach((copy) => copies.set(copy.id, copy));
    next = rows.filter((copy) => !searched.has(keyOf(copy)));
  }
  return [...copies.values()];
}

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

/**
 * Derives again every entry near `spans`: the `{ startAt, endAt, workoutId }` of the copies that
 * changed, as they were and as they are. An entry takes the id of the first copy that was stored.
 * Gives each copy of those entries, with its `workoutId`.
 */
export async function refreshEntries(scope, spans) {
  if (!spans.length) return [];
  const { db } = scope;
  const copies = await copiesAround(scope, spans);
  const formerIds = (rows) => [...new Set(column(rows, 'workoutId'))].filter(Boolean);
  const touched = formerIds([...spans, ...copies]);
  const before = touched.length ? await db('workouts').whereRaw('id = any(?)', [touched]) : [];
  const formerById = new Map(before.map((entry) => [entry.id, entry]));

  const groups = groupCopies(copies).map((group) => group.sort(byArrival));
  const entries = new Map();
  const links = [];
  for (const group of groups.sort(([a], [b]) => byArrival(a, b))) {
    const shown = group.filter((copy) => !copy.isReplaced);
    // A replaced copy hands its entry only to a leg that has none yet.
    const former = formerIds(formerIds(shown).length ? shown : group);
    const id = [...former, ...column(shown, 'id')].find((candidate) => !entries.has(candidate));
    entries.set(
      id,
      entryRow(
        scope,
        id,
        group,
        former.map((each) => formerById.get(each)),
      ),
    );
    links.push(...group.map((copy) => ({ ...copy, workoutId: id })));
  }

  const after = [...entries.values()];
  for (const batch of inBatches(after)) await db('workouts').insert(batch).onConflict('id').merge();
  await db.raw(
    LINK_COPIES,
    ['id', 'workoutId', 'isReplaced'].map((name) => column(links, name)),
  );
  const gone = [...formerById.keys()].filter((id) => !entries.has(id));
  if (gone.length) await db('workouts').whereRaw('id = any(?)', [gone]).delete();

  const dates = [...new Set(column([...before, ...after], 'date'))].sort();
  await announce(scope, 'workoutsChanged', { dates });
  return links;
}
