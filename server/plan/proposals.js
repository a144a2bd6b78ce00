// Asking for, approving and rejecting proposals. Approval is the only thing that changes the plan.
import {
  approvedWeek,
  fitsCalendar,
  isWholeWeek,
  mondayAfter,
  raceSessionsOf,
  THRESHOLDS,
} from '@passada/domain/plan';

import { found, Refusal } from '../core/refusal.js';
import { announce, change } from '../core/scope.js';
import { putChoicesBack } from './choices.js';
import { weighAsPlanned } from './listeners.js';
import { followsSetting, makeProposal, refreshProposals, retire } from './pending.js';
import { ownProposals, pendingProposals, readSituation } from './queries.js';
import { catchUp, keepSchedule } from './schedule.js';
import { describeProposal, hasLapsed, readWords, wordsOf } from './view.js';
import { activateWeek, saveSettings, saveState } from './writes.js';

const findProposal = async (scope, id) => found(await ownProposals(scope).where({ id }).first());

const replacementOf = (scope, row) =>
  row.status === 'expired' && !hasLapsed(scope, row)
    ? pendingProposals(scope).where({ topic: row.topic }).first()
    : null;

export async function readProposal(scope, id) {
  await catchUp(scope);
  const row = await findProposal(scope, id);
  return describeProposal(
    scope,
    row,
    await readWords(scope),
    (await replacementOf(scope, row))?.id,
  );
}

export async function requestProposal(outer, request) {
  await catchUp(outer);
  return change(outer, async (scope) => {
    const situation = await readSituation(scope);
    const row = await makeProposal(scope, situation, { kind: 'nextWeek', ...request });
    if (row.refusal) throw new Refusal(409, row.refusal);
    const waiting = await pendingProposals(scope).pluck('id');
    if (waiting.length > THRESHOLDS.proposal.mostPending)
      throw new Refusal(409, 'tooManyProposals');
    await keepSchedule(scope, situation);
    return describeProposal(scope, row, wordsOf(scope, situation));
  });
}

async function refuseUnlessPending(scope, row) {
  if (['approved', 'rejected'].includes(row.status)) throw new Refusal(409, 'proposalDecided');
  if (row.status === 'pending' && !hasLapsed(scope, row)) return;
  const fresh = await replacementOf(scope, row);
  if (!fresh) throw new Refusal(409, 'proposalExpired');
  const proposal = describeProposal(scope, fresh, await readWords(scope));
  throw new Refusal(409, 'proposalOutdated', { extra: { proposal } });
}

/** Choosing one way to plan a week answers the other ways that were on offer for it. */
async function retireAlternatives(scope, weeks) {
  for (const { id, request, weekStart } of await pendingProposals(scope).select(
    'id',
    'request',
    'weekStart',
  )) {
    const isAnswered =
      isWholeWeek(request) && !followsSetting(request) && approvedWeek({ weeks }, weekStart);
    if (isAnswered) await retire(scope, { id });
  }
}

async function putInForce(outer, { id, request, content }) {
  const { weeks, absences, settings } = content.effects;
  const scope = settings === null ? outer : await saveSettings(outer, settings);
  await ownProposals(scope).where({ id }).update({ status: 'approved' });
  for (const week of weeks) await activateWeek(scope, week);
  if (absences !== null) await saveState(scope, { absences });
  if (isWholeWeek(request)) await retireAlternatives(scope, weeks);
  await weighAsPlanned(scope, scope.today, scope.today);
  await announce(scope, 'planApproved');

  const situation = await readSituation(scope);
  const { race } = situation;
  // Race day follows the athlete's fitness, even if it comes in a week that only repeats.
  if (race !== null)
    await saveState(scope, { race: { ...race, sessions: raceSessionsOf(race, situation) } });
  await refreshProposals(scope, situation);
  await keepSchedule(scope, situation);
  await announce(scope, 'planChanged');
}

async function goBackTo(outer, choices) {
  const scope = await putChoicesBack(outer, choices);
  const situation = await readSituation(scope);
  await refreshProposals(scope, situation);
  // Next week may have been approved while the setting waited.
  const next = approvedWeek(situation.plan, mondayAfter(scope.today));
  if (next !== null && !fitsCalendar(situation, next.repeats ?? next.days)) {
    await makeProposal(scope, situation, { kind: 'nextWeek' });
  }
  await keepSchedule(scope, situation);
}

async function turnDown(scope, { id, request }) {
  await ownProposals(scope).where({ id }).update({ status: 'rejected' });
  if (followsSetting(request)) await goBackTo(scope, request.before);
}

// Repeating a decision changes nothing, so a retry after a lost reply succeeds.
const decide = (status, carryOut) => async (outer, id) => {
  await catchUp(outer);
  await change(outer, async (scope) => {
    const row = await findProposal(scope, id);
    if (row.status === status) return;
    await refuseUnlessPending(scope, row);
    await carryOut(scope, row);
  });
};

export const approveProposal = decide('approved', putInForce);
export const rejectProposal = decide('rejected', turnDown);

/** Proposes the first week and approves it, since the tap that asks for it is the approval. */
export const generateFirstWeek = (outer) =>
  change(outer, async (scope) => {
    const situation = await readSituation(scope);
    if (situation.current !== null) return;
    await announce(scope, 'firstWeekRequested');
    await putInForce(scope, await makeProposal(scope, situation, { kind: 'first' }));
  });
