import { agreeToLink } from '../../support/linkInBrowser.js';
import { workoutsOf } from '../../support/vendors.js';
import { expect, test } from '../fixtures.js';

test('6. the same workout in the health store and a linked account is one entry', async ({
  app,
  page,
}) => {
  const athlete = await app.signInAsNew();
  await app.tap('Devices');
  await app.tap('Connect and import');
  await app.text(/Last sync/).waitFor();
  const fromStore = await workoutsOf(athlete);

  await app.tap('Connect Polar');
  await agreeToLink(app, page);
  await app.text('New workouts and nights arrive by themselves.').waitFor();
  await expect(app.text('Source: Health store, Polar')).toBeVisible();

  const merged = await workoutsOf(athlete);
  expect(merged.map(({ id }) => id)).toEqual(fromStore.map(({ id }) => id));
  expect(merged[0].sources).toEqual(['vendorA', 'healthStore']);

  await app.tap('Back');
  await app.openTab('Workouts');
  await expect(app.button(/Sun 3 Jan/)).toHaveCount(1);
  await expect(app.button(/Sun 3 Jan/)).toContainText('Polar');
});
