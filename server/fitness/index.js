// What the athlete can do today: race times, training paces and threshold power.
import { routes } from './routes.js';

export default { routes };
