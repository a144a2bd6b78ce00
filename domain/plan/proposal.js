// The planner's front door: answers a request with a proposal. Nothing here changes the plan.
import { addDays, weekStartOf } from '../calendar.js';
import { roundTo, sum } from '../numbers.js';
import { adviceFor, canStartAgain, limitOffers, restartOffer } from './advice.js';
import { CHANGES } from './changes.js';
import { isSameTraining, loadOf, minutesOf, plannedIn, trainingOf } from './days.js';
import { formulaWeek, isSpike, targetOf } from './formulaWeek.js';
import { remainderOf } from './remainder.js';
import { THRESHOLDS } from './thresholds.js';
import { planRestart, planWeek } from './week.js';
import { matchWeek, mondayAfter, repeatingDaysOf, weekAt } from './weeks.js';

/** Requests that plan a week afresh because something about the athlete changed. */
const CAUSES = ['calendar', 'race', 'history'];

function recentWeeksOf({ workouts }, weekStart) {
  const { chronicWeeks } = THRESHOLDS.history;
  return Array.from({ length: chronicWeeks }, (_, index) => {
    const from = addDays(weekStart, 7 * (index - chronicWeeks));
    const until = addDays(from, 7);
    const own = workouts.filter(({ date }) => date >= from && date < until);
    return { weekStart: from, load: roundTo(sum(own.map(({ load }) => load ?? 0)), 2) };
  });
}

function proposalOf(situation, kind, week, details) {
  const { weeks, today } = situation;
  const { weekStart } = week;
  const old = weeks.find((one) => one.weekStart === weekStart) ?? weekAt(weeks, today);
  return {
    kind,
    week,
    weekStart,
    expiresOn: weekStart > today ? weekStart : addDays(today, 1),
    old: old && { id: old.id, days: old.days, usualTime: old.usualTime },
    recentWeeks: recentWeeksOf(situation, weekStart),
    advice: { code: 'approve' },
    offers: [],
    ...details,
  };
}

const isUnchanged = (days, old) => days.every((day, at) => isSameTraining(day, old.days[at]));

const limitedBy = (code, figures) => ({
  ...figures,
  limits: [...figures.limits.filter((limit) => limit.code !== code), { code }],
});

/** The week in force with `changes`. What repeats after it stays as it was approved. */
function amended({ history }, { id, ...week }, changes) {
  const { days = week.days } = changes;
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
    figures: isLighter ? limitedBy('eased', figures) : figures,
    repeats: repeatingDaysOf(week),
  };
}

function proposeChange(situation, request, weekStart) {
  const { weeks, workouts, today } = situation;
  const old = weekAt(weeks, weekStart);
  if (weekStart > today && !weeks.includes(old)) return { refusal: 'dayClosed' };
  const current = matchWeek(old, workouts, today);
  const { days, reasons, refusal } = CHANGES[request.kind](
    { ...situation, current },
    old.days,
    request,
  );
  if (refusal || isUnchanged(days, old)) return { refusal: refusal ?? 'nothingToChange' };
  return proposalOf(situation, request.kind, amended(situation, old, { days }), { reasons });
}

function proposeTime(situation, weekStart) {
  const old = weekAt(situation.weeks, weekStart);
  const usualTime = situation.profile.usualTime ?? null;
  if (usualTime === old.usualTime) return { refusal: 'nothingToChange' };
  const reasons = [{ code: usualTime ? 'time' : 'noUsualTime', usualTime }];
  return proposalOf(situation, 'time', amended(situation, old, { usualTime }), { reasons });
}

function missedReasons({ current }) {
  const count = trainingOf(current?.days ?? []).filter(({ status }) => status === 'missed').length;
  return count ? [{ code: 'missed', count }] : [];
}

/** A newly planned week, for the days that are left of the one under way. */
function underWay(situation, old, planned, isRestart) {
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

function proposeWeek(situation, kind, planned) {
  const { current, profile, weeks, today, countsFrom } = situation;
  const isRestart = planned.origin.countsFrom !== countsFrom;
  const old = planned.weekStart === current?.weekStart && weekAt(weeks, today);
  const week = old ? underWay(situation, old, planned, isRestart) : planned;
  const isSame = old && isUnchanged(week.days, old) && week.usualTime === old.usualTime;
  if (isSame && CAUSES.includes(kind)) return { refusal: 'nothingToChange' };

  const isByFormula = planned.figures.factor !== null;
  const offersRestart = isByFormula && canStartAgain(situation, planned);
  const canKeep = kind === 'nextWeek' || (kind === 'update' && current?.isRepeated);
  return proposalOf(situation, isRestart ? 'startAgain' : kind, week, {
    reasons: [
      ...(CAUSES.includes(kind) ? [{ code: kind }] : []),
      ...planned.reasons,
      ...(isByFormula ? missedReasons(situation) : []),
    ],
    advice: adviceFor(situation, planned, { canKeep, offersRestart }),
    offers: [
      ...(offersRestart ? [restartOffer(planned.weekStart)] : []),
      ...limitOffers(profile, planned),
    ],
  });
}

/**
 * A proposal, or `{ refusal }` with the reason why there is none. `request.date` names the week
 * to plan; without one it is this week, and next week for the kind 'nextWeek'.
 */
export function propose(situation, request) {
  const { kind, date } = request;
  const { current, today } = situation;
  const thisWeek = weekStartOf(today);
  const nextWeek = mondayAfter(today);
  const weekStart = kind === 'nextWeek' || date >= nextWeek ? nextWeek : thisWeek;

  if (!current && weekStart === thisWeek && kind !== 'first') return { refusal: 'noPlan' };
  if (kind in CHANGES) return proposeChange(situation, request, weekStart);
  if (kind === 'time') return proposeTime(situation, weekStart);
  if (kind !== 'startAgain') return proposeWeek(situation, kind, planWeek(situation, weekStart));
  if (!canStartAgain(situation, formulaWeek(situation, nextWeek))) {
    return { refusal: 'startAgainNotNeeded' };
  }
  return proposeWeek(situation, kind, planRestart(situation, weekStart));
}

/** Whether a week that was decided ahead of time rests on facts that no longer hold. */
export const isOvertaken = ({ history, current }, week) =>
  isSpike(week.figures) !== isSpike(history) || week.origin.beginsOn < current?.origin.beginsOn;
