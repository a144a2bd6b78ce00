import { expect, test } from './fixtures.js';

async function openStrength(app) {
  const athlete = await app.signInAsNew();
  const { week } = (await athlete.post('/v1/plan')).body;
  const { date } = week.days.find((day) => day.type === 'strength');
  await app.travelTo(`${date}T15:00:00Z`);
  await app.open(`/strength/${date}`);
  return {
    workouts: async () => (await athlete.get('/v1/workouts')).body.items,
    async status() {
      const { days } = (await athlete.get('/v1/plan')).body.week;
      return days.find((day) => day.date === date).sessions.at(-1).status;
    },
  };
}

const secondsLater = (server, seconds) => server.clock.now().getTime() + seconds * 1000;

test('a guided strength session finished offline is marked done on reconnecting', async ({
  app,
  page,
  context,
  server,
}) => {
  const { status, workouts } = await openStrength(app);
  await app.tap('Start guided session');
  await context.setOffline(true);

  await app.tap('Skip');
  await expect(app.role('heading', 'Squat')).toBeVisible();
  await expect(app.text('Go only halfway down.')).toBeVisible();
  expect(await page.evaluate(() => globalThis.passadaSpoken)).toContain('Get ready: Squat.');

  await app.travelTo(secondsLater(server, 3600));
  await expect(app.text(/saved on this phone/)).toBeVisible();
  expect(await status()).toBe('planned');

  await context.setOffline(false);
  await expect.poll(status).toBe('done');
  expect(await workouts()).toMatchObject([{ sport: 'strength', load: 0 }]);
});

test('leaving midway asks first, and saves only the time spent', async ({ app, server }) => {
  const { status, workouts } = await openStrength(app);
  await app.tap('Start guided session');
  await app.travelTo(secondsLater(server, 240));

  await app.tap('Back');
  await app.travelTo(secondsLater(server, 1800));
  await app.tap('Save and end');

  await expect.poll(status).toBe('partlyDone');
  const [{ durationS }] = await workouts();
  expect(durationS).toBeGreaterThanOrEqual(235);
  expect(durationS).toBeLessThan(300);
});

test('a session done without the timer can be marked the day after', async ({ app, server }) => {
  const { status } = await openStrength(app);
  await app.travelTo(secondsLater(server, 24 * 3600));
  expect(await status()).toBe('missed');

  await app.tap('I did it without the timer');
  await expect.poll(status).toBe('done');
});

test('a session begun a day late goes on after the app was closed, and counts for its day', async ({
  app,
  page,
  server,
}) => {
  const { status, workouts } = await openStrength(app);
  await app.travelTo(secondsLater(server, 24 * 3600));
  await expect(app.text(/it still counts for that day/)).toBeVisible();
  await app.tap('Start guided session');
  await app.travelTo(secondsLater(server, 300));
  await expect(app.text('Exercise 2 of 5')).toBeVisible();

  const address = page.url();
  await page.goto('about:blank');
  await server.travelTo(secondsLater(server, 3600));
  await page.goto(address);
  await app.tap('Go on from where you stopped');
  await expect(app.text('Exercise 2 of 5')).toBeVisible();

  await app.tap('Back');
  await app.tap('Start from the beginning');
  await expect(app.text('Getting started')).toBeVisible();
  await app.travelTo(secondsLater(server, 1800));
  await expect.poll(status).toBe('done');
  expect(await workouts()).toHaveLength(1);
});
