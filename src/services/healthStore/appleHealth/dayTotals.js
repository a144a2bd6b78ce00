// Apple Health's totals for each day, kept apart by the device or app that counted them.
import { queryStatisticsCollectionForQuantitySeparateBySource } from '@kingstinct/react-native-healthkit';
import { deviceWallClock } from '@passada/domain/calendar';

import { quantityType } from './samples';

async function totalsOf(type, unit, from, to) {
  const days = await queryStatisticsCollectionForQuantitySeparateBySource(
    type,
    ['cumulativeSum'],
    from,
    { day: 1 },
    { unit, filter: { date: { startDate: from, endDate: to } } },
  );
  // A sample that spans the first midnight brings a sliver of the day before.
  return days
    .filter(({ startDate, sumQuantity }) => sumQuantity && startDate >= from)
    .map(({ startDate, source, sumQuantity }) => ({
      date: deviceWallClock(startDate).date,
      origin: source.bundleIdentifier,
      value: sumQuantity.quantity,
    }));
}

function dayTotals(kind, unit, names) {
  const types = names.map(quantityType);
  return {
    name: kind,
    kind,
    types,
    read: async (from, to) =>
      (await Promise.all(types.map((type) => totalsOf(type, unit, from, to)))).flat(),
  };
}

export const DAY_TOTALS = [
  dayTotals('steps', 'count', ['StepCount']),
  dayTotals('caloriesOut', 'kcal', ['ActiveEnergyBurned', 'BasalEnergyBurned']),
  dayTotals('food', 'kcal', ['DietaryEnergyConsumed']),
  dayTotals('water', 'mL', ['DietaryWater']),
];
