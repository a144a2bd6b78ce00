// Averages fixes into points: many at a time where noise bends the track, few where the route does.
import { metresBetween, metresOffLine, pullCentre } from './geometry.js';
import { createRoughness } from './roughness.js';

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

export function createSmoother({ onPoint }) {
  const jitter = createRoughness({
    spacingS: 1,
    memoryS: 120,
    guessM: 1,
    missOf: sidewaysPerSecond,
  });
  const bends = createRoughness({
    spacingS: BEND_SPACING_S,
    memoryS: 200,
    guessM: 2,
    missOf: metresOffLine,
  });
  let waiting = [];
  let lastPoint = null;
  let speedMps = 0;

  function windowS() {
    // Drifting error grows with the root of time. Whatever bends the track more than that is real.
    const ratio = jitter.metres / bends.metres;
    const noiseShare = BEND_SPACING_S * ratio * ratio;
    const wantedS = WINDOW_S_PER_JITTER_M * jitter.metres * noiseShare;
    return Math.min(wantedS, LONGEST_WINDOW_S, LONGEST_WINDOW_M / speedMps);
  }

  function flush() {
    if (!waiting.length) return;
    const point = average(waiting);
    if (lastPoint) speedMps = metresBetween(lastPoint, point) / (point.t - lastPoint.t);
    lastPoint = point;
    waiting = [];
    onPoint(point);
  }

  // A segment's first and last fixes stand alone, since averaging would shorten it at both ends.
  function add(fix) {
    jitter.add(fix);
    bends.add(fix);
    const isInWindow = waiting.length > 0 && fix.t - waiting[0].t < windowS();
    if (!isInWindow) flush();
    waiting.push(fix);
    if (!lastPoint) flush();
  }

  function end() {
    const last = waiting.pop();
    flush();
    if (last) onPoint(average([last]));
    lastPoint = null;
    jitter.restart();
    bends.restart();
  }

  return { add, end, jitter };
}
