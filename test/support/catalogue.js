// Searches every table of every schema that PostgreSQL's catalogue lists.

const TABLES = `
  select table_schema || '.' || table_name as name, array_agg(column_name::text) as columns
  from information_schema.columns
  where table_schema not in ('pg_catalog', 'information_schema')
  group by 1 order by 1`;

export const everyTable = async (db) => (await db.raw(TABLES)).rows;

/** The rows, as text, that mention any of `traces`, by table. A table with none is left out. */
export async function rowsMentioning(db, traces) {
  const found = {};
  for (const { name } of await everyTable(db)) {
    const search = 'select r::text as text from ?? as r where r::text like any(?) order by 1';
    const { rows } = await db.raw(search, [name, traces.map((trace) => `%${trace}%`)]);
    if (rows.length) found[name] = rows.map(({ text }) => text);
  }
  return found;
}
