import { addRuns, regularRunDates } from '../support/runs.js';
import { planOf } from '../support/training.js';
import { test as base, expect } from './fixtures.js';

const test = base.extend({
  async athlete({ app, server }, provide) {
    const athlete = await server.newAthlete({ weekdays: [0, 2, 3, 5] });
    await addRuns(athlete, regularRunDates());
    await athlete.post('/v1/plan');
    await app.signIn(athlete.email);
    await expect(app.role('listitem')).toHaveCount(7);
    await provide(athlete);
  },
});

test('less time today becomes a proposal, which Reject leaves undone', async ({ app, athlete }) => {
  const { week } = await planOf(athlete);
  async function askForTwentyMinutes() {
    await app.tap('Change');
    await app.tap('Less time');
    await app.button('20 min').first().click();
    await expect(app.role('heading', 'Week of 4 January')).toBeVisible();
  }

  await askForTwentyMinutes();
  await app.tap('Reject');
  await expect(app.role('heading', 'This Week')).toBeVisible();
  expect((await planOf(athlete)).week).toEqual(week);

  await askForTwentyMinutes();
  await app.tap('Approve');
  await expect(app.role('listitem').first()).toContainText(/20\smin/);
});

test('approving an outdated proposal is refused, and the fresh one is shown', async ({
  app,
  athlete,
}) => {
  await app.tap('Later week');
  await app.tap(/^Plan next week now/);
  await expect(app.role('heading', 'Week of 11 January')).toBeVisible();
  await addRuns(athlete, ['2027-01-04'], 70);

  await app.tap('Approve');
  await expect(app.text('This proposal was brought up to date')).toBeVisible();
  expect((await planOf(athlete)).nextWeek).toBeNull();
  await app.tap('Approve');
  await expect(app.role('heading', '11–17 Jan')).toBeVisible();
  await expect(app.role('listitem')).toHaveCount(7);
});

test('a change of calendar waits as a proposal', async ({ app, athlete }) => {
  const { week } = await planOf(athlete);
  await app.tap(/^Sport and calendar/);
  await app.role('checkbox', 'Saturday').click();
  await app.role('checkbox', 'Sunday').click();
  await app.tap('Back');
  await app.tap('Cancel');
  await app.tap('Save');
  await expect(app.button('Approve')).toBeVisible();
  expect((await planOf(athlete)).week.days).toEqual(week.days);
});

test('a race that is too soon is called so', async ({ app, athlete }) => {
  await app.tap(/^Race goal/);
  await app.tap('Set a race goal');
  await app.field('Race day').fill('2027-01-31');
  await app.choose('Marathon');
  await app.tap('Save');
  await expect(app.role('heading', 'The season')).toBeVisible();
  const { outlook } = (await athlete.get('/v1/race')).body;
  expect(outlook.verdict).toBe('tooShort');
  await expect(app.role('alert')).toContainText(outlook.text);
});

test('the saved week opens with no server, and signing out clears it', async ({
  app,
  page,
  athlete,
}) => {
  const { week } = await planOf(athlete);
  const storage = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(storage).toContain(week.id);
  await page.route('**/v1/**', (route) => route.abort());
  await app.open();
  await expect(app.role('listitem')).toHaveCount(7);
  await page.context().setOffline(true);
  await expect(app.text('You’re offline')).toBeVisible();

  await app.role('listitem').first().getByRole('button').first().click();
  await expect(app.text('How it should feel')).toBeVisible();
  await app.tap('Back');

  await app.tap('Settings');
  await app.tap('Sign out');
  await expect(app.field('E-mail address')).toBeVisible();
  await expect.poll(storage).not.toContain(week.id);
});

test('on Saturday today’s session is one tap away, and a trip reaches next week', async ({
  app,
  athlete,
}) => {
  await app.travelTo('2027-01-09T12:00:00Z');
  await app.tap(/^Today: /);
  await expect(app.button('Start guided run')).toBeVisible();
  await app.tap('Away, ill or in pain');
  await app.tap('Away');
  await app.field('First day away').fill('2027-01-11');
  await app.field('Last day away').fill('2027-01-13');
  await app.tap('See the proposal');
  await expect(app.role('heading', 'Week of 11 January')).toBeVisible();
  await app.tap('Approve');
  await expect.poll(async () => (await planOf(athlete)).absence?.toDate).toBe('2027-01-13');
  await app.travelTo('2027-01-11T12:00:00Z');
  await app.open();
  await expect(app.text('Until 13 January.')).toBeVisible();
  await expect(app.role('listitem').nth(2)).toContainText('Rest');
});

test('each change is three taps from This Week, and the requests wait side by side', async ({
  app,
  athlete,
}) => {
  const { days } = (await planOf(athlete)).week;
  const ways = [
    ['Change', 'Move a day', 'Sunday'],
    ['Change', 'Skip', /Wed 6 Jan/],
    ['Change', 'Easier', /Mon 4 Jan/],
    ['Change', 'Feeling ill', '3 days'],
    ['Change', 'Away', 'This weekend'],
    ['Change', 'Knee', '5'],
    [new RegExp(`^${days[5].title}`), 'Another sport', 'Ride'],
  ];
  for (const taps of ways) {
    for (const name of taps) await app.tap(name);
    await expect(app.role('heading', 'Week of 4 January')).toBeVisible();
    await app.tap('Back');
  }
  await app.tap('Back');

  await expect(app.text('Also waiting for you')).toHaveCount(ways.length - 1);
  await expect(app.button('Approve')).toHaveCount(1);
  expect((await planOf(athlete)).week.days).toEqual(days);

  await app.tap('Approve');
  await app
    .text('Also waiting for you')
    .nth(ways.length - 2)
    .waitFor({ state: 'detached' });
  await expect(app.button('Approve')).toBeEnabled();
  expect((await planOf(athlete)).week.days).not.toEqual(days);
});

test('a pain clears the days, is asked about on the third, and can be over', async ({
  app,
  athlete,
}) => {
  await app.tap('Change');
  await app.tap('Chest');
  await expect(app.role('alert')).toContainText('Seek medical care');
  await app.tap('Something else');
  await app.tap('Knee');
  await app.role('switch', 'It changes how I move').click();
  await app.tap('3');
  await app.tap('Approve');
  await expect
    .poll(async () => (await planOf(athlete)).absence)
    .toMatchObject({ kind: 'pain', place: 'knee' });

  await app.travelTo('2027-01-07T12:00:00Z');
  await app.tap('It’s gone');
  await app.tap('Yes, it’s gone');
  await expect(app.role('heading', 'Week of 4 January')).toBeVisible();
  await app.tap('Approve');
  await expect.poll(async () => (await planOf(athlete)).absence).toBeNull();
});

test('the time for each day is the athlete’s to confirm', async ({ app, athlete }) => {
  await app.tap(/^Time for each day/);
  await app.field('Monday').fill('30');
  await app.tap('Confirm');
  await app.tap('Approve');
  await expect
    .poll(async () => (await planOf(athlete)).week.days[0].durationMin)
    .toBeLessThanOrEqual(30);
});

test('an earlier week shows what was done and missed', async ({ app, athlete }) => {
  await addRuns(athlete, ['2027-01-04']);
  await app.travelTo('2027-01-12T12:00:00Z');
  await expect(app.role('heading', '11–17 Jan')).toBeVisible();
  await app.tap('Earlier week');
  await expect(app.role('listitem').first()).toContainText('Done · 7.7 km');
  await expect(app.role('listitem').nth(5)).toContainText('Missed');
  await expect(app.button('Earlier week')).toBeDisabled();
});

test('a new runner sees their stages, and words in place of beats', async ({ app }) => {
  await app.signInAsNew({ goal: 'startRunning', daysPerWeek: 3, weekdays: [0, 2, 5] });
  await app.tap('Generate my first week');
  await app.tap(/Stage 1 of 10/);
  await expect(app.text('1 minute without stopping')).toBeVisible();
  await app.tap(/^Today: /);
  await expect(app.text('Z2 · you can chat')).toBeVisible();
  await expect(app.text(/bpm/)).toHaveCount(0);
});
