// Routes for past races, and for the result of one.
import { officialSchema } from '@passada/domain/race/result';

import { arrayOf, object, plainDate } from '../http/shapes.js';
import { listResults, readResult, saveOfficial } from './results.js';
import { resultShape } from './shapes.js';

export function routes(app) {
  const params = object({ date: plainDate }, ['date']);
  const response = { 200: resultShape };

  app.get(
    '/v1/races',
    {
      schema: {
        summary: 'Past races with their results, newest first',
        response: { 200: object({ items: arrayOf(resultShape) }) },
      },
    },
    ({ scope }) => listResults(scope),
  );

  app.get(
    '/v1/races/:date',
    { schema: { summary: 'A race’s result against its goal and prediction', params, response } },
    (request) => readResult(request.scope, request.params.date),
  );

  app.put(
    '/v1/races/:date',
    {
      schema: {
        summary: 'Give a race its official time and distance',
        params,
        body: officialSchema,
        response,
      },
    },
    (request) => saveOfficial(request.scope, request.params.date, request.body),
  );
}
