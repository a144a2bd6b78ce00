// Guided workouts on the road, on a treadmill, on a trainer and in a duathlon.
import { flawsOf } from '../support/layout.js';
import {
  finishRecording,
  goOnFor,
  pairPowerMeter,
  pairStrap,
  startRecording,
} from '../support/recording.js';
import { localTime, syncHabit } from '../support/training.js';
import { expect, test } from './fixtures.js';

const TRAINED = {
  daysPerWeek: 5,
  goal: 'getFaster',
  hardSessionsPerWeek: 2,
  thresholdPowerW: 250,
  recentRace: { distanceM: 10_000, durationS: 2800, date: '2026-12-20' },
};

test.describe.configure({ timeout: 180_000 });

/** Signs in an athlete on the day of their first tempo session, and opens the Record tab. */
async function signInTrained({ app, server }, sport) {
  const athlete = await server.newAthlete({ ...TRAINED, sport });
  const habit = [50, 50, 0, 60, 45, 90].flatMap((min, day) => (min ? [[day, sport, min]] : []));
  await syncHabit(athlete, { habit, until: '2027-01-04' });
  const { days } = (await athlete.post('/v1/plan')).body.week;
  const day = days.find(({ type }) => type === 'tempo');
  const [session] = day.sessions;
  await app.travelTo(localTime(day.date));
  await app.signIn(athlete.email);
  await app.openTab('Record');
  await expect(app.role('radio', new RegExp(session.title))).toBeChecked();
  return { athlete, steps: session.steps };
}

async function stored(athlete, count = 1) {
  const recorded = async () =>
    (await athlete.get('/v1/workouts')).body.items.filter(({ source }) => source === 'phone');
  await expect.poll(recorded).toHaveLength(count);
  const report = async ({ id }) => (await athlete.get(`/v1/workouts/${id}`)).body;
  return Promise.all((await recorded()).reverse().map(report));
}

const shownSeconds = async (app) =>
  (await app.role('timer').innerText())
    .match(/\d+/g)
    .reduce((total, part) => total * 60 + Number(part), 0);

test('a threshold session keeps a skipped step and a lengthened one through a kill', async ({
  app,
  page,
  server,
}) => {
  const { athlete, steps } = await signInTrained({ app, server }, 'run');
  const [, work, rest] = steps.map(({ durationS }) => durationS);
  await startRecording(app);
  await goOnFor(page, 200);
  const beforeSkipS = await shownSeconds(app);
  await app.button('Next step').dblclick();
  const afterSkipS = await shownSeconds(app);
  await expect(app.role('heading', /^Threshold 1 of/)).toBeVisible();

  await goOnFor(page, 20);
  await expect(app.text('On pace')).toBeVisible();
  await app.tap('Add 1 min');
  await app.tap('Lock the screen');
  await app.tap('Hold to unlock');
  await expect(app.button('Pause').click({ timeout: 500 })).rejects.toThrow();
  await app.button('Hold to unlock').click({ delay: 1500 });
  expect(await flawsOf(page)).toEqual([]);

  await app.open('/');
  await expect(app.text('Your recording is safe')).toBeVisible();
  await expect(app.role('heading', /^Threshold 1 of/)).toBeVisible();
  await goOnFor(page, work + 60 + rest);
  await app.setSwitches({ effort: 'too easy' });
  await goOnFor(page, 90);
  await expect(app.text('Too slow')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => globalThis.passadaSpoken.join()))
    .toMatch(/Threshold, 2 of \d.*Too slow/);
  await app.tap('Show the map');
  await expect(app.role('img', 'Map of the route')).toBeVisible();

  await expect(app.button('Finish')).toHaveCount(0);
  await app.tap('Pause');
  const pausedS = await shownSeconds(app);
  await app.tap('Finish');
  const [{ durationS, laps }] = await stored(athlete);
  const [warmUpS, ...laterS] = laps.map((lap) => lap.durationS);
  expect(durationS).toBe(pausedS);
  expect(warmUpS).toBeGreaterThanOrEqual(beforeSkipS);
  expect(warmUpS).toBeLessThanOrEqual(afterSkipS + 1);
  expect(laterS).toEqual([
    work + 60,
    rest,
    expect.closeTo(pausedS - warmUpS - work - 60 - rest, -0.5),
  ]);
});

test('with location denied, a treadmill run is guided by speed and asks how far', async ({
  app,
  page,
  server,
}) => {
  const { athlete, steps } = await signInTrained({ app, server }, 'run');
  await app.setSwitches({ locationAccess: 'denied' });
  await app.role('switch', /^Run indoors/).click();
  await app.button('Start').dblclick({ delay: 80 });
  await expect(app.text(/^\d+\.\d km\/h$/)).toBeVisible();
  await goOnFor(page, steps[0].durationS + 60);
  await expect(app.role('heading', /^Threshold 1 of/)).toBeVisible();
  await expect(app.text(/GPS|0\.00/)).toHaveCount(0);

  await finishRecording(app);
  await app.field('Distance').fill('35');
  await app.tap('Save workout');
  await expect(app.text(/^Distance must be between/)).toBeVisible();
  await app.field('Distance').fill('3,5');
  await app.tap('Save workout');
  expect(await stored(athlete)).toMatchObject([{ isIndoor: true, distanceM: 3500, route: null }]);
});

test('with location denied, a trainer ride has watts, cadence and heart rate', async ({
  app,
  page,
  server,
}) => {
  const { athlete, steps } = await signInTrained({ app, server }, 'cycle');
  await app.setSwitches({ locationAccess: 'denied' });
  await app.role('switch', /^Ride indoors/).click();
  await pairStrap(app);
  await pairPowerMeter(app);
  await app.tap('Start');
  await expect(app.text('Power connected')).toBeVisible();
  await goOnFor(page, 60);
  await app.tap('Next step');
  await goOnFor(page, 120);
  await expect(app.text('On target')).toBeVisible();
  await expect(app.text(/^88 rpmCadence$/)).toBeVisible();

  await finishRecording(app);
  await app.tap('Save workout');
  const [ride] = await stored(athlete);
  expect(ride).toMatchObject({
    isIndoor: true,
    distanceM: null,
    cadence: 88,
    avgHr: expect.any(Number),
  });
  expect(ride.laps[1].avgPowerW).toBeGreaterThan(steps[1].target.low);
  expect(ride.laps[1].avgPowerW).toBeLessThan(steps[1].target.high);
});

test('a duathlon goes from leg to leg with one tap each, offline', async ({
  app,
  context,
  page,
  server,
}) => {
  const athlete = await server.newAthlete({ ...TRAINED, sport: 'duathlon' });
  await athlete.put('/v1/race', { date: '2027-01-10', legsM: [1000, 4000, 1000], name: 'Lake Du' });
  await app.travelTo(localTime('2027-01-10'));
  await app.signIn(athlete.email);
  await app.openTab('Record');
  await expect(app.role('radio', /Lake Du/)).toHaveCount(3);
  await startRecording(app);
  await context.setOffline(true);
  for (const stretch of ['Hold back', 'Settle']) {
    await expect(app.role('heading', stretch)).toBeVisible();
    await goOnFor(page, 300);
    await app.button('Next leg').dblclick();
  }
  await expect(app.role('heading', 'Find your legs')).toBeVisible();
  await goOnFor(page, 200);
  await expect(app.text(/^To the 1 km mark · /)).toBeVisible();
  await finishRecording(app);

  await context.setOffline(false);
  expect(await stored(athlete, 3)).toMatchObject(
    ['run', 'cycle', 'run'].map((sport) => ({ sport, isRace: true })),
  );
});
