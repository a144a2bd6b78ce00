// Lays a race's outlook out for its chart.

/**
 * `bars` are `{ weekStart, total, longest, when, isLabelled }`, where `when` is 'past', 'now' or
 * 'ahead'. They are in metres where every week has a distance, and otherwise in minutes.
 * `blocks` are `{ block, weekCount, isNow }`.
 */
export function seasonOf({ pastWeeks, weeks }, thisWeekStart) {
  const all = [...pastWeeks, ...weeks];
  const isByDistance =
    all.some(({ distanceM }) => distanceM) &&
    all.every(({ minutes, distanceM }) => minutes === 0 || distanceM);
  const totalOf = (week) => (isByDistance ? (week.distanceM ?? 0) : week.minutes);
  const totals = all.map(totalOf);
  const now = all.findIndex(({ weekStart }) => weekStart === thisWeekStart);
  const peak = totals.lastIndexOf(Math.max(...totals));
  const isPeakApart = now < 0 || Math.abs(peak - now) > all.length / 10;

  const bars = all.map((week, at) => ({
    weekStart: week.weekStart,
    total: totals[at],
    longest: Math.min(totals[at], isByDistance ? (week.longestM ?? 0) : week.longestMin),
    when: at === now ? 'now' : week.weekStart < thisWeekStart ? 'past' : 'ahead',
    isLabelled: at === now || (at === peak && isPeakApart),
  }));
  const blocks = [...new Set(all.map(({ block }) => block))].map((block) => ({
    block,
    weekCount: all.filter((week) => week.block === block).length,
    isNow: block === all[now]?.block,
  }));
  return { isByDistance, bars, blocks };
}
