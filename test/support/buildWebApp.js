// Exports the dev entry for the web, once before the browser tests. SKIP_BUILD=1 reuses the last.
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { expoCommand, ROOT } from '../../dev/stack/expo.js';

export const WEB_BUILD = path.join(ROOT, 'dev/dist');

export default async function buildWebApp() {
  if (process.env.SKIP_BUILD) return;
  await promisify(execFile)(...expoCommand(['export', 'dev', '--platform', 'web']));
}
