// Stands in for the phone's health store, which an invented watch fills as the dev clock runs.
import { daysBetween, deviceWallClock } from '@passada/domain/calendar';

import { sampleReadings } from '../samples/readings';
import { watchWorkoutsBetween } from '../samples/watchWorkouts';
import { clock, switches } from './panel';

const DAY_TOTAL_KINDS = ['steps', 'caloriesOut', 'food', 'water'];

const holds = (content) => switches.getState().healthData === content;

function workoutsFrom(from) {
  if (holds('nothing')) return [];
  const workouts = watchWorkoutsBetween(from, clock.now());
  if (!holds('bad records') || !workouts.length) return workouts;
  return [...workouts, { ...workouts.at(-1), externalId: 'shared-run', origin: 'com.strava' }];
}

function readingsFrom(from) {
  if (holds('nothing')) return [];
  const now = clock.now();
  const until = deviceWallClock(now).date;
  const readings = sampleReadings({
    now,
    until,
    days: daysBetween(deviceWallClock(from).date, until) + 1,
    utcOffsetMin: -now.getTimezoneOffset(),
    poorNights: holds('a poor night') ? [until] : [],
  }).filter(({ at }) => new Date(at) > new Date(from));
  const lastHrv = holds('bad records') && readings.findLast(({ kind }) => kind === 'hrv');
  return readings.map((reading) => (reading === lastHrv ? { ...reading, value: 0 } : reading));
}

/** A change log whose cursor is the time of the last read. */
const logOf = (name, read) => ({
  name,
  async *changes(cursor, since) {
    yield { cursor: clock.now().toISOString(), [name]: read(cursor ?? since) };
  },
});

const measurementsFrom = (from) =>
  readingsFrom(from).filter(({ kind }) => !DAY_TOTAL_KINDS.includes(kind));

const dayTotalsOf = (kind) => ({
  name: kind,
  kind,
  read: async (from) =>
    readingsFrom(from)
      .filter((reading) => reading.kind === kind)
      .map(({ at, origin, value }) => ({ date: deviceWallClock(at).date, origin, value })),
});

const pointToPanel = async () => alert('The health store is set up in the dev panel.');

export const healthStore = {
  name: 'healthConnect',
  access: async () => switches.getState().healthAccess,
  requestAccess: async () => {},
  async readers() {
    const isAllGranted = switches.getState().healthAccess === 'granted';
    return {
      workouts: [{ ...logOf('workouts', workoutsFrom), readFrom: workoutsFrom }],
      readings: isAllGranted ? [{ ...logOf('readings', measurementsFrom), kind: 'sleep' }] : [],
      dayTotals: DAY_TOTAL_KINDS.map(dayTotalsOf),
    };
  },
  install: pointToPanel,
  openSettings: pointToPanel,
};
