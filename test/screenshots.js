// `npm run screenshots`: makes the README's pictures from the running app.
import path from 'node:path';

import { SAMPLES } from '../dev/samples/index.js';
import { liveUntil } from '../dev/samples/life.js';
import { ROOT } from '../dev/stack/expo.js';
import { goOnFor, pairStrap, startRecording } from './support/recording.js';
import { withBrowser } from './support/withBrowser.js';

const MARATHONER = {
  ...SAMPLES.find(({ email }) => email.startsWith('marathoner')),
  illInWeek: null,
};
// A day with threshold blocks, in the time zone that the samples live in.
const NOW = new Date('2027-01-05T08:00');
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

await withBrowser({}, async ({ server, newPhone }) => {
  const { page, app } = await newPhone({
    deviceScaleFactor: 1.5,
    reducedMotion: 'reduce',
    timezoneId: timeZone,
  });
  const picture = (name) => page.screenshot({ path: path.join(ROOT, `docs/screens/${name}.png`) });

  const athlete = await liveUntil(server, MARATHONER, NOW);
  const { week } = (await athlete.get('/v1/plan/weeks/2026-12-21')).body;
  const { completedWorkoutId } = week.days.find(({ type }) => type === 'tempo');
  // The morning greeting would drop over a picture.
  await app.setSwitches({ notifications: 'refused' });
  await app.signIn(athlete.email);
  const screens = {
    season: '/race',
    workout: `/workouts/${completedWorkoutId}`,
    health: '/health',
    week: '/',
  };
  for (const [name, address] of Object.entries(screens)) {
    await app.open(address);
    await page.waitForLoadState('networkidle');
    await picture(name);
  }

  await app.tap('Start guided run');
  await pairStrap(app);
  await startRecording(app);
  await goOnFor(page, 2100);
  await page.waitForFunction(() => [...document.images].every((tile) => tile.complete));
  await picture('record');
});
