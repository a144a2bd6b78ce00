// Finds the local PostgreSQL server, and creates and drops databases on it.
import { userInfo } from 'node:os';

import pg from 'pg';

const DUPLICATE_DATABASE = '42P04';

// The usual ways in: Homebrew's and Postgres.app's, Debian's socket, then a container's.
function usualAddresses() {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return [
    `postgres://${user}@127.0.0.1:5432/postgres`,
    `postgres://${user}@localhost/postgres?host=/var/run/postgresql`,
    'postgres://postgres:postgres@127.0.0.1:5432/postgres',
  ];
}

export async function runSql(connectionString, sql) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

async function findServer() {
  const given = process.env.DATABASE_URL;
  let cause;
  for (const address of given ? [given] : usualAddresses()) {
    try {
      await runSql(address, 'select 1');
      return address;
    } catch (error) {
      cause ??= error.message || error.code;
    }
  }
  throw new Error(
    `PostgreSQL can't be reached (${cause}). Start it on port 5432 with a role that may create ` +
      'databases, or set DATABASE_URL, as in postgres://user:password@localhost:5432/passada.',
  );
}

/** Creates the database unless it exists. Returns its `url`, and `drop()`. */
export async function ensureDatabase(name) {
  const server = await findServer();
  const quoted = pg.escapeIdentifier(name);
  await runSql(server, `create database ${quoted}`).catch((error) => {
    if (error.code !== DUPLICATE_DATABASE) throw error;
  });
  const url = Object.assign(new URL(server), { pathname: `/${name}` }).href;
  // Dropping "with (force)" is refused whenever autovacuum, which isn't ours, is at work there.
  async function drop() {
    await runSql(
      server,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = ${pg.escapeLiteral(name)} and usename = current_user`,
    );
    await runSql(server, `drop database if exists ${quoted}`);
  }
  return { url, drop };
}
