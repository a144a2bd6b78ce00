// Finds or creates accounts, so that one person has one. An account's `email` is proven. Its
// `claimedEmail` is one that a provider gave without vouching for it, and awaits a code.
import { MINUTE_MS } from '@passada/domain/calendar';

import { closeAllSessions } from './sessions.js';

const ONE_SITTING_MS = 60 * MINUTE_MS;

/** Gives an address that no account has to one that claims it. Returns that account, or null. */
async function proveClaim(db, email) {
  const claimant = db('users')
    .where({ claimedEmail: email })
    .orderByRaw('profile is null, created_at')
    .first('id');
  const [proven = null] = await db('users')
    .where('id', claimant)
    .whereNotExists(db('users').where({ email }))
    .update({ email, claimedEmail: null }, ['id', 'createdAt']);
  return proven;
}

/** Signs out whoever made the claim. Their provider opens the account again once they enter a code. */
async function askClaimantAgain(db, claimant) {
  await db('identities').where({ userId: claimant.id }).delete();
  await closeAllSessions({ db, athlete: claimant });
}

/**
 * The account of a proven address: the one that has it, else one that claims it, else a new one.
 * `callerId` is the account that was signed in where the address was proven.
 */
export async function userIdFor({ db, clock }, { email, language, callerId = null }) {
  const claimant = await proveClaim(db, email);
  // An older claim, made somewhere else, may be that of the address's former holder.
  const isInDoubt =
    claimant !== null &&
    claimant.id !== callerId &&
    clock.now() - claimant.createdAt > ONE_SITTING_MS;
  if (isInDoubt) await askClaimantAgain(db, claimant);

  const [{ id }] = await db('users')
    .insert({ email, language, createdAt: clock.now() })
    .onConflict('email')
    .merge(['email'])
    .returning('id');
  return id;
}

export async function newUserId({ db, clock }, { language }) {
  const [{ id }] = await db('users').insert({ language, createdAt: clock.now() }, 'id');
  return id;
}

export const claimEmail = ({ db }, id, claimedEmail) =>
  db('users').where({ id, email: null }).update({ claimedEmail });

/**
 * Makes the claimant's provider open the account of `userId` from now on. The empty account that is
 * left goes by itself. One with a profile holds records, which its provider must still reach.
 */
export async function joinAccounts({ db }, claimant, userId) {
  if (claimant.profile === null)
    await db('identities').where({ userId: claimant.id }).update({ userId });
}
