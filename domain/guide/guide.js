// Follows a recording through its session's steps, or its laps, and measures each.
// Every time here is in seconds of exercise, with pauses taken out.
import { createMeans } from './means.js';
import { createPace } from './pace.js';

const EXTRA_S = 60;

// The athlete is still changing pace in a step's first seconds, so its live figures leave them out.
const CHANGING_S = 4;
const RECENT_S = 60;

/** A race's stretch ends at the distance `toM`, and its last one only with the race. */
export const isStretch = (step) => 'toM' in step;

/** Lap `n` is step `n`. Laps go on after the steps, of which a free recording has none. */
export function createGuide(steps) {
  const pace = createPace();
  const power = createMeans();
  const laps = [];

  function beginLap(fromS) {
    const step = steps[laps.length] ?? null;
    laps.push({ fromS, step, lengthS: step && !isStretch(step) ? step.durationS : Infinity });
  }

  function reach(activeS) {
    const endS = () => laps.at(-1).fromS + laps.at(-1).lengthS;
    while (endS() <= activeS) beginLap(endS());
  }

  const meansOf = (fromS, toS) => ({
    speed: pace.between(fromS, toS),
    power: power.between(fromS, toS),
  });

  function lapBefore(index, toS) {
    const { fromS, step } = laps[index];
    return { index, step, doneS: toS - fromS, average: meansOf(fromS, toS) };
  }

  beginLap(0);
  return {
    /** Takes each fix that counts, with the seconds and metres that were done by then. */
    addFix(fix, { activeS, distanceM }) {
      pace.add(fix, activeS);
      const { step } = laps.at(-1);
      if (laps.length < steps.length && isStretch(step) && distanceM >= step.toM) beginLap(activeS);
    },

    addWatts: power.add,

    /** The `action` 'lap' ends the lap or step under way, and 'extend' lengthens the step. */
    press({ action, activeS }) {
      reach(activeS);
      if (action === 'extend') laps.at(-1).lengthS += EXTRA_S;
      else beginLap(activeS);
    },

    /**
     *   step      the session's step with its `index`, present `durationS` and `leftS`, or null
     *   lap       { index, doneS, average, recent }: the lap under way.
     *             `average` and `recent`, its last minute, are `{ speed, power }`: means or null
     *   lastLap   { index, step, doneS, average }: the whole lap before, or null
     */
    read(activeS) {
      reach(activeS);
      const index = laps.length - 1;
      const { fromS, step, lengthS } = laps[index];
      const average = meansOf(fromS + CHANGING_S, activeS);
      const recent = meansOf(Math.max(fromS + CHANGING_S, activeS - RECENT_S), activeS);
      return {
        step: step && { ...step, index, durationS: lengthS, leftS: fromS + lengthS - activeS },
        lap: { index, doneS: activeS - fromS, average, recent },
        lastLap: index > 0 ? lapBefore(index - 1, fromS) : null,
      };
    },

    /** `[{ fromS, toS, step }]`, where `step` is an index in the session's steps, or null. */
    lapsUpTo(activeS) {
      reach(activeS);
      return laps
        .map(({ fromS, step }, index) => ({
          fromS,
          toS: Math.min(laps[index + 1]?.fromS ?? activeS, activeS),
          step: step && index,
        }))
        .filter(({ fromS, toS }) => fromS < toS);
    },
  };
}
