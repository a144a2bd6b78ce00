// The planner's front door: answers a request with a proposal. Nothing here changes the plan.
import { addDays, weekStartOf } from '../calendar.js';
import { roundTo, sum } from '../numbers.js';
import { absenceOf, absenceReason, absencesIn } from './absences.js';
import { adviceFor, canStartAgain, limitOffers, restartOffer } from './advice.js';
import { amended, aroundAbsences, isUnchanged, underWay } from './amend.js';
import { CHANGES } from './changes.js';
import { trainingOf } from './days.js';
import { formulaWeek, isSpike } from './formulaWeek.js';
import { THRESHOLDS } from './thresholds.js';
import { planRestart, planWeek } from './week.js';
import { matchWeek, mondayAfter, weekAt } from './weeks.js';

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

function proposeChange(situation, request, weekStart) {
  const { weeks, workouts, today } = situation;
  const old = weekAt(weeks, weekStart);
  if (weekStart > today && !weeks.includes(old)) return { refusal: 'dayClosed' };
  const current = matchWeek(old, workouts, today);
  const change = CHANGES[request.kind];
  const { refusal, reasons, ...changes } = change({ ...situation, current }, old.days, request);
  if (refusal || isUnchanged(changes.days, old)) return { refusal: refusal ?? 'nothingToChange' };
  return proposalOf(situation, request.kind, amended(situation, old, changes), { reasons });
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

function proposeWeek(situation, kind, planned) {
  const { current, profile, weeks, today, countsFrom } = situation;
  const isRestart = planned.origin.countsFrom !== countsFrom;
  const old = planned.weekStart === current?.weekStart && weekAt(weeks, today);
  const whole = old ? underWay(situation, old, planned, isRestart) : planned;
  const { week, felt } = aroundAbsences(situation, whole);
  const isSame = old && isUnchanged(week.days, old) && week.usualTime === old.usualTime;
  if (isSame && CAUSES.includes(kind)) return { refusal: 'nothingToChange' };

  const isByFormula = planned.figures.factor !== null;
  // A fresh start taken in place of an absence's own proposal would know nothing of the absence.
  const offersRestart = isByFormula && !(kind in CHANGES) && canStartAgain(situation, planned);
  const canKeep =
    !felt.length && (kind === 'nextWeek' || (kind === 'update' && current?.isRepeated));
  return proposalOf(situation, isRestart ? 'startAgain' : kind, week, {
    reasons: [
      ...(CAUSES.includes(kind) ? [{ code: kind }] : []),
      ...planned.reasons,
      ...felt.map(absenceReason),
      ...(isByFormula ? missedReasons(situation) : []),
    ],
    advice: adviceFor(situation, planned, { canKeep, offersRestart }),
    offers: [
      ...(offersRestart ? [restartOffer(planned.weekStart)] : []),
      ...limitOffers(profile, planned),
    ],
  });
}

/** It goes to the first week that it changes. A next week that is not yet approved is planned now. */
function proposeAbsence(known, request, absence) {
  const situation = { ...known, absences: [...known.absences, absence] };
  const nextWeek = mondayAfter(situation.today);
  const inThisWeek = proposeChange(situation, request, weekStartOf(situation.today));
  if (!inThisWeek.refusal || absence.easyUntil < nextWeek) return inThisWeek;
  if (absence.date >= mondayAfter(nextWeek)) return { refusal: 'tooFarAhead' };
  return situation.weeks.some(({ weekStart }) => weekStart === nextWeek)
    ? proposeChange(situation, request, nextWeek)
    : proposeWeek(situation, request.kind, planWeek(situation, nextWeek));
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

  const absence = absenceOf(request, today);
  const needsPlan = absence || (weekStart === thisWeek && kind !== 'first');

  if (!current && needsPlan) return { refusal: 'noPlan' };
  if (absence) return proposeAbsence(situation, request, absence);
  if (kind in CHANGES) return proposeChange(situation, request, weekStart);
  if (kind === 'time') return proposeTime(situation, weekStart);
  if (kind !== 'startAgain') return proposeWeek(situation, kind, planWeek(situation, weekStart));
  if (!canStartAgain(situation, formulaWeek(situation, nextWeek))) {
    return { refusal: 'startAgainNotNeeded' };
  }
  return proposeWeek(situation, kind, planRestart(situation, weekStart));
}

/** Whether a week that was decided ahead of time rests on facts that no longer hold. */
export const isOvertaken = ({ history, current, weeks }, week) =>
  isSpike(week.figures) !== isSpike(history) ||
  week.origin.beginsOn < current?.origin.beginsOn ||
  absencesIn([week, ...weeks], week.weekStart).length > absencesIn([week], week.weekStart).length;
