// When to eat in a race: 30–60 g of carbohydrate an hour, and more on a long ride (ACSM 2016).
import { valuesAt } from '../workouts/timeline.js';

const FUELLED_FROM_S = 75 * 60;
const LONG_FROM_S = 150 * 60;
const EVERY_S = 30 * 60;
// Nothing eaten later than this before the finish reaches the legs in time.
const TOO_LATE_S = 15 * 60;

/** In a shorter race and in a long one. A stomach takes more on a bike than on foot. */
const GRAMS_PER_HOUR = { run: [40, 50], walk: [30, 40], cycle: [50, 70], duathlon: [50, 60] };

/** `{ gramsPerHour, stops: [{ atM, clockS }] }`, or null for a race that is too short to need any. */
export function fuelFor(sport, stretches) {
  const durationS = stretches.at(-1).clockS;
  if (durationS <= FUELLED_FROM_S) return null;
  const count = Math.floor((durationS - TOO_LATE_S) / EVERY_S);
  const clocks = Array.from({ length: count }, (_, index) => (index + 1) * EVERY_S);
  const course = {
    times: [0, ...stretches.map(({ clockS }) => clockS)],
    values: [0, ...stretches.map(({ toM }) => toM)],
  };
  return {
    gramsPerHour: GRAMS_PER_HOUR[sport][Number(durationS > LONG_FROM_S)],
    stops: valuesAt(course, clocks).map((atM, index) => ({
      atM: Math.round(atM),
      clockS: clocks[index],
    })),
  };
}
