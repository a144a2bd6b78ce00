// Tells where a workout moved faster than its sport allows, as on the drive home.
import { median } from '../numbers.js';
import { metresBetween } from '../track/geometry.js';
import { STILL_MPS } from '../track/stillness.js';
import { stepEnds, traceOf, valuesAt } from './timeline.js';

/** Whoever keeps up more than this for SUSTAINED_S is on other wheels than the sport's. */
export const FASTEST_MPS = { run: 7.5, walk: 4.5, cycle: 22 };
export const SUSTAINED_S = 30;

const STEP_S = 10;
// A car that pulls away is soon this much faster than the athlete was.
const PULLING_AWAY = 1.5;

/** From the fixes themselves, since the cleaned track leaves out what was too fast. */
function roughProgress({ points, pauses }) {
  const reached = [];
  let last = points[0];
  for (const point of points) {
    if (reached.length && point.t - last.t < STEP_S) continue;
    reached.push({
      t: point.t,
      metres: (reached.at(-1)?.metres ?? 0) + metresBetween(last, point),
    });
    last = point;
  }
  return traceOf(reached, 'metres', pauses);
}

function speedsAlong(progress) {
  const reached = valuesAt(progress, [0, ...stepEnds(progress.times.at(-1), STEP_S)]);
  return reached.slice(1).map((metres, step) => (metres - reached[step]) / STEP_S);
}

/** The first step of a sustained rush after which a third or more of all moving is too fast. */
function firstDrivenStep(speeds, fastestMps) {
  let first = null;
  let [moving, tooFast, inARow] = [0, 0, 0];
  for (let step = speeds.length - 1; step >= 0; step -= 1) {
    inARow = speeds[step] > fastestMps ? inARow + 1 : 0;
    if (inARow) tooFast += 1;
    if (speeds[step] >= STILL_MPS) moving += 1;
    if (inARow * STEP_S > SUSTAINED_S && 3 * tooFast >= moving) first = step;
  }
  return first;
}

/** The second of exercise at which a workout that ends in a vehicle was really over, or null. */
export function drivenFrom(copy, progress) {
  const trace = copy.points.length ? roughProgress(copy) : progress;
  if (!FASTEST_MPS[copy.sport] || copy.isIndoor || trace.times.length < 2) return null;
  const speeds = speedsAlong(trace);
  const first = firstDrivenStep(speeds, FASTEST_MPS[copy.sport]);
  if (first === null) return null;

  const usualMps = median(speeds.slice(0, first).filter((speed) => speed >= STILL_MPS)) ?? 0;
  const isOwnPace = (speed) => speed >= STILL_MPS && speed <= PULLING_AWAY * usualMps;
  let end = first;
  while (end > 0 && !speeds.slice(Math.max(end - 2, 0), end).every(isOwnPace)) end -= 1;
  return end * STEP_S;
}
