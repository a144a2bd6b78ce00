// The athlete's say over their account: privacy, export, deletion, and the maximum heart rate.
import { deleteUnfinishedAccounts } from './deletion.js';
import { readSettings } from './privacy.js';
import { routes } from './routes.js';

export default { routes, readSettings, sweep: deleteUnfinishedAccounts };
