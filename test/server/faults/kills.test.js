import { spawn } from 'node:child_process';
import { once } from 'node:events';

import {
  killDuringWrites,
  terminateDuringStalledExport,
  terminateDuringUpload,
} from '../../faults/kills.js';

const SLOW_MS = 180_000;

test(
  'a kill loses nothing that was acknowledged, and leaves nothing doubled or half done',
  async () => {
    const { acknowledged, interrupted, problems } = await killDuringWrites({ rounds: 3 });
    expect(problems).toEqual([]);
    expect(Math.min(acknowledged, interrupted)).toBeGreaterThan(0);
  },
  SLOW_MS,
);

test('on SIGTERM the server finishes what it has begun, and then ends', async () => {
  expect(await terminateDuringUpload()).toEqual({ status: 200, stored: 1, exitCode: 0 });
});

test(
  'a reader who has stalled is cut off, and the server is gone within 30 seconds',
  async () => {
    const { tookS, ...outcome } = await terminateDuringStalledExport();
    expect(outcome).toEqual({ isWhole: false, exitCode: 0 });
    expect(tookS).toBeLessThan(30);
  },
  SLOW_MS,
);

test(
  'a server that closes while its job workers wait for the database leaves nothing running',
  async () => {
    const script = `import('./test/support/server.js')
    .then(({ startTestServer }) => startTestServer())
    .then((server) => server.close())`;
    const child = spawn(process.execPath, ['-e', script], { timeout: 40_000 });
    expect(await once(child, 'exit')).toEqual([0, null]);
  },
  SLOW_MS,
);
