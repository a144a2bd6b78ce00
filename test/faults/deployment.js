// The release server as child processes on a throw-away database, which a fault may abuse.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import { startMail } from '../../dev/servers/mail.js';
import { createClient, signInByMail } from '../../dev/stack/client.js';
import { ROOT } from '../../dev/stack/expo.js';
import { freePort } from '../../dev/stack/ports.js';
import { createTestDatabase, newAddress, PROFILE } from '../support/server.js';

const { scripts } = createRequire(import.meta.url)('../../package.json');
const [USUAL_HEAP, ENTRY] = scripts.server.split(' ').slice(-2);
const PATIENCE_MS = 40_000;

export async function until(what, isSo) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await isSo())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
    await sleep(20);
  }
}

export async function bodyOf(request) {
  const { status, body } = await request;
  if (status >= 400) throw new Error(`Answered ${status}: ${body.error?.message}`);
  return body;
}

/** A server that keeps its port when it is started again, so that its clients stay good. */
async function createProcess(env, heap, checkout) {
  const port = await freePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const server = {
    apiUrl,
    stranger: createClient(apiUrl),
    hasEnded: () => (server.child.exitCode ?? server.child.signalCode) !== null,
    /** The status of /healthz, or null when nothing answers. */
    health: async () => (await server.stranger.get('/healthz').catch(() => ({}))).status ?? null,
    async start() {
      const stdio = ['ignore', 'ignore', 'inherit'];
      server.child = spawn(process.execPath, [heap, ENTRY], {
        cwd: checkout,
        env: { ...env, PORT: port },
        stdio,
      });
      await until('the server is ready', async () => {
        if (server.hasEnded()) throw new Error('The server could not start.');
        return (await server.health()) === 200;
      });
    },
    async kill() {
      if (server.child.kill('SIGKILL')) await once(server.child, 'exit');
    },
  };
  return server;
}

async function connect(connectionString) {
  const client = new pg.Client({ connectionString, application_name: 'observer' });
  await client.connect();
  return client;
}

async function watchDatabase(url) {
  // PostgreSQL closes a database to newcomers only when asked from another one.
  const outside = await connect(Object.assign(new URL(url), { pathname: '/postgres' }).href);
  const inside = await connect(url);
  return {
    sql: async (text, values) => (await inside.query(text, values)).rows,
    cutConnections: () =>
      outside.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = $1 and usename = current_user and application_name <> 'observer'`,
        [inside.database],
      ),
    allowConnections: (areAllowed) =>
      outside.query(`alter database ${inside.database} allow_connections ${areAllowed}`),
    close: () => Promise.all([inside.end(), outside.end()]),
  };
}

/** Calls `work(deployment)`, and leaves nothing behind. */
export async function withDeployment(
  { processes = 1, env, heap = USUAL_HEAP, checkout = ROOT },
  work,
) {
  const [database, mail] = await Promise.all([createTestDatabase(), startMail()]);
  const watched = await watchDatabase(database.url);
  const settings = {
    DATABASE_URL: database.url,
    SECRET_KEY: '0123456789abcdef'.repeat(4),
    PUBLIC_URL: 'http://127.0.0.1',
    TRUST_PROXY: '127.0.0.1',
    ...mail.env,
    ...env,
  };
  const servers = await Promise.all(
    Array.from({ length: processes }, () => createProcess(settings, heap, checkout)),
  );

  async function newAthlete(profile) {
    const client = await signInByMail(servers[0].apiUrl, mail, newAddress());
    const { id } = await bodyOf(client.put('/v1/me', { ...PROFILE, ...profile }));
    return { ...client, id };
  }

  try {
    await Promise.all(servers.map((server) => server.start()));
    return await work({ ...watched, settings, servers, server: servers[0], mail, newAthlete });
  } finally {
    await Promise.all(servers.map((server) => server.kill()));
    await Promise.all([watched.close(), mail.close()]);
    await database.drop();
  }
}
