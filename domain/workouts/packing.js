// Packs a workout's samples as columns of small whole differences, a fifth of their size as JSON.
import { bySensor } from './metrics.js';

const TIME = { t: 100 };

// How many stored steps make one unit of each field.
const SCALES = {
  points: { ...TIME, lat: 1e7, lon: 1e7, alt: 10, accuracy: 10 },
  distance: { ...TIME, value: 10 },
  ...bySensor(({ field }) => ({ ...TIME, [field]: 1 })),
};

function packColumn(samples, field, scale) {
  const column = [];
  let previous = 0;
  for (const sample of samples) {
    const value = sample[field];
    if (Number.isFinite(value)) {
      const steps = Math.round(value * scale);
      column.push(steps - previous);
      previous = steps;
    } else column.push(null);
  }
  return column;
}

const packStream = (samples, scales) =>
  Object.fromEntries(
    Object.entries(scales).map(([field, scale]) => [field, packColumn(samples, field, scale)]),
  );

function unpackStream(columns, scales) {
  const samples = columns.t.map(() => ({}));
  for (const [field, scale] of Object.entries(scales)) {
    let total = 0;
    columns[field].forEach((difference, index) => {
      total += difference ?? 0;
      samples[index][field] = difference === null ? null : total / scale;
    });
  }
  return samples;
}

function withStreams(workout, convert) {
  const converted = { ...workout };
  for (const [name, scales] of Object.entries(SCALES)) {
    if (workout[name]) converted[name] = convert(workout[name], scales);
  }
  return converted;
}

/** Text that `unpackWorkout` reads back. Fields other than samples are kept as they are. */
export const packWorkout = (workout) => JSON.stringify(withStreams(workout, packStream));

export const unpackWorkout = (text) => withStreams(JSON.parse(text), unpackStream);
