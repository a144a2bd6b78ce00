import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();

async function athleteWhoReached(peaks) {
  const athlete = await server.newAthlete({ maxHr: 190 });
  const workouts = peaks.map((maxHr, index) => ({
    externalId: `run-${index}`,
    origin: 'watch',
    sport: 'run',
    startAt: `2026-12-1${index}T10:00:00Z`,
    durationS: 1800,
    maxHr,
  }));
  await athlete.post('/v1/sync', { workouts });
  return athlete;
}

const suggestionFor = async (athlete) =>
  (await athlete.get('/v1/me/max-heart-rate')).body.suggestion;

test.each([[[188, 190]], [[170, 214]], [[238, 240]]])(
  'peaks of %j suggest nothing',
  async (peaks) => {
    expect(await suggestionFor(await athleteWhoReached(peaks))).toBeNull();
  },
);

test('a peak that another comes close to is suggested, and waits for a yes', async () => {
  const athlete = await athleteWhoReached([193, 196, 217]);
  expect(await suggestionFor(athlete)).toMatchObject({ maxHr: 196, date: '2026-12-11' });
  expect((await athlete.get('/v1/me')).body.profile.maxHr).toBe(190);

  await athlete.patch('/v1/me', { maxHr: 196 });
  expect(await suggestionFor(athlete)).toBeNull();
});
