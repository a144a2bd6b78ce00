// Heart rate zones and health readings, as records for the fact sheet.
import { formatReading } from '../../health/format.js';
import { mean } from '../../numbers.js';

export const zonesRecord = ({ t, format, athlete: { zones, zoneBasis } }) => ({
  kind: 'zones',
  title: t('records.zones'),
  figures: {
    ...Object.fromEntries(
      zones.map((zone) => [
        `zone${zone.index}`,
        { label: t('zones.long', { zone: zone.index }), text: format.heartRateBand(zone) },
      ]),
    ),
    maxHr: format.heartRate(zoneBasis.maxHr),
  },
});

function againstNormal({ value, normal }) {
  if (typeof normal !== 'number') return undefined;
  if (value === normal) return 'at the normal';
  return value > normal ? 'above the normal' : 'below the normal';
}

/** Takes a day's reading, or a card with its normal. */
export function readingRecord(reading, { t, format }) {
  const name = t(`readings.${reading.kind}`);
  const write = (values) => formatReading({ ...reading, ...values }, format);
  const hint = againstNormal(reading);
  return {
    kind: 'reading',
    id: reading.id,
    date: reading.date,
    subject: reading.kind,
    title: `${name} · ${format.day(reading.date)}`,
    hint,
    figures: {
      value: { label: name, text: write() },
      normal: hint && write({ value: reading.normal, value2: reading.normal2 }),
      weeklyAverage: reading.weeklyAverage && write(reading.weeklyAverage),
    },
    words: {
      name,
      date: format.dayMonth(reading.date),
      band: reading.band && t(`bands.${reading.band}`),
    },
  };
}

/** Sums up several days of one kind, given oldest first. */
export function trendRecord(days, { t, format }) {
  const last = days.at(-1);
  const byValue = [...days].sort((a, b) => a.value - b.value);
  const meanOf = (field) => mean(days.map((day) => day[field]));
  const span = `${format.dayMonthShort(days[0].date)} – ${format.dayMonthShort(last.date)}`;
  return {
    kind: 'trend',
    id: last.id,
    subject: last.kind,
    title: `${t(`readings.${last.kind}`)} · ${span}`,
    figures: {
      average: formatReading({ ...last, value: meanOf('value'), value2: meanOf('value2') }, format),
      lowest: formatReading(byValue[0], format),
      highest: formatReading(byValue.at(-1), format),
    },
    words: { name: t(`readings.${last.kind}`), period: span },
  };
}
