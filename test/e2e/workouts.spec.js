// The list of workouts, the report and manual entry, as an athlete uses them.
import { randomUUID } from 'node:crypto';

import { inventOuting } from '../../dev/samples/outing.js';
import { northwards } from '../support/copies.js';
import { expect, test } from './fixtures.js';

const storedBy = async (athlete) => (await athlete.get('/v1/workouts')).body.items;

async function openNewRecording(app, outing = inventOuting()) {
  const athlete = await app.signInAsNew();
  const sent = { clientId: randomUUID(), startAt: '2027-01-04T10:00:00Z', ...outing };
  const { body } = await athlete.post('/v1/workouts', sent);
  await app.open(`/workouts/${body.id}`);
  return athlete;
}

test('a workout typed offline is questioned, counts at once, can be edited, and uploads once', async ({
  app,
  context,
}) => {
  const athlete = await app.signInAsNew();
  await app.tap('Generate my first week');
  await expect(app.role('listitem')).toHaveCount(7);
  await app.openTab('Workouts');
  await expect(app.text('Record or connect a device')).toBeVisible();

  await context.setOffline(true);
  await app.tap('Add');
  await app.field('Distance').fill('62,5');
  await app.tap('Save workout');
  await expect(app.text('Duration is needed.')).toBeVisible();
  await app.field('Duration, minutes').fill('53');
  await app.tap('Save workout');
  await expect(app.text('62.50 km in 53 min is unusually fast for a run.')).toBeVisible();
  await app.tap('Let me fix it');
  await app.field('Distance').fill('6,25');
  await app.tap('Save workout');

  await app.openTab('This Week');
  await expect(app.role('listitem').first()).toContainText('Done, pending upload');

  await app.openTab('Workouts');
  await app.tap(/Morning run.*Pending upload/);
  await app.tap('Edit workout');
  await app.field('Duration, minutes').fill('35');
  await app.tap('Save');
  await expect(app.text('5:36 /km')).toBeVisible();
  await expect(app.text('Load (estimated)')).toBeVisible();
  await expect(app.text(/Average HR|Time in zones|Ascent/)).toHaveCount(0);

  await context.setOffline(false);
  await expect(app.text('Pending upload')).toHaveCount(0);
  expect(await storedBy(athlete)).toMatchObject([{ distanceM: 6250, durationS: 2100 }]);
});

test('a recording is rated, annotated, trimmed, corrected and deleted', async ({ app }) => {
  const athlete = await openNewRecording(app, {
    sport: 'run',
    ...northwards([
      [1240, 4],
      [600, 11],
    ]),
  });
  await expect(app.text('Source: Phone recording')).toBeVisible();
  await expect(app.role('img', 'Map of the route')).toBeVisible();

  await app.tap('Trim to 20:40');
  await expect(app.text('End trimmed')).toBeVisible();
  await app.choose('7 of 10');
  await app.tap(/Add a note/);
  await app.field(/Legs, weather/).fill('Windy by the lake');
  await app.tap('Save');
  await app.tap('Edit workout');
  await app.field('Distance').fill('5');
  await app.role('switch', /^This was a race/).click();
  await app.tap('Save');
  await expect(app.text('Distance corrected')).toBeVisible();
  expect(await storedBy(athlete)).toMatchObject([
    { effort: 7, note: 'Windy by the lake', durationS: 1240, distanceM: 5000, isRace: true },
  ]);

  await app.tap('Delete workout');
  await expect(app.role('dialog')).toContainText('Phone recording');
  await app.tap('Delete');
  await app.openTab('Workouts');
  await expect(app.text('Record or connect a device')).toBeVisible();
});

test('deleting a workout that is already gone ends as any deletion does', async ({ app }) => {
  const athlete = await openNewRecording(app);
  await app.tap('Delete workout');
  await athlete.delete(`/v1/workouts/${(await storedBy(athlete))[0].id}`);
  await app.tap('Delete');
  await expect(app.role('tab', 'Workouts')).toBeVisible();
});

test('the route is drawn while its tiles hang or are nonsense', async ({ app, page, server }) => {
  let tiles = 0;
  await page.route(`${new URL(server.appConfig.tileUrl).origin}/**`, (route) => {
    tiles += 1;
    if (tiles % 2) route.fulfill({ contentType: 'image/png', body: 'nonsense' });
  });
  await openNewRecording(app);
  await expect.poll(() => tiles).toBeGreaterThan(1);
  await expect(app.role('img', /map/i).locator('..').locator('path')).toBeVisible();
  await expect(app.text('Time in zones')).toBeVisible();
  await expect(app.text(/Mapbox/)).toHaveCount(0);
});
