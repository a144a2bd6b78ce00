// The planner's timed work, in each athlete's own time zone: next week's proposal, and each new day.
import { addDays, instantIn } from '@passada/domain/calendar';
import {
  approvedWeek,
  earliestProposalIn,
  mondayAfter,
  proposalMomentOf,
} from '@passada/domain/plan';

import { Refusal } from '../core/refusal.js';
import { change, changeAthlete } from '../core/scope.js';
import { makeProposal, refreshProposals, tidyProposals } from './pending.js';
import { pendingProposals, readSituation, readState } from './queries.js';
import { saveState } from './writes.js';

const BATCH_SIZE = 200;
// Leaves most of the connection pool to requests.
const ATHLETES_AT_ONCE = 3;

const instantOf = ({ athlete }, { date, time }) => instantIn(athlete.timeZone, date, time);

/** When next week will be proposed at the latest; null once it has been. */
export function proposalAtOf(scope, { current, plan }, { proposedFor }) {
  const monday = mondayAfter(scope.today);
  const isDone =
    (proposedFor !== null && proposedFor >= monday) || approvedWeek(plan, monday) !== null;
  return current === null || isDone ? null : instantOf(scope, proposalMomentOf(current));
}

/** Proposes next week if its time has come, and notes when there is more to do. Safe to run twice. */
export async function keepSchedule(scope, situation) {
  const { today, now } = scope;
  const monday = mondayAfter(today);
  const proposalAt = proposalAtOf(scope, situation, await readState(scope));
  const hasCome = proposalAt !== null && proposalAt <= now;
  if (hasCome) await makeProposal(scope, situation, { kind: 'nextWeek' });

  const nextAt =
    proposalAt === null || hasCome ? instantOf(scope, earliestProposalIn(monday)) : proposalAt;
  const midnight = instantOf(scope, { date: addDays(today, 1) });
  const isWaiting = Boolean(await pendingProposals(scope).first('id'));
  await saveState(scope, {
    proposeAt: isWaiting && midnight < nextAt ? midnight : nextAt,
    ...(hasCome && { proposedFor: monday }),
  });
}

export const isDue = ({ now }, { proposeAt }) => proposeAt !== null && proposeAt <= now;

async function doWhatIsDue(scope) {
  if (!isDue(scope, await readState(scope))) return;
  const situation = await readSituation(scope);
  await tidyProposals(scope);
  await refreshProposals(scope, situation);
  await keepSchedule(scope, situation);
}

/** Does what the sweep would have done by now, so that nothing waits for it. */
export async function catchUp(scope) {
  if (isDue(scope, await readState(scope))) await change(scope, doWhatIsDue);
}

async function workThrough(context, queue) {
  while (queue.length) {
    await changeAthlete(context, queue.pop().userId, doWhatIsDue).catch((err) => {
      // A refusal means that the account was deleted meanwhile.
      if (!(err instanceof Refusal)) context.log.error({ err }, 'weekly proposal failed');
    });
  }
}

export async function sweep(context, now) {
  let last = null;
  do {
    const due = context.db('plans').where('proposeAt', '<=', now).orderBy(['proposeAt', 'userId']);
    // Going on from the last one keeps an athlete whose planning fails from holding up the rest.
    if (last) due.whereRaw('(propose_at, user_id) > (?, ?)', [last.proposeAt, last.userId]);
    const batch = await due.limit(BATCH_SIZE).select('userId', 'proposeAt');
    last = batch[BATCH_SIZE - 1];
    await Promise.all(Array.from({ length: ATHLETES_AT_ONCE }, () => workThrough(context, batch)));
  } while (last);
}
