// The route for the live map, held to a fixed number of points so that drawing it never slows.
import { metresBetween } from '@passada/domain/track/geometry';

const MOST_POINTS = 200;
const SPACING_M = 15;
// A pause that moved the athlete less than this leaves no gap in the line.
const VISIBLE_GAP_M = 50;

/** How much shorter the line would be without the middle point. The ends of a line must stay. */
function detourM(before, point, after) {
  if (!after || point.startsLine || after.startsLine) return Infinity;
  return metresBetween(before, point) + metresBetween(point, after) - metresBetween(before, after);
}

function weigh(points, index) {
  if (index > 0) points[index].detourM = detourM(...points.slice(index - 1, index + 2));
}

function dropStraightest(points) {
  const index = points.reduce(
    (best, point, at) => (point.detourM < points[best].detourM ? at : best),
    0,
  );
  if (!index) return;
  points.splice(index, 1);
  weigh(points, index - 1);
  weigh(points, index);
}

/** Follows a track's growing `path`. Gives lists of `[lon, lat]` that reach on to `tip`. */
export function createLiveLine(path) {
  let points = [];
  let taken = 0;
  let newest;

  function take({ lat, lon, startsSegment }) {
    const awayM = points.length ? metresBetween(points.at(-1), { lat, lon }) : Infinity;
    if (awayM < SPACING_M) return;
    const startsLine = startsSegment && awayM > VISIBLE_GAP_M;
    points.push({ lat, lon, startsLine, detourM: Infinity });
    weigh(points, points.length - 2);
    if (points.length > MOST_POINTS) dropStraightest(points);
  }

  return (tip) => {
    // The track takes back a start that proves false.
    if (path[taken - 1] !== newest) [points, taken] = [[], 0];
    for (; taken < path.length; taken += 1) take(path[taken]);
    newest = path.at(-1);

    const lines = [];
    for (const { lat, lon, startsLine } of points) {
      if (startsLine) lines.push([]);
      lines.at(-1).push([lon, lat]);
    }
    if (tip) lines.at(-1)?.push([tip.lon, tip.lat]);
    return lines;
  };
}
