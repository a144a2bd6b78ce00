// The hard work that an athlete has done or has planned, which spaces and sizes what comes next.
import { addDays, daysBetween, WEEKDAYS, weekStartOf } from '../calendar.js';
import { sum } from '../numbers.js';
import { hardMinutesOf, holds, isHard, trainingOf } from './days.js';
import { THRESHOLDS } from './thresholds.js';
import { weekAt } from './weeks.js';

const RULES = THRESHOLDS.hard;
const { chronicWeeks, maxEasyPrice } = THRESHOLDS.history;

/** Minutes in zones 4 and 5. Without samples, half of a workout that averaged that high. */
function fastMinutesOf({ zoneSeconds, load, durationS }) {
  if (zoneSeconds) return sum(zoneSeconds.slice(3)) / 60;
  const minutes = durationS / 60;
  return load > maxEasyPrice * minutes ? minutes / 2 : 0;
}

const wasHard = (workout, { hardIds }) =>
  hardIds.has(workout.id) ||
  fastMinutesOf(workout) >= RULES.workoutFastMin ||
  workout.load > (RULES.workoutPrice * workout.durationS) / 60;

/** The dates of hard work already done, and of hard sessions still planned in other weeks. */
export function hardDatesAround({ workouts, history, weeks, today }, weekStart) {
  const sunday = addDays(weekStart, -1);
  const done = workouts.filter((workout) => workout.date >= sunday && wasHard(workout, history));
  const planned = [weekAt(weeks, today), weeks.at(-1)]
    .filter((week) => week && week.weekStart !== weekStart)
    .flatMap(({ days }) => days.filter((day) => day.date >= today && holds(day, isHard)));
  return [...new Set([...done, ...planned].map(({ date }) => date))];
}

/** The weekdays that can't be hard, and how many more hard days the week can take. */
export function hardRoomIn(situation, weekStart) {
  const hard = hardDatesAround(situation, weekStart).map((date) => daysBetween(weekStart, date));
  const raceDay = situation.race ? daysBetween(weekStart, situation.race.date) : Infinity;
  const isTooClose = (day) =>
    Math.abs(raceDay - day) <= THRESHOLDS.race.easyDaysBefore ||
    hard.some((other) => Math.abs(other - day) <= 1);
  return {
    noHardOn: WEEKDAYS.filter(isTooClose),
    maxHardDays: RULES.needs.length - hard.filter((day) => WEEKDAYS.includes(day)).length,
  };
}

/** The most planned hard minutes done in any recent week, and the weekly average off the plan. */
export function recentHardMinutes({ pastDays, workouts, history, sports }, weekStart) {
  const byWeek = {};
  for (const day of pastDays.filter(({ date }) => date < weekStart)) {
    const done = trainingOf([day]).filter(({ status }) => status === 'done');
    const minutes = sum(done, hardMinutesOf);
    if (minutes) byWeek[weekStartOf(day.date)] = (byWeek[weekStartOf(day.date)] ?? 0) + minutes;
  }
  const since = addDays(history.end, -7 * chronicWeeks);
  const unplanned = workouts.filter(
    ({ id, sport, date }) => date > since && sports.includes(sport) && !history.hardIds.has(id),
  );
  return {
    planned: Math.round(Math.max(0, ...Object.values(byWeek))),
    measured: sum(unplanned, fastMinutesOf) / chronicWeeks,
  };
}
