// A first week that no formula sizes: the starter week, the athlete's own answer, or a comeback.
import { datesFrom } from '../calendar.js';
import { clamp, sum } from '../numbers.js';
import { composeDays } from './compose.js';
import { withReasons } from './dayReasons.js';
import { loadOf, minutesOf, plannedIn, wholeMinutes } from './days.js';
import { effortsUpTo, longestOf, wholeWeeksBetween } from './history.js';
import { ALL_EASY } from './intensity.js';
import { shortestOf, totalOf, withinLimit } from './minutes.js';
import { firstDayOf, originOf } from './origin.js';
import { scheduleFor, weeklyLimitOf } from './schedule.js';
import { recentBreak } from './situation.js';
import { THRESHOLDS } from './thresholds.js';

function budgetOf(sport, minutes, longestMin, wantedLongMin = 0) {
  const rules = THRESHOLDS.sports[sport];
  return {
    sport,
    minutes: Math.max(rules.shortestMin, wholeMinutes(minutes)),
    maxSessionMin: clamp(wholeMinutes(longestMin), rules.shortestMin, rules.longestMin),
    wantedLongMin,
  };
}

/** New runners start with run-walk, and go back to its first stage only after a break. */
function runWalkStageOf({ workouts, progress, history, profile, sports, current }) {
  const { continuousRunMin } = THRESHOLDS.starter;
  if (!sports.includes('run')) return null;
  if (progress.runWalkStage !== null) return history.daysOff ? 0 : progress.runWalkStage;
  const hasRun = workouts.some(
    (one) => one.sport === 'run' && one.durationS >= continuousRunMin * 60,
  );
  return hasRun || (!current && profile.recentLongestMin >= continuousRunMin) ? null : 0;
}

/** Up to three short easy sessions. A duathlete's sports take turns. */
export function starterOpening(situation) {
  const { sports, profile } = situation;
  const maxSessions = Math.min(THRESHOLDS.starter.sessions, profile.daysPerWeek);
  const budgets = sports.map((sport, order) => {
    const { starterMin } = THRESHOLDS.sports[sport];
    const sessions = Math.ceil((maxSessions - order) / sports.length);
    return budgetOf(sport, sessions * starterMin, starterMin);
  });
  return {
    reason: { code: 'starter' },
    budgets: withinLimit(budgets, weeklyLimitOf(profile, 0)),
    maxSessions,
    runWalkStage: runWalkStageOf(situation),
  };
}

/** The weekly minutes and longest session that onboarding asked for, if they make a week. */
export function declaredOpening({ sports, profile }) {
  const { recentWeeklyMin: weekMin, recentLongestMin } = profile;
  if (!(weekMin >= sum(sports, (sport) => shortestOf({ sport })))) return null;
  const starterMinOf = (sport) => THRESHOLDS.sports[sport].starterMin;
  const budgets = sports.map((sport) => {
    const minutes = Math.round((weekMin * starterMinOf(sport)) / sum(sports, starterMinOf));
    return budgetOf(sport, minutes, recentLongestMin || minutes, recentLongestMin ?? 0);
  });
  return { reason: { code: 'declared', weekMin }, budgets: withinLimit(budgets, weekMin) };
}

/** A share of the weekly minutes before the break: the longer the break, the smaller. */
function comebackOpening({ sports, workouts, history, progress }) {
  const own = workouts.filter(({ sport }) => sports.includes(sport));
  const { daysOff, lastOn } =
    recentBreak(
      own.map(({ date }) => date),
      history.end,
    ) ?? {};
  const share = THRESHOLDS.startAgain.shares.find((step) => daysOff >= step.daysOff)?.share;
  if (!share) return null;

  // The week of the first workout counts whole, as it does for someone who trains on set days.
  const weeks = clamp(
    wholeWeeksBetween(own[0].date, lastOn) + 1,
    1,
    THRESHOLDS.history.chronicWeeks,
  );
  const before = sports.map((sport) => {
    const efforts = effortsUpTo(own, lastOn).filter((effort) => effort.sport === sport);
    const longestMin = longestOf(efforts);
    const minutes = sum(efforts, (effort) => Math.min(effort.minutes, longestMin)) / weeks;
    return { sport, minutes, longestMin };
  });
  return {
    reason: { code: 'comeback', daysOff, percent: 100 * share, weekMin: totalOf(before) },
    budgets: before.map((one) => budgetOf(one.sport, share * one.minutes, one.longestMin)),
    runWalkStage: progress.runWalkStage,
  };
}

/** A new first week, from which history counts anew. It is never less than the starter week. */
export function restartOpening(situation) {
  const [starter, comeback] = [starterOpening(situation), comebackOpening(situation)];
  const isMore = comeback && totalOf(comeback.budgets) > totalOf(starter.budgets);
  return { ...(isMore ? comeback : starter), isRestart: true };
}

export function openingWeek(
  situation,
  weekStart,
  opening,
  beginsOn = firstDayOf(situation, weekStart),
) {
  const { reason, maxSessions = 7, runWalkStage = null } = opening;
  const schedule = scheduleFor(situation, weekStart, beginsOn);
  const brief = {
    situation,
    weekStart,
    schedule,
    dates: datesFrom(weekStart, 7),
    progress: { ...situation.progress, runWalkStage },
    maxSessions: Math.min(maxSessions, schedule.enduranceDays),
    isAllEasy: true,
    mood: reason,
    spareDay: { code: reason.code === 'starter' ? 'restStarter' : 'restDropped' },
  };
  const limitMin = weeklyLimitOf(situation.profile, totalOf(opening.budgets));
  const priced = opening.budgets.map((budget) => ({
    ...budget,
    price: situation.history.sports[budget.sport].price,
  }));
  const days = composeDays(brief, withinLimit(priced, limitMin), ALL_EASY);
  const limit =
    minutesOf(days) === limitMin ? { code: 'weeklyTime', limitMin } : { code: 'fewDays' };
  const limits = minutesOf(days) < totalOf(priced) ? [limit] : [];
  const { acuteLoad, chronicLoad, ratio } = situation.history;
  return {
    weekStart,
    beginsOn,
    kind: 'first',
    days: withReasons(days, brief),
    reasons: opening.isRestart ? [reason, { code: 'countsAnew' }] : [reason],
    figures: {
      acuteLoad,
      chronicLoad,
      ratio,
      factor: null,
      targetLoad: loadOf(days),
      ...plannedIn(days),
      limits,
    },
    progress: brief.progress,
    origin: originOf(situation, { beginsOn, days, startingMin: minutesOf(days), opening }),
  };
}
