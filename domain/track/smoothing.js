// Averages fixes into points: many at a time where noise bends the track, few where the route does.
import { metresBetween, metresOffLine, pullCentre } from './geometry.js';
import { Roughness } from './roughness.js';

const BEND_SPACING_S = 10;
const WINDOW_S_PER_JITTER_M = 22;
const LONGEST_WINDOW_S = 12;
const LONGEST_WINDOW_M = 17;

// Only sideways error lengthens a track. Between sparse samples most of a miss is the route's own.
const sidewaysPerSecond = (before, middle, after) =>
  metresOffLine(before, middle, after) / Math.sqrt((middle.t - before.t) * (after.t - middle.t));

function average(fixes) {
  const { t, lat, lon } = fixes[0];
  const point = { t, lat, lon, alt: null };
  let altitudes = 0;
  for (let count = 1; count <= fixes.length; count += 1) {
    const fix = fixes[count - 1];
    point.t += (fix.t - point.t) / count;
    pullCentre(point, fix, count);
    if (Number.isFinite(fix.alt)) {
      altitudes += 1;
      point.alt = altitudes === 1 ? fix.alt : point.alt + (fix.alt - point.alt) / altitudes;
    }
  }
  return point;
}

export class Smoother {
  jitter = new Roughness({ spacingS: 1, memoryS: 120, guessM: 1, missOf: sidewaysPerSecond });
  bends = new Roughness({
    spacingS: BEND_SPACING_S,
    memoryS: 200,
    guessM: 2,
    missOf: metresOffLine,
  });
  waiting = [];
  lastPoint = null;
  speedMps = 0;

  constructor({ onPoint }) {
    this.onPoint = onPoint;
  }

  // A segment's first and last fixes stand alone, since averaging would shorten it at both ends.
  add(fix) {
    this.jitter.add(fix);
    this.bends.add(fix);
    const isInWindow = this.waiting.length > 0 && fix.t - this.waiting[0].t < this.windowS();
    if (!isInWindow) this.flush();
    this.waiting.push(fix);
    if (!this.lastPoint) this.flush();
  }

  end() {
    const last = this.waiting.pop();
    this.flush();
    if (last) this.onPoint(average([last]));
    this.lastPoint = null;
    this.jitter.restart();
    this.bends.restart();
  }

  windowS() {
    // Drifting error grows with the root of time. Whatever bends the track more than that is real.
    const ratio = this.jitter.metres / this.bends.metres;
    const noiseShare = BEND_SPACING_S * ratio * ratio;
    const wantedS = WINDOW_S_PER_JITTER_M * this.jitter.metres * noiseShare;
    return Math.min(wantedS, LONGEST_WINDOW_S, LONGEST_WINDOW_M / this.speedMps);
  }

  flush() {
    if (!this.waiting.length) return;
    const { lastPoint } = this;
    const point = average(this.waiting);
    if (lastPoint) this.speedMps = metresBetween(lastPoint, point) / (point.t - lastPoint.t);
    this.lastPoint = point;
    this.waiting = [];
    this.onPoint(point);
  }
}
