// Which of some dates began with a poor night.
import { datesFrom, daysBetween } from '@passada/domain/calendar';
import {
  normalOn,
  normalStart,
  POOR_NIGHT_KINDS,
  poorNightSigns,
} from '@passada/domain/health/cards';
import { seriesOf } from '@passada/domain/health/days';

function wasPoor(days, date) {
  const known = days.filter((day) => day.date <= date);
  const cards = POOR_NIGHT_KINDS.map((kind) => {
    const series = seriesOf(known, kind);
    return [kind, { ...series.at(-1), ...normalOn(series, date) }];
  });
  return poorNightSigns(Object.fromEntries(cards), date).length > 0;
}

export async function poorNightsBetween({ db, athlete }, fromDate, toDate) {
  const days = await db('readingDays')
    .where({ userId: athlete.id })
    .whereIn('kind', POOR_NIGHT_KINDS)
    .whereBetween('date', [normalStart(fromDate), toDate])
    .select(
      'kind',
      'date',
      'value',
      'value2',
      'method',
      db.raw(`night - 'timeline' - 'stages' as night`),
    );
  const dates = datesFrom(fromDate, daysBetween(fromDate, toDate) + 1);
  return days.length ? dates.filter((date) => wasPoor(days, date)) : [];
}
