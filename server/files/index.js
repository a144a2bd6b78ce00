// Imports FIT, TCX and GPX files, and exports a workout as GPX.
import { routes } from './routes.js';

export default { routes };
