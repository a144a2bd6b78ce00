// The one answer to "what is planned on this date?".
import { addDays, weekStartOf } from '../../calendar.js';
import { aroundAbsences } from '../changes/safety.js';
import { holds, isHard } from '../days.js';
import { withDays } from '../week.js';
import { daysDuring } from './absences.js';
import { repeatedWeek } from './repeatedWeek.js';

export const mondayAfter = (date) => addDays(weekStartOf(date), 7);

export const racesOf = ({ pastRaces, race }) => (race === null ? pastRaces : [...pastRaces, race]);

export const approvedWeek = ({ weeks }, weekStart) =>
  weeks.find((week) => week.weekStart === weekStart) ?? null;

/** The week as it is stored, or as it would be once changed: absences have not cleared it yet. */
export function storedWeek(plan, date) {
  const weekStart = weekStartOf(date);
  const latest = plan.weeks.filter((week) => week.weekStart <= weekStart).at(-1) ?? null;
  if (latest === null || latest.weekStart === weekStart) return latest;

  // A race that is set during a week reaches that week only through a proposal.
  const races = racesOf(plan).filter(({ setOn }) => setOn < weekStart);
  const sunday = latest.days.at(-1);
  return aroundAbsences(repeatedWeek(latest, weekStart, races), {
    races,
    absences: plan.absences,
    isOpen: () => true,
    hardDates: holds(sunday, isHard) ? [sunday.date] : [],
  });
}

export const underAbsences = (week, absences) => withDays(week, daysDuring(absences, week));

/**
 * A plan is `{ weeks, absences, race, pastRaces }`: the approved weeks, oldest first, and the facts
 * that stand beside them. Null before the first week.
 */
export function weekInForce(plan, date) {
  const week = storedWeek(plan, date);
  return week && underAbsences(week, plan.absences);
}

/** The plan once a proposal's `effects` are approved. */
export const planAfter = (plan, { weeks, absences }) => ({
  ...plan,
  absences: absences ?? plan.absences,
  weeks: [...plan.weeks.filter((old) => !approvedWeek({ weeks }, old.weekStart)), ...weeks].sort(
    (a, b) => (a.weekStart < b.weekStart ? -1 : 1),
  ),
});
