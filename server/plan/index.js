// The training plan: its weeks, the proposals that change them, and the race goal.
import { listeners } from './listeners.js';
import { routes } from './routes.js';
import { sweep } from './schedule.js';

export default { routes, sweep, on: listeners };
