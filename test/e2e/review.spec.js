import { flawsOf } from '../support/layout.js';
import { finishRecording, goOnFor, startRecording } from '../support/recording.js';
import { MARATHONER, syncRuns } from '../support/review/athletes.js';
import { expect, test } from './fixtures.js';

test('a session cut short offline is reviewed at Finish, as the server then reviews it', async ({
  app,
  page,
  server,
}) => {
  const athlete = await server.newAthlete({
    daysPerWeek: 5,
    goal: 'getFaster',
    hardSessionsPerWeek: 1,
  });
  await syncRuns(athlete, { ...MARATHONER, until: '2027-01-04' });
  const { days } = (await athlete.post('/v1/plan')).body.week;
  const {
    date,
    sessions: [{ title, steps }],
  } = days.find(({ zone }) => zone > 2);
  await server.travelTo(`${date}T13:00:00Z`);
  await app.signIn(athlete.email);
  await app.openTab('Record');
  await expect(app.text(title).first()).toBeVisible();

  await page.context().setOffline(true);
  await startRecording(app);
  await goOnFor(page, steps[0].durationS + steps[1].durationS + 20);
  await finishRecording(app);
  await expect(app.role('heading', title)).toBeVisible();
  await expect(app.role('heading', 'Cut short')).toBeVisible();
  await expect(app.role('cell', 'On target')).toHaveCount(1);
  const story = await app.text(/all of it counts/).innerText();
  expect(await flawsOf(page)).toEqual([]);

  await app.role('img', /^Pace: /).click();
  await expect(app.text(/m at \d+:\d\d$/)).toHaveCount(2);

  await page.context().setOffline(false);
  await expect(app.button('Ask the coach')).toBeVisible();
  const [{ id }] = (await athlete.get('/v1/workouts?limit=1')).body.items;
  expect((await athlete.get(`/v1/workouts/${id}`)).body.review.findings[0].text).toBe(story);
});
