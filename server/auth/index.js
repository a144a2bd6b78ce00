// Sign-in by e-mail code, and the sessions that any sign-in opens.
import { forgetCode, forgetExpiredCodes } from './codes.js';
import { routes } from './routes.js';

export default {
  routes,
  sweep: forgetExpiredCodes,
  on: { accountDeleting: (scope) => scope.athlete.email && forgetCode(scope, scope.athlete.email) },
};
