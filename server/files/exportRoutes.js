// Routes that give files: a workout's route, and the plan's sessions for a watch or trainer app.
import { zipOf } from '../account/zip.js';
import { Refusal } from '../core/refusal.js';
import { inWorkerFor } from '../core/workers.js';
import { idParams, integer, object, oneOf, plainDate, string } from '../http/shapes.js';
import { findEntry } from '../workouts/queries.js';
import { gpxSourceOf } from './gpxSource.js';
import { sessionFile, weekFiles } from './sessionFiles.js';

const GPX_WRITER = new URL('./formats/writeGpx.js', import.meta.url);
const TYPES = {
  gpx: 'application/gpx+xml',
  fit: 'application/vnd.ant.fit',
  zwo: 'application/xml',
  zip: 'application/zip',
};

const giving = (...formats) => ({
  produces: formats.map((format) => TYPES[format]),
  response: { 200: string },
});

const asDownload = (reply, name) =>
  reply
    .type(TYPES[name.split('.').at(-1)])
    .header('content-disposition', `attachment; filename="${name}"`);

export function exportRoutes(app) {
  app.get(
    '/v1/workouts/:id/gpx',
    { schema: { summary: 'A workout’s route as GPX', params: idParams, ...giving('gpx') } },
    async ({ scope, params }, reply) => {
      const source = await gpxSourceOf(scope, await findEntry(scope, params.id));
      if (source === null) throw new Refusal(409, 'noRoute');
      const gpx = await inWorkerFor(scope.athlete.id, GPX_WRITER, 'writeGpx', source);
      return asDownload(reply, source.name).send(gpx);
    },
  );

  app.get(
    '/v1/plan/sessions/:date/:index',
    {
      schema: {
        summary: 'A session as a FIT workout, or a ride with power targets as ZWO',
        params: object({ date: plainDate, index: { ...integer, minimum: 0 } }, ['date', 'index']),
        querystring: object({ format: oneOf(['fit', 'zwo']) }),
        ...giving('fit', 'zwo'),
      },
    },
    async ({ scope, params, query: { format = 'fit' } }, reply) => {
      const { name, bytes } = await sessionFile(scope, { ...params, format });
      return asDownload(reply, name).send(bytes);
    },
  );

  app.get(
    '/v1/plan/files/:date',
    {
      schema: {
        summary: 'The sessions of a date’s week, as a ZIP of workout files',
        params: object({ date: plainDate }, ['date']),
        ...giving('zip'),
      },
    },
    async ({ scope, params: { date } }, reply) => {
      const files = (await weekFiles(scope, date)).map(({ name, bytes }) => ({
        name,
        content: [bytes],
      }));
      return asDownload(reply, `passada-${date}.zip`).send(zipOf(files, scope.now));
    },
  );
}
