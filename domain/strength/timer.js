// The timer of a guided strength session. It moves by timestamps, so a late tick loses no time.
import { clamp } from '../numbers.js';
import { intervalsOf } from './session.js';

// Further into an interval than this, going back starts it again, as a music player does.
const RESTART_AFTER_MS = 3000;

function timelineOf(steps) {
  let endMs = 0;
  return steps.flatMap((step) => {
    const whole = { phase: step.kind, durationS: step.durationS };
    return (step.exercise ? intervalsOf(step) : [whole]).map((interval) => {
      const startMs = endMs;
      endMs += interval.durationS * 1000;
      return { ...interval, step, startMs, endMs };
    });
  });
}

/** `positionMs` is the place in the session, and `activeMs` the time really spent on it. */
export const startTimer = (steps, now) => ({
  timeline: timelineOf(steps),
  startAt: now,
  tickedAt: now,
  positionMs: 0,
  activeMs: 0,
  isPaused: false,
});

/** What must be kept to go on later. */
export const placeOf = ({ startAt, positionMs, activeMs }) => ({
  startAt: startAt.toISOString(),
  positionMs,
  activeMs,
});

/** The time that the app was closed for doesn't count. */
export const timerAt = (place, steps, now) => ({
  ...startTimer(steps, now),
  ...place,
  startAt: new Date(place.startAt),
});

export const remainingMs = ({ timeline, positionMs }) => timeline.at(-1).endMs - positionMs;

/** Null once the session is over. */
export const currentInterval = ({ timeline, positionMs }) =>
  timeline.find((interval) => positionMs < interval.endMs) ?? null;

export function tick(timer, now) {
  const passedMs = timer.isPaused ? 0 : clamp(now - timer.tickedAt, 0, remainingMs(timer));
  return {
    ...timer,
    tickedAt: now,
    positionMs: timer.positionMs + passedMs,
    activeMs: timer.activeMs + passedMs,
  };
}

export const pause = (timer) => ({ ...timer, isPaused: true });

export const resume = (timer) => ({ ...timer, isPaused: false });

export const skip = (timer) => ({
  ...timer,
  positionMs: currentInterval(timer)?.endMs ?? timer.positionMs,
});

export function stepBack(timer) {
  const begun = timer.timeline.filter(
    (interval) => interval.startMs < timer.positionMs - RESTART_AFTER_MS,
  );
  return { ...timer, positionMs: begun.at(-1)?.startMs ?? 0 };
}

export const restart = (timer) => resume({ ...timer, positionMs: 0 });

export const finish = (timer) => ({ ...timer, positionMs: timer.timeline.at(-1).endMs });
