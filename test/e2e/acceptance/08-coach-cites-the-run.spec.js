// Asked about the last run, the coach cites it, and its figures are the report's.
import { addWorkout } from '../../support/coach.js';
import { expect, test } from '../fixtures.js';

test('the reply cites the workout, and its figures match the report', async ({ app }) => {
  await addWorkout(await app.signInAsNew());
  await app.openTab('Coach');
  await app.field('Ask your coach').fill('how was my last run');
  await app.tap('Send');

  const figures = ['7.21 km', '40:12', '5:35 /km', '141 bpm'];
  for (const figure of figures) await expect(app.role('link', figure)).toBeVisible();

  await app.role('link', /^Run · Sun 3 Jan Distance 7\.21 km/).click();
  await expect(app.text('Source: Entered by you')).toBeVisible();
  for (const figure of figures) {
    await expect(app.text(new RegExp(`^${figure.replace(' ', '\\s*')}`)).first()).toBeVisible();
  }
});
