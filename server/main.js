// The release server: reads its settings, serves the API, runs the jobs and drains on a signal.
import { createLog } from './log.js';
import { startServer } from './server.js';
import { readSettings } from './settings.js';

const SHUTDOWN_MS = 27_000;

const log = createLog();
// pg-boss doesn't wait for its note that a job has ended, so a database outage surfaces here.
process.on('unhandledRejection', (err) => log.error({ err }, 'background work failed'));

async function shutDown(server) {
  // What is cut off here was never acknowledged, and its transaction is rolled back.
  setTimeout(() => process.exit(1), SHUTDOWN_MS).unref();
  await server.close();
  process.exit(0);
}

try {
  const server = await startServer({
    settings: readSettings(process.env),
    clock: { now: () => new Date() },
    log,
  });
  await server.scheduleSweep();
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => shutDown(server));
} catch (error) {
  console.error(`Passada could not start. ${error.message || error.code}`);
  process.exit(1);
}
