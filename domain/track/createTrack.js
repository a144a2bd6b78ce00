// Measures a track one fix at a time, for the live screen, the report and the server alike.
import { createAscent } from './ascent.js';
import { isGoodFix } from './fixes.js';
import { metresBetween } from './geometry.js';
import { createJumpFilter } from './jumps.js';
import { createSmoother } from './smoothing.js';
import { currentSpeedMps } from './speed.js';
import { createStillness, wanderRadiusM } from './stillness.js';
import { createStopFilter } from './stops.js';

// A segment that ends in a leap before it got this far was a position that the phone remembered.
const FALSE_START_M = 100;

/**
 * Fixes `{ t, lat, lon, alt?, accuracy? }` pass through jumps → smoother → stops, and become the
 * `path` of `{ t, lat, lon, alt, distanceM, startsSegment }`, which trails them by some seconds.
 */
export function createTrack({ sport }) {
  const stops = createStopFilter({ onPoint: extendPath });
  const smoother = createSmoother({ onPoint: (point) => stops.add(point, smoother.jitter.metres) });
  const jumps = createJumpFilter({
    sport,
    onFix: follow,
    onLeap: () => closeSegment({ shortestM: FALSE_START_M }),
  });
  const ascent = createAscent({ sport });
  const path = [];
  let stillness = createStillness();
  let segmentStart = 0;
  let newest = null;
  let distanceM = 0;

  function extendPath(point) {
    const { t, lat, lon, alt } = point;
    const last = path.at(-1);
    const startsSegment = path.length === segmentStart;
    const legM = startsSegment ? 0 : metresBetween(last, point);
    path.push({ t, lat, lon, alt, distanceM: (last?.distanceM ?? 0) + legM, startsSegment });
  }

  function follow(fix) {
    newest = fix;
    smoother.add(fix);
    stillness.add(fix, smoother.jitter.metres);
    if (stillness.isStill()) return;
    ascent.add(fix);
    // The live figure reaches past the path to the newest fix, and never runs backwards.
    const last = path.at(-1);
    distanceM = Math.max(distanceM, last.distanceM + metresBetween(last, fix));
  }

  /** Takes the segment off the path again if it is shorter than `shortestM`. */
  function closeSegment({ shortestM }) {
    smoother.end();
    stops.end();
    ascent.end();
    const first = path[segmentStart];
    if (first && path.at(-1).distanceM - first.distanceM < shortestM) path.length = segmentStart;
    segmentStart = path.length;
    distanceM = path.at(-1)?.distanceM ?? 0;
    stillness = createStillness();
    newest = null;
  }

  /** For Pause and Finish: settles the last seconds, and counts nothing until the next fix. */
  function endSegment() {
    jumps.end();
    closeSegment({ shortestM: 0 });
  }

  function add(fix) {
    if (isGoodFix(fix)) jumps.add(fix);
  }

  function read() {
    const isStill = stillness.isStill();
    const driftM = wanderRadiusM(smoother.jitter.metres);
    return {
      distanceM,
      ascentM: ascent.totalM(),
      speedMps: newest && (isStill ? 0 : currentSpeedMps(path, driftM)),
      isStill,
      position: newest && { t: newest.t, lat: newest.lat, lon: newest.lon },
    };
  }

  return { add, endSegment, read, path };
}
