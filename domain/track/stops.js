// Keeps the wandering of a standing phone out of the path, without losing a very slow climb.
import { metresBetween, pullCentre } from './geometry.js';
import { createRecentSpeed, STILL_MPS, wanderRadiusM } from './stillness.js';

const SLOWING_S = 8;
// Whoever is still on the spot after this long was standing, not creeping on.
const STANDING_S = 60;
const ON_THE_SPOT_M = 5;

/** Passes points to `onPoint`. Slow ones wait until the athlete has left the place. */
export function createStopFilter({ onPoint }) {
  let speedTo = createRecentSpeed();
  let passed = null;
  let stop = null;

  function pass(point) {
    passed = point;
    onPoint(point);
  }

  function wait(point, radiusM) {
    const awayM = metresBetween(stop.centre, point);
    if (awayM < ON_THE_SPOT_M && point.t - passed.t > STANDING_S) stop.waiting = [];
    stop.waiting.push(point);
    stop.count += 1;
    pullCentre(stop.centre, point, stop.count);
    if (awayM > radiusM) {
      stop.waiting.forEach(pass);
      stop = null;
    }
  }

  function add(point, jitterM) {
    const speedMps = speedTo(point, SLOWING_S);
    const radiusM = wanderRadiusM(jitterM);
    if (stop) wait(point, radiusM);
    else if (speedMps !== null && speedMps < STILL_MPS && metresBetween(passed, point) < radiusM) {
      stop = { centre: { lat: point.lat, lon: point.lon }, count: 1, waiting: [point] };
    } else pass(point);
  }

  function end() {
    if (stop) pass({ ...passed, t: stop.waiting.at(-1).t });
    stop = null;
    speedTo = createRecentSpeed();
  }

  return { add, end };
}
