// What the health routes take and give.
import { BANDS } from '@passada/domain/health/bloodPressure';
import { READING_KINDS } from '@passada/domain/health/kinds';
import { WORKOUT_SPORTS } from '@passada/domain/sports';

import {
  arrayOf,
  boolean,
  instant,
  integer,
  nullable,
  number,
  object,
  oneOf,
  plainDate,
  string,
  uuid,
} from '../http/shapes.js';

// PostgreSQL can't store a NUL or half a character, and one such item must not fail its batch.
const label = { type: 'string', maxLength: 255, pattern: '^[^\\u0000\\p{Surrogate}]*$' };

/** What every record from a health store has. */
const storeRecordFields = {
  externalId: { ...label, minLength: 1 },
  origin: nullable(label),
  utcOffsetMin: nullable({ ...integer, minimum: -18 * 60, maximum: 18 * 60 }),
  timeZone: nullable(label),
};

export const readingInput = object(
  {
    ...storeRecordFields,
    kind: oneOf(READING_KINDS),
    at: instant,
    value: number,
    value2: nullable(number),
    startAt: nullable(instant),
    method: nullable(string),
    stages: { description: 'A list of { stage, startAt, endAt }, or minutes by stage' },
  },
  ['externalId', 'kind', 'at', 'value'],
);

export const MAX_LEGS = 12;

export const TOTALS = [
  'distanceM',
  'avgHr',
  'maxHr',
  'avgPowerW',
  'cadence',
  'ascentM',
  'calories',
];

const leg = object(
  {
    sport: oneOf(WORKOUT_SPORTS),
    startAt: instant,
    durationS: number,
    ...Object.fromEntries(TOTALS.map((name) => [name, nullable(number)])),
    heartRate: nullable(arrayOf({ description: '{ t, bpm }; a bad sample is dropped' })),
    pauses: nullable(arrayOf(object({ from: number, to: number }, ['from', 'to']))),
  },
  ['sport', 'startAt', 'durationS'],
);

export const workoutInput = object(
  {
    ...storeRecordFields,
    ...leg.properties,
    isIndoor: nullable(boolean),
    legs: nullable(arrayOf(leg, { maxItems: MAX_LEGS })),
  },
  ['externalId', ...leg.required],
);

const batchOf = (item) => nullable(arrayOf(item, { maxItems: 500 }));

/** A batch is checked without its items' shapes, since a bad item must not fail the others. */
export const syncInput = (workout = {}, reading = {}) =>
  object({ workouts: batchOf(workout), readings: batchOf(reading), deletions: batchOf(label) });

const band = oneOf(BANDS.map(({ name }) => name));
const values = { value: nullable(number), value2: nullable(number) };
const dated = { date: plainDate, ...values };
const writer = { source: string, origin: nullable(string) };
const normal = { normal: nullable(number), normal2: nullable(number), needed: integer };
const recorded = { id: uuid, kind: string, at: instant, ...dated, ...writer };

const night = nullable(
  object({
    bedtime: nullable(string),
    wakeTime: nullable(string),
    lengthMin: integer,
    napMin: integer,
    isNap: boolean,
    stages: arrayOf(object({ stage: string, minutes: integer })),
    timeline: arrayOf(object({ stage: string, from: number, to: number })),
  }),
);

const spread = nullable(
  object({ average: object(values), lowest: object(values), highest: object(values) }),
);

const card = object({
  ...recorded,
  ...normal,
  method: nullable(string),
  trend: arrayOf(nullable(number)),
  night,
  band,
  weeklyAverage: nullable(object({ ...values, band, count: integer })),
});

export const readingReply = object(recorded);

export const overviewReply = object({
  cards: { type: 'object', additionalProperties: card },
  warning: nullable(string),
});

export const chartReply = object({
  kind: string,
  method: nullable(string),
  period: string,
  from: plainDate,
  until: plainDate,
  ...normal,
  points: arrayOf(object({ ...dated, night, count: integer, spread })),
  summary: nullable(
    object({
      count: integer,
      average: object(values),
      lowest: object(dated),
      highest: object(dated),
    }),
  ),
  sources: arrayOf(object(writer)),
  entries: arrayOf(object({ ...recorded, time: string, clientId: nullable(string) })),
});

export const syncReply = object({
  workouts: integer,
  readings: integer,
  deletions: integer,
  skipped: arrayOf(
    object({
      type: oneOf(['workout', 'reading']),
      index: integer,
      externalId: nullable(string),
      code: string,
      message: string,
    }),
  ),
});
