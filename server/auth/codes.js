// Sign-in codes: random, stored hashed, and good for one attempt. A new code replaces the last.
import { randomInt } from 'node:crypto';

import { MINUTE_MS } from '@passada/domain/calendar';

import { fingerprint, hashToken, randomToken } from '../core/secrets.js';

export const CODE_LIFE_MIN = 10;
const MAX_TRIES = 5;

const codeOf = ({ db, settings }, email) =>
  db('signInCodes').where({ addressHash: fingerprint(settings, email) });

const hashCode = (settings, email, code) => fingerprint(settings, `${email} ${code}`);

const expiryFrom = (clock) => new Date(clock.now().getTime() + CODE_LIFE_MIN * MINUTE_MS);

export async function issueCode({ db, settings, clock }, email) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await db('signInCodes')
    .insert({
      addressHash: fingerprint(settings, email),
      codeHash: hashCode(settings, email, code),
      wrongTries: 0,
      attemptHash: null,
      expiresAt: expiryFrom(clock),
    })
    .onConflict('addressHash')
    .merge();
  return code;
}

export const forgetCode = (context, email) => codeOf(context, email).delete();

/**
 * Uses the code up and returns null, or returns why it is refused. It doesn't throw, because that
 * would roll back the count of wrong tries with the caller's transaction.
 */
export async function spendCode(context, { email, code, attemptId }) {
  const attemptHash = hashToken(attemptId ?? randomToken());
  const issued = await codeOf(context, email).forUpdate().first();
  if (!issued || issued.expiresAt <= context.clock.now()) return 'expiredCode';
  if (![null, attemptHash].includes(issued.attemptHash)) return 'expiredCode';
  if (issued.wrongTries >= MAX_TRIES) return 'tooManyWrongCodes';
  if (issued.codeHash !== hashCode(context.settings, email, code)) {
    await codeOf(context, email).increment('wrongTries');
    return 'wrongCode';
  }
  if (issued.attemptHash === null) {
    await codeOf(context, email).update({ attemptHash, expiresAt: expiryFrom(context.clock) });
  }
  return null;
}

export async function forgetExpiredCodes({ db }, now) {
  await db('signInCodes').where('expiresAt', '<=', now).delete();
}
