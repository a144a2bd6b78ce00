// Opens a session for a verified identity, in the account that it belongs to.
import { openSession } from '../auth/sessions.js';
import { claimEmail, newUserId, userIdFor } from '../auth/users.js';

export const signInAs = (context, { provider, subject, email, isProven, sealedToken, language }) =>
  context.db.transaction(async (db) => {
    const within = { ...context, db };
    // Two first sign-ins at the same moment would otherwise make two accounts.
    await db.raw('select pg_advisory_xact_lock(hashtext(?), hashtext(?))', [provider, subject]);
    const known = await db('identities')
      .join('users', 'users.id', 'identities.userId')
      .where({ provider, subject })
      .forKeyShare('users')
      .first('userId', 'sealedToken');
    const userId =
      known?.userId ?? (await (isProven ? userIdFor : newUserId)(within, { email, language }));
    await claimEmail(within, userId, email);

    await db('identities')
      .insert({
        provider,
        subject,
        userId,
        sealedToken: sealedToken ?? known?.sealedToken ?? null,
        createdAt: context.clock.now(),
      })
      .onConflict(['provider', 'subject'])
      .merge(['sealedToken']);
    return openSession(within, userId);
  });
