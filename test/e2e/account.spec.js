import { PHONE } from '../support/browser.js';
import { createDriver } from '../support/driver.js';
import { goOnFor } from '../support/recording.js';
import { expect, test } from './fixtures.js';

// The browser's stand-ins keep their own keys, such as `notifier.scheduled`, beside the app's.
const keysOn = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => !/^(notifier|replay)\./.test(key)));

async function startRunning(app, page) {
  await app.openTab('Record');
  await app.tap('Start');
  await app.text(/^GPS good/).waitFor();
  await goOnFor(page, 120);
}

test('Apple opens the account that e-mail made', async ({ app, server }) => {
  const { email } = await server.newAthlete();
  await app.signInWith('Apple', email);
  await app.tap('Settings');
  await expect(app.text(email)).toBeVisible();
});

test('the athlete exports their data and signs out everywhere', async ({ app, page }) => {
  const otherPhone = await app.signInAsNew();
  await app.tap('Settings');
  const download = page.waitForEvent('download');
  await app.tap(/^Export my data/);
  expect((await download).suggestedFilename()).toBe('passada-2027-01-04.zip');

  await app.tap('Sign out everywhere');
  await expect(app.text('Every phone will need to sign in again')).toBeVisible();
  await app.tap('Sign out everywhere');
  await expect(app.button('Send code')).toBeVisible();
  expect((await otherPhone.get('/v1/me')).status).toBe(401);
});

test('a failure is seen where it can be read, with its cause', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 560 });
  await app.signInAsNew();
  await app.open('/settings/profile');
  await app.field('Weight').fill('7');
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await app.text(/^Built from a maximum/).scrollIntoViewIfNeeded();
    await app.tap('Save');
    await expect(app.text(/^Weight must be between/)).toBeInViewport({ ratio: 1 });
  }

  await app.open('/settings');
  await page.route('**/v1/me/export', (route) =>
    route.fulfill({ status: 429, headers: { 'access-control-allow-origin': '*' } }),
  );
  await app.button(/^Export my data/).evaluate((row) => row.scrollIntoView(false));
  await app.tap(/^Export my data/);
  await expect(app.text('many downloads in a short time')).toBeInViewport({ ratio: 1 });
});

test('signing out during a run asks first, and the next athlete inherits nothing', async ({
  app,
  page,
}) => {
  const first = await app.signInAsNew();
  await startRunning(app, page);
  await app.openTab('This Week');
  await app.tap('Settings');
  await app.choose('Imperial');
  await app.role('switch').first().click();
  await app.tap('Sign out');
  await expect(app.text('A workout is being recorded')).toBeVisible();
  await app.tap('Sign out anyway');

  await app.signInAsNew();
  await app.tap('Settings');
  await expect(app.role('radio', 'Metric')).toBeChecked();
  await expect(app.role('switch').first()).toBeChecked();
  await app.tap('Sign out');

  await app.signIn(first.email);
  await expect.poll(async () => (await first.get('/v1/workouts')).body.items).toHaveLength(1);
});

test('a deletion whose reply is lost leaves no key on either phone', async ({
  app,
  page,
  browser,
  server,
}) => {
  const otherPage = await browser.newPage(PHONE);
  const other = createDriver(otherPage, server);
  const { email } = await app.signInAsNew();
  await other.signIn(email);
  await startRunning(other, otherPage);

  await app.tap('Settings');
  for (const setting of await app.role('switch').all()) await setting.click();
  await app.tap('Delete account');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await page.route('**/v1/me', async (route) => {
    const response = await route.fetch();
    const isLost = route.request().method() === 'DELETE' && response.ok();
    await (isLost ? route.abort() : route.fulfill({ response }));
  });
  await app.tap('Delete my account');
  await expect(app.text('Your account and all its data were deleted.')).toBeVisible();
  await expect.poll(() => keysOn(page)).toEqual([]);

  await otherPage.reload();
  await expect(other.text('Your account and all its data were deleted.')).toBeVisible();
  await expect.poll(() => keysOn(otherPage)).toEqual([]);
  await otherPage.close();
});
