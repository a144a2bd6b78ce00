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

const MANY_READINGS = `
  insert into readings (id, user_id, kind, date, at, value, source, external_id, offset_min)
  select gen_random_uuid(), $1, 'hrv', date '2020-01-01' + n / 100, now(), 50, 'healthStore',
    (select string_agg(md5(n || '-' || part), '') from generate_series(1, 7) as part), 0
  from generate_series(1, 60000) as n`;

/** The export is too large for the sockets' buffers, and nobody reads it. */
export const terminateDuringStalledExport = () =>
  withDeployment({}, async ({ server, sql, newAthlete }) => {
    const { id, token } = await newAthlete();
    await sql(MANY_READINGS, [id]);
    const headers = { authorization: `Bearer ${token}` };
    const stalled = await fetch(`${server.apiUrl}/v1/me/export`, { headers });

    const askedAt = Date.now();
    server.child.kill('SIGTERM');
    await until('the server ends', server.hasEnded);
    const tookS = (Date.now() - askedAt) / 1000;
    const isWhole = await stalled.arrayBuffer().then(Boolean, () => false);
    return { tookS, isWhole, exitCode: server.child.exitCode };
  });
