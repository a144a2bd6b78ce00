// What is offered beside a week or a proposal. An offer is `{ kind, request?, ...figures }`.
import { addDays, daysBetween } from '../../calendar.js';
import { durationOf, isTraining, roundUp } from '../days.js';
import { suggestedDayLimits, weeksMissedRunning } from '../history/weekdays.js';
import { restsOn } from '../inForce/absences.js';
import { repeatingDaysOf } from '../inForce/repeatedWeek.js';
import { approvedWeek, mondayAfter } from '../inForce/weekInForce.js';
import { trainingWeekdaysOf } from '../layout/calendar.js';
import { THRESHOLDS } from '../thresholds.js';
import { isComebackOnOffer } from './advice.js';

const LEAST_DAYS = 2;

export const requestOffer = (kind, fields) => ({ kind, ...fields, request: { kind, ...fields } });

/** The settings of the same athlete without one of their weekdays; null if it can't go. */
export function settingsWithout(situation, weekday) {
  const chosen = trainingWeekdaysOf(situation);
  const weekdays = chosen.filter((day) => day !== weekday);
  if (weekdays.length === chosen.length || weekdays.length < LEAST_DAYS) return null;
  const { longDay } = situation.profile;
  return {
    weekdays,
    daysPerWeek: weekdays.length,
    longDay: weekdays.includes(longDay) ? longDay : null,
  };
}

/** For one weekday that keeps being missed while others are done. */
export function dropDayOffers(situation) {
  const missed = weeksMissedRunning(situation);
  const weekday = missed.indexOf(Math.max(...missed));
  const isHabit = missed[weekday] >= THRESHOLDS.history.missedWeeksToDropDay;
  const canGo =
    isHabit && situation.history.recentBreak === null && settingsWithout(situation, weekday);
  return canGo ? [requestOffer('dropDay', { weekday })] : [];
}

/** To raise the weekly limit that held `week` back, or to say how much time each day has. */
export function timeOffers(situation, week) {
  const { weeklyLimitMin: limitMin, dayLimitsMin } = situation.profile;
  const { raiseBy, stepMin, maxWeekMin } = THRESHOLDS.time;
  const suggested = dayLimitsMin ? null : suggestedDayLimits(situation);
  const outgrows = ({ sessions }, weekday) =>
    durationOf(sessions.filter(isTraining)) > (suggested[weekday] ?? Infinity);
  const isHeld = week.figures?.limits.some(
    (limit) => limit.code === 'weeklyTime' && limit.limitMin === limitMin,
  );
  return [
    ...(suggested !== null && week.days.some(outgrows) ? [{ kind: 'dayLimits' }] : []),
    ...(isHeld && limitMin < maxWeekMin
      ? [
          {
            kind: 'raiseLimit',
            limitMin,
            weeklyLimitMin: Math.min(maxWeekMin, roundUp(limitMin * raiseBy, stepMin)),
          },
        ]
      : []),
  ];
}

function checkInOffers({ plan, today }) {
  const { checkInDays, professionalAfterDays } = THRESHOLDS.pain;
  return plan.absences
    .filter(
      ({ toDate, checkedOn }) => toDate === null && daysBetween(checkedOn, today) >= checkInDays,
    )
    .map(({ since }) => ({
      kind: 'checkIn',
      date: since,
      context: daysBetween(since, today) >= professionalAfterDays ? 'long' : null,
    }));
}

/** After a break that no comeback answers yet, or for a week that the formula made smaller than the starter. */
function comebackOffers(situation) {
  const {
    history: { recentBreak },
    current,
    plan,
    today,
  } = situation;
  const answers = ({ progress: { comeback } }) =>
    comeback !== null && comeback.lastOn >= (recentBreak?.lastOn ?? comeback.lastOn);
  if (
    plan.absences.some((absence) => restsOn(absence, today)) ||
    [current, plan.weeks.at(-1)].some(answers)
  )
    return [];
  const wholeWeek = { ...current, days: repeatingDaysOf(current) };
  const isCalledFor = recentBreak !== null || Boolean(current.figures?.factor);
  return isCalledFor && isComebackOnOffer(situation, wholeWeek) ? [requestOffer('startAgain')] : [];
}

function nextGoalOffers({ current, profile, race, today }) {
  const { stage, ladderEndedOn } = current.progress;
  const isFresh =
    ladderEndedOn !== null && today < addDays(ladderEndedOn, 7 * THRESHOLDS.history.chronicWeeks);
  const hasNoOtherGoal = profile.goal === 'startRunning' || (!profile.goal && isFresh);
  return stage === null && ladderEndedOn !== null && race === null && hasNoOtherGoal
    ? [{ kind: 'nextGoal' }]
    : [];
}

/** What This Week offers, the most pressing first. */
export function offersFor(situation) {
  const { current, plan, today } = situation;
  if (current === null) return [];
  return [
    ...checkInOffers(situation),
    ...comebackOffers(situation),
    ...(current.isRepeated ? [requestOffer('update')] : []),
    ...dropDayOffers(situation),
    ...nextGoalOffers(situation),
    ...timeOffers(situation, approvedWeek(plan, mondayAfter(today)) ?? current),
  ];
}
