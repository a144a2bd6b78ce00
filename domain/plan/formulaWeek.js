// A week sized from history: target load = chronic load × factor, within the limits.
import { datesFrom, weekStartOf } from '../calendar.js';
import { roundTo } from '../numbers.js';
import { composeDays } from './compose.js';
import { withReasons } from './dayReasons.js';
import { loadOf, plannedIn } from './days.js';
import { hardRoomIn } from './hardWork.js';
import { ALL_EASY, hasBase, intensitiesFor } from './intensity.js';
import { budgetsFor, limitsOf, phaseOf } from './limits.js';
import { shrink, totalOf, withinLimit } from './minutes.js';
import { firstDayOf, originOf, progressFor } from './origin.js';
import { scheduleFor, weeklyLimitOf } from './schedule.js';
import { THRESHOLDS } from './thresholds.js';

export const isSpike = ({ ratio }) => ratio > THRESHOLDS.factor.spikeRatio;

export function trendOf(history) {
  if (isSpike(history)) return 'spike';
  return history.ratio > THRESHOLDS.factor.risingRatio ? 'rising' : 'steady';
}

export function targetOf(history) {
  const { acuteLoad, chronicLoad, ratio } = history;
  const factor = THRESHOLDS.factor[trendOf(history)];
  return { acuteLoad, chronicLoad, ratio, factor, targetLoad: roundTo(chronicLoad * factor, 2) };
}

/** Why the whole week is lighter than usual, if it is. */
function moodOf({ history }, phase) {
  const { daysOff, acuteLoad, chronicLoad, ratio } = history;
  if (phase?.isAfterRace) return { code: 'afterRace' };
  if (daysOff) return { code: 'afterBreak', daysOff };
  if (isSpike(history)) return { code: 'spike', acuteLoad, chronicLoad, ratio };
  return phase && { code: phase.kind, percent: 100 * phase.share };
}

/** All that is settled about a week before its minutes are. */
function briefFor(situation, weekStart) {
  const { history, origin, profile } = situation;
  const isFirst = !origin || weekStartOf(origin.beginsOn) === weekStart;
  const planBeginsOn = origin?.beginsOn ?? firstDayOf(situation, weekStart);
  const schedule = scheduleFor(situation, weekStart, isFirst ? planBeginsOn : null);
  const phase = phaseOf(situation, weekStart);
  const mood = moodOf(situation, phase);
  const startingMin = !origin || history.isNewlyFound ? history.chronicMin : origin.startingMin;
  const dates = datesFrom(weekStart, 7);
  return {
    ...targetOf(history),
    ...hardRoomIn(situation, weekStart),
    ...{ situation, weekStart, dates, schedule, phase, mood, isFirst, planBeginsOn, startingMin },
    limitMin: weeklyLimitOf(profile, startingMin),
    progress: progressFor(situation, weekStart),
    maxSessions: schedule.enduranceDays,
    isAllEasy: history.daysOff > 0 || phase?.isAfterRace || dates.includes(situation.race?.date),
    hasDrills: !mood,
    spareDay: { code: 'restDropped' },
  };
}

function intensitiesOf(brief, budgets) {
  const { situation, weekStart, mood, phase, progress, maxHardDays } = brief;
  const isReady =
    situation.profile.sport !== 'walk' &&
    (!mood || mood.code === 'taper') &&
    progress.runWalkStage === null &&
    hasBase(situation, weekStart);
  const room = { weekStart, maxHardDays, weekMin: totalOf(budgets), taperShare: phase?.share };
  return [...(isReady ? intensitiesFor(situation, room) : []), ALL_EASY];
}

/** Takes minutes away until the load is within the target. Null when no such week exists. */
function fitToTarget(brief, budgets, intensity) {
  const days = budgets && composeDays(brief, budgets, intensity);
  if (!days) return null;
  const excess = loadOf(days) - brief.targetLoad;
  if (excess <= 0) return { days, fitted: budgets };
  return fitToTarget(
    brief,
    shrink(budgets, excess, ({ price }) => price),
    intensity,
  );
}

function hardestThatFits(brief, budgets) {
  for (const intensity of intensitiesOf(brief, budgets)) {
    const week = fitToTarget(brief, budgets, intensity);
    if (week) return week;
  }
  return null;
}

/** What most shaped a week that is not light on purpose. */
function growthReason({ history, current }, days, limits) {
  if (history.isProvisional) return 'afterFirstWeek';
  if (limits.some(({ code }) => code === 'weeklyTime')) return 'atTimeLimit';
  const isSmaller = current && loadOf(days) < THRESHOLDS.factor.spike * loadOf(current.days);
  return isSmaller && history.acuteLoad < loadOf(current.days) ? 'followsDone' : trendOf(history);
}

/** Null when the target can't pay for one session in each chosen sport. */
export function formulaWeek(situation, weekStart) {
  const brief = briefFor(situation, weekStart);
  const allowed = budgetsFor(situation, brief);
  const timely = withinLimit(allowed, brief.limitMin);
  const { days, fitted } = hardestThatFits(brief, timely) ?? {};
  if (!days) return null;

  const { history, origin } = situation;
  const { phase, mood, isFirst, planBeginsOn, startingMin } = brief;
  const target = targetOf(history);
  const limits = limitsOf(days, brief, { allowed, timely, fitted });
  return {
    weekStart,
    beginsOn: isFirst ? planBeginsOn : weekStart,
    kind: phase?.kind ?? (isFirst ? 'first' : 'ordinary'),
    days: withReasons(days, brief),
    reasons: [mood ?? { code: growthReason(situation, days, limits), ...target }],
    figures: { ...target, ...plannedIn(days), limits },
    taperBaseMin: phase?.kind === 'taper' ? phase.baseMin : null,
    progress: brief.progress,
    origin:
      origin && !history.isNewlyFound
        ? origin
        : originOf(situation, { beginsOn: planBeginsOn, days, startingMin }),
  };
}
