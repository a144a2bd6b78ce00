// The one shape that every source's copy of a workout takes before it is analysed.
import { DAY_MS } from '../calendar.js';
import { clamp } from '../numbers.js';
import { WORKOUT_SPORTS } from '../sports.js';
import { inTimeOrder, isGoodFix } from '../track/fixes.js';
import { bySensor, MAX_DURATION_S, METRIC_FIELDS, METRICS } from './metrics.js';

export { HEART_RATE_RANGE, MAX_DURATION_S, MAX_HOURS, MAX_SPEED_MPS } from './metrics.js';

// A device with no clock counts from 1970 or 1989.
const EARLIEST_START = Date.parse('1995-01-01');
const MAX_OFFSET_MIN = 14 * 60;
const MOST_LAPS = 1000;

/** The sources whose copies the phone sends under a client id. */
export const PHONE_SOURCES = ['phone', 'manual'];

/** The sources whose copies the athlete made, and so may delete. */
export const OWN_SOURCES = [...PHONE_SOURCES, 'file'];

const within = (low, high) => (value) => Number.isFinite(value) && value >= low && value <= high;

const isAltitude = within(-500, 9000);

function sampleCheck({ field, range }) {
  const isPossible = within(...range);
  return (sample) => isPossible(sample[field]);
}

const SAMPLES = {
  points: isGoodFix,
  distance: sampleCheck({ field: 'value', range: [0, METRICS.distanceM.range[1]] }),
  ...bySensor(sampleCheck),
};

const elapsedOf = (copy) => copy.elapsedS ?? copy.totals?.durationS ?? 0;

/** Why a workout can't have started at this moment, or null. */
export function startProblem(startAt, now) {
  const start = new Date(startAt).getTime();
  if (Number.isNaN(start) || start < EARLIEST_START) return 'workoutUndated';
  return start > now.getTime() + DAY_MS ? 'workoutInFuture' : null;
}

/** Why this can't be a workout, or null. Bad samples and totals are never a reason. */
export function copyProblem(copy, now) {
  const elapsedS = elapsedOf(copy);
  if (Number.isNaN(elapsedS) || elapsedS < 1) return 'workoutEmpty';
  return elapsedS > MAX_DURATION_S ? 'workoutTooLong' : startProblem(copy.startAt, now);
}

/** Pauses or laps in order and inside the workout. One with no end lasts to the workout's. */
const spansInside = (spans, elapsedS) =>
  spans
    .filter((span) => Number.isFinite(span?.from) && Number.isFinite(span.to ?? elapsedS))
    .map((span) => ({
      ...span,
      from: Math.max(span.from, 0),
      to: clamp(span.to ?? elapsedS, 0, elapsedS),
    }))
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from);

function tidyPauses(pauses, elapsedS) {
  const joined = [];
  for (const { from, to } of spansInside(pauses, elapsedS)) {
    const last = joined.at(-1);
    if (last && last.to >= from) last.to = Math.max(last.to, to);
    else joined.push({ from, to });
  }
  return joined;
}

const possibleTotals = (totals) =>
  Object.fromEntries(
    METRIC_FIELDS.filter((field) => within(...METRICS[field].range)(totals[field])).map((field) => [
      field,
      totals[field],
    ]),
  );

/** A lap ends where the next begins, at the latest. */
const tidyLaps = (laps, elapsedS) =>
  spansInside(laps, elapsedS)
    .slice(0, MOST_LAPS)
    .map((lap, index, all) => ({
      ...possibleTotals(lap),
      from: lap.from,
      to: Math.min(lap.to, all[index + 1]?.from ?? lap.to),
      step: Number.isSafeInteger(lap.step) && lap.step >= 0 ? lap.step : null,
      isAutomatic: lap.isAutomatic === true,
    }));

function tidyStream(samples, isSane, lastS) {
  const kept = [];
  for (const sample of samples) {
    const t = sample?.t;
    if (Number.isFinite(t) && t >= 0 && t <= lastS && isSane(sample)) kept.push(sample);
  }
  return inTimeOrder(kept);
}

const withSaneAltitude = (fix) => (isAltitude(fix.alt) ? fix : { ...fix, alt: null });

function tidySamples(copy, elapsedS) {
  const streams = {};
  for (const [name, isSane] of Object.entries(SAMPLES)) {
    streams[name] = tidyStream(copy[name] ?? [], isSane, elapsedS + 1);
  }
  return { ...streams, points: streams.points.map(withSaneAltitude) };
}

/**
 * Fills in what an adapter left out and drops what is impossible. An adapter gives
 * `{ source, externalId, sport, startAt }`, `elapsedS` or `totals.durationS`, and any of:
 *   origin, utcOffsetMin, isLeg   the app or device that made it; its wall clock; a multisport leg
 *   isIndoor, isVirtual           on a treadmill or trainer; in a game's world
 *   totals                        the source's own figures, named as in METRICS
 *   pauses                        [{ from, to }], in seconds from `startAt` like every `t`
 *   laps                          [{ from, to }], with any of `step` (its index in the session),
 *                                 `isAutomatic` and the lap's own totals
 *   points, heartRate             [{ t, lat, lon, alt, accuracy }], [{ t, bpm }]
 *   distance, power, cadence      [{ t, value }]: metres so far, watts, steps or turns a minute
 */
export function normalCopy(copy) {
  const elapsedS = elapsedOf(copy);
  const hasOffset = within(-MAX_OFFSET_MIN, MAX_OFFSET_MIN)(copy.utcOffsetMin);
  return {
    source: copy.source,
    externalId: copy.externalId,
    origin: copy.origin ?? null,
    sport: WORKOUT_SPORTS.includes(copy.sport) ? copy.sport : 'other',
    startAt: new Date(copy.startAt).toISOString(),
    utcOffsetMin: hasOffset ? Math.round(copy.utcOffsetMin) : null,
    isLeg: Boolean(copy.isLeg),
    isIndoor: Boolean(copy.isIndoor || copy.isVirtual),
    isVirtual: Boolean(copy.isVirtual),
    elapsedS,
    totals: possibleTotals(copy.totals ?? {}),
    pauses: tidyPauses(copy.pauses ?? [], elapsedS),
    laps: tidyLaps(copy.laps ?? [], elapsedS),
    ...tidySamples(copy, elapsedS),
  };
}
