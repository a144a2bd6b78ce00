// What a file's samples show of movement, in stretches long enough to even out the wander of GPS.
import { clamp, median } from '../numbers.js';
import { isGoodFix } from '../track/fixes.js';
import { metresBetween } from '../track/geometry.js';
import { STILL_MPS } from '../track/stillness.js';

const STRETCH_S = 20;
const SHORTEST_GAP_S = 30;
const LONGEST_SAMPLING_S = 600;
const INTERVALS_IN_GAP = 5;

export const lengthOf = ({ from, to }) => to - from;

export const isMoving = ({ speed }) => speed !== null && speed > STILL_MPS;

const hasFix = ({ time, lat, lon }) => isGoodFix({ t: time, lat, lon });
const hasCount = ({ distance }) => distance > 0;

function shortestGapIn(samples) {
  const intervals = samples.slice(1).map(({ time }, index) => time - samples[index].time);
  const usualS = median(intervals.filter(Boolean)) ?? 0;
  return clamp(INTERVALS_IN_GAP * usualS, SHORTEST_GAP_S, LONGEST_SAMPLING_S);
}

function across(samples, isMeasured, metres) {
  const [first, last] = [samples.find(isMeasured), samples.findLast(isMeasured)];
  return first === last ? null : metres(first, last);
}

function stretchOf(samples, isGap) {
  const [from, to] = [samples[0].time, samples.at(-1).time];
  const trackedM = across(samples, hasFix, metresBetween);
  const countedM = across(samples, hasCount, (first, last) => last.distance - first.distance);
  const metres = countedM ?? trackedM;
  return {
    from,
    to,
    isGap,
    trackedM,
    countedM,
    speed: metres === null ? null : metres / (to - from),
  };
}

function cutUp(samples) {
  const gapS = shortestGapIn(samples);
  const isGapBefore = (index) =>
    index < samples.length && samples[index].time - samples[index - 1].time > gapS;
  const stretches = [];
  let first = 0;
  for (let last = 1; last < samples.length; last += 1) {
    const isFull =
      last === samples.length - 1 || samples[last].time - samples[first].time >= STRETCH_S;
    if (!isFull && !isGapBefore(last) && !isGapBefore(last + 1)) continue;
    stretches.push(stretchOf(samples.slice(first, last + 1), isGapBefore(last)));
    first = last;
  }
  return stretches;
}

function outside(pauses, stretches) {
  const ahead = pauses.filter((pause) => lengthOf(pause) > 0).sort((a, b) => b.from - a.from);
  return stretches.filter(({ from, to }) => {
    while (ahead.length > 0 && ahead.at(-1).to <= from) ahead.pop();
    return from < to && (ahead.length === 0 || ahead.at(-1).from >= to);
  });
}

/**
 * Takes samples in order, and leaves out the `pauses`. A stretch is
 *   from, to, isGap      Unix seconds; whether the device wrote nothing between them
 *   trackedM, countedM   metres by GPS and by the device's own count, or null
 *   speed                by the count, else by GPS; null if unknown, or if nothing ever moves
 */
export function stretchesOf(samples, pauses) {
  const stretches = outside(pauses, cutUp(samples));
  return stretches.some(isMoving) ? stretches : stretches.map((each) => ({ ...each, speed: null }));
}

/** The speed that this share of the time in motion stays under, or null with no motion. */
export function speedAtShare(stretches, share) {
  const speeds = stretches.filter(isMoving).map(({ speed }) => speed);
  return speeds.sort((a, b) => a - b)[Math.floor(speeds.length * share)] ?? null;
}
