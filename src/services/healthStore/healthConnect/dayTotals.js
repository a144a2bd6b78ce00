// Health Connect's totals for each day and app. Its own total may add a watch's steps to a phone's.
import { addDays, deviceInstant } from '@passada/domain/calendar';
import { aggregateGroupByPeriod, aggregateRecord } from 'react-native-health-connect';

import { between } from './records';

const energy = (result) => result.ENERGY_TOTAL.inKilocalories;

const TOTALS = {
  Steps: { kind: 'steps', amountOf: (result) => result.COUNT_TOTAL },
  // A day with no records still has a total: Health Connect's estimate of the body's resting need.
  TotalCaloriesBurned: { kind: 'caloriesOut', amountOf: energy, mayBeEstimated: true },
  // The day's largest figure counts, so this one shows only where no app writes the total.
  ActiveCaloriesBurned: {
    kind: 'caloriesOut',
    method: 'active',
    amountOf: (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
  },
  Nutrition: { kind: 'food', amountOf: energy },
  Hydration: { kind: 'water', amountOf: (result) => result.VOLUME_TOTAL.inMilliliters },
};

export const DAY_TOTAL_TYPES = Object.keys(TOTALS);

/** A group may name no origins even when it has records, so the day is asked about by itself. */
async function hasRecordsOn(date, request) {
  const timeRangeFilter = between(deviceInstant(date), deviceInstant(addDays(date, 1)));
  return (await aggregateRecord({ ...request, timeRangeFilter })).dataOrigins.length > 0;
}

async function totalsFrom(origin, span) {
  const request = { ...span, dataOriginFilter: [origin] };
  const { amountOf, mayBeEstimated = false } = TOTALS[request.recordType];
  const days = await aggregateGroupByPeriod({
    ...request,
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  const totals = [];
  for (const { startTime, result } of days) {
    // It is local time, with no zone.
    const date = startTime.slice(0, 10);
    const isDoubtful = mayBeEstimated && result.dataOrigins.length === 0;
    if (isDoubtful && !(await hasRecordsOn(date, request))) continue;
    totals.push({ date, origin, value: amountOf(result) });
  }
  return totals;
}

export const dayTotalsOf = (recordType) => ({
  name: recordType,
  kind: TOTALS[recordType].kind,
  method: TOTALS[recordType].method,
  async read(from, to) {
    const request = { recordType, timeRangeFilter: between(from, to) };
    const { dataOrigins } = await aggregateRecord(request);
    return (await Promise.all(dataOrigins.map((origin) => totalsFrom(origin, request)))).flat();
  },
});
