// Derives the one entry that an athlete sees from the copies of a workout.
import { wallClockAtOffset } from '../calendar.js';
import { bestEffortsOf } from './bestEfforts.js';
import { estimateCalories } from './calories.js';
import { loadOf, zoneSecondsOf } from './load.js';

export const SOURCES = ['phone', 'vendorA', 'vendorC', 'vendorB', 'file', 'healthStore', 'manual'];

const hasHeartRate = ({ figures }) => Number(Boolean(figures.bpmSeconds));

/** Best first. The last two tests only make the order the same however the copies arrived. */
export const rankCopies = (copies) =>
  copies
    .filter((copy) => !copy.isReplaced)
    .sort(
      (a, b) =>
        hasHeartRate(b) - hasHeartRate(a) ||
        SOURCES.indexOf(a.source) - SOURCES.indexOf(b.source) ||
        b.figures.durationS - a.figures.durationS ||
        (a.externalId < b.externalId ? -1 : 1),
    );

/** The first record's fields, each missing one borrowed from the next record that has it. */
function borrow(records) {
  const merged = {};
  for (const record of records) {
    for (const [field, value] of Object.entries(record))
      merged[field] ||= value ?? merged[field] ?? null;
  }
  return merged;
}

/**
 * `basis` is the athlete's `{ zones, weightKg, utcOffsetMin }` when the workout first arrived.
 * `edits` may hold their `chosenSport` and `effort`, and the matched session's `plannedWeight`.
 */
export function deriveEntry(copies, basis, edits = {}) {
  const ranked = rankCopies(copies);
  const { source, origin, externalId, startAt, endAt } = ranked[0];
  const { bpmSeconds, fastest, ...figures } = borrow(ranked.map((copy) => copy.figures));
  const namedSport = ranked.find((copy) => copy.sport !== 'other')?.sport;
  const { utcOffsetMin } = ranked.find((copy) => copy.utcOffsetMin !== null) ?? basis;
  const workout = {
    ...figures,
    sport: edits.chosenSport ?? namedSport ?? 'other',
    zoneSeconds: zoneSecondsOf({ ...figures, bpmSeconds }, basis.zones),
  };
  const calories = figures.calories ?? estimateCalories(workout, basis.weightKg);

  return {
    ...workout,
    ...loadOf({ ...edits, ...workout }, basis.zones),
    source,
    sources: [...new Set(ranked.map((copy) => copy.source))],
    origin,
    externalId,
    startAt,
    elapsedS: Math.round((endAt - startAt) / 1000),
    utcOffsetMin,
    date: wallClockAtOffset(startAt, utcOffsetMin).date,
    calories,
    areCaloriesEstimated: calories !== figures.calories,
    bestEfforts: bestEffortsOf({ ...workout, fastest }),
  };
}

/** The entry's route, splits and curves, from copies that hold their `detail`. */
export function deriveDetail(copies) {
  const details = rankCopies(copies).map((copy) => copy.detail);
  return { ...borrow(details), series: borrow(details.map((detail) => detail.series)) };
}
