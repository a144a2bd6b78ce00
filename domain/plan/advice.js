// The one piece of advice that a proposal carries, and the offers that stand beside a week.
import { sum } from '../numbers.js';
import { isHard, loadOf, minutesOf, trainingOf } from './days.js';
import { formulaWeek, isSpike } from './formulaWeek.js';
import { totalOf } from './minutes.js';
import { restartOpening, starterOpening } from './openingWeek.js';
import { raisedLimit, weeklyLimitOf } from './schedule.js';
import { THRESHOLDS } from './thresholds.js';
import { mondayAfter, repeatingDaysOf } from './weeks.js';

const isLightOnPurpose = ({ kind }) => ['taper', 'race', 'recovery'].includes(kind);

/** A week that trades a few easy minutes for harder ones is not smaller. */
function isSmaller(days, others) {
  const isHarder = trainingOf(days).some(isHard) && loadOf(days) >= loadOf(others);
  return minutesOf(days) < minutesOf(others) && !isHarder;
}

/** Whether what the athlete has lately done still supports these days. */
function isWithinReach(days, history) {
  const { timesChronicMin, timesLongest } = THRESHOLDS.keep;
  const sessions = trainingOf(days);
  const sports = [...new Set(sessions.map(({ sport }) => history.sports[sport]))];
  return (
    !history.daysOff &&
    minutesOf(days) <= timesChronicMin * sum(sports, ({ chronicMin }) => chronicMin) &&
    sessions.every((one) => one.durationMin <= timesLongest * history.sports[one.sport].longestMin)
  );
}

export const isOutOfDate = (week, history) =>
  week.isRepeated && !isWithinReach(repeatingDaysOf(week), history);

/** `week` is what the formula gives, or null when it can't fill a session. */
export function canStartAgain(situation, week) {
  if (!week || situation.history.daysOff) return true;

  return (
    !isLightOnPurpose(week) && minutesOf(week.days) < totalOf(starterOpening(situation).budgets)
  );
}

/** The formula shrinks anyone who misses a little, so keeping the current week can be wiser. */
function isBetterKept({ current, origin, history, profile }, week) {
  if (!origin || isLightOnPurpose(week) || isSpike(history)) return false;
  const kept = repeatingDaysOf(current);

  return (
    isSmaller(week.days, kept) &&
    (!isLightOnPurpose(current) || isSmaller(week.days, current.days)) &&
    minutesOf(kept) <= weeklyLimitOf(profile, origin.startingMin) &&
    isWithinReach(kept, history)
  );
}

export function adviceFor(situation, week, { canKeep, offersRestart }) {
  if (canKeep && isBetterKept(situation, week)) {
    const keptMin = minutesOf(repeatingDaysOf(situation.current));
    return { code: 'keep', keptMin, plannedMin: minutesOf(week.days) };
  }
  return { code: offersRestart ? 'startAgain' : 'approve' };
}

export const restartOffer = (date) => ({
  kind: 'startAgain',
  request: { kind: 'startAgain', date },
});

/** An offer to raise the weekly time limit, if it held `week` back and is still in force. */
export function limitOffers(profile, week) {
  const limitMin = week.figures?.limits.find(({ code }) => code === 'weeklyTime')?.limitMin;
  if (limitMin !== weeklyLimitOf(profile, week.origin.startingMin)) return [];
  const weeklyLimitMin = raisedLimit(limitMin);
  return weeklyLimitMin > limitMin ? [{ kind: 'raiseLimit', limitMin, weeklyLimitMin }] : [];
}

/** Whether this week is already a fresh start, and as big as starting again would make it. */
function hasJustStarted(situation) {
  const { kind, origin } = situation.current;
  const opening = kind === 'first' && origin.opening;
  return opening && totalOf(opening.budgets) >= totalOf(restartOpening(situation).budgets);
}

/** What This Week offers beside the plan. */
export function offersFor(situation) {
  const { current, profile, weeks, today } = situation;
  if (!current) return [];

  const offersRestart =
    situation.origin &&
    !hasJustStarted(situation) &&
    canStartAgain(situation, formulaWeek(situation, mondayAfter(today)));
  return [
    ...(current.isRepeated ? [{ kind: 'update', request: { kind: 'update' } }] : []),
    ...(offersRestart ? [restartOffer(today)] : []),
    ...limitOffers(profile, weeks.at(-1).weekStart > today ? weeks.at(-1) : current),
  ];
}
