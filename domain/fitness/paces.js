// Training paces, each a `{ low, high }` in metres a second.
import { clamp, median, roundTo } from '../numbers.js';
import { MODEL } from './model.js';

export const PACE_NAMES = ['easy', ...Object.keys(MODEL.paces)];

const USUAL_RUNS = 12;

/**
 * Easy pace leans to how the athlete usually runs, and far more so while only training speaks for
 * their threshold. Otherwise slower runs would lower the estimate, and that would slow the runs.
 */
export function pacesOf({ thresholdMps, runs, isTested }, model) {
  const { overUsual, highRange, highestUntested, lowOfHigh } = model.easyPace;
  const training = runs.filter((run) => !run.isRace).slice(-USUAL_RUNS);
  const usualMps = median(training.map((run) => run.distanceM / run.durationS)) ?? 0;
  const highest = isTested ? highRange[1] : highestUntested;
  const easyHigh = clamp((overUsual * usualMps) / thresholdMps, highRange[0], highest);
  const { steady, threshold } = model.paces;
  const shares = {
    ...model.paces,
    easy: [lowOfHigh * easyHigh, easyHigh],
    steady: easyHigh > steady[0] ? [easyHigh, threshold[0]] : steady,
  };
  return Object.fromEntries(
    PACE_NAMES.map((name) => {
      const [low, high] = shares[name].map((share) => roundTo(share * thresholdMps, 3));
      return [name, { low, high }];
    }),
  );
}
