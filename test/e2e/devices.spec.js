import { agreeToLink } from '../support/linkInBrowser.js';
import { settle, workoutsOf } from '../support/vendors.js';
import { expect, test } from './fixtures.js';

test('an athlete who chose the health store connects it from This Week', async ({ app }) => {
  const athlete = await app.signInAsNew({ storageChoice: 'healthStore' });
  await app.tap('Connect and import');
  await app.tap('Devices');
  await app.text(/Last sync today/).waitFor();
  await expect(app.text('Source: Health store')).toBeVisible();
  expect((await workoutsOf(athlete)).length).toBeGreaterThan(30);
});

test('a Suunto account is linked, gets the plan, expires, is reconnected and removed', async ({
  app,
  page,
  server,
}) => {
  const { suunto } = server;
  const athlete = await app.signInAsNew({ storageChoice: 'linked' });
  await app.tap('Link an account');
  await app.tap(/^Which watch/);
  const sheet = await page.getByRole('dialog').elementHandle();
  await app.tap('Suunto');
  await app.role('heading', 'Connect Suunto').waitFor();
  expect(await sheet.evaluate((dialog) => dialog.isConnected)).toBe(true);
  await agreeToLink(app, page);
  await app.role('group', 'Suunto').waitFor();
  await app.tap('Back');
  await app.tap('Generate my first week');
  await app.button('Generate my first week').waitFor({ state: 'detached' });
  await app.tap('Devices');
  await app.text(/sessions are ready for your watch/).waitFor();

  const member = [...suunto.members.values()].at(-1);
  await expect(app.button('Sync now')).toBeEnabled();
  suunto.withdraw(member);
  await app.tap('Sync now');
  await app.text('Suunto is turning Passada away').waitFor();
  await app.travelTo('2027-01-05T12:00:00Z');
  await settle(server, athlete);
  await app.open();
  await app.text('Your Suunto link has expired').waitFor();
  await app.tap('Reconnect Suunto');
  await agreeToLink(app, page, member.id);
  await app.text(/sessions are ready for your watch/).waitFor();

  await app.tap('Disconnect');
  await app.role('switch', /Also remove its data/).waitFor();
  await app.tap('Disconnect');
  await app.tap('Remove Suunto data');
  await app.text('Remove all that came from Suunto?').waitFor();
  await app.tap('Remove Suunto data');
  await expect(app.button('Remove Suunto data')).toHaveCount(0);
  expect(await workoutsOf(athlete)).toEqual([]);
  await expect.poll(() => member.guides.size).toBe(0);
});

test('devices that can’t be linked get advice and "Notify me"', async ({ app }) => {
  const athlete = await app.signInAsNew();
  await app.tap('Devices');
  await app.tap(/^Which watch/);
  await app.tap('Garmin');
  await expect(app.text('In Garmin Connect')).toBeVisible();
  await expect(app.text('Sessions are not sent to this watch')).toBeVisible();
  await app.tap('Done');

  await app.tap('Notify me: Wahoo ELEMNT');
  await expect(app.text('We’ll tell you when it’s supported')).toBeVisible();
  expect((await athlete.get('/v1/devices')).body.interests).toEqual(['Wahoo ELEMNT']);

  await app.tap(/^Where your workouts are stored/);
  await app.choose(/^Linked accounts/);
  await expect(app.button(/^Where your workouts are stored/)).toContainText('Linked accounts');
});
