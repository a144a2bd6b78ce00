// Works out one copy's figures, route, splits and curves. It needs nothing about the athlete.
import { sum } from '../numbers.js';
import { analyseTrack } from '../track/analyseTrack.js';
import { fastestTimes } from './bestEfforts.js';
import { MAX_SPEED_MPS } from './copy.js';
import { routeOf } from './route.js';
import { seriesOf } from './series.js';
import { splitsOf } from './splits.js';
import { meansUpTo, sensorReadings, traceOf } from './timeline.js';

// Samples that cover about the whole of a stated distance are stretched to agree with it.
const AGREEMENT = 0.1;
const NO_PROGRESS = { times: [], values: [] };
// Some bike computers state an average that is twice what they sampled.
const MOST_OVER_SAMPLED = 1.5;

const whole = (value) => (Number.isFinite(value) ? Math.round(value) : null);

const meanOf = (readings) => meansUpTo(readings, [Infinity])[0];

/** The source's own average, unless samples of most of the workout show that it is far too high. */
function averageOf(stated, readings, durationS) {
  const sampled = meanOf(readings);
  const isRefuted = stated > MOST_OVER_SAMPLED * sampled && sum(readings.seconds) > durationS / 2;
  return isRefuted ? sampled : (whole(stated) ?? sampled);
}

/** Kept instead of time in zones, so that the analysis doesn't depend on whose workout it is. */
function secondsByBpm({ values, seconds }) {
  const byBpm = {};
  for (let index = 0; index < values.length; index += 1) {
    const bpm = Math.round(values[index]);
    byBpm[bpm] = (byBpm[bpm] ?? 0) + seconds[index];
  }
  return values.length ? byBpm : null;
}

/** A device's own count of metres, from zero and never going back. */
function odometer({ distance, pauses }) {
  const { times, values: counts } = traceOf(distance, 'value', pauses);
  const values = [];
  for (const count of counts) values.push(Math.max(values.at(-1) ?? 0, count - distance[0].value));
  return { times, values };
}

function stretched(progress, factor) {
  const values = [];
  for (const metres of progress.values) values.push(metres * factor);
  return { times: progress.times, values };
}

/** The source's total, else its odometer, else the track: the first that is believable. */
function measureDistance(copy, path, durationS) {
  const reach = ({ values }) => values.at(-1) ?? 0;
  const tracked = traceOf(path, 'distanceM', copy.pauses);
  const isBelievable = (metres) =>
    metres >= Math.max(reach(tracked) / 2, 1) && metres <= durationS * MAX_SPEED_MPS;

  const counted = odometer(copy);
  const progress = isBelievable(reach(counted)) ? counted : tracked;
  const { distanceM } = copy.totals;
  if (!isBelievable(distanceM)) return { distanceM: progress.values.at(-1) ?? null, progress };
  const stretch = distanceM / reach(progress);
  const agrees = Math.abs(stretch - 1) <= AGREEMENT;
  return { distanceM, progress: agrees ? stretched(progress, stretch) : NO_PROGRESS };
}

function measure(copy) {
  const { sport, points, pauses, totals } = copy;
  const activeS = copy.elapsedS - sum(pauses, ({ from, to }) => to - from);
  const durationS = totals.durationS ?? activeS;

  const track = analyseTrack({ sport, points, pauses });
  const { distanceM, progress } = measureDistance(copy, track.path, durationS);
  const altitude = traceOf(track.path, 'alt', pauses);
  const sensed = (samples, field) => sensorReadings(traceOf(samples, field, pauses), activeS);
  const heartRate = sensed(copy.heartRate, 'bpm');
  const power = sensed(copy.power, 'value');
  const cadence = sensed(copy.cadence, 'value');
  const traces = { progress, altitude, heartRate, power, cadence };
  const bpmSeconds = secondsByBpm(heartRate);
  const hasMoved = progress.values.at(-1) > 0;

  return {
    figures: {
      durationS: whole(durationS),
      distanceM: whole(distanceM),
      ascentM: whole(totals.ascentM || (track.ascentM ?? totals.ascentM)),
      avgHr: averageOf(totals.avgHr, heartRate, durationS),
      maxHr: whole(totals.maxHr) ?? (bpmSeconds && Math.max(...Object.keys(bpmSeconds))),
      avgPowerW: whole(totals.avgPowerW) ?? (meanOf(power) || null),
      cadence: averageOf(totals.cadence, cadence, durationS),
      calories: whole(totals.calories),
      bpmSeconds,
      fastest: hasMoved ? fastestTimes(progress) : null,
    },
    detail: {
      route: routeOf(track.path),
      splits: hasMoved ? splitsOf(traces) : null,
      series: seriesOf(traces, activeS),
    },
  };
}

/** A normal copy with `figures` and `detail` in place of its samples. Missing data is null. */
export function analyseCopy(copy) {
  const { source, externalId, origin, sport, utcOffsetMin, isLeg } = copy;
  const startAt = new Date(copy.startAt);
  const endAt = new Date(startAt.getTime() + copy.elapsedS * 1000);
  return {
    source,
    externalId,
    origin,
    sport,
    utcOffsetMin,
    isLeg,
    startAt,
    endAt,
    ...measure(copy),
  };
}
