// Pace at an easy heart rate. Going faster for the same beats is the plainest sign of fitness.
import { roundTo, sum } from '../numbers.js';
import { ENDURANCE_SPORTS } from '../sports.js';
import { zoneOf } from '../zones.js';

const MIN_DURATION_S = 15 * 60;
const MIN_EASY_SHARE = 0.8;
const COMPARED_WEEKS = 3;

export const easyShareOf = (zoneSeconds) => (zoneSeconds[0] + zoneSeconds[1]) / sum(zoneSeconds);

// Intervals can average an easy rate too, so the time in zones decides wherever it is known.
function isEasy({ durationS, distanceM, avgHr, zoneSeconds }, zones) {
  if (!avgHr || !distanceM || durationS < MIN_DURATION_S) return false;
  if (!zoneSeconds) return zoneOf(avgHr, zones) <= 2;
  return easyShareOf(zoneSeconds) >= MIN_EASY_SHARE;
}

function averageOf(weeks) {
  const workouts = weeks.flatMap((week) => week.workouts);
  const durationS = sum(workouts, (workout) => workout.durationS);
  return {
    speedMps: roundTo(sum(workouts, (workout) => workout.distanceM) / durationS, 4),
    avgHr: Math.round(sum(workouts, (workout) => workout.avgHr * workout.durationS) / durationS),
  };
}

/** For each sport with easy workouts: every week's average, and the first weeks' beside the last. */
export const easyPaces = (allWeeks, zones) =>
  ENDURANCE_SPORTS.flatMap((sport) => {
    const counts = (workout) => workout.sport === sport && isEasy(workout, zones);
    const weeks = allWeeks
      .map((week) => ({ ...week, workouts: week.workouts.filter(counts) }))
      .filter((week) => week.workouts.length);
    if (!weeks.length) return [];

    const compared = Math.min(COMPARED_WEEKS, Math.floor(weeks.length / 2));
    return {
      sport,
      weeks: weeks.map((week) => ({ weekStart: week.weekStart, ...averageOf([week]) })),
      earlier: compared ? averageOf(weeks.slice(0, compared)) : null,
      lately: averageOf(weeks.slice(-compared)),
    };
  });
