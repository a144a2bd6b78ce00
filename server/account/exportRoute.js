// The route that gives an athlete everything that their account holds.
import { string } from '../http/shapes.js';
import { exportFiles } from './export.js';
import { zipOf } from './zip.js';

const ZIP_TYPE = 'application/zip';

export const exportRoute = (app) =>
  app.get(
    '/v1/me/export',
    {
      config: { access: 'signedIn' },
      exposeHeadRoute: false,
      schema: {
        summary: 'Everything that the account holds, as a ZIP of JSON, CSV and GPX',
        produces: [ZIP_TYPE],
        response: { 200: string },
      },
    },
    ({ scope }, reply) =>
      reply
        .type(ZIP_TYPE)
        .header('content-disposition', `attachment; filename="passada-${scope.today}.zip"`)
        .send(zipOf(exportFiles(scope), scope.now)),
  );
