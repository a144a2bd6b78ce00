// However much one athlete asks for, and however slowly, the others are served.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { inventOuting } from '../../dev/samples/outing.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();
const MEGABYTE = 2 ** 20;

const outing = inventOuting({ durationS: 600 });
const recording = (daysAgo, fields) => ({
  ...outing,
  clientId: randomUUID(),
  startAt: new Date(Date.UTC(2027, 0, 3 - daysAgo, 10)),
  ...fields,
});
const many = (count, send) => Array.from({ length: count }, (_, index) => send(index));
const statusesOf = async (replies) => (await Promise.all(replies)).map(({ status }) => status);

/** Sends the first megabyte of a recording of that size. `finish` sends the rest. */
function beginUpload({ token }, megabytes) {
  const body = Buffer.alloc(megabytes * MEGABYTE, ' ');
  body.write(JSON.stringify(recording(0)));
  const upload = request(`${server.apiUrl}/v1/workouts`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': body.length,
    },
  });
  const replied = once(upload, 'response');
  upload.write(body.subarray(0, MEGABYTE));
  return async function finish() {
    upload.end(body.subarray(MEGABYTE));
    const [reply] = await replied;
    return reply.resume().statusCode;
  };
}

test('200 recordings at once are all stored, and another athlete’s doesn’t wait for them', async () => {
  const [busy, other] = [await server.newAthlete(), await server.newAthlete()];
  let stored = 0;
  const uploads = many(200, (day) =>
    busy.post('/v1/workouts', recording(day)).finally(() => (stored += 1)),
  );
  await Promise.race(uploads);

  expect((await other.post('/v1/workouts', recording(0))).status).toBe(200);
  expect(stored).toBeLessThan(150);
  expect(new Set(await statusesOf(uploads))).toEqual(new Set([200]));
});

test('hanging up gains nobody an extra turn', async () => {
  const athlete = await server.newAthlete();
  await server.context.db.transaction(async (db) => {
    await db('users').where({ id: athlete.id }).forUpdate();
    for (let day = 0; day < 6; day += 1) {
      await fetch(`${server.apiUrl}/v1/workouts`, {
        method: 'POST',
        headers: { authorization: `Bearer ${athlete.token}`, 'content-type': 'application/json' },
        body: JSON.stringify(recording(day, { points: [], heartRate: [] })),
        signal: AbortSignal.timeout(300),
      }).catch(() => {});
    }
    await server.stranger.get('/healthz');
  });
  await athlete.post('/v1/workouts', recording(6));
  expect((await athlete.get('/v1/workouts')).body.items.length).toBeLessThanOrEqual(3);
});

test('a hundred trims at once meet a limit, which is that athlete’s alone', async () => {
  async function trimsBy(athlete, count) {
    const { id } = (await athlete.post('/v1/workouts', recording(0))).body;
    const trim = (index) => athlete.post(`/v1/workouts/${id}/trim`, { durationS: 300 + index });
    return statusesOf(many(count, trim));
  }
  const statuses = await trimsBy(await server.newAthlete(), 100);
  expect(statuses.filter((status) => status === 429)).toHaveLength(40);
  expect(await trimsBy(await server.newAthlete(), 1)).toEqual([200]);
});

test('slow uploads hold nobody’s room, and arrive in the end', async () => {
  const [ana, bia, other] = await Promise.all(many(3, () => server.newAthlete()));
  const slow = [ana, bia].map((athlete) => beginUpload(athlete, 47));

  expect(await beginUpload(other, 40)()).toBe(200);
  expect((await ana.post('/v1/workouts', recording(1))).status).toBe(200);
  expect(await Promise.all(slow.map((finish) => finish()))).toEqual([200, 200]);
});
