// Readings for server tests, written in São Paulo's time. Today is Monday 4 January 2027.
import { randomUUID } from 'node:crypto';

import { addDays } from '@passada/domain/calendar';

export const TODAY = '2027-01-04';
export const WATCH = 'com.garmin.android.apps.connectmobile';
export const PHONE = 'com.google.android.apps.fitness';

export const at = (time, daysAgo = 0) => `${addDays(TODAY, -daysAgo)}T${time}:00-03:00`;

export const reading = (kind, value, fields) => ({
  externalId: randomUUID(),
  origin: WATCH,
  kind,
  value,
  at: at('07:00'),
  ...fields,
});

/** One reading a day, with the last of them `daysAgo` days before today. */
export const daily = (kind, values, { daysAgo = 0, ...fields } = {}) =>
  values.map((value, position) =>
    reading(kind, value, { at: at('07:00', daysAgo + values.length - 1 - position), ...fields }),
  );

/** Syncs each batch in turn, and gives what GET /v1/health then answers. */
export async function healthAfter(athlete, ...batches) {
  for (const readings of batches) {
    const { body } = await athlete.post('/v1/sync', { readings });
    expect(body).toMatchObject({ skipped: [] });
  }
  return (await athlete.get('/v1/health')).body;
}
