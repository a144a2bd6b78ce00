// Training load: minutes in each zone times that zone's number, estimated where nothing measured.
import { roundTo, sum } from '../numbers.js';
import { ZONE_INDEXES, zoneOf } from '../zones.js';

const UNNOTICED_GAP_S = 30;

/** Whole seconds in zones 1 to 5, which never add up to more than the workout. */
export function zoneSecondsOf({ bpmSeconds, durationS }, zones) {
  if (!bpmSeconds) return null;
  const exact = ZONE_INDEXES.map(() => 0);
  for (const [bpm, seconds] of Object.entries(bpmSeconds)) {
    exact[zoneOf(Number(bpm), zones) - 1] += seconds;
  }
  const scale = sum(exact) > durationS ? durationS / sum(exact) : 1;
  const upTo = (zone) => Math.round(sum(exact.slice(0, zone)) * scale);
  return ZONE_INDEXES.map((zone) => upTo(zone) - upTo(zone - 1));
}

export const zoneOfEffort = (effort) => Math.ceil(effort / 2);

function estimatedWeight({ sport, avgHr, effort, plannedWeight }, zones) {
  if (avgHr) return zoneOf(avgHr, zones);
  if (effort) return zoneOfEffort(effort);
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
