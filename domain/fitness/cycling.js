// Threshold power: the athlete's own figure, and what their rides suggest in its place.
import { daysBetween } from '../calendar.js';

const RECENT_DAYS = 90;
const SHORTEST_S = 5 * 60;
const SUSTAINED_S = 20 * 60;
const WORTH_OFFERING = 0.02;
// No rider has held more for an hour, so a meter that says so is broken.
const MOST_WATTS_PER_KG = 6.5;

// Threshold as a share of the best power over so many seconds or more.
const SHARES = [
  [3600, 1],
  [1800, 0.97],
  [SUSTAINED_S, 0.95],
  [600, 0.89],
  [SHORTEST_S, 0.8],
];

const effortsIn = ({ id, date, powerCurve }) =>
  (powerCurve ?? [])
    .filter(({ durationS }) => durationS >= SHORTEST_S)
    .map(({ durationS, watts }) => {
      const [, share] = SHARES.find(([fromS]) => durationS >= fromS);
      return { id, date, durationS, thresholdW: Math.round(watts * share) };
    });

/**
 * `{ thresholdPowerW, estimatedPowerW, estimatedOn, isEstimateOffered, workoutIds }`, or null with
 * neither power. Only `thresholdPowerW` sets targets and load, and only the athlete changes it. A
 * lower estimate is not offered, since easy riding says nothing of what they could do.
 */
export function cyclingFitness({ workouts, profile, today }) {
  const efforts = workouts
    .filter(({ sport, date }) => sport === 'cycle' && daysBetween(date, today) < RECENT_DAYS)
    .flatMap(effortsIn)
    .filter(
      ({ thresholdW }) => thresholdW > 0 && thresholdW <= MOST_WATTS_PER_KG * profile.weightKg,
    )
    .sort((a, b) => b.thresholdW - a.thresholdW);
  const best = efforts.some(({ durationS }) => durationS >= SUSTAINED_S) ? efforts[0] : null;
  const thresholdPowerW = profile.thresholdPowerW ?? null;
  if (best === null && thresholdPowerW === null) return null;
  return {
    thresholdPowerW,
    estimatedPowerW: best?.thresholdW ?? null,
    estimatedOn: best?.date ?? null,
    isEstimateOffered:
      best !== null && best.thresholdW > (thresholdPowerW ?? 0) * (1 + WORTH_OFFERING),
    workoutIds: best === null ? [] : [best.id],
  };
}
