// Keeps the wandering of a standing phone out of the path, without losing a very slow climb.
import { metresBetween, pullCentre } from './geometry.js';
import { RecentSpeed, STILL_MPS, wanderRadiusM } from './stillness.js';

const SLOWING_S = 8;
// Whoever is still on the spot after this long was standing, not creeping on.
const STANDING_S = 60;
const ON_THE_SPOT_M = 5;

/** Passes points to `onPoint`. Slow ones wait until the athlete has left the place. */
export class StopFilter {
  speed = new RecentSpeed();
  passed = null;
  stop = null;

  constructor({ onPoint }) {
    this.onPoint = onPoint;
  }

  add(point, jitterM) {
    const speedMps = this.speed.upTo(point, SLOWING_S);
    const isSlow = speedMps !== null && speedMps < STILL_MPS;
    const radiusM = wanderRadiusM(jitterM);
    if (this.stop) this.wait(point, radiusM);
    else if (isSlow && metresBetween(this.passed, point) < radiusM) {
      this.stop = { centre: { lat: point.lat, lon: point.lon }, count: 1, waiting: [point] };
    } else this.pass(point);
  }

  end() {
    if (this.stop) this.pass({ ...this.passed, t: this.stop.waiting.at(-1).t });
    this.stop = null;
    this.speed = new RecentSpeed();
  }

  wait(point, radiusM) {
    const { stop } = this;
    const awayM = metresBetween(stop.centre, point);
    if (awayM < ON_THE_SPOT_M && point.t - this.passed.t > STANDING_S) stop.waiting = [];
    stop.waiting.push(point);
    stop.count += 1;
    pullCentre(stop.centre, point, stop.count);
    if (awayM > radiusM) {
      for (const waited of stop.waiting) this.pass(waited);
      this.stop = null;
    }
  }

  pass(point) {
    this.passed = point;
    this.onPoint(point);
  }
}
