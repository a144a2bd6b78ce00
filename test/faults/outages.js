// Cuts the release server's connections to its own database, under load and under a running job.
import { setTimeout as sleep } from 'node:timers/promises';

import { until, withDeployment } from './deployment.js';
import { withCountedJobs } from './jobs.js';
import { keepLedger } from './ledger.js';

const OUTAGE_MS = 500;

const recovered = (server) =>
  until('the server recovers', async () => {
    if (server.hasEnded()) throw new Error('The server crashed.');
    return (await server.health()) === 200;
  });

async function closeDatabase({ allowConnections, cutConnections }, meanwhile) {
  await allowConnections(false);
  await cutConnections();
  await meanwhile?.();
  await sleep(OUTAGE_MS);
  await allowConnections(true);
}

/** Every other round, the database also turns new connections away for a while. */
export const cutDuringWrites = ({ rounds }) =>
  withDeployment({}, (deployment) =>
    keepLedger(deployment, {
      rounds,
      fault: (round) => (round % 2 ? closeDatabase(deployment) : deployment.cutConnections()),
      recover: () => recovered(deployment.server),
      isClearFailure: (reply) => reply?.status === 503 && reply.body.error.code === 'unavailable',
    }),
  );

/** The job ends while its queue can't be told so. */
export const cutDuringJob = () =>
  withCountedJobs({}, async (deployment, { queueJobs, runs, apple }) => {
    const { server } = deployment;
    let finishJob;
    let healthInOutage;
    apple.answerWith((response) => (finishJob = () => response.end()));
    await queueJobs(['before']);
    await until('the job runs', () => finishJob);

    await closeDatabase(deployment, async () => {
      await until('the outage shows', async () => (healthInOutage = await server.health()) !== 200);
      finishJob();
    });
    await recovered(server);
    await queueJobs(['after']);
    await until('jobs run again', () => runs().includes('after'));
    return { healthInOutage, runs: runs() };
  });
