// Routes to export and delete the account, and to suggest a maximum heart rate.
import { Readable } from 'node:stream';

import { deletionSchema } from '@passada/domain/deletion';

import { createRateLimit } from '../core/rateLimit.js';
import { integer, noContent, nullable, object, plainDate, string, uuid } from '../http/shapes.js';
import { deleteAccount } from './deletion.js';
import { exportFiles } from './export.js';
import { suggestMaxHr } from './maxHeartRate.js';
import { zipOf } from './zip.js';

const ZIP_TYPE = 'application/zip';

export function routes(app, context) {
  const config = { access: 'signedIn' };
  const limitExports = createRateLimit(context, { name: 'exports', times: 10, seconds: 3600 });

  app.get(
    '/v1/me/export',
    {
      config,
      schema: {
        summary: 'Everything that the account holds, as a ZIP of JSON, CSV and GPX',
        produces: [ZIP_TYPE],
        response: { 200: string },
      },
    },
    async ({ scope }, reply) => {
      await limitExports(scope.athlete.id);
      return reply
        .type(ZIP_TYPE)
        .header('content-disposition', `attachment; filename="passada-${scope.today}.zip"`)
        .send(Readable.from(zipOf(exportFiles(scope), scope.now), { objectMode: false }));
    },
  );

  app.delete(
    '/v1/me',
    {
      config,
      schema: {
        summary: 'Delete the account and all its data',
        body: deletionSchema,
        response: { 204: noContent },
      },
    },
    async ({ scope }, reply) => {
      await deleteAccount(scope);
      return reply.code(204).send();
    },
  );

  app.get(
    '/v1/me/max-heart-rate',
    {
      schema: {
        summary: 'A higher maximum heart rate that recent workouts suggest',
        response: {
          200: object({
            suggestion: nullable(object({ workoutId: uuid, maxHr: integer, date: plainDate })),
          }),
        },
      },
    },
    async ({ scope }) => ({ suggestion: await suggestMaxHr(scope) }),
  );
}
