// The fastest unbroken stretch of a workout over each standard distance.
import { speedOf } from './metrics.js';
import { valuesAt } from './timeline.js';
import { FASTEST_MPS, SUSTAINED_S } from './vehicles.js';

const STANDARD_DISTANCES_M = {
  run: [1000, 5000, 10_000, 21_097, 42_195],
  walk: [1000, 5000, 10_000],
  cycle: [10_000, 20_000, 40_000, 100_000],
};

// Waiting at a crossing leaves a stretch whole. Longer or more frequent pauses are rests.
const LONGEST_WAIT_S = 120;
const MOST_WAITING = 0.1;

/** The seconds paused before each of the rising `times` of exercise. */
function pausedBefore(times, pauses) {
  let next = 0;
  let pausedS = 0;
  return times.map((time) => {
    for (; next < pauses.length && pauses[next].from - pausedS < time; next += 1) {
      pausedS += pauses[next].to - pauses[next].from;
    }
    return pausedS;
  });
}

/** For each sample, the metre at which the athlete last rested or was impossibly fast. */
function unbrokenSince(progress, pausedS, fastestMps) {
  const { times, values } = progress;
  const reachedAfter = (seconds) =>
    valuesAt(
      progress,
      times.map((time) => time + seconds),
    );
  const [earlierM, laterM] = [-SUSTAINED_S, SUSTAINED_S].map(reachedAfter);
  const sinceM = [0];
  for (let to = 1; to < times.length; to += 1) {
    const from = to - 1;
    const sustainedM = Math.max(values[to] - earlierM[to], laterM[from] - values[from]);
    const isTooFast =
      sustainedM > fastestMps * SUSTAINED_S &&
      values[to] - values[from] > fastestMps * (times[to] - times[from]);
    const hasRested = pausedS[to] - pausedS[from] > LONGEST_WAIT_S;
    sinceM.push(isTooFast || hasRested ? values[to] : sinceM[from]);
  }
  return sinceM;
}

/** Gives a function from a length to its fastest time, which is Infinity if it has none. */
function stretchTimer({ sport, pauses }, progress, untilS) {
  const { times, values } = progress;
  const pausedS = pausedBefore(times, pauses);
  const sinceM = unbrokenSince(progress, pausedS, FASTEST_MPS[sport]);

  return (lengthM) => {
    let best = Infinity;
    // The stretch that ends at a sample starts between the samples `after - 1` and `after`.
    let after = 1;
    for (let end = 1; end < times.length && times[end] <= untilS; end += 1) {
      const startM = values[end] - lengthM;
      if (startM < sinceM[end]) continue;
      while (values[after] < startM) after += 1;
      const share = (values[after] - startM) / (values[after] - values[after - 1] || Infinity);
      const startS = times[after] - Math.min(share, 1) * (times[after] - times[after - 1]);
      const seconds = times[end] - startS;
      if (pausedS[end] - pausedS[after] <= MOST_WAITING * seconds) best = Math.min(best, seconds);
    }
    return best;
  };
}

/** `[{ distanceM, durationS }]`. `drivenFromS` is where a drive home begins, or null. */
export function bestEffortsOf(copy, { distanceM, durationS, progress, drivenFromS }) {
  const { sport, isIndoor } = copy;
  // A trainer's speed is whatever its maker or its game says.
  if (!STANDARD_DISTANCES_M[sport] || distanceM === null || (sport === 'cycle' && isIndoor))
    return [];

  const fastestOver = stretchTimer(copy, progress, drivenFromS ?? Infinity);
  // Where samples don't reach, some stretch was at least as fast as the average, so that counts.
  const averageMps = drivenFromS === null ? (speedOf({ distanceM, durationS }) ?? 0) : 0;
  const timeOver = (lengthM) =>
    lengthM <= (progress.values.at(-1) ?? 0) ? fastestOver(lengthM) : lengthM / averageMps;
  return STANDARD_DISTANCES_M[sport]
    .filter((lengthM) => lengthM <= distanceM)
    .map((lengthM) => ({ distanceM: lengthM, durationS: Math.round(timeOver(lengthM)) }))
    .filter((best) => best.durationS < Infinity)
    .filter((best) => best.distanceM <= best.durationS * FASTEST_MPS[sport]);
}
