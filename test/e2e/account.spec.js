import { expect, test } from './fixtures.js';

test('Apple opens the account that e-mail made', async ({ app, page, server }) => {
  const { email } = await server.newAthlete();
  await app.open();
  const opening = page.waitForEvent('popup');
  await app.tap('Continue with Apple');
  const sheet = await opening;
  await sheet.getByLabel('Sign in to Passada as').fill(email);
  await sheet.getByRole('button').click();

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

test('a deletion whose reply is lost still clears the phone', async ({ app, page }) => {
  const athlete = await app.signInAsNew();
  await app.tap('Settings');
  await app.tap('Delete account');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await page.route('**/v1/me', async (route) => {
    const response = await route.fetch();
    const isLost = route.request().method() === 'DELETE' && response.ok();
    await (isLost ? route.abort() : route.fulfill({ response }));
  });
  await app.tap('Delete my account');

  await expect(app.text('Your account and all its data were deleted.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(athlete.id);
});
