// What is possible in typed figures, but so unlikely that it is worth asking before they are saved.
import { speedOf } from './metrics.js';

const USUAL = {
  run: { slowestMps: 1.1, fastestMps: 5.6, longestH: 6 },
  walk: { slowestMps: 0.5, fastestMps: 2.5, longestH: 8 },
  cycle: { slowestMps: 2, fastestMps: 13, longestH: 10 },
  strength: { slowestMps: 0, fastestMps: Infinity, longestH: 3 },
  other: { slowestMps: 0, fastestMps: 13, longestH: 8 },
};
// Shorter than this, minutes were probably typed as seconds.
const SHORTEST_S = 180;
// A device is seldom wrong by more than this.
const LARGEST_CORRECTION = 0.25;

/**
 * The codes of what looks wrong in `{ sport, durationS, distanceM, avgHr }`, whose distance may
 * correct a `measuredM`. The second argument holds the athlete's own heart rates.
 */
export function doubtsAbout(workout, { restHr, maxHr }) {
  const { sport, durationS, distanceM, avgHr, measuredM } = workout;
  const { slowestMps, fastestMps, longestH } = USUAL[sport];
  const speedMps = speedOf(workout) ?? 0;
  const doubts = {
    long: durationS > longestH * 3600,
    short: durationS < SHORTEST_S,
    fast: speedMps > fastestMps,
    slow: distanceM && speedMps < slowestMps,
    unlikeMeasured:
      distanceM && measuredM && Math.abs(distanceM / measuredM - 1) > LARGEST_CORRECTION,
    heartRate: avgHr && (avgHr <= restHr || avgHr >= maxHr),
  };
  return Object.keys(doubts).filter((code) => doubts[code]);
}
