// Opens PostgreSQL through Knex. Columns are snake_case in SQL and camelCase in JavaScript.
import { fileURLToPath } from 'node:url';

import knex from 'knex';
import pg from 'pg';

const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

// A plain date must stay text: as a Date it would shift with the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function remembered(convert) {
  const known = new Map();
  return (name) => known.get(name) ?? known.set(name, convert(name)).get(name);
}

const snakeCase = remembered((name) => name.replace(/[A-Z]/g, (up) => `_${up.toLowerCase()}`));
const camelCase = remembered((name) => name.replace(/_([a-z])/g, (_, low) => low.toUpperCase()));

function camelCaseRow(row) {
  if (row === null || typeof row !== 'object' || row instanceof Date) return row;
  const renamed = {};
  for (const column in row) renamed[camelCase(column)] = row[column];
  return renamed;
}

function camelCaseResult(result) {
  if (Array.isArray(result)) return result.map(camelCaseRow);
  const isRaw = result?.command && result.rows;
  return isRaw ? { ...result, rows: result.rows.map(camelCaseRow) } : camelCaseRow(result);
}

/** For a library's own SQL, which has pg's numbered parameters. It joins an open transaction. */
export async function runSql({ client }, text, values) {
  const connection = await client.acquireConnection();
  return connection.query(text, values).finally(() => client.releaseConnection(connection));
}

/** Runs `work` while no other process holds the lock of that name. */
export const withLock = (db, name, work) =>
  db.transaction(async (lock) => {
    // This transaction idles while the work goes on, and ending it would free the lock.
    await lock.raw('set local idle_in_transaction_session_timeout = 0');
    await lock.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [name]);
    return work();
  });

/** Migrates, then runs `setUpMore`. Processes that start at the same moment take turns at this. */
export const setUpDatabase = (db, setUpMore) =>
  withLock(db, 'set-up', async () => {
    await db.migrate.latest({ directory: MIGRATIONS });
    return setUpMore();
  });

export const openDatabase = (connectionString, log) =>
  knex({
    client: 'pg',
    connection: {
      connectionString,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 30_000,
    compileSqlOnError: false,
    wrapIdentifier: (name, quote) => quote(snakeCase(name)),
    postProcessResponse: camelCaseResult,
    log: { warn: () => log.warn('database warning'), error: () => log.error('database error') },
  });
