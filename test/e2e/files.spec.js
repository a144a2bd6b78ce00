import { fitFile, outingAt } from '../../dev/samples/fitFile.js';
import { gpxFile } from '../support/workoutFiles.js';
import { expect, test } from './fixtures.js';

const run = { ...outingAt('2027-01-03T10:00:00Z'), distanceM: 5400 };
const named = (name, content) => ({ name, mimeType: '', buffer: Buffer.from(content) });

test('files picked offline wait, then each shows its result', async ({ app, page, context }) => {
  await app.signInAsNew();
  await app.open('/import');
  await app.button('Choose files').waitFor();
  await context.setOffline(true);
  const chooser = page.waitForEvent('filechooser');
  await app.tap('Choose files');
  const route = gpxFile({ ...run, at: () => null });
  await (await chooser).setFiles([named('Sunday.FIT', fitFile([run])), named('route.gpx', route)]);
  await expect(app.text('Waiting to be sent')).toHaveCount(2);

  await context.setOffline(false);
  await expect(app.text('1 new')).toBeVisible();
  await expect(app.text('This is a route to follow')).toBeVisible();

  await app.tap(/^Run · 5.40 km/);
  const download = page.waitForEvent('download');
  await app.tap('Export GPX');
  expect((await download).suggestedFilename()).toBe('passada-2027-01-03.gpx');
});

test('the week and a ride of it are shared as workout files', async ({ app, page }) => {
  async function downloadBy(button) {
    const download = page.waitForEvent('download');
    await app.tap(/^Take it with you/);
    await app.tap(button);
    return (await download).suggestedFilename();
  }
  const athlete = await app.signInAsNew({ sport: 'cycle', thresholdPowerW: 250 });
  await app.tap('Generate my first week');
  expect(await downloadBy('Share the week of 4 Jan')).toBe('passada-week-2027-01-04.zip');

  const { days } = (await athlete.get('/v1/plan')).body.week;
  const { date } = days.find(({ sessions }) => sessions[0]?.sport === 'cycle');
  await app.open(`/sessions/${date}/0`);
  expect(await downloadBy('Share ZWO file')).toBe(`${date}-1-cycle.zwo`);
});
