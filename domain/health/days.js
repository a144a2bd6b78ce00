// Boils stored readings down to one value for each kind, date and way of measuring.
import { addDays } from '../calendar.js';
import { mean, roundTo } from '../numbers.js';
import { bestOf, groupsOf, writerOf } from './groups.js';
import { KINDS } from './kinds.js';
import { isDuring, nightsOf } from './sleep.js';

const DAY_FIELDS = [
  'id',
  'kind',
  'date',
  'at',
  'method',
  'value',
  'value2',
  'source',
  'origin',
  'night',
];

const lastOf = (readings) => bestOf(readings, (reading) => reading.at);

function meanOf(readings) {
  const whileAsleep = readings.filter((reading) => reading.isAsleep);
  const bySource = groupsOf(whileAsleep.length ? whileAsleep : readings, writerOf);
  const samples = bestOf(bySource, (group) => group.length);
  return { ...lastOf(samples), value: roundTo(mean(samples.map(({ value }) => value)), 2) };
}

const DAILY_VALUE = {
  last: lastOf,
  mean: meanOf,
  largest: (readings) => bestOf(readings, (reading) => reading.value),
};

function placedInNight(reading, nights) {
  if (!KINDS[reading.kind].overnight) return reading;
  const dateOfWaking = [reading.date, addDays(reading.date, 1)].find((date) =>
    isDuring(nights.get(date), reading.at),
  );
  return dateOfWaking ? { ...reading, date: dateOfWaking, isAsleep: true } : reading;
}

/** Each day keeps the `id` of the last reading behind it. */
export function daysOf(readings) {
  const nights = nightsOf(readings.filter(({ kind }) => kind === 'sleep'));
  const nightsByDate = new Map(nights.map((night) => [night.date, night]));
  const measures = readings
    .filter(({ kind }) => kind !== 'sleep')
    .map((reading) => placedInNight(reading, nightsByDate));
  const days = groupsOf(measures, ({ kind, date, method }) => `${kind} ${date} ${method}`).map(
    (group) => DAILY_VALUE[KINDS[group[0].kind].daily](group),
  );

  return [...nights, ...days].map((day) =>
    Object.fromEntries(DAY_FIELDS.map((field) => [field, day[field] ?? null])),
  );
}

export const bmiOf = (weightKg, heightCm) => roundTo(weightKg / (heightCm / 100) ** 2, 2);

/** Adds a BMI to each day with a weight. A scale's own BMI counts only on the other days. */
export function withBmi(days, heightCm) {
  const calculated = days
    .filter(({ kind }) => kind === 'weight')
    .map((day) => ({
      ...day,
      kind: 'bmi',
      value: bmiOf(day.value, heightCm),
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
