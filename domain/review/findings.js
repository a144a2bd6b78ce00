// What is worth telling about how the efforts, or one steady outing, unfolded.
import { mean, median, roundTo } from '../numbers.js';
import { meanOver } from './signals.js';

/** Changes under `even` are none, and those over `clear` are worth a word. */
const CHANGES = {
  speed: { field: 'speedMps', even: 0.03, clear: 0.02 },
  power: { field: 'avgPowerW', even: 0.04, clear: 0.04 },
};
// Strides and a new runner's running go by feel, and getting faster is no merit in them.
const UNPACED = ['stride', 'run'];
const HALVES_FROM_S = 20 * 60;
const CLEAR_SPLIT = 0.03;
const DRIFT = { fromS: 70 * 60, settledS: 600, worthTelling: 0.05 };
// Halves that climb more than this share of their length differently can't be compared.
const LEVEL_GRADE = 0.008;

const measureOf = ({ speed, power }) => (power === null ? speed && 'speed' : 'power');

/** How three or more like efforts followed each other. */
export function pacingOf(efforts, { signals }) {
  const measure = measureOf(signals);
  const areAlike = efforts.every(({ kind }) => kind === efforts[0].kind && !UNPACED.includes(kind));
  if (measure === null || efforts.length < 3 || !areAlike) return [];
  const { field, even, clear } = CHANGES[measure];
  const levels = efforts.map((effort) => effort[field]);
  if (levels.includes(null)) return [];

  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const last = levels.at(-1);
  const earlier = roundTo(mean(levels.slice(0, Math.ceil(levels.length / 2))), 3);
  const hasSlipped = efforts.at(-1).side === 'below' && efforts[0].side !== 'below';
  if (!hasSlipped && high - low <= even * high) return [{ code: 'even', measure, low, high }];
  if (last <= earlier * (1 - clear)) return [{ code: 'faded', measure, earlier, last }];
  if (last >= earlier * (1 + clear)) return [{ code: 'builtUp', measure, earlier, last }];
  return [];
}

export function repetitionsFinding(efforts, { signals }) {
  const measure = measureOf(signals);
  const durations = efforts.map(({ durationS }) => durationS);
  const levels = efforts.flatMap((effort) => effort[CHANGES[measure]?.field ?? 'avgHr'] ?? []);
  return {
    code: 'repetitions',
    count: efforts.length,
    shortestS: Math.min(...durations),
    longestS: Math.max(...durations),
    measure: measure ?? 'heart',
    level: roundTo(median(levels), 3),
  };
}

function isLevel({ altitude, distance }) {
  if (altitude === null || distance === null) return true;
  const [start, middle, end] = [0, altitude.length >> 1, -1].map((tick) => altitude.at(tick));
  return Math.abs(2 * middle - start - end) <= (LEVEL_GRADE * distance.at(-1)) / 2;
}

const halvesOf = (values, from = 0) => {
  const middle = (from + values.length) >> 1;
  return [meanOver(values, from, middle), meanOver(values, middle)];
};

/** How much more heart rate the same pace or power cost in the second half of a long outing. */
export function driftOf({ signals, timeline, durationS }) {
  const measure = measureOf(signals);
  if (measure === null || signals.heart === null || durationS < DRIFT.fromS) return [];
  if (measure === 'speed' && !isLevel(timeline)) return [];
  const from = DRIFT.settledS / timeline.stepS;
  const [output, heart] = [signals[measure], signals.heart].map((each) => halvesOf(each, from));
  if (![...output, ...heart].every(Boolean)) return [];
  const share = roundTo(heart[1] / output[1] / (heart[0] / output[0]) - 1, 3);
  return [{ code: share >= DRIFT.worthTelling ? 'drift' : 'noDrift', measure, share }];
}

/** The second half's pace against the first's. */
export function splitOf({ signals: { speed }, timeline, durationS }) {
  if (speed === null || durationS < HALVES_FROM_S || !isLevel(timeline)) return [];
  const halves = halvesOf(speed);
  if (halves.includes(null)) return [];
  const [earlier, last] = halves.map((level) => roundTo(level, 3));
  const change = last / earlier - 1;
  const turned = change > 0 ? 'fasterHalf' : 'slowerHalf';
  const code = Math.abs(change) < CLEAR_SPLIT ? 'evenHalves' : turned;
  return [{ code, measure: 'speed', earlier, last }];
}
