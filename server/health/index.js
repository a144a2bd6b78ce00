// Health readings: the phone's sync, the cards, their charts and typed readings.
import { routes } from './routes.js';

export default { routes };
