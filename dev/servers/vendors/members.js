// A vendor's invented members. All wear the watch whose runs the health store stand-in holds too.
import { createHash } from 'node:crypto';

import {
  addDays,
  datesFrom,
  DAY_MS,
  daysBetween,
  MINUTE_MS,
  wallClockAtOffset,
} from '@passada/domain/calendar';
import { mean, sum } from '@passada/domain/numbers';

import { fitFile, outingAt } from '../../samples/fitFile.js';
import { sampleReadings } from '../../samples/readings.js';
import { watchWorkoutsBetween } from '../../samples/watchWorkouts.js';

export const OFFSET = { minutes: -180, text: '-03:00' };

const HISTORY_MS = 120 * DAY_MS;

export const newMember = (id) => ({
  id,
  username: `member${id}`,
  workouts: [],
  guides: new Map(),
  withdrawals: 0,
});

export const hexOf = (text, length) =>
  createHash('sha256').update(text).digest('hex').slice(0, length);

/** The members' wall clock at an instant, with no offset. */
export const localTime = (instant) =>
  new Date(new Date(instant).getTime() + OFFSET.minutes * MINUTE_MS).toISOString().slice(0, 19);

export const timeWithOffset = (instant) => localTime(instant) + OFFSET.text;

/** `fields` may also hold the `file` to serve, and `isScored`. */
export const justFinished = (now, fields) => ({
  sport: 'run',
  startAt: new Date(Math.floor(now / 1000 - 1800) * 1000).toISOString(),
  durationS: 1800,
  distanceM: 5200,
  avgHr: 143,
  calories: 350,
  ...fields,
});

function datesSince(from, now) {
  const [first, last] = [Math.max(new Date(from), now - HISTORY_MS), now].map(
    (instant) => wallClockAtOffset(instant, 0).date,
  );
  return datesFrom(first, daysBetween(first, last) + 1);
}

// Inventing a run is slow, and every member has the same ones.
const invented = new Map();
const once = (key, invent) => invented.get(key) ?? invented.set(key, invent()).get(key);

const runsOn = (date) =>
  watchWorkoutsBetween(date, addDays(date, 1)).map(({ heartRate, ...run }) => {
    const beats = heartRate.map(({ bpm }) => bpm);
    return { ...run, avgHr: Math.round(mean(beats)), maxHr: Math.max(...beats) };
  });

/** Newest first. */
export function workoutsOf(member, from, now) {
  const usual = datesSince(from, now)
    .flatMap((date) => once(date, () => runsOn(date)))
    .filter(({ startAt, durationS }) => Date.parse(startAt) + durationS * 1000 <= now);
  return [...usual, ...member.workouts]
    .filter(({ startAt }) => new Date(startAt) >= new Date(from))
    .sort((a, b) => b.startAt.localeCompare(a.startAt));
}

export function fileOf({ file, ...workout }) {
  const { sport, startAt, durationS, distanceM, avgHr } = workout;
  const options = { sport, durationS, speedMps: distanceM / durationS, bpm: avgHr, everyS: 5 };
  return (
    file ??
    once(JSON.stringify(workout), () => fitFile([{ ...outingAt(startAt, options), distanceM }]))
  );
}

function dayOn(date, now) {
  const readings = sampleReadings({ until: date, days: 1, utcOffsetMin: OFFSET.minutes, now });
  const sleep = readings.find(({ kind }) => kind === 'sleep');
  if (!sleep) return [];
  const secondsIn = (name) =>
    sum(sleep.stages, ({ stage, startAt, endAt }) =>
      stage === name ? (Date.parse(endAt) - Date.parse(startAt)) / 1000 : 0,
    );
  const values = Object.fromEntries(readings.map(({ kind, value }) => [kind, value]));
  return { ...values, date, asleepAt: sleep.startAt, wokeAt: sleep.at, secondsIn };
}

/** Each day that a member has woken on since `from`, with its readings by kind. Newest first. */
export const daysSince = (from, now) =>
  datesSince(from, now)
    .reverse()
    .flatMap((date) => dayOn(date, now));
