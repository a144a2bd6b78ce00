// The results of races, against their goals and predictions.
import { routes } from './routes.js';

export default { routes };
