import { STAND_INS } from '../../../dev/servers/index.js';
import { damageFiles, spoilEveryRoute } from '../../faults/badInput.js';
import { passEveryLimit } from '../../faults/limits.js';
import { serverForTests } from '../../support/serverForTests.js';

const server = serverForTests({ standIns: STAND_INS });

const SLOW_MS = 180_000;

test(
  'no spoiled field makes a route fail, hang or answer in foreign words',
  async () => {
    const { requests, problems } = await spoilEveryRoute(server, { share: 0.04 });
    expect(problems).toEqual([]);
    expect(requests).toBeGreaterThan(400);
  },
  SLOW_MS,
);

test('no damage to a file makes the importer fail', async () => {
  expect(await damageFiles(server, { rounds: 100 })).toEqual({ problems: [] });
});

test('input past a limit is refused in words that name the limit', async () => {
  expect((await passEveryLimit({ athletes: 1 })).problems).toEqual([]);
});

test('parameters that are left empty take their defaults', async () => {
  const athlete = await server.newAthlete();
  const { body } = await athlete.get('/v1/workouts?limit=&cursor=&sport=');
  expect(body).toEqual({ items: [], nextCursor: null });
});
