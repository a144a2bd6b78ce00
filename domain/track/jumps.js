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
export function createJumpFilter({ sport, onFix, onLeap }) {
  const topSpeedMps = TOP_SPEED_MPS[sport] ?? TOP_SPEED_MPS.cycle;
  let recentSpeedMps = topSpeedMps;
  let believed = null;
  let believedCount = 0;
  let doubted = [];

  function follows(from, to) {
    const seconds = to.t - from.t;
    const likelyMps = SPEED_MARGIN * recentSpeedMps + TOP_ACCELERATION_MPS2 * seconds;
    return metresBetween(from, to) <= ORDINARY_ERROR_M + Math.min(likelyMps, topSpeedMps) * seconds;
  }

  function believe(fix) {
    if (believed) {
      const speedMps = metresBetween(believed, fix) / (fix.t - believed.t);
      recentSpeedMps += (speedMps - recentSpeedMps) / 3;
    }
    believed = fix;
    believedCount += 1;
    onFix(fix);
  }

  function restart() {
    recentSpeedMps = topSpeedMps;
    believed = null;
    believedCount = 0;
  }

  function sidesWithDoubted(fix) {
    const latest = doubted.at(-1);
    if (!follows(latest, fix)) return false;
    return (
      follows(believed, doubted[0]) || metresBetween(latest, fix) < metresBetween(believed, fix)
    );
  }

  function weighDoubted() {
    const [first] = doubted;
    if (!follows(believed, first)) {
      const isMajority = doubted.length > believedCount;
      if (!isMajority && doubted.at(-1).t - first.t < CONVINCING_S) return;
      const reachM = CATCH_UP_M + topSpeedMps * (first.t - believed.t);
      if (isMajority || metresBetween(believed, first) > reachM) {
        restart();
        onLeap();
      }
    }
    doubted.forEach(believe);
    doubted = [];
  }

  function add(fix) {
    if (doubted.length) {
      if (fix.t <= doubted.at(-1).t) return;
      if (sidesWithDoubted(fix)) {
        doubted.push(fix);
        weighDoubted();
        return;
      }
      doubted = [];
    }
    if (believed && fix.t <= believed.t) return;
    if (!believed || (fix.t - believed.t <= SILENCE_S && follows(believed, fix))) believe(fix);
    else doubted.push(fix);
  }

  function end() {
    if (doubted.length) weighDoubted();
    doubted = [];
    restart();
  }

  return { add, end };
}
