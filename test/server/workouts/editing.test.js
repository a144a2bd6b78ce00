// The athlete can put a workout right, and what they set outlasts later syncs.
import { applyPlannedWeights } from '@passada/server/workouts/plannedWeights';

import { beating, northwards, reading } from '../../support/copies.js';
import { serverForTests } from '../../support/serverForTests.js';
import { after, newWorkoutsAthlete } from '../../support/workoutsAthlete.js';

const server = serverForTests();

let athlete;
beforeEach(async () => {
  athlete = await newWorkoutsAthlete(server);
});

async function stored(copy) {
  const [{ workoutId: id }] = await athlete.store(copy);
  return athlete.report({ id });
}

describe('a typed workout', () => {
  const clientId = '0f0e0d0c-0b0a-4908-8706-050403020100';
  const slip = {
    clientId,
    startAt: after(-90_000),
    durationS: 30 * 3600,
    distanceM: 50_000,
    avgHr: 100,
  };

  test('can have every figure typed again, and a retry doesn’t undo that', async () => {
    const { id } = await athlete.add(slip);
    const right = { startAt: after(0), durationS: 1800, distanceM: 5000, avgHr: 150 };
    const edited = await athlete.edit({ id }, right);

    expect(edited).toMatchObject({ ...right, id, date: '2027-01-03', load: 90 });
    expect(await athlete.add(slip)).toEqual(edited);
    expect(await athlete.edit({ id }, { distanceM: null, avgHr: null })).toMatchObject({
      distanceM: null,
      avgHr: null,
      durationS: 1800,
    });
  });

  test('parts from a measured one when its start is put right', async () => {
    const measured = await stored({ source: 'healthStore', elapsedS: 1800 });
    await athlete.add({ durationS: 1700 });
    await athlete.edit(measured, { startAt: after(-20_000) });
    expect(await athlete.entries()).toMatchObject([
      { id: measured.id, sources: ['healthStore'] },
      { sources: ['manual'], durationS: 1700 },
    ]);
  });

  test.each([
    [{ durationS: 60 }, 'Distance is too far for that time. Please check both.'],
    [{ distanceM: 900_000 }, 'Distance is too far for that time. Please check both.'],
    [{ startAt: '2027-02-01T10:00:00Z' }, 'Start can’t be in the future.'],
    [{ durationS: 0 }, 'Duration must be at least one second.'],
    [{ durationS: null }, 'Duration is needed.'],
    [{ keptS: 60 }, 'This workout has only totals, so there is no end to trim.'],
  ])('refuses %j, and stays as it was', async (edits, message) => {
    const workout = await athlete.add({ durationS: 1800, distanceM: 5000 });
    expect((await athlete.edit(workout, { ...edits, note: 'Lost' })).error.message).toBe(message);
    expect(await athlete.report(workout)).toEqual(workout);
  });
});

test('what a device measured can’t be typed over', async () => {
  const workout = await stored({ source: 'healthStore', elapsedS: 1800 });
  expect((await athlete.edit(workout, { durationS: 60 })).error.code).toBe('notTyped');
});

test('a race measured as 4.96 km becomes 5 km and a best, through later syncs too', async () => {
  const { endS, points } = northwards([[1240, 4]]);
  const copy = {
    source: 'vendorA',
    externalId: 'race',
    elapsedS: endS,
    points,
    totals: { distanceM: 4960 },
  };
  const race = await stored(copy);
  await athlete.edit(race, { distanceM: 5000, isRace: true });
  await athlete.store({ ...copy, totals: { distanceM: 4961 } });
  await athlete.store({ source: 'healthStore', elapsedS: endS, heartRate: beating(180, 0, endS) });

  const corrected = await athlete.report(race);
  expect(corrected).toMatchObject({ distanceM: 5000, isRace: true, avgHr: 180 });
  expect(corrected.bestEfforts).toContainEqual({ distanceM: 5000, durationS: 1240 });
  expect(corrected.splits.metric).toHaveLength(5);
  expect((await athlete.edit(race, { distanceM: null })).distanceM).toBe(4961);
});

test('a heart rate that was the step rate can be ignored, and taken back', async () => {
  const copy = {
    source: 'healthStore',
    externalId: 'easy',
    elapsedS: 3600,
    heartRate: beating(178, 0, 3600, 5),
  };
  const workout = await stored(copy);
  expect(workout.load).toBe(300);

  await athlete.edit(workout, { ignoresHeartRate: true });
  await athlete.store({ ...copy, totals: { avgHr: 178, maxHr: 181 } });
  expect(await athlete.report(workout)).toMatchObject({
    ...{ load: 120, isLoadEstimated: true, avgHr: null, maxHr: null, zoneSeconds: null },
    series: { heartRate: null },
  });
  expect((await athlete.edit(workout, { ignoresHeartRate: false })).load).toBe(300);
});

describe('a file that holds the drive home', () => {
  const { endS, points } = northwards([
    [1900, 2.7],
    [90, 0],
    [600, 11],
  ]);
  const file = { source: 'file', elapsedS: endS, points };

  test('offers a trim, which a later copy of the whole doesn’t undo', async () => {
    const workout = await stored(file);
    expect(workout.trim).toEqual({ durationS: endS, untrimmedS: endS, suggestedS: 1900 });

    await athlete.post(`/v1/workouts/${workout.id}/trim`, { durationS: 1900 });
    const totals = { distanceM: 11_700, calories: 900 };
    await athlete.store({
      source: 'healthStore',
      elapsedS: endS,
      totals,
      heartRate: beating(140, 0, endS),
    });
    const trimmed = await athlete.report(workout);
    expect(trimmed).toMatchObject({
      durationS: 1900,
      areCaloriesEstimated: true,
      trim: { suggestedS: null },
    });
    expect(trimmed.distanceM).toBeCloseTo(5130, -2);
    const { body: gpx } = await athlete.get(`/v1/workouts/${workout.id}/gpx`);
    expect(String(gpx).match(/<trkpt/g)).toHaveLength(1902);
  });

  test('gives back a workout that its end had swallowed', async () => {
    const workout = await stored(file);
    await athlete.store({
      source: 'healthStore',
      sport: 'other',
      startAt: after(2100),
      elapsedS: 400,
    });
    await athlete.edit(workout, { keptS: 1900 });
    expect(await athlete.entries()).toMatchObject([
      { durationS: 400 },
      { id: workout.id, durationS: 1900 },
    ]);
  });
});

test('a spike in two runs is no maximum heart rate, and suggests none', async () => {
  const heartRate = beating(140, 0, 1800).map(({ t, bpm }) => ({
    t,
    bpm: [600, 601].includes(t) ? 212 : bpm,
  }));
  for (const day of [0, 1])
    await athlete.add({ startAt: after(-86_400 * day), endS: 1800, heartRate });
  expect(await athlete.entries()).toMatchObject([{ maxHr: 140 }, { maxHr: 140 }]);
  expect((await athlete.get('/v1/me/max-heart-rate')).body.suggestion).toBeNull();
});

test('a workout can name the session that it counts for as it is sent', async () => {
  const countsFor = { date: '2027-01-02', index: 2 };
  expect(await athlete.add({ durationS: 1800, countsFor })).toMatchObject({ countsFor });
});

test('a fixed planned weight holds whatever the effort rating', async () => {
  const workout = await athlete.add({ durationS: 1800 });
  const plan = (isFixed) =>
    athlete.inChange((scope) =>
      applyPlannedWeights(scope, new Map([[workout.id, { weight: 1.5, isFixed }]])),
    );
  await plan(true);
  expect((await athlete.edit(workout, { effort: 9 })).load).toBe(45);
  await plan(false);
  expect((await athlete.report(workout)).load).toBe(150);
});

test('a trainer ride keeps its laps, power and distance, and the threshold of its day', async () => {
  await athlete.patch('/v1/me', { thresholdPowerW: 250 });
  const ride = await athlete.add({
    ...{ sport: 'cycle', endS: 1200, isIndoor: true, distanceM: 10_500, isRace: true },
    power: [...reading(150, 0, 600), ...reading(250, 600, 1200)],
    cadence: reading(90, 0, 1200),
    laps: [{ from: 0, to: 600, step: 0 }, { from: 600, to: 1200, step: 1 }, null, { from: 'x' }],
  });
  expect(ride).toMatchObject({
    ...{ isIndoor: true, isRace: true, distanceM: 10_500, avgPowerW: 200, cadence: 90, load: 60 },
    bestEfforts: [],
    powerZoneSeconds: [0, 600, 0, 600, 0],
    laps: [
      { durationS: 600, avgPowerW: 150, step: 0 },
      { fromS: 600, avgPowerW: 250, step: 1 },
    ],
  });

  await athlete.patch('/v1/me', { thresholdPowerW: 400 });
  expect(await athlete.edit(ride, { effort: 2 })).toMatchObject({ load: 60, thresholdPowerW: 250 });
});
