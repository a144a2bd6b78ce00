// Routes to import a file and to export a workout's route.
import multipart from '@fastify/multipart';

import { createRateLimit } from '../core/rateLimit.js';
import { Refusal } from '../core/refusal.js';
import { inWorker } from '../core/workers.js';
import { waitForRoom } from '../http/uploadRoom.js';
import {
  arrayOf,
  boolean,
  errorShape,
  idParams,
  nullable,
  object,
  string,
  uuid,
} from '../http/shapes.js';
import { findEntry } from '../workouts/queries.js';
import { reportShape } from '../workouts/shapes.js';
import { gpxSourceOf } from './gpxSource.js';
import { importUpload } from './import.js';
import { MAX_FILE_BYTES } from './limits.js';
import { withUpload } from './upload.js';

const FORM_OVERHEAD_BYTES = 2 ** 14;
const GPX_WRITER = new URL('./formats/writeGpx.js', import.meta.url);
const GPX_TYPE = 'application/gpx+xml';

const fileResult = object({
  name: string,
  workoutIds: arrayOf(uuid),
  isNew: boolean,
  error: nullable(errorShape),
});

export async function routes(app, context) {
  await app.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES, parts: 10, fieldSize: 1024 },
  });
  const limitImports = createRateLimit(context, { name: 'imports', times: 2000, seconds: 900 });

  app.post(
    '/v1/workouts/import',
    {
      bodyLimit: MAX_FILE_BYTES + FORM_OVERHEAD_BYTES,
      preParsing: waitForRoom,
      schema: {
        summary: 'Import the field `file`: FIT, TCX or GPX, also gzipped, or many in a ZIP',
        description: 'The workouts of a ZIP come back without their routes, splits and curves.',
        consumes: ['multipart/form-data'],
        response: { 200: object({ workouts: arrayOf(reportShape), files: arrayOf(fileResult) }) },
      },
    },
    async (request) => {
      // The limit is looked up while the file arrives, and applied before the file is read.
      const limitReached = limitImports(request.scope.athlete.id).catch((refusal) => refusal);
      return withUpload(request, async (upload) => {
        const refusal = await limitReached;
        if (refusal) throw refusal;
        return importUpload(request.scope, upload);
      });
    },
  );

  app.get(
    '/v1/workouts/:id/gpx',
    {
      schema: {
        summary: 'A workout’s route as GPX',
        params: idParams,
        produces: [GPX_TYPE],
        response: { 200: string },
      },
    },
    async ({ scope, params }, reply) => {
      const gpx = await gpxSourceOf(scope, await findEntry(scope, params.id));
      if (!gpx) throw new Refusal(409, 'noRoute');
      reply.type(GPX_TYPE).header('content-disposition', `attachment; filename="${gpx.name}"`);
      return inWorker(GPX_WRITER, 'writeGpx', gpx);
    },
  );
}
