import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();

const on = (day) => `2026-12-${day}T10:00:00.000Z`;
const weight = (day, origin = 'com.watch') => ({
  externalId: `weight-${day}`,
  origin,
  kind: 'weight',
  at: on(day),
  value: 70,
});
const run = (day) => ({
  externalId: `run-${day}`,
  origin: 'com.watch',
  sport: 'run',
  startAt: on(day),
  durationS: 1800,
});

test('a phone learns which of one app’s records of a kind are held for a span', async () => {
  const [athlete, other] = [await server.newAthlete(), await server.newAthlete()];
  await athlete.post('/v1/sync', {
    workouts: [run(10), run(20)],
    readings: [weight(10), weight(12), weight(13, 'com.scale'), weight(20)],
  });
  async function held(caller, kind) {
    const query = new URLSearchParams({ kind, origin: 'com.watch', from: on(10), to: on(15) });
    return (await caller.get(`/v1/sync/held?${query}`)).body.externalIds.sort();
  }

  expect(await held(athlete, 'workout')).toEqual(['run-10']);
  expect(await held(athlete, 'weight')).toEqual(['weight-10', 'weight-12']);
  expect([await held(athlete, 'sleep'), await held(other, 'weight')]).toEqual([[], []]);
});

test('a store’s indoor flag reaches the workout', async () => {
  const athlete = await server.newAthlete();
  await athlete.post('/v1/sync', { workouts: [run(10), { ...run(20), isIndoor: true }] });
  const { items } = (await athlete.get('/v1/workouts')).body;
  expect(items).toMatchObject([{ isIndoor: true }, { isIndoor: false }]);
});
