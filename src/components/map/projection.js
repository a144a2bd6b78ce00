// Web Mercator arithmetic: where a route and its tiles fall in a view of a given size.
import { clamp } from '@passada/domain/numbers';

export const TILE_SIZE = 256;

const FOLLOW_ZOOM = 15;
const CLOSEST_ZOOM = 17;
const PADDING = 26;

/** From `[lon, lat]` to the world as a unit square, and back. */
const toWorld = ([lon, lat]) => [
  lon / 360 + 0.5,
  0.5 - Math.asinh(Math.tan((clamp(lat, -85, 85) * Math.PI) / 180)) / (2 * Math.PI),
];
const fromWorld = ([x, y]) => [
  (x - Math.floor(x) - 0.5) * 360,
  (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
];

// The short way round, so that a route across the date line stays in one piece.
const eastOf = (x, originX) => x - originX - Math.round(x - originX);

function fitted(places, width, height) {
  const points = places.map(toWorld);
  const xs = points.map(([x]) => points[0][0] + eastOf(x, points[0][0]));
  const ys = points.map(([, y]) => y);
  const [west, east, north, south] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const size = Math.min(
    (width - 2 * PADDING) / (east - west),
    (height - 2 * PADDING) / (south - north),
  );
  return {
    centre: [(west + east) / 2, (north + south) / 2],
    zoom: clamp(Math.log2(size / TILE_SIZE), 1, CLOSEST_ZOOM),
  };
}

/** A view that follows `position`, or else holds all of `lines`. */
export function viewOf({ lines, position, width, height }) {
  const { centre, zoom } = position
    ? { centre: toWorld([position.lon, position.lat]), zoom: FOLLOW_ZOOM }
    : fitted(lines.flat(), width, height);
  return { centre, zoom, width, height, worldSize: TILE_SIZE * 2 ** zoom };
}

export function pointIn({ centre, worldSize, width, height }, place) {
  const [x, y] = toWorld(place);
  return [width / 2 + eastOf(x, centre[0]) * worldSize, height / 2 + (y - centre[1]) * worldSize];
}

/** The view as react-native-maps takes it. */
export function regionOf({ centre, worldSize, width, height }) {
  const [longitude, latitude] = fromWorld(centre);
  const [, top] = fromWorld([centre[0], centre[1] - height / 2 / worldSize]);
  return {
    latitude,
    longitude,
    latitudeDelta: 2 * (top - latitude),
    longitudeDelta: (360 * width) / worldSize,
  };
}

/** The tiles that cover a view, each with its `frame` in whole points so that no seams show. */
export function tilesOf({ centre, zoom, worldSize, width, height }) {
  const z = Math.round(zoom);
  const count = 2 ** z;

  function along(middle, length) {
    const edge = (index) => Math.round(length / 2 + (index / count - middle) * worldSize);
    const strips = [];
    let index = Math.floor((middle - length / 2 / worldSize) * count);
    for (; edge(index) < length; index += 1) {
      strips.push({ index, start: edge(index), size: edge(index + 1) - edge(index) });
    }
    return strips;
  }

  const rows = along(centre[1], height).filter(({ index }) => index >= 0 && index < count);
  return along(centre[0], width).flatMap((column) =>
    rows.map((row) => ({
      key: `${z}/${column.index}/${row.index}`,
      z,
      x: ((column.index % count) + count) % count,
      y: row.index,
      frame: { left: column.start, top: row.start, width: column.size, height: row.size },
    })),
  );
}
