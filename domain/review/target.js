// Whether a pace, a power or a heart rate was on its target. The voice and the report both ask here.

// GPS misplaces each end of an effort by some metres, so a short one is judged more loosely.
const SLACK = {
  speed: (speedMps, durationS) => 0.005 * speedMps + 9 / durationS,
  power: (watts, durationS) => watts * (0.015 + 2 / durationS),
};
const SLACK_BPM = 3;

function sideOf(value, low, high) {
  if (value < low) return 'below';
  return value > high ? 'above' : null;
}

/** 'above' or 'below' a step's `{ kind, low, high }`, or null when `value` is on it. */
export function sideOfTarget(value, { kind, low, high }, durationS) {
  const slack = SLACK[kind](low, durationS);
  return sideOf(value, low - slack, high + slack);
}

/** The same for a heart rate. Nothing is below zone 1 or above zone 5. */
export function sideOfZones(bpm, [lowest, highest], zones) {
  const low = lowest === 1 ? 0 : zones[lowest - 1].lowBpm - SLACK_BPM;
  const high = highest === zones.length ? Infinity : zones[highest - 1].highBpm + SLACK_BPM;
  return sideOf(bpm, low, high);
}
