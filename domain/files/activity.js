// Turns what a FIT, TCX or GPX reader found into copies of workouts.
import { median } from '../numbers.js';
import { isGoodFix } from '../track/fixes.js';
import { sportFromSpeed, sportNamed } from './sport.js';
import { outingsIn, timingOf } from './timing.js';

// Most devices count the steps of one leg. A cadence above this already counts both.
const FASTEST_ONE_LEG = { run: 120, walk: 80 };

/**
 * What a reader fills in, with every time in Unix seconds. Where the file states them, the reader
 * adds `sportName`, `start`, `elapsedS`, `utcOffsetMin` and `isLeg`.
 */
export const newActivity = (stated) => ({ totals: {}, pauses: [], samples: [], ...stated });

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

function copyOf(activity) {
  const { start, elapsedS, durationS, pauses } = timingOf(activity);
  const streams = streamsOf(activity.samples, start);
  return withBothLegs({
    ...streams,
    sport: sportNamed(activity.sportName) ?? sportFromSpeed(streams.points),
    startAt: new Date(Math.round(start * 1000)),
    elapsedS,
    utcOffsetMin: activity.utcOffsetMin,
    isLeg: activity.isLeg,
    totals: { ...activity.totals, durationS },
    pauses: pauses.map(({ from, to }) => ({ from: from - start, to: to - start })),
  });
}

const isTimed = ({ time }) => Number.isFinite(time);
const byTime = (a, b) => a.time - b.time;

/** Copies as `normalCopy` takes them, but for their source. An activity of no length gives none. */
export function copiesOfActivity(activity) {
  const timed = activity.samples.filter(isTimed).sort(byTime);
  const isOneOuting = activity.start || activity.totals.durationS;
  return (isOneOuting ? [timed] : outingsIn(timed))
    .map((samples) => copyOf({ ...activity, samples }))
    .filter((copy) => copy.elapsedS >= 1);
}
