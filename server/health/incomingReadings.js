// Checks a reading as a source sends it, and turns it into the row that we store.
import { DAY_MS, wallClockAtOffset } from '@passada/domain/calendar';
import { isPossible, isRunningTotal, methodOf } from '@passada/domain/health/kinds';
import { readStages } from '@passada/domain/health/stages';
import { FIRST_DATE } from '@passada/domain/health/typed';

import { Refusal } from '../core/refusal.js';
import { checkerFor } from '../http/validation.js';
import { offsetMinOf, usableRecord } from './records.js';
import { readingInput } from './shapes.js';

const checkShape = checkerFor(readingInput);

function timesOf({ kind, at, startAt }, now) {
  const end = new Date(at);
  const start = startAt && (kind === 'sleep' || isRunningTotal(kind)) ? new Date(startAt) : null;
  const length = end - (start ?? end);
  const isReal =
    end >= new Date(FIRST_DATE) && end - now <= DAY_MS && length >= 0 && length <= 2 * DAY_MS;
  if (!isReal) throw new Refusal(400, 'impossibleTime');
  return { at: end, startAt: length ? start : null };
}

function placeOf(reading, { at, startAt }, athlete) {
  // A whole day's total ends at midnight, which is already the next date.
  const moment =
    startAt && isRunningTotal(reading.kind) ? (startAt.getTime() + at.getTime()) / 2 : at;
  const offsetMin = offsetMinOf(reading, moment, athlete);
  return {
    date: wallClockAtOffset(moment, offsetMin).date,
    offsetMin,
    startOffsetMin: startAt && offsetMinOf(reading, startAt, athlete),
  };
}

/** Throws a ValidationError or a Refusal for a reading that can't be kept. */
export function rowOf({ athlete, now }, source, input) {
  const reading = usableRecord(checkShape(input));
  if (!isPossible(reading)) throw new Refusal(400, 'impossibleValue');

  const { externalId, kind, value } = reading;
  const times = timesOf(reading, now);
  return {
    userId: athlete.id,
    source,
    externalId,
    kind,
    value,
    ...times,
    ...placeOf(reading, times, athlete),
    origin: reading.origin || null,
    value2: kind === 'bpSys' ? reading.value2 : null,
    method: methodOf(reading),
    stages: kind === 'sleep' ? readStages(reading.stages) : null,
  };
}
