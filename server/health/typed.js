// Adds, corrects and deletes the readings that an athlete types in.
import { randomUUID } from 'node:crypto';

import { instantIn, MINUTE_MS } from '@passada/domain/calendar';
import { FIRST_DATE, valuesOf } from '@passada/domain/health/typed';

import { found, Refusal } from '../core/refusal.js';
import { removeReadings, storeReadings } from './readings.js';

const SOURCE = 'manual';
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

function takenAt({ athlete, now, today }, { at, date, time }, stored) {
  // A phone whose clock runs ahead must not cost the athlete their reading.
  if (!date && !time) return new Date(Math.min(at ? Date.parse(at) : (stored?.at ?? now), now));
  if (!time && date === today) return now;
  const chosen = instantIn(athlete.timeZone, date ?? today, time ?? '12:00');
  if (chosen - now > CLOCK_SLACK_MS) throw new Refusal(400, 'takenAt');
  return chosen > now ? now : chosen;
}

export async function saveTypedReading(scope, typed) {
  const identity = { kind: typed.kind, externalId: typed.clientId ?? randomUUID() };
  const stored = () =>
    scope
      .db('readings')
      .where({ ...identity, userId: scope.athlete.id, source: SOURCE })
      .first();

  const at = takenAt(scope, typed, await stored());
  if (at < new Date(FIRST_DATE)) throw new Refusal(400, 'takenAt');
  await storeReadings(scope, SOURCE, [{ ...identity, ...valuesOf(typed), at: at.toISOString() }]);
  return stored();
}

export async function deleteTypedReading(scope, id) {
  const reading = found(await scope.db('readings').where({ id, userId: scope.athlete.id }).first());
  if (reading.source !== SOURCE) throw new Refusal(409, 'syncedReading');
  await removeReadings(scope, SOURCE, [reading.externalId]);
}
