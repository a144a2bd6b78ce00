// Names what held a week below its target.
import { durationOf, loadOf, longestOf, minutesOf } from '../days.js';
import { THRESHOLDS } from '../thresholds.js';

const { roundToMin } = THRESHOLDS.session;

/** Why a sport's sessions couldn't hold the minutes that it had. */
function limitOfSessions(days, { sport, maxSessionMin }, { situation, size, calendar }) {
  const isFull = (day, at) => durationOf(day.sessions) + roundToMin > calendar.limitsMin[at];
  if (calendar.weekdays.length < calendar.chosen.length) return { code: 'raceDays' };
  if (
    calendar.chosen.length < situation.profile.daysPerWeek ||
    days.some((day, at) => day.sessions.length && isFull(day, at))
  ) {
    return { code: 'dayTime' };
  }
  if (size.factor === null) return { code: 'fewDays' };
  const longMin = longestOf(days, sport);
  if (longMin + roundToMin <= maxSessionMin) return { code: 'longSession', sport, longMin };
  return { code: 'sessionLength', sport, maxSessionMin };
}

export function limitsOf(days, draft) {
  const { size, paces } = draft;
  const slackLoad =
    roundToMin * Math.min(...size.budgets.map(({ sport }) => paces[sport].easyLoad));
  const isUsedUp = size.targetLoad !== null && size.targetLoad - loadOf(days) < slackLoad;
  const limits = size.budgets.flatMap((budget) => {
    const isOnPurpose = ['taper', 'recovery'].includes(budget.limit?.code);
    if (isUsedUp) return isOnPurpose ? [budget.limit] : [];
    const isCramped = budget.minutes - minutesOf(days, budget.sport) >= roundToMin;
    if (!isCramped) return budget.limit ?? [];
    return [...(isOnPurpose ? [budget.limit] : []), limitOfSessions(days, budget, draft)];
  });
  return [...new Map(limits.map((limit) => [`${limit.code}/${limit.sport}`, limit])).values()];
}
