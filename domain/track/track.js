// Measures a track one fix at a time, for the live screen, the report and the server alike.
import { Ascent } from './ascent.js';
import { isGoodFix } from './fixes.js';
import { metresBetween } from './geometry.js';
import { JumpFilter } from './jumps.js';
import { Smoother } from './smoothing.js';
import { currentSpeedMps } from './speed.js';
import { Stillness, wanderRadiusM } from './stillness.js';
import { StopFilter } from './stops.js';

// A segment that ends in a leap before it got this far was a position that the phone remembered.
const FALSE_START_M = 100;

/**
 * Fixes `{ t, lat, lon, alt?, accuracy? }` pass through jumps → smoother → stops, and become the
 * `path` of `{ t, lat, lon, alt, distanceM, startsSegment }`, which trails them by some seconds.
 * The stages are classes because V8 drops the optimised code of closures between two tracks.
 */
export class Track {
  stops = new StopFilter({ onPoint: (point) => this.extendPath(point) });
  smoother = new Smoother({ onPoint: (point) => this.stops.add(point, this.jitterM) });
  stillness = new Stillness();
  path = [];
  segmentStart = 0;
  newest = null;
  distanceM = 0;

  constructor({ sport }) {
    this.ascent = new Ascent({ sport });
    this.jumps = new JumpFilter({
      sport,
      onFix: (fix) => this.follow(fix),
      onLeap: () => this.closeSegment({ shortestM: FALSE_START_M }),
    });
  }

  add(fix) {
    if (isGoodFix(fix)) this.jumps.add(fix);
  }

  /** For Pause and Finish: settles the last seconds, and counts nothing until the next fix. */
  endSegment() {
    this.jumps.end();
    this.closeSegment({ shortestM: 0 });
  }

  read() {
    const { distanceM, newest, path } = this;
    const { isStill } = this.stillness;
    return {
      distanceM,
      ascentM: this.ascent.totalM,
      speedMps: newest && (isStill ? 0 : currentSpeedMps(path, wanderRadiusM(this.jitterM))),
      isStill,
      position: newest && { t: newest.t, lat: newest.lat, lon: newest.lon },
    };
  }

  get jitterM() {
    return this.smoother.jitter.metres;
  }

  follow(fix) {
    this.newest = fix;
    this.smoother.add(fix);
    this.stillness.add(fix, this.jitterM);
    if (this.stillness.isStill) return;
    this.ascent.add(fix);
    // The live figure reaches past the path to the newest fix, and never runs backwards.
    const last = this.path.at(-1);
    this.distanceM = Math.max(this.distanceM, last.distanceM + metresBetween(last, fix));
  }

  extendPath(point) {
    const { t, lat, lon, alt } = point;
    const last = this.path.at(-1);
    const startsSegment = this.path.length === this.segmentStart;
    const legM = startsSegment ? 0 : metresBetween(last, point);
    this.path.push({ t, lat, lon, alt, distanceM: (last?.distanceM ?? 0) + legM, startsSegment });
  }

  /** Takes the segment off the path again if it is shorter than `shortestM`. */
  closeSegment({ shortestM }) {
    this.smoother.end();
    this.stops.end();
    this.ascent.end();
    const { path, segmentStart } = this;
    const first = path[segmentStart];
    if (first && path.at(-1).distanceM - first.distanceM < shortestM) path.length = segmentStart;
    this.segmentStart = path.length;
    this.distanceM = path.at(-1)?.distanceM ?? 0;
    this.stillness = new Stillness();
    this.newest = null;
  }
}
