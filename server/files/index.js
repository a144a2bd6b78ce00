// Imports FIT, TCX and GPX files, and gives workouts and planned sessions as files.
import { exportRoutes } from './exportRoutes.js';
import { importRoutes } from './importRoutes.js';
import { forgetOldImports } from './progress.js';
import { readSettings } from './settings.js';

async function routes(app) {
  await importRoutes(app);
  exportRoutes(app);
}

export default { routes, readSettings, sweep: forgetOldImports };
