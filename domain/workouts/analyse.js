// Works out one copy's figures, route, splits and curves. It needs nothing about the athlete.
import { sum } from '../numbers.js';
import { analyseTrack } from '../track/analyseTrack.js';
import { fastestTimes } from './bestEfforts.js';
import { MAX_SPEED_MPS } from './copy.js';
import { routeOf } from './route.js';
import { seriesOf } from './series.js';
import { splitsOf } from './splits.js';
import { meansUpTo, onActiveClock, sensorReadings } from './timeline.js';

// Samples that cover about the whole of a stated distance are stretched to agree with it.
const AGREEMENT = 0.1;

const whole = (value) => (Number.isFinite(value) ? Math.round(value) : null);

const meanOf = (readings) => meansUpTo(readings, [Infinity])[0];

/** Kept instead of time in zones, so that the analysis doesn't depend on whose workout it is. */
function secondsByBpm(heartRate) {
  const seconds = {};
  for (const reading of heartRate) {
    const bpm = Math.round(reading.value);
    seconds[bpm] = (seconds[bpm] ?? 0) + reading.seconds;
  }
  return heartRate.length ? seconds : null;
}

/** A device's own count of metres, from zero and never going back. */
function odometer({ distance, pauses }) {
  let furthest = 0;
  return onActiveClock(distance, pauses, ({ value }, at) => {
    furthest = Math.max(furthest, value - distance[0].value);
    return { at, distanceM: furthest };
  });
}

/** The source's total, else its odometer, else the track: the first that is believable. */
function measureDistance(copy, path, durationS) {
  const reach = (points) => points.at(-1)?.distanceM ?? 0;
  const isBelievable = (metres) =>
    metres >= Math.max(reach(path) / 2, 1) && metres <= durationS * MAX_SPEED_MPS;

  const counted = odometer(copy);
  const samples = isBelievable(reach(counted)) ? counted : path;
  const { distanceM } = copy.totals;
  if (!isBelievable(distanceM)) {
    return { distanceM: samples.length ? reach(samples) : null, progress: samples };
  }
  const stretch = distanceM / reach(samples);
  if (Math.abs(stretch - 1) > AGREEMENT) return { distanceM, progress: [] };
  const progress = samples.map((point) => ({ at: point.at, distanceM: point.distanceM * stretch }));
  return { distanceM, progress };
}

function measure(copy) {
  const { sport, points, pauses, totals } = copy;
  const activeS = copy.elapsedS - sum(pauses, ({ from, to }) => to - from);
  const durationS = totals.durationS ?? activeS;

  const track = analyseTrack({ sport, points, pauses });
  const path = onActiveClock(track.path, pauses, ({ distanceM, alt }, at) => ({
    at,
    distanceM,
    alt,
  }));
  const { distanceM, progress } = measureDistance(copy, path, durationS);
  const [heartRate, power, cadence] = [copy.heartRate, copy.power, copy.cadence].map((samples) =>
    sensorReadings(samples, { pauses, activeS }),
  );
  const streams = { progress, path, heartRate, power, cadence };
  const bpmSeconds = secondsByBpm(heartRate);
  const hasMoved = progress.at(-1)?.distanceM > 0;

  return {
    figures: {
      durationS: whole(durationS),
      distanceM: whole(distanceM),
      ascentM: whole(totals.ascentM || (track.ascentM ?? totals.ascentM)),
      avgHr: whole(totals.avgHr) ?? meanOf(heartRate),
      maxHr: whole(totals.maxHr) ?? (bpmSeconds && Math.max(...Object.keys(bpmSeconds))),
      avgPowerW: whole(totals.avgPowerW) ?? (meanOf(power) || null),
      cadence: whole(totals.cadence) ?? meanOf(cadence),
      calories: whole(totals.calories),
      bpmSeconds,
      fastest: hasMoved ? fastestTimes(progress) : null,
    },
    detail: {
      route: routeOf(track.path),
      splits: hasMoved ? splitsOf(streams) : null,
      series: seriesOf(streams, activeS),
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
