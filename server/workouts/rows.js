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
  'untrimmedS',
  'figures',
  'detail',
  'samples',
];

// `offset 0` keeps the subquery apart, so each span is one short walk along the index.
const COPIES_TOUCHING = `
  select distinct on (id) copy.*
  from unnest(:starts::timestamptz[], :ends::timestamptz[]) as span (start_at, end_at),
  lateral (
    select id, arrival, workout_id, source, external_id, origin, sport, start_at, end_at,
      utc_offset_min, is_leg, is_replaced, figures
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

/** Rows that `clash` on its `key` have its `columns`, or all, replaced. New rows are quicker. */
async function saveRows(db, table, rows, clash) {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    const insert = db(table).insert(rows.slice(from, from + ROWS_PER_INSERT));
    await (clash ? insert.onConflict(clash.key).merge(clash.columns) : insert);
  }
}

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

export const saveEntries = ({ db }, entries, { areAllNew }) =>
  saveRows(db, 'workouts', entries, areAllNew ? null : { key: 'id' });

/** Adds copies, or replaces their content. The database numbers the arrivals. */
export function saveCopies({ db, athlete }, copies, { areAllNew }) {
  const rows = copies.map(({ arrival, ...copy }) => ({
    ...copy,
    userId: athlete.id,
    // A Buffer arrives from a worker thread as a plain Uint8Array.
    samples: Buffer.from(copy.samples),
  }));
  const clash = { key: ['userId', 'source', 'externalId'], columns: [...CONTENT, ...LINK] };
  return saveRows(db, 'workoutCopies', rows, areAllNew ? null : clash);
}

/** Updates those of the `stored` copies whose entry is another in `linked`. */
export async function relinkCopies({ db }, stored, linked) {
  const moved = stored
    .filter((copy) => LINK.some((name) => copy[name] !== linked.get(copy.id)[name]))
    .map(({ id }) => linked.get(id));
  const columns = ['id', ...LINK].map((name) => column(moved, name));
  if (moved.length) await db.raw(LINK_COPIES, columns);
}
