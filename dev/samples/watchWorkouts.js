// The runs on an invented watch: every Tuesday, Thursday and Sunday, starting at 10:00 UTC.
import { datesFrom, daysBetween, wallClockAtOffset, weekdayOf } from '@passada/domain/calendar';

import { inventOuting } from './outing.js';

const RUNS_BY_WEEKDAY = {
  1: { durationS: 35 * 60, speedMps: 2.8, bpm: 138 },
  3: { durationS: 40 * 60, speedMps: 3.05, bpm: 149 },
  6: { durationS: 60 * 60, speedMps: 2.75, bpm: 140 },
};

const startOn = (date) => `${date}T10:00:00.000Z`;

function runOn(date) {
  const run = RUNS_BY_WEEKDAY[weekdayOf(date)];
  const seed = daysBetween('2000-01-01', date);
  const { heartRate, trueDistanceM } = inventOuting({ ...run, seed, everyS: 5 });
  return {
    externalId: `watch-run-${date}`,
    origin: 'com.garmin.android.apps.connectmobile',
    sport: 'run',
    startAt: startOn(date),
    durationS: run.durationS,
    distanceM: Math.round(trueDistanceM),
    heartRate,
    cadence: 164 + (seed % 9),
    ascentM: 30 + (seed % 45),
    calories: Math.round(trueDistanceM * 0.068),
  };
}

/** Those that ended after the instant `from` and by `to`, in the shape that POST /v1/sync takes. */
export function watchWorkoutsBetween(from, to) {
  const [first, last] = [from, to].map((instant) => wallClockAtOffset(instant, 0).date);
  return datesFrom(first, daysBetween(first, last) + 1)
    .filter((date) => {
      const run = RUNS_BY_WEEKDAY[weekdayOf(date)];
      const end = run && Date.parse(startOn(date)) + run.durationS * 1000;
      return end > new Date(from) && end <= new Date(to);
    })
    .map(runOn);
}
