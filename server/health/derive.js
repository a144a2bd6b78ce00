// Derives the days that changed readings bear on. Samples stay in the database, which sums them up,
// and dates go a few at a time, so neither memory nor any one step grows with what is stored.
import { addDays, datesFrom } from '@passada/domain/calendar';
import { measuredDaysOf, sleptDaysOf } from '@passada/domain/health/days';
import { isRunningTotal, KINDS, OVERNIGHT_KINDS } from '@passada/domain/health/kinds';

import { changeAthlete } from '../core/scope.js';

// A segment of sleep can be two days long, and join the night beside it.
const REACH_DAYS = 2;
const NIGHTS_AT_A_TIME = 7;
const MEASURES_AT_A_TIME = 200;
// Far past any real day: three devices naming a stage each half minute, and every app in a phone.
const MOST_SPANS_A_DAY = 3000;
const MOST_TALLIES_A_DAY = 100;

const MEASURED_ASLEEP = OVERNIGHT_KINDS.filter((kind) => kind !== 'sleep');

const SEGMENTS = `
  select segment.* from unnest(:dates::date[]) as wanted (date),
  lateral (
    select *, sum(coalesce(jsonb_array_length(stages -> 'spans'), 1))
      over (order by value desc, at, external_id) as spans_so_far
    from readings where user_id = :userId and kind = 'sleep' and date = wanted.date
  ) as segment
  where spans_so_far <= ${MOST_SPANS_A_DAY}
  order by at, source, external_id`;

const nightOf = (date) => `(
  select coalesce((
    select tstzrange(at - (night ->> 'lengthMin')::int * interval '1 minute', at, '[]')
    from reading_days
    where user_id = :userId and kind = 'sleep' and date = ${date} and not night @> '{"isNap": true}'
  ), 'empty') as span
  offset 0)`;

// A measure taken asleep belongs to the date of waking, and any other to its own.
const TALLIES = `
  select wanted.kind, wanted.date, tally.*, chosen.*
  from unnest(:kinds::text[], :dates::date[], :overnight::bool[], :totals::bool[], :spread::bool[])
    as wanted (kind, date, is_overnight, is_total, has_spread),
  lateral ${nightOf('wanted.date')} as last_night,
  lateral ${nightOf('wanted.date + 1')} as tonight,
  lateral (
    select method, source, origin, is_overnight and at <@ last_night.span as is_asleep,
      count(*) as count, avg(value) as mean, avg(value2) as mean2,
      min(array[value, value2]) filter (where has_spread) as lowest,
      max(array[value, value2]) filter (where has_spread) as highest,
      (array_agg(id order by case when is_total then value end desc, at desc, external_id))[1] as id
    from readings
    where user_id = :userId and kind = wanted.kind
      and date between wanted.date - (is_overnight and not isempty(last_night.span))::int and wanted.date
      and (not is_overnight or at <@ last_night.span or date = wanted.date and not at <@ tonight.span)
    group by 1, 2, 3, 4 order by 1, 2, 3, 4 limit ${MOST_TALLIES_A_DAY}
  ) as tally,
  lateral (select at, value, value2 from readings where id = tally.id offset 0) as chosen`;

const FORGET_DAYS = `
  delete from reading_days where ctid = any(array(
    select day.ctid from unnest(:kinds::text[], :dates::date[]) as wanted (kind, date),
    lateral (
      select ctid from reading_days
      where user_id = :userId and kind = wanted.kind and date = wanted.date offset 0
    ) as day))
  returning date, at, night -> 'lengthMin' as length_min, night -> 'isNap' as is_nap`;

const around = (dates) =>
  [
    ...new Set(dates.flatMap((date) => datesFrom(addDays(date, -REACH_DAYS), 2 * REACH_DAYS + 1))),
  ].sort();

const distinct = (slots) => [
  ...new Map(slots.map(({ kind, date }) => [`${kind} ${date}`, { kind, date }])).values(),
];

function* partsOf(items, size) {
  for (let from = 0; from < items.length; from += size) yield items.slice(from, from + size);
}

const bindingsFor = ({ athlete }, slots) => ({
  userId: athlete.id,
  kinds: slots.map(({ kind }) => kind),
  dates: slots.map(({ date }) => date),
});

/** Gives what the slots held before. */
async function replaceDays(scope, slots, days) {
  const { db, athlete } = scope;
  const { rows: former } = await db.raw(FORGET_DAYS, bindingsFor(scope, slots));
  if (days.length)
    await db('readingDays').insert(days.map((day) => ({ ...day, userId: athlete.id })));
  return former;
}

/** Gives the dates whose night now begins or ends at another time. */
async function deriveNights(scope, dates) {
  const { rows } = await scope.db.raw(SEGMENTS, { userId: scope.athlete.id, dates: around(dates) });
  const days = sleptDaysOf(rows).filter(({ date }) => dates.includes(date));
  const former = await replaceDays(
    scope,
    dates.map((date) => ({ kind: 'sleep', date })),
    days,
  );

  const current = days.map(({ date, at, night }) => ({ date, at, ...night }));
  function spanOn(date, sleeps) {
    const night = sleeps.find((sleep) => sleep.date === date && !sleep.isNap);
    return night ? `${night.at.getTime()} ${night.lengthMin}` : null;
  }
  return dates.filter((date) => spanOn(date, former) !== spanOn(date, current));
}

async function deriveMeasures(scope, slots) {
  const { rows: tallies } = await scope.db.raw(TALLIES, {
    ...bindingsFor(scope, slots),
    overnight: slots.map(({ kind }) => MEASURED_ASLEEP.includes(kind)),
    totals: slots.map(({ kind }) => isRunningTotal(kind)),
    spread: slots.map(({ kind }) => KINDS[kind].daily === 'last'),
  });
  await replaceDays(scope, slots, measuredDaysOf(tallies));
}

/** `touched` holds the `{ kind, date }` of each reading that came, changed or went. */
export async function refreshDays(scope, touched) {
  // PostgreSQL overrates these queries, and would spend longer compiling than running them.
  await scope.db.raw('set local jit = off');
  const slots = distinct(touched);
  const sleptOn = slots.filter(({ kind }) => kind === 'sleep').map(({ date }) => date);
  const movedNights = [];
  for (const dates of partsOf(around(sleptOn), NIGHTS_AT_A_TIME)) {
    movedNights.push(...(await deriveNights(scope, dates)));
  }

  const evenings = movedNights.flatMap((date) =>
    MEASURED_ASLEEP.map((kind) => ({ kind, date: addDays(date, -1) })),
  );
  const measures = [...slots.filter(({ kind }) => kind !== 'sleep'), ...evenings].flatMap((slot) =>
    KINDS[slot.kind].overnight ? [slot, { ...slot, date: addDays(slot.date, 1) }] : slot,
  );
  for (const part of partsOf(distinct(measures), MEASURES_AT_A_TIME)) {
    await deriveMeasures(scope, part);
  }
}

/** Derives again the days that a migration has marked as made by older rules. */
export async function catchUp(context) {
  for (const id of await context.db('users').where({ hasOutdatedDays: true }).pluck('id')) {
    await changeAthlete(context, id, async (scope) => {
      if (!scope.athlete.hasOutdatedDays) return;
      await refreshDays(
        scope,
        await scope.db('readings').where({ userId: id }).distinct('kind', 'date'),
      );
      await scope.db('users').where({ id }).update({ hasOutdatedDays: false });
    });
  }
}
