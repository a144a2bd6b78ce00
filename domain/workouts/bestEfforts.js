// The fastest stretch of a workout over each standard distance.
import { timesAt } from './timeline.js';

const STANDARD_DISTANCES_M = {
  run: [1000, 5000, 10_000, 21_097, 42_195],
  walk: [1000, 5000, 10_000],
  cycle: [10_000, 20_000, 40_000, 100_000],
};

// Past these, the athlete was on wheels or in a car, and the time would stand as a best for ever.
const FASTEST_MPS = { run: 7.5, walk: 4.5, cycle: 22 };

const ALL_DISTANCES_M = [...new Set(Object.values(STANDARD_DISTANCES_M).flat())];

/** Tries the stretch that ends at each sample. */
function fastestOver(lengthM, progress) {
  const startsM = [];
  for (const endM of progress.values) startsM.push(endM - lengthM);
  const startTimes = timesAt(progress, startsM);
  let best = Infinity;
  for (let index = 0; index < startsM.length; index += 1) {
    if (startsM[index] >= 0) best = Math.min(best, progress.times[index] - startTimes[index]);
  }
  return Math.round(best);
}

/** Seconds by distance, for every sport's distances, since the sport can be corrected later. */
export function fastestTimes(progress) {
  const reached = ALL_DISTANCES_M.filter((lengthM) => lengthM <= progress.values.at(-1));
  return Object.fromEntries(reached.map((lengthM) => [lengthM, fastestOver(lengthM, progress)]));
}

/** With only totals, some stretch was at least as fast as the average, so that pace is claimed. */
export const bestEffortsOf = ({ sport, distanceM, durationS, fastest }) =>
  (STANDARD_DISTANCES_M[sport] ?? [])
    .filter((lengthM) => lengthM <= distanceM)
    .map((lengthM) => ({
      distanceM: lengthM,
      durationS: fastest?.[lengthM] ?? Math.round((durationS * lengthM) / distanceM),
    }))
    .filter((best) => best.distanceM <= best.durationS * FASTEST_MPS[sport]);
