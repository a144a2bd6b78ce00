// Routes for the privacy policy, the export, deletion, and a suggested maximum heart rate.
import { deletionSchema } from '@passada/domain/deletion';

import { boolean, integer, noContent, nullable, object, plainDate, uuid } from '../http/shapes.js';
import { deleteAccount, wasDeleted } from './deletion.js';
import { exportRoute } from './exportRoute.js';
import { suggestMaxHr } from './maxHeartRate.js';
import { privacyRoute } from './privacy.js';

export function routes(app, context) {
  const config = { access: 'signedIn' };

  exportRoute(app);
  privacyRoute(app, context);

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

  app.post(
    '/v1/auth/deleted',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether an account was deleted, so that a phone can erase what it holds of it',
        body: object({ athleteId: uuid }, ['athleteId']),
        response: { 200: object({ isDeleted: boolean }) },
      },
    },
    async ({ body }) => ({ isDeleted: await wasDeleted(context, body.athleteId) }),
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
