// What the past says about each weekday: whether it is used or missed, and how much time it has.
import { weekdayOf, WEEKDAYS } from '../../calendar.js';
import { sum } from '../../numbers.js';
import { ENDURANCE_SPORTS } from '../../sports.js';
import { holds, isTraining, roundUp } from '../days.js';
import { THRESHOLDS } from '../thresholds.js';
import { weeksWithTraining } from './loads.js';

const wasMissed = (day) =>
  holds(day, isTraining) &&
  !day.extras.length &&
  day.sessions.every(({ status }) => status === 'missed');

/** The weekdays that were trained on in most of four weeks, the one with the most minutes first. */
export function usualWeekdaysOf(outings) {
  const on = (weekday) => outings.filter(({ date }) => weekdayOf(date) === weekday);
  const minutesOn = (weekday) => sum(on(weekday), ({ minutes }) => minutes);
  return WEEKDAYS.filter(
    (weekday) => weeksWithTraining(on(weekday)) > THRESHOLDS.history.chronicWeeks / 2,
  ).sort((a, b) => minutesOn(b) - minutesOn(a) || b - a);
}

/** For each weekday, how many weeks running its training has been missed. */
export function weeksMissedRunning({ pastDays, today }) {
  const running = WEEKDAYS.map(() => 0);
  for (const day of pastDays.filter(({ date }) => date < today)) {
    const weekday = weekdayOf(day.date);
    running[weekday] = wasMissed(day) ? running[weekday] + 1 : 0;
  }
  return running;
}

/**
 * Minutes for each weekday, for the athlete to confirm: the most that they have trained on it, or
 * on any working day if they never have. The weekend gets no limit. Null without history.
 */
export function suggestedDayLimits({ workouts, history }) {
  const { workdays, stepMin, leastDayMin } = THRESHOLDS.time;
  const longest = WEEKDAYS.map(() => 0);
  for (const { date, durationS } of workouts.filter((one) =>
    ENDURANCE_SPORTS.includes(one.sport),
  )) {
    const weekday = weekdayOf(date);
    longest[weekday] = Math.max(longest[weekday], roundUp(durationS / 60, stepMin));
  }
  const anyWorkday = Math.max(...longest.slice(0, workdays));
  if (!history.isEstablished || !anyWorkday) return null;
  return longest.map((minutes, weekday) =>
    weekday < workdays ? Math.max(leastDayMin, minutes || anyWorkday) : null,
  );
}
