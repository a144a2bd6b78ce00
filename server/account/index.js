// The athlete's say over their account: export, deletion, and a suggested maximum heart rate.
import { routes } from './routes.js';

export default { routes };
