// Finds or creates accounts, so that one person has one. An account's `email` is proven. Its
// `claimedEmail` is one that a provider gave without vouching for it, and awaits a code.

/** The account of a proven address: the one that has it, else one that claims it, else a new one. */
export async function userIdFor({ db, clock }, { email, language }) {
  const claimant = db('users')
    .where({ claimedEmail: email })
    .orderByRaw('profile is null, created_at')
    .first('id');
  await db('users')
    .where('id', claimant)
    .whereNotExists(db('users').where({ email }))
    .update({ email, claimedEmail: null });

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
