// Distances between fixes, on the WGS 84 ellipsoid.
import { getDistance, getPreciseDistance } from 'geolib';

// geolib rounds to whole metres unless told otherwise, which turns a 1.4 m stride into 1 m.
const PRECISION_M = 0.001;
// About a kilometre: so small a patch is flat, and one measurement serves every fix in it.
const PATCH_DEGREES = 0.01;
const ROWS_TO_POLE = 90 / PATCH_DEGREES;

const scales = new Array(2 * ROWS_TO_POLE + 1);

/** The metres in a degree north and in a degree east. */
function measureScale(lat) {
  const perDegree = (to) => getPreciseDistance({ lat, lon: 0 }, to, PRECISION_M) / PATCH_DEGREES;
  return {
    northM: perDegree({ lat: lat + PATCH_DEGREES, lon: 0 }),
    eastM: perDegree({ lat, lon: PATCH_DEGREES }),
  };
}

function scaleAt(lat) {
  const row = Math.round(lat / PATCH_DEGREES);
  return (scales[ROWS_TO_POLE + row] ??= measureScale(row * PATCH_DEGREES));
}

const square = (value) => value * value;
const wrapLongitude = (lon) => (Math.abs(lon) > 180 ? lon - Math.sign(lon) * 360 : lon);

export function metresBetween(from, to) {
  const north = to.lat - from.lat;
  const east = wrapLongitude(to.lon - from.lon);
  const isFar = Math.abs(north) > 1 || Math.abs(east) > 1;
  if (isFar) return getDistance(from, to, PRECISION_M);
  const { northM, eastM } = scaleAt(from.lat + north / 2);
  return Math.sqrt(square(north * northM) + square(east * eastM));
}

/** How far `middle` lies to the side of the line from `from` to `to`. */
export function metresOffLine(from, middle, to) {
  const lengthM = metresBetween(from, to);
  if (lengthM < PRECISION_M) return metresBetween(from, middle);
  const { northM, eastM } = scaleAt(middle.lat);
  const area =
    (middle.lat - from.lat) * wrapLongitude(to.lon - from.lon) -
    (to.lat - from.lat) * wrapLongitude(middle.lon - from.lon);
  return (Math.abs(area) * northM * eastM) / lengthM;
}

/** Moves `centre` so that it becomes the mean of `count` points, the last of which is `point`. */
export function pullCentre(centre, point, count) {
  centre.lat += (point.lat - centre.lat) / count;
  centre.lon = wrapLongitude(centre.lon + wrapLongitude(point.lon - centre.lon) / count);
}
