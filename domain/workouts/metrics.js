// Every figure that a workout can have: what is possible, where it comes from, and how it is shown.
import { STILL_MPS } from '../track/stillness.js';

export const MAX_HOURS = 48;
export const MAX_DURATION_S = MAX_HOURS * 3600;
export const MAX_SPEED_MPS = 40;
export const HEART_RATE_RANGE = [25, 250];

/**
 * In the order of the report. `name` is its text key and `measure` its formatter. A source may
 * state it within its `range`, or it is worked out from one of its `streams` of samples. With a
 * `sensor`, it is the mean of that `field` of the samples, which may read as low as `least`.
 */
export const METRICS = {
  distanceM: {
    name: 'distance',
    measure: 'distance',
    range: [1, MAX_DURATION_S * MAX_SPEED_MPS],
    streams: ['distance', 'points'],
  },
  durationS: { name: 'duration', measure: 'duration', range: [1, MAX_DURATION_S], streams: [] },
  avgHr: {
    name: 'avgHr',
    measure: 'heartRate',
    range: HEART_RATE_RANGE,
    streams: ['heartRate'],
    sensor: { field: 'bpm', least: HEART_RATE_RANGE[0] },
  },
  maxHr: { name: 'maxHr', measure: 'heartRate', range: HEART_RATE_RANGE, streams: ['heartRate'] },
  ascentM: { name: 'ascent', measure: 'elevation', range: [0, 40_000], streams: ['points'] },
  avgPowerW: {
    name: 'power',
    measure: 'power',
    range: [1, 2500],
    streams: ['power'],
    sensor: { field: 'value', least: 0 },
  },
  weightedPowerW: { name: 'weightedPower', measure: 'power', range: [1, 2500], streams: ['power'] },
  cadence: {
    name: 'cadence',
    measure: 'cadence',
    range: [1, 300],
    streams: ['cadence'],
    sensor: { field: 'value', least: 1 },
  },
  calories: { name: 'calories', measure: 'calories', range: [1, 50_000], streams: [] },
};

export const METRIC_FIELDS = Object.keys(METRICS);

/** Each sensor's `stream`, the `field` and `range` of its samples, and the figure of their `mean`. */
export const SENSORS = METRIC_FIELDS.filter((mean) => METRICS[mean].sensor).map((mean) => {
  const { streams, range, sensor } = METRICS[mean];
  return { mean, stream: streams[0], field: sensor.field, range: [sensor.least, range[1]] };
});

/** `{ distanceM: valueOf('distanceM'), durationS: … }` */
export const byMetric = (valueOf) =>
  Object.fromEntries(METRIC_FIELDS.map((field) => [field, valueOf(field)]));

/** `{ heartRate: valueOf(sensor), power: … }`, or under the names of their `mean`. */
export const bySensor = (valueOf, key = 'stream') =>
  Object.fromEntries(SENSORS.map((sensor) => [sensor[key], valueOf(sensor)]));

/** The average speed of a workout, lap or split. Null when the athlete was as good as standing. */
export function speedOf({ distanceM, durationS }) {
  if (!distanceM || !durationS) return null;
  const speedMps = distanceM / durationS;
  return speedMps < STILL_MPS ? null : speedMps;
}

/** The figures that a workout has, each as `{ field, name, measure, value }`. */
export const metricsOf = (workout) =>
  Object.entries(METRICS)
    .filter(([field]) => Number.isFinite(workout[field]))
    .map(([field, { name, measure }]) => ({ field, name, measure, value: workout[field] }));
