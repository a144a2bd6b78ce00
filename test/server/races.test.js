import { enterRace, MARATHONER, syncRuns, upload } from '../support/review/athletes.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();

const DAY = '2027-01-10';
const PATH = `/v1/races/${DAY}`;

async function onRaceDay(race, profile) {
  const athlete = await server.newAthlete({ daysPerWeek: 5, ...profile });
  await syncRuns(athlete, { ...MARATHONER, until: '2027-01-04' });
  await enterRace(athlete, { date: DAY, ...race });
  server.clock.set(`${DAY}T20:00:00Z`);
  return athlete;
}

const run = (distanceM, durationS) => ({ sport: 'run', distanceM, durationS });
const read = async (athlete, path) => (await athlete.get(path)).body;

test('a result is the race and not its warm-up, beside what was predicted before it', async () => {
  const athlete = await onRaceDay({ distanceM: 10_000, goalS: 2700 });
  expect(await read(athlete, PATH)).toMatchObject({ race: { goalS: 2700 }, result: null });
  const before = (await read(athlete, '/v1/race')).prediction.durationS;

  await upload(athlete, DAY, run(2000, 720), '06:30');
  await upload(athlete, DAY, run(10_060, 2400));
  const { result, prediction } = await read(athlete, PATH);
  expect(result).toMatchObject({ isFinished: true, durationS: 2400, distanceM: 10_060 });
  expect(Math.abs(prediction.durationS - before)).toBeLessThan(15);
});

test('official figures make a race that the watch measured short a best, and can be undone', async () => {
  const athlete = await onRaceDay({ distanceM: 5000 });
  const { id } = await upload(athlete, DAY, run(4960, 1265));
  const { body } = await athlete.put(PATH, { officialS: 1259, officialM: 5000 });
  expect(body.result).toMatchObject({ durationS: 1259, recordedS: 1265, distanceM: 5000 });
  const workout = await read(athlete, `/v1/workouts/${id}`);
  expect(workout.isRace).toBe(true);
  expect(workout.bestEfforts).toContainEqual({ distanceM: 5000, durationS: 1265 });

  expect((await athlete.put(PATH, { officialS: null })).body.result.durationS).toBe(1265);
});

test('an official time needs a workout, and minutes typed as hours are refused', async () => {
  const athlete = await onRaceDay({ distanceM: 5000 });
  expect((await athlete.put(PATH, { officialS: 1259 })).body.error.code).toBe('raceNotRecorded');
  await upload(athlete, DAY, run(5000, 1265));
  await athlete.put(PATH, { officialS: 1259 });
  expect((await athlete.put(PATH, { officialS: 21 * 3600 })).body.error.code).toBe('officialTime');
  expect((await read(athlete, PATH)).result.officialS).toBe(1259);
});

test('a duathlon’s time runs through its transitions', async () => {
  const athlete = await onRaceDay({ legsM: [5000, 20_000, 2500] }, { sport: 'duathlon' });
  await upload(athlete, DAY, run(5000, 1440), '08:00');
  await upload(athlete, DAY, { sport: 'cycle', distanceM: 20_000, durationS: 2340 }, '08:26');
  expect((await read(athlete, PATH)).result.isFinished).toBe(false);
  await upload(athlete, DAY, run(2500, 780), '09:06');
  expect((await read(athlete, PATH)).result).toMatchObject({
    isFinished: true,
    durationS: 79 * 60,
  });
});

test('past races outlast the next goal, take in marked workouts, and are nobody else’s', async () => {
  const athlete = await onRaceDay({ distanceM: 10_000, name: 'Volta da Lagoa' });
  await upload(athlete, DAY, run(10_000, 2700));
  const { id } = await upload(athlete, '2027-01-01', run(5000, 1300));
  await athlete.patch(`/v1/workouts/${id}`, { isRace: true });
  await athlete.put('/v1/race', { date: '2027-05-02', distanceM: 21_097 });

  expect((await read(athlete, '/v1/races')).items).toMatchObject([
    { race: { name: 'Volta da Lagoa', isGoal: true }, result: { durationS: 2700 } },
    { race: { date: '2027-01-01', isGoal: false }, result: { legs: [{ workoutId: id }] } },
  ]);
  const other = await server.newAthlete();
  expect((await other.get(PATH)).status).toBe(404);
});
