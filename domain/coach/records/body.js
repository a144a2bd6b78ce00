// Heart rate zones and health readings, as records for the fact sheet.
import { formatReading, readingName } from '../../health/format.js';
import { summaryOf } from '../../health/summary.js';
import { spanOf } from './training.js';

const USUAL_WITHIN = 0.025;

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
  if (Math.abs(value - normal) <= USUAL_WITHIN * Math.abs(normal)) return 'usual';
  return value > normal ? 'above' : 'below';
}

/** Takes a day's reading, a card with its normal, or a value from the profile, which has no date. */
export function readingRecord(reading, { t, format }) {
  const { id, kind, date, normal, normal2, weeklyAverage, band } = reading;
  const name = readingName(reading, t);
  const write = (values) => formatReading({ ...reading, ...values }, format);
  const hasNormal = Number.isFinite(normal);
  return {
    kind: 'reading',
    id,
    date,
    subject: kind,
    title: `${name} · ${date ? format.day(date) : t('records.profile')}`,
    figures: {
      value: { label: name, text: write() },
      normal: hasNormal && write({ value: normal, value2: normal2 }),
      weeklyAverage: weeklyAverage && write(weeklyAverage),
    },
    words: {
      name,
      date: date && format.dayMonth(date),
      comparison: hasNormal && t(`facts.againstNormal.${againstNormal(reading)}`),
      band: band && t(`bands.${band}`),
    },
  };
}

/** Sums up every reading of some days of one kind, given oldest first. */
export function trendRecord(days, { t, format, today }) {
  const last = days.at(-1);
  const name = readingName(last, t);
  const period = spanOf({ from: days[0].date, to: last.date }, { format, today });
  const { average, lowest, highest } = summaryOf(days, today);
  const write = (values) => formatReading({ ...last, ...values }, format);
  return {
    kind: 'trend',
    id: last.id,
    from: days[0].date,
    date: last.date,
    subject: last.kind,
    title: `${name} · ${period}`,
    figures: { average: write(average), lowest: write(lowest), highest: write(highest) },
    words: { name, period },
  };
}
