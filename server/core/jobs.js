// Background jobs on pg-boss. A job sent inside a transaction exists only if that commits.
import PgBoss from 'pg-boss';

import { runSql } from './database.js';

export async function startJobs(connectionString, queues, log) {
  const boss = new PgBoss({ connectionString, max: 2 });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  await boss.start();
  for (const [name, { handle, ...options }] of Object.entries(queues)) {
    await boss.createQueue(name, options);
  }

  async function run(handle, context, job) {
    try {
      await handle(context, job.data);
    } catch (err) {
      log.warn({ err, queue: job.name }, 'job failed');
      // pg-boss stores what is thrown, and the original may quote an athlete's data.
      throw new Error(err.code ?? err.name);
    }
  }

  return {
    send: ({ db }, queue, data, options) =>
      boss.send(queue, data, { ...options, db: { executeSql: (...sql) => runSql(db, ...sql) } }),
    async work(context) {
      for (const [name, { handle }] of Object.entries(queues)) {
        // Unless it is woken, a worker sleeps after every job, however many are waiting.
        const worker = await boss.work(name, ([job]) =>
          run(handle, context, job).finally(() => boss.notifyWorker(worker)),
        );
      }
    },
    everyMinute: (queue) => boss.schedule(queue, '* * * * *'),
    stop: () => boss.stop({ timeout: 10_000 }),
  };
}
