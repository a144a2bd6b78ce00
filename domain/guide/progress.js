// Where the athlete stands in a session or a race.
import { isWork } from '../plan/index.js';
import { timesAt } from '../workouts/timeline.js';

/** `{ at, of }` for a step that is one of several like efforts, or else null. */
export function repetitionOf(steps, index) {
  const isAlike = (step) => step.kind === steps[index].kind && step.kind !== 'race';
  const of = steps.filter(isAlike).length;
  if (of < 2 || !isWork(steps[index])) return null;
  return { at: steps.slice(0, index + 1).filter(isAlike).length, of };
}

/** Seconds ahead of a race's stretches, and negative when behind. GPS may run on past their end. */
export function secondsAhead(stretches, { distanceM, activeS }) {
  const times = [0, ...stretches.map(({ clockS }) => clockS)];
  const values = [0, ...stretches.map(({ toM }) => toM)];
  return (
    timesAt({ times, values }, [distanceM])[0] - activeS * Math.min(1, values.at(-1) / distanceM)
  );
}
