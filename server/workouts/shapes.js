// How a workout is described in replies.
import { WORKOUT_SPORTS } from '@passada/domain/sports';
import { byMetric, bySensor } from '@passada/domain/workouts/metrics';
import { SOURCES } from '@passada/domain/workouts/ranking';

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
import { reviewShape } from '../review/shapes.js';

const figure = nullable(integer);
const splits = arrayOf(object({ distanceM: number, durationS: number, avgHr: figure }));
const curve = nullable(object({ stepS: number, values: arrayOf(nullable(number)) }));
const zoneSeconds = nullable(arrayOf(integer));
const kept = { durationS: integer, untrimmedS: integer };

const lap = object({
  fromS: number,
  durationS: number,
  distanceM: nullable(number),
  ...bySensor(() => figure, 'mean'),
  step: figure,
  isAutomatic: boolean,
});

const copy = object({
  source: oneOf(SOURCES),
  origin: nullable(string),
  sport: oneOf(WORKOUT_SPORTS),
  startAt: instant,
  durationS: integer,
  distanceM: figure,
  avgHr: figure,
  isWhole: boolean,
});

export const workoutShape = object({
  id: uuid,
  userId: uuid,
  sport: oneOf(WORKOUT_SPORTS),
  source: oneOf(SOURCES),
  sources: arrayOf(oneOf(SOURCES)),
  origin: nullable(string),
  externalId: string,
  startAt: instant,
  utcOffsetMin: integer,
  date: plainDate,
  elapsedS: integer,
  ...byMetric(() => figure),
  durationS: integer,
  overlap: {
    ...nullable(object({ durationS: integer, distanceM: figure })),
    description: 'What the figures leave out, because another workout counts the same minutes',
  },
  zoneSeconds,
  isIndoor: boolean,
  isVirtual: boolean,
  areCaloriesEstimated: boolean,
  load: number,
  isLoadEstimated: boolean,
  bestEfforts: arrayOf(object({ distanceM: integer, durationS: integer })),
  powerCurve: nullable(arrayOf(object({ durationS: integer, watts: integer }))),
  effort: figure,
  isRace: boolean,
  ignoresHeartRate: boolean,
  note: nullable(string),
  excluded: boolean,
  countsFor: nullable(object({ date: plainDate, index: integer })),
  deleted: { ...boolean, default: false },
});

export const reportShape = object({
  ...workoutShape.properties,
  route: nullable({
    type: 'object',
    additionalProperties: true,
    description: 'A GeoJSON LineString, or a MultiLineString where pauses break it',
  }),
  splits: nullable(object({ metric: splits, imperial: splits })),
  series: object({ speed: curve, altitude: curve, ...bySensor(() => curve) }),
  laps: nullable(arrayOf(lap)),
  thresholdPowerW: figure,
  powerZoneSeconds: zoneSeconds,
  copies: arrayOf(copy, { description: 'What each source sent. The entry shows the first' }),
  chosenDistanceM: { ...figure, description: 'The distance as the athlete corrected it' },
  trim: nullable(object({ ...kept, suggestedS: figure })),
  recording: nullable(object(kept)),
  review: reviewShape,
});
