// When a file's activity began, ended and paused: as it states where that is sane, else as sampled.
import { sum } from '../numbers.js';
import { MAX_DURATION_S } from '../workouts/copy.js';

const SAMPLING_GAP_S = 10;
const SURE_PAUSE_S = 600;
const NEW_OUTING_S = 4 * 3600;

const isDuration = (seconds) => seconds >= 1 && seconds <= MAX_DURATION_S;

const lengthOf = ({ from, to }) => to - from;

function gapsOver(seconds, samples) {
  const gaps = [];
  for (let index = 1; index < samples.length; index += 1) {
    const from = samples[index - 1].time;
    if (samples[index].time - from > seconds) gaps.push({ from, to: samples[index].time, index });
  }
  return gaps;
}

/** A log that states no start can hold days of outings, and stray times from an unset clock. */
export function outingsIn(samples) {
  const starts = [0, ...gapsOver(NEW_OUTING_S, samples).map(({ index }) => index)];
  return starts.map((from, position) => samples.slice(from, starts[position + 1]));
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

function withoutStrays(samples) {
  const middle = samples[Math.floor(samples.length / 2)];
  const belongs = ({ time }) => Math.abs(time - middle.time) <= MAX_DURATION_S;
  return samples.slice(samples.findIndex(belongs), samples.findLastIndex(belongs) + 1);
}

/** Takes an activity with its samples in order. `durationS` is left out unless the file's holds. */
export function timingOf(activity) {
  const { totals, pauses } = activity;
  const samples = withoutStrays(activity.samples);
  const [first, last] = [samples[0]?.time, samples.at(-1)?.time];
  const isStartAstray = activity.start > last || activity.start < last - MAX_DURATION_S;
  const start = !activity.start || isStartAstray ? first : activity.start;

  const sampledS = last - first - sum(gapsOver(SAMPLING_GAP_S, samples), lengthOf);
  const isTimerAstray =
    !isDuration(totals.durationS) || totals.durationS < (sampledS - sum(pauses, lengthOf)) / 4;
  if (isTimerAstray && last > first) {
    const unsampled = [{ from: start, to: first }, ...gapsOver(SURE_PAUSE_S, samples)];
    return { start, elapsedS: last - start, pauses: [...pauses, ...unsampled] };
  }

  const durationS = totals.durationS || activity.elapsedS;
  const spanS = isDuration(activity.elapsedS) ? activity.elapsedS : last - start || 0;
  // Some devices leave pauses out of their elapsed time too.
  const withPausesS = Math.min(durationS + sum(pauses, lengthOf), last - start || 0);
  const elapsedS = Math.max(spanS, durationS, withPausesS);
  const stops = pauses.length ? pauses : gapsWorth(elapsedS - durationS, samples);
  return { start, elapsedS, durationS, pauses: stops };
}
