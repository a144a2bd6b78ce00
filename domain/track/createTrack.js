// Measures a track one fix at a time, for the live screen, the report and the server alike.
import { getDistance } from 'geolib';

import { isGoodFix } from './fixes.js';

const TOP_SPEED_MPS = { walk: 12, run: 12, cycle: 40 };

export function createTrack({ sport }) {
  const path = [];
  let last = null;
  let distanceM = 0;
  let ascentM = null;
  let speedMps = null;

  function add(fix) {
    if (!isGoodFix(fix) || fix.t <= last?.t) return;
    const { t, lat, lon, alt = null } = fix;
    if (last) {
      const legM = getDistance(last, fix, 0.01);
      if (legM / (t - last.t) > (TOP_SPEED_MPS[sport] ?? TOP_SPEED_MPS.cycle)) return;
      speedMps = legM / (t - last.t);
      distanceM += legM;
      if (alt !== null && last.alt !== null) ascentM += Math.max(0, alt - last.alt);
    }
    last = { t, lat, lon, alt, distanceM, startsSegment: !last };
    path.push(last);
  }

  function endSegment() {
    last = null;
    speedMps = null;
  }

  const read = () => ({
    distanceM,
    ascentM,
    speedMps,
    isStill: speedMps !== null && speedMps < 0.3,
    position: last && { t: last.t, lat: last.lat, lon: last.lon },
  });

  return { add, endSegment, read, path };
}
