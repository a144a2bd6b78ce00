// Opens PostgreSQL through Knex. Columns are snake_case in SQL and camelCase in JavaScript.
import { fileURLToPath } from 'node:url';

import knex from 'knex';
import pg from 'pg';

const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));
const SET_UP_LOCK = 7_277_232;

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

// At its default, made for spinning disks, PostgreSQL sorts a whole history to give its last page.
const preferIndexes = (connection, done) =>
  connection.query('set random_page_cost = 1.1', (error) => done(error, connection));

/** Migrates, then runs `setUpMore`. Processes that start at the same moment take turns at this. */
export const setUpDatabase = (db, setUpMore) =>
  db.transaction(async (lock) => {
    await lock.raw('select pg_advisory_xact_lock(?)', [SET_UP_LOCK]);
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
    pool: { min: 0, max: 10, afterCreate: preferIndexes },
    acquireConnectionTimeout: 30_000,
    compileSqlOnError: false,
    wrapIdentifier: (name, quote) => quote(snakeCase(name)),
    postProcessResponse: camelCaseResult,
    log: { warn: () => log.warn('database warning'), error: () => log.error('database error') },
  });
