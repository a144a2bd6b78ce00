// A file's times and totals: as its summary states them, unless its own samples outrun that.
import { sum } from '../numbers.js';
import { MAX_DURATION_S } from '../workouts/copy.js';
import { isMoving, lengthOf, speedAtShare } from './movement.js';

const SAMPLING_GAP_S = 10;
const SHORTEST_STOP_S = 60;
const SURE_PAUSE_S = 600;
const PAUSED_SHARE_OF_SPEED = 0.25;

const SLACK_S = 60;
const MOST_HIDDEN_SHARE = 0.1;
// GPS alone reads long, and a foot pod or wheel may rightly differ from it.
const COUNTED_SLACK = 1.05;
const TRACKED_SLACK = 1.15;
const JUMP_OVER_FAST_SPEED = 2;

const isDuration = (seconds) =>
  Number.isFinite(seconds) && seconds >= 1 && seconds <= MAX_DURATION_S;
const isActive = (stretch) => !stretch.isGap && (stretch.speed === null || isMoving(stretch));

export function gapsOver(seconds, samples) {
  const gaps = [];
  for (let index = 1; index < samples.length; index += 1) {
    const from = samples[index - 1].time;
    if (samples[index].time - from > seconds) gaps.push({ from, to: samples[index].time, index });
  }
  return gaps;
}

/** The longest gaps that fit in the time for which the timer stood still. */
function gapsWorth(stoppedS, samples) {
  let leftS = stoppedS;
  return gapsOver(SAMPLING_GAP_S, samples)
    .sort((a, b) => lengthOf(b) - lengthOf(a))
    .filter((gap) => {
      const fits = leftS > SAMPLING_GAP_S && lengthOf(gap) <= leftS + SAMPLING_GAP_S;
      if (fits) leftS -= lengthOf(gap);
      return fits;
    });
}

/** A gap that ends about where it began was a stop. One crossed at speed was a tunnel. */
function gapsOnTheSpot(stretches) {
  const slowest = PAUSED_SHARE_OF_SPEED * (speedAtShare(stretches, 0.5) ?? 0);
  const isStop = (gap) => gap.speed === null || gap.speed < slowest || lengthOf(gap) > SURE_PAUSE_S;
  return stretches.filter(
    (stretch) => stretch.isGap && lengthOf(stretch) >= SHORTEST_STOP_S && isStop(stretch),
  );
}

function startOf({ start, samples }) {
  if (samples.length === 0) return start;
  const last = samples.at(-1).time;
  const isSane = Number.isFinite(start) && start <= last && start >= last - MAX_DURATION_S;
  return isSane ? start : samples[0].time;
}

function asStated(activity) {
  const { totals, pauses, samples } = activity;
  const start = startOf(activity);
  const sampledS = samples.length > 0 ? samples.at(-1).time - start : 0;
  const durationS = totals.durationS || activity.elapsedS || 0;
  const spanS = isDuration(activity.elapsedS) ? activity.elapsedS : sampledS;
  // Some devices leave pauses out of their elapsed time too.
  const withPausesS = Math.min(durationS + sum(pauses, lengthOf), sampledS);
  const elapsedS = Math.max(spanS, durationS, withPausesS);
  const stops = pauses.length > 0 ? pauses : gapsWorth(elapsedS - durationS, samples);
  return { start, elapsedS, pauses: stops, totals: { ...totals, durationS } };
}

function asSampled(activity, stretches, totals) {
  const [first, last] = [activity.samples[0].time, activity.samples.at(-1).time];
  const start = startOf(activity) - first > SLACK_S ? first : startOf(activity);
  const pauses = [...activity.pauses, { from: start, to: first }, ...gapsOnTheSpot(stretches)];
  return { start, elapsedS: last - start, pauses, totals: { ...totals, durationS: null } };
}

/** A timer that stops by itself drops short halts, which show only as a slow stretch. */
function hiddenHaltsS(active) {
  const usual = speedAtShare(active, 0.5);
  const slow = active.filter(({ speed }) => speed !== null && speed < usual);
  return sum(slow, (stretch) => lengthOf(stretch) * (1 - stretch.speed / usual));
}

function isTimeOutrun({ start, elapsedS, totals: { durationS } }, stretches) {
  const active = stretches.filter(isActive);
  const afterEnd = active.filter(({ from }) => from >= start + elapsedS);
  const haltedS = Math.min(hiddenHaltsS(active), MOST_HIDDEN_SHARE * durationS);
  return Math.max(sum(afterEnd, lengthOf), sum(active, lengthOf) - haltedS - durationS) > SLACK_S;
}

/** It takes a track to tell, since a treadmill's total is rightly calibrated away from its count. */
function isDistanceOutrun({ distanceM = 0 }, stretches) {
  const fastest = JUMP_OVER_FAST_SPEED * (speedAtShare(stretches, 0.9) ?? 0);
  const isSteady = (stretch) => (stretch.trackedM ?? 0) <= fastest * lengthOf(stretch);
  const moved = stretches.filter((stretch) => isActive(stretch) && isSteady(stretch));
  const trackedM = sum(moved, (stretch) => stretch.trackedM ?? 0);
  const countedM = sum(moved, (stretch) => stretch.countedM ?? 0);
  if (countedM === 0) return trackedM > TRACKED_SLACK * distanceM;
  return Math.min(trackedM, countedM) > COUNTED_SLACK * distanceM;
}

/** Of a summary that covers only a part, what the samples can't give is still better than nothing. */
const unsampledTotals = ({ totals, samples }, stretches) => ({
  ...(!stretches.some(isMoving) && { distanceM: totals.distanceM }),
  ...(!samples.some(({ bpm }) => bpm > 0) && { avgHr: totals.avgHr, maxHr: totals.maxHr }),
});

/** Takes an activity with its samples in order. Gives `{ start, elapsedS, pauses, totals }`. */
export function summaryOf(activity, stretches) {
  const { distanceM, ...others } = activity.totals;
  const totals = isDistanceOutrun({ distanceM }, stretches) ? others : activity.totals;
  if (!isDuration(totals.durationS) && stretches.length > 0) {
    return asSampled(activity, stretches, totals);
  }
  const stated = asStated({ ...activity, totals });
  if (!isTimeOutrun(stated, stretches)) return stated;
  return asSampled(activity, stretches, unsampledTotals(activity, stretches));
}
