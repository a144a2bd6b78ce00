import { sampleReadings } from '../../dev/samples/readings.js';
import { features } from '../../server/features.js';
import { poorNightsBetween } from '../../server/health/poorNights.js';
import { at, healthAfter, reading, TODAY, WATCH } from '../support/readings.js';
import { serverForTests } from '../support/serverForTests.js';

const poorNights = [];
features.push({ on: { poorNight: (scope, { signs }) => poorNights.push(signs) } });

const server = serverForTests();
let athlete;
beforeEach(async () => {
  athlete = await server.newAthlete();
});

const sync = async (batch) => (await athlete.post('/v1/sync', batch)).body;
const workouts = async () => (await athlete.get('/v1/workouts')).body.items;
const run = (fields) => ({
  externalId: 'run',
  origin: WATCH,
  sport: 'run',
  startAt: at('22:30', 1),
  durationS: 1800,
  ...fields,
});

test('a workout keeps its figures, and its pauses stay out of its duration', async () => {
  const figures = { distanceM: 5000, avgPowerW: 250, cadence: 170, ascentM: 40, calories: 380 };
  await sync({ workouts: [run({ ...figures, avgHr: 140, pauses: [{ from: 600, to: 900 }] })] });
  expect(await workouts()).toMatchObject([
    { ...figures, source: 'healthStore', durationS: 1800, elapsedS: 2100, date: '2027-01-03' },
  ]);
});

test('a batch that is large enough for a worker thread is stored like any other', async () => {
  const heartRate = Array.from({ length: 36_000 }, (_, t) => ({ t, bpm: 140 }));
  const long = run({ startAt: at('06:00', 1), durationS: 36_000, heartRate });
  const reply = await sync({ workouts: [long], readings: [reading('restHr', 50), null] });
  expect(reply).toMatchObject({ workouts: 1, readings: 1, skipped: [{ index: 1 }] });
  expect(await workouts()).toMatchObject([{ avgHr: 140, isLoadEstimated: false }]);
});

test('edits and deletions in the store carry over', async () => {
  const weight = reading('weight', 80);
  await sync({ workouts: [run({ distanceM: 5000 })], readings: [weight] });
  await sync({ workouts: [run({ distanceM: 5200 })], readings: [{ ...weight, value: 70 }] });
  expect(await workouts()).toMatchObject([{ distanceM: 5200 }]);
  expect((await healthAfter(athlete)).cards.weight.value).toBe(70);

  expect((await sync({ deletions: ['run', weight.externalId, 'unknown'] })).deletions).toBe(2);
  expect(await workouts()).toEqual([]);
  expect((await healthAfter(athlete)).cards).toEqual({});
});

test('the phone can ask which of an app’s records are held', async () => {
  const weight = reading('weight', 80);
  await sync({ workouts: [run()], readings: [weight, reading('weight', 81, { origin: 'scale' })] });
  const heldOf = async (kind) => {
    const query = new URLSearchParams({
      kind,
      origin: WATCH,
      from: at('00:00', 2),
      to: at('09:00'),
    });
    return (await athlete.get(`/v1/sync/held?${query}`)).body.externalIds;
  };
  expect([await heldOf('workout'), await heldOf('weight')]).toEqual([['run'], [weight.externalId]]);
});

test('a multisport workout becomes its legs, and goes with them', async () => {
  const legs = [
    { sport: 'cycle', startAt: at('06:00'), durationS: 3600 },
    { sport: 'run', startAt: at('07:03'), durationS: 1200 },
  ];
  await sync({ workouts: [run({ sport: 'other', startAt: at('06:00'), durationS: 4980, legs })] });
  expect((await workouts()).map(({ sport }) => sport)).toEqual(['run', 'cycle']);
  await sync({ deletions: ['run'] });
  expect(await workouts()).toEqual([]);
});

test('after a change of time zone, nothing doubles or changes its day', async () => {
  const batch = { workouts: [run()], readings: [reading('steps', 9000, { at: at('23:00', 1) })] };
  await sync(batch);
  await athlete.patch('/v1/me', { timeZone: 'Asia/Tokyo' });
  await sync(batch);
  expect(await workouts()).toMatchObject([{ date: '2027-01-03' }]);
  expect((await healthAfter(athlete)).cards.steps.trend.slice(-2)).toEqual([9000, null]);
});

test.each([
  [{ utcOffsetMin: 540 }, TODAY],
  [{ timeZone: 'Asia/Tokyo' }, TODAY],
  [{ timeZone: 'Nowhere' }, '2027-01-03'],
])('a record with %j is dated %s', async (place, date) => {
  const weight = reading('weight', 70, { at: at('22:30', 1), ...place });
  await sync({ workouts: [run(place)], readings: [weight] });
  expect(await workouts()).toMatchObject([{ date }]);
  expect((await healthAfter(athlete)).cards.weight.date).toBe(date);
});

test('bad items are skipped and reported, and the rest are kept', async () => {
  const badReadings = [
    ['impossibleValue', reading('hrv', 0)],
    ['impossibleValue', reading('bpSys', 120)],
    ['impossibleTime', reading('restHr', 50, { at: '2031-01-01T00:00:00Z' })],
    ['impossibleTime', reading('restHr', 50, { at: '2016-12-31T23:59:60Z' })],
    ['impossibleTime', reading('sleep', 400, { startAt: at('08:00') })],
    ['excludedSource', reading('steps', 100, { origin: 'com.strava' })],
    ['invalid', reading('restHr', 50, { at: '2026-02-30T00:00:00Z' })],
    ['invalid', reading('restHr', 50, { externalId: 'a\u0000b' })],
    ['invalid', reading('mood', 5)],
    ['invalid', 'text'],
  ];
  const badWorkouts = [
    ['excludedSource', run({ externalId: 'a', origin: 'com.strava.stravaride' })],
    ['workoutTooLong', run({ externalId: 'b', durationS: 1e9 })],
    ['invalid', run({ externalId: 'c', startAt: 'yesterday' })],
  ];
  const reply = await sync({
    workouts: [...badWorkouts.map(([, item]) => item), run({ __defineGetter__: 'ignored' })],
    readings: [...badReadings.map(([, item]) => item), reading('spo2', 97)],
  });

  expect(reply).toMatchObject({ workouts: 1, readings: 1 });
  expect(reply.skipped.map(({ code }) => code)).toEqual(
    [...badWorkouts, ...badReadings].map(([code]) => code),
  );
  expect(reply.skipped[1]).toMatchObject({ type: 'workout', index: 1, externalId: 'b' });
  expect(reply.skipped[1].message).toContain('48 hours');
  expect(Object.keys((await healthAfter(athlete)).cards)).toEqual(['spo2']);
  expect(await workouts()).toHaveLength(1);
});

test('more than 500 items are refused whole', async () => {
  const readings = Array.from({ length: 501 }, () => reading('restHr', 50));
  expect((await sync({ readings })).error.message).toContain('at most 500');
  expect((await healthAfter(athlete)).cards).toEqual({});
});

test('a poor night is announced once, with its readings', async () => {
  const readings = sampleReadings({ until: TODAY, days: 14, poorNights: [TODAY] });
  await healthAfter(athlete, sampleReadings({ until: TODAY, days: 14 }));
  expect(poorNights).toEqual([]);

  const { cards } = await healthAfter(athlete, readings, readings, [reading('steps', 20_000)]);
  const signOf = (kind) => ({ kind, value: cards[kind].value, normal: cards[kind].normal });
  expect(poorNights).toEqual([['hrv', 'restHr', 'sleep'].map(signOf)]);
  const scope = { ...server.context, athlete };
  expect(await poorNightsBetween(scope, '2026-12-29', TODAY)).toEqual([TODAY]);
});
