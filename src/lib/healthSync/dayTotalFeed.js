// Day totals have no change log, so recent days are read again and compared with what was sent.
import { addDays, deviceInstant, deviceWallClock } from '@passada/domain/calendar';

const REREAD_DAYS = 28;

function firstDateToRead(cursor, { since, timeZone }) {
  if (!cursor) return deviceWallClock(since).date;
  // Another time zone has other midnights, which would move steps between days that are over.
  return cursor.timeZone === timeZone ? cursor.firstDate : cursor.lastDate;
}

/** One total for each day and origin, by its id. Parts, such as resting and active energy, add up. */
function totalsById(name, parts) {
  const totals = new Map();
  for (const { date, origin, value } of parts) {
    const id = `${name}:${date}:${origin}`;
    totals.set(id, { id, date, origin, value: Math.round(value) + (totals.get(id)?.value ?? 0) });
  }
  return [...totals.values()].filter(({ value }) => value > 0);
}

function readingOf(measure, { id, date, origin, value }) {
  const midnight = deviceInstant(date);
  const at = midnight.toISOString();
  return {
    externalId: id,
    origin,
    ...measure,
    at,
    value,
    utcOffsetMin: -midnight.getTimezoneOffset(),
  };
}

export const dayTotalFeed = ({ name, kind, method, read }, { since, now, timeZone }) => ({
  async *pages(cursor) {
    const from = firstDateToRead(cursor, { since, timeZone });
    if (deviceInstant(from) >= now) return;
    const totals = totalsById(name, await read(deviceInstant(from), now));
    // An empty read may be a refusal, so it erases nothing.
    if (!totals.length) return;

    const sent = (cursor?.sent ?? []).filter(({ date }) => date >= from);
    const isSent = (total) =>
      sent.some(({ id, value }) => id === total.id && value === total.value);
    const isGone = ({ id }) => !totals.some((total) => total.id === id);
    const lastDate = deviceWallClock(now).date;
    const [, firstDate] = [from, addDays(lastDate, -REREAD_DAYS)].sort();

    yield {
      readings: totals
        .filter((total) => !isSent(total))
        .map((total) => readingOf({ kind, method }, total)),
      deletions: sent.filter(isGone).map(({ id }) => id),
      cursor: {
        timeZone,
        firstDate,
        lastDate,
        sent: totals.filter(({ date }) => date >= firstDate),
      },
    };
  },
});
