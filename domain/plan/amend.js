// Fits a week to what has happened since it was sized, keeping its figures true to its days.
import { roundTo } from '../numbers.js';
import { dayDuring, eased } from './changes.js';
import { withRestExplained } from './dayReasons.js';
import { holds, isHard, isSameTraining, loadOf, minutesOf, plannedIn, trainingOf } from './days.js';
import { targetOf } from './formulaWeek.js';
import { canCarry } from './intensity.js';
import { remainderOf } from './remainder.js';
import { THRESHOLDS } from './thresholds.js';
import { matchWeek, repeatingDaysOf } from './weeks.js';

export const isUnchanged = (days, old) =>
  days.every((day, at) => isSameTraining(day, old.days[at]));

const limitedBy = (code, figures) => ({
  ...figures,
  limits: [...figures.limits.filter((limit) => limit.code !== code), { code }],
});

/** The week in force with `changes`. What repeats after it stays as it was approved. */
export function amended({ history, today }, { id, ...week }, changes) {
  const days = withRestExplained(changes.days ?? week.days, week.days).map((day, at) =>
    day.date < today ? week.days[at] : day,
  );
  // A repeated week was not sized by the formula, so its own load is its target.
  const before = week.figures ?? {
    ...targetOf(history),
    factor: null,
    targetLoad: loadOf(week.days),
    ...plannedIn(week.days),
    limits: [],
  };
  const figures = {
    ...before,
    plannedLoad: roundTo(before.plannedLoad - loadOf(week.days) + loadOf(days), 2),
    plannedMin: before.plannedMin - minutesOf(week.days) + minutesOf(days),
  };
  const isLighter = figures.plannedLoad < before.plannedLoad;
  return {
    ...week,
    ...changes,
    days,
    figures: isLighter ? limitedBy('eased', figures) : figures,
    repeats: repeatingDaysOf(week),
  };
}

/** A newly planned week, for the days that are left of the one under way. */
export function underWay(situation, old, planned, isRestart) {
  const { current, today } = situation;
  const days = remainderOf(situation, old, planned, { isRestart });
  const figures = {
    ...planned.figures,
    ...plannedIn(days.filter((_, at) => current.days[at].isOpen)),
  };
  const isPart = figures.plannedLoad < planned.figures.plannedLoad;
  return {
    ...planned,
    days,
    figures: isPart ? limitedBy('daysLeft', figures) : figures,
    beginsOn: isRestart ? today : current.beginsOn,
    repeats: repeatingDaysOf(planned),
  };
}

function carriesItsHardDays(days) {
  const sessions = trainingOf(days);
  const needs = THRESHOLDS.hard.needs[sessions.filter(isHard).length - 1];
  return Boolean(needs) && canCarry({ needs }, sessions.length, minutesOf(days));
}

/** A newly planned week with its days of illness and travel cleared, and the absences that did so. */
export function aroundAbsences(situation, week) {
  const { workouts, today, absences } = situation;
  const { days: matched } = matchWeek(week, workouts, today);
  const clear = (days, absence) =>
    days.map((day, at) => (matched[at].isOpen ? dayDuring(absence, day, situation) : day));
  const felt = absences.filter((absence) => !isUnchanged(clear(week.days, absence), week));
  if (!felt.length) return { felt, week };

  const left = felt.reduce(clear, week.days);
  const days = left.map((day, at) =>
    matched[at].isOpen && holds(day, isHard) && !carriesItsHardDays(left)
      ? eased(day, 1, { code: 'shortWeek' }, situation)
      : day,
  );
  return { felt, week: amended(situation, week, { days }) };
}
