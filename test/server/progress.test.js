import { randomUUID } from 'node:crypto';

import { addDays } from '@passada/domain/calendar';

import { inventOuting } from '../../dev/samples/outing.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();
const MONDAY = '2027-01-04';

let athlete;
beforeEach(async () => {
  athlete = await server.newAthlete();
});

async function post(date, workout) {
  const body = { clientId: randomUUID(), startAt: `${date}T10:00:00Z`, ...workout };
  return (await athlete.post('/v1/workouts', body)).body;
}
const type = (date, workout) =>
  post(date, { sport: 'run', durationS: 1800, distanceM: 5000, ...workout });
const progress = async (query = '') => (await athlete.get(`/v1/progress${query}`)).body;
const fastest5k = async () =>
  (await progress()).bests.find((best) => best.sport === 'run' && best.distanceM === 5000);

test('a new athlete has twelve empty weeks and nothing made up', async () => {
  const { weeks, ...rest } = await progress();
  expect(weeks.map((week) => week.count)).toEqual(Array(12).fill(0));
  expect(weeks.at(-1).weekStart).toBe(MONDAY);
  expect(rest).toMatchObject({ zoneSeconds: null, completion: [], easyPaces: [], bests: [] });
  expect(rest.load).toMatchObject({ acuteLoad: 0, chronicLoad: 0, ratio: null });
});

test('six months can be asked for, but not any period at all', async () => {
  expect((await progress('?weeks=26')).weeks).toHaveLength(26);
  expect((await athlete.get('/v1/progress?weeks=5000')).status).toBe(400);
});

test('weeks add up by local date and by sport, without excluded workouts', async () => {
  await type(MONDAY, { startAt: '2027-01-04T01:30:00Z' });
  await type('2027-01-02', { sport: 'cycle', durationS: 3600, distanceM: 25_000 });
  const { id } = await type('2027-01-01');
  await athlete.patch(`/v1/workouts/${id}`, { excluded: true });

  const [lastWeek, thisWeek] = (await progress()).weeks.slice(-2);
  expect(thisWeek.count).toBe(0);
  expect(lastWeek).toMatchObject({ load: 180, isLoadEstimated: true, durationS: 5400 });
  expect(lastWeek.sports).toMatchObject([
    { sport: 'run', distanceM: 5000 },
    { sport: 'cycle', distanceM: 25_000 },
  ]);
});

test('acute and chronic load are the figures that a proposal shows', async () => {
  for (let daysAgo = 2; daysAgo < 50; daysAgo += 3) {
    await type(addDays(MONDAY, -daysAgo), { durationS: 3600 - daysAgo * 30 });
  }
  await athlete.post('/v1/plan');
  const { acuteLoad, chronicLoad } = (await athlete.post('/v1/proposals', {})).body.figures;

  const { load } = await progress();
  expect(chronicLoad).toBeGreaterThan(200);
  expect(load).toMatchObject({ acuteLoad, chronicLoad });
  expect(load.weeks.at(-1)).toEqual({ weekStart: MONDAY, acuteLoad, chronicLoad });
});

test('the first week’s chronic load counts the weeks before the period', async () => {
  for (let weeksAgo = 11; weeksAgo <= 16; weeksAgo += 1) {
    await type(addDays(MONDAY, -7 * weeksAgo), { durationS: weeksAgo === 11 ? 3000 : 1800 });
  }
  expect((await progress()).load.weeks[0]).toMatchObject({ acuteLoad: 100, chronicLoad: 70 });
});

test('completion follows the plan', async () => {
  const { week } = (await athlete.post('/v1/plan')).body;
  const [first, second] = week.days.filter((day) => day.sessions.length);
  await server.travelTo(`${addDays(second.date, 1)}T12:00:00Z`);
  await type(first.date, { sport: first.sessions[0].sport });

  expect((await progress()).completion).toMatchObject([
    { weekStart: MONDAY, plannedSessions: 4, doneSessions: 1, missedSessions: 1 },
  ]);
});

test('time in zones adds up what the reports show', async () => {
  const easy = await post('2027-01-01', inventOuting({ durationS: 1200, bpm: 138 }));
  const hard = await post('2027-01-02', inventOuting({ durationS: 1200, bpm: 168 }));
  await type('2027-01-03', { avgHr: 150 });

  expect((await progress()).zoneSeconds).toEqual(
    easy.zoneSeconds.map((seconds, at) => seconds + hard.zoneSeconds[at]),
  );
});

test('easy pace leaves out hard, short and strapless workouts, and intervals that average easy', async () => {
  await type('2026-11-10', { distanceM: 4500, avgHr: 141 });
  await type('2026-12-28', { distanceM: 5400, avgHr: 139 });
  await type('2026-12-29', { distanceM: 7000, avgHr: 170 });
  await type('2026-12-30', { distanceM: 7000 });
  await type('2026-12-31', { distanceM: 2000, durationS: 480, avgHr: 130 });
  const heartRate = Array.from({ length: 1200 }, (_, t) => ({ t, bpm: t % 240 < 120 ? 170 : 115 }));
  await post('2027-01-01', { ...inventOuting({ durationS: 1200, speedMps: 4 }), heartRate });

  expect((await progress()).easyPaces).toMatchObject([
    { sport: 'run', earlier: { speedMps: 2.5, avgHr: 141 }, lately: { speedMps: 3, avgHr: 139 } },
  ]);
});

describe('a personal best', () => {
  test('stands for years, and a tie stays with the earlier workout', async () => {
    await type('2027-01-02', { durationS: 1400 });
    const old = await type('2019-05-05', { durationS: 1400 });
    const long = await type('2027-01-03', { durationS: 6000, distanceM: 16_000 });

    expect(await fastest5k()).toMatchObject({ value: 1400, workoutId: old.id });
    expect((await progress()).bests.slice(-2)).toMatchObject([
      { kind: 'farthest', value: 16_000, workoutId: long.id },
      { kind: 'longest', value: 6000, workoutId: long.id },
    ]);
  });

  test.each([
    ['deleted', (path) => athlete.delete(path)],
    ['excluded', (path) => athlete.patch(path, { excluded: true })],
    ['corrected to a shorter distance', (path) => athlete.patch(path, { distanceM: 4000 })],
    ['corrected to a slower time', (path) => athlete.patch(path, { durationS: 1600 })],
    ['corrected to a ride', (path) => athlete.patch(path, { sport: 'cycle' })],
  ])('passes to the runner-up when its workout is %s', async (_, undo) => {
    await type('2020-01-01', { durationS: 2400 });
    const runnerUp = await type('2021-03-03', { durationS: 1500 });
    const best = await type('2027-01-02', { durationS: 1200 });
    expect((await fastest5k()).workoutId).toBe(best.id);

    await undo(`/v1/workouts/${best.id}`);
    expect(await fastest5k()).toMatchObject({ value: 1500, workoutId: runnerUp.id });
  });

  test('passes to its equal when its workout is moved to a later day', async () => {
    const moved = await type('2020-01-01');
    const equal = await type('2021-03-03');
    await athlete.patch(`/v1/workouts/${moved.id}`, { startAt: '2022-01-01T10:00:00Z' });
    expect((await fastest5k()).workoutId).toBe(equal.id);
  });

  test('belongs to its own athlete', async () => {
    await type('2027-01-02');
    athlete = await server.newAthlete();
    expect((await progress()).bests).toEqual([]);
  });
});
