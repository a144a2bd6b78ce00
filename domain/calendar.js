// Plain dates ('2027-01-04') and the weeks they fall in. Weeks start on Monday.
import { tzOffset } from '@date-fns/tz/tzOffset';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

// A plain date parses as UTC midnight, where every day has 24 hours.
const plainDateAt = (ms) => new Date(ms).toISOString().slice(0, 10);

export function isPlainDate(text) {
  const ms = Date.parse(text);
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(ms) && plainDateAt(ms) === text;
}

export const addDays = (date, days) => plainDateAt(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (date) => (new Date(date).getUTCDay() + 6) % 7;

export const weekStartOf = (date) => addDays(date, -weekdayOf(date));

export const datesFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export function ageOn(birthDate, date) {
  const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

/** The `date` and `time` ('18:05') on a wall clock that runs `offsetMin` ahead of UTC. */
export function wallClockAtOffset(instant, offsetMin) {
  const shifted = new Date(new Date(instant).getTime() + offsetMin * MINUTE_MS).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** For the app: Hermes' time zone tables are unreliable, but its own offset is right. */
export const deviceWallClock = (instant) =>
  wallClockAtOffset(instant, -new Date(instant).getTimezoneOffset());

/** The instant at which this device's clock shows `time` on `date`. */
export const deviceInstant = (date, time = '00:00') => new Date(`${date}T${time}:00`);

export const offsetMinIn = (timeZone, instant) => tzOffset(timeZone, new Date(instant));

export const wallClockIn = (timeZone, instant) =>
  wallClockAtOffset(instant, offsetMinIn(timeZone, instant));

/** The instant at which clocks in `timeZone` first reach `time` on `date`. */
export function instantIn(timeZone, date, time = '00:00') {
  const asUtc = Date.parse(`${date}T${time}:00Z`);
  const [early, late] = [asUtc - DAY_MS, asUtc + DAY_MS]
    .map((nearby) => asUtc - offsetMinIn(timeZone, nearby) * MINUTE_MS)
    .sort((a, b) => a - b);
  const isReachedEarly = early + offsetMinIn(timeZone, early) * MINUTE_MS >= asUtc;
  return new Date(isReachedEarly ? early : late);
}

export function isTimeZone(name) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}
