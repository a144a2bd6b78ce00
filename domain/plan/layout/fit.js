// Finds the week with the most fitting hard work, and then the most minutes, within the target.
import { sum } from '../../numbers.js';
import {
  durationOf,
  hardDaysCarried,
  hardMinutesOf,
  isHard,
  isTraining,
  roundDown,
  shortestOf,
} from '../days.js';
import { usualHardWork } from '../history/hardWork.js';
import { hardChoices, lowered } from '../sessions/doses.js';
import { workMinutesOf } from '../sessions/session.js';
import { totalOf } from '../size/size.js';
import { THRESHOLDS } from '../thresholds.js';
import { layOut, unitOf } from './layOut.js';

const { plannedShare, aboutUsual, minutesGrowth } = THRESHOLDS.hard;

/**
 * Takes about `excessLoad` from the sports in proportion, and at least one step from the one that has
 * kept the most. Null when each is down to its shortest session.
 */
function smaller(budgets, training, excessLoad, { size }) {
  const share = excessLoad / sum(training, ({ load }) => load);
  const unit = unitOf(budgets);
  const used = budgets.map(({ sport }) =>
    durationOf(training.filter((one) => one.sport === sport)),
  );
  const kept = budgets.map(({ sport }, at) =>
    used[at] > shortestOf(sport) ? used[at] / size.budgets[at].minutes : 0,
  );
  if (!kept.some(Boolean)) return null;
  return budgets.map((budget, at) => {
    const step =
      budget.long.isForRace || training.some((one) => one.sport === budget.sport && isHard(one))
        ? 1
        : unit;
    const leastCut = at === kept.indexOf(Math.max(...kept)) ? step : 0;
    const minutes = used[at] - Math.max(leastCut, roundDown(share * used[at], step));
    return { ...budget, minutes: Math.max(shortestOf(budget.sport), minutes) };
  });
}

/** Hard work beyond what the athlete already does is paid for out of growth, and never out of all of it. */
function keptMinutesOf({ situation }, doses) {
  const { sports, history } = situation;
  const { days, minutes } = usualHardWork(situation);
  if (sum(doses, workMinutesOf) <= aboutUsual * days * minutes) return 0;
  const growth = doses.some(({ rung }) => rung > 0) ? minutesGrowth : 1;
  return growth * sum(sports, (sport) => history.habits[sport].chronicMin);
}

function withinTarget(draft, budgets, doses) {
  const weekdays = budgets && layOut(draft, budgets, doses);
  if (weekdays === null) return null;
  const training = weekdays.flat().filter(isTraining);
  const weekMin = durationOf(training);
  const days = weekdays.filter((sessions) => sessions.some(isTraining)).length;
  const isCarried =
    doses.length <= hardDaysCarried(days, weekMin) &&
    sum(training, hardMinutesOf) <= plannedShare * weekMin;
  const costsMinutes = budgets !== draft.size.budgets && weekMin < keptMinutesOf(draft, doses);
  if (doses.length && (!isCarried || costsMinutes)) return null;

  const excessLoad = sum(training, ({ load }) => load) - (draft.size.targetLoad ?? Infinity);
  if (excessLoad < 1e-6) return weekdays;
  return withinTarget(draft, smaller(budgets, training, excessLoad, draft), doses);
}

/** The sessions of each weekday; null when the target can't pay for one session in each sport. */
export function fitWeek(draft, hardDays) {
  const { situation, season, size, calendar } = draft;
  const weekMin = totalOf(size.budgets);
  const count = Math.min(hardDays, hardDaysCarried(calendar.weekdays.length, weekMin));
  for (const choice of hardChoices(situation, season, count)) {
    for (let doses = choice; doses !== null; doses = lowered(doses)) {
      const mayFit = sum(doses, workMinutesOf) <= plannedShare * weekMin;
      const weekdays = mayFit ? withinTarget(draft, size.budgets, doses) : null;
      if (weekdays !== null) return weekdays;
    }
  }
  return null;
}
