// Estimates the energy of a workout whose source doesn't state it.
import { speedOf } from './metrics.js';

const KCAL_PER_KG_KM = { run: 0.9, walk: 0.5 };
const RESTING_KCAL_PER_KG_HOUR = 1;
const GRAVITY = 9.81;
const BIKE = { massKg: 10, rolling: 0.006, dragKgPerM: 0.24 };

// Muscles turn about a quarter of their fuel into work, so a kilojoule of work costs a kilocalorie.
const kcalFor = (joules) => joules / 1000;

function rideKcal(ride, weightKg) {
  const rollingN = (weightKg + BIKE.massKg) * GRAVITY * BIKE.rolling;
  const dragN = BIKE.dragKgPerM * (speedOf(ride) ?? 0) ** 2;
  return kcalFor((rollingN + dragN) * ride.distanceM);
}

function movingKcal(workout, weightKg) {
  const { sport, distanceM, durationS, ascentM, avgPowerW } = workout;
  if (sport === 'cycle' && avgPowerW) return kcalFor(avgPowerW * durationS);
  if (!distanceM || !durationS) return null;
  const climbing = kcalFor(weightKg * GRAVITY * (ascentM ?? 0));
  if (sport === 'cycle') return rideKcal(workout, weightKg) + climbing;
  if (!KCAL_PER_KG_KM[sport]) return null;
  return (KCAL_PER_KG_KM[sport] * weightKg * distanceM) / 1000 + climbing;
}

/** Null where time alone would make it a guess. */
export function estimateCalories(workout, weightKg) {
  const moving = movingKcal(workout, weightKg);
  const resting = (RESTING_KCAL_PER_KG_HOUR * weightKg * workout.durationS) / 3600;
  return moving === null ? null : Math.round(moving + resting);
}
