// Puts samples on the workout's own clock, which stands still during pauses.
import { clamp, median } from '../numbers.js';

const DROPOUT_S = 30;
const SLOWEST_SAMPLING_S = 120;

/** Adds `at`, the seconds of exercise so far. Samples and pauses are in time order. */
export function onActiveClock(samples, pauses, pick) {
  const active = [];
  let next = 0;
  let pausedS = 0;
  for (const sample of samples) {
    while (pauses[next]?.to <= sample.t) {
      pausedS += pauses[next].to - pauses[next].from;
      next += 1;
    }
    if (!(pauses[next]?.from < sample.t)) active.push(pick(sample, sample.t - pausedS));
  }
  return active;
}

/** The seconds from the start, pauses included, at which `activeS` of exercise were done. */
export const elapsedAt = (activeS, pauses) =>
  pauses.reduce(
    (elapsedS, { from, to }) => (from < elapsedS ? elapsedS + to - from : elapsedS),
    activeS,
  );

function usualInterval(readings) {
  const stride = Math.ceil(readings.length / 200);
  const intervals = [];
  for (let index = 1; index < readings.length; index += stride) {
    intervals.push(readings[index].at - readings[index - 1].at);
  }
  return median(intervals.filter(Boolean)) ?? 1;
}

/**
 * A sensor's samples as `{ at, value, seconds }`. Each lasts until the next, unless the sensor
 * dropped out: a value is never held across a silence.
 */
export function sensorReadings(samples, { pauses, activeS }) {
  const readings = onActiveClock(samples, pauses, (sample, at) => ({
    at: Math.min(at, activeS),
    value: sample.bpm ?? sample.value,
    seconds: 0,
  }));
  const usualS = usualInterval(readings);
  const longestS = clamp(1.5 * usualS, DROPOUT_S, SLOWEST_SAMPLING_S);
  readings.forEach((reading, index) => {
    const gapS = (readings[index + 1]?.at ?? activeS) - reading.at;
    reading.seconds = gapS <= longestS ? gapS : Math.min(usualS, DROPOUT_S);
  });
  if (readings[0]?.at <= longestS) readings[0].seconds += readings[0].at;
  return readings;
}

/** The time-weighted mean of the readings before each of `ends`; null where there are none. */
export function meansUpTo(readings, ends) {
  let index = 0;
  return ends.map((end) => {
    let total = 0;
    let seconds = 0;
    for (; readings[index]?.at < end; index += 1) {
      total += readings[index].value * readings[index].seconds;
      seconds += readings[index].seconds;
    }
    return seconds ? Math.round(total / seconds) : null;
  });
}

export const timesOf = (points) => points.map(({ at }) => at);

export const distancesOf = (points) => points.map(({ distanceM }) => distanceM);

/** Reads the list `wanted` where the list `known` reaches a value. Ask for rising values only. */
export function interpolator(known, wanted) {
  let after = 0;
  return (value) => {
    while (after < known.length - 1 && known[after] < value) after += 1;
    const before = Math.max(after - 1, 0);
    const span = known[after] - known[before];
    const share = span ? clamp((value - known[before]) / span, 0, 1) : 1;
    return wanted[before] + share * (wanted[after] - wanted[before]);
  };
}
