// Puts the server together from the settings, clock and log that its entry hands in.
import { userOfToken } from './auth/sessions.js';
import { openDatabase, setUpDatabase } from './core/database.js';
import { startJobs } from './core/jobs.js';
import { features } from './features.js';
import { createApp } from './http/app.js';
import { explainDatabase, explainListening } from './startUp.js';

async function sweep(context) {
  const now = context.clock.now();
  for (const feature of features) {
    // One feature's failure must not hold up the others' timed work.
    await feature.sweep?.(context, now).catch((err) => context.log.error({ err }, 'sweep failed'));
  }
}

const QUEUES = Object.assign(
  { sweep: { handle: sweep, policy: 'stately', retryLimit: 0 } },
  ...features.map((feature) => feature.jobs),
);

export async function startServer({ settings, clock, log }) {
  const db = openDatabase(settings.databaseUrl, log);
  const jobs = await setUpDatabase(db, () => startJobs(settings.databaseUrl, QUEUES, log)).catch(
    explainDatabase,
  );
  const context = { settings, clock, log, db, jobs, features };
  for (const feature of features) await feature.catchUp?.(context);
  await jobs.work(context);

  const app = await createApp(context, userOfToken).catch(explainListening);
  const url = await app
    .listen({ host: settings.host, port: settings.port })
    .catch(explainListening);

  return {
    url,
    context,
    sweep: () => sweep(context),
    scheduleSweep: () => jobs.everyMinute('sweep'),
    async close() {
      await app.close();
      await jobs.stop();
      await db.destroy();
    },
  };
}
