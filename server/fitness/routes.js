// The route behind the fitness cards.
import { EVIDENCE_KINDS, PACE_NAMES } from '@passada/domain/fitness';

import {
  arrayOf,
  boolean,
  integer,
  nullable,
  number,
  object,
  oneOf,
  plainDate,
  uuid,
} from '../http/shapes.js';
import { readFitness, readTrend } from './read.js';

const speedRange = object({ low: number, high: number });

const runner = {
  thresholdMps: number,
  curve: object({ exponent: number, farExponent: number, nearExponent: number, nearM: number }),
};

const runShape = object({
  ...runner,
  evidence: arrayOf(
    object({
      kind: oneOf(EVIDENCE_KINDS),
      workoutId: nullable(uuid),
      date: plainDate,
      distanceM: number,
      durationS: number,
    }),
  ),
  weeklyM: integer,
  paces: object(Object.fromEntries(PACE_NAMES.map((name) => [name, speedRange]))),
  predictions: arrayOf(
    object({ distanceM: integer, durationS: integer, lowS: integer, highS: integer }),
  ),
  workoutIds: arrayOf(uuid),
});

const cycleShape = object({
  thresholdPowerW: nullable(number),
  estimatedPowerW: nullable(integer),
  estimatedOn: nullable(plainDate),
  isEstimateOffered: boolean,
  workoutIds: arrayOf(uuid),
});

export function routes(app) {
  app.get(
    '/v1/fitness',
    {
      schema: {
        summary: 'Race predictions, training paces and threshold power, with their workouts',
        response: { 200: object({ run: nullable(runShape), cycle: nullable(cycleShape) }) },
      },
    },
    ({ scope }) => readFitness(scope),
  );

  app.get(
    '/v1/fitness/trend',
    {
      schema: {
        summary: 'The running estimate as it stood every third week, oldest first',
        response: { 200: object({ points: arrayOf(object({ date: plainDate, ...runner })) }) },
      },
    },
    async ({ scope }) => ({ points: await readTrend(scope) }),
  );
}
