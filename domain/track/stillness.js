// Tells within seconds that the athlete has stopped or set off, as auto-pause needs.
import { metresBetween } from './geometry.js';

export const STILL_MPS = 0.4;
const SURELY_MOVING_MPS = 1.2;
const SHORTEST_LOOK_S = 4;
const LOOK_S_PER_JITTER_M = 6;
const SMALLEST_WANDER_M = 8;
const WANDER_PER_JITTER = 16;
const LARGEST_WANDER_M = 20;

/** How far the fixes of a phone at rest may stray. */
export const wanderRadiusM = (jitterM) =>
  Math.min(SMALLEST_WANDER_M + WANDER_PER_JITTER * jitterM, LARGEST_WANDER_M);

export class RecentSpeed {
  recent = [];

  /** Takes each point, and gives the straight-line speed over the last `seconds`: null at first. */
  upTo(point, seconds) {
    const { recent } = this;
    recent.push(point);
    while (recent.length > 1 && point.t - recent[1].t >= seconds) recent.shift();
    const elapsedS = point.t - recent[0].t;
    return elapsedS < seconds ? null : metresBetween(recent[0], point) / elapsedS;
  }
}

export class Stillness {
  speed = new RecentSpeed();
  restingPlace = null;

  get isStill() {
    return this.restingPlace !== null;
  }

  add(fix, jitterM) {
    const speedMps = this.speed.upTo(fix, SHORTEST_LOOK_S + LOOK_S_PER_JITTER_M * jitterM);
    if (speedMps === null) return;
    if (speedMps < STILL_MPS) this.restingPlace = fix;
    else if (this.restingPlace) {
      const hasLeft = metresBetween(this.restingPlace, fix) > wanderRadiusM(jitterM);
      if (hasLeft || speedMps > SURELY_MOVING_MPS) this.restingPlace = null;
    }
  }
}
