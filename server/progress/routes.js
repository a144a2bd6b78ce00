// The route behind the Progress screen.
import { BEST_KINDS } from '@passada/domain/progress/bests';
import { PERIODS_IN_WEEKS } from '@passada/domain/progress/weeks';
import { WORKOUT_SPORTS } from '@passada/domain/sports';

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
import { readProgress } from './progress.js';

const sport = oneOf(WORKOUT_SPORTS);
const totals = {
  count: integer,
  load: number,
  isLoadEstimated: boolean,
  durationS: integer,
  distanceM: integer,
};
const loads = { acuteLoad: number, chronicLoad: number };
const effort = { speedMps: number, avgHr: integer };

const progressShape = object({
  weeks: arrayOf(
    object({ weekStart: plainDate, ...totals, sports: arrayOf(object({ sport, ...totals })) }),
  ),
  load: object({
    ...loads,
    ratio: nullable(number),
    weeks: arrayOf(object({ weekStart: plainDate, ...loads })),
  }),
  zoneSeconds: nullable(arrayOf(integer)),
  completion: arrayOf(
    object({
      weekStart: plainDate,
      plannedSessions: integer,
      doneSessions: integer,
      partlyDoneSessions: integer,
      missedSessions: integer,
    }),
  ),
  easyPaces: arrayOf(
    object({
      sport,
      weeks: arrayOf(object({ weekStart: plainDate, ...effort })),
      earlier: nullable(object(effort)),
      lately: object(effort),
    }),
  ),
  bests: arrayOf(
    object({
      sport,
      kind: oneOf(BEST_KINDS),
      distanceM: nullable(integer),
      durationS: nullable(integer),
      value: {
        ...integer,
        description: 'Watts for strongest, seconds for fastest and longest, otherwise metres',
      },
      date: plainDate,
      workoutId: uuid,
    }),
  ),
});

export function routes(app) {
  app.get(
    '/v1/progress',
    {
      schema: {
        summary: 'Weekly totals, load, zones, plan completion, easy pace and personal bests',
        querystring: object({
          weeks: { ...integer, enum: PERIODS_IN_WEEKS, default: PERIODS_IN_WEEKS[0] },
        }),
        response: { 200: progressShape },
      },
    },
    ({ scope, query }) => readProgress(scope, query.weeks),
  );
}
