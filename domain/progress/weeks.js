// Workouts added up by week and by sport.
import { addDays, daysBetween, weekStartOf } from '../calendar.js';
import { roundTo, sum } from '../numbers.js';
import { WORKOUT_SPORTS } from '../sports.js';
import { ZONE_INDEXES } from '../zones.js';

export const PERIODS_IN_WEEKS = [12, 26];

/** The Monday that begins a period ending with today's week. */
export const periodStart = (today, weekCount) => addDays(weekStartOf(today), -7 * (weekCount - 1));

/** Every week of a period with its workouts, empty weeks included. */
export function groupByWeek(workouts, firstWeekStart, weekCount) {
  const weeks = Array.from({ length: weekCount }, (_, index) => ({
    weekStart: addDays(firstWeekStart, 7 * index),
    workouts: [],
  }));
  for (const workout of workouts) {
    weeks[Math.floor(daysBetween(firstWeekStart, workout.date) / 7)]?.workouts.push(workout);
  }
  return weeks;
}

const totalsOf = (workouts) => ({
  count: workouts.length,
  load: roundTo(
    sum(workouts, (workout) => workout.load),
    1,
  ),
  isLoadEstimated: workouts.some((workout) => workout.isLoadEstimated),
  durationS: sum(workouts, (workout) => workout.durationS),
  distanceM: sum(workouts, (workout) => workout.distanceM ?? 0),
});

export const summariseWeek = ({ weekStart, workouts }) => ({
  weekStart,
  ...totalsOf(workouts),
  sports: WORKOUT_SPORTS.map((sport) => ({
    sport,
    ...totalsOf(workouts.filter((workout) => workout.sport === sport)),
  })).filter(({ count }) => count > 0),
});

/** A summarised week's totals in one sport. */
export const totalsIn = (week, sport) =>
  week.sports.find((totals) => totals.sport === sport) ?? totalsOf([]);

/** Null when none of the workouts measured heart rate. */
export function timeInZones(workouts) {
  const measured = workouts.filter((workout) => workout.zoneSeconds?.some(Boolean));
  if (!measured.length) return null;
  return ZONE_INDEXES.map((zone) => sum(measured, (workout) => workout.zoneSeconds[zone - 1]));
}
