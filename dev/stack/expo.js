// How to run Expo's command line from the repository root, with no account or network.
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const SELF_CONTAINED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** The arguments for `spawn` or `execFile`. */
export const expoCommand = (args, { env, ...options } = {}) => [
  process.execPath,
  [EXPO_CLI, ...args],
  { cwd: ROOT, env: { ...process.env, ...SELF_CONTAINED, ...env }, ...options },
];

/**
 * Metro's server for the dev entry. It writes public variables into each bundle that it serves,
 * whereas the app's config is compiled in, and would come from its cache with an earlier run's ports.
 */
export const metroCommand = (args, panel, options) =>
  expoCommand(['start', 'dev', ...args], {
    env: { EXPO_PUBLIC_PASSADA_PANEL: JSON.stringify(panel) },
    ...options,
  });
