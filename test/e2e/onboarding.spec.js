import { newAddress } from '../support/server.js';
import { expect, test } from './fixtures.js';

test('a new athlete’s answers, as typed, become their profile', async ({ app, server }) => {
  const email = newAddress();
  await app.signIn(email);

  await app.choose('Imperial');
  await app.field('Birth date').fill('1988-03-09');
  await app.field('Weight').fill('160,5');
  await app.field('Height, feet').fill('5');
  await app.field('Height, inches').fill('10');
  await app.tap('Continue');
  await app.choose(/^Duathlon/);
  await app.tap('Continue');

  await app.choose('2');
  await app.role('checkbox', 'Tuesday').click();
  await app.tap('Continue');
  await expect(app.text('Pick 2 different weekdays')).toBeVisible();
  await app.role('checkbox', 'Saturday').click();
  await app.field('Usual time').fill('06:30');
  await app.tap('Continue');

  await app.field('Minutes a week').fill('120');
  await app.tap('Continue');
  await app.choose(/^Phone recording only/);
  await app.tap('Continue');
  await app.tap('Finish');
  await expect(app.text('Passada needs your consent')).toBeVisible();
  await app.role('switch', 'I agree to this use of my data').click();
  await app.tap('Finish');
  await expect(app.role('heading', 'This Week')).toBeVisible();

  const { body } = await (await server.signIn(email)).get('/v1/me');
  expect(body.units).toBe('imperial');
  expect(body.profile).toMatchObject({
    sport: 'duathlon',
    weightKg: 72.802,
    heightCm: 177.8,
    weekdays: [1, 5],
    usualTime: '06:30',
    recentWeeklyMin: 120,
    timeZone: 'America/Sao_Paulo',
  });
});
