// The one piece of advice that a proposal carries.
import { sum } from '../../numbers.js';
import { isVeryLongRun, loadOf, minutesOf, trainingOf } from '../days.js';
import { trendOf } from '../history/loads.js';
import { repeatingDaysOf } from '../inForce/repeatedWeek.js';
import { isLightOnPurpose, planComeback } from '../planWeek.js';
import { starterSessionMinOf, starterSessionsOf } from '../size/firstWeek.js';
import { THRESHOLDS } from '../thresholds.js';

const CHOSEN_LIMITS = ['goalLevel', 'weeklyTime', 'dayTime', 'strain', 'gentle'];

/** Whether what the athlete has lately done still supports these days. */
function isWithinReach(days, { habits, recentBreak }) {
  const { timesChronicMin, timesLongest } = THRESHOLDS.keep;
  const sessions = trainingOf(days);
  const sports = [...new Set(sessions.map(({ sport }) => sport))];
  return (
    recentBreak === null &&
    minutesOf(days) <= timesChronicMin * sum(sports, (sport) => habits[sport].chronicMin) &&
    sessions.every((one) => one.durationMin <= timesLongest * habits[one.sport].longestMin)
  );
}

/** A repeated week that asks for more than the athlete has lately done, and that nothing has eased. */
export const isOutOfDate = (week, history) =>
  week.isRepeated &&
  !history.isProvisional &&
  minutesOf(week.days) >= minutesOf(repeatingDaysOf(week)) &&
  !isWithinReach(week.days, history);

/** After a break, and wherever the formula gives less than the starter week. `week` may be null. */
export function isComebackOnOffer(situation, week) {
  const { history, start } = situation;
  if (start === null) return false;
  if (week === null || history.recentBreak !== null) return true;
  const starterMin = starterSessionsOf(situation.profile) * starterSessionMinOf(situation);
  const weekMin = minutesOf(week.days);
  if (isLightOnPurpose(week) || weekMin >= starterMin) return false;
  return weekMin < minutesOf(planComeback(situation, week.weekStart).days);
}

/** The formula shrinks anyone who misses a little, so keeping the current week can be wiser. */
export function isBetterKept({ current, history }, week) {
  const kept = repeatingDaysOf(current);
  const isSmaller = (days) =>
    minutesOf(week.days) < THRESHOLDS.keep.smallerShare * minutesOf(days) &&
    loadOf(week.days) < loadOf(days);
  // A very long run is followed by a shorter one, so the week that held it can't be kept.
  const wouldRepeatVeryLong =
    trainingOf(kept).some(({ sport, durationMin }) => isVeryLongRun(sport, durationMin)) &&
    current.workouts.some(({ sport, durationS }) => isVeryLongRun(sport, durationS / 60));
  return (
    isSmaller(kept) &&
    (!isLightOnPurpose(current) || isSmaller(current.days)) &&
    !isLightOnPurpose(week) &&
    !wouldRepeatVeryLong &&
    trendOf(history) !== 'spike' &&
    !week.figures.limits.some(({ code }) => CHOSEN_LIMITS.includes(code)) &&
    isWithinReach(kept, history)
  );
}
