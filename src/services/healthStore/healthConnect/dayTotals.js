// Health Connect's totals for each day and app. Its own total may add a watch's steps to a phone's.
import { aggregateGroupByPeriod, aggregateRecord } from 'react-native-health-connect';

import { between } from './records';

const energy = (result) => result.ENERGY_TOTAL.inKilocalories;

const TOTALS = {
  Steps: { kind: 'steps', amountOf: (result) => result.COUNT_TOTAL },
  TotalCaloriesBurned: { kind: 'caloriesOut', amountOf: energy },
  // The day's largest figure counts, so this one shows only where no app writes the total.
  ActiveCaloriesBurned: {
    kind: 'caloriesOut',
    amountOf: (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
  },
  Nutrition: { kind: 'food', amountOf: energy },
  Hydration: { kind: 'water', amountOf: (result) => result.VOLUME_TOTAL.inMilliliters },
};

export const DAY_TOTAL_TYPES = Object.keys(TOTALS);

async function totalsFrom(origin, request) {
  const days = await aggregateGroupByPeriod({
    ...request,
    timeRangeSlicer: { period: 'DAYS', length: 1 },
    dataOriginFilter: [origin],
  });
  const { amountOf } = TOTALS[request.recordType];
  // A group's `startTime` is local time, with no zone.
  return days
    .filter(({ result }) => result.dataOrigins.length)
    .map((day) => ({ date: day.startTime.slice(0, 10), origin, value: amountOf(day.result) }));
}

export const dayTotalsOf = (recordType) => ({
  name: recordType,
  kind: TOTALS[recordType].kind,
  async read(from, to) {
    const request = { recordType, timeRangeFilter: between(from, to) };
    const { dataOrigins } = await aggregateRecord(request);
    return (await Promise.all(dataOrigins.map((origin) => totalsFrom(origin, request)))).flat();
  },
});
