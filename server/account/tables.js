// Finds an athlete's tables in PostgreSQL's catalogue, so that a new one is exported unasked.
import { vendorNameOf } from '@passada/domain/devices/catalogue';

const ROWS_PER_PAGE = 500;
// These carry a workout's samples, or its route and curves: some tens of kilobytes each.
const HEAVY_ROWS_PER_PAGE = { workout_copies: 10, workout_analyses: 10 };
// An athlete can have millions of readings, so their pages follow an index that starts with them.
const ORDER_BEFORE_KEY = { readings: ['external_id'] };

/** What would open the account, or a linked one, to whoever got hold of the export. */
const SECRET_COLUMN = /token|secret|hash|sealed/;

const ATHLETE_TABLES = `
  select class.relname::text as name,
    array_agg(attname::text order by attnum) filter (where atttypid <> 'bytea'::regtype) as columns,
    array_agg(attname::text order by array_position(key.conkey, attnum))
      filter (where attnum = any(key.conkey)) as key
  from pg_class as class
  join pg_constraint as key on key.conrelid = class.oid and key.contype = 'p'
  join pg_attribute on attrelid = class.oid and attnum > 0 and not attisdropped
  where class.oid = 'users'::regclass
    or class.oid in (select conrelid from pg_constraint where confrelid = 'users'::regclass)
  group by class.relname
  order by class.relname`;

/** Each with its `name`, the `key` to its rows, and the `columns` that are neither secret nor bytes. */
export async function athleteTables({ db }) {
  const { rows } = await db.raw(ATHLETE_TABLES);
  return rows.map((table) => ({
    ...table,
    key: [...(ORDER_BEFORE_KEY[table.name] ?? []), ...table.key],
    columns: table.columns.filter((column) => !SECRET_COLUMN.test(column)),
  }));
}

/** The athlete's rows, a page at a time. No connection is held while a slow phone downloads. */
export async function* pagesOf({ db, athlete }, { name, key, columns }) {
  const size = HEAVY_ROWS_PER_PAGE[name] ?? ROWS_PER_PAGE;
  const each = (placeholder) => key.map(() => placeholder).join();
  let after = null;
  do {
    const query = db(name)
      .where(name === 'users' ? 'id' : 'userId', athlete.id)
      .select(...columns, db.raw(`array[${each('??::text')}] as page_key`, key))
      .orderBy(key)
      .limit(size);
    if (after) query.whereRaw(`(${each('??')}) > (${each('?')})`, [...key, ...after]);
    const rows = await query;
    after = rows[size - 1]?.pageKey;
    if (rows.length) yield rows.map(({ pageKey, ...row }) => row);
  } while (after);
}

const named = (source) => vendorNameOf(source) ?? source;

/** An athlete knows a vendor by its name, and not by its id. */
export function withVendorNames(record) {
  const { source, sources, vendor } = record;
  return {
    ...record,
    ...(source && { source: named(source) }),
    ...(sources && { sources: sources.map(named) }),
    ...(vendor && { vendor: named(vendor) }),
  };
}
