// Invented outings with a known answer, and seeded GPS error to lay over them.
import { getPreciseDistance } from 'geolib';

import { seededRandom } from '../../../dev/samples/outing.js';

export const START = { lat: -23.5874, lon: -46.6576 };

const metresPerDegree = (lat, lon) =>
  getPreciseDistance(START, { lat: START.lat + lat / 100, lon: START.lon + lon / 100 }, 0.01) * 100;
const NORTH_M = metresPerDegree(1, 0);
const EAST_M = metresPerDegree(0, 1);

export const shift = (fix, { northM = 0, eastM = 0 }) => ({
  ...fix,
  lat: fix.lat + northM / NORTH_M,
  lon: fix.lon + eastM / EAST_M,
});

/** A fix each second along legs of `{ seconds, speedMps, grade?, turnPerS? }`, turns in radians. */
export function outing(...legs) {
  const fixes = [{ t: 0, ...START, alt: 760, accuracy: 8 }];
  let heading = 1;
  for (const { seconds, speedMps, grade = 0, turnPerS = 0 } of legs) {
    for (let second = 0; second < seconds; second += 1) {
      const last = fixes.at(-1);
      heading += turnPerS;
      const step = { northM: speedMps * Math.cos(heading), eastM: speedMps * Math.sin(heading) };
      fixes.push({ ...shift(last, step), t: last.t + 1, alt: last.alt + speedMps * grade });
    }
  }
  return fixes;
}

function seededNormal(seed) {
  const uniform = seededRandom(seed);
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

/** Standard deviations on each axis: of error new in each fix, and of error that lasts `memoryS`. */
export const NOISES = {
  white: { whiteM: 3 },
  wandering: { wanderM: 2.5, memoryS: 60 },
  mixed: { whiteM: 1, wanderM: 2, memoryS: 30 },
};

export function withNoise(fixes, { whiteM = 0, wanderM = 0, memoryS = 1 }, seed) {
  const normal = seededNormal(seed);
  function errorOnOneAxis() {
    let wander = wanderM * normal();
    return (seconds) => {
      const kept = Math.exp(-seconds / memoryS);
      wander = kept * wander + Math.sqrt(1 - kept ** 2) * wanderM * normal();
      return wander + whiteM * normal();
    };
  }
  const [north, east, up] = [errorOnOneAxis(), errorOnOneAxis(), errorOnOneAxis()];
  return fixes.map((fix, index) => {
    const seconds = index ? fix.t - fixes[index - 1].t : 0;
    const alt = fix.alt === null ? null : fix.alt + up(seconds);
    return { ...shift(fix, { northM: north(seconds), eastM: east(seconds) }), alt };
  });
}
