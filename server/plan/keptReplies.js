// Answers the plan's costly reads from memory while nothing of the athlete's has changed.
import { LruMap } from 'toad-cache';

import { readState } from './queries.js';
import { catchUp, isDue } from './schedule.js';

// A reply is 10 to 40 kB.
const REPLIES_KEPT = 500;

/** Every change raises the athlete's revision in the database, whichever feature or process makes it. */
const stampOf = ({ today, athlete }) => `${athlete.revision}/${today}`;

/** A route's handler that gives `read(scope)`. */
export function keptReplies(read) {
  const replies = new LruMap(REPLIES_KEPT);

  return async ({ scope }, reply) => {
    let kept = replies.get(scope.athlete.id);
    if (kept?.stamp !== stampOf(scope) || isDue(scope, kept)) {
      await catchUp(scope);
      const { proposeAt } = await readState(scope);
      kept = {
        stamp: stampOf(scope),
        proposeAt,
        body: Buffer.from(reply.serialize(await read(scope))),
      };
      replies.set(scope.athlete.id, kept);
    }
    return reply.type('application/json; charset=utf-8').send(kept.body);
  };
}
