// The shape of a week, and how its figures follow its days.
import { roundTo } from '../numbers.js';
import { loadOf, minutesOf, plannedIn } from './days.js';

/**
 * A week has its `weekStart` and seven `days`, and:
 *   beginsOn       the first day that is part of the plan
 *   kind           first, ordinary, stepBack, recovery, comeback, taper or race
 *   reasons        why it is as it is, true on any day
 *   figures        { acuteLoad, chronicLoad, ratio, factor, targetLoad, plannedLoad, plannedMin, limits }
 *                  and the `fromDate` that they count from, if the week was planned while under way
 *   repeats        the days that repeat if no later week is approved; null for its own
 *   paces, dayLimitsMin, room   what its sessions were built with and within, for later changes
 *   easedSince     the day on which it was planned as the way back from a break, or null
 *   progress       what it hands on to the next week
 */
export function weekOf({ profile, history, today }, season, size, parts) {
  const { days, limits, ...rest } = parts;
  const { acuteLoad, ratio } = history;
  // Where no formula is used, no average is made up from sessions that are only planned.
  const chronicLoad =
    size.factor === null && history.isProvisional ? acuteLoad : history.chronicLoad;
  return {
    weekStart: season.weekStart,
    beginsOn: season.weekStart,
    kind: size.kind,
    isRepeated: false,
    days,
    reasons: size.reasons,
    figures: {
      acuteLoad,
      chronicLoad,
      ratio,
      factor: size.factor,
      targetLoad: size.targetLoad ?? loadOf(days),
      ...plannedIn(days),
      limits,
    },
    repeats: null,
    dayLimitsMin: profile.dayLimitsMin ?? null,
    easedSince: history.recentBreak === null || size.easyBecause === null ? null : today,
    ...rest,
  };
}

/** `week` with other days. If they are lighter, its figures name `limitCode` as the cause. */
export function withDays(week, days, limitCode = 'eased') {
  if (days.every((day, at) => day === week.days[at])) return week;
  if (week.figures === null) return { ...week, days };
  const { plannedLoad, plannedMin, limits, fromDate = week.weekStart } = week.figures;
  const [before, after] = [week.days, days].map((each) =>
    each.filter(({ date }) => date >= fromDate),
  );
  const lostLoad = loadOf(before) - loadOf(after);
  const isNews = lostLoad > 0 && !limits.some(({ code }) => code === limitCode);
  const figures = {
    ...week.figures,
    plannedLoad: roundTo(plannedLoad - lostLoad, 2),
    plannedMin: plannedMin - minutesOf(before) + minutesOf(after),
    limits: isNews ? [...limits, { code: limitCode }] : limits,
  };
  return { ...week, days, figures };
}

export const dayLimitOf = ({ dayLimitsMin }, weekday) => dayLimitsMin?.[weekday] ?? Infinity;
