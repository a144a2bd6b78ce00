import { daily } from '../support/readings.js';
import { expect, test } from './fixtures.js';

test('a card opens its chart, which reads out the day under the finger', async ({
  app,
  server,
  page,
}) => {
  const athlete = await server.newAthlete();
  await athlete.post('/v1/sync', { readings: daily('restHr', [47, 50, 51, 52, 53, 54, 57]) });
  await app.signIn(athlete.email);
  await app.openTab('Health');
  await expect(app.text('Source: Health store (Garmin Connect)')).toBeVisible();
  await app.tap(/^Resting HR 57 bpm Normal 52/);
  await app.choose('Week');

  const chart = app.role('img', /29 Dec – 4 Jan: 7 days with readings. Average 52 bpm, lowest 47/);
  const { x, y, width } = await chart.boundingBox();
  await page.mouse.click(x + width * 0.28, y + 50);
  await expect(app.text('Wed 30 Dec')).toBeVisible();
  await expect(app.text('50 bpm')).toBeVisible();
});

test('a pressure typed offline warns at once, is sent later, and can be corrected', async ({
  app,
  page,
}) => {
  const athlete = await app.signInAsNew();
  const stored = async () => (await athlete.get('/v1/health')).body.cards.bpSys ?? {};
  await app.openTab('Health');
  await app.choose('Health');
  await app.tap('Add blood pressure');
  await page.route(/\/v1\//, (route) => route.abort());
  await app.field('Systolic').fill('200');
  await app.field('Diastolic').fill('130');
  await app.button('Save').dblclick();
  await expect(app.text(/200\/130 mmHg.*seek medical care/)).toBeVisible();

  await app.travelTo('2027-01-05T12:00:00Z');
  await app.open('/health/bpSys');
  await expect(app.text('seek medical care')).toBeVisible();
  await expect(app.text('Pending upload')).toHaveCount(1);

  await page.unrouteAll();
  await app.open('/health/bpSys');
  await expect.poll(stored).toMatchObject({ value: 200, value2: 130, date: '2027-01-04' });

  await app.tap('Correct 200/130 mmHg');
  await app.field('Systolic').fill('120');
  await app.field('Diastolic').fill('80');
  await app.tap('Save');
  await expect(app.text('seek medical care')).toBeHidden();
  await expect
    .poll(stored)
    .toMatchObject({ value: 120, date: '2027-01-04', weeklyAverage: { count: 1 } });
});
