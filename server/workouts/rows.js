// The reads and writes that deriving entries from copies takes.
import { MAX_HOURS } from '@passada/domain/workouts/copy';
import { SAME_START_MS } from '@passada/domain/workouts/grouping';

const ROWS_PER_INSERT = 500;
const LINK = ['workoutId', 'isReplaced'];

// What a source may change by sending a copy again. Its offset is not here, so its day stays.
export const CONTENT = [
  'digest',
  'origin',
  'sport',
  'startAt',
  'endAt',
  'isLeg',
  'breaks',
  'figures',
  'samples',
];

/** What a stored copy keeps when its content is written again. */
export const KEPT_ON_REWRITE = ['id', 'arrival', 'utcOffsetMin', ...LINK];

const COPY_COLUMNS = ['id', 'source', 'externalId', 'utcOffsetMin', ...LINK, ...CONTENT];

// `offset 0` keeps the subquery apart, so each span is one short walk along the index.
const COPIES_TOUCHING = `
  select distinct on (id) copy.*
  from unnest(:starts::timestamptz[], :ends::timestamptz[]) as span (start_at, end_at),
  lateral (
    select id, arrival, workout_id, source, external_id, origin, sport, start_at, end_at,
      utc_offset_min, is_leg, is_replaced, digest, breaks, figures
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

export const column = (rows, name) => rows.map((row) => row[name]);

/** A row that is there already, by its `key`, has the `columns` replaced, or else all. */
async function saveRows({ db, athlete }, table, rows, { key, columns }) {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    const batch = rows.slice(from, from + ROWS_PER_INSERT);
    await db(table)
      .insert(batch.map((row) => ({ ...row, userId: athlete.id })))
      .onConflict(key)
      .merge(columns);
  }
}

// pg would write a list as an array of PostgreSQL's own.
const asJson = (list) => list && JSON.stringify(list);

/** The copies that touch these spans of time, those that touch them, and so on. */
export async function copiesAround({ db, athlete }, spans) {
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

export function saveEntries(scope, entries) {
  const rows = entries.map((entry) => ({
    ...entry,
    bestEfforts: asJson(entry.bestEfforts),
    powerCurve: asJson(entry.powerCurve),
  }));
  return saveRows(scope, 'workouts', rows, { key: 'id' });
}

export const saveAnalyses = (scope, analyses) =>
  saveRows(scope, 'workoutAnalyses', analyses, { key: 'workoutId' });

/** Adds copies, or replaces their content. The database numbers the arrivals. */
export function saveCopies(scope, copies) {
  const rows = copies.map((copy) => ({
    ...Object.fromEntries(COPY_COLUMNS.map((name) => [name, copy[name]])),
    breaks: asJson(copy.breaks),
    // A Buffer arrives from a worker thread as a plain Uint8Array.
    samples: Buffer.from(copy.samples),
  }));
  return saveRows(scope, 'workoutCopies', rows, { key: 'id', columns: [...CONTENT, ...LINK] });
}

/** Updates those of the `stored` copies whose entry is another in `linked`. */
export async function relinkCopies({ db }, stored, linked) {
  const moved = stored
    .filter((copy) => LINK.some((name) => copy[name] !== linked.get(copy.id)[name]))
    .map(({ id }) => linked.get(id));
  const columns = ['id', ...LINK].map((name) => column(moved, name));
  if (moved.length) await db.raw(LINK_COPIES, columns);
}
