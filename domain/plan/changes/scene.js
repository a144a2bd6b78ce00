// The week that a change is made to, and how the changed week is kept.
import { weekdayOf, weekStartOf } from '../../calendar.js';
import { holds, isRace, loadOf } from '../days.js';
import { hardDatesAround } from '../history/hardWork.js';
import { daysDuring, restsOn } from '../inForce/absences.js';
import { matchWeek } from '../inForce/matching.js';
import { repeatingDaysOf } from '../inForce/repeatedWeek.js';
import { racesOf, storedWeek } from '../inForce/weekInForce.js';

/**
 * A scene is `{ situation, surroundings }` with the `week` as stored, the days that are `shown`
 * under its absences, those `matched` with workouts, and `isFree(date)` for a day that may change.
 */
export function sceneOf(situation, weekStart) {
  const { plan, workouts, today } = situation;
  const { id, ...week } = storedWeek(plan, weekStart);
  const shown = daysDuring(plan.absences, week);
  const matched = matchWeek({ ...week, days: shown }, workouts, today);
  const isOpen = (date) => weekStartOf(date) === weekStart && matched.days[weekdayOf(date)].isOpen;
  return {
    situation,
    week,
    shown,
    matched,
    surroundings: {
      isOpen,
      absences: plan.absences,
      races: racesOf(plan),
      hardDates: hardDatesAround(situation, weekStart, { isNextWeekFixed: true }),
    },
    isFree: (date) =>
      isOpen(date) &&
      !holds(week.days[weekdayOf(date)], isRace) &&
      !plan.absences.some((absence) => restsOn(absence, date)),
  };
}

/** What repeats after a changed week stays as it was approved, and dropped load is not given back. */
export function amended({ week }, changed, { mayBeUndone = false } = {}) {
  const lostLoad = mayBeUndone ? 0 : Math.max(0, loadOf(week.days) - loadOf(changed.days));
  return {
    ...changed,
    repeats: repeatingDaysOf(week),
    room: week.room && { ...week.room, forgoneLoad: week.room.forgoneLoad + lostLoad },
  };
}
