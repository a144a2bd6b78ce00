// A workout's samples at even steps: fine enough to find repetitions in, and light enough to keep.
import { roundTo } from '../numbers.js';
import { bySensor } from './metrics.js';
import { heldMeansUpTo, stepEnds, valuesAt } from './timeline.js';

const STEP_S = 5;

const valuesAtEnds = (trace, ends) => valuesAt(trace, ends).map((value) => roundTo(value, 1));

/**
 * A timeline: `{ stepS, distance, altitude, heartRate, power, cadence }`, or null with no samples.
 * Each list has a value for each step of exercise, or is null if nothing measured it. Metres so far
 * and altitude are those at the step's end. A sensor gives its mean, and null in a dropout.
 */
export function timelineOf(traces, activeS) {
  if (Object.values(traces).every(({ times }) => !times.length)) return null;
  const ends = stepEnds(activeS, STEP_S);
  const column = (trace, valuesOf) => (trace.times.length ? valuesOf(trace, ends) : null);
  return {
    stepS: STEP_S,
    distance: column(traces.progress, valuesAtEnds),
    altitude: column(traces.altitude, valuesAtEnds),
    ...bySensor(({ stream }) => column(traces[stream], heldMeansUpTo)),
  };
}
