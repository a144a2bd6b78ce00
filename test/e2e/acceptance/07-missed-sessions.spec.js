import { addRuns, regularRunDates } from '../../support/runs.js';
import { expect, test } from '../fixtures.js';

const runDaysOf = ({ days }) => days.filter((day) => day.sessions[0]?.sport === 'run');

test('7. missed sessions are dropped, and the plan changes only on Approve', async ({
  app,
  server,
}) => {
  const athlete = await server.newAthlete({ daysPerWeek: 5 });
  await addRuns(athlete, regularRunDates());
  const planned = runDaysOf((await athlete.post('/v1/plan')).body.week);

  await app.signIn(athlete.email);
  await app.travelTo('2027-01-10T22:00:00Z');
  for (const { date, sessions } of planned.slice(2))
    await addRuns(athlete, [date], sessions[0].durationMin);
  await app.open();
  const missedRuns = app
    .role('listitem')
    .filter({ hasText: /Missed/, hasNotText: 'Strength · Z1' });
  await expect(missedRuns).toHaveCount(2);

  const before = (await athlete.get('/v1/plan')).body;
  const [proposal] = before.proposals;
  const { factor, chronicLoad, plannedLoad } = proposal.figures;
  expect(factor).toBeLessThanOrEqual(1.1);
  expect(plannedLoad).toBeLessThanOrEqual(chronicLoad * factor + 1);
  expect(runDaysOf(proposal).length).toBeLessThanOrEqual(planned.length);

  await app.tap(/Next week is ready to review/);
  await expect(app.role('heading', 'Week of 11 January')).toBeVisible();
  await expect(app.text(/dropped, not moved/)).toBeVisible();
  expect((await athlete.get('/v1/plan')).body).toMatchObject({ week: before.week, nextWeek: null });

  await app.tap('Approve');
  await app.tap('Later week');
  await app.travelTo('2027-01-11T12:00:00Z');
  await expect(app.role('heading', '11–17 Jan')).toBeVisible();
  for (const [weekday, day] of proposal.days.entries()) {
    await expect(app.role('listitem').nth(weekday)).toContainText(day.reason);
  }
});
