// The coach: a chat whose every figure comes from the athlete's records, and speech for voice mode.
import { forgetSource } from './forget.js';
import { routes } from './routes.js';
import { readSettings } from './settings.js';

export default { routes, readSettings, on: { sourceRemoved: forgetSource } };
