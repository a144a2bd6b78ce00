// A long thread: all of it can be reached, citations open their record, and no warning waits.
import { toolCall } from '../../dev/servers/modelAnswers.js';
import { addWorkout, ask } from '../support/coach.js';
import { expect, test } from './fixtures.js';

test('every message is there after reopening, and a proposal joins them', async ({ app, page }) => {
  const athlete = await app.signInAsNew({
    recentWeeklyMin: 150,
    recentLongestMin: 60,
    weekdays: [0, 2, 4, 5],
  });
  await athlete.post('/v1/plan');
  for (let turn = 1; turn <= 35; turn += 1) await ask(athlete, `Question ${turn}.`);
  await app.openTab('Coach');
  await expect(app.text('Question 35.')).toBeInViewport();
  await page.reload();
  await expect(app.text('Question 35.')).toBeInViewport();

  await app.role('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(app.text('Question 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await app.tap('I only have 20 minutes today');
  await expect(app.button('Approve')).toBeInViewport();
});

test('a citation opens that very night or week, and a change not understood the sheet', async ({
  app,
  page,
  server,
}) => {
  const athlete = await server.newAthlete();
  const night = (date, value) => ({
    externalId: date,
    origin: 'watch',
    kind: 'sleep',
    startAt: `${date}T01:00:00Z`,
    at: `${date}T09:00:00Z`,
    value,
  });
  await athlete.post('/v1/sync', {
    readings: [night('2026-11-12', 365), night('2027-01-04', 444)],
  });
  await addWorkout(athlete);
  await athlete.post('/v1/plan');
  await ask(athlete, 'How did I sleep on 12 November?');
  await ask(athlete, 'How far did I run last week?');
  server.model.willAnswer(toolCall('propose_change', { kind: 'move' }), 'Which day?');
  await ask(athlete, 'Move it');

  await app.signIn(athlete.email);
  await app.openTab('Coach');
  await app.role('link', /^Sleep · Thu 12 Nov/).click();
  await expect(app.text('6 Nov – 12 Nov')).toBeVisible();
  await page.goBack();
  await app.role('link', /^Run · 28 Dec/).click();
  await expect(app.text('Week of 28 Dec')).toBeVisible();
  await page.goBack();
  await app.tap('Change my week');
  await expect(app.role('dialog')).toBeVisible();
});

test('a warning shows at once, while an earlier message hangs', async ({ app, server }) => {
  await app.signInAsNew();
  await app.openTab('Coach');
  let answer;
  server.model.willAnswer(() => new Promise((resolve) => (answer = resolve)));
  await app.tap('How did I sleep?');
  await expect.poll(() => server.model.requests.length).toBe(1);

  await app.field('Ask your coach').fill('I have chest pain');
  await expect(app.role('alert')).toContainText('Seek medical care');
  answer('Well.');
  await expect(app.text('Well.')).toBeVisible();
  await expect(app.role('alert')).toContainText('Seek medical care');
});
