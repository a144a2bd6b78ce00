// Routes to export and delete the account, and to suggest a maximum heart rate.
import { deletionSchema } from '@passada/domain/deletion';

import { noContent } from '../http/shapes.js';
import { deleteAccount } from './deletion.js';

export function routes(app) {
  const config = { access: 'signedIn' };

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
}
