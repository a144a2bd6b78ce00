import { randomUUID } from 'node:crypto';

import { expect, test } from './fixtures.js';

test('Progress adds up a week, opens a best’s workout, and predicts from a race', async ({
  app,
  page,
}) => {
  const athlete = await app.signInAsNew();
  const run = (startAt, durationS, distanceM) =>
    athlete.post('/v1/workouts', {
      clientId: randomUUID(),
      sport: 'run',
      startAt,
      durationS,
      distanceM,
    });
  const fast = (await run('2026-12-29T10:00:00Z', 1450, 5000)).body;
  await run('2027-01-02T10:00:00Z', 2750, 8000);

  await app.open('/progress');
  await expect(app.text('No race times yet')).toBeVisible();
  await expect(app.text('Time in zones')).toHaveCount(0);
  await app.tap('Earlier week');
  await expect(app.role('heading', 'Week of 28 Dec')).toBeVisible();
  await expect(app.role('radio', /Distance/)).toContainText('13.00 km');
  await expect(app.role('radio', /Time/)).toContainText('1 h 10 min');

  await app.tap(/^Fastest 5K.*24:10/);
  await expect(page).toHaveURL(new RegExp(fast.id));

  await athlete.patch(`/v1/workouts/${fast.id}`, { isRace: true });
  await app.open('/progress');
  await expect(app.role('radio', /^5 km/)).toContainText('24:10');
  await app.tap('From your race on 29 December');
  await app.tap(/^5.0 km · 24:10/);
  await expect(page).toHaveURL(new RegExp(fast.id));
});
