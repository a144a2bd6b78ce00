// Cuts a signal into bouts, `{ from, to }` in ticks, where it stays at the higher of two levels.
import { clamp, sum } from '../numbers.js';
import { medianOver, smoothedRising } from './signals.js';

const CHANGE_COST_TICKS = 3;
const EDGE_REACH_TICKS = 4;

/** Otsu's split of rising values into two groups: the mean of each, and where the upper begins. */
function splitInTwo(rising) {
  const total = sum(rising);
  let best = { spread: 0, at: 0, low: 0, high: 0 };
  for (let at = 1, below = rising[0]; at < rising.length; below += rising[at], at += 1) {
    const [low, high] = [below / at, (total - below) / (rising.length - at)];
    const spread = at * (rising.length - at) * (high - low) ** 2;
    if (spread > best.spread) best = { spread, at, low, high };
  }
  return best;
}

/** The pairs of levels worth trying. With walked recoveries there are three, so two pairs. */
export function levelsOf(values) {
  const rising = smoothedRising(values, 1);
  const whole = splitInTwo(rising);
  return [whole, splitInTwo(rising.subarray(whole.at))].filter(({ low, high }) => high > 1.1 * low);
}

/** The spans that are nearer `high` than `low`. A change must last before it counts. */
export function boutsBetween(values, { low, high }) {
  const edges = [];
  let [lead, since] = [0, 0];
  values.forEach((value, tick) => {
    const gain = value === null ? -0.25 : clamp((2 * value - low - high) / (high - low), -1, 1);
    lead += edges.length % 2 ? -gain : gain;
    if (lead > CHANGE_COST_TICKS) edges.push(since);
    if (lead <= 0 || lead > CHANGE_COST_TICKS) [lead, since] = [0, tick + 1];
  });
  return edges.flatMap((from, at) =>
    at % 2 ? [] : [{ from, to: edges[at + 1] ?? values.length }],
  );
}

/** Widens a bout to where the signal is halfway down to what lies on each side of it. */
export function widened({ from, to }, values) {
  const level = medianOver(values, from, to);
  function reach(first, direction) {
    const beyond = [first, first + 2 * EDGE_REACH_TICKS * direction].sort((a, b) => a - b);
    const halfway = (level + (medianOver(values, ...beyond) ?? 0)) / 2;
    let ticks = 0;
    while (ticks < EDGE_REACH_TICKS && (values[first + ticks * direction] ?? 0) > halfway)
      ticks += 1;
    return ticks;
  }
  return { from: from - reach(from - 1, -1), to: to + reach(to, 1) };
}
