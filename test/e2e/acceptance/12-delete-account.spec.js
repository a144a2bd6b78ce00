import { fitFile, outingAt } from '../../../dev/samples/fitFile.js';
import { importFile } from '../../support/workoutFiles.js';
import { expect, test } from '../fixtures.js';

test('12. typing DELETE signs out, and signing in again starts empty onboarding', async ({
  app,
  page,
}) => {
  const athlete = await app.signInAsNew();
  await importFile(athlete, fitFile([outingAt('2027-01-03T10:00:00Z')]));
  await app.tap('Settings');
  await app.tap('Delete account');

  await app.tap('Delete my account');
  await expect(app.text('Type DELETE to delete your account.')).toBeVisible();
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete my account');

  await expect(app.text('Your account and all its data were deleted.')).toBeVisible();
  expect((await athlete.get('/v1/workouts')).status).toBe(401);
  const onPhone = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(onPhone).not.toMatch(new RegExp(`${athlete.id}|${athlete.email}`));

  await app.signIn(athlete.email);
  await app.choose(/^Keep fit/);
  await app.tap('Continue');
  await expect(app.field('Weight')).toHaveValue('');
});
