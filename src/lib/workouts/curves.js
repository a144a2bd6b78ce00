// Turns a workout's series into what its charts draw.
import { STILL_MPS } from '@passada/domain/track/stillness';
import { UNITS } from '@passada/domain/units';

import { paceName } from './figures';

const PACE_TICKS_S = [5, 10, 15, 30, 60];
// The lowest few values, such as a stop or the first seconds, would flatten all the rest.
const LOWEST_SHARE = 0.03;

/** `level` is where a value is drawn, `write` words it, and a curve within `flat` says nothing. */
function kindsOf({ sport }, { format }) {
  const units = UNITS[format.units];
  return {
    speed: {
      name: paceName(sport),
      tone: 'action',
      flat: 0.08,
      level: units.speed.fromMetric,
      write: (speedMps) => format.paceOrSpeed(speedMps, sport),
    },
    power: { name: 'power', tone: 'action', flat: 8, write: format.power },
    heartRate: { name: 'heartRate', tone: 'danger', flat: 3, write: format.heartRate },
    altitude: {
      name: 'altitude',
      tone: 'good',
      flat: 10,
      level: units.elevation.fromMetric,
      write: format.elevation,
    },
    cadence: {
      name: 'cadence',
      tone: 'strength',
      flat: 3,
      write: (value) => format.cadence(value, sport),
    },
  };
}

/** Pace is drawn as speed, so that faster is higher and a walk doesn't dwarf the repetitions. */
function paceAxis({ low, high, level }, { format }) {
  const units = UNITS[format.units];
  const { size } = units.distance;
  const nearestS = size / (high - (high - low) / 3) - size / high;
  const stepS = PACE_TICKS_S.filter((step) => step <= nearestS / 2).at(-1) ?? 1;
  const paces = [0.1, 0.5, 0.9].map(
    (share) => stepS * Math.round(size / (low + share * (high - low)) / stepS),
  );
  return {
    yTicks: [...new Set(paces)].map((paceS) => level(size / paceS)),
    formatY: (height) => format.duration(size / units.speed.toMetric(height)),
  };
}

function curveOf(key, kind, { stepS, values: all }, words) {
  const isPace = kind.name === 'pace';
  const values = isPace ? all.map((speedMps) => (speedMps >= STILL_MPS ? speedMps : null)) : all;
  const rising = values.filter((value) => value !== null).sort((a, b) => a - b);
  const low = rising[key === 'altitude' ? 0 : Math.floor(LOWEST_SHARE * rising.length)];
  if (!rising.length || rising.at(-1) - low <= kind.flat) return null;

  const curve = { key, level: (value) => value, ...kind, stepS, values, low, high: rising.at(-1) };
  const formatY = (level) => words.format.number(level, Number.isInteger(level) ? 0 : 1);
  return { ...curve, axis: isPace ? paceAxis(curve, words) : { formatY } };
}

/** The curves that have something to show, in the order of the report. */
export const curvesOf = (workout, words) =>
  Object.entries(kindsOf(workout, words))
    .map(([key, kind]) => workout.series[key] && curveOf(key, kind, workout.series[key], words))
    .filter(Boolean);
