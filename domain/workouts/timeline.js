// Puts samples on the workout's own clock, which stands still during pauses.
// A trace is `{ times, values }`: two lists of one length, with times in seconds of exercise.
import { clamp, median } from '../numbers.js';

const DROPOUT_S = 30;
const SLOWEST_SAMPLING_S = 120;

/** Leaves out samples taken in a pause, and null values. Samples and pauses are in time order. */
export function traceOf(samples, field, pauses) {
  const trace = { times: [], values: [] };
  let next = 0;
  let pausedS = 0;
  for (const { t, [field]: value } of samples) {
    while (next < pauses.length && pauses[next].to <= t) {
      pausedS += pauses[next].to - pauses[next].from;
      next += 1;
    }
    const isPaused = next < pauses.length && pauses[next].from < t;
    if (isPaused || value === null) continue;
    trace.times.push(t - pausedS);
    trace.values.push(value);
  }
  return trace;
}

/** The seconds of exercise done at each of the rising `moments`, which count pauses too. */
export function activeAt(moments, pauses) {
  let next = 0;
  let pausedS = 0;
  return moments.map((t) => {
    for (; next < pauses.length && pauses[next].to <= t; next += 1) {
      pausedS += pauses[next].to - pauses[next].from;
    }
    return Math.min(t, pauses[next]?.from ?? t) - pausedS;
  });
}

/** The seconds from the start, pauses included, at which `activeS` of exercise were done. */
export const elapsedAt = (activeS, pauses) =>
  pauses.reduce(
    (elapsedS, { from, to }) => (from < elapsedS ? elapsedS + to - from : elapsedS),
    activeS,
  );

function usualInterval(times) {
  const stride = Math.ceil(times.length / 200);
  const intervals = [];
  for (let index = 1; index < times.length; index += stride) {
    intervals.push(times[index] - times[index - 1]);
  }
  return median(intervals.filter(Boolean)) ?? 1;
}

/**
 * A sensor's trace with the `seconds` that each value lasts: until the next, unless the sensor
 * dropped out. A value is never held across a silence. `usualS` is the time between two samples.
 */
export function sensorReadings(trace, activeS) {
  const times = [];
  for (const time of trace.times) times.push(Math.min(time, activeS));
  const usualS = usualInterval(times);
  const longestS = clamp(1.5 * usualS, DROPOUT_S, SLOWEST_SAMPLING_S);
  const seconds = [];
  for (let index = 0; index < times.length; index += 1) {
    const gapS = (times[index + 1] ?? activeS) - times[index];
    seconds.push(gapS <= longestS ? gapS : Math.min(usualS, DROPOUT_S));
  }
  if (times.length && times[0] <= longestS) seconds[0] += times[0];
  return { times, values: trace.values, seconds, usualS };
}

/** The time-weighted mean of the readings before each of `ends`; null where there are none. */
export function meansUpTo({ times, values, seconds }, ends) {
  const means = [];
  let index = 0;
  for (const end of ends) {
    let total = 0;
    let totalS = 0;
    for (; index < times.length && times[index] < end; index += 1) {
      total += values[index] * seconds[index];
      totalS += seconds[index];
    }
    means.push(totalS ? Math.round(total / totalS) : null);
  }
  return means;
}

/** As `meansUpTo`, but a step with no reading of its own takes the one that lasts into it. */
export function heldMeansUpTo(readings, ends) {
  const { times, values, seconds } = readings;
  let latest = -1;
  return meansUpTo(readings, ends).map((mean, step) => {
    while (latest + 1 < times.length && times[latest + 1] < ends[step]) latest += 1;
    if (mean !== null || latest < 0) return mean;
    const lastsIntoStep = times[latest] + seconds[latest] > (ends[step - 1] ?? 0);
    return lastsIntoStep ? Math.round(values[latest]) : null;
  });
}

/** Where each step of `stepS` ends. The last may be shorter. */
export function stepEnds(totalS, stepS) {
  const ends = [];
  for (let fromS = 0; fromS < totalS; fromS += stepS) ends.push(Math.min(fromS + stepS, totalS));
  return ends;
}

/** Reads the list `wanted` where the list `known` reaches each of the rising `marks`. */
function interpolate(known, wanted, marks) {
  const found = [];
  let after = 0;
  for (const mark of marks) {
    while (after < known.length - 1 && known[after] < mark) after += 1;
    const before = Math.max(after - 1, 0);
    const span = known[after] - known[before];
    const share = span ? clamp((mark - known[before]) / span, 0, 1) : 1;
    found.push(wanted[before] + share * (wanted[after] - wanted[before]));
  }
  return found;
}

/** A trace's values at rising `moments`. */
export const valuesAt = ({ times, values }, moments) => interpolate(times, values, moments);

/** When a trace that never falls reaches each of the rising `marks`. */
export const timesAt = ({ times, values }, marks) => interpolate(values, times, marks);
