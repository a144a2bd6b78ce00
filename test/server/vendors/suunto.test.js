// Where Suunto's live service differs from what its reference suggests.
import { DAY_MS, HOUR_MS } from '@passada/domain/calendar';

import { VENDOR_STAND_INS } from '../../../dev/servers/vendors/standIns.js';
import { daily, healthAfter } from '../../support/readings.js';
import { serverForTests } from '../../support/serverForTests.js';
import {
  accountOf,
  linkedAthlete,
  resetVendors,
  settle,
  workoutsOf,
} from '../../support/vendors.js';

const server = serverForTests({ standIns: VENDOR_STAND_INS });
let athlete, member, suunto;
beforeEach(async () => {
  ({ suunto } = server);
  ({ athlete, member } = await linkedAthlete(server, suunto));
});
afterEach(() => resetVendors(server));

async function accountAfter(ms) {
  server.clock.advance(ms);
  await settle(server, athlete);
  return accountOf(athlete, suunto);
}

test('a night is read whole, with its bedtimes or without', async () => {
  const sleepAfter = async (...entries) => {
    const samples = entries.map((entryData) => ({ entryData }));
    await suunto.notify({ type: 'SUUNTO_247_SLEEP_CREATED', username: member.username, samples });
    await settle(server, athlete);
    return (await athlete.get('/v1/health/charts/sleep?until=2026-11-20')).body.points.at(-1);
  };
  const start = '2026-11-19T23:30:00+02:00';
  expect(
    await sleepAfter({ DateTime: start, Duration: 25_200 }, { DateTime: start, Duration: 3600 }),
  ).toMatchObject({ value: 420, night: { bedtime: '23:30', wakeTime: '06:30' } });
  expect(
    await sleepAfter({
      BedtimeStart: start,
      BedtimeEnd: '2026-11-20T07:15:00+02:00',
      Duration: 27_000,
    }),
  ).toMatchObject({ value: 450, night: { wakeTime: '07:15' } });
});

test('its calories are active energy, and never share a chart with whole days’', async () => {
  const { cards } = await healthAfter(athlete, daily('caloriesOut', [2400], { daysAgo: 1 }));
  expect(cards.caloriesOut.method).toBe('active');
  expect(Math.max(...cards.caloriesOut.trend)).toBeLessThan(1000);
});

test('the gym, trekking, cyclocross and vertical running have their sports', async () => {
  for (const [hour, activityId] of [23, 70, 114, 115].entries()) {
    const startAt = `2027-01-04T0${hour + 5}:00:00.000Z`;
    await suunto.notify(suunto.addWorkout(member, { sport: 'other', activityId, startAt }));
  }
  // A file that Suunto doesn't have is a 403, which says nothing of the link.
  member.workouts.length = 0;
  expect(await accountAfter(0)).toMatchObject({ status: 'connected', problem: null });
  const sports = (await workoutsOf(athlete)).slice(0, 4).map(({ sport }) => sport);
  expect(sports).toEqual(['run', 'cycle', 'walk', 'strength']);
});

test('a token that is refused during an outage costs the athlete nothing', async () => {
  suunto.fail((reply) => reply.code(400).send({ error: 'invalid_grant' }), /token/);
  expect(await accountAfter(DAY_MS)).toMatchObject({
    status: 'connected',
    problem: expect.stringContaining('keep trying'),
  });
  expect((await accountAfter(5 * HOUR_MS)).status).toBe('connected');

  suunto.fail(null);
  expect(await accountAfter(HOUR_MS)).toMatchObject({ status: 'connected', problem: null });
  expect((await workoutsOf(athlete))[0].date).toBe('2027-01-05');
});

test.each([401, 403])('a bare %i that lasts asks the athlete to reconnect', async (status) => {
  suunto.fail((reply) => reply.code(status).send(), /^GET/);
  await accountAfter(DAY_MS);
  expect((await accountAfter(DAY_MS)).status).toBe('expired');
});
