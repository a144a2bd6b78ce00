// The average, the lowest and the highest of some days' readings, for the charts and the coach.
import { roundTo, sum } from '../numbers.js';
import { isRunningTotal } from './kinds.js';

const isUnder = (a, b) => (a.value - b.value || (a.value2 ?? 0) - (b.value2 ?? 0)) < 0;
const lower = (a, b) => (isUnder(b, a) ? b : a);
const higher = (a, b) => (isUnder(a, b) ? b : a);

function averageOf(parts) {
  const readings = sum(parts, ({ count }) => count);
  const meanOf = (field) =>
    Number.isFinite(parts[0].average[field])
      ? roundTo(sum(parts, ({ average, count }) => average[field] * count) / readings, 3)
      : null;
  return { value: meanOf('value'), value2: meanOf('value2') };
}

/** Joins parts, each the `{ average, lowest, highest }` of `count` readings. */
export const spreadOf = (parts) => ({
  average: averageOf(parts),
  lowest: parts.map(({ lowest }) => lowest).reduce(lower),
  highest: parts.map(({ highest }) => highest).reduce(higher),
});

function partOf({ date, value, value2, count = 1, spread = null }) {
  const only = { date, value, value2 };
  if (spread === null) return { count, average: only, lowest: only, highest: only };
  const { average, lowest, highest } = spread;
  return { count, average, lowest: { date, ...lowest }, highest: { date, ...highest } };
}

// Today's total is still growing, and would drag the average down and pass for the lowest.
function partsOf(days, today) {
  const finished = days.filter(({ kind, date }) => date !== today || !isRunningTotal(kind));
  return (finished.length ? finished : days).map(partOf);
}

export const averageOfDays = (days, today) => averageOf(partsOf(days, today));

/** Takes every reading of the days. `count` is how many days there are; with none, it gives null. */
export const summaryOf = (days, today) =>
  days.length ? { count: days.length, ...spreadOf(partsOf(days, today)) } : null;
