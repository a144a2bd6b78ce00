// Writes a reading of any kind in the athlete's language and units.
import { joinUnit } from '../format/index.js';
import { KINDS } from './kinds.js';

/** The reading's `{ value, unit }`, for showing the two apart. */
export function readingParts({ kind, value, value2, method }, format) {
  if (method === 'deviation') {
    const change = format.parts.temperatureChange(value);
    const isRise = value > 0 && /[1-9]/.test(change.value);
    return isRise ? { ...change, value: `+${change.value}` } : change;
  }
  const { measure, decimals } = KINDS[kind];
  return format.parts[measure](value, kind === 'bpSys' ? value2 : decimals);
}

/** Such as '7 h 10 min', '185/112 mmHg' or '+0.3 °C'. */
export const formatReading = (reading, format) => joinUnit(readingParts(reading, format));

/** What the reading is called. Active energy is only a part of the calories burned. */
export const readingName = ({ kind, method }, t) =>
  t(method === 'active' ? 'health.activeCalories' : `readings.${kind}`);
