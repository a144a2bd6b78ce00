// Shares out minutes. A budget is one sport's `{ sport, minutes, maxSessionMin, wantedLongMin }`.
import { clamp, sum } from '../numbers.js';
import { wholeMinutes } from './days.js';
import { THRESHOLDS } from './thresholds.js';

const { shareBySessions, maxShare } = THRESHOLDS.longSession;

export const shortestOf = ({ sport }) => THRESHOLDS.sports[sport].shortestMin;

export const totalOf = (budgets) => sum(budgets, ({ minutes }) => minutes);

/** Hands out `units` one at a time, each to the neediest item, until none needs any. */
function handOut(units, amounts, needOf) {
  const given = [...amounts];
  for (let left = units; left > 0; left -= 1) {
    const needs = given.map(needOf);
    const most = Math.max(0, ...needs);
    if (!most) break;
    given[needs.indexOf(most)] += 1;
  }
  return given;
}

/**
 * Takes minutes from the sports, in proportion, until their cost has fallen by `excess`.
 * Null when that would leave a sport without its shortest session.
 */
export function shrink(budgets, excess, costOf = () => 1) {
  const smaller = budgets.map((budget) => ({ ...budget }));
  for (let left = excess; left > 1e-6;) {
    const kept = smaller.map((one, at) =>
      one.minutes > shortestOf(one) ? one.minutes / budgets[at].minutes : 0,
    );
    if (!kept.some(Boolean)) return null;
    const budget = smaller[kept.indexOf(Math.max(...kept))];
    budget.minutes -= 1;
    left -= costOf(budget);
  }
  return smaller;
}

export const withinLimit = (budgets, limitMin) => shrink(budgets, totalOf(budgets) - limitMin);

/** How many of `days` each sport gets. A day is dropped rather than given too short a session. */
export function sessionCounts(budgets, days) {
  const counts = handOut(
    days,
    budgets.map(() => 0),
    (count, at) => {
      const budget = budgets[at];
      if (count === 0) return Infinity;
      const canFillAnother = budget.minutes >= (count + 1) * shortestOf(budget);
      const roomMin = count * budget.maxSessionMin;
      return canFillAnother ? budget.minutes / roomMin + Math.max(0, budget.minutes - roomMin) : 0;
    },
  );
  return budgets.map(({ sport }, at) => ({ sport, count: counts[at] }));
}

function longMinutes(budget, count) {
  const { minutes, maxSessionMin, wantedLongMin } = budget;
  const share = shareBySessions[Math.min(count, shareBySessions.length) - 1];
  const wanted = Math.max(share * minutes, Math.min(wantedLongMin, maxShare * minutes));
  const leavingEnough = minutes - (count - 1) * shortestOf(budget);
  return clamp(wholeMinutes(wanted), shortestOf(budget), Math.min(maxSessionMin, leavingEnough));
}

/**
 * Gives minutes to one sport's slots: the long one its share, and the others the rest by their
 * `weight`, none passing the long one.
 */
export function spread(budget, slots) {
  const longMin = longMinutes(budget, slots.length);
  const least = slots.map(({ role }) => (role === 'long' ? longMin : shortestOf(budget)));
  const minutes = handOut(budget.minutes - sum(least), least, (given, at) =>
    given < longMin ? slots[at].weight / given : 0,
  );
  return slots.map((slot, at) => ({ ...slot, minutes: minutes[at], price: budget.price }));
}
