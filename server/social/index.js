// Sign-in with Apple and with Google.
import { queueRevocation, REVOCATION_JOBS } from './appleTokens.js';
import { forgetExpiredNonces } from './nonces.js';
import { routes } from './routes.js';
import { readSettings } from './settings.js';

export default {
  routes,
  readSettings,
  sweep: forgetExpiredNonces,
  jobs: REVOCATION_JOBS,
  on: { accountDeleting: queueRevocation },
};
