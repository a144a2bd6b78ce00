import { finishRecording, goOnFor, startRecording } from '../../support/recording.js';
import { expect, test } from '../fixtures.js';

test('a recording finished offline is pending, then uploads once', async ({
  app,
  context,
  page,
}) => {
  const athlete = await app.signInAsNew();
  const stored = async () => (await athlete.get('/v1/workouts')).body.items;
  await app.openTab('Record');
  await startRecording(app);
  await context.setOffline(true);
  await goOnFor(page, 450);
  await finishRecording(app);
  await expect(app.role('heading', 'Morning run')).toBeVisible();
  await expect(app.text(/^1\.\d\d kmDistance$/)).toBeVisible();

  await app.tap('Back');
  await app.openTab('Workouts');
  await expect(app.button(/Morning run.*Pending upload/)).toBeVisible();
  expect(await stored()).toEqual([]);

  await context.setOffline(false);
  await expect(app.text('Pending upload')).toHaveCount(0);
  await page.reload();
  await expect(app.button(/Morning run/)).toHaveCount(1);
  expect(await stored()).toMatchObject([{ source: 'phone', sport: 'run' }]);
});
