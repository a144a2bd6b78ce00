// How far a workout went, and its progress: a trace of the metres covered so far.
import { clamp } from '../numbers.js';
import { MAX_SPEED_MPS } from './metrics.js';
import { traceOf } from './timeline.js';

const NO_PROGRESS = { times: [], values: [] };
// Samples that come this close to a total are of the same outing.
const AGREEMENT = 0.1;
// A treadmill before its calibration, or a distance that the athlete corrects, can be further off.
const MOST_RECALIBRATION = 2;
const ALL_THE_TIME = 0.98;

const reach = ({ values }) => values.at(-1) ?? 0;
const spanOf = ({ times }) => (times.length ? times.at(-1) - times[0] : 0);

/** A device's own count of metres, from zero and never going back. */
function odometer({ distance, pauses }) {
  const { times, values: counts } = traceOf(distance, 'value', pauses);
  const values = [];
  for (const count of counts) values.push(Math.max(values.at(-1) ?? 0, count - distance[0].value));
  return { times, values };
}

/** Stretched to the total, but not by the metres that were covered while nothing was sampled. */
function fittedTo(distanceM, progress, { durationS, isRecalibrated }) {
  const reachedM = reach(progress);
  const sampled = spanOf(progress) / durationS;
  const mayBeFarOff = isRecalibrated && sampled >= 1 - AGREEMENT;
  const stretch = distanceM / reachedM;
  if (mayBeFarOff ? stretch > MOST_RECALIBRATION : Math.abs(stretch - 1) > AGREEMENT)
    return NO_PROGRESS;

  const toM = sampled >= ALL_THE_TIME ? distanceM : clamp(reachedM, sampled * distanceM, distanceM);
  const values = [];
  for (const metres of progress.values) values.push((metres / reachedM) * toM);
  return { times: progress.times, values };
}

/** The athlete's own figure, or the first believable of the source's total, odometer and track. */
export function measureDistance(copy, path, durationS) {
  const tracked = traceOf(path, 'distanceM', copy.pauses);
  const isBelievable = (metres) =>
    metres >= Math.max(reach(tracked) / 2, 1) && metres <= durationS * MAX_SPEED_MPS;

  const counted = odometer(copy);
  const progress = isBelievable(reach(counted)) ? counted : tracked;
  const { distanceM = 0 } = copy.totals;
  if (!copy.isDistanceCorrected && !isBelievable(distanceM)) {
    return { distanceM: progress.values.at(-1) ?? null, progress };
  }
  const isRecalibrated = copy.isDistanceCorrected || progress === counted;
  return { distanceM, progress: fittedTo(distanceM, progress, { durationS, isRecalibrated }) };
}
