// Turns a workout's timeline into signals of how hard each of its ticks was.
// A signal has one value a tick, and null where the athlete stood or nothing was measured.
import { median } from '../numbers.js';

const STANDING_MPS = { run: 0.7, walk: 0.4, cycle: 1.2 };
// A heart covers about two thirds of the way to a new rate in this time.
const HEART_LAG_S = 30;
// A metre climbed costs about as much as this many on the flat.
const CLIMB_COST = 5;

/** Anything slower is walking, for all but new runners. */
export const JOGGING_MPS = 2;

export const known = (values) => values.filter((value) => value !== null);

/** The mean of ticks `from` up to `to`, or null when none of them is known. */
export function meanOver(values, from = 0, to = values.length) {
  let [total, count] = [0, 0];
  for (let tick = Math.max(from, 0); tick < Math.min(to, values.length); tick += 1) {
    if (values[tick] === null) continue;
    total += values[tick];
    count += 1;
  }
  return count > 0 ? total / count : null;
}

export const medianOver = (values, from, to) => median(known(values.slice(Math.max(from, 0), to)));

/** The known values, each averaged with `reach` on either side, and sorted from the lowest. */
export function smoothedRising(values, reach) {
  const totals = [0];
  for (const value of values) if (value !== null) totals.push(totals[totals.length - 1] + value);
  const means = new Float64Array(totals.length - 1);
  for (let at = 0; at < means.length; at += 1) {
    const [from, to] = [Math.max(at - reach, 0), Math.min(at + reach + 1, means.length)];
    means[at] = (totals[to] - totals[from]) / (to - from);
  }
  return means.sort();
}

/** The change a second at `tick`, taken over `reach` ticks on each side. */
function slopeAt(values, tick, reach, stepS) {
  const [from, to] = [Math.max(tick - reach, 0), Math.min(tick + reach, values.length - 1)];
  const isKnown = to > from && values[from] !== null && values[to] !== null;
  return isKnown ? (values[to] - values[from]) / ((to - from) * stepS) : 0;
}

function speedsOf({ distance, stepS }, durationS) {
  const lastS = Math.max(durationS - (distance.length - 1) * stepS, 1);
  return distance.map((metres, tick) => {
    const tickS = tick + 1 < distance.length ? stepS : Math.min(lastS, stepS);
    return (metres - (distance[tick - 1] ?? 0)) / tickS;
  });
}

/** A stop takes its neighbours with it, since they hold the slowing down and the setting off. */
function stopsIn(speeds, sport) {
  const isStill = speeds.map((speed) => speed < STANDING_MPS[sport]);
  // A trainer's or a treadmill's track never leaves the room.
  if (isStill.filter(Boolean).length > 0.8 * speeds.length) return null;
  return isStill.map((still, tick) => still || Boolean(isStill[tick - 1] || isStill[tick + 1]));
}

/**
 * `{ speed, climbing, power, heart }`, each null unless it covers a good part of the workout.
 * `climbing` is speed with the cost of ascent added, and `heart` the rate that the heart is heading
 * for, which turns when the effort does. A ride's speed says nothing about effort, so it has none.
 */
export function signalsOf({ sport, durationS, timeline }) {
  const { stepS, distance, altitude, heartRate, power } = timeline;
  const speeds = distance === null ? null : speedsOf(timeline, durationS);
  const stops = speeds === null ? null : stopsIn(speeds, sport);

  function signal(values, valueAt = (value) => value) {
    if (values === null || known(values).length < values.length / 2) return null;
    return values.map((value, tick) =>
      value === null || stops?.[tick] ? null : valueAt(value, tick),
    );
  }

  const onFoot = sport === 'cycle' || stops === null ? null : speeds;
  const withClimb = (speed, tick) => speed + CLIMB_COST * slopeAt(altitude, tick, 2, stepS);
  const headedFor = (bpm, tick) => bpm + HEART_LAG_S * slopeAt(heartRate, tick, 2, stepS);
  return {
    speed: signal(onFoot),
    climbing: altitude === null ? null : signal(onFoot, withClimb),
    power: sport === 'cycle' ? signal(power) : null,
    heart: signal(heartRate, headedFor),
  };
}
