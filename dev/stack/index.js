// The real server, handed a movable clock and the addresses of local stand-ins.
import { startServer } from '@passada/server/server';
import { readSettings } from '@passada/server/settings';
import pino from 'pino';

import { createMovableClock } from '../clock.js';
import { startMail } from '../servers/mail.js';
import { signInByMail } from './client.js';
import { freePort } from './ports.js';

/**
 * `standIns` maps a name to `start({ clock, host, publicHost, apiUrl })`, which resolves to
 * `{ env, appConfig, close }`: settings for the server, build settings for the app, and whatever
 * else that stand-in offers. Settings in `env` win over theirs.
 */
export async function startStack({
  databaseUrl,
  standIns = {},
  env = {},
  host = '127.0.0.1',
  publicHost = host,
  port,
  clock = createMovableClock(),
  log = pino({ level: 'error' }),
}) {
  const apiPort = await freePort(port);
  const apiUrl = `http://${publicHost}:${apiPort}`;

  const started = {};
  for (const [name, start] of Object.entries({ mail: startMail, ...standIns })) {
    started[name] = await start({ clock, host, publicHost, apiUrl });
  }

  const gathered = (part) => Object.assign({}, ...Object.values(started).map((one) => one[part]));
  const environment = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: '0123456789abcdef'.repeat(4),
    PUBLIC_URL: apiUrl,
    HOST: host,
    PORT: String(apiPort),
    TRUST_PROXY: '127.0.0.1',
    ...gathered('env'),
    ...env,
  };
  const server = await startServer({ settings: readSettings(environment), clock, log });

  return {
    ...started,
    apiUrl,
    appConfig: { apiUrl, ...gathered('appConfig') },
    clock,
    context: server.context,
    sweep: server.sweep,
    scheduleSweep: server.scheduleSweep,
    signIn: (email) => signInByMail(apiUrl, started.mail, email),
    /** Moves the clock, then does the timed work that has fallen due. */
    async travelTo(instant) {
      clock.set(instant);
      await server.sweep();
    },
    async close() {
      await server.close();
      await Promise.all(Object.values(started).map((standIn) => standIn.close()));
    },
  };
}
