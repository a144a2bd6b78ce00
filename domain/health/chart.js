// A week, a month or a year of one kind of reading, as the points of a chart.
import { addDays } from '../calendar.js';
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

  let taken = 0;
  const points = Array.from({ length: length / step }, (_, position) => {
    const [first, nextDate] = [taken, addDays(from, (position + 1) * step)];
    while (taken < days.length && days[taken].date < nextDate) taken += 1;
    const own = days.slice(first, taken);
    const night = (step === 1 && own[0]?.night) || null;
    return { date: addDays(from, position * step), ...averageOf(own), night };
  });
  return { from, until, points, summary: summaryOf(days, today) };
}
