import { randomUUID } from 'node:crypto';

import { datesFrom, weekdayOf } from '@passada/domain/calendar';

import { MARATHONER, syncRuns, upload } from '../support/review/athletes.js';
import { perform } from '../support/review/perform.js';
import { serverForTests } from '../support/serverForTests.js';
import { addWorkout, approve, ask, localTime, planOf } from '../support/training.js';

const server = serverForTests();

const fitnessOf = async (athlete) => (await athlete.get('/v1/fitness')).body;

async function rideIndoors(athlete, date, watts) {
  const { body } = await athlete.post('/v1/workouts', {
    clientId: randomUUID(),
    sport: 'cycle',
    startAt: localTime(date),
    endS: 1500,
    isIndoor: true,
    distanceM: 15_000,
    points: [],
    power: Array.from({ length: 1501 }, (_, t) => ({ t, value: watts })),
  });
  return body;
}

test('runs give an estimate that names them, and excluding one takes it away', async () => {
  const [athlete, other] = await Promise.all([server.newAthlete(), server.newAthlete()]);
  const ids = [];
  for (const date of ['2026-12-28', '2026-12-30', '2027-01-02']) {
    ids.push((await addWorkout(athlete, date, 48, { distanceM: 8000, avgHr: 150 })).id);
  }

  const { run } = await fitnessOf(athlete);
  expect(run.predictions.map(({ distanceM }) => distanceM)).toEqual([5000, 10_000, 21_097, 42_195]);
  expect(run.workoutIds.sort()).toEqual(ids.sort());
  expect(await fitnessOf(other)).toEqual({ run: null, cycle: null });

  await athlete.patch(`/v1/workouts/${ids[0]}`, { excluded: true });
  expect((await fitnessOf(athlete)).run).toBeNull();
});

test('a typed result gives way to a race that is marked later, and the trend shows both', async () => {
  const recentRace = { distanceM: 10_000, durationS: 3000, date: '2026-12-10' };
  const athlete = await server.newAthlete({ recentRace });
  const { id } = await addWorkout(athlete, '2027-01-03', 47, { distanceM: 10_000 });
  const tenKmS = async () => (await fitnessOf(athlete)).run.predictions[1].durationS;
  expect((await tenKmS()) / 3000).toBeCloseTo(1.01, 2);

  await athlete.patch(`/v1/workouts/${id}`, { isRace: true });
  expect(await tenKmS()).toBeCloseTo(47 * 60, -1);
  const { points } = (await athlete.get('/v1/fitness/trend')).body;
  expect(points.map(({ date }) => date)).toEqual(['2026-12-14', '2027-01-04']);
  expect(points[1].thresholdMps).toBeGreaterThan(points[0].thresholdMps);
});

test('an estimated threshold power waits until the athlete accepts it', async () => {
  const athlete = await server.newAthlete({ sport: 'cycle', thresholdPowerW: 200 });
  const { id } = await rideIndoors(athlete, '2027-01-02', 260);
  const offered = { estimatedPowerW: 247, estimatedOn: '2027-01-02', workoutIds: [id] };
  expect((await fitnessOf(athlete)).cycle).toEqual({
    ...offered,
    thresholdPowerW: 200,
    isEstimateOffered: true,
  });

  await athlete.patch('/v1/me', { thresholdPowerW: 247 });
  expect((await fitnessOf(athlete)).cycle).toEqual({
    ...offered,
    thresholdPowerW: 247,
    isEstimateOffered: false,
  });
});

test('a ride on a trainer sets power bests and none for distance', async () => {
  const athlete = await server.newAthlete({ sport: 'cycle' });
  const bests = async () =>
    (await athlete.get('/v1/progress')).body.bests.map(({ kind, durationS, value }) => [
      kind,
      durationS,
      value,
    ]);
  const expected = (watts) => [
    ...[5, 60, 300, 1200].map((durationS) => ['strongest', durationS, watts]),
    ['longest', null, 1500],
  ];
  await rideIndoors(athlete, '2026-12-30', 210);
  const { id } = await rideIndoors(athlete, '2027-01-02', 260);
  expect(await bests()).toEqual(expected(260));

  await athlete.delete(`/v1/workouts/${id}`);
  expect(await bests()).toEqual(expected(210));
});

test('hard sessions that beat their paces raise the estimate', async () => {
  const recentRace = { distanceM: 10_000, durationS: 2700, date: '2026-11-15' };
  const athlete = await server.newAthlete({
    daysPerWeek: 5,
    goal: 'getFaster',
    hardSessionsPerWeek: 2,
    recentRace,
  });
  await syncRuns(athlete, { ...MARATHONER, until: '2027-01-04' });
  await athlete.post('/v1/plan');
  const before = (await fitnessOf(athlete)).run;

  for (const date of datesFrom('2027-01-04', 20)) {
    server.clock.set(localTime(date, '20:00'));
    const [session] = (await planOf(athlete)).week.days[weekdayOf(date)].sessions;
    if (session && session.zone > 2)
      await upload(athlete, date, perform(session, { manner: 'tooHard', isTidy: true }).recording);
    else if (session?.sport === 'run')
      await addWorkout(athlete, date, session.durationMin, { distanceM: session.distanceM });
    if (weekdayOf(date) === 6) await approve(athlete, await ask(athlete));
  }

  const { run } = await fitnessOf(athlete);
  expect([before, run].map(({ evidence }) => evidence[0].kind)).toEqual(['race', 'sessions']);
  expect(run.thresholdMps).toBeGreaterThan(before.thresholdMps);
});
