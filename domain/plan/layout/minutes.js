// Shares one sport's minutes out among its slots.
import { sum } from '../../numbers.js';
import { roundDown, roundUp } from '../days.js';
import { THRESHOLDS } from '../thresholds.js';
import { handOut } from './sessionCounts.js';

const { shareBySessions, topShareBySessions } = THRESHOLDS.longSession;

const shareAmong = (shares, count) => shares[Math.min(count, shares.length) - 1];

/** The lengths that the long session could have. Only one that a race needs is left unrounded. */
function longLengths({ long }, leastMin, mostMin, unit) {
  const wantedMin = roundDown(long.wantedMin, unit);
  const isFree = (minutes) =>
    long.isForRace && minutes < Math.min(wantedMin, roundDown(long.mostMin, unit));
  const lengths = [];
  for (let minutes = leastMin; minutes <= mostMin; minutes += 1) {
    if (minutes % unit === 0 || isFree(minutes)) lengths.push(minutes);
  }
  return lengths;
}

/** The one that uses the most of the week, and comes nearest to what is wanted, within its share. */
function longMinutes(budget, [longSlot, ...others], unit, restBeside) {
  const { minutes, maxSessionMin, long } = budget;
  const count = others.length + 1;
  const [share, topShare] = [shareBySessions, topShareBySessions].map((shares) =>
    shareAmong(shares, count),
  );
  const leastMin = Math.max(longSlot.leastMin, ...others.map((slot) => slot.leastMin));
  const mostMin = Math.min(
    maxSessionMin,
    Math.max(long.mostMin, longSlot.dose ? 0 : longSlot.leastMin),
    longSlot.mostMin,
    minutes - sum(others, (slot) => slot.leastMin),
  );
  const idealMin = Math.max(share * minutes, long.wantedMin);

  let [bestMin, bestScore] = [null, -Infinity];
  for (const longMin of longLengths(budget, leastMin, mostMin, unit)) {
    const totalMin = longMin + restBeside(longMin);
    const allowedShare = longMin <= long.wantedMin ? topShare : share;
    const score = totalMin + Math.min(longMin, idealMin) - Math.max(0, longMin - idealMin) / 2;
    if (longMin <= allowedShare * totalMin + 1e-6 && score > bestScore)
      [bestMin, bestScore] = [longMin, score];
  }
  return bestMin;
}

/**
 * The minutes of each slot, in steps of `unit`: the first is the long one, and the others share the
 * rest by `weight`, between their `leastMin` and `mostMin` and never past it. Null if they can't.
 */
export function spread(budget, slots, unit) {
  const bounded = slots.map((slot) => ({ ...slot, leastMin: roundUp(slot.leastMin, unit) }));
  const others = bounded.slice(1);
  if (bounded.some(({ leastMin, mostMin }) => leastMin > mostMin)) return null;
  const mostBeside = (longMin, { mostMin }) => roundDown(Math.min(mostMin, longMin), unit);
  const restBeside = (longMin) =>
    Math.min(
      roundDown(budget.minutes - longMin, unit),
      sum(others, (slot) => mostBeside(longMin, slot)),
    );

  const longMin = longMinutes(budget, bounded, unit, restBeside);
  if (longMin === null) return null;
  const least = others.map(({ leastMin }) => leastMin / unit);
  const most = others.map((slot) => mostBeside(longMin, slot) / unit);
  const units = handOut(restBeside(longMin) / unit - sum(least), least, (given, at) =>
    given < most[at] ? others[at].weight / given : 0,
  );
  const minutes = units.map((given) => given * unit);
  // A hard session needn't be round, so it takes what rounding left over.
  const leftMin = Math.min(budget.minutes - longMin - sum(minutes), unit - 1);
  const hard = others.findIndex(
    (slot, at) => slot.dose && minutes[at] + leftMin <= Math.min(slot.mostMin, longMin),
  );
  return [longMin, ...minutes.map((each, at) => each + (at === hard ? leftMin : 0))];
}

/** A new runner's sessions are all alike. */
export function spreadEvenly({ minutes, maxSessionMin }, slots) {
  const bounds = [minutes / slots.length, maxSessionMin, THRESHOLDS.newRunner.mostMin];
  return slots.map(() => roundDown(Math.min(...bounds, ...slots.map(({ mostMin }) => mostMin))));
}
