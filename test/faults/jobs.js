// Jobs whose runs can be counted from outside: each revokes one token at a server of ours.
import { startIdentity } from '../../dev/servers/identity.js';
import { encrypt } from '../../server/core/secrets.js';
import { readSettings } from '../../server/settings.js';
import { withDeployment } from './deployment.js';
import { startFaultyServer } from './faultyServers.js';

/** Calls `work(deployment, { queueJobs, runs, apple })`. `runs()` names the jobs run so far. */
export async function withCountedJobs({ processes }, work) {
  const identity = await startIdentity({ clock: { now: () => new Date() }, host: '127.0.0.1' });
  const apple = await startFaultyServer();
  const runs = () => apple.bodies.map((form) => new URLSearchParams(form).get('token'));
  const env = { ...identity.env, APPLE_URL: apple.url };

  try {
    return await withDeployment({ processes, env }, (deployment) => {
      async function queueJobs(names) {
        for (const name of names) {
          const sealedToken = await encrypt(readSettings(deployment.settings), name);
          const insert = `insert into pgboss.job (name, data) values ('revokeAppleToken', $1)`;
          await deployment.sql(insert, [{ sealedToken }]);
        }
      }
      return work(deployment, { queueJobs, runs, apple });
    });
  } finally {
    await Promise.all([identity.close(), apple.close()]);
  }
}
