// The horizontal axis that the Progress charts share: weeks, counted from the period's first.
import { daysBetween } from '@passada/domain/calendar';

const TICK_SHARES = [0, 0.5, 1];

export const placeOf = (weekStart, weeks) => daysBetween(weeks[0].weekStart, weekStart) / 7;

export const weekAxis = (weeks, format) => ({
  xDomain: [-0.5, weeks.length - 0.5],
  xTicks: TICK_SHARES.map((share) => Math.round(share * (weeks.length - 1))).map((value) => ({
    value,
    label: format.dayMonthShort(weeks[value].weekStart),
  })),
});
