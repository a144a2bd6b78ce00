// An effort's figures, from where it lies in a workout's timeline.
import { roundTo } from '../numbers.js';
import { zoneOf } from '../zones.js';
import { meanOver } from './signals.js';

// In a long effort, the first and last tick may hold a little of what came before and after.
const TRIMMED_FROM_TICKS = 8;

const whole = (value) => (value === null ? null : Math.round(value));

export const ticksIn = ({ fromS, durationS }, stepS) => {
  const from = Math.round(fromS / stepS);
  return [from, Math.max(Math.round((fromS + durationS) / stepS), from + 1)];
};

export const inSeconds = ({ from, to }, stepS) => ({
  fromS: from * stepS,
  durationS: (to - from) * stepS,
});

function metresAt({ distance, stepS }, timeS) {
  const tick = Math.min(Math.floor(timeS / stepS), distance.length - 1);
  const before = distance[tick - 1] ?? 0;
  return before + Math.min(timeS / stepS - tick, 1) * (distance[tick] - before);
}

/** A signal's mean over a span, with stops left out. Null when there is no such signal. */
export function levelIn(span, values, stepS) {
  if (values === null) return null;
  const [from, to] = ticksIn(span, stepS);
  const trim = to - from >= TRIMMED_FROM_TICKS ? 1 : 0;
  return meanOver(values, from + trim, to - trim);
}

/** The heart rate that a span led to, which its first half is too early to show. */
export function heartRateReached(span, { heart }, stepS) {
  if (heart === null) return null;
  const [from, to] = ticksIn(span, stepS);
  const end = Math.max(to - 2, from + 1);
  return meanOver(heart, Math.floor((from + end) / 2), end);
}

/** Takes `{ fromS, durationS }`, and gives an effort as index.js describes it, still unjudged. */
export function measureEffort(span, { timeline, signals, zones }) {
  const { stepS, distance, heartRate, power } = timeline;
  const { fromS, durationS } = span;
  const averageOf = (values) =>
    values === null ? null : meanOver(values, ...ticksIn(span, stepS));
  const metres = distance && metresAt(timeline, fromS + durationS) - metresAt(timeline, fromS);
  const speedMps = levelIn(span, signals.speed, stepS);
  const bpm = heartRateReached(span, signals, stepS);
  return {
    startS: Math.round(fromS),
    durationS: Math.round(durationS),
    distanceM: whole(metres),
    speedMps: speedMps === null ? null : roundTo(speedMps, 3),
    avgHr: whole(averageOf(heartRate)),
    avgPowerW: whole(levelIn(span, signals.power, stepS) ?? averageOf(power)),
    zone: bpm === null ? null : zoneOf(bpm, zones),
    ...{ step: null, kind: null, side: null, isOnTarget: null },
  };
}
