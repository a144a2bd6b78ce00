import { inventOuting } from '../../dev/samples/outing.js';
import { MARATHONER, syncRuns, upload } from '../support/review/athletes.js';
import { perform } from '../support/review/perform.js';
import { serverForTests } from '../support/serverForTests.js';
import { planOf } from '../support/training.js';

const server = serverForTests();

const MONDAY = '2027-01-04';

const reviewOf = async (athlete, { id }) => (await athlete.get(`/v1/workouts/${id}`)).body.review;
const codesOf = ({ findings }) => findings.map(({ code }) => code);
const jog = (minutes) =>
  inventOuting({ durationS: minutes * 60, speedMps: 2.8, hillsM: 0, everyS: 5 });

async function runner() {
  const athlete = await server.newAthlete({
    daysPerWeek: 5,
    goal: 'getFaster',
    hardSessionsPerWeek: 1,
  });
  await syncRuns(athlete, { ...MARATHONER, until: MONDAY });
  return athlete;
}

/** A runner on the evening of a session that has pace targets, and that session done well. */
async function onAHardDay() {
  const athlete = await runner();
  const { week } = (await athlete.post('/v1/plan')).body;
  const hasTargets = ({ steps }) => steps.some(({ zone, target }) => zone > 2 && target !== null);
  const { date, sessions } = week.days.find((day) => day.sessions.some(hasTargets));
  server.clock.set(`${date}T22:00:00Z`);
  const { recording } = perform(sessions[0], { seed: 2, isTidy: true });
  return { athlete, date, session: sessions[0], recording };
}

test('a session done as planned says so on its report and its day, with what follows', async () => {
  const { athlete, date, session, recording } = await onAHardDay();
  const workout = await upload(athlete, date, recording);
  const review = await reviewOf(athlete, workout);
  expect(review).toEqual(workout.review);
  expect(review).toMatchObject({ verdict: 'asPlanned', session: { title: session.title } });
  expect(review.efforts[0]).toMatchObject({
    isOnTarget: expect.any(Boolean),
    durationS: session.steps[1].durationS,
  });
  expect(review.next).toMatch(/one step further/);
  const day = (await planOf(athlete)).week.days.find((one) => one.date === date);
  expect(day.sessions[0].verdict).toBe('asPlanned');

  const rated = (await athlete.patch(`/v1/workouts/${workout.id}`, { effort: 10 })).body.review;
  expect(codesOf(rated)).toContain('feltHard');
  expect(rated.next).toMatch(/won’t grow/);
});

test('a review follows its workout through a merge, a trim and an exclusion', async () => {
  const { athlete, date, recording } = await onAHardDay();
  const typed = await upload(athlete, date, { sport: 'run', durationS: recording.endS });
  expect(await reviewOf(athlete, typed)).toMatchObject({
    verdict: 'done',
    findings: [],
    efforts: [],
  });

  await upload(athlete, date, recording);
  expect((await reviewOf(athlete, typed)).verdict).toBe('asPlanned');
  await athlete.patch(`/v1/workouts/${typed.id}`, { keptS: recording.laps[1].from + 150 });
  expect((await reviewOf(athlete, typed)).verdict).toBe('partial');
  await athlete.patch(`/v1/workouts/${typed.id}`, { excluded: true });
  expect((await reviewOf(athlete, typed)).verdict).toBeNull();
});

test('a jog gives its session up to the real thing, and gets it back when that is deleted', async () => {
  const { athlete, date, recording } = await onAHardDay();
  const first = await upload(athlete, date, jog(25));
  expect((await reviewOf(athlete, first)).verdict).toBe('easier');

  const second = await upload(athlete, date, recording, '17:00');
  expect(await reviewOf(athlete, first)).toMatchObject({ verdict: null, session: null });
  await athlete.delete(`/v1/workouts/${second.id}`);
  expect((await reviewOf(athlete, first)).verdict).toBe('easier');
});

test('a first stays on its day, unless older history turns up', async () => {
  const athlete = await server.newAthlete();
  const typed = (date, distanceM, speedMps = 2) =>
    upload(athlete, date, { sport: 'run', distanceM, durationS: distanceM / speedMps });
  for (const day of ['20', '22', '24']) await typed(`2026-12-${day}`, 3000);
  const first = await typed('2026-12-26', 5000);
  const faster = await typed('2026-12-28', 5000, 2.5);

  expect(codesOf(await reviewOf(athlete, first))).toEqual(['first']);
  expect((await reviewOf(athlete, faster)).findings).toMatchObject([
    { code: 'best', text: expect.stringContaining('33:20') },
  ]);
  await typed('2026-06-01', 8000, 3);
  expect(codesOf(await reviewOf(athlete, first))).toEqual([]);
  expect(codesOf(await reviewOf(athlete, faster))).toEqual([]);
});
