// How training has gone over the weeks, and the personal bests.
import { refreshBests } from './bests.js';
import { routes } from './routes.js';

export default { routes, on: { workoutsChanged: refreshBests } };
