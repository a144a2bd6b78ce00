// The fastest stretch of a workout over each standard distance.
import { interpolator } from './timeline.js';

export const STANDARD_DISTANCES_M = {
  run: [1000, 5000, 10_000, 21_097, 42_195],
  walk: [1000, 5000, 10_000],
  cycle: [10_000, 20_000, 40_000, 100_000],
};

// Past these, the athlete was on wheels or in a car, and the time would stand as a best for ever.
const FASTEST_MPS = { run: 7.5, walk: 4.5, cycle: 22 };

const ALL_DISTANCES_M = [...new Set(Object.values(STANDARD_DISTANCES_M).flat())];

function fastestOver(lengthM, progress) {
  const timeAt = interpolator(progress, 'distanceM', 'at');
  let best = Infinity;
  for (const { at, distanceM } of progress) {
    if (distanceM >= lengthM) best = Math.min(best, at - timeAt(distanceM - lengthM));
  }
  return Math.round(best);
}

/** Seconds by distance, for every sport's distances, since the sport can be corrected later. */
export const fastestTimes = (progress) =>
  Object.fromEntries(
    ALL_DISTANCES_M.filter((lengthM) => lengthM <= progress.at(-1)?.distanceM).map((lengthM) => [
      lengthM,
      fastestOver(lengthM, progress),
    ]),
  );

/** With only totals, some stretch was at least as fast as the average, so that pace is claimed. */
export const bestEffortsOf = ({ sport, distanceM, durationS, fastest }) =>
  (STANDARD_DISTANCES_M[sport] ?? [])
    .filter((lengthM) => lengthM <= distanceM)
    .map((lengthM) => ({
      distanceM: lengthM,
      durationS: fastest?.[lengthM] ?? Math.round((durationS * lengthM) / distanceM),
    }))
    .filter((best) => best.distanceM <= best.durationS * FASTEST_MPS[sport]);
