// The Coach tab when things go wrong, and a change of plan from the thread.
import { addWorkout } from '../support/coach.js';
import { expect, test } from './fixtures.js';

test('a failed message stays as the draft, and offline nothing is sent', async ({
  app,
  server,
  context,
}) => {
  const athlete = await app.signInAsNew();
  await app.openTab('Coach');
  const draft = app.field('Ask your coach');

  server.model.willAnswer((_, reply) => reply.code(500).send());
  await draft.fill('What are my zones?');
  await app.tap('Send');
  await expect(app.text('The coach can’t be reached right now')).toBeVisible();
  await expect(draft).toHaveValue('What are my zones?');

  await app.tap('Send');
  await expect(app.role('link', '134–147 bpm')).toBeVisible();
  await expect(draft).toHaveValue('');
  expect((await athlete.get('/v1/messages')).body.items).toHaveLength(2);

  await context.setOffline(true);
  await draft.fill('my chest hurts');
  await expect(app.text('You’re offline')).toBeVisible();
  await expect(app.button('Send')).toBeDisabled();
  await expect(app.role('alert')).toContainText('Seek medical care');
});

test('a shorter day is proposed in the thread, and approved there', async ({ app }) => {
  const athlete = await app.signInAsNew({
    recentWeeklyMin: 150,
    recentLongestMin: 60,
    weekdays: [0, 2, 4, 5],
  });
  await athlete.post('/v1/plan');
  const minutesToday = async () => (await athlete.get('/v1/plan')).body.week.days[0].durationMin;

  await app.openTab('Coach');
  await app.tap('I only have 20 minutes today');
  await expect(app.button('Approve')).toBeVisible();
  expect(await minutesToday()).toBeGreaterThan(20);
  await app.tap('Approve');
  await expect.poll(minutesToday).toBe(20);
});

test('"Ask the coach" on a report asks about that workout', async ({ app }) => {
  const athlete = await app.signInAsNew();
  const older = await addWorkout(athlete, { startAt: '2026-12-01T10:00:00Z', distanceM: 6500 });
  await addWorkout(athlete);
  await app.open(`/workouts/${older.id}`);
  await app.tap('Ask the coach');
  await expect(app.role('link', '6.50 km')).toBeVisible();
  expect((await athlete.get('/v1/messages')).body.items).toHaveLength(2);
});
