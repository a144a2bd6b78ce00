// Routes to sync the phone's health store, read cards and charts, and type readings in.
import { PERIODS } from '@passada/domain/health/chart';
import { READING_KINDS } from '@passada/domain/health/kinds';
import { FIRST_DATE, typedReadingSchema } from '@passada/domain/health/typed';

import { change } from '../core/scope.js';
import { postLarge } from '../http/largeBodies.js';
import { idParams, noContent, object, oneOf, plainDate } from '../http/shapes.js';
import { healthChart } from './chart.js';
import { heldRoute } from './held.js';
import { healthOverview } from './overview.js';
import {
  chartReply,
  overviewReply,
  readingInput,
  readingReply,
  syncInput,
  syncReply,
  workoutInput,
} from './shapes.js';
import { syncHealthStore } from './sync.js';
import { deleteTypedReading, saveTypedReading } from './typed.js';

export function routes(app) {
  postLarge(
    app,
    '/v1/sync',
    {
      summary: 'Take in workouts, readings and deletions from the phone’s health store',
      body: syncInput(workoutInput, readingInput),
      response: { 200: syncReply },
    },
    ({ scope, body }) => syncHealthStore(scope, body),
  );

  heldRoute(app);

  app.get(
    '/v1/health',
    {
      schema: {
        summary: 'The latest reading of each kind against its normal, and any warning',
        response: { 200: overviewReply },
      },
    },
    ({ scope }) => healthOverview(scope),
  );

  app.get(
    '/v1/health/charts/:kind',
    {
      schema: {
        summary: 'A week, a month or a year of one kind of reading',
        params: object({ kind: oneOf(READING_KINDS) }, ['kind']),
        querystring: object({
          period: { ...oneOf(Object.keys(PERIODS)), default: 'month' },
          until: { ...plainDate, formatMinimum: FIRST_DATE },
        }),
        response: { 200: chartReply },
      },
    },
    ({ scope, params, query }) => healthChart(scope, params.kind, query),
  );

  app.post(
    '/v1/health/readings',
    {
      schema: {
        summary: 'Add a blood pressure or a weight by hand. The same client id corrects it',
        body: typedReadingSchema,
        response: { 200: readingReply },
      },
    },
    ({ scope, body }) => change(scope, (locked) => saveTypedReading(locked, body)),
  );

  app.delete(
    '/v1/health/readings/:id',
    {
      schema: { summary: 'Delete a typed reading', params: idParams, response: { 204: noContent } },
    },
    async ({ scope, params }, reply) => {
      await change(scope, (locked) => deleteTypedReading(locked, params.id));
      return reply.code(204).send();
    },
  );
}
