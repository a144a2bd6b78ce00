// Which fixes are worth reading at all.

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
