// Sign-in by e-mail code, and the sessions that any sign-in opens.
import { forgetCode, forgetExpiredCodes } from './codes.js';
import { routes } from './routes.js';
import { closeUnusedSessions } from './sessions.js';

export default {
  routes,
  async sweep(context, now) {
    await forgetExpiredCodes(context, now);
    await closeUnusedSessions(context, now);
  },
  on: { accountDeleting: (scope) => scope.athlete.email && forgetCode(scope, scope.athlete.email) },
};
