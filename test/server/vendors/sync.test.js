import { DAY_MS, HOUR_MS, MINUTE_MS } from '@passada/domain/calendar';

import { fitFile, outingAt } from '../../../dev/samples/fitFile.js';
import { sampleReadings } from '../../../dev/samples/readings.js';
import { VENDOR_STAND_INS } from '../../../dev/servers/vendors/standIns.js';
import { serverForTests } from '../../support/serverForTests.js';
import {
  accountOf,
  link,
  linkedAthlete,
  resetVendors,
  settle,
  workoutsOf,
} from '../../support/vendors.js';

const server = serverForTests({ standIns: VENDOR_STAND_INS });
afterEach(() => resetVendors(server));

const LAST_NIGHT = Object.fromEntries(
  sampleReadings({ until: '2027-01-04', days: 1 }).map(({ kind, value }) => [kind, value]),
);
const RIDE = { sport: 'cycle', startAt: '2027-01-04T11:00:00.000Z', distanceM: 14_000 };

describe.each([
  ['polar', 3, ['sleep', 'restHr', 'hrv', 'resp', 'skinTemp']],
  ['whoop', 39, ['sleep', 'restHr', 'hrv', 'resp', 'skinTemp', 'spo2']],
  ['suunto', 39, ['sleep', 'restHr', 'hrv', 'spo2']],
])('%s', (name, runCount, nightKinds) => {
  test('linking imports the history', async () => {
    const source = server[name].id;
    const { athlete } = await linkedAthlete(server, server[name]);

    const workouts = await workoutsOf(athlete);
    expect(workouts).toHaveLength(runCount);
    expect(workouts[0]).toMatchObject({
      source,
      sport: 'run',
      startAt: '2027-01-03T10:00:00.000Z',
      durationS: 3600,
      isLoadEstimated: name === 'whoop',
    });

    const { cards } = (await athlete.get('/v1/health')).body;
    for (const kind of [...nightKinds, 'steps', 'caloriesOut'])
      expect(cards[kind]).toMatchObject({ source, date: '2027-01-04', normal: expect.any(Number) });
    for (const kind of nightKinds) expect(cards[kind].value).toBeCloseTo(LAST_NIGHT[kind]);
    expect(await accountOf(athlete, server[name])).toMatchObject({
      status: 'connected',
      lastSyncAt: expect.stringMatching(/^2027-01-04T12/),
      isSyncing: false,
      problem: null,
    });
  });

  test('a signed webhook brings a workout once, and an unsigned one nothing', async () => {
    const standIn = server[name];
    const { athlete, member } = await linkedAthlete(server, standIn);
    const notice = standIn.addWorkout(member, RIDE);

    const wrong = ['polar-webhook', 'x-whoop', 'x-hmac-sha256'].map((one) => [
      `${one}-signature`,
      'ab',
    ]);
    expect(await standIn.notify(notice, Object.fromEntries(wrong))).toBe(401);
    expect((await server.stranger.post(`/v1/vendors/${standIn.id}/webhook`, notice)).status).toBe(
      401,
    );
    await settle(server, athlete);
    expect(standIn.calls).toEqual([]);

    for (const again of [notice, notice]) {
      expect(await standIn.notify(again)).toBe(200);
      await settle(server, athlete);
    }
    const workouts = await workoutsOf(athlete);
    expect(workouts).toHaveLength(runCount + 1);
    expect(standIn.calls.filter((call) => call.endsWith('/fit')).length).toBeLessThan(2);
    expect(workouts[0]).toMatchObject({ ...RIDE, isLoadEstimated: name === 'whoop' });
  });

  test('the sweep calls nobody until a catch-up is due, which finds what no webhook told of', async () => {
    const standIn = server[name];
    const { athlete, member } = await linkedAthlete(server, standIn);
    standIn.addWorkout(member, RIDE);

    server.clock.advance(2 * HOUR_MS);
    await server.sweep();
    await settle(server, athlete);
    expect(standIn.calls).toEqual([]);

    server.clock.advance(DAY_MS);
    await settle(server, athlete);
    expect(await workoutsOf(athlete)).toContainEqual(expect.objectContaining(RIDE));
  });
});

test('the same runs from all three vendors are listed once', async () => {
  const athlete = await server.newAthlete();
  await Promise.all([server.polar, server.whoop, server.suunto].map((one) => link(athlete, one)));
  await settle(server, athlete);
  const workouts = await workoutsOf(athlete);
  expect(workouts).toHaveLength(39);
  expect(workouts[0].sources).toEqual([server.polar.id, server.suunto.id, server.whoop.id]);
});

test('Polar’s ping, and a notice about a stranger, are accepted', async () => {
  const ping = await server.stranger.post(`/v1/vendors/${server.polar.id}/webhook`, {
    event: 'PING',
  });
  expect(ping.status).toBe(200);
  expect(await server.polar.notify({ event: 'EXERCISE', user_id: 1 })).toBe(200);
});

test('a WHOOP workout counts unscored, is filled in once scored, and goes when deleted', async () => {
  const { whoop } = server;
  const { athlete, member } = await linkedAthlete(server, whoop);
  const notice = whoop.addWorkout(member, { ...RIDE, isScored: false });
  async function newestAfter(type) {
    await whoop.notify({ ...notice, type });
    await settle(server, athlete);
    return (await workoutsOf(athlete))[0];
  }

  const unscored = await newestAfter('workout.updated');
  expect(unscored).toMatchObject({ sport: 'cycle', durationS: 1800, avgHr: null });
  member.workouts[0].isScored = true;
  expect(await newestAfter('workout.updated')).toMatchObject({
    id: unscored.id,
    avgHr: 143,
    calories: 350,
  });
  expect((await newestAfter('workout.deleted')).sport).toBe('run');
});

test('WHOOP’s logged weightlifting is strength', async () => {
  const { athlete, member } = await linkedAthlete(server, server.whoop);
  await server.whoop.notify(server.whoop.addWorkout(member, { sport: 'strength' }));
  await settle(server, athlete);
  expect((await workoutsOf(athlete))[0].sport).toBe('strength');
});

test('a Suunto duathlon costs one call, and becomes its legs', async () => {
  const { suunto } = server;
  const { athlete, member } = await linkedAthlete(server, suunto);
  const legs = ['run', 'cycle', 'run'].map((sport, leg) =>
    outingAt(`2027-01-04T11:${leg}0:00Z`, { sport, durationS: 590 }),
  );
  await suunto.notify(
    suunto.addWorkout(member, { ...RIDE, sport: 'duathlon', file: fitFile(legs) }),
  );
  await settle(server, athlete);

  const today = (await workoutsOf(athlete)).filter(({ date }) => date === '2027-01-04');
  expect(today.map(({ sport }) => sport)).toEqual(['run', 'cycle', 'run']);
  expect(suunto.calls).toEqual([expect.stringMatching(/fit$/)]);
});

test('a file that comes cut short leaves the summary, and is asked for again', async () => {
  const { suunto } = server;
  const { athlete, member } = await linkedAthlete(server, suunto);
  const whole = fitFile([outingAt(RIDE.startAt, { sport: 'cycle', durationS: 1800 })]);
  await suunto.notify(
    suunto.addWorkout(member, { ...RIDE, file: whole.subarray(0, whole.length / 2) }),
  );
  await settle(server, athlete);
  expect((await workoutsOf(athlete))[0]).toMatchObject({
    ...RIDE,
    durationS: 1800,
    isLoadEstimated: true,
  });

  member.workouts[0].file = whole;
  server.clock.advance(2 * MINUTE_MS);
  await settle(server, athlete);
  expect((await workoutsOf(athlete))[0]).toMatchObject({ ...RIDE, isLoadEstimated: false });
});
