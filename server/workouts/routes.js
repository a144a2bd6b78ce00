// Routes to add, list, read, edit, trim and delete workouts.
import { WORKOUT_SPORTS } from '@passada/domain/sports';
import {
  editsSchema,
  manualSchema,
  recordingSchema,
  trimSchema,
} from '@passada/domain/workouts/input';
import { convertSchema } from '@sodaru/yup-to-json-schema';

import { postLarge } from '../http/largeBodies.js';
import {
  arrayOf,
  idParams,
  integer,
  nullable,
  number,
  object,
  oneOf,
  string,
} from '../http/shapes.js';
import { addWorkout, deleteWorkout, editWorkout, trimWorkout } from './actions.js';
import { listWorkouts, readWorkout } from './queries.js';
import { reportShape, workoutShape } from './shapes.js';

const response = { 200: reportShape };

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
    heartRate: arrayOf(object({ t: number, bpm: number })),
    pauses: arrayOf(object({ from: number, to: number })),
  });
  return { anyOf: [recording, convertSchema(manualSchema)] };
}

export function routes(app) {
  const params = idParams;

  postLarge(
    app,
    '/v1/workouts',
    {
      summary: 'Add a recording or a manual entry, once for each client id',
      body: describeUpload(),
      response,
    },
    ({ scope, body }) => addWorkout(scope, body),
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
    { schema: { summary: 'A workout’s whole report', params, response } },
    (request) => readWorkout(request.scope, request.params.id),
  );

  app.patch(
    '/v1/workouts/:id',
    {
      schema: {
        summary: 'Rate, annotate, correct or exclude a workout',
        params,
        body: editsSchema,
        response,
      },
    },
    (request) => editWorkout(request.scope, request.params.id, request.body),
  );

  app.post(
    '/v1/workouts/:id/trim',
    {
      schema: { summary: 'Keep only the start of a recording', params, body: trimSchema, response },
    },
    (request) => trimWorkout(request.scope, request.params.id, request.body.durationS),
  );

  app.delete(
    '/v1/workouts/:id',
    { schema: { summary: 'Delete a recorded, typed or imported workout', params, response } },
    (request) => deleteWorkout(request.scope, request.params.id),
  );
}
