import { expect, test } from '../fixtures.js';

test('with location denied, Start explains why and records nothing', async ({ app }) => {
  await app.signInAsNew();
  await app.setSwitches({ locationAccess: 'denied' });
  await app.openTab('Record');
  await app.tap('Start');

  await expect(app.text('Passada needs your location')).toBeVisible();
  await expect(app.button('Open phone settings')).toBeVisible();
  await app.tap('Cancel');
  await expect(app.button('Start')).toBeVisible();
  await expect(app.button('Finish')).toHaveCount(0);
});
