// Keeps the pending proposals true to the athlete's records. Runs inside a change.
import { addDays, wallClockIn } from '@passada/domain/calendar';
import { isWholeWeek, propose, SETTING_KINDS, showsTheSame } from '@passada/domain/plan';

import { ownProposals, pendingProposals } from './queries.js';

const UNANSWERED_KEPT_DAYS = 28;

export const CHOICES_TOPIC = 'choices';

export const followsSetting = ({ kind }) => SETTING_KINDS.includes(kind);

/** Requests wait side by side. Only one about the same thing takes another's place. */
function topicOf(request, { weekStart }) {
  if (followsSetting(request)) return CHOICES_TOPIC;
  if (isWholeWeek(request)) return `${request.kind}/${weekStart}`;
  return JSON.stringify(
    Object.entries(request)
      .filter(([, value]) => value !== null)
      .sort(),
  );
}

export const retire = (scope, where) =>
  ownProposals(scope)
    .where({ ...where, status: 'pending' })
    .update({ status: 'expired' });

/** A proposal keeps its id for as long as its card shows the same change, unless it `isRenewed`. */
async function save(scope, { request, topic }, content, { pending, isRenewed }) {
  const { weekStart, expiresOn } = content;
  if (pending && !isRenewed && showsTheSame(pending.content, content)) {
    await ownProposals(scope).where({ id: pending.id }).update({ content, weekStart });
    return { ...pending, content, weekStart };
  }
  await retire(scope, { topic });
  const row = {
    weekStart,
    expiresOn,
    request,
    topic,
    content,
    status: 'pending',
    createdAt: scope.now,
  };
  const [{ id }] = await scope.db('proposals').insert({ ...row, userId: scope.athlete.id }, 'id');
  return { ...row, id };
}

/** Gives the stored proposal, or `{ refusal }`. */
export async function makeProposal(scope, situation, request) {
  const content = propose(situation, request);
  if (content.refusal) return content;
  const topic = topicOf(request, content);
  const pending = await pendingProposals(scope).where({ topic }).first();
  return save(scope, { request, topic }, content, { pending });
}

/**
 * Asks each pending request again, and withdraws one that no longer applies. Next week's proposal
 * gets a new id with each new day, and if there `isNewWorkout`.
 */
export async function refreshProposals(scope, situation, { isNewWorkout = false } = {}) {
  const { today, athlete } = scope;
  for (const pending of await pendingProposals(scope)) {
    const content = propose(situation, pending.request);
    const isNewDay = wallClockIn(athlete.timeZone, pending.createdAt).date < today;
    const isRenewed = pending.request.kind === 'nextWeek' && (isNewWorkout || isNewDay);
    await (content.refusal
      ? retire(scope, { id: pending.id })
      : save(scope, pending, content, { pending, isRenewed }));
  }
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
