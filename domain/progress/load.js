// Acute against chronic load over the weeks, by the planner's own rules.
import { addDays } from '../calendar.js';
import { loadsOf, THRESHOLDS, trendOf, wholeWeeksBetween } from '../plan/index.js';

const LIGHT_RATIO = 0.8;

/** How many weeks before a period its first chronic load looks back to. */
export const LEAD_IN_WEEKS = THRESHOLDS.history.chronicWeeks;

/** Today's loads as the planner has them, and each past Sunday's. `weeks` have their lead-in. */
export function loadOverWeeks(
  weeks,
  { acuteLoad, chronicLoad, ratio, end, firstWorkoutOn: firstOn },
) {
  const past = weeks.slice(LEAD_IN_WEEKS, -1).map(({ weekStart }, index) => {
    const workouts = weeks.slice(index, index + LEAD_IN_WEEKS + 1).flatMap((week) => week.workouts);
    return { weekStart, ...loadsOf({ workouts, today: addDays(weekStart, 6), firstOn }) };
  });
  const isComparable = chronicLoad > 0 && firstOn && wholeWeeksBetween(firstOn, end) > 0;
  return {
    acuteLoad,
    chronicLoad,
    ratio: isComparable ? ratio : null,
    weeks: [...past, { weekStart: weeks.at(-1).weekStart, acuteLoad, chronicLoad }],
  };
}

export function loadBalance(ratio) {
  if (ratio === null) return 'unknown';
  return ratio < LIGHT_RATIO ? 'light' : trendOf({ ratio });
}
