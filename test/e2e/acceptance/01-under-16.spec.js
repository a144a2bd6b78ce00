import { newAddress } from '../../support/server.js';
import { expect, test } from '../fixtures.js';

test('1. onboarding refuses a 15-year-old with an age message', async ({ app }) => {
  await app.signIn(newAddress());
  await app.choose(/^Keep fit/);
  await app.tap('Continue');
  await app.field('Birth date').fill('2011-06-01');
  await app.field('Weight').fill('58');
  await app.field('Height').fill('168');
  await app.tap('Continue');

  await expect(app.text('Passada is for people aged 16 and over')).toBeVisible();
  await expect(app.role('heading', 'About you')).toBeVisible();
  await expect(app.field('Weight')).toHaveValue('58');

  await app.tap('Delete account');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete my account');
  await expect(app.text('Your account and all its data were deleted.')).toBeVisible();
});
