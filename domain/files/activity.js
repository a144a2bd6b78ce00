// Turns what a FIT, TCX or GPX reader found into copies of workouts.
import { median } from '../numbers.js';
import { isGoodFix } from '../track/fixes.js';
import { MAX_DURATION_S } from '../workouts/copy.js';
import { lapsOf } from './laps.js';
import { stretchesOf } from './movement.js';
import { sportOf } from './sport.js';
import { gapsOver, summaryOf } from './summary.js';

const NEW_OUTING_S = 4 * 3600;

// Most devices count the steps of one leg. A cadence above this already counts both.
const FASTEST_ONE_LEG = { run: 120, walk: 80 };

/**
 * What a reader fills in, as far as the file states it, with every time in Unix seconds:
 *   type, title     its sport and its name, in the file's own words
 *   isTypeSure      the type is from the format's list of sports, so an unknown one is another sport
 *   start, elapsedS, utcOffsetMin, isLeg
 *   totals, pauses  as `normalCopy` takes them
 *   laps, samples   as `lapsOf` takes them, and as `newSample` makes them
 */
export const newActivity = (stated) => ({
  totals: {},
  pauses: [],
  laps: [],
  samples: [],
  ...stated,
});

/** Every sample has every field, since objects of one shape are far quicker to read. */
export const newSample = ({ time, lat, lon, alt, bpm, distance, power, cadence } = {}) => ({
  time,
  lat,
  lon,
  alt,
  bpm,
  distance,
  power,
  cadence,
});

function streamsOf(samples, start) {
  const streams = { points: [], heartRate: [], distance: [], power: [], cadence: [] };
  for (const { time, lat, lon, alt, bpm, distance, power, cadence } of samples) {
    const t = time - start;
    const fix = { t, lat, lon, alt };
    if (isGoodFix(fix)) streams.points.push(fix);
    if (bpm > 0) streams.heartRate.push({ t, bpm });
    if (distance >= 0) streams.distance.push({ t, value: distance });
    if (power >= 0) streams.power.push({ t, value: power });
    if (cadence > 0) streams.cadence.push({ t, value: cadence });
  }
  return streams;
}

const valueOf = ({ value }) => value;
const doubled = ({ t, value }) => ({ t, value: 2 * value });

function withBothLegs(copy) {
  const { sport, totals, cadence } = copy;
  if (!FASTEST_ONE_LEG[sport]) return copy;
  const isOneLeg = (usual) => usual <= FASTEST_ONE_LEG[sport];
  return {
    ...copy,
    totals: { ...totals, cadence: isOneLeg(totals.cadence) ? 2 * totals.cadence : totals.cadence },
    cadence: isOneLeg(median(cadence.map(valueOf))) ? cadence.map(doubled) : cadence,
  };
}

function copyOf(activity, creator) {
  const stretches = stretchesOf(activity.samples, activity.pauses);
  const { start, elapsedS, pauses, totals } = summaryOf(activity, stretches);
  return withBothLegs({
    ...streamsOf(activity.samples, start),
    ...sportOf(activity, stretches, creator),
    startAt: new Date(Math.round(start * 1000)),
    elapsedS,
    utcOffsetMin: activity.utcOffsetMin,
    isLeg: activity.isLeg,
    totals,
    pauses: pauses.map(({ from, to }) => ({ from: from - start, to: to - start })),
    laps: lapsOf(activity.laps, { start, elapsedS }),
  });
}

/** A log that states no start can hold days of outings, and stray times from an unset clock. */
function outingsIn(samples) {
  const starts = [0, ...gapsOver(NEW_OUTING_S, samples).map(({ index }) => index)];
  return starts.map((from, position) => samples.slice(from, starts[position + 1]));
}

function withoutStrays(samples) {
  const middle = samples[Math.floor(samples.length / 2)];
  const belongs = ({ time }) => Math.abs(time - middle.time) <= MAX_DURATION_S;
  return samples.slice(samples.findIndex(belongs), samples.findLastIndex(belongs) + 1);
}

const isTimed = ({ time }) => Number.isFinite(time);
const byTime = (a, b) => a.time - b.time;

/** Copies as `normalCopy` takes them, but for their source. An activity of no length gives none. */
export function copiesOfActivity(activity, creator) {
  const timed = activity.samples.filter(isTimed).sort(byTime);
  const isOneOuting = activity.start || activity.totals.durationS;
  return (isOneOuting ? [timed] : outingsIn(timed))
    .map((samples) => copyOf({ ...activity, samples: withoutStrays(samples) }, creator))
    .filter((copy) => copy.elapsedS >= 1);
}
