import { finishRecording, goOnFor, startRecording } from '../../support/recording.js';
import { expect, test } from '../fixtures.js';

test('without a strap, the report has distance and pace but no heart rate', async ({
  app,
  page,
}) => {
  await app.signInAsNew();
  await app.openTab('Record');
  await startRecording(app);
  await goOnFor(page, 750);
  await finishRecording(app);

  await expect(app.role('heading', 'Morning run')).toBeVisible();
  await expect(app.text(/^2\.\d\d kmDistance$/)).toBeVisible();
  await expect(app.text(/^5:\d\d \/kmPace$/)).toBeVisible();
  await expect(app.text(/bpm|Average HR|Max HR|Time in zones/)).toHaveCount(0);
});
