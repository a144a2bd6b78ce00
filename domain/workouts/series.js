// A workout's curves for charts: a bounded number of even steps, with null where nothing is known.
import { clamp, roundTo } from '../numbers.js';
import { distancesOf, interpolator, meansUpTo, timesOf } from './timeline.js';

const MOST_STEPS = 160;
const SHORTEST_STEP_S = 15;

/** Each speed spans its step and both neighbours, which evens out the wander of GPS. */
function speeds(progress, ends, stepS) {
  const reached = [0, ...ends].map(interpolator(timesOf(progress), distancesOf(progress)));
  return ends.map((_, index) => {
    const [from, to] = [Math.max(index - 1, 0), Math.min(index + 2, ends.length)];
    return roundTo((reached[to] - reached[from]) / ((to - from) * stepS), 2);
  });
}

function altitudes(path, ends) {
  const heights = path.map(({ alt }) => alt);
  return ends.map(interpolator(timesOf(path), heights)).map((alt) => roundTo(alt, 1));
}

/** Each curve is `{ stepS, values }`, or null when the workout has no such samples. */
export function seriesOf({ progress, path, heartRate, power, cadence }, activeS) {
  function curve(samples, valuesAt) {
    // With two samples or more to a step, slow sampling doesn't look like gaps.
    const steps = clamp(
      Math.floor(Math.min(activeS / SHORTEST_STEP_S, samples.length / 2)),
      0,
      MOST_STEPS,
    );
    if (steps < 2) return null;
    const stepS = activeS / steps;
    const ends = Array.from({ length: steps }, (_, index) => (index + 1) * stepS);
    return { stepS, values: valuesAt(samples, ends, stepS) };
  }

  const heights = path.filter(({ alt }) => alt !== null);
  return {
    speed: curve(progress, speeds),
    heartRate: curve(heartRate, meansUpTo),
    altitude: curve(heights, altitudes),
    power: curve(power, meansUpTo),
    cadence: curve(cadence, meansUpTo),
  };
}
