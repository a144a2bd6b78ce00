// Finds or creates the account behind a proven e-mail address.

/** With a null `email`, the account is always a new one. */
export async function userIdFor({ db, clock }, { email, language }) {
  const [{ id }] = await db('users')
    .insert({ email, language, createdAt: clock.now() })
    .onConflict('email')
    .merge(['email'])
    .returning('id');
  return id;
}
