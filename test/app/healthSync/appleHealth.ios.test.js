// The Apple Health adapter: permissions, units, codes, anchors and the locked phone.
import { healthStore } from '../../../src/services/healthStore';
import { useSyncStatus } from '../../../src/stores/healthSync';
import { phone } from '../doubles/appleHealth';
import { at, connect, NOTHING, resetRig, syncAgain } from './syncRig';

jest.mock('react-native-nitro-modules', () => require('../doubles/appleHealth').nitro);

beforeEach(() => phone.reset() && resetRig());

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const typeOf = (name) => `HKQuantityTypeIdentifier${name}`;
const dateAt = (time) => new Date(at(time));

const measure = (name, quantity, unit, time = '07:10', fields = {}) =>
  phone.write(typeOf(name), { quantity, unit, start: at(time), ...fields });

const workout = (workoutActivityType, fields) =>
  phone.write('HKWorkoutTypeIdentifier', {
    id: 'workout',
    start: at('07:00'),
    end: at('08:00'),
    duration: { quantity: 3600, unit: 's' },
    workoutActivityType,
    ...fields,
  });

describe('access', () => {
  test('is asked only to read, and only for the types that this iOS has', async () => {
    phone.unavailable = ['CyclingPower', 'HeartRateVariabilityRMSSD'].map(typeOf);
    workout(13);
    expect(await healthStore.access()).toBe('refused');
    expect((await connect()).workouts).toMatchObject([{ sport: 'cycle', avgPowerW: null }]);
    expect(Object.keys(phone.request)).toEqual(['toRead']);
    expect(useSyncStatus.getState()).toMatchObject({ access: 'granted', problem: null });
  });

  test('to the old types goes on after an iOS update adds new ones, which are offered', async () => {
    phone.unavailable = ['CyclingPower', 'HeartRateVariabilityRMSSD'].map(typeOf);
    await connect();
    phone.unavailable = [];
    workout(13);
    measure('BodyMass', 70, 'kg');
    measure('HeartRateVariabilityRMSSD', 48, 'ms');
    expect(await syncAgain()).toMatchObject({
      workouts: [{ sport: 'cycle' }],
      readings: [{ kind: 'weight' }],
    });
    expect(useSyncStatus.getState()).toMatchObject({ access: 'unasked', problem: null });

    await healthStore.requestAccess();
    expect((await syncAgain()).readings).toMatchObject([{ kind: 'hrv', method: 'rmssd' }]);
    expect(useSyncStatus.getState().access).toBe('granted');
  });

  test('is unsupported on a device without Health', async () => {
    phone.hasHealth = false;
    expect(await healthStore.access()).toBe('unsupported');
  });

  test('waits, with no error, for a locked phone', async () => {
    await connect();
    measure('BodyMass', 70, 'kg');
    phone.isLocked = true;
    expect(await syncAgain()).toEqual(NOTHING);
    expect(useSyncStatus.getState().problem).toBeNull();
    phone.isLocked = false;
    expect((await syncAgain()).readings).toMatchObject([{ value: 70 }]);
  });

  test('to a type that is allowed later brings its history', async () => {
    measure('BodyMass', 70, 'kg');
    phone.refused = [typeOf('BodyMass')];
    expect(await connect()).toEqual(NOTHING);
    phone.refused = [];
    expect((await syncAgain()).readings).toMatchObject([{ kind: 'weight' }]);
  });

  test('that is taken away erases nothing', async () => {
    workout(37);
    measure('HeartRate', 150, 'count/min');
    measure('StepCount', 900, 'count');
    await connect();
    phone.refused = ['HeartRate', 'StepCount'].map(typeOf);
    expect(await syncAgain()).toEqual(NOTHING);
  });
});

describe('a workout', () => {
  test.each([true, false])('says whether it was indoors: %s', async (isIndoor) => {
    workout(37, { metadata: isIndoor ? { HKIndoorWorkout: true } : {} });
    expect((await connect()).workouts).toMatchObject([{ isIndoor }]);
  });

  test('has its totals, its pauses and the samples linked to it', async () => {
    workout(37, {
      origin: 'com.runapp',
      duration: { quantity: 3000, unit: 's' },
      totalDistance: { quantity: 9800, unit: 'meters' },
      totalEnergyBurned: { quantity: 640, unit: 'kcal' },
      metadata: { HKElevationAscended: { quantity: 85, unit: 'm' }, HKTimeZone: 'Europe/Lisbon' },
      events: [
        { type: 1, startDate: dateAt('07:20') },
        { type: 2, startDate: dateAt('07:25') },
        { type: 1, startDate: dateAt('07:55') },
      ],
    });
    const linked = { workoutId: 'workout' };
    measure('HeartRate', 130.4, 'count/min', '07:01', linked);
    measure('HeartRate', 160, 'count/min', '07:50', linked);
    measure('HeartRate', 99, 'count/min', '07:30', { origin: 'com.ring' });
    measure('RunningPower', 240, 'W', '07:10', linked);
    measure('StepCount', 8500, 'count', '07:10', linked);

    expect((await connect()).workouts).toEqual([
      {
        externalId: 'workout',
        origin: 'com.runapp',
        timeZone: 'Europe/Lisbon',
        sport: 'run',
        startAt: at('07:00'),
        durationS: 3000,
        pauses: [
          { from: 1200, to: 1500 },
          { from: 3300, to: 3600 },
        ],
        heartRate: [
          { t: 60, bpm: 130 },
          { t: 3000, bpm: 160 },
        ],
        distanceM: 9800,
        avgPowerW: 240,
        cadence: 170,
        ascentM: 85,
        calories: 640,
        isIndoor: false,
        legs: null,
      },
    ]);
  });

  test('with no linked samples takes its own app’s, and no other’s', async () => {
    workout(13);
    measure('HeartRate', 141, 'count/min');
    measure('CyclingCadence', 88, 'count/min');
    measure('CyclingPower', 300, 'W', '07:10', { origin: 'com.strava.stravaride' });
    expect((await connect()).workouts).toMatchObject([
      { heartRate: [{ t: 600, bpm: 141 }], cadence: 88, avgPowerW: null },
    ]);
  });

  test('of several sports has a leg for each, and none for a transition', async () => {
    const leg = (activityType, from, to) => ({
      activityType,
      startDate: dateAt(from),
      endDate: dateAt(to),
      duration: (dateAt(to) - dateAt(from)) / 1000,
    });
    const legs = [leg(37, '07:00', '07:20'), leg(83, '07:20', '07:23'), leg(13, '07:23', '08:00')];
    workout(82, { activities: legs });
    measure('DistanceWalkingRunning', 4000, 'm', '07:10');
    measure('DistanceCycling', 18_000, 'm', '07:30');
    measure('HeartRate', 150, 'count/min', '07:24');

    expect((await connect()).workouts[0].legs).toMatchObject([
      { sport: 'run', durationS: 1200, distanceM: 4000, heartRate: [] },
      { sport: 'cycle', durationS: 2220, distanceM: 18_000, heartRate: [{ t: 60, bpm: 150 }] },
    ]);
  });

  test.each([
    [52, 'walk'],
    [24, 'walk'],
    [50, 'strength'],
    [20, 'strength'],
    [46, 'other'],
  ])('of activity type %i is a %s', async (code, sport) => {
    workout(code);
    expect((await connect()).workouts).toMatchObject([{ sport }]);
  });
});

describe('readings', () => {
  test.each([
    ['RestingHeartRate', 52, 'count/min', { kind: 'restHr', value: 52 }],
    ['HeartRateVariabilitySDNN', 48, 'ms', { kind: 'hrv', method: 'sdnn', value: 48 }],
    ['HeartRateVariabilityRMSSD', 61, 'ms', { kind: 'hrv', method: 'rmssd', value: 61 }],
    ['OxygenSaturation', 0.97, '%', { kind: 'spo2', value: 97 }],
    ['RespiratoryRate', 14.2, 'count/min', { kind: 'resp', value: 14.2 }],
    ['AppleSleepingWristTemperature', 35.1, 'degC', { kind: 'skinTemp', method: 'absolute' }],
    ['BodyFatPercentage', 0.18, '%', { kind: 'bodyFat', value: 18 }],
    ['BodyTemperature', 36.6, 'degC', { kind: 'temp', value: 36.6 }],
    ['VO2Max', 48, 'ml/(kg*min)', { kind: 'vo2max', value: 48 }],
  ])('come from %s in metric units', async (name, quantity, unit, reading) => {
    measure(name, quantity, unit);
    expect((await connect()).readings).toMatchObject([{ ...reading, at: at('07:10') }]);
  });

  test('pair the halves of a blood pressure, in either order', async () => {
    phone.write('HKCorrelationTypeIdentifierBloodPressure', {
      start: at('07:00'),
      objects: [
        { quantityType: typeOf('BloodPressureDiastolic'), quantity: 112, unit: 'mmHg' },
        { quantityType: typeOf('BloodPressureSystolic'), quantity: 185, unit: 'mmHg' },
      ],
    });
    expect((await connect()).readings).toMatchObject([{ kind: 'bpSys', value: 185, value2: 112 }]);
  });

  test('leave out time in bed, and count no sleep while awake', async () => {
    for (const value of [0, 1, 2, 3, 4, 5]) {
      phone.write(SLEEP, { value, start: at(`0${value}:00`), end: at(`0${value + 1}:00`) });
    }
    const { readings } = await connect();
    expect(readings.map(({ stages, value }) => `${stages[0].stage} ${value}`).join()).toBe(
      'asleep 60,awake 0,light 60,deep 60,rem 60',
    );
  });

  test('keep each device’s day totals apart, and add resting to active energy', async () => {
    measure('StepCount', 6100, 'count', '08:00', { origin: 'com.phone' });
    measure('StepCount', 6400, 'count');
    measure('ActiveEnergyBurned', 600, 'kcal');
    measure('BasalEnergyBurned', 1500, 'kcal');
    measure('DietaryEnergyConsumed', 720, 'kcal');
    measure('DietaryWater', 500, 'mL');
    expect((await connect()).readings).toMatchObject([
      { kind: 'steps', origin: 'com.phone', value: 6100, at: at('00:00') },
      { kind: 'steps', origin: 'com.watch', value: 6400 },
      { kind: 'caloriesOut', value: 2100 },
      { kind: 'food', value: 720 },
      { kind: 'water', value: 500 },
    ]);
  });
});

test('anchors bring every page once, then only changes and deletions', async () => {
  for (let n = 0; n < 1200; n += 1) measure('RespiratoryRate', 14, 'count/min');
  workout(37);
  expect((await connect()).readings).toHaveLength(1200);
  expect(await syncAgain()).toEqual(NOTHING);

  phone.erase('workout');
  measure('RespiratoryRate', 15, 'count/min');
  expect(await syncAgain()).toMatchObject({ readings: [{ value: 15 }], deletions: ['workout'] });
});

test('a new night wakes the app, until watching stops', async () => {
  const listener = jest.fn();
  const stop = await healthStore.watch(listener);
  expect(phone.wakingTypes).toContain(SLEEP);
  phone.observers.get(SLEEP)({ typeIdentifier: SLEEP });
  expect(listener).toHaveBeenCalledTimes(1);

  await stop();
  expect([...phone.wakingTypes, ...phone.observers]).toEqual([]);
});
