// Measures a whole recording or file, by replaying it through the live track.
import { createTrack } from './createTrack.js';
import { isGoodFix } from './fixes.js';

const NO_MORE_PAUSES = { from: Infinity, to: Infinity };

function inTimeOrder(points) {
  const isSorted = points.every((point, index) => index === 0 || points[index - 1].t <= point.t);
  return isSorted ? points : points.filter(isGoodFix).sort((a, b) => a.t - b.t);
}

/** Points and pauses `{ from, to }` may come in any order. Nothing counts across a pause. */
export function analyseTrack({ sport, points, pauses = [] }) {
  const track = createTrack({ sport });
  const pausesAhead = [...pauses, NO_MORE_PAUSES].sort((a, b) => b.from - a.from);
  let nextPause = pausesAhead.pop();
  let resumesAt = -Infinity;
  for (const point of inTimeOrder(points)) {
    while (nextPause.from < point.t) {
      track.endSegment();
      resumesAt = Math.max(resumesAt, nextPause.to);
      nextPause = pausesAhead.pop();
    }
    if (point.t >= resumesAt) track.add(point);
  }
  track.endSegment();
  const { distanceM, ascentM } = track.read();
  return { distanceM, ascentM, path: track.path };
}
