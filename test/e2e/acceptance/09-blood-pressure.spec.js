import { expect, test } from '../fixtures.js';

test('9. a reading of 185/112 shows stage 3 and the medical care warning', async ({ app }) => {
  await app.signInAsNew();
  await app.openTab('Health');
  await app.choose('Health');
  await app.tap('Add blood pressure');
  await app.field('Systolic').fill('185');
  await app.field('Diastolic').fill('112');
  await app.tap('Save');

  const card = app.button(/^Blood pressure/);
  await expect(card).toContainText('185/112');
  await expect(card).toContainText('Stage 3');
  await expect(app.text('seek medical care')).toBeVisible();

  await app.openTab('This Week');
  await expect(app.role('heading', 'This Week')).toBeVisible();
  await expect(app.text('seek medical care')).toBeVisible();

  await app.openTab('Health');
  await card.click();
  await app.tap('Delete 185/112 mmHg');
  await app.tap('Delete');
  await expect(app.text('Nothing in this period')).toBeVisible();
  await expect(app.text('seek medical care')).toBeHidden();
});
