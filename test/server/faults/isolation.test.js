import { randomUUID } from 'node:crypto';

import { meetFaultyServices } from '../../faults/outsiders.js';
import { serverForTests } from '../../support/serverForTests.js';

const server = serverForTests();

test('an outside service that hangs or talks nonsense fails only its own feature', async () => {
  expect(await meetFaultyServices(server, { athletes: 1 })).toEqual({ problems: [] });
});

test('one athlete’s waiting uploads leave the database’s connections to the others', async () => {
  const [busy, other] = [await server.newAthlete(), await server.newAthlete()];
  const run = { sport: 'run', startAt: '2027-01-03T10:00:00Z', durationS: 600 };
  let uploads;
  await server.context.db.transaction(async (db) => {
    await db('users').where({ id: busy.id }).forUpdate();
    uploads = Array.from({ length: 30 }, () =>
      busy.post('/v1/workouts', { ...run, clientId: randomUUID() }),
    );
    for (let round = 0; round < 5; round += 1) {
      expect((await other.post('/v1/plan')).status).toBe(200);
    }
  });
  expect((await Promise.all(uploads)).filter(({ status }) => status !== 200)).toEqual([]);
});
