// Deletes an account with all that it holds. Every athlete's table cascades from `users`.
import { announce, change } from '../core/scope.js';
import { fingerprint } from '../core/secrets.js';

// pg-boss deletes jobs only by their own ids, and never from its archive.
async function forgetJobs({ db, athlete }) {
  for (const table of ['pgboss.job', 'pgboss.archive']) {
    await db(table).whereRaw('strpos(concat(data, singleton_key), ?) > 0', [athlete.id]).delete();
  }
}

function forgetRateLimits({ db, settings, athlete }) {
  const keys = [athlete.id, athlete.email].filter(Boolean).map((key) => fingerprint(settings, key));
  return db('rateLimits').whereRaw(`split_part(key, ':', 2) = any(?)`, [keys]).delete();
}

export const deleteAccount = (scope) =>
  change(scope, async (locked) => {
    await announce(locked, 'accountDeleting');
    await forgetJobs(locked);
    await forgetRateLimits(locked);
    await locked.db('users').where({ id: locked.athlete.id }).delete();
  });
