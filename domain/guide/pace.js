// Speed over any span of a recording. Over a whole track a jump of 20 m is nothing, but over a
// repetition it is half a minute a kilometre, so this follows the strides between fixes instead.
import { metresBetween } from '../track/geometry.js';
import { createMeans } from './means.js';

const SHORTEST_S = 3;
// Over this long a bend is nearly straight, and the wobble of single fixes cancels out.
const CHORD_S = 4;
// Nothing is known of the way that the athlete took during a longer silence.
const GAP_S = 10;
// A stride this far from the last few is a jump, going out or coming back. Where fixes scatter,
// it has to be so many times further than is usual.
const JUMP = { mps: 8, timesUsual: 4, usualOver: 20, mostInARow: 2 };
const ACCURACY_OVER_S = 600;

function velocityBetween(from, to) {
  const corner = { lat: to.lat, lon: from.lon };
  const seconds = to.t - from.t;
  return {
    north: (Math.sign(to.lat - from.lat) * metresBetween(from, corner)) / seconds,
    east: (Math.sign(to.lon - from.lon) * metresBetween(corner, to)) / seconds,
  };
}

const apart = (one, other) => Math.hypot(one.north - other.north, one.east - other.east);

export function createPace() {
  const [speeds, accuracies] = [createMeans(), createMeans()];
  let last = null;
  let chord = [];
  // The mean over the chord.
  let velocity = null;
  let usualMissMps = 0;
  let jumps = 0;

  function believed(measured) {
    const missMps = velocity === null ? 0 : apart(measured, velocity);
    const limitMps = Math.max(JUMP.mps, JUMP.timesUsual * usualMissMps);
    usualMissMps += (Math.min(missMps, limitMps) - usualMissMps) / JUMP.usualOver;
    jumps = missMps > limitMps && jumps < JUMP.mostInARow ? jumps + 1 : 0;
    return jumps > 0 ? velocity : measured;
  }

  function advance(stride, t) {
    const from = chord.at(-1);
    const along = (axis) => from[axis] + stride[axis] * (t - from.t);
    chord.push({ t, north: along('north'), east: along('east') });
    while (t - chord[1].t >= CHORD_S) chord.shift();
    const rate = (axis) => (along(axis) - chord[0][axis]) / (t - chord[0].t);
    velocity = { north: rate('north'), east: rate('east') };
  }

  return {
    /** Takes each fix that counts, with the seconds of exercise done by then. */
    add(fix, activeS) {
      if (last !== null && fix.t - last.t <= GAP_S) {
        advance(believed(velocityBetween(last, fix)), fix.t);
        const middleS = activeS - CHORD_S / 2;
        speeds.add(Math.hypot(velocity.north, velocity.east), middleS, fix.t - last.t);
        accuracies.add(fix.accuracy, middleS);
      } else chord = [{ t: fix.t, north: 0, east: 0 }];
      last = fix;
    },

    /** A mean, as in means.js, with the `accuracyM` that fixes have stated lately. */
    between(fromS, toS) {
      const speed = speeds.between(fromS, toS);
      if (speed === null || speed.seconds < SHORTEST_S) return null;
      const { value, seconds } = speed;
      return { value, seconds, accuracyM: accuracies.between(fromS - ACCURACY_OVER_S, toS).value };
    },
  };
}
