import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@passada/domain/calendar';

import { watchWorkoutsBetween } from '../../../dev/samples/watchWorkouts.js';
import { STAND_INS } from '../../../dev/servers/index.js';
import { rowsMentioning } from '../../support/catalogue.js';
import { serverForTests } from '../../support/serverForTests.js';
import { until } from '../../support/until.js';
import {
  accountOf,
  link,
  linkedAthlete,
  resetVendors,
  settle,
  workoutsOf,
} from '../../support/vendors.js';

const server = serverForTests({ standIns: STAND_INS });
afterEach(() => resetVendors(server));

const revocations = () => server.context.db('pgboss.job').whereLike('name', 'revoke-vendor%');
const untilRevocation = (state) => until(() => revocations().where({ state }).first());
const retryNow = () => revocations().update({ startAfter: new Date(0) });

/** Starts a sync, and waits until it reaches one of `calls`. Gives the function that lets it end. */
async function syncUpTo(calls, standIn, athlete) {
  const held = standIn.hold(calls);
  const syncing = settle(server, athlete);
  const release = await held;
  return () => Promise.all([release(), syncing]);
}

test.each(['polar', 'whoop', 'suunto'])(
  'disconnecting %s revokes the link and keeps its data',
  async (name) => {
    const standIn = server[name];
    const { athlete, member } = await linkedAthlete(server, standIn);
    const before = await workoutsOf(athlete);
    await athlete.delete(`/v1/links/${standIn.id}`);
    await untilRevocation('completed');
    expect(member.withdrawals).toBe(1);

    await standIn.notify(standIn.addWorkout(member));
    await settle(server, athlete);
    expect((await accountOf(athlete, standIn)).status).toBe('revoked');
    expect(await workoutsOf(athlete)).toEqual(before);
  },
);

test('removing the data leaves other sources’ copies, and a sync in flight adds nothing', async () => {
  const { whoop } = server;
  const { athlete } = await linkedAthlete(server, whoop);
  await athlete.post('/v1/sync', { workouts: watchWorkoutsBetween('2027-01-03', '2027-01-04') });
  server.clock.advance(DAY_MS);
  const endSync = await syncUpTo(/workout/, whoop, athlete);

  await athlete.delete(`/v1/links/${whoop.id}`, { removeData: true });
  await endSync();
  expect(await workoutsOf(athlete)).toMatchObject([{ sources: ['healthStore'] }]);
  expect(JSON.stringify((await athlete.get('/v1/health')).body)).not.toContain(whoop.id);
});

test('after a plain disconnect the data can still be removed, from the chat too', async () => {
  const { whoop } = server;
  const { athlete } = await linkedAthlete(server, whoop);
  const figures = [];
  for (const text of ['How was my last run?', 'How did I sleep last night?']) {
    const { reply } = (await athlete.post('/v1/messages', { clientId: randomUUID(), text })).body;
    figures.push(reply.citations[0].facts.find(({ isFigure }) => isFigure).text);
  }
  await athlete.delete(`/v1/links/${whoop.id}`);
  expect(await accountOf(athlete, whoop)).toMatchObject({ status: 'revoked', hasData: true });

  await athlete.delete(`/v1/links/${whoop.id}`, { removeData: true });
  expect((await accountOf(athlete, whoop)).hasData).toBe(false);
  expect(await workoutsOf(athlete)).toEqual([]);
  expect((await athlete.get('/v1/health')).body.cards).toEqual({});
  const thread = JSON.stringify((await athlete.get('/v1/messages')).body);
  expect(figures.filter((figure) => thread.includes(figure))).toEqual([]);
});

test('a revocation that comes late spares a link that was made again', async () => {
  const { polar } = server;
  const { athlete, member } = await linkedAthlete(server, polar);
  polar.fail('down', /^DELETE/);
  await athlete.delete(`/v1/links/${polar.id}`);
  await untilRevocation('retry');

  polar.fail(null);
  await link(athlete, polar, member.id);
  await retryNow();
  await untilRevocation('completed');
  expect(member.withdrawals).toBe(0);
});

test('deletion doesn’t wait for Suunto, whose watch is cleared once it is back', async () => {
  const { suunto, context } = server;
  const { athlete, member } = await linkedAthlete(server, suunto);
  await athlete.post('/v1/plan');
  await settle(server, athlete);
  server.clock.advance(2 * DAY_MS);
  suunto.fail('down', /guides/);

  expect((await athlete.delete('/v1/me', { confirm: 'DELETE' })).status).toBe(204);
  await untilRevocation('completed');
  expect(await rowsMentioning(context.db, [athlete.id, member.username])).toEqual({});
  expect(await revocations().where({ state: 'created' }).pluck('data')).toEqual([
    { sealedToken: expect.any(String) },
  ]);
  expect(member.guides.size).toBeGreaterThan(0);

  suunto.fail(null);
  await retryNow();
  await until(() => member.withdrawals);
  expect(member.guides.size).toBe(0);
});

test('deletion during a token refresh still revokes the link, and brings nothing back', async () => {
  const { whoop, context } = server;
  const { athlete, member } = await linkedAthlete(server, whoop);
  server.clock.advance(DAY_MS);
  const endSync = await syncUpTo(/token/, whoop, athlete);

  expect((await athlete.delete('/v1/me', { confirm: 'DELETE' })).status).toBe(204);
  expect(await whoop.notify(whoop.addWorkout(member))).toBe(200);
  await endSync();
  await until(() => member.withdrawals);
  expect(await rowsMentioning(context.db, [athlete.id])).toEqual({});
});
