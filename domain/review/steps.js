// Finds where each work step of a session lies in a workout: from its laps, else from its signals.
import { sum } from '../numbers.js';
import { alignRepetitions } from './align.js';
import { inSeconds } from './efforts.js';
import { lapsOfWork, snappedToLaps } from './laps.js';

/** How far each signal strays from its level with no change of effort, as a share of easy. */
const WANDER = { speed: 0.06, power: 0.08, climbing: 0.25, heart: 0.05 };
const SHORTEST_STEP_S = 15;

export const secondsOf = (steps) => sum(steps, ({ durationS }) => durationS);

/** The step numbers of each repetition. Work steps with no rest between them are one. */
function inRepetitions(work) {
  const repetitions = [];
  for (const index of work) {
    if (repetitions.at(-1)?.at(-1) === index - 1) repetitions.at(-1).push(index);
    else repetitions.push([index]);
  }
  return repetitions;
}

/** In ticks. Many athletes pause the watch to recover, which takes the rests off its clock. */
function lengthsOf(repetitions, steps, { elapsedS, durationS, timeline: { stepS } }) {
  const ticksOf = (from, to) => Math.round(secondsOf(steps.slice(from, to)) / stepS);
  const [first, ...others] = repetitions.map((indexes, at) => ({
    ticks: ticksOf(indexes[0], indexes.at(-1) + 1),
    ticksBefore: ticksOf(at === 0 ? 0 : repetitions[at - 1].at(-1) + 1, indexes[0]),
  }));
  const mayBePaused = (elapsedS - durationS) / stepS >= sum(others, (one) => one.ticksBefore) / 2;
  return [first, ...others.map((one) => (mayBePaused ? { ...one, ticksBefore: 0 } : one))];
}

/** Shares a repetition out among its steps, each as long as planned and the last taking the rest. */
function sharedOut({ fromS, durationS }, indexes, steps) {
  return indexes
    .map((step) => {
      const beforeS = secondsOf(steps.slice(indexes[0], step));
      const mostS = step === indexes.at(-1) ? Infinity : steps[step].durationS;
      return { step, fromS: fromS + beforeS, durationS: Math.min(durationS - beforeS, mostS) };
    })
    .filter((span) => span.durationS >= SHORTEST_STEP_S);
}

/** The signals that can show a kind of step, the clearest first. A hill is no faster than the flat. */
export function signalsFor({ kind }, signals) {
  const onFoot = kind === 'hill' && signals.climbing !== null ? 'climbing' : 'speed';
  return ['power', onFoot, 'heart'].filter((name) => signals[name] !== null);
}

/** `[{ step, fromS, durationS }]` for the steps numbered in `work`; null if nothing can show them. */
export function findSteps(steps, work, record) {
  const {
    signals,
    laps,
    easy,
    timeline: { stepS },
  } = record;
  const names = signalsFor(steps[work[0]], signals);
  if (!names.length) return null;
  const marked = lapsOfWork(laps, steps, work);
  if (marked !== null) return marked;

  const repetitions = inRepetitions(work);
  const lengths = lengthsOf(repetitions, steps, record);
  const channels = names.map((name) => ({
    values: signals[name],
    easy: easy[name],
    wander: WANDER[name],
  }));
  return alignRepetitions(lengths, channels).flatMap((bout, at) =>
    sharedOut(snappedToLaps(inSeconds(bout, stepS), laps), repetitions[at], steps),
  );
}
