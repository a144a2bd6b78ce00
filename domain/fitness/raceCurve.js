// How race time grows with distance. A curve is `{ exponent, farExponent, nearExponent, nearM }`:
// time goes as distance to `exponent`, as in Riegel's formula. `farExponent` is added past a half
// marathon, and `nearExponent` under `nearM`.
import { clamp, roundTo } from '../numbers.js';
import { MODEL } from './model.js';

export const RACE_DISTANCES_M = [5000, 10_000, 21_097, 42_195];

const HOUR_S = 3600;
const [, TEN_KM_M, HALF_M, MARATHON_M] = RACE_DISTANCES_M;

const relativeTime = (distanceM, { exponent, farExponent, nearExponent, nearM }) =>
  distanceM ** exponent *
  Math.max(1, distanceM / HALF_M) ** farExponent *
  Math.min(1, distanceM / nearM) ** nearExponent;

/** The curve of most people who run so much a week. More running flattens it. */
export function usualCurve(weeklyM, model) {
  const volume = Math.log(clamp(weeklyM, ...model.volume.rangeM) / model.volume.usualM);
  const farExponent = Math.max(0, model.farExponent + model.farExponentByVolume * volume);
  return {
    exponent: model.exponent,
    farExponent: roundTo(farExponent, 4),
    nearExponent: 0,
    nearM: HALF_M,
  };
}

/** Bent to pass through the last race and any that is near it in time but not in length. */
export function bentThrough(curve, races, { days, leastRatio, bendRange }) {
  const [last, ...earlier] = races.filter((race) => race.distanceM < leastRatio * HALF_M).reverse();
  const lengthApart = (race) => Math.log(race.flat.distanceM / last.flat.distanceM);
  const other = earlier.find(
    (race) =>
      race.daysAgo - last.daysAgo <= days && Math.abs(lengthApart(race)) >= Math.log(leastRatio),
  );
  if (!other) return curve;
  const slowness = ({ flat }) => flat.durationS / relativeTime(flat.distanceM, curve);
  const bend = Math.log(slowness(other) / slowness(last)) / lengthApart(other);
  return {
    ...curve,
    nearExponent: roundTo(clamp(bend, ...bendRange), 4),
    nearM: Math.max(last.distanceM, other.distanceM),
  };
}

/** The speed that someone could hold for an hour, if this effort was all that they could do. */
export function thresholdFrom({ distanceM, durationS }, curve) {
  const { exponent, nearExponent, nearM } = curve;
  const unbentM = ((relativeTime(distanceM, curve) * HOUR_S) / durationS) ** (1 / exponent);
  const bend = Math.min(1, unbentM / nearM) ** (-nearExponent / (exponent + nearExponent));
  return (unbentM * bend) / HOUR_S;
}

/** A time for a race tomorrow on a flat course, and the range that holds four results in five. */
export function predictRace({ thresholdMps, curve }, distanceM, spread = MODEL.spread) {
  const durationS =
    (HOUR_S * relativeTime(distanceM, curve)) / relativeTime(HOUR_S * thresholdMps, curve);
  const length = Math.max(0, Math.log(distanceM / TEN_KM_M) / Math.log(MARATHON_M / TEN_KM_M));
  const width = spread.short + (1 - spread.short) * length;
  return {
    distanceM,
    durationS: Math.round(durationS),
    lowS: Math.round(durationS * (1 - spread.below * width)),
    highS: Math.round(durationS * (1 + spread.above * width)),
  };
}
