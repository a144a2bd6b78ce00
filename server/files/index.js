// Imports FIT, TCX and GPX files, and exports a workout as GPX.
import { routes } from './routes.js';
import { readSettings } from './settings.js';

export default { routes, readSettings };
