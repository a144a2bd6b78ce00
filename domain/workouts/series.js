// A workout's curves for charts: a bounded number of even steps, with null where nothing is known.
import { clamp, roundTo } from '../numbers.js';
import { bySensor } from './metrics.js';
import { meansUpTo, valuesAt } from './timeline.js';

const MOST_STEPS = 240;
const SHORTEST_STEP_S = 15;
// Over less time than this, the wander of GPS shows as changes of pace.
const SPEED_OVER_S = 45;

function speeds(progress, ends, stepS) {
  const marginS = Math.max(SPEED_OVER_S - stepS, 0) / 2;
  const froms = ends.map((end) => Math.max(end - stepS - marginS, 0));
  const tos = ends.map((end) => Math.min(end + marginS, ends.at(-1)));
  const [fromM, toM] = [froms, tos].map((moments) => valuesAt(progress, moments));
  return ends.map((_, step) => roundTo((toM[step] - fromM[step]) / (tos[step] - froms[step]), 2));
}

const heights = (altitude, ends) => valuesAt(altitude, ends).map((alt) => roundTo(alt, 1));

/** Each curve is `{ stepS, values }`, or null when the workout has no such samples. */
export function seriesOf(traces, activeS) {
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
    speed: curve(traces.progress, speeds),
    altitude: curve(traces.altitude, heights),
    ...bySensor(({ stream }) => curve(traces[stream], meansUpTo)),
  };
}
