// Holds back fixes that the athlete could not have reached, until the next ones show who is right.
import { metresBetween } from './geometry.js';

const TOP_SPEED_MPS = { walk: 12, run: 12, cycle: 30 };
const TOP_ACCELERATION_MPS2 = 2;
const SPEED_MARGIN = 1.5;
const ORDINARY_ERROR_M = 15;
// A receiver that has lagged, as in a gorge, catches up by this much over ground really covered.
const CATCH_UP_M = 100;
// After this long a silence nearly anywhere is within reach, so a second fix has to agree.
const SILENCE_S = 10;
// Fixes that agree with each other for this long are right, wherever they are.
const CONVINCING_S = 20;

/**
 * Passes each believed fix to `onFix`. Calls `onLeap` first when the athlete turns out to be
 * somewhere that the track so far cannot lead to.
 */
export class JumpFilter {
  doubted = [];

  constructor({ sport, onFix, onLeap }) {
    this.topSpeedMps = TOP_SPEED_MPS[sport] ?? TOP_SPEED_MPS.cycle;
    this.onFix = onFix;
    this.onLeap = onLeap;
    this.restart();
  }

  add(fix) {
    const { believed, doubted } = this;
    if (doubted.length) {
      if (fix.t <= doubted.at(-1).t) return;
      if (this.sidesWithDoubted(fix)) {
        doubted.push(fix);
        this.weighDoubted();
        return;
      }
      this.doubted = [];
    }
    if (believed && fix.t <= believed.t) return;
    const isLikely = !believed || (fix.t - believed.t <= SILENCE_S && this.follows(believed, fix));
    if (isLikely) this.believe(fix);
    else this.doubted.push(fix);
  }

  end() {
    if (this.doubted.length) this.weighDoubted();
    this.doubted = [];
    this.restart();
  }

  restart() {
    this.recentSpeedMps = this.topSpeedMps;
    this.believed = null;
    this.believedCount = 0;
  }

  follows(from, to) {
    const seconds = to.t - from.t;
    const likelyMps = SPEED_MARGIN * this.recentSpeedMps + TOP_ACCELERATION_MPS2 * seconds;
    const reachM = ORDINARY_ERROR_M + Math.min(likelyMps, this.topSpeedMps) * seconds;
    return metresBetween(from, to) <= reachM;
  }

  believe(fix) {
    if (this.believed) {
      const speedMps = metresBetween(this.believed, fix) / (fix.t - this.believed.t);
      this.recentSpeedMps += (speedMps - this.recentSpeedMps) / 3;
    }
    this.believed = fix;
    this.believedCount += 1;
    this.onFix(fix);
  }

  sidesWithDoubted(fix) {
    const { believed, doubted } = this;
    const latest = doubted.at(-1);
    if (!this.follows(latest, fix)) return false;
    const isNearer = metresBetween(latest, fix) < metresBetween(believed, fix);
    return isNearer || this.follows(believed, doubted[0]);
  }

  weighDoubted() {
    const { believed, doubted } = this;
    const [first] = doubted;
    if (!this.follows(believed, first)) {
      const isMajority = doubted.length > this.believedCount;
      if (!isMajority && doubted.at(-1).t - first.t < CONVINCING_S) return;
      const reachM = CATCH_UP_M + this.topSpeedMps * (first.t - believed.t);
      if (isMajority || metresBetween(believed, first) > reachM) {
        this.restart();
        this.onLeap();
      }
    }
    for (const fix of doubted) this.believe(fix);
    this.doubted = [];
  }
}
