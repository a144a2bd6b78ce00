// Which fixes are worth reading at all, and in which order.

const WORST_ACCURACY_M = 30;

// Files state no accuracy. Phones give zero or less when they don't know it.
const isAccurate = (accuracy) =>
  accuracy === undefined ||
  accuracy === null ||
  (Number.isFinite(accuracy) && accuracy > 0 && accuracy <= WORST_ACCURACY_M);

// A receiver with no position reports 0,0.
const isOnEarth = (lat, lon) =>
  Number.isFinite(lat) &&
  Number.isFinite(lon) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  (lat !== 0 || lon !== 0);

export const isGoodFix = ({ t, lat, lon, accuracy }) =>
  Number.isFinite(t) && isOnEarth(lat, lon) && isAccurate(accuracy);

/** Sorts in place, unless the samples are in order already, as they nearly always are. */
export function inTimeOrder(samples) {
  for (let index = 1; index < samples.length; index += 1) {
    if (samples[index].t < samples[index - 1].t) return samples.sort((a, b) => a.t - b.t);
  }
  return samples;
}
