// Training load: minutes in each zone times that zone's number, estimated where nothing measured.
import { roundTo, sum } from '../numbers.js';
import { powerZoneOf, ZONE_INDEXES, zoneOf } from '../zones.js';

const UNNOTICED_GAP_S = 30;

/** Whole seconds in zones 1 to 5, which never add up to more than the workout. */
function secondsInZones(secondsByValue, zoneOfValue, durationS) {
  const exact = ZONE_INDEXES.map(() => 0);
  for (const [value, seconds] of Object.entries(secondsByValue)) {
    exact[zoneOfValue(Number(value)) - 1] += seconds;
  }
  const scale = sum(exact) > durationS ? durationS / sum(exact) : 1;
  const upTo = (zone) => Math.round(sum(exact.slice(0, zone)) * scale);
  return ZONE_INDEXES.map((zone) => upTo(zone) - upTo(zone - 1));
}

export const zoneSecondsOf = ({ bpmSeconds, durationS }, zones) =>
  bpmSeconds ? secondsInZones(bpmSeconds, (bpm) => zoneOf(bpm, zones), durationS) : null;

export function powerZoneSecondsOf({ wattSeconds, durationS }, thresholdPowerW) {
  if (!wattSeconds || !thresholdPowerW) return null;
  return secondsInZones(wattSeconds, (watts) => powerZoneOf(watts, thresholdPowerW), durationS);
}

export const zoneOfEffort = (effort) => Math.ceil(effort / 2);

function estimatedWeight(workout, zones) {
  const { sport, avgHr, thresholdPowerW, effort, plannedWeight, isWeightFixed } = workout;
  const watts = workout.weightedPowerW ?? workout.avgPowerW;
  // All of a run-walk is easy running, or its load would double as the walks grow shorter.
  if (avgHr) return Math.max(zoneOf(avgHr, zones), isWeightFixed ? 2 : 1);
  if (sport === 'cycle' && watts && thresholdPowerW) return powerZoneOf(watts, thresholdPowerW);
  if (effort && !isWeightFixed) return zoneOfEffort(effort);
  return plannedWeight ?? (sport === 'walk' ? 1 : 2);
}

export function loadOf(workout, zones) {
  if (workout.sport === 'strength') return { load: 0, isLoadEstimated: false };
  const zoneSeconds = workout.zoneSeconds ?? [];
  const unmeasuredS = workout.durationS - sum(zoneSeconds);
  const measured = sum(zoneSeconds.map((seconds, index) => seconds * ZONE_INDEXES[index]));
  return {
    load: roundTo((measured + unmeasuredS * estimatedWeight(workout, zones)) / 60, 1),
    isLoadEstimated: !workout.zoneSeconds || unmeasuredS > UNNOTICED_GAP_S,
  };
}
