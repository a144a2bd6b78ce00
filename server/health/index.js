// Health readings: the phone's sync, the cards, their charts and typed readings.
import { catchUp } from './derive.js';
import { routes } from './routes.js';

export default { routes, catchUp };
