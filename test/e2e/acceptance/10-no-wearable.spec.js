import { expect, test } from '../fixtures.js';

test('10. with no wearable data, the Night segment says that it needs one', async ({ app }) => {
  await app.signInAsNew();
  await app.openTab('Health');

  await expect(app.role('radio', 'Night')).toBeChecked();
  await expect(app.role('heading', 'Needs a watch or band')).toBeVisible();
  await expect(app.button('Connect a device')).toBeVisible();
});
