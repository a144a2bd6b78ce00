// Routes to import a file and to follow its progress.
import multipart from '@fastify/multipart';
import { MAX_ARCHIVE_MB, MEGABYTE } from '@passada/domain/files/limits';

import { Refusal } from '../core/refusal.js';
import { idParams, object, uuid } from '../http/shapes.js';
import { importUpload } from './import.js';
import { FORM_OVERHEAD_BYTES } from './limits.js';
import { importWithProgress, readProgress } from './progress.js';
import { importedReply, importedShape, progressShape } from './replies.js';
import { withUpload } from './upload.js';

const MAX_UPLOAD_BYTES = MAX_ARCHIVE_MB * MEGABYTE;

const importToTheEnd = (request) =>
  withUpload(request, async (upload) =>
    importedReply(request.scope, upload, await importUpload(request.scope, upload)),
  );

/** Resolves as soon as there is progress to read. The import goes on without the request. */
const startImport = (request, id) =>
  new Promise((resolve, reject) => {
    const work = (upload) => importWithProgress(request.scope, id, upload, resolve);
    withUpload(request, work).catch((err) => {
      if (!(err instanceof Refusal)) request.log.error({ err }, 'an import failed');
      reject(err);
    });
  });

export async function importRoutes(app) {
  await app.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, parts: 10, fieldSize: 1024 },
  });

  app.post(
    '/v1/workouts/import',
    {
      bodyLimit: MAX_UPLOAD_BYTES + FORM_OVERHEAD_BYTES,
      schema: {
        summary: 'Import the field `file`: FIT, TCX or GPX, also gzipped, or many in a ZIP',
        description:
          'The workouts of a ZIP come back without their routes, splits and curves. With a `clientId` the answer is 202, a second after the upload, and the import can be followed under that id.',
        consumes: ['multipart/form-data'],
        querystring: object({ clientId: uuid }),
        response: { 200: importedShape, 202: progressShape },
      },
    },
    async (request, reply) => {
      const { clientId = null } = request.query;
      if (clientId === null) return importToTheEnd(request);
      await startImport(request, clientId);
      return reply.code(202).send(await readProgress(request.scope, clientId));
    },
  );

  app.get(
    '/v1/imports/:id',
    {
      schema: {
        summary: 'How far an import has got',
        params: idParams,
        response: { 200: progressShape },
      },
    },
    ({ scope, params }) => readProgress(scope, params.id),
  );
}
