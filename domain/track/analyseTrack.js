// Measures a whole recording or file, by replaying it through the live track.
import { createTrack } from './createTrack.js';

export function analyseTrack({ sport, points, pauses = [] }) {
  const track = createTrack({ sport });
  const pausesAhead = [...pauses].sort((a, b) => b.from - a.from);
  let resumesAt = -Infinity;
  for (const point of [...points].sort((a, b) => a.t - b.t)) {
    while (pausesAhead.at(-1)?.from < point.t) {
      resumesAt = Math.max(resumesAt, pausesAhead.pop().to);
      track.endSegment();
    }
    if (point.t >= resumesAt) track.add(point);
  }
  track.endSegment();
  const { distanceM, ascentM } = track.read();
  return { distanceM, ascentM, path: track.path };
}
