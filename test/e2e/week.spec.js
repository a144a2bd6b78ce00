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
    await app.tap(/^Change this week/);
    await app.tap(/^Less time/);
    await app.field('Time you have').fill('20');
    await app.tap('See the proposal');
    await expect(app.role('heading', 'Week of 4 January')).toBeVisible();
  }

  await askForTwentyMinutes();
  await app.tap('Reject');
  await expect(app.role('heading', 'This Week')).toBeVisible();
  expect((await planOf(athlete)).week).toEqual(week);

  await askForTwentyMinutes();
  await app.tap('Approve');
  await expect(app.role('listitem').first()).toContainText('20 min');
});

test('approving an outdated proposal is refused, and the fresh one is shown', async ({
  app,
  athlete,
}) => {
  await app.tap(/^Plan next week now/);
  await expect(app.role('heading', 'Week of 11 January')).toBeVisible();
  await addRuns(athlete, ['2027-01-04'], 70);

  await app.tap('Approve');
  await expect(app.text('This proposal was brought up to date')).toBeVisible();
  expect((await planOf(athlete)).nextWeek).toBeNull();
  await app.tap('Approve');
  await expect(app.role('radio', 'Next week')).toBeVisible();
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
  await expect(app.text('The weeks to your race')).toBeVisible();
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
  await app.tap(/^Today: Easy run/);
  await expect(app.button('Start guided run')).toBeVisible();
  await app.tap('Change this week');
  await app.tap(/^Away/);
  await app.field('First day away').fill('2027-01-11');
  await app.field('Last day away').fill('2027-01-13');
  await app.tap('See the proposal');
  await expect(app.role('heading', 'Week of 11 January')).toBeVisible();
  await app.tap('Approve');
  await expect.poll(async () => (await planOf(athlete)).nextWeek?.days[2].type).toBe('rest');
});
