// Answers GET /v1/plan, the app's most frequent call, from memory while nothing has changed.
import { LruMap } from 'toad-cache';

import { change } from '../core/scope.js';
import { readState } from './queries.js';
import { catchUp, isProposalDue } from './saturday.js';
import { readPlan } from './view.js';

// A reply is 10 to 40 kB.
const REPLIES_KEPT = 500;

/** The revision is in the database, so a change made through another process is seen at once. */
const stampOf = ({ today, athlete }, state) =>
  JSON.stringify([state.revision, today, athlete.language, athlete.units, athlete.zoneBasis]);

export function createPlanHandler() {
  const replies = new LruMap(REPLIES_KEPT);

  return async ({ scope }, reply) => {
    const state = await readState(scope);
    if (isProposalDue(scope, state)) await change(scope, catchUp);
    if (!state || isProposalDue(scope, state)) return readPlan(scope);

    const stamp = stampOf(scope, state);
    let kept = replies.get(scope.athlete.id);
    if (kept?.stamp !== stamp) {
      kept = { stamp, body: Buffer.from(reply.serialize(await readPlan(scope))) };
      replies.set(scope.athlete.id, kept);
    }
    return reply.type('application/json; charset=utf-8').send(kept.body);
  };
}
