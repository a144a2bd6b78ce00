// A cleaned path as GeoJSON that is light enough to draw.
import { roundTo } from '../numbers.js';

const MOST_POINTS = 1500;
const CLOSEST_M = 4;

/** A LineString, a MultiLineString where pauses break it, or null when there is no line. */
export function routeOf(path) {
  const spacingM = Math.max((path.at(-1)?.distanceM ?? 0) / MOST_POINTS, CLOSEST_M);
  const segments = [];
  let drawnM = 0;
  for (let index = 0; index < path.length; index += 1) {
    const { lat, lon, distanceM, startsSegment } = path[index];
    const isFirst = startsSegment || index === 0;
    const isLast = path[index + 1]?.startsSegment ?? true;
    if (isFirst) segments.push([]);
    if (!isFirst && !isLast && distanceM - drawnM < spacingM) continue;
    segments.at(-1).push([roundTo(lon, 6), roundTo(lat, 6)]);
    drawnM = distanceM;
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
