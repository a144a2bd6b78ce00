// What a sync sends and when its cursors move. The logic is the same on both platforms.
import { addDays } from '@passada/domain/calendar';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { ApiError } from '../../../src/services/api';
import { phoneTimeZone } from '../../../src/services/locale';
import { currentLink, useSyncStatus } from '../../../src/stores/healthSync';
import { energy, length, phone } from '../doubles/healthConnect';
import {
  at,
  connect,
  healthSync,
  NOTHING,
  resetRig,
  rig,
  signIn,
  syncAgain,
  TODAY,
} from './syncRig';

jest.mock('react-native-health-connect', () => require('../doubles/healthConnect').library);
jest.mock('../../../src/services/locale', () => ({
  phoneLanguage: () => 'en',
  phoneUnits: () => 'metric',
  phoneTimeZone: jest.fn(),
}));

beforeEach(() => {
  phone.reset();
  phoneTimeZone.mockReturnValue('America/Sao_Paulo');
  return resetRig();
});

const morningOf = (date) => ({ startTime: at('07:00', date), endTime: at('08:00', date) });
const run = (date, fields) =>
  phone.write('ExerciseSession', { ...morningOf(date), exerciseType: 56, segments: [], ...fields });
const sleep = (date, id) => phone.write('SleepSession', { ...morningOf(date), id, stages: [] });
const pulse = (date) =>
  phone.write('HeartRate', {
    ...morningOf(date),
    samples: [{ time: at('07:30', date), beatsPerMinute: 150 }],
  });
const walk = (count, date) => phone.write('Steps', { ...morningOf(date), count });
const weigh = (inKilograms, id) =>
  phone.write('Weight', { id, time: at('06:00'), weight: { inKilograms } });
const valuesIn = ({ readings }) => readings.map(({ value }) => value);
const problem = () => useSyncStatus.getState().problem;

test('a sync with nothing new uploads nothing', async () => {
  run();
  pulse();
  walk(6400);
  weigh(70);
  expect(await connect()).toMatchObject({ workouts: [{}], readings: [{}, {}] });

  rig.cache.refresh.mockClear();
  await syncAgain();
  expect(rig.api.post).not.toHaveBeenCalled();
  expect(rig.cache.refresh).not.toHaveBeenCalled();
});

test('the first import covers 26 weeks of workouts and 90 days of readings, and shows its progress', async () => {
  for (let daysAgo = 0; daysAgo < 200; daysAgo += 1) {
    run(addDays(TODAY, -daysAgo));
    sleep(addDays(TODAY, -daysAgo));
  }
  const seen = new Set();
  const stop = useSyncStatus.subscribe(({ workouts }) => seen.add(workouts));

  const { workouts, readings } = await connect();
  stop();
  expect([workouts.length, readings.length]).toEqual([182, 90]);
  expect([...seen].slice(0, 4)).toEqual([0, 10, 20, 30]);
  expect(useSyncStatus.getState().progress).toBe(1);
  expect(currentLink().lastSyncAt).toBe(at('20:00'));
});

test('edits and deletions carry over, those of a day’s food too', async () => {
  weigh(80, 'mistyped');
  weigh(99, 'a guest');
  phone.write('Nutrition', { ...morningOf(), id: 'breakfast', energy: energy(400) });
  phone.write('Nutrition', { ...morningOf(addDays(TODAY, -1)), energy: energy(2100) });
  await connect();

  weigh(70, 'mistyped');
  phone.erase('a guest');
  phone.erase('breakfast');
  expect(await syncAgain()).toMatchObject({
    readings: [{ externalId: 'mistyped', value: 70 }],
    deletions: ['a guest', `Nutrition:${TODAY}:com.watch`],
  });
});

test('a workout is sent again when its figures arrive after it', async () => {
  run();
  await connect();
  pulse();
  phone.write('Distance', { ...morningOf(), distance: length(9800) });
  expect((await syncAgain()).workouts).toMatchObject([{ distanceM: 9800, heartRate: [{}] }]);
  expect(await syncAgain()).toEqual(NOTHING);
});

test('cursors wait for the server', async () => {
  await connect();
  run();
  weigh(70);
  walk(6400);
  rig.api.post.mockRejectedValue(new ApiError({ code: 'unreachable' }));
  await syncAgain();
  expect(problem()).toBe('server');

  rig.api.post.mockImplementation(rig.accept);
  expect(await syncAgain()).toMatchObject({ workouts: [{}], readings: [{}, {}] });
  expect(problem()).toBeNull();
});

test('an import that was cut short carries on from its last page', async () => {
  for (let daysAgo = 10; daysAgo < 40; daysAgo += 1) run(addDays(TODAY, -daysAgo));
  rig.api.post.mockRejectedValue(new ApiError({ code: 'unreachable' }));
  rig.api.post.mockImplementationOnce(rig.accept).mockImplementationOnce(rig.accept);
  const stored = (await connect()).workouts.slice(0, 20);
  expect(currentLink().lastSyncAt).toBeNull();

  rig.api.post.mockImplementation(rig.accept);
  const { workouts } = await syncAgain();
  expect(workouts).toHaveLength(11);
  expect(new Set([...stored, ...workouts].map(({ externalId }) => externalId)).size).toBe(30);
});

test('a type that fails holds up no other, and is read the next time', async () => {
  await connect();
  weigh(70);
  walk(6400);
  phone.failing = ['Weight'];
  expect(valuesIn(await syncAgain())).toEqual([6400]);
  expect(problem()).toBe('store');
  expect(currentLink().stopped.failed).toEqual(['weight']);
  phone.failing = [];
  expect(valuesIn(await syncAgain())).toEqual([70]);
  expect(currentLink().stopped.failed).toEqual([]);
});

test('a type that is refused later erases nothing', async () => {
  run();
  pulse();
  walk(6400);
  await connect();
  phone.granted.delete('HeartRate');
  phone.granted.delete('Steps');
  expect(await syncAgain()).toEqual(NOTHING);
});

test('a treadmill run is indoors, and active calories say what they are', async () => {
  run(addDays(TODAY, -1));
  run(TODAY, { exerciseType: 57 });
  phone.write('ActiveCaloriesBurned', { ...morningOf(), energy: energy(600) });
  expect(await connect()).toMatchObject({
    workouts: [{ isIndoor: false }, { sport: 'run', isIndoor: true }],
    readings: [{ kind: 'caloriesOut', method: 'active' }],
  });
});

describe('after the change log has expired', () => {
  const day = (daysAgo) => addDays(TODAY, -daysAgo);

  /** The server holds a run and a night of each of those days, and this phone only some. */
  async function connectWith({ held, onPhone }) {
    for (const daysAgo of onPhone) {
      run(day(daysAgo), { id: `workout-${daysAgo}` });
      sleep(day(daysAgo), `sleep-${daysAgo}`);
    }
    await connect();
    rig.api.get.mockImplementation(async (_, { kind, from, to }) => ({
      externalIds: held
        .filter((daysAgo) => at('08:00', day(daysAgo)) >= from && at('08:00', day(daysAgo)) <= to)
        .map((daysAgo) => `${kind}-${daysAgo}`),
    }));
    phone.tokenEra += 1;
  }

  test('records that were deleted meanwhile are found, even if the first try fails', async () => {
    await connectWith({ held: [60, 40, 20, 5], onPhone: [60, 40, 20, 5] });
    phone.erase('workout-40');
    phone.erase('sleep-20');
    rig.api.get.mockRejectedValueOnce(new ApiError({ code: 'unreachable' }));
    expect((await syncAgain()).deletions).toEqual([]);
    expect((await syncAgain()).deletions).toEqual(['workout-40', 'sleep-20']);
    expect(await syncAgain()).toEqual(NOTHING);
  });

  test('what an earlier or later phone sent is left alone', async () => {
    await connectWith({ held: [80, 60, 40, 20], onPhone: [60, 40] });
    expect(await syncAgain()).toMatchObject({ workouts: [{}, {}], deletions: [] });
  });
});

test('old workouts gain their heart rate once it is allowed', async () => {
  run(addDays(TODAY, -20));
  pulse(addDays(TODAY, -20));
  phone.allows = (type) => type !== 'HeartRate';
  expect((await connect()).workouts).toMatchObject([{ heartRate: [] }]);
  phone.granted.add('HeartRate');
  expect((await syncAgain()).workouts).toMatchObject([{ heartRate: [{ bpm: 150 }] }]);
});

test('in another time zone, days that are over keep their totals', async () => {
  walk(9000, addDays(TODAY, -1));
  walk(1000);
  await connect();
  phoneTimeZone.mockReturnValue('Asia/Tokyo');
  walk(700, addDays(TODAY, -1));
  walk(500);
  expect(await syncAgain()).toMatchObject({ readings: [{ value: 1500 }], deletions: [] });
  expect(await syncAgain()).toEqual(NOTHING);
});

test('skipped records are reported, and not sent again', async () => {
  weigh(0);
  const skipped = [{ code: 'impossibleValue' }, { code: 'impossibleValue' }];
  rig.api.post.mockResolvedValue({ workouts: 0, readings: 0, deletions: 0, skipped });
  await connect();
  expect(await syncAgain()).toEqual(NOTHING);
  expect(currentLink().skipped).toEqual({ count: 2, codes: ['impossibleValue'] });
});

test('coming back to the app syncs', async () => {
  await connect();
  weigh(70);
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await waitFor(() => expect(rig.cache.refresh).toHaveBeenCalled());
});

test('nothing is read after a refusal or after disconnecting', async () => {
  phone.allows = () => false;
  expect(await healthSync.connect()).toBe(false);
  expect(currentLink()).toBeNull();

  phone.allows = () => true;
  await connect();
  healthSync.disconnect();
  weigh(70);
  expect(await syncAgain()).toEqual(NOTHING);
});

describe('on a shared phone', () => {
  test('each athlete connects for themselves, and has their own cursors', async () => {
    weigh(70);
    await connect();
    signIn('bia');
    expect(await syncAgain()).toEqual(NOTHING);
    expect(valuesIn(await connect())).toEqual([70]);
  });

  test('a sync stops when another athlete signs in', async () => {
    weigh(70);
    walk(6400);
    rig.api.post.mockImplementation((...request) => {
      signIn('bia');
      return rig.accept(...request);
    });
    expect(valuesIn(await connect())).toEqual([70]);
    expect(rig.api.post.mock.calls[0][2].token).toBe('for-ana');
  });
});
