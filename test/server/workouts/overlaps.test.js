// Minutes that two separate workouts both measured count in one of them.
import { sum } from '@passada/domain/numbers';

import { beating, northwards } from '../../support/copies.js';
import { serverForTests } from '../../support/serverForTests.js';
import { after, newWorkoutsAthlete } from '../../support/workoutsAthlete.js';

const server = serverForTests();

let athlete;
beforeEach(async () => {
  athlete = await newWorkoutsAthlete(server);
});

const watch = (fromMin, toMin, fields) => ({
  source: 'file',
  startAt: after(60 * fromMin),
  elapsedS: 60 * (toMin - fromMin),
  totals: { distanceM: 180 * (toMin - fromMin) },
  heartRate: beating(150, 0, 60 * (toMin - fromMin), 5),
  ...fields,
});
const phone = (fromMin, toMin) => ({
  startAt: after(60 * fromMin),
  ...northwards([[60 * (toMin - fromMin), 3]], 5),
  heartRate: beating(150, 0, 60 * (toMin - fromMin), 5),
});
const typed = (fromMin, toMin, sport = 'run') => ({
  sport,
  startAt: after(60 * fromMin),
  durationS: 60 * (toMin - fromMin),
});

/** Earliest first. */
const minutes = async () =>
  (await athlete.entries()).map(({ durationS }) => durationS / 60).reverse();

describe.each(['watch', 'phone'])('a watch to minute 40 and a phone from 30, %s first', (first) => {
  let early, late;
  beforeEach(async () => {
    const steps = [() => athlete.store(watch(0, 40)), () => athlete.add(phone(30, 70))];
    for (const step of first === 'watch' ? steps : steps.reverse()) await step();
    [late, early] = await athlete.entries();
  });

  test('count as 70 minutes in time, distance and load, and the report says so', async () => {
    expect(await minutes()).toEqual([40, 30]);
    expect(early.distanceM + late.distanceM).toBeCloseTo(70 * 180, -2);
    expect(early.load + late.load).toBe(70 * 3);
    expect(early.overlap).toBeNull();
    expect(await athlete.report(late)).toMatchObject({
      overlap: { durationS: 600, distanceM: expect.closeTo(1800, -2) },
      zoneSeconds: [0, 0, 1800, 0, 0],
      trim: { durationS: 2400, untrimmedS: 2400 },
    });
  });

  test.each([
    ['deleted', () => athlete.delete(`/v1/workouts/${early.id}`), [40]],
    ['trimmed to 35', () => athlete.edit(early, { keptS: 2100 }), [30, 40]],
    ['trimmed to 25', () => athlete.edit(early, { keptS: 1500 }), [25, 40]],
    ['excluded', () => athlete.edit(early, { excluded: true }), [40, 40]],
    ['outranked by a race', () => athlete.edit(late, { isRace: true }), [30, 40]],
    ['outranked by a correction', () => athlete.edit(late, { distanceM: 7000 }), [30, 40]],
  ])('leave the phone’s whole once the watch’s is %s', async (_, change, expected) => {
    await change();
    expect(await minutes()).toEqual(expected);
    expect(await athlete.report(late)).toMatchObject({ overlap: null, load: 120 });
  });
});

test('what is given up is what was done in those minutes, not an average', async () => {
  await athlete.store(watch(0, 50));
  const late = await athlete.add({
    startAt: after(2400),
    ...northwards([
      [600, 5],
      [1200, 2],
    ]),
    heartRate: [...beating(180, 0, 600), ...beating(140, 600, 1800)],
  });
  expect(late).toMatchObject({ zoneSeconds: [0, 1200, 0, 0, 0], load: 40 });
  expect(late.distanceM).toBeCloseTo(2400, -2);
});

test('an exported track states all its minutes', async () => {
  await athlete.store(watch(0, 50));
  const { id } = await athlete.add(phone(40, 70));
  expect(String((await athlete.get(`/v1/workouts/${id}/gpx`)).body)).toContain('TimerTime>1800<');
});

test.each([
  ['a bridge keeps the gap', [watch(0, 40), watch(32, 58), watch(50, 90)], [40, 10, 40]],
  [
    'a run keeps what a ride ran on for',
    [watch(0, 70, { sport: 'cycle' }), watch(60, 80)],
    [60, 20],
  ],
  [
    'a gym session left running loses the run',
    [watch(0, 90, { sport: 'strength' }), watch(50, 80)],
    [60, 30],
  ],
  [
    'a pause is not shared',
    [watch(0, 60, { pauses: [{ from: 3060, to: 3480 }] }), watch(50, 80)],
    [53, 27],
  ],
  [
    'nor is one at an unknown time',
    [watch(0, 480, { totals: { durationS: 3600 } }), watch(200, 240, { sport: 'walk' })],
    [60, 40],
  ],
  ['clocks may differ a little', [watch(0, 40.5), watch(40, 60)], [40.5, 20]],
])('%s', async (_, copies, expected) => {
  for (const copy of copies) await athlete.store(copy);
  expect(await minutes()).toEqual(expected);
});

test('a second phone’s recording of the same run is listed, and counts for nothing', async () => {
  await athlete.add({ ...phone(0, 60), isRace: true });
  const { body: fitness } = await athlete.get('/v1/fitness');
  const second = await athlete.add(phone(5, 55));
  expect(second).toMatchObject({ durationS: 0, load: 0, overlap: { durationS: 3000 } });

  const { weeks } = (await athlete.get('/v1/progress')).body;
  expect(sum(weeks, ({ durationS }) => durationS)).toBe(3600);
  expect((await athlete.get('/v1/fitness')).body.run.thresholdMps).toBe(fitness.run.thresholdMps);
});

describe('a typed start is a guess', () => {
  test.each(['run', 'cycle'])('so a typed %s takes and gives no minutes', async (sport) => {
    await athlete.add(typed(0, 40, sport));
    await athlete.add(typed(0, 40));
    await athlete.store(watch(30, 80));
    expect(await minutes()).toEqual([40, 40, 50]);
  });

  test('but the typed whole of two overlapping parts is one workout', async () => {
    await athlete.store(watch(0, 40), watch(30, 70));
    await athlete.add(typed(0, 70));
    expect(await minutes()).toEqual([70]);
  });

  test('and its measured part shares minutes like any other', async () => {
    await athlete.add(typed(0, 50));
    await athlete.store(watch(10, 50), watch(40, 100));
    expect(await minutes()).toEqual([40, 60]);
  });
});
