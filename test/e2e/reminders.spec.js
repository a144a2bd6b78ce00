// Reminders follow the real plan, and open their screens.
import { expect, test } from './fixtures.js';

const inSaoPaulo = (date, time) => `${date}T${time}:00-03:00`;

test('a session is announced an hour before, and next week on Sunday', async ({ app, page }) => {
  const athlete = await app.signInAsNew({ usualTime: '18:30' });
  await app.tap('Generate my first week');
  await page.waitForFunction(() => localStorage.getItem('notifier.scheduled')?.includes('review'));
  const { week } = (await athlete.get('/v1/plan')).body;
  const { date, sessions } = week.days.find((day) => day.sessions.length);

  await app.travelTo(inSaoPaulo(date, '17:30'));
  await app.tap(/^Your session is at 18:30/);
  await expect(app.role('heading', sessions[0].title)).toBeVisible();
  await expect(app.button('Back')).toBeVisible();

  await app.travelTo(inSaoPaulo(week.days[6].date, '18:00'));
  await app.tap(/Have a look before midnight/);
  await expect(app.button('Approve')).toBeVisible();
});
