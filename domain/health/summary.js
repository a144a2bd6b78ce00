// The average, the lowest and the highest of some days' readings, for the charts and the coach.
import { roundTo, sum } from '../numbers.js';
import { isRunningTotal } from './kinds.js';

const byValue = (a, b) => a.value - b.value || (a.value2 ?? 0) - (b.value2 ?? 0);

/** Joins parts, each the `{ average, lowest, highest }` of `count` readings. */
export function spreadOf(parts) {
  const readings = sum(parts, ({ count }) => count);
  const meanOf = (field) =>
    Number.isFinite(parts[0].average[field])
      ? roundTo(sum(parts, ({ average, count }) => average[field] * count) / readings, 3)
      : null;
  return {
    average: { value: meanOf('value'), value2: meanOf('value2') },
    lowest: parts.map(({ lowest }) => lowest).sort(byValue)[0],
    highest: parts.map(({ highest }) => highest).sort((a, b) => byValue(b, a))[0],
  };
}

function partOf({ date, value, value2, count = 1, spread }) {
  const only = { value, value2 };
  const { average, lowest, highest } = spread ?? { average: only, lowest: only, highest: only };
  return { count, average, lowest: { date, ...lowest }, highest: { date, ...highest } };
}

/** Takes every reading of the days. `count` is how many days there are; with none, it gives null. */
export function summaryOf(days, today) {
  if (!days.length) return null;
  // Today's total is still growing, and would drag the average down and pass for the lowest.
  const finished = days.filter(({ kind, date }) => date !== today || !isRunningTotal(kind));
  return { count: days.length, ...spreadOf((finished.length ? finished : days).map(partOf)) };
}
