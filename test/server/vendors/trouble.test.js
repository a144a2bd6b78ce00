import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, MINUTE_MS } from '@passada/domain/calendar';

import { VENDOR_STAND_INS } from '../../../dev/servers/vendors/standIns.js';
import { openDatabase } from '../../../server/core/database.js';
import { takingTurns } from '../../../server/vendors/client.js';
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

const server = serverForTests({ standIns: VENDOR_STAND_INS, env: { VENDOR_TIMEOUT_S: '5' } });
afterEach(() => resetVendors(server));

async function accountAfter(ms, athlete, standIn) {
  server.clock.advance(ms);
  await settle(server, athlete);
  return accountOf(athlete, standIn);
}

test('jobs that meet at a stale token refresh it once', async () => {
  const { whoop } = server;
  const { athlete } = await linkedAthlete(server, whoop);
  server.clock.advance(DAY_MS);
  await Promise.all([1, 2, 3].map(() => settle(server, athlete)));

  expect(whoop.calls.filter((call) => call.endsWith('/token'))).toHaveLength(1);
  expect(await accountAfter(DAY_MS, athlete, whoop)).toMatchObject({
    status: 'connected',
    problem: null,
  });
});

test('a database that ends idle transactions doesn’t free a job’s turn', async () => {
  const impatient = new URL(server.databaseUrl);
  impatient.searchParams.set('options', '-c idle_in_transaction_session_timeout=500');
  const context = { db: openDatabase(impatient.href, server.context.log) };
  const steps = [];
  const job = () =>
    takingTurns(context, { vendor: server.whoop.id, vendorUserId: 'ana' }, async () => {
      steps.push('begun');
      await sleep(1000);
      steps.push('ended');
    });
  await Promise.allSettled([job(), job()]);
  await context.db.destroy();
  expect(steps).toEqual(['begun', 'ended', 'begun', 'ended']);
});

describe.each(['polar', 'whoop', 'suunto'])('%s', (name) => {
  test('withdrawn access expires the link, and reconnecting mends it', async () => {
    const standIn = server[name];
    const { athlete, member } = await linkedAthlete(server, standIn);
    standIn.withdraw(member);
    await accountAfter(DAY_MS, athlete, standIn);
    const doubtedMs = name === 'suunto' ? DAY_MS / 2 : 0;
    expect((await accountAfter(doubtedMs, athlete, standIn)).status).toBe('expired');

    standIn.calls.length = 0;
    await accountAfter(DAY_MS, athlete, standIn);
    expect(standIn.calls).toEqual([]);

    await link(athlete, standIn, member.id);
    expect((await accountAfter(0, athlete, standIn)).status).toBe('connected');
    expect((await workoutsOf(athlete))[0].date).toBe('2027-01-05');
  });

  test('a rate limit pauses every link for as long as asked, and expires none', async () => {
    const standIn = server[name];
    const { athlete } = await linkedAthlete(server, standIn);
    const { athlete: other } = await linkedAthlete(server, standIn);
    standIn.fail('rateLimited');
    await athlete.post(`/v1/links/${standIn.id}/sync`);
    expect(await accountAfter(0, athlete, standIn)).toMatchObject({
      status: 'connected',
      problem: expect.stringContaining('asked Passada to wait'),
    });

    standIn.fail(null);
    await other.post(`/v1/links/${standIn.id}/sync`);
    await accountAfter(4 * MINUTE_MS, other, standIn);
    expect(standIn.calls).toHaveLength(1);
    expect((await accountAfter(2 * MINUTE_MS, athlete, standIn)).problem).toBeNull();
  });
});

test.each([
  ['suunto', 'badKey', /^GET/],
  ['whoop', (reply) => reply.code(401).send({ error: 'invalid_client' }), /token/],
])('our own bad key at %s doesn’t expire the link', async (name, fault, calls) => {
  const { athlete } = await linkedAthlete(server, server[name]);
  server[name].fail(fault, calls);
  expect(await accountAfter(DAY_MS, athlete, server[name])).toMatchObject({
    status: 'connected',
    problem: expect.stringContaining('on our side'),
  });
});

test.each([
  ['down', 'isn’t answering'],
  ['nonsense', 'couldn’t read'],
  [(reply) => reply.send({ records: [], next_token: 'for ever' }), 'couldn’t read'],
])(
  'a broken feed is told of, holds up nothing else, and is caught up by the sweep (%#)',
  async (fault, told) => {
    const { whoop } = server;
    const athlete = await server.newAthlete();
    whoop.fail(fault, /workout/);
    await link(athlete, whoop);
    await settle(server, athlete);
    expect((await accountAfter(MINUTE_MS, athlete, whoop)).problem).toContain(told);
    expect((await athlete.get('/v1/health')).body.cards.sleep.source).toBe(whoop.id);
    expect((await athlete.post('/v1/plan')).status).toBe(200);

    whoop.fail(null);
    server.clock.advance(3 * MINUTE_MS);
    await server.sweep();
    await until(async () => !(await accountOf(athlete, whoop)).problem);
    expect(await workoutsOf(athlete)).toHaveLength(39);
  },
);

test('records that make no sense are told of for two weeks, and the rest are kept', async () => {
  const athlete = await server.newAthlete();
  const good = {
    id: 'a1',
    start_time: '2027-01-02T23:30:00',
    start_time_utc_offset: -180,
    duration: 'PT1H2M3.4S',
  };
  const bad = [
    null,
    7,
    {},
    { ...good, id: 'a\0' },
    { ...good, id: 'b', duration: 'long' },
    { ...good, id: 'c', start_time: 'never' },
  ];
  server.polar.fail((reply) => reply.send([...bad, { ...good, distance: 'far\0' }]), /exercises$/);
  await link(athlete, server.polar);

  expect(await accountAfter(0, athlete, server.polar)).toMatchObject({
    problem: null,
    unread: [{ kind: 'workouts', text: expect.stringMatching(/4 January.*import/) }],
  });
  expect(await workoutsOf(athlete)).toMatchObject([
    { sport: 'other', date: '2027-01-02', startAt: '2027-01-03T02:30:00.000Z', durationS: 3723 },
  ]);

  server.polar.fail((reply) => reply.send({ nights: [{ date: '2027-01-10' }] }), /sleep$/);
  const kindsAfter = async (days) =>
    (await accountAfter(days * DAY_MS, athlete, server.polar)).unread.map(({ kind }) => kind);
  expect(await kindsAfter(7)).toEqual(['workouts', 'readings']);
  expect(await kindsAfter(8)).toEqual(['readings']);
});

test('a vendor that hangs holds up the first week only briefly, and no webhook at all', async () => {
  const { whoop } = server;
  const athlete = await server.newAthlete();
  whoop.fail('hang', /activity/);
  const member = await link(athlete, whoop);
  const syncing = settle(server, athlete);

  expect((await athlete.post('/v1/plan')).body.error.code).toBe('importRunning');
  expect(await whoop.notify(whoop.addWorkout(member))).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect((await athlete.post('/v1/plan')).status).toBe(200);

  await syncing;
  expect((await accountOf(athlete, whoop)).problem).toContain('WHOOP isn’t answering');
});
