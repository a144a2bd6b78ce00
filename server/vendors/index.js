// Linked Polar, WHOOP and Suunto accounts: what they send, and the sessions that go to the watch.
import { listeners } from './listeners.js';
import { REVOCATION_JOBS } from './revocation.js';
import { routes } from './routes.js';
import { sweep } from './schedule.js';
import { readSettings } from './settings.js';
import { SYNC_JOBS } from './sync.js';

export default {
  routes,
  readSettings,
  sweep,
  jobs: { ...SYNC_JOBS, ...REVOCATION_JOBS },
  on: listeners,
};
