// A scope is the server's context seen by one athlete at one moment. Feature logic takes a scope.
import { wallClockIn } from '@passada/domain/calendar';
import { formatFor } from '@passada/domain/format';
import { textFor } from '@passada/domain/text';
import { zoneBasisFor, zonesFor } from '@passada/domain/zones';

import { EVENTS } from './events.js';
import { afterThoseIn } from './lines.js';
import { Refusal } from './refusal.js';

export function scopeFor(context, user) {
  const now = context.clock.now();
  const timeZone = user.profile?.timeZone ?? 'UTC';
  const { date: today, time } = wallClockIn(timeZone, now);
  const zoneBasis = user.profile && zoneBasisFor(user.profile, today, user.wearableRestHr);
  return {
    ...context,
    athlete: { ...user, timeZone, zoneBasis, zones: zoneBasis ? zonesFor(zoneBasis) : [] },
    now,
    today,
    time,
    t: textFor(user.language),
    format: formatFor(user),
  };
}

/**
 * Every write to an athlete's records goes through here: one transaction that holds their row.
 * So their changes never interleave, across processes too, and none can follow their deletion.
 * Each raises their `revision`, which tells a cache that it is out of date.
 */
export function changeAthlete(context, athleteId, work) {
  const transact = () =>
    context.db.transaction(async (db) => {
      const [user] = await db('users')
        .where({ id: athleteId })
        .increment('revision')
        .returning('*');
      if (!user) throw new Refusal(401, 'signedOut');
      return work(scopeFor({ ...context, db }, user));
    });
  // Waiting at the row instead, one phone's 200 uploads would hold every connection of the pool.
  return context.db.isTransaction ? transact() : afterThoseIn(`changes ${athleteId}`, transact);
}

/** `changeAthlete` for a scope's own athlete. It joins a change that is already open. */
export const change = (scope, work) =>
  scope.db.isTransaction ? work(scope) : changeAthlete(scope, scope.athlete.id, work);

/** Lets the other features follow a change, inside its transaction. */
export async function announce(scope, event, detail = {}) {
  if (!EVENTS.includes(event)) throw new Error(`${event} is not listed in core/events.js`);
  for (const feature of scope.features) await feature.on?.[event]?.(scope, detail);
}
