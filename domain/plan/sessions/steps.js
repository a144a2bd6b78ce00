// The steps that sessions are made of.
import { sum } from '../../numbers.js';

const BETWEEN_WORK = ['warmUp', 'easy', 'recover', 'coolDown', 'walk', 'walkIn', 'walkOut'];

/**
 * A step is `{ kind, durationS, zone, target }`. Its target is null, or `{ kind, low, high }` with
 * the kind 'speed' (m/s) or 'power' (W). Heart rate governs zones 1 and 2, and the target the rest.
 */
export const stepOf = (kind, durationS, zone, target = null) => ({
  kind,
  durationS: Math.round(durationS),
  zone,
  target,
});

/** Whether a step is what its session is for, and not what leads up to it or away from it. */
export const isWork = ({ kind }) => !BETWEEN_WORK.includes(kind);

export const secondsOf = (steps) => sum(steps, ({ durationS }) => durationS);

/** The seconds of each repetition. Work steps with no rest between them are one repetition. */
export function repetitionsOf(steps) {
  const repetitions = [];
  steps.forEach((step, at) => {
    if (!isWork(step)) return;
    const goesOn = at > 0 && isWork(steps[at - 1]);
    repetitions.push(step.durationS + (goesOn ? repetitions.pop() : 0));
  });
  return repetitions;
}
