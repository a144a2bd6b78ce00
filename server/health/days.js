// Reads the one value a day of each kind, so that no read grows with the raw samples.
import { normalStart } from '@passada/domain/health/cards';
import { seriesOf, withBmi } from '@passada/domain/health/days';
import { READING_KINDS } from '@passada/domain/health/kinds';

// Times and nights are the costly columns to parse, and only a card's own day shows them.
const RECENT_DAYS = `
  select days.*
  from unnest(:kinds::text[]) as wanted (kind),
  lateral (
    select date from reading_days
    where user_id = :userId and kind = wanted.kind and date <= :today
    order by date desc limit 1
  ) as latest,
  lateral (
    select id, kind, date, value, value2, method, source, origin,
      case when date = latest.date then at end as at,
      case when date = latest.date then night end as night
    from reading_days
    where user_id = :userId and kind = wanted.kind
      and date between least(latest.date, :from) and latest.date
    order by date
  ) as days`;

/** The days that today's normals are made of and, for a kind with none, its last day. */
export async function recentDays({ db, athlete, today }) {
  const values = { kinds: READING_KINDS, userId: athlete.id, today, from: normalStart(today) };
  const { rows } = await db.raw(RECENT_DAYS, values);
  return withBmi(rows, athlete.profile.heightCm);
}

/** One reading a day of a kind, oldest first, from one plain date to another. */
export async function readingsBetween({ db, athlete }, kind, from, to, columns = '*') {
  const days = await db('readingDays')
    .where({ userId: athlete.id })
    .whereIn('kind', kind === 'bmi' ? ['bmi', 'weight'] : [kind])
    .whereBetween('date', [from, to])
    .select(columns);
  return seriesOf(kind === 'bmi' ? withBmi(days, athlete.profile.heightCm) : days, kind);
}
