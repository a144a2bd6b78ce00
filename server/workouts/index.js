// Workouts from every source: taken in, merged into one entry each, listed and edited.
import { catchUp } from './catchUp.js';
import { routes } from './routes.js';

export default { routes, catchUp };
