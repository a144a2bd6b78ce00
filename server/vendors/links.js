// The rows of linked accounts.
import { Refusal } from '../core/refusal.js';
import { changeAthlete } from '../core/scope.js';

export const ownLinks = ({ db, athlete }) => db('linkedAccounts').where({ userId: athlete.id });

export async function updateLink({ db }, link, fields) {
  // pg would write a list as an SQL array.
  const tasks = JSON.stringify(fields.tasks);
  await db('linkedAccounts')
    .where({ id: link.id })
    .update({ ...fields, tasks });
  return { ...link, ...fields };
}

/**
 * Runs `work(scope, link)` as a change of the athlete, with the link as it now is. Gives null,
 * having done nothing, if the link or the account went while its vendor was being called.
 */
export const changeLink = (context, { id, userId }, work) =>
  changeAthlete(context, userId, async (scope) => {
    const link = await ownLinks(scope).where({ id, status: 'connected' }).first();
    return link ? work(scope, link) : null;
  }).catch((error) => {
    if (error instanceof Refusal && error.code === 'signedOut') return null;
    throw error;
  });

export const saveToLink = (context, link, fields) =>
  changeLink(context, link, (scope, current) => updateLink(scope, current, fields));
