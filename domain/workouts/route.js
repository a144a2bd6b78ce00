// A cleaned path as GeoJSON that is light enough to draw.
import { roundTo } from '../numbers.js';
import { metresBetween } from '../track/geometry.js';

const MOST_POINTS = 1500;
const CLOSEST_M = 4;
const LONGEST_STRAIGHT_M = 100;
const UNSEEN_BEND_M = 1;

/** A path that is hardly longer than the straight line between its ends can't stray far from it. */
function isStraight(from, to) {
  const lengthM = to.distanceM - from.distanceM;
  const directM = metresBetween(from, to);
  return lengthM <= LONGEST_STRAIGHT_M && lengthM ** 2 - directM ** 2 <= (2 * UNSEEN_BEND_M) ** 2;
}

/** A LineString, a MultiLineString where pauses break it, or null when there is no line. */
export function routeOf(path) {
  const spacingM = Math.max((path.at(-1)?.distanceM ?? 0) / MOST_POINTS, CLOSEST_M);
  const segments = [];
  let drawn = null;
  for (let index = 0; index < path.length; index += 1) {
    const point = path[index];
    const next = path[index + 1];
    if (point.startsSegment) segments.push([]);
    else if (next && !next.startsSegment) {
      if (point.distanceM - drawn.distanceM < spacingM || isStraight(drawn, next)) continue;
    }
    segments.at(-1).push([roundTo(point.lon, 6), roundTo(point.lat, 6)]);
    drawn = point;
  }

  const lines = segments.filter((line) => line.length > 1);
  if (lines.length > 1) return { type: 'MultiLineString', coordinates: lines };
  return lines.length ? { type: 'LineString', coordinates: lines[0] } : null;
}

/** A route's lines, each a list of `[lon, lat]`. */
export function linesOf(route) {
  if (!route) return [];
  return route.type === 'LineString' ? [route.coordinates] : route.coordinates;
}
