// Routes to add, list, read, edit, trim and delete workouts.
import { WORKOUT_SPORTS } from '@passada/domain/sports';
import {
  editsSchema,
  manualSchema,
  recordingSchema,
  trimSchema,
} from '@passada/domain/workouts/input';
import { bySensor } from '@passada/domain/workouts/metrics';
import { convertSchema } from '@sodaru/yup-to-json-schema';

import { postLarge } from '../http/largeBodies.js';
import {
  arrayOf,
  idParams,
  integer,
  noContent,
  nullable,
  number,
  object,
  oneOf,
  string,
  uuid,
} from '../http/shapes.js';
import { withReview } from '../review/report.js';
import { addWorkout, deleteWorkout, editWorkout } from './actions.js';
import { eraseSent } from './copies.js';
import { listWorkouts, readWorkout } from './queries.js';
import { reportShape, workoutShape } from './shapes.js';

const response = { 200: reportShape };

const reviewed = (handler) => async (request) => withReview(request.scope, await handler(request));

const pageQuery = object({
  limit: { ...integer, minimum: 1, maximum: 100, default: 30 },
  cursor: { ...string, pattern: '^(\\d{1,14}_[0-9a-f-]{36})?$' },
  sport: oneOf(WORKOUT_SPORTS),
});

function describeUpload() {
  const recording = convertSchema(recordingSchema);
  const known = nullable(number);
  Object.assign(recording.properties, {
    points: arrayOf(object({ t: number, lat: number, lon: number, alt: known, accuracy: known })),
    ...bySensor(({ field }) => arrayOf(object({ t: number, [field]: number }))),
    laps: arrayOf(object({ from: number, to: number, step: nullable(integer) })),
    pauses: arrayOf(object({ from: number, to: number })),
  });
  return { anyOf: [recording, convertSchema(manualSchema)] };
}

export function routes(app) {
  postLarge(
    app,
    '/v1/workouts',
    {
      summary: 'Add a recording or a manual entry, once for each client id',
      body: describeUpload(),
      response,
    },
    reviewed(({ scope, body }) => addWorkout(scope, body)),
  );

  app.get(
    '/v1/workouts',
    {
      schema: {
        summary: 'Workouts, newest first, without routes or samples',
        querystring: pageQuery,
        response: { 200: object({ items: arrayOf(workoutShape), nextCursor: nullable(string) }) },
      },
    },
    ({ scope, query }) => listWorkouts(scope, query),
  );

  app.get(
    '/v1/workouts/:id',
    { schema: { summary: 'A workout’s whole report', params: idParams, response } },
    reviewed(({ scope, params }) => readWorkout(scope, params.id)),
  );

  app.patch(
    '/v1/workouts/:id',
    {
      schema: {
        summary: 'Rate, annotate, correct or exclude a workout',
        params: idParams,
        body: editsSchema,
        response,
      },
    },
    reviewed(({ scope, params, body }) => editWorkout(scope, params.id, body)),
  );

  app.post(
    '/v1/workouts/:id/trim',
    {
      schema: {
        summary: 'Keep only the start of a workout',
        params: idParams,
        body: trimSchema,
        response,
      },
    },
    reviewed(({ scope, params, body }) => editWorkout(scope, params.id, { keptS: body.durationS })),
  );

  app.delete(
    '/v1/workouts/:id',
    {
      schema: {
        summary: 'Delete a recorded, typed or imported workout',
        params: idParams,
        response,
      },
    },
    reviewed(({ scope, params }) => deleteWorkout(scope, params.id)),
  );

  app.delete(
    '/v1/workouts/sent/:clientId',
    {
      schema: {
        summary: 'Delete what the phone sent under a client id, even if it has not arrived yet',
        params: object({ clientId: uuid }, ['clientId']),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await eraseSent(request.scope, request.params.clientId.toLowerCase());
      return reply.code(204).send();
    },
  );
}
