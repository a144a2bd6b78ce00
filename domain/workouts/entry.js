// Derives the one entry that an athlete sees from the copies of a workout.
import { wallClockAtOffset } from '../calendar.js';
import { estimateCalories } from './calories.js';
import { loadOf, zoneSecondsOf } from './load.js';
import { sportOf } from './ranking.js';
import { endingAt } from './spans.js';

/** The best copy, from and to wherever the others carry the outing on. */
const overOuting = (best, { activeSpans }) => ({
  ...best,
  startAt: new Date(Math.min(best.startAt, activeSpans[0]?.[0] ?? Infinity)),
  endAt: new Date(Math.max(best.endAt, activeSpans.at(-1)?.[1] ?? 0)),
});

/**
 * Takes the `ranked` copies, the `figures` of their combination, and the entry's `edits`. `basis`
 * is the athlete's `{ zones, weightKg, thresholdPowerW, utcOffsetMin }` when it first arrived.
 */
export function deriveEntry({ ranked, figures, basis, edits }) {
  const outing = overOuting(ranked[0], figures);
  const { source, origin, externalId, startAt, endAt } = endingAt(outing, edits.trimmedAt);
  const { utcOffsetMin } = ranked.find((copy) => copy.utcOffsetMin !== null) ?? basis;
  const { bpmSeconds, hasSamples, activeSpans, overlap = null, ...shown } = figures;
  const workout = {
    ...edits,
    ...shown,
    sport: sportOf(ranked, edits.chosenSport),
    zoneSeconds: zoneSecondsOf(figures, basis.zones),
  };
  const calories = figures.calories ?? estimateCalories(workout, basis.weightKg);

  return {
    ...workout,
    ...loadOf({ ...workout, thresholdPowerW: basis.thresholdPowerW }, basis.zones),
    basis,
    overlap,
    source,
    sources: [...new Set(ranked.map((copy) => copy.source))],
    origin,
    externalId,
    startAt,
    // Minutes that count in another workout were no pause in this one.
    elapsedS: Math.max(Math.round((endAt - startAt) / 1000) - (overlap?.durationS ?? 0), 0),
    utcOffsetMin,
    date: wallClockAtOffset(startAt, utcOffsetMin).date,
    calories,
    areCaloriesEstimated: calories !== figures.calories,
  };
}
