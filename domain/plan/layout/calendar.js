// The days and the time that an athlete has for training in a given week.
import { datesFrom, daysBetween, WEEKDAYS } from '../../calendar.js';
import { durationOf, holds, isRace, minutesOf, shortestOf, trainingOf } from '../days.js';
import { hardDatesAround } from '../history/hardWork.js';
import { weeksMissedRunning } from '../history/weekdays.js';
import { raceDayOn, weekdaysWithoutHardWork } from '../season/raceWeeks.js';
import { dayLimitOf } from '../week.js';

const SATURDAY = 5;
const DEFAULT_WEEKDAYS = {
  2: [2, 5],
  3: [1, 3, 5],
  4: [0, 2, 3, 5],
  5: [0, 1, 2, 3, 5],
  6: [0, 1, 2, 3, 5, 6],
  7: WEEKDAYS,
};

const wantedLongDayOf = ({ profile, history }) =>
  profile.longDay ?? history.usualWeekdays[0] ?? SATURDAY;

/** The weekdays that the athlete named, or else their usual ones and well-spaced others, if they have time. */
export function trainingWeekdaysOf(situation) {
  const { profile, sports, history } = situation;
  const { weekdays, daysPerWeek } = profile;
  const longDay = wantedLongDayOf(situation);
  const hasTime = (day) => dayLimitOf(profile, day) >= Math.max(...sports.map(shortestOf));
  const shift = longDay - SATURDAY + 7;
  const spaced = DEFAULT_WEEKDAYS[daysPerWeek].map((day) => (day + shift) % 7);
  const days = (
    weekdays ?? [...new Set([longDay, ...history.usualWeekdays, ...spaced, ...WEEKDAYS])]
  ).filter(hasTime);
  return days.slice(0, daysPerWeek).sort();
}

/** Whether these days keep to the athlete's sport, weekdays and time. */
export function fitsCalendar(situation, days) {
  const { profile, sports } = situation;
  const chosen = trainingWeekdaysOf(situation);
  const fits = (day, weekday) =>
    !day.sessions.length ||
    holds(day, isRace) ||
    (chosen.includes(weekday) && durationOf(day.sessions) <= dayLimitOf(profile, weekday));
  return (
    days.every(fits) &&
    trainingOf(days).every(({ sport }) => sports.includes(sport)) &&
    minutesOf(days) <= (profile.weeklyLimitMin ?? Infinity)
  );
}

/** The chosen one, or else the day with the most time: of equals the usual one, Saturday or the last. */
function longDayOf(situation, weekdays) {
  const { profile } = situation;
  if (weekdays.includes(profile.longDay)) return profile.longDay;
  const mostMin = Math.max(...weekdays.map((day) => dayLimitOf(profile, day)));
  const roomiest = weekdays.filter((day) => dayLimitOf(profile, day) === mostMin);
  return (
    [wantedLongDayOf(situation), SATURDAY].find((day) => roomiest.includes(day)) ?? roomiest.at(-1)
  );
}

/**
 * A calendar is:
 *   dates, raceDays     the week's dates, and for each the day that a race makes of it, or null
 *   chosen, weekdays    the athlete's training days, and those of them that races leave
 *   longDay, noHardOn   where the long session goes, and where no hard one can
 *   limitsMin, weeksMissed   for each weekday
 */
export function calendarFor(situation, { weekStart, races, weeksLeft }) {
  const { profile } = situation;
  const dates = datesFrom(weekStart, 7);
  const raceDays = dates.map((date) => raceDayOn(date, races));
  const chosen = trainingWeekdaysOf(situation);
  const weekdays = chosen.filter((day) => raceDays[day] === null);
  const hardDays = hardDatesAround(situation, weekStart, { isNextWeekFixed: false }).map((date) =>
    daysBetween(weekStart, date),
  );
  return {
    dates,
    raceDays,
    chosen,
    weekdays,
    // The week that ends in a race has its longest session first.
    longDay: weeksLeft === 0 ? weekdays[0] : longDayOf(situation, chosen),
    noHardOn: [
      ...weekdaysWithoutHardWork(races, weekStart),
      ...WEEKDAYS.filter((day) => hardDays.some((hard) => Math.abs(hard - day) <= 1)),
    ],
    limitsMin: WEEKDAYS.map((day) => dayLimitOf(profile, day)),
    weeksMissed: weeksMissedRunning(situation),
  };
}
