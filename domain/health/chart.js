// A week, a month or a year of one kind of reading, as the points of a chart.
import { addDays } from '../calendar.js';
import { sum } from '../numbers.js';
import { averageOfDays, summaryOf } from './summary.js';

/** How many days a chart spans, and how many of them each point stands for. */
export const PERIODS = {
  week: { days: 7, step: 1 },
  month: { days: 30, step: 1 },
  year: { days: 364, step: 7 },
};

export const periodStart = (period, until) => addDays(until, 1 - PERIODS[period].days);

const NO_READING = { value: null, value2: null, night: null, count: 0, spread: null };

/** A point is its one day, or the average of its days. With no reading, its value is null. */
function pointOf(days, step, today) {
  if (!days.length) return NO_READING;
  if (step === 1) return days[0];
  return {
    ...NO_READING,
    ...averageOfDays(days, today),
    count: sum(days, ({ count }) => count),
  };
}

export function chartOf(series, { period, until, today }) {
  const { days: length, step } = PERIODS[period];
  const from = periodStart(period, until);
  const days = series.filter(({ date }) => date >= from && date <= until);

  let taken = 0;
  const points = Array.from({ length: length / step }, (_, position) => {
    const [first, nextDate] = [taken, addDays(from, (position + 1) * step)];
    while (taken < days.length && days[taken].date < nextDate) taken += 1;
    return {
      ...pointOf(days.slice(first, taken), step, today),
      date: addDays(from, position * step),
    };
  });
  return { from, until, points, summary: summaryOf(days, today) };
}
