// A guided session and a discarded one, as an athlete records them.
import { finishRecording, goOnFor, pairStrap, startRecording } from '../support/recording.js';
import { expect, test } from './fixtures.js';

test('a guided session with a strap survives a kill and completes its day', async ({
  app,
  page,
}) => {
  const athlete = await app.signInAsNew();
  await app.tap('Generate my first week');
  await app.tap('Start guided run');
  await pairStrap(app);
  await startRecording(app);
  await expect(app.text('Strap connected')).toBeVisible();
  await expect(app.role('heading', 'Warm-up walk')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => globalThis.passadaSpoken.join()))
    .toMatch(/^Warm-up walk: \d+ minutes/);

  await goOnFor(page, 600);
  await app.open('/');
  await expect(app.text('Your recording is safe')).toBeVisible();
  await expect(app.role('timer')).toHaveText(/^1[01]:\d\d/);
  await expect(app.text(/^Zone \d/)).toBeVisible();

  await goOnFor(page, 1220);
  await expect(app.text('Session complete')).toBeVisible();
  await finishRecording(app);
  await expect(app.text('Time in zones')).toBeVisible();
  await expect
    .poll(async () => (await athlete.get('/v1/plan')).body.week.days[0].status)
    .toBe('done');
});

test('a ride finds GPS, pauses, and is discarded only after a confirmation', async ({ app }) => {
  const athlete = await app.signInAsNew();
  await app.setSwitches({ gpsSignal: 'lost' });
  await app.openTab('Record');
  await app.choose('Ride');
  await app.tap('Start');
  await expect(app.text('Finding GPS')).toBeVisible();
  await app.setSwitches({ gpsSignal: 'good', replaySpeed: '60×' });
  await expect(app.text(/^2\d\.\d km\/hAverage$/)).toBeVisible();

  await app.tap('Pause');
  await app.tap('Discard');
  await app.tap('Cancel');
  await expect(app.button('Resume')).toBeVisible();
  await app.tap('Discard');
  await app.tap('Discard recording');
  await expect(app.button('Start')).toBeVisible();
  expect((await athlete.get('/v1/workouts')).body.items).toEqual([]);
});
