// `npm run screenshots`: makes the README's pictures from the running app.
import path from 'node:path';

import { ROOT } from '../dev/stack/expo.js';
import { goOnFor, pairStrap, startRecording } from './support/recording.js';
import { newShowcase } from './support/showcase.js';
import { withBrowser } from './support/withBrowser.js';

await withBrowser({}, async ({ server, newPhone }) => {
  const { page, app } = await newPhone({ deviceScaleFactor: 1.5, reducedMotion: 'reduce' });
  const picture = (name) => page.screenshot({ path: path.join(ROOT, `docs/screens/${name}.png`) });

  const { email, paths } = await newShowcase(server, { language: 'en' });
  await app.signIn(email);
  const screens = { week: '/', workout: paths.workout, coach: '/coach', health: '/health' };
  for (const [name, address] of Object.entries(screens)) {
    await app.open(address);
    await page.waitForLoadState('networkidle');
    await picture(name);
  }

  await app.openTab('Record');
  await pairStrap(app);
  await startRecording(app);
  await goOnFor(page, 750);
  await page.waitForFunction(() => [...document.images].every((tile) => tile.complete));
  await picture('record');
});
