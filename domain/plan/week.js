// Plans a whole week, choosing how it is sized: by the formula, as a first week, or as a restart.
import { addDays, weekStartOf } from '../calendar.js';
import { holds, isRace } from './days.js';
import { formulaWeek } from './formulaWeek.js';
import { declaredOpening, openingWeek, restartOpening, starterOpening } from './openingWeek.js';
import { repeatingDaysOf } from './weeks.js';

const restart = (situation, weekStart) =>
  openingWeek(situation, weekStart, restartOpening(situation));

/** A first week that is planned again keeps its size, but a starter week follows the calendar. */
function reopened(situation, { opening }) {
  const { budgets, maxSessions } =
    opening.reason.code === 'starter' ? starterOpening(situation) : opening;
  return { ...opening, budgets, maxSessions };
}

function sized(situation, weekStart) {
  const { origin, history, current } = situation;
  if (!origin && !history.isEstablished) {
    const declared = current ? null : declaredOpening(situation);
    return openingWeek(situation, weekStart, declared ?? starterOpening(situation));
  }
  if (origin?.opening && weekStartOf(origin.beginsOn) === weekStart && !history.isNewlyFound) {
    return openingWeek(situation, weekStart, reopened(situation, origin), origin.beginsOn);
  }
  return formulaWeek(situation, weekStart) ?? restart(situation, weekStart);
}

/** What repeats if no later week is approved; null when that is the week itself. */
function repeatsAfter(week, situation, plan) {
  if (week.kind === 'ordinary') return null;
  if (week.kind !== 'first' && situation.origin) return repeatingDaysOf(situation.current);
  // Seen from the Sunday before and with no race, no session has to leave its usual day.
  const today = addDays(week.weekStart, -1);
  return plan({ ...situation, today, race: null }, week.weekStart).days;
}

function finished(plan, situation, weekStart) {
  const planned = plan(situation, weekStart);
  const hasRace = planned.days.some((day) => holds(day, isRace));
  const week = { ...planned, kind: hasRace ? 'race' : planned.kind };
  return {
    ...week,
    isRepeated: false,
    absences: situation.absences,
    usualTime: situation.profile.usualTime ?? null,
    repeats: repeatsAfter(week, situation, plan),
  };
}

export const planWeek = (situation, weekStart) => finished(sized, situation, weekStart);

export const planRestart = (situation, weekStart) => finished(restart, situation, weekStart);
