// Kills the release server in the middle of writes, and stops it politely in the middle of one.
import { until, withDeployment } from './deployment.js';
import { keepLedger } from './ledger.js';
import { recordingFor } from './writes.js';

export const killDuringWrites = ({ rounds }) =>
  withDeployment({}, (deployment) =>
    keepLedger(deployment, {
      rounds,
      fault: deployment.server.kill,
      recover: deployment.server.start,
      isClearFailure: (reply) => reply === null,
    }),
  );

const BLOCKED_BY_US = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';

/** The upload is held up by a lock until the server has stopped listening. */
export const terminateDuringUpload = () =>
  withDeployment({}, async ({ server, sql, newAthlete }) => {
    const athlete = await newAthlete();
    await sql('begin');
    await sql('select from users for update');
    const upload = athlete.post('/v1/workouts', recordingFor(0));
    await until('the upload waits', async () => (await sql(BLOCKED_BY_US)).length);

    server.child.kill('SIGTERM');
    await until('the server stops listening', async () => (await server.health()) === null);
    await sql('commit');
    const { status } = await upload;
    await until('the server ends', server.hasEnded);
    const stored = (await sql('select from workouts')).length;
    return { status, stored, exitCode: server.child.exitCode };
  });
