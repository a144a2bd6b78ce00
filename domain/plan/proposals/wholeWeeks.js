// Proposals that plan a week afresh.
import { weekdayOf, weekStartOf } from '../../calendar.js';
import { absenceReason } from '../changes/absences.js';
import { remainderOf } from '../changes/remainder.js';
import { aroundAbsences } from '../changes/safety.js';
import { sceneOf } from '../changes/scene.js';
import { isSameWeek, minutesOf } from '../days.js';
import { hardDatesAround } from '../history/hardWork.js';
import { trendOf } from '../history/loads.js';
import { situationOf } from '../history/situation.js';
import { daysDuring } from '../inForce/absences.js';
import { repeatingDaysOf } from '../inForce/repeatedWeek.js';
import {
  approvedWeek,
  mondayAfter,
  planAfter,
  racesOf,
  underAbsences,
} from '../inForce/weekInForce.js';
import { planByFormula, planComeback, planWeek } from '../planWeek.js';
import { loadReasons, weekInReview, whatChanges } from '../reasons/proposal.js';
import { raceWeekOf } from '../season/raceWeeks.js';
import { THRESHOLDS } from '../thresholds.js';
import { isBetterKept, isComebackOnOffer } from './advice.js';
import { dropDayOffers, requestOffer, settingsWithout, timeOffers } from './offers.js';
import { proposalOf } from './proposal.js';

const SATURDAY = 5;

/** Requests that follow from a setting or a goal. They wait until they are answered. */
export const SETTING_KINDS = ['calendar', 'race'];

/** A newly planned week as it would be stored: on the days that are left, around the absences. */
function fitted(situation, planned) {
  const { current, plan } = situation;
  const { weekStart, progress } = planned;
  const scene = current?.weekStart === weekStart ? sceneOf(situation, weekStart) : null;
  const isNewBeginning = situation.start === null || progress.comeback?.step === 0;
  return aroundAbsences(
    scene ? remainderOf(scene, planned, { forgivesMissed: isNewBeginning }) : planned,
    {
      absences: plan.absences,
      races: racesOf(plan),
      isOpen: scene?.surroundings.isOpen ?? (() => true),
      hardDates: hardDatesAround(situation, weekStart, { isNextWeekFixed: false }),
    },
  );
}

/** An approved next week rests on this one, so it is planned again with it. */
function weeksFrom(situation, week) {
  const nextMonday = mondayAfter(week.weekStart);
  if (!approvedWeek(situation.plan, nextMonday)) return [week];
  const after = situationOf({ ...situation, plan: planAfter(situation.plan, { weeks: [week] }) });
  return [week, fitted(after, planWeek(after, nextMonday, { isAfresh: true }))];
}

function reasonsFor(situation, request, week) {
  const { plan, current, today } = situation;
  const isNext = current !== null && week.weekStart > today;
  const felt = plan.absences.filter(
    (absence) => !isSameWeek(daysDuring([absence], week), week.days),
  );
  const isCaused = [...SETTING_KINDS, 'history', 'dropDay'].includes(request.kind);
  const isResting = ({ toDate }) => toDate === null || toDate >= (isNext ? week.weekStart : today);
  return [
    ...(isNext ? weekInReview(situation) : []),
    ...(isCaused ? [{ code: request.kind, weekday: request.weekday ?? null }] : []),
    ...(isNext ? whatChanges(situation, underAbsences(week, plan.absences)) : []),
    ...week.reasons,
    ...felt.filter(isResting).map(absenceReason),
    ...(felt.length && !felt.some(isResting) ? [{ code: 'easingBack' }] : []),
    ...loadReasons(situation, week),
  ];
}

function adviceAndOffers(situation, { kind }, planned) {
  const date = planned.weekStart > situation.today ? planned.weekStart : situation.today;
  const isByFormula = planned.figures.factor !== null;
  const offersComeback =
    isByFormula && !SETTING_KINDS.includes(kind) && isComebackOnOffer(situation, planned);
  const offersFormula =
    planned.progress.comeback !== null && planByFormula(situation, planned.weekStart) !== null;
  const isWhole = isSameWeek(daysDuring(situation.plan.absences, planned), planned.days);
  const mayKeep =
    isWhole && (kind === 'nextWeek' || (kind === 'update' && situation.current.isRepeated));
  const isKept =
    mayKeep &&
    isByFormula &&
    situation.start !== null &&
    !approvedWeek(situation.plan, planned.weekStart) &&
    isBetterKept(situation, planned);
  return {
    advice: isKept
      ? {
          code: 'keep',
          keptMin: minutesOf(repeatingDaysOf(situation.current)),
          plannedMin: minutesOf(planned.days),
        }
      : { code: offersComeback ? 'startAgain' : 'approve' },
    offers: [
      ...(offersComeback ? [requestOffer('startAgain', { date })] : []),
      ...(offersFormula ? [requestOffer('byFormula', { date })] : []),
      ...(kind === 'nextWeek' ? dropDayOffers(situation) : []),
      ...timeOffers(situation, planned),
    ],
  };
}

function expiryOf({ today }, kind, weekStart) {
  if (SETTING_KINDS.includes(kind)) return { expiresOn: null };
  return weekStart > today || kind === 'history' ? { expiresOn: mondayAfter(today) } : {};
}

function proposeWeek(situation, request, planned, settings = null) {
  const { weekStart } = planned;
  const week = fitted(situation, planned);
  const beginsComeback =
    planned.progress.comeback !== null && situation.current.progress.comeback === null;
  return proposalOf(situation, {
    kind: beginsComeback && request.kind === 'nextWeek' ? 'startAgain' : request.kind,
    weekStart,
    effects: { weeks: weeksFrom(situation, week), settings },
    reasons: reasonsFor(situation, request, week),
    ...adviceAndOffers(situation, request, planned),
    ...expiryOf(situation, request.kind, weekStart),
  });
}

/** The week that a request's date names: this one, unless it is later. */
function weekNamed({ today }, date) {
  return date !== null && date >= mondayAfter(today) ? mondayAfter(today) : weekStartOf(today);
}

const forNextWeek = ({ history, ...situation }) => ({
  ...situation,
  history: { ...history, recentBreak: history.breakByMonday },
});

const asPlanned = (situation, request) =>
  proposeWeek(situation, request, planWeek(situation, weekNamed(situation, request.date)));

/** If no day in force would change, a new calendar is shown on next week, and a race needs no proposal. */
function afresh(situation, request) {
  const weekStart = weekNamed(situation, request.date);
  const proposal = proposeWeek(
    situation,
    request,
    planWeek(situation, weekStart, { isAfresh: true }),
  );
  const isInForce = weekStart <= situation.today || approvedWeek(situation.plan, weekStart);
  const isIdle =
    isInForce && proposal.later === null && isSameWeek(proposal.week.days, proposal.old.days);
  if (!isIdle) return proposal;
  const date = mondayAfter(situation.today);
  const looksAhead = request.kind === 'calendar' && !approvedWeek(situation.plan, date);
  return looksAhead ? afresh(situation, { ...request, date }) : { refusal: 'nothingToChange' };
}

function startAgain(known, request) {
  const { today } = known;
  const situation = weekNamed(known, request.date) > today ? forNextWeek(known) : known;
  // By the weekend, too little is left of this week to come back in.
  const date = request.date ?? (weekdayOf(today) >= SATURDAY ? mondayAfter(today) : today);
  const isUnderWay = situation.start !== null && situation.current.progress.comeback !== null;
  return isUnderWay || isComebackOnOffer(situation, planByFormula(situation, mondayAfter(today)))
    ? proposeWeek(situation, request, planComeback(situation, weekNamed(situation, date)))
    : { refusal: 'startAgainNotNeeded' };
}

function byFormula(situation, request) {
  const planned = situation.start && planByFormula(situation, weekNamed(situation, request.date));
  return planned ? proposeWeek(situation, request, planned) : { refusal: 'nothingToChange' };
}

function dropDay(known, request) {
  const settings = settingsWithout(known, request.weekday);
  if (settings === null) return { refusal: 'nothingToChange' };
  const situation = { ...known, profile: { ...known.profile, ...settings } };
  const planned = planWeek(situation, mondayAfter(known.today), { isAfresh: true });
  return proposeWeek(situation, request, planned, settings);
}

export const WHOLE_WEEKS = {
  first: asPlanned,
  update: asPlanned,
  nextWeek: (situation, request) =>
    asPlanned(forNextWeek(situation), { ...request, date: mondayAfter(situation.today) }),
  calendar: afresh,
  race: afresh,
  history: afresh,
  startAgain,
  byFormula,
  dropDay,
};

/** Whether a next week that was sized with `figures` rests on loads that no longer hold. */
export function isOvertaken(situation, figures) {
  if (figures.factor === null) return false;
  const fresh = planByFormula(situation, mondayAfter(situation.today))?.figures;
  const isSpike = (loads) => trendOf(loads) === 'spike';
  return (
    !fresh ||
    isSpike(fresh) !== isSpike(figures) ||
    Math.abs(fresh.targetLoad - figures.targetLoad) >=
      THRESHOLDS.proposal.againAtShare * figures.targetLoad
  );
}

/** The first week in force that a change from the race `before` reaches, or null. */
export function weekToReplanFor({ race, plan, current, today }, before) {
  if (current === null) return null;
  if (raceWeekOf([before, race].filter(Boolean), current.weekStart)) return current.weekStart;
  return approvedWeek(plan, mondayAfter(today))?.weekStart ?? null;
}
