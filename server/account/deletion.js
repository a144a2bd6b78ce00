// Deletes an account with all that it holds. Every athlete's table cascades from `users`.
import { DAY_MS } from '@passada/domain/calendar';

import { announce, change, changeAthlete } from '../core/scope.js';
import { fingerprint, hashToken } from '../core/secrets.js';

const UNFINISHED_LIFE_MS = 7 * DAY_MS;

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
    await locked.db('deletedAccounts').insert({ idHash: hashToken(locked.athlete.id) });
  });

/** It takes a mark, not a missing row, or an empty database would wipe every phone's uploads. */
export const wasDeleted = async ({ db }, athleteId) =>
  Boolean(
    await db('deletedAccounts')
      .where({ idHash: hashToken(athleteId) })
      .first(),
  );

/** Someone who was too young or didn't consent must not leave their address behind. */
export async function deleteUnfinishedAccounts(context, now) {
  const ids = await context
    .db('users')
    .whereNull('profile')
    .where('createdAt', '<=', new Date(now.getTime() - UNFINISHED_LIFE_MS))
    .pluck('id');
  const unlessFinished = (scope) => scope.athlete.profile === null && deleteAccount(scope);
  for (const id of ids) {
    await changeAthlete(context, id, unlessFinished).catch((error) => {
      if (error.code !== 'signedOut') throw error;
    });
  }
}
