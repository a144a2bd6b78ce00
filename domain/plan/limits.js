// What holds a week below its target load: recovery, a taper, each sport's minutes, and time.
import { addDays } from '../calendar.js';
import { clamp, sum } from '../numbers.js';
import { loadOf, minutesOf, wholeMinutes } from './days.js';
import { totalOf } from './minutes.js';
import { raceLegs, racePhase } from './race.js';
import { THRESHOLDS } from './thresholds.js';

const approvedWeek = ({ weeks }, weekStart) =>
  weeks.find((week) => week.weekStart === weekStart && !week.isRepeated);

function isRecoveryDue(situation, weekStart) {
  const { afterWeeks, fromWeekMin } = THRESHOLDS.recovery;
  return Array.from({ length: afterWeeks }, (_, index) =>
    approvedWeek(situation, addDays(weekStart, -7 * (index + 1))),
  ).every((week) => week && week.kind !== 'recovery' && minutesOf(week.days) >= fromWeekMin);
}

/** `{ kind, share, baseMin }` for a recovery or taper week, else null. */
export function phaseOf(situation, weekStart) {
  const recovery = { kind: 'recovery', share: THRESHOLDS.recovery.share };
  const phase =
    racePhase(situation, weekStart) ?? (isRecoveryDue(situation, weekStart) ? recovery : null);
  if (!phase) return null;
  const { sports, history } = situation;
  // Both taper weeks are shares of the minutes from before the first.
  const before = phase.kind === 'taper' && approvedWeek(situation, addDays(weekStart, -7));
  const baseOf = (sport) => before?.taperBaseMin?.[sport] ?? history.sports[sport].chronicMin;
  return { ...phase, baseMin: Object.fromEntries(sports.map((sport) => [sport, baseOf(sport)])) };
}

function maxSessionMinOf(sport, longestMin) {
  const { growth, growthMin } = THRESHOLDS.session;
  const rules = THRESHOLDS.sports[sport];
  const grown = wholeMinutes(longestMin + Math.max(growth * longestMin, growthMin));
  return clamp(grown, rules.shortestMin, rules.longestMin);
}

/** Load buys minutes only in its own sport, and each chosen sport keeps its shortest session. */
export function budgetsFor(situation, { weekStart, factor, phase, schedule, limitMin }) {
  const legs = situation.race?.date > weekStart && !phase?.isAfterRace ? raceLegs(situation) : [];
  // The days that a race takes away are not made up for on the others.
  const daysShare = schedule.enduranceDays / schedule.usualEnduranceDays;
  // A light week is light next to the plan, even for someone who does more than their time limit.
  const planShare = phase && Math.min(1, limitMin / sum(Object.values(phase.baseMin)));
  const easing = situation.history.daysOff ? 0 : Math.min(factor, phase?.share ?? 1);
  return situation.sports.map((sport) => {
    const { chronicMin, longestMin, usualLongMin, price } = situation.history.sports[sport];
    const { shortestMin, easyZone } = THRESHOLDS.sports[sport];
    const allowed = Math.min(
      factor * chronicMin,
      phase ? phase.share * planShare * phase.baseMin[sport] : Infinity,
    );
    const raceLongMin = legs.find((leg) => leg.sport === sport)?.longMin ?? 0;

    return {
      sport,
      minutes: Math.max(shortestMin, wholeMinutes(allowed * daysShare)),
      maxSessionMin: maxSessionMinOf(sport, longestMin),
      // A lighter week takes more off its long session than off the others.
      wantedLongMin: easing < 1 ? usualLongMin * easing ** 2 : Math.max(usualLongMin, raceLongMin),
      price: price ?? easyZone,
    };
  });
}

/**
 * The limits that kept `days` from the target. `allowed` are the budgets by sport, `timely` the
 * same within the weekly time limit, and `fitted` those within the target load too.
 */
export function limitsOf(days, { situation, phase, targetLoad, limitMin }, stages) {
  const { allowed, timely, fitted } = stages;
  const limits = phase ? [{ code: phase.kind, percent: 100 * phase.share }] : [];
  if (targetLoad - loadOf(days) < Math.min(...allowed.map(({ price }) => price))) return limits;

  if (totalOf(timely) < totalOf(allowed) && totalOf(fitted) === limitMin) {
    limits.push({ code: 'weeklyTime', limitMin });
  }
  for (const [at, { sport, minutes, maxSessionMin }] of fitted.entries()) {
    const { chronicMin, longestMin } = situation.history.sports[sport];
    if (minutesOf(days, sport) < minutes) {
      limits.push({ code: 'sessionLength', sport, maxSessionMin, longestMin });
    } else if (minutes === allowed[at].minutes && !phase) {
      limits.push({ code: 'sportMinutes', sport, allowedMin: minutes, chronicMin });
    }
  }
  return limits;
}
