import { randomUUID } from 'node:crypto';

import { fitFile, outingAt } from '../../dev/samples/fitFile.js';
import { STAND_INS } from '../../dev/servers/index.js';
import { fingerprint } from '../../server/core/secrets.js';
import { everyTable, rowsMentioning } from '../support/catalogue.js';
import { newFullAccount } from '../support/fillAccount.js';
import { serverForTests } from '../support/serverForTests.js';
import { until } from '../support/until.js';
import { importFile } from '../support/workoutFiles.js';

const server = serverForTests({ standIns: STAND_INS });

const NOT_ABOUT_ATHLETES = /^pgboss\.|^public\.(knex_|sign_in_nonces$|deleted_accounts$)/;

const remove = (athlete, confirm = 'DELETE') => athlete.delete('/v1/me', { confirm });

const tracesOf = ({ id, email }) =>
  rowsMentioning(server.context.db, [id, email, fingerprint(server.context.settings, email)]);

async function queueAndArchiveJobs({ id }) {
  const { db, jobs } = server.context;
  const tomorrow = { startAfter: 86_400, singletonKey: id };
  const jobId = await jobs.send(server.context, 'sweep', { athleteId: id }, tomorrow);
  await db.raw('insert into pgboss.archive select * from pgboss.job where id = ?', [jobId]);
}

test('deletion leaves no trace in any table, and another athlete as they were', async () => {
  const [leaving, staying] = [await newFullAccount(server), await newFullAccount(server)];
  await Promise.all([leaving, staying].map(queueAndArchiveJobs));
  const filled = await tracesOf(leaving);
  const tables = (await everyTable(server.context.db)).map(({ name }) => name);
  expect(tables.filter((name) => !filled[name] && !NOT_ABOUT_ATHLETES.test(name))).toEqual([]);
  expect(Object.keys(filled)).toEqual(expect.arrayContaining(['pgboss.job', 'pgboss.archive']));
  const before = await tracesOf(staying);

  expect((await remove(leaving)).status).toBe(204);

  expect(await tracesOf(leaving)).toEqual({});
  expect(await tracesOf(staying)).toEqual(before);
});

test('nothing is deleted without the word', async () => {
  const athlete = await server.newAthlete();
  for (const confirm of ['', 'delete', 'yes', null]) {
    const { body } = await remove(athlete, confirm);
    expect(body.error.message).toBe('Type DELETE to delete your account.');
  }
  expect((await athlete.get('/v1/me')).status).toBe(200);
});

test('every token stops working, and the address starts afresh', async () => {
  const athlete = await server.newAthlete();
  const otherPhone = await server.signIn(athlete.email);
  await remove(athlete);
  expect((await otherPhone.get('/v1/me')).status).toBe(401);

  const { body } = await (await server.signIn(athlete.email)).get('/v1/me');
  expect(body.profile).toBeNull();
  expect(body.id).not.toBe(athlete.id);
});

test('uploads and syncs in flight bring nothing back', async () => {
  const athlete = await server.newAthlete();
  const writesOn = (day) => {
    const workout = { sport: 'run', startAt: `2026-12-${day}T10:00:00Z`, durationS: 900 };
    return [
      importFile(athlete, fitFile([outingAt(workout.startAt)])),
      athlete.post('/v1/workouts', { ...workout, clientId: randomUUID() }),
      athlete.post('/v1/sync', { workouts: [{ ...workout, externalId: day, origin: 'watch' }] }),
    ];
  };
  const replies = await Promise.all([...writesOn('11'), remove(athlete), ...writesOn('12')]);
  expect(replies.filter(({ status }) => status >= 300 && status !== 401)).toEqual([]);
  expect(await tracesOf(athlete)).toEqual({});
});

test('Apple being down delays nothing, and its token is revoked once it is back', async () => {
  const { apple } = server.identity;
  const athlete = await newFullAccount(server);
  const token = [...apple.refreshTokens].at(-1);
  const jobs = () => server.context.db('pgboss.job').where({ name: 'revokeAppleToken' });
  await jobs().delete();

  apple.isDown = true;
  expect((await remove(athlete)).status).toBe(204);
  await until(() => jobs().where({ state: 'retry' }).first());
  expect(await jobs().select('data')).toEqual([{ data: { sealedToken: expect.any(String) } }]);
  expect(apple.refreshTokens).toContain(token);

  apple.isDown = false;
  await jobs().update({ startAfter: new Date(0) });
  await until(() => jobs().where({ state: 'completed' }).first());
  expect(apple.refreshTokens).not.toContain(token);
});

const isDeleted = async (athleteId) =>
  (await server.stranger.post('/v1/auth/deleted', { athleteId })).body.isDeleted;

test('a phone can tell a deleted account from a signed-out or unknown one', async () => {
  const [deleted, signedOut] = [await server.newAthlete(), await server.newAthlete()];
  await remove(deleted);
  await signedOut.post('/v1/auth/sign-out', { everywhere: true });
  const ids = [deleted.id, signedOut.id, randomUUID()];
  expect(await Promise.all(ids.map(isDeleted))).toEqual([true, false, false]);
});

test('an account that never finished onboarding goes by itself after a week', async () => {
  const finished = await server.newAthlete();
  const refused = (await (await server.signIn('fifteen@example.com')).get('/v1/me')).body;
  await server.travelTo('2027-01-11T11:00:00Z');
  expect(await isDeleted(refused.id)).toBe(false);

  await server.travelTo('2027-01-11T13:00:00Z');
  expect(await tracesOf(refused)).toEqual({});
  expect((await finished.get('/v1/me')).status).toBe(200);
});
