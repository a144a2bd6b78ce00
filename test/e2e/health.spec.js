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
