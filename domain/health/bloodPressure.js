// Blood pressure in the bands of the 2020 Brazilian guideline.
import { mean } from '../numbers.js';
import { formatReading } from './format.js';

/** Each band with the systolic and the diastolic pressure at which it starts, in mmHg. */
export const BANDS = [
  { name: 'optimal', systolic: 0, diastolic: 0 },
  { name: 'normal', systolic: 120, diastolic: 80 },
  { name: 'borderline', systolic: 130, diastolic: 85 },
  { name: 'stage1', systolic: 140, diastolic: 90 },
  { name: 'stage2', systolic: 160, diastolic: 100 },
  { name: 'stage3', systolic: 180, diastolic: 110 },
];

/** The higher of the two pressures' bands. They are rounded first, as they are when shown. */
export const bandOf = (systolic, diastolic) =>
  BANDS.findLast(
    (band) => Math.round(systolic) >= band.systolic || Math.round(diastolic) >= band.diastolic,
  ).name;

export const needsCare = ({ value, value2 }) => bandOf(value, value2) === 'stage3';

/** How far back the average and the warning look. */
export const PRESSURE_DAYS = 7;

/** The advice to seek care about the first of the readings that needs it, or null. */
export function warningAbout(readings, { t, format }) {
  const reading = readings.find(needsCare);
  if (!reading) return null;
  return t('health.warning', {
    date: format.dayMonth(reading.date),
    reading: formatReading(reading, format),
  });
}

export function averagePressure(readings) {
  if (!readings.length) return null;
  const value = Math.round(mean(readings.map((reading) => reading.value)));
  const value2 = Math.round(mean(readings.map((reading) => reading.value2)));
  return { value, value2, band: bandOf(value, value2), count: readings.length };
}
