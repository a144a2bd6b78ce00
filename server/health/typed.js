// Adds and deletes the readings that an athlete types in.
import { randomUUID } from 'node:crypto';

import { instantIn, MINUTE_MS } from '@passada/domain/calendar';
import { FIRST_DATE } from '@passada/domain/health/typed';

import { found, Refusal } from '../core/refusal.js';
import { removeReadings, storeReadings } from './readings.js';

const SOURCE = 'manual';
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

function takenAt({ athlete, now, today }, { date, time }) {
  if (!time && (date ?? today) === today) return now;
  const at = instantIn(athlete.timeZone, date ?? today, time ?? '12:00');
  if (date < FIRST_DATE || at - now > CLOCK_SLACK_MS) throw new Refusal(400, 'takenAt');
  return at > now ? now : at;
}

export async function addTypedReading(scope, typed) {
  const externalId = typed.clientId ?? randomUUID();
  await storeReadings(scope, SOURCE, [
    {
      externalId,
      kind: typed.kind,
      at: takenAt(scope, typed).toISOString(),
      value: typed.systolic ?? typed.weightKg,
      value2: typed.diastolic,
    },
  ]);
  const identity = { userId: scope.athlete.id, source: SOURCE, kind: typed.kind, externalId };
  return scope.db('readings').where(identity).first();
}

export async function deleteTypedReading(scope, id) {
  const reading = found(await scope.db('readings').where({ id, userId: scope.athlete.id }).first());
  if (reading.source !== SOURCE) throw new Refusal(409, 'syncedReading');
  await removeReadings(scope, SOURCE, [reading.externalId]);
}
