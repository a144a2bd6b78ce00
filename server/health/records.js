// What synced workouts and readings have in common.
import { isTimeZone, offsetMinIn } from '@passada/domain/calendar';

import { Refusal } from '../core/refusal.js';
import { isUnusedOrigin } from '../workouts/copies.js';

/** Takes what a shape's checker gave, and throws unless it is a record that we may use. */
export function usableRecord({ value: record, error }) {
  if (error) throw error;
  if (isUnusedOrigin(record.origin)) throw new Refusal(400, 'excludedSource');
  return record;
}

/** Minutes ahead of UTC: the record's own, else its time zone's, else the athlete's. */
export function offsetMinOf({ utcOffsetMin, timeZone }, instant, athlete) {
  if (Number.isFinite(utcOffsetMin)) return utcOffsetMin;
  const zone = timeZone && isTimeZone(timeZone) ? timeZone : athlete.timeZone;
  // Adding 0 turns UTC's -0 into the 0 that the database gives back.
  return Math.round(offsetMinIn(zone, instant)) + 0;
}
