// One kind of reading over a week, a month or a year.
import { wallClockAtOffset } from '@passada/domain/calendar';
import { normalOn, normalStart } from '@passada/domain/health/cards';
import { chartOf, periodStart } from '@passada/domain/health/chart';
import { groupsOf, writerOf } from '@passada/domain/health/groups';
import { TYPED_KINDS } from '@passada/domain/health/kinds';

import { readingsBetween } from './days.js';

const MAX_ENTRIES = 60;

// A year's points are weekly averages, which have no use for each night's stages.
const YEAR_COLUMNS = [
  'kind',
  'date',
  'value',
  'value2',
  'method',
  'source',
  'origin',
  'count',
  'spread',
];

async function entriesOf({ db, athlete }, kind, from, until) {
  const readings = await db('readings')
    .where({ userId: athlete.id, kind })
    .whereBetween('date', [from, until])
    .orderByRaw('date desc, at desc')
    .limit(MAX_ENTRIES);
  return readings.map((reading) => ({
    ...reading,
    clientId: reading.source === 'manual' ? reading.externalId : null,
    time: wallClockAtOffset(reading.at, reading.offsetMin).time,
  }));
}

function sourcesOf(readings) {
  const changes = readings.filter(
    ({ source, origin }, index) =>
      source !== readings[index - 1]?.source || origin !== readings[index - 1].origin,
  );
  return groupsOf(changes, writerOf).map(([first]) => first);
}

export async function healthChart(scope, kind, { period, until = scope.today }) {
  const from = periodStart(period, until);
  const [earliest] = [from, normalStart(until)].sort();
  const columns = period === 'year' ? YEAR_COLUMNS : '*';
  const series = await readingsBetween(scope, kind, earliest, until, columns);
  const entries = TYPED_KINDS.includes(kind) ? await entriesOf(scope, kind, from, until) : [];
  const shown = [...series.filter(({ date }) => date >= from), ...entries];

  return {
    kind,
    period,
    method: series.at(-1)?.method ?? null,
    ...chartOf(series, { period, until, today: scope.today }),
    ...normalOn(series, until),
    sources: sourcesOf(shown),
    entries,
  };
}
