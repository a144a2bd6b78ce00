// Nonces, which make an identity token good for one sign-in only.
import { MINUTE_MS } from '@passada/domain/calendar';

import { hashToken, randomToken } from '../core/secrets.js';

const NONCE_LIFE_MS = 15 * MINUTE_MS;

export async function issueNonce({ db, clock }) {
  const nonce = randomToken();
  const expiresAt = new Date(clock.now().getTime() + NONCE_LIFE_MS);
  await db('signInNonces').insert({ nonceHash: hashToken(nonce), expiresAt });
  return nonce;
}

/** Whether the nonce was ours, fresh and unused. */
export async function spendNonce({ db, clock }, nonce) {
  const spent = await db('signInNonces')
    .where({ nonceHash: hashToken(nonce) })
    .where('expiresAt', '>', clock.now())
    .delete();
  return spent > 0;
}

export async function forgetExpiredNonces({ db }, now) {
  await db('signInNonces').where('expiresAt', '<=', now).delete();
}
