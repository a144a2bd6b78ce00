// What the Bluetooth sensors say: journalled about once a second, and shown only while fresh.
import { mean } from '@passada/domain/numbers';
import { bySensor } from '@passada/domain/workouts/metrics';

// Some sensors report four times a second.
const SPACING_S = 0.8;
const FRESH_S = 5;
// A short dropout doesn't change what a step is held to.
const PRESENT_S = 60;

const SAMPLED = bySensor((sensor) => sensor);

/** By a reading's field. `shownOver` is how many values its live figure averages. */
const FIELDS = {
  bpm: { ...SAMPLED.heartRate, shownOver: 1 },
  watts: { ...SAMPLED.power, shownOver: 3 },
  cadence: { ...SAMPLED.cadence, shownOver: 1 },
};

/** `onSample(stream, sample)` gets each value that is worth keeping. */
export function createReadings(onSample) {
  const heard = new Map();
  const isHeard = (field, sinceS) => heard.has(field) && heard.get(field).t >= sinceS;

  function take(field, value, t) {
    const { stream, field: key, range, shownOver } = FIELDS[field];
    if (value === null || value > range[1] || isHeard(field, t - SPACING_S)) return;
    heard.set(field, { t, values: [...(heard.get(field)?.values ?? []), value].slice(-shownOver) });
    if (value >= range[0]) onSample(stream, { t, [key]: value });
  }

  return {
    add: (reading, t) => Object.entries(reading).forEach(([field, value]) => take(field, value, t)),

    read(nowS) {
      const shown = (field) =>
        isHeard(field, nowS - FRESH_S) ? mean(heard.get(field).values) : null;
      return {
        bpm: shown('bpm'),
        watts: shown('watts'),
        cadence: shown('cadence'),
        hasHeart: isHeard('bpm', nowS - PRESENT_S),
        hasCadence: isHeard('cadence', nowS - PRESENT_S),
        hasPower: isHeard('watts', nowS - PRESENT_S),
      };
    },
  };
}
