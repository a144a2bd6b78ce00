// Background jobs on pg-boss. A job sent inside a transaction exists only if that commits.
import { setTimeout } from 'node:timers/promises';

import pg from 'pg';
import PgBoss from 'pg-boss';

import { runSql } from './database.js';

export async function startJobs(connectionString, queues, log) {
  const pool = new pg.Pool({ connectionString, max: 2 });
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  for (const part of [pool, boss])
    part.on('error', (err) => log.error({ err }, 'job queue failed'));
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
    async stop() {
      await boss.stop({ timeout: 10_000 });
      // An ended pool never answers those who wait for it, and pg-boss would wait with them for ever.
      while (pool.waitingCount > 0) await setTimeout(10);
      await pool.end();
    },
  };
}
