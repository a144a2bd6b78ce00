// Measures a whole recording or file, by replaying it through the live track.
import { inTimeOrder, isGoodFix } from './fixes.js';
import { Track } from './track.js';

const NO_MORE_PAUSES = { from: Infinity, to: Infinity };

/** Points and pauses `{ from, to }` may come in any order. Nothing counts across a pause. */
export function analyseTrack({ sport, points, pauses = [] }) {
  const track = new Track({ sport });
  const pausesAhead = [...pauses, NO_MORE_PAUSES].sort((a, b) => b.from - a.from);
  let nextPause = pausesAhead.pop();
  let resumesAt = -Infinity;
  for (const point of inTimeOrder(points.filter(isGoodFix))) {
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
