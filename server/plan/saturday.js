// Proposes next week on Saturday evening, for each athlete in their own time zone.
import { addDays, instantIn } from '@passada/domain/calendar';
import { mondayAfter, PROPOSAL_TIME } from '@passada/domain/plan/weeks';

import { Refusal } from '../core/refusal.js';
import { changeAthlete } from '../core/scope.js';
import { makeProposal, refreshProposals, tidyProposals } from './pending.js';
import { readSituation, readState, saveState } from './queries.js';

const BATCH_SIZE = 200;
// Leaves most of the connection pool to requests.
const ATHLETES_AT_ONCE = 3;

const proposalMoment = ({ athlete }, monday) =>
  instantIn(athlete.timeZone, addDays(monday, -2), PROPOSAL_TIME);

export const isProposalDue = ({ now }, state) =>
  Boolean(state?.proposeAt) && state.proposeAt <= now;

async function proposeNextWeek(scope, monday) {
  const situation = await readSituation(scope);
  if (!situation.current) return;
  await tidyProposals(scope);
  const pending = await refreshProposals(scope, situation);
  const isCovered = [...pending, ...situation.weeks].some(({ weekStart }) => weekStart === monday);
  if (!isCovered) await makeProposal(scope, situation, { kind: 'nextWeek' });
}

/** Makes Saturday's proposal if its time has come, and sets the next time. Safe to run twice. */
export async function keepSchedule(scope, state) {
  const monday = mondayAfter(scope.today);
  const hasCome = proposalMoment(scope, monday) <= scope.now;
  if (hasCome && !(state?.proposedFor >= monday)) await proposeNextWeek(scope, monday);
  await saveState(scope, {
    proposeAt: proposalMoment(scope, hasCome ? addDays(monday, 7) : monday),
    ...(hasCome && { proposedFor: monday }),
  });
}

/** Does what the sweep would have done by now, so that nothing waits for it. */
export async function catchUp(scope) {
  const state = await readState(scope);
  if (isProposalDue(scope, state)) await keepSchedule(scope, state);
}

async function workThrough(context, queue) {
  while (queue.length) {
    await changeAthlete(context, queue.pop().userId, catchUp).catch((err) => {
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
