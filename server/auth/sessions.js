// Sessions. Only a token's hash is stored, so a copy of the database signs nobody in.
import { hashToken, randomToken } from '../core/secrets.js';

export async function openSession({ db, clock }, userId) {
  const token = randomToken();
  await db('sessions').insert({ tokenHash: hashToken(token), userId, createdAt: clock.now() });
  return token;
}

export const userOfToken = ({ db }, token) =>
  db('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where({ tokenHash: hashToken(token) })
    .first('users.*');

export const closeSession = ({ db }, token) =>
  db('sessions')
    .where({ tokenHash: hashToken(token) })
    .delete();

export const closeAllSessions = ({ db, athlete }) =>
  db('sessions').where({ userId: athlete.id }).delete();
