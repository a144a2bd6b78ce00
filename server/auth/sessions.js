// Sessions. Only a token's hash is stored, so a copy of the database signs nobody in.
import { DAY_MS } from '@passada/domain/calendar';

import { hashToken, randomToken } from '../core/secrets.js';

const UNUSED_LIFE_MS = 183 * DAY_MS;

const oldestLiveUse = (now) => new Date(now.getTime() - UNUSED_LIFE_MS);

const sessionOf = (db, token) => db('sessions').where({ tokenHash: hashToken(token) });

export async function openSession({ db, clock }, userId) {
  const token = randomToken();
  const now = clock.now();
  await db('sessions').insert({ tokenHash: hashToken(token), userId, createdAt: now, usedAt: now });
  return token;
}

/** The user of a live session, or null. Its use is noted once a day, not on every request. */
export async function userOfToken({ db, clock }, token) {
  const now = clock.now();
  const found = await sessionOf(db, token)
    .join('users', 'users.id', 'sessions.userId')
    .where('usedAt', '>', oldestLiveUse(now))
    .first('users.*', 'usedAt');
  if (!found) return null;
  const { usedAt, ...user } = found;
  if (now - usedAt >= DAY_MS) await sessionOf(db, token).update({ usedAt: now });
  return user;
}

export const closeSession = ({ db }, token) => sessionOf(db, token).delete();

export const closeUnusedSessions = ({ db }, now) =>
  db('sessions').where('usedAt', '<=', oldestLiveUse(now)).delete();

export const closeAllSessions = ({ db, athlete }) =>
  db('sessions').where({ userId: athlete.id }).delete();
