// A week, a month or a year of one kind of reading, as the points of a chart.
import { addDays, daysBetween } from '../calendar.js';
import { mean, roundTo } from '../numbers.js';
import { bestOf } from './groups.js';
import { isRunningTotal } from './kinds.js';

/** How many days a chart spans, and how many of them each point stands for. */
export const PERIODS = {
  week: { days: 7, step: 1 },
  month: { days: 30, step: 1 },
  year: { days: 364, step: 7 },
};

export const periodStart = (period, until) => addDays(until, 1 - PERIODS[period].days);

function averageOf(days) {
  const meanOf = (field) =>
    Number.isFinite(days[0]?.[field]) ? roundTo(mean(days.map((day) => day[field])), 3) : null;
  return { value: meanOf('value'), value2: meanOf('value2') };
}

function summaryOf(allDays, today) {
  if (!allDays.length) return null;
  // Today's total is still growing, and would pass for the period's lowest.
  const finished = allDays.filter(({ kind, date }) => date !== today || !isRunningTotal(kind));
  const days = finished.length ? finished : allDays;
  return {
    count: allDays.length,
    average: averageOf(days),
    lowest: bestOf(days, (day) => -day.value),
    highest: bestOf(days, (day) => day.value),
  };
}

/** A point with no reading has a null value. Where a point is one night, it carries that night. */
export function chartOf(series, { period, until, today }) {
  const { days: length, step } = PERIODS[period];
  const from = periodStart(period, until);
  const days = series.filter(({ date }) => date >= from && date <= until);

  const buckets = Array.from({ length: length / step }, () => []);
  for (const day of days) buckets[Math.floor(daysBetween(from, day.date) / step)].push(day);
  const points = buckets.map((bucket, position) => ({
    date: addDays(from, position * step),
    ...averageOf(bucket),
    night: (step === 1 && bucket[0]?.night) || null,
  }));
  return { from, until, points, summary: summaryOf(days, today) };
}
