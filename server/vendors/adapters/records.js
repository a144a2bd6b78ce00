// What the adapters share in reading a vendor's records.
import { DAY_MS, MINUTE_MS } from '@passada/domain/calendar';
import { sum } from '@passada/domain/numbers';

import { Trouble } from '../trouble.js';

/** Ids go into addresses and the database, so only plain ones pass. */
export function idOf(value) {
  const isPlain = typeof value !== 'object' && /^\w[\w.@+-]{0,99}$/.test(value ?? '');
  if (!isPlain) throw new Trouble('nonsense');
  return String(value);
}

/** What `read` makes of each record. One that can't be read gives null, and spoils no other. */
export function readEach(records, read) {
  if (!Array.isArray(records)) throw new Trouble('nonsense');
  return records.flatMap((record) => {
    try {
      return read(record);
    } catch {
      return null;
    }
  });
}

/** Our sport, from a table of the vendor's names for each. */
export const sportIn = (sports, name) =>
  Object.keys(sports).find((sport) => sports[sport].includes(name));

/** The offset that a text ends in. UTC's 'Z' says nothing of where the athlete was, and is null. */
export function offsetIn(text) {
  const [offset] = /[+-]\d\d:?\d\d$/.exec(text) ?? [null];
  return offset === null ? null : (0 - Date.parse(`1970-01-01T00:00${offset}`)) / MINUTE_MS;
}

/** A reading's `at` and `utcOffsetMin`, `laterS` after a time that is written with its offset. */
export const momentOf = (text, laterS = 0) => ({
  at: new Date(Date.parse(text) + laterS * 1000).toISOString(),
  utcOffsetMin: offsetIn(text),
});

/** The same for a record with only a date. With no offset it stays on it in every time zone. */
export const momentOn = (date) => momentOf(`${date}T06:00:00+00:00`);

/** Polar and Suunto answer for at most 28 days at a time, which is also all that a normal needs. */
export const withinFourWeeks = ({ since, now }) => new Date(Math.max(since, now - 27 * DAY_MS));

const METHODS = { hrv: 'rmssd', skinTemp: 'absolute' };

/** A reading for each kind in `values` that has one. */
export const readingsOf = (shared, values) =>
  Object.entries(values)
    .filter(([, value]) => (value ?? 0) > 0)
    .map(([kind, value]) => ({ method: METHODS[kind], ...shared, kind, value }));

/** Takes the seconds in each stage. */
export function sleepOf(shared, startAt, { unstaged, ...seconds }) {
  const minutes = (lengthS) => Math.round((lengthS || 0) / 60);
  const stages = Object.entries(seconds).map(([stage, lengthS]) => [stage, minutes(lengthS)]);
  const value = sum([seconds.light, seconds.deep, seconds.rem, unstaged], minutes);
  if (!value) throw new Trouble('nonsense');
  return {
    ...shared,
    kind: 'sleep',
    startAt: new Date(startAt).toISOString(),
    value,
    stages: Object.fromEntries(stages),
  };
}
