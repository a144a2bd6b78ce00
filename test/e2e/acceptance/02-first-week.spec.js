import { expect, test } from '../fixtures.js';

test('2. a fresh athlete gets seven day cards, each with a zone and a reason', async ({ app }) => {
  const athlete = await app.signInAsNew({ daysPerWeek: 3 });
  await app.tap('Generate my first week');

  const cards = app.role('listitem');
  await expect(cards).toHaveCount(7);
  const { days } = (await athlete.get('/v1/plan')).body.week;
  for (const [weekday, day] of days.entries()) {
    expect(day.reason).toMatch(/\w+ \w+/);
    await expect(cards.nth(weekday)).toContainText(day.reason);
    await expect(cards.nth(weekday)).toContainText(day.zone ? `Z${day.zone}` : 'Up to Z1');
  }
  await expect(cards.filter({ hasNotText: 'Up to Z1' })).toHaveCount(3);
});
