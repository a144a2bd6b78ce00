// What the adapters share in reading a vendor's records.
import { DAY_MS } from '@passada/domain/calendar';
import { sum } from '@passada/domain/numbers';
import { DateTime } from 'luxon';

import { Trouble } from '../trouble.js';

/** Ids go into addresses and the database, so only plain ones pass. */
export function idOf(value) {
  const isPlain = typeof value !== 'object' && /^\w[\w.@+-]{0,99}$/.test(value ?? '');
  if (!isPlain) throw new Trouble('nonsense');
  return String(value);
}

/** What `read` makes of each record. One that can't be read doesn't spoil the others. */
export function readEach(records, read) {
  if (!Array.isArray(records)) throw new Trouble('nonsense');
  return records.flatMap((record) => {
    try {
      return read(record);
    } catch {
      return [];
    }
  });
}

/** Our sport, from a table of the vendor's names for each. */
export const sportIn = (sports, name) =>
  Object.keys(sports).find((sport) => sports[sport].includes(name));

/** A reading's `at` and `utcOffsetMin`, from a time that is written with its offset. */
export function momentOf(text) {
  const moment = DateTime.fromISO(text, { setZone: true });
  // A time in UTC says nothing of where the athlete was, so their own time zone decides.
  const utcOffsetMin = /[+-]\d\d:?\d\d$/.test(text) ? moment.offset : null;
  return { at: moment.toJSDate().toISOString(), utcOffsetMin };
}

/** Polar and Suunto answer for at most 28 days at a time, which is also all that a normal needs. */
export const withinFourWeeks = ({ since, now }) => new Date(Math.max(since, now - 27 * DAY_MS));

const METHODS = { hrv: 'rmssd', skinTemp: 'absolute' };

/** A reading for each kind in `values` that has one. */
export const readingsOf = (shared, values) =>
  Object.entries(values)
    .filter(([, value]) => value > 0)
    .map(([kind, value]) => ({ ...shared, kind, value, method: METHODS[kind] }));

/** Takes the seconds in each stage. */
export function sleepOf(shared, startAt, { unstaged, ...seconds }) {
  const minutes = (value) => Math.round((value || 0) / 60);
  const stages = Object.entries(seconds).map(([stage, value]) => [stage, minutes(value)]);
  return {
    ...shared,
    kind: 'sleep',
    startAt: new Date(startAt).toISOString(),
    value: sum([seconds.light, seconds.deep, seconds.rem, unstaged], minutes),
    stages: Object.fromEntries(stages),
  };
}
