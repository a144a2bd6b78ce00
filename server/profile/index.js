// The athlete's profile, preferences and zones.
import { routes } from './routes.js';

export default { routes };
