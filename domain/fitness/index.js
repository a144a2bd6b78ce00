// What an athlete can do today. A record is `{ workouts, profile, zoneBasis, today }`: the entries
// of the last 26 weeks, oldest first, each with its `review` where there is one.
import { addDays } from '../calendar.js';
import { cyclingFitness } from './cycling.js';
import { runningFitness } from './running.js';

export { EVIDENCE_KINDS } from './evidence.js';
export { PACE_NAMES } from './paces.js';
export { predictRace, RACE_DISTANCES_M } from './raceCurve.js';

export const EVIDENCE_DAYS = 26 * 7;

const TREND_WEEKS_AGO = [12, 9, 6, 3, 0];

/** `run` is described in running.js and `cycle` in cycling.js. Each is null without evidence. */
export const fitnessOf = (record) => ({
  run: runningFitness(record),
  cycle: cyclingFitness(record),
});

/** `[{ date, thresholdMps, curve }]`, oldest first, for `predictRace`. */
export const runningTrend = (record) =>
  TREND_WEEKS_AGO.flatMap((weeks) => {
    const date = addDays(record.today, -7 * weeks);
    const workouts = record.workouts.filter((workout) => workout.date <= date);
    const run = runningFitness({ ...record, workouts, today: date });
    return run === null ? [] : { date, thresholdMps: run.thresholdMps, curve: run.curve };
  });
