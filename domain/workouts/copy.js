// The one shape that every source's copy of a workout takes before it is analysed.
import { DAY_MS } from '../calendar.js';
import { clamp } from '../numbers.js';
import { WORKOUT_SPORTS } from '../sports.js';
import { inTimeOrder, isGoodFix } from '../track/fixes.js';

export const MAX_HOURS = 48;
export const MAX_DURATION_S = MAX_HOURS * 3600;
export const MAX_SPEED_MPS = 40;
export const HEART_RATE_RANGE = [25, 250];

// A device with no clock counts from 1970 or 1989.
const EARLIEST_START = Date.parse('1995-01-01');
const MAX_OFFSET_MIN = 14 * 60;

/** The sources whose copies the athlete made, and so may delete. */
export const OWN_SOURCES = ['phone', 'manual', 'file'];

const within = (low, high) => (value) => Number.isFinite(value) && value >= low && value <= high;

const isHeartRate = within(...HEART_RATE_RANGE);
const isAltitude = within(-500, 9000);

const TOTALS = {
  durationS: within(1, MAX_DURATION_S),
  distanceM: within(1, MAX_DURATION_S * MAX_SPEED_MPS),
  ascentM: within(0, 40_000),
  avgHr: isHeartRate,
  maxHr: isHeartRate,
  avgPowerW: within(1, 2500),
  cadence: within(1, 300),
  calories: within(1, 50_000),
};

const SAMPLES = {
  points: isGoodFix,
  heartRate: ({ bpm }) => isHeartRate(bpm),
  distance: ({ value }) => value === 0 || TOTALS.distanceM(value),
  power: ({ value }) => value === 0 || TOTALS.avgPowerW(value),
  cadence: ({ value }) => TOTALS.cadence(value),
};

const elapsedOf = (copy) => copy.elapsedS ?? copy.totals?.durationS;

/** Why a workout can't have started at this moment, or null. */
export function startProblem(startAt, now) {
  const start = new Date(startAt).getTime();
  if (!(start >= EARLIEST_START)) return 'workoutUndated';
  return start > now.getTime() + DAY_MS ? 'workoutInFuture' : null;
}

/** Why this can't be a workout, or null. Bad samples and totals are never a reason. */
export function copyProblem(copy, now) {
  if (!(elapsedOf(copy) >= 1)) return 'workoutEmpty';
  return elapsedOf(copy) > MAX_DURATION_S ? 'workoutTooLong' : startProblem(copy.startAt, now);
}

/** In order, apart from each other, and inside the workout. A pause with no end lasts to its end. */
function tidyPauses(pauses, elapsedS) {
  const inside = pauses
    .filter((pause) => Number.isFinite(pause?.from) && Number.isFinite(pause.to ?? elapsedS))
    .map(({ from, to }) => ({ from: Math.max(from, 0), to: clamp(to ?? elapsedS, 0, elapsedS) }))
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from);
  const joined = [];
  for (const pause of inside) {
    const last = joined.at(-1);
    if (last?.to >= pause.from) last.to = Math.max(last.to, pause.to);
    else joined.push(pause);
  }
  return joined;
}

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
 *   totals                        the source's own figures, named as in TOTALS
 *   pauses                        [{ from, to }], in seconds from `startAt` like every `t`
 *   points, heartRate             [{ t, lat, lon, alt, accuracy }], [{ t, bpm }]
 *   distance, power, cadence      [{ t, value }]: metres so far, watts, steps or turns a minute
 */
export function normalCopy(copy) {
  const elapsedS = elapsedOf(copy);
  const saneTotals = Object.entries(copy.totals ?? {}).filter(([name, total]) =>
    TOTALS[name]?.(total),
  );
  const hasOffset = within(-MAX_OFFSET_MIN, MAX_OFFSET_MIN)(copy.utcOffsetMin);
  return {
    source: copy.source,
    externalId: copy.externalId,
    origin: copy.origin ?? null,
    sport: WORKOUT_SPORTS.includes(copy.sport) ? copy.sport : 'other',
    startAt: new Date(copy.startAt).toISOString(),
    utcOffsetMin: hasOffset ? Math.round(copy.utcOffsetMin) : null,
    isLeg: Boolean(copy.isLeg),
    elapsedS,
    totals: Object.fromEntries(saneTotals),
    pauses: tidyPauses(copy.pauses ?? [], elapsedS),
    ...tidySamples(copy, elapsedS),
  };
}
