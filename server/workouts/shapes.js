// How a workout is described in replies.
import { WORKOUT_SPORTS } from '@passada/domain/sports';
import { SOURCES } from '@passada/domain/workouts/entry';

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

const figure = nullable(integer);
const splits = arrayOf(object({ distanceM: number, durationS: number, avgHr: figure }));
const curve = nullable(object({ stepS: number, values: arrayOf(nullable(number)) }));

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
  durationS: integer,
  distanceM: figure,
  ascentM: figure,
  avgHr: figure,
  maxHr: figure,
  zoneSeconds: nullable(arrayOf(integer)),
  avgPowerW: figure,
  cadence: figure,
  calories: figure,
  areCaloriesEstimated: boolean,
  load: number,
  isLoadEstimated: boolean,
  bestEfforts: arrayOf(object({ distanceM: integer, durationS: integer })),
  effort: figure,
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
  series: object({ speed: curve, heartRate: curve, altitude: curve, power: curve, cadence: curve }),
  recording: nullable(object({ durationS: integer, untrimmedS: integer })),
});
