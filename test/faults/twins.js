// Two release servers, started at the same moment on one empty database, and made to race.
import { createClient } from '../../dev/stack/client.js';
import { newAddress } from '../support/server.js';
import { approve, ask, planOf, reject } from '../support/training.js';
import { until } from './deployment.js';
import { withCountedJobs } from './jobs.js';
import { recordingFor } from './writes.js';

async function runJobs({ sql }, { queueJobs, runs }, count) {
  await queueJobs(Array.from({ length: count }, (_, index) => `job ${index}`));
  const open = `select from pgboss.job where name = 'revokeAppleToken' and state <> 'completed'`;
  await until('every job is done', async () => !(await sql(open)).length);
  return { jobsRun: new Set(runs()).size, jobsRunTwice: runs().length - new Set(runs()).size };
}

async function countCodesMailed({ servers, mail }) {
  const email = newAddress();
  const requests = Array.from({ length: 12 }, (_, index) =>
    servers[index % 2].stranger.post('/v1/auth/code', { email }),
  );
  await Promise.all(requests);
  return mail.inbox.filter(({ to }) => to === email).length;
}

/** One athlete does everything on two phones at once. Gives what went wrong. */
async function race({ servers, sql, newAthlete }, otherDecision) {
  const { id, token } = await newAthlete();
  const phones = servers.map(({ apiUrl }) => createClient(apiUrl, token));
  const onBoth = (act) => Promise.all(phones.map(act));
  const differ = ([one, other]) => JSON.stringify(one) !== JSON.stringify(other);

  const recording = recordingFor(0);
  const uploads = await onBoth((phone) => phone.post('/v1/workouts', recording));
  await onBoth((phone) => phone.post('/v1/plan'));
  const proposals = await onBoth((phone) => ask(phone));
  await onBoth(planOf);
  const decisions = await onBoth((phone, at) => [approve, otherDecision][at](phone, proposals[0]));
  const statuses = decisions.map(({ status }) => status);

  const weeks = await sql('select status from plan_weeks where user_id = $1', [id]);
  const wantedWeeks = Array(statuses[0] === 200 ? 2 : 1).fill({ status: 'active' });
  const wantedStatuses = otherDecision === approve ? [200, 200] : [200, 409];
  return [
    differ(uploads.map(({ body }) => body.id)) && 'one upload became two workouts',
    differ(proposals.map((proposal) => proposal.id)) && 'one week got two proposals',
    differ([statuses.sort(), wantedStatuses]) && `the decisions were answered ${statuses}`,
    differ([weeks, wantedWeeks]) && `the weeks are ${JSON.stringify(weeks)}`,
    differ(await onBoth(planOf)) && 'the servers show different plans',
  ].filter(Boolean);
}

export const runTwins = ({ jobs, races }) =>
  withCountedJobs({ processes: 2 }, async (deployment, counted) => {
    const problems = [];
    for (let round = 0; round < races; round += 1) {
      problems.push(...(await race(deployment, round % 2 ? reject : approve)));
    }
    return {
      problems,
      ...(await runJobs(deployment, counted, jobs)),
      codesMailed: await countCodesMailed(deployment),
      schedules: (await deployment.sql('select from pgboss.schedule')).length,
    };
  });
