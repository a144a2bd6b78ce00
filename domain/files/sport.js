// Tells a file's sport from the name that it gives, or else from its speed.
import { metresBetween } from '../track/geometry.js';
import { STILL_MPS } from '../track/stillness.js';

// In order, so that 'e_biking' is not a ride. A motor does part of that work.
const NAMES = [
  ['other', /motor|\be[_ -]?bik|wheelchair/i],
  ['run', /run|jog|treadmill|corrida/i],
  ['walk', /walk|hik(e|ing)|caminhada/i],
  ['cycle', /cycl|bik(e|ing)|ride\b|mtb|ciclismo|pedal/i],
  ['strength', /strength|weight|muscula/i],
];

const STRETCH_S = 20;
const FASTEST_WALK_MPS = 2;
const FASTEST_RUN_MPS = 5.3;
// A slow ride has a runner's usual speed, but its descents give it away.
const FASTEST_SURGE_MPS = 6.2;

/** Null for no name. Some apps write a number of their own, which names nothing. */
export function sportNamed(name) {
  if (!/[a-z]/i.test(name ?? '')) return null;
  return NAMES.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other';
}

function movingSpeeds(fixes) {
  const speeds = [];
  let from = fixes[0];
  for (const fix of fixes) {
    if (fix.t - from.t < STRETCH_S) continue;
    speeds.push(metresBetween(from, fix) / (fix.t - from.t));
    from = fix;
  }
  return speeds.filter((speed) => speed > STILL_MPS).sort((a, b) => a - b);
}

export function sportFromSpeed(fixes) {
  const speeds = movingSpeeds(fixes);
  if (!speeds.length) return 'other';
  const [usual, surge] = [0.5, 0.9].map((share) => speeds[Math.floor(speeds.length * share)]);
  if (usual > FASTEST_RUN_MPS || surge > FASTEST_SURGE_MPS) return 'cycle';
  return usual > FASTEST_WALK_MPS ? 'run' : 'walk';
}
