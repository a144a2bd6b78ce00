// Keeps the one pending proposal of each week true to the athlete's records. Runs inside a change.
import { addDays } from '@passada/domain/calendar';
import { propose } from '@passada/domain/plan/proposal';

import { ownProposals, pendingProposals, saveState } from './queries.js';

const UNANSWERED_KEPT_DAYS = 28;

const isSame = (stored, fresh) => JSON.stringify(stored) === JSON.stringify(fresh);

const retire = (scope, where) =>
  ownProposals(scope)
    .where({ ...where, status: 'pending' })
    .update({ status: 'expired' });

async function save(scope, request, content) {
  const { weekStart, expiresOn } = content;
  await retire(scope, { weekStart });
  const row = { weekStart, expiresOn, request, content, status: 'pending', createdAt: scope.now };
  const [{ id }] = await scope.db('proposals').insert({ ...row, userId: scope.athlete.id }, 'id');
  await saveState(scope);
  return { ...row, id };
}

/** Gives the stored proposal, which takes the place of its week's pending one, or `{ refusal }`. */
export async function makeProposal(scope, situation, request) {
  const content = propose(situation, request);
  if (content.refusal) return content;
  const pending = await pendingProposals(scope).where({ weekStart: content.weekStart }).first();
  return isSame(pending?.content, content) ? pending : save(scope, request, content);
}

/**
 * Asks each pending request again. A proposal that would now differ gets a new id, and one that
 * no longer applies is withdrawn. `renewFrom` renews the weeks from that date regardless.
 */
export async function refreshProposals(scope, situation, { renewFrom } = {}) {
  const pending = [];
  for (const row of await pendingProposals(scope)) {
    const fresh = propose(situation, row.request);
    if (isSame(fresh.week, row.content.week) && !(row.weekStart >= renewFrom)) {
      pending.push(row);
      continue;
    }
    await retire(scope, { id: row.id });
    if (fresh.weekStart === row.weekStart) pending.push(await save(scope, row.request, fresh));
  }
  await saveState(scope);
  return pending;
}

/** Marks what has lapsed, and forgets old proposals that were never answered. */
export async function tidyProposals(scope) {
  const { today } = scope;
  await retire(scope, {}).where('expiresOn', '<=', today);
  await ownProposals(scope)
    .where({ status: 'expired' })
    .where('weekStart', '<', addDays(today, -UNANSWERED_KEPT_DAYS))
    .delete();
}
