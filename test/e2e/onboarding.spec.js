import { tourOnboarding } from '../support/onboarding.js';
import { newAddress } from '../support/server.js';
import { expect, test } from './fixtures.js';

async function goOnTo(app, title) {
  await app.tap('Continue');
  await expect(app.role('heading', title)).toBeVisible();
}

async function consentAndFinish(app) {
  await goOnTo(app, 'Your workouts');
  await goOnTo(app, 'Your data');
  await app.tap('Finish');
  await expect(app.text('Passada needs your consent')).toBeInViewport();
  await app.role('switch', 'I agree to this use of my data').click();
  await app.tap('Finish');
  await expect(app.role('heading', 'This Week')).toBeVisible();
}

test('a marathoner’s answers, as typed, outlast a restart and can be changed', async ({
  app,
  page,
  server,
}) => {
  const email = newAddress();
  await app.signIn(email);
  await app.choose(/^Train for a race/);

  await goOnTo(app, 'About you');
  await app.field('Birth date').fill('1988-03-09');
  await app.field('Weight').fill('70,5 kg');
  await app.field('Height').fill('1,75');
  await app.choose('Imperial');
  await expect(app.field('Height, feet')).toHaveValue('5');
  await expect(app.field('Height, inches')).toHaveValue('9');
  await app.field('Height, inches').fill('15');
  await app.tap('Continue');
  await expect(app.text('with fewer than 12 inches')).toBeVisible();
  await app.field('Height, inches').fill('10');

  await goOnTo(app, 'Your sport');
  await goOnTo(app, 'Your race');
  await app.choose('Marathon');
  await app.field('Race day').fill('2027-05-02');
  await app.field('Goal time, hours').fill('3');
  await app.field('Goal time, minutes').fill('30');
  await page.reload();
  await expect(app.text('That is 8:01 /mi.')).toBeVisible();

  await goOnTo(app, 'Where you are now');
  await app.field('Distance a week').fill('30');
  await app.choose('One');
  await app.role('switch', /^I have run a race/).click();
  await app.choose('10K');
  await app.field('Your time, minutes').fill('45');
  await app.field('Date of that race').fill('2026-12-06');

  await goOnTo(app, 'Your week');
  await app.choose('2');
  await app.role('checkbox', 'Tuesday').click();
  await app.tap('Continue');
  await expect(app.text('Pick 2 different weekdays')).toBeVisible();
  await app.role('checkbox', 'Saturday').click();
  await app.field(/^Most time a day/).fill('1h15');
  await goOnTo(app, 'Your health');
  await consentAndFinish(app);

  const athlete = await server.signIn(email);
  const read = async (path) => (await athlete.get(path)).body;
  const recentRace = { distanceM: 10_000, durationS: 2700, date: '2026-12-06' };
  expect(await read('/v1/me')).toMatchObject({
    units: 'imperial',
    profile: {
      goal: 'race',
      weightKg: 70.5,
      heightCm: 177.8,
      recentWeeklyM: 48_280.32,
      hardSessionsPerWeek: 1,
      recentRace,
      weekdays: [1, 5],
      dayLimitsMin: [75, 75, 75, 75, 75, null, null],
      timeZone: 'America/Sao_Paulo',
    },
  });
  expect((await read('/v1/race')).race).toMatchObject({ distanceM: 42_195, goalS: 12_600 });

  await app.tap('Settings');
  await app.tap(/^Your goal/);
  await app.choose(/^Keep fit/);
  await expect(app.text('takes your race on 2 May off the plan')).toBeVisible();
  await app.tap('Save');
  await expect(app.role('heading', 'Settings')).toBeVisible();
  expect((await read('/v1/me')).profile).toMatchObject({ goal: 'keepFit', recentRace });
  expect((await read('/v1/race')).race).toBeNull();
});

test('a beginner is asked only what starting needs, and is set no limit', async ({
  app,
  server,
}) => {
  const email = newAddress();
  await app.signIn(email);
  await app.tap('Continue');
  await expect(app.text('Choose the goal')).toBeVisible();
  await app.choose(/^Start running/);
  await goOnTo(app, 'About you');
  await app.field('Birth date').fill('1988-03-09');
  await app.field('Weight').fill('82');
  await app.field('Height').fill('1,75 m');
  await goOnTo(app, 'Your week');
  await goOnTo(app, 'Your health');
  await app.role('switch', /^My health affects/).click();
  await expect(app.text('Ask a doctor')).toBeVisible();
  await consentAndFinish(app);

  expect((await (await server.signIn(email)).get('/v1/me')).body.profile).toMatchObject({
    goal: 'startRunning',
    sport: 'run',
    heightCm: 175,
    hasCondition: true,
    weeklyLimitMin: null,
    dayLimitsMin: null,
  });
});

test('a duathlete’s race isn’t lost when the connection drops after the profile', async ({
  app,
  page,
  server,
}) => {
  const email = newAddress();
  await app.signIn(email);
  await tourOnboarding(app, () => {});
  await page.route('**/v1/race', (route) => route.abort());
  await app.tap('Finish');
  await expect(app.text('Passada can’t be reached')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await app.tap('Finish');
  await expect(app.role('heading', 'This Week')).toBeVisible();
  const athlete = await server.signIn(email);
  expect((await athlete.get('/v1/me')).body.profile.thresholdPowerW).toBe(240);
  expect((await athlete.get('/v1/race')).body.race.legsM).toEqual([5000, 20_000, 2500]);
});
