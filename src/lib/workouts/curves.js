// Turns a workout's series into what its charts draw.
import { clamp, median } from '@passada/domain/numbers';
import { UNITS } from '@passada/domain/units';

import { paceName, SLOWEST_MPS } from './figures';

const PACE_TICKS_S = [10, 15, 30, 60, 120, 300, 600, 1800];

/** Each value's `level` is where it is drawn, and `write` words it. */
function kindsOf({ sport }, { format }) {
  const units = UNITS[format.units];
  return {
    heartRate: { name: 'heartRate', tone: 'danger', write: format.heartRate },
    speed: {
      name: paceName(sport),
      tone: 'action',
      level: units.speed.fromMetric,
      write: (speedMps) => format.paceOrSpeed(speedMps, sport),
    },
    altitude: {
      name: 'altitude',
      tone: 'good',
      level: units.elevation.fromMetric,
      write: format.elevation,
    },
    power: { name: 'power', tone: 'decision', write: format.power },
    cadence: { name: 'cadence', tone: 'strength', write: (value) => format.cadence(value, sport) },
  };
}

/** Faster is higher, standing is a gap, and one slow moment can't flatten the rest. */
function asPace(speeds, { format }) {
  const values = speeds.map((speedMps) => (speedMps >= SLOWEST_MPS ? speedMps : null));
  const moving = values.filter(Boolean);
  const slowest = median(moving) / 2;
  const level = (speedMps) => UNITS[format.units].distance.size / Math.max(speedMps, slowest);
  const [low, high] = [Math.max(...moving), Math.min(...moving)].map(level);
  const stepS = PACE_TICKS_S.find((step) => high - low <= 3 * step) ?? PACE_TICKS_S.at(-1);
  const first = Math.floor(low / stepS);
  const count = clamp(Math.ceil(high / stepS) - first + 1, 2, 5);
  const yTicks = Array.from({ length: count }, (_, index) => (first + index) * stepS);
  return {
    values,
    level,
    axis: { yTicks, yDomain: [yTicks.at(-1), yTicks[0]], formatY: format.duration },
  };
}

/** The curves that have something to show, in the order of the report. */
export const curvesOf = (workout, text) =>
  Object.entries(kindsOf(workout, text))
    .filter(([key]) => workout.series[key])
    .map(([key, kind]) => ({
      key,
      level: (value) => value,
      axis: { formatY: (level) => text.format.number(level, Number.isInteger(level) ? 0 : 1) },
      ...workout.series[key],
      ...kind,
      ...(kind.name === 'pace' && asPace(workout.series.speed.values, text)),
    }))
    .filter(({ values }) => values.some(Boolean));
