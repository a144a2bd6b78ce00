// A workout's curves for charts: a bounded number of even steps, with null where nothing is known.
import { clamp, roundTo } from '../numbers.js';
import { meansUpTo, valuesAt } from './timeline.js';

const MOST_STEPS = 160;
const SHORTEST_STEP_S = 15;

/** Each speed spans its step and both neighbours, which evens out the wander of GPS. */
function speeds(progress, ends, stepS) {
  const reached = valuesAt(progress, [0, ...ends]);
  return ends.map((_, index) => {
    const [from, to] = [Math.max(index - 1, 0), Math.min(index + 2, ends.length)];
    return roundTo((reached[to] - reached[from]) / ((to - from) * stepS), 2);
  });
}

const heights = (altitude, ends) => valuesAt(altitude, ends).map((alt) => roundTo(alt, 1));

/** Each curve is `{ stepS, values }`, or null when the workout has no such samples. */
export function seriesOf({ progress, altitude, heartRate, power, cadence }, activeS) {
  function curve(trace, valuesOf) {
    // With two samples or more to a step, slow sampling doesn't look like gaps.
    const steps = clamp(
      Math.floor(Math.min(activeS / SHORTEST_STEP_S, trace.times.length / 2)),
      0,
      MOST_STEPS,
    );
    if (steps < 2) return null;
    const stepS = activeS / steps;
    const ends = Array.from({ length: steps }, (_, index) => (index + 1) * stepS);
    return { stepS, values: valuesOf(trace, ends, stepS) };
  }

  return {
    speed: curve(progress, speeds),
    heartRate: curve(heartRate, meansUpTo),
    altitude: curve(altitude, heights),
    power: curve(power, meansUpTo),
    cadence: curve(cadence, meansUpTo),
  };
}
