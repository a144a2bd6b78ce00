// What is left of a workout's totals without the minutes that another workout counts.
import { sum } from '../numbers.js';
import { secondsByValue } from './sensors.js';
import { totalMs } from './spans.js';
import { stepEnds, timesAt, valuesAt } from './timeline.js';

const gainsOf = (levels, start) =>
  levels.map((level, step) => Math.max(level - (levels[step - 1] ?? start), 0));

/** A trace of the seconds of these spans that have passed at each moment. */
function clockOf(spans) {
  const values = [];
  for (const [from, to] of spans) {
    const passedS = values.at(-1) ?? 0;
    values.push(passedS, passedS + (to - from) / 1000);
  }
  return { times: spans.flat(), values };
}

/** The `seconds` of each step of the timeline, and the `share` of them that is given up. */
function stepsOf({ activeSpans }, { stepS }, overlap) {
  const ends = stepEnds(totalMs(activeSpans) / 1000, stepS);
  const sharedS = gainsOf(valuesAt(clockOf(overlap.spans), timesAt(clockOf(activeSpans), ends)), 0);
  const sure = (1000 * overlap.durationS) / totalMs(overlap.spans);
  return gainsOf(ends, 0).map((seconds, step) => ({
    seconds,
    share: Math.min((sure * sharedS[step]) / seconds, 1),
  }));
}

/** The share of a rise in `levels` that is given up, or null if nothing measured one. */
function shareOfRise(steps, levels, start) {
  const gains = gainsOf(levels ?? [], start);
  const givenUp = sum(steps.map(({ share }, step) => share * (gains[step] ?? 0)));
  return sum(gains) > 0 ? givenUp / sum(gains) : null;
}

function bpmSecondsLeft(steps, heartRate) {
  const beats = steps
    .map(({ seconds, share }, step) => ({ bpm: heartRate?.[step], leftS: seconds * (1 - share) }))
    .filter(({ bpm, leftS }) => Number.isFinite(bpm) && leftS > 0);
  return secondsByValue({
    values: beats.map(({ bpm }) => bpm),
    seconds: beats.map(({ leftS }) => leftS),
  });
}

/**
 * An analysis's figures less an `overlap` from `overlapsAmong`, with what they gave up as
 * `overlap: { durationS, distanceM }`. Averages and bests stay, since nothing adds those up.
 */
export function remainderOf({ figures, timeline }, overlap) {
  const steps = timeline === null ? [] : stepsOf(figures, timeline, overlap);
  const { distance, altitude, heartRate } = timeline ?? {};
  const timeShare = overlap.durationS / figures.durationS;
  const left = (total, share) => total && Math.round(total * (1 - (share ?? timeShare)));
  const distanceM = left(figures.distanceM, shareOfRise(steps, distance, 0)) || null;
  return {
    ...figures,
    durationS: figures.durationS - overlap.durationS,
    distanceM,
    ascentM: left(figures.ascentM, shareOfRise(steps, altitude, altitude?.[0])),
    calories: left(figures.calories, timeShare),
    bpmSeconds: bpmSecondsLeft(steps, heartRate),
    overlap: {
      durationS: overlap.durationS,
      distanceM: figures.distanceM && figures.distanceM - (distanceM ?? 0),
    },
  };
}

/** The time and distance of all that an entry measured, which is what the athlete corrects. */
export const withOverlap = ({ durationS, distanceM, overlap }) => ({
  durationS: durationS + (overlap?.durationS ?? 0),
  distanceM: overlap?.distanceM ? overlap.distanceM + (distanceM ?? 0) : distanceM,
});
