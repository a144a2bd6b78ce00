// Boils stored readings down to one value for each kind, date and way of measuring.
import { roundTo, sum } from '../numbers.js';
import { bestOf, groupsOf } from './groups.js';
import { KINDS } from './kinds.js';
import { nightsOf } from './sleep.js';
import { spreadOf } from './summary.js';

/**
 * A day is the `value` of a `kind` on a `date`, with the `id`, `at` and writer of the reading behind
 * it. Sleep has its `night`. Where the value is the last of several readings, `count` says how many,
 * and `spread` is their `{ average, lowest, highest }`, each a `{ value, value2 }`.
 */
function dayOf(reading) {
  const { id, kind, date, at, method, value, value2, source, origin } = reading;
  const { night = null, spread = null } = reading;
  const count = spread === null ? 1 : reading.count;
  return { id, kind, date, at, method, value, value2, source, origin, night, count, spread };
}

const pairOf = ([value, value2]) => ({ value, value2 });

function lastOf(tallies) {
  const count = sum(tallies, (tally) => tally.count);
  const parts = tallies.map((tally) => ({
    count: tally.count,
    average: pairOf([tally.mean, tally.mean2]),
    lowest: pairOf(tally.lowest),
    highest: pairOf(tally.highest),
  }));
  return { ...bestOf(tallies, ({ at }) => at), count, spread: count > 1 ? spreadOf(parts) : null };
}

function meanOf(tallies) {
  const whileAsleep = tallies.filter(({ isAsleep }) => isAsleep);
  const fullest = bestOf(whileAsleep.length ? whileAsleep : tallies, ({ count }) => count);
  return { ...fullest, value: roundTo(fullest.mean, 2) };
}

const DAILY_VALUE = {
  last: lastOf,
  mean: meanOf,
  largest: (tallies) => bestOf(tallies, ({ value }) => value),
};

/**
 * A tally sums up one writer's readings of a kind, date and method, asleep or awake. It is their
 * last reading, or a running total's largest, with `isAsleep`, their `count`, `mean` and `mean2`,
 * and, where a day keeps its spread, their `lowest` and `highest` as `[value, value2]`.
 */
export const measuredDaysOf = (tallies) =>
  groupsOf(tallies, ({ kind, date, method }) => `${kind} ${date} ${method}`).map((group) =>
    dayOf(DAILY_VALUE[KINDS[group[0].kind].daily](group)),
  );

export const sleptDaysOf = (segments) => nightsOf(segments).map(dayOf);

export const bmiOf = (weightKg, heightCm) => roundTo(weightKg / (heightCm / 100) ** 2, 2);

/** Adds a BMI to each day with a weight. A scale's own BMI counts only on the other days. */
export function withBmi(days, heightCm) {
  const converted = ({ value }) => ({ value: bmiOf(value, heightCm), value2: null });
  const calculated = days
    .filter(({ kind }) => kind === 'weight')
    .map((day) => ({
      ...day,
      kind: 'bmi',
      ...converted(day),
      spread: day.spread && {
        average: converted(day.spread.average),
        lowest: converted(day.spread.lowest),
        highest: converted(day.spread.highest),
      },
      source: 'calculated',
      origin: null,
    }));
  const weighed = new Set(calculated.map(({ date }) => date));
  return [...days.filter(({ kind, date }) => kind !== 'bmi' || !weighed.has(date)), ...calculated];
}

/**
 * One kind's days in order, all measured in the way of the latest. Where that day was measured
 * in two ways, the one with the longer record is taken.
 */
export function seriesOf(days, kind) {
  const inOrder = days
    .filter((day) => day.kind === kind)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  if (!inOrder.length) return [];
  const current = groupsOf(inOrder, (day) => day.method).filter(
    (series) => series.at(-1).date === inOrder.at(-1).date,
  );
  return bestOf(current, (series) => series.length);
}
