// Asking for, approving and rejecting proposals. Approval is the only thing that changes the plan.
import { plannedWeightsOf } from '@passada/domain/plan/weeks';

import { found, Refusal } from '../core/refusal.js';
import { announce, change } from '../core/scope.js';
import { applyPlannedWeights } from '../workouts/queries.js';
import { reconsiderNextWeek } from './listeners.js';
import { makeProposal, refreshProposals } from './pending.js';
import {
  activateWeek,
  ownProposals,
  pendingProposals,
  readSituation,
  readState,
  saveState,
} from './queries.js';
import { catchUp, keepSchedule } from './saturday.js';
import { describeProposal, matchedWeeksBetween } from './view.js';

const findProposal = async (scope, id) => found(await ownProposals(scope).where({ id }).first());

const replacementOf = (scope, { status, weekStart, expiresOn }) =>
  status === 'expired' && expiresOn > scope.today
    ? pendingProposals(scope).where({ weekStart }).first()
    : null;

export async function readProposal(scope, id) {
  const row = await findProposal(scope, id);
  return describeProposal(scope, row, (await replacementOf(scope, row))?.id);
}

export const requestProposal = (outer, request) =>
  change(outer, async (scope) => {
    await catchUp(scope);
    const row = await makeProposal(scope, await readSituation(scope), {
      kind: 'nextWeek',
      ...request,
      // A pending request is asked again on later days, and an illness must not move with them.
      ...(request.kind === 'ill' && { date: scope.today }),
    });
    if (row.refusal) throw new Refusal(409, row.refusal);
    return describeProposal(scope, row);
  });

async function refuseUnlessPending(scope, row) {
  if (['approved', 'rejected'].includes(row.status)) throw new Refusal(409, 'proposalDecided');
  if (row.expiresOn <= scope.today) throw new Refusal(409, 'proposalExpired');
  if (row.status === 'pending') return;
  const fresh = await replacementOf(scope, row);
  if (!fresh) throw new Refusal(409, 'proposalExpired');
  throw new Refusal(409, 'proposalOutdated', {
    extra: { proposal: describeProposal(scope, fresh) },
  });
}

async function putInForce(scope, { id, weekStart, content }) {
  await ownProposals(scope).where({ id }).update({ status: 'approved' });
  await activateWeek(scope, content.week);
  const [week] = await matchedWeeksBetween(scope, weekStart, weekStart);
  await applyPlannedWeights(scope, new Map(plannedWeightsOf(week)));

  const situation = await readSituation(scope);
  const pending = await refreshProposals(scope, situation);
  if (weekStart <= scope.today) await reconsiderNextWeek(scope, situation, pending);
  await keepSchedule(scope, await readState(scope));
  await announce(scope, 'planChanged');
}

async function turnDown(scope, { id, weekStart }) {
  await ownProposals(scope).where({ id }).update({ status: 'rejected' });
  // Saturday's proposal, if it is due but not yet made, has now been answered.
  await (weekStart > scope.today
    ? keepSchedule(scope, { proposedFor: weekStart })
    : saveState(scope));
}

// Repeating a decision changes nothing, so a retry after a lost reply succeeds.
const decide = (status, carryOut) => (outer, id) =>
  change(outer, async (scope) => {
    const row = await findProposal(scope, id);
    if (row.status === status) return;
    await refuseUnlessPending(scope, row);
    await carryOut(scope, row);
  });

export const approveProposal = decide('approved', putInForce);
export const rejectProposal = decide('rejected', turnDown);

/** Proposes the first week and approves it, since the tap that asks for it is the approval. */
export const generateFirstWeek = (outer) =>
  change(outer, async (scope) => {
    const situation = await readSituation(scope);
    if (situation.current) return;
    await announce(scope, 'firstWeekRequested');
    await putInForce(scope, await makeProposal(scope, situation, { kind: 'first' }));
  });
