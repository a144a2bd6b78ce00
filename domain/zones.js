// Five zones, as shares of the heart rate reserve or of threshold power.
import { ageOn } from './calendar.js';

const ZONE_STARTS = [0.5, 0.6, 0.7, 0.8, 0.9];
const POWER_ZONE_STARTS = [0, 0.56, 0.76, 0.91, 1.06];
const ASSUMED_REST_HR = 60;

export const ZONE_INDEXES = [1, 2, 3, 4, 5];

/** Below this reserve, zones would be too narrow to train by. */
export const MIN_RESERVE_BPM = 30;

export const maxHrForAge = (age) => Math.round(208 - 0.7 * age);

/** The two rates that zones are built from, and where each came from. */
export function zoneBasisFor(profile, today, wearableRestHr = null) {
  const maxHr = profile.maxHr ?? maxHrForAge(ageOn(profile.birthDate, today));
  const maximum = { maxHr, maxHrSource: profile.maxHr ? 'given' : 'age' };
  if (profile.restHr) return { ...maximum, restHr: profile.restHr, restHrSource: 'given' };
  if (wearableRestHr && maxHr - wearableRestHr >= MIN_RESERVE_BPM) {
    return { ...maximum, restHr: wearableRestHr, restHrSource: 'wearable' };
  }
  return { ...maximum, restHr: ASSUMED_REST_HR, restHrSource: 'assumed' };
}

export function zonesFor({ maxHr, restHr }) {
  const starts = ZONE_STARTS.map((share) => Math.round(restHr + share * (maxHr - restHr)));
  return starts.map((lowBpm, position) => ({
    index: position + 1,
    lowBpm,
    highBpm: position + 1 < starts.length ? starts[position + 1] - 1 : maxHr,
  }));
}

/** A rate below zone 1 counts as zone 1, and one above the maximum as zone 5. */
export function zoneOf(bpm, zones) {
  let index = zones.length;
  while (index > 1 && bpm < zones[index - 1].lowBpm) index -= 1;
  return index;
}

/** `[{ index, lowW, highW }]`. Zone 5 has no top, so its `highW` is null. */
export function powerZonesFor(thresholdPowerW) {
  const starts = POWER_ZONE_STARTS.map((share) => Math.round(share * thresholdPowerW));
  return starts.map((lowW, position) => ({
    index: position + 1,
    lowW,
    highW: position + 1 < starts.length ? starts[position + 1] - 1 : null,
  }));
}

export const powerZoneOf = (watts, thresholdPowerW) =>
  powerZonesFor(thresholdPowerW).filter(({ lowW }) => watts >= lowW).length;
