// The size of a week, however it was arrived at, and the limits that hold for every week.
import { clamp, sum } from '../../numbers.js';
import { roundDown, shortestOf } from '../days.js';
import { THRESHOLDS } from '../thresholds.js';
import { longSessionOf } from './longSession.js';

export const totalOf = (budgets) => sum(budgets, ({ minutes }) => minutes);

/** A bound on one sport's minutes, with the limit to name if it is the lowest. */
export const ceiling = (minutes, limit = null) => ({ minutes, limit });

function raceCeilings({ raceWeek }, { peakMin, chronicMin }) {
  if (raceWeek === null || raceWeek.share === 1) return [];
  const { share, isOver } = raceWeek;
  const limit = { code: isOver ? 'recovery' : 'taper', percent: 100 * share };
  return [ceiling(share * (isOver ? chronicMin : peakMin), limit)];
}

function withinWeeklyLimit(budgets, limitMin) {
  if (limitMin === null || totalOf(budgets) <= limitMin) return budgets;
  const leastMin = sum(budgets, ({ sport }) => shortestOf(sport));
  const kept = (limitMin - leastMin) / (totalOf(budgets) - leastMin);
  return budgets.map(({ sport, minutes, ...budget }) => ({
    ...budget,
    sport,
    minutes: shortestOf(sport) + roundDown(kept * (minutes - shortestOf(sport))),
    limit: { code: 'weeklyTime', limitMin },
  }));
}

function raceReasonOf({ raceWeek }) {
  if (raceWeek === null) return null;
  if (raceWeek.isOver) return { code: 'afterRace' };
  return raceWeek.share === 1
    ? { code: 'raceWeek' }
    : { code: 'taper', percent: 100 * raceWeek.share };
}

/**
 * A size is:
 *   kind, reasons        of the week
 *   factor, targetLoad   both null where no formula sized it
 *   budgets              [{ sport, minutes, limit, maxSessionMin, long }]
 *   easyBecause          the reason of its days if all of them are easy, else null
 *   maxSessions, hasLongSession
 *
 * `sports` gives each sport's `{ sport, volume, ceilings, maxSessionMin }`.
 */
export function sizeOf(situation, season, { kind, reasons, sports, easing = null, ...rest }) {
  const budgets = sports.map(({ sport, volume, ceilings, maxSessionMin }) => {
    const [{ minutes, limit }] = [...raceCeilings(season, volume), ...ceilings].sort(
      (a, b) => a.minutes - b.minutes,
    );
    return {
      sport,
      minutes: Math.max(shortestOf(sport), roundDown(minutes)),
      limit,
      maxSessionMin: clamp(
        roundDown(maxSessionMin),
        shortestOf(sport),
        THRESHOLDS.sports[sport].longestMin,
      ),
      long: longSessionOf(sport, situation, season, { volume, easing }),
    };
  });
  const raceReason = raceReasonOf(season);
  return {
    factor: null,
    targetLoad: null,
    easyBecause: null,
    maxSessions: 7,
    hasLongSession: !season.raceWeek?.isOver && season.weeksLeft !== 0,
    ...rest,
    ...(season.raceWeek?.isOver && { easyBecause: raceReason }),
    kind: season.raceWeek?.kind ?? kind,
    reasons: [raceReason, ...reasons, season.isGentle && { code: 'gentle' }].filter(Boolean),
    budgets: withinWeeklyLimit(budgets, situation.profile.weeklyLimitMin ?? null),
  };
}
