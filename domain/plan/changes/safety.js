// Keeps a week within the rules on hard days after its days were changed or cleared.
import { daysBetween, weekdayOf } from '../../calendar.js';
import { sum } from '../../numbers.js';
import {
  dayOf,
  durationOf,
  hardDaysCarried,
  hardMinutesOf,
  holds,
  isHard,
  isKey,
  isLong,
  isTraining,
  trainingOf,
} from '../days.js';
import { daysDuring, restsOn } from '../inForce/absences.js';
import { raceDayOn, weekdaysWithoutHardWork } from '../season/raceWeeks.js';
import { madeEasy, withLessWork } from '../sessions/lighter.js';
import { THRESHOLDS } from '../thresholds.js';
import { dayLimitOf, withDays } from '../week.js';

// Each function here takes the week's `surroundings`: `{ absences, races, isOpen(date), hardDates }`,
// the last being the dates of hard work that was done, or is planned in the weeks on either side.

export const withDay = (week, changed) =>
  withDays(
    week,
    week.days.map((day) => (day.date === changed.date ? changed : day)),
  );

const withSessions = (day, change, code) =>
  dayOf(
    day.date,
    day.sessions.map((session) => (isHard(session) ? change(session) : session)),
    { code },
  );

/** Why `day` of the days in force can't stay as hard as it is, or null. */
function objectionTo(day, days, week, { hardDates, races }) {
  const planned = days.filter((other) => holds(other, isHard)).map(({ date }) => date);
  const dates = [...new Set([...hardDates, ...planned])];
  const isNearRace = weekdaysWithoutHardWork(races, week.weekStart).includes(weekdayOf(day.date));
  if (isNearRace || dates.some((date) => Math.abs(daysBetween(date, day.date)) === 1))
    return 'keptApart';

  const training = trainingOf(days);
  const weekMin = durationOf(training);
  const thisWeeks = dates.filter((date) => date >= week.weekStart && date <= days.at(-1).date);
  if (thisWeeks.length > THRESHOLDS.hard.needs.length) return 'enoughHard';
  if (planned.length > hardDaysCarried(training.length, weekMin)) return 'shortWeek';
  return sum(training, hardMinutesOf) > THRESHOLDS.hard.maxShare * weekMin ? 'lessWork' : null;
}

/** Eases the open hard days that the week can't carry: a moved one first, then from the last. */
export function keptSafe(week, surroundings) {
  const { absences, isOpen } = surroundings;
  const days = daysDuring(absences, week);
  const wasMoved = ({ reason }) => reason.code === 'moved';
  const open = days.filter((day) => isOpen(day.date) && holds(day, isHard)).reverse();
  for (const day of open.sort((a, b) => wasMoved(b) - wasMoved(a))) {
    const code = objectionTo(day, days, week, surroundings);
    if (code === null) continue;
    const ease = (session) => {
      if (code === 'lessWork')
        return withLessWork(session, THRESHOLDS.change.easierShare, week.paces);
      return isLong(session)
        ? withLessWork(session, 0, week.paces)
        : madeEasy(session, Infinity, week.paces);
    };
    return keptSafe(withDay(week, withSessions(day, ease, code)), surroundings);
  }
  return week;
}

export const swapped = (week, first, second) =>
  withDays(
    week,
    week.days.map((day) => {
      const source = day.date === first.date ? second : day.date === second.date && first;
      if (!source) return day;
      const reason = source.sessions.length
        ? { code: 'moved', weekday: weekdayOf(source.date) }
        : { code: 'usual' };
      return dayOf(day.date, source.sessions, reason);
    }),
  );

/**
 * Before the long or hard session of `date` is dropped, it takes the nearest easier day on which it
 * stays whole. `takesRestDay` lets it take a day with no session too.
 */
export function withKeySessionSaved(week, date, surroundings, { takesRestDay }) {
  const { absences, races, isOpen } = surroundings;
  const others = absences.filter((absence) => absence.kind !== 'away' || !restsOn(absence, date));
  const day = daysDuring(others, week)[weekdayOf(date)];
  if (!holds(day, isKey) || !isOpen(date)) return week;
  const isBeside = (a, b) => Math.abs(daysBetween(a.date, b.date)) === 1;
  const isCrowded = (to) =>
    week.days.some((other) => other !== day && holds(other, isKey) && isBeside(other, to));
  const costOf = (to) => Math.abs(daysBetween(to.date, date)) + (isCrowded(to) ? 7 : 0);

  const candidates = week.days
    .filter((to) => isOpen(to.date) && !holds(to, isKey) && raceDayOn(to.date, races) === null)
    .filter((to) => takesRestDay || holds(to, isTraining))
    .filter((to) => durationOf(day.sessions) <= dayLimitOf(week, weekdayOf(to.date)))
    .sort((a, b) => costOf(a) - costOf(b));
  for (const to of candidates) {
    const moved = withDay(swapped(week, day, to), dayOf(date, [], { code: 'usual' }));
    const landed = daysDuring(absences, keptSafe(moved, surroundings))[weekdayOf(to.date)];
    if (landed.sessions === day.sessions) return moved;
  }
  return week;
}

/** Fits a week to its absences. A trip's key sessions are saved, but illness and pain need their rest. */
export function aroundAbsences(week, surroundings) {
  const trips = surroundings.absences.filter(({ kind }) => kind === 'away');
  const lost = week.days
    .filter((day) => trips.some((trip) => restsOn(trip, day.date)))
    .sort((a, b) => holds(b, isLong) - holds(a, isLong));
  const saved = lost.reduce(
    (left, { date }) => withKeySessionSaved(left, date, surroundings, { takesRestDay: true }),
    week,
  );
  return keptSafe(saved, surroundings);
}
