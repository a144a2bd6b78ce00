// The Health Connect adapter: permissions, units, codes and paging.
import { addDays } from '@passada/domain/calendar';

import appConfig from '../../../app.config';
import { healthStore } from '../../../src/services/healthStore';
import { energy, length, phone } from '../doubles/healthConnect';
import { at, connect, resetRig, syncAgain, TODAY } from './syncRig';

jest.mock('react-native-health-connect', () => require('../doubles/healthConnect').library);
// The config is read only for its permissions, and its plugins need Node's own loader.
jest.mock('../../../plugins/withPrivacyPolicy', () => ({}));

beforeEach(() => phone.reset() && resetRig());

const span = (from, to, date) => ({ startTime: at(from, date), endTime: at(to, date) });
const session = (exerciseType, fields) =>
  phone.write('ExerciseSession', {
    ...span('07:00', '08:00'),
    exerciseType,
    segments: [],
    ...fields,
  });

describe('access', () => {
  test.each([
    [1, 'unsupported'],
    [2, 'missing'],
    [3, 'refused'],
  ])('with SDK status %i and no permission is %s', async (sdkStatus, access) => {
    phone.sdkStatus = sdkStatus;
    expect(await healthStore.access()).toBe(access);
  });

  test('is asked only to read, history and background included', async () => {
    await healthStore.requestAccess();
    expect(new Set(phone.asked.map(({ accessType }) => accessType))).toEqual(new Set(['read']));
    expect(phone.granted).toContain('ReadHealthDataHistory');
    expect(phone.granted).toContain('BackgroundAccessPermission');
    expect(await healthStore.access()).toBe('granted');
  });

  test('is asked for exactly what the manifest lists, since Android offers nothing else', async () => {
    const irregular = {
      ExerciseSession: 'Exercise',
      CyclingPedalingCadence: 'Exercise',
      StepsCadence: 'Steps',
      SleepSession: 'Sleep',
      HeartRateVariabilityRmssd: 'HeartRateVariability',
      ReadHealthDataHistory: 'HealthDataHistory',
      BackgroundAccessPermission: 'HealthDataInBackground',
    };
    await healthStore.requestAccess();
    const asked = phone.asked
      .map(({ recordType }) => (irregular[recordType] ?? recordType).replace(/[A-Z]/g, '_$&'))
      .map((name) => `android.permission.health.READ${name.toUpperCase()}`);
    const listed = appConfig.android.permissions.filter((name) => name.includes('.health.'));
    expect(new Set(asked)).toEqual(new Set(listed));
  });

  test('is whole on a phone too old for skin temperature, and partial without weight', async () => {
    phone.allows = (type) => type !== 'SkinTemperature';
    await healthStore.requestAccess();
    expect(await healthStore.access()).toBe('granted');
    phone.granted.delete('Weight');
    expect(await healthStore.access()).toBe('partial');
  });
});

describe('a workout', () => {
  test('takes its figures from its own app, and leaves pauses out of its time', async () => {
    const during = span('07:00', '08:00');
    const beat = (time, beatsPerMinute) => ({ time: at(time), beatsPerMinute });
    session(56, {
      id: 'run',
      startZoneOffset: { id: '-03:00', totalSeconds: -10_800 },
      segments: [
        { ...span('07:20', '07:25'), segmentType: 39 },
        { ...span('07:25', '08:00'), segmentType: 46 },
      ],
    });
    const samples = [beat('06:55', 70), beat('07:01', 130), beat('07:59', 160), beat('08:02', 90)];
    phone.write('HeartRate', { ...span('06:50', '08:05'), samples });
    phone.write('Distance', { ...during, distance: length(9800) });
    phone.write('Distance', { ...during, distance: length(9100), origin: 'com.phone' });
    phone.write('Power', { ...during, samples: [{ power: { inWatts: 240 } }] });
    phone.write('StepsCadence', { ...during, samples: [{ rate: 168 }, { rate: 172 }] });
    phone.write('ElevationGained', { ...during, elevation: length(85) });
    phone.write('ActiveCaloriesBurned', { ...during, energy: energy(640) });

    expect((await connect()).workouts).toEqual([
      {
        isIndoor: false,
        externalId: 'run',
        origin: 'com.watch',
        utcOffsetMin: -180,
        sport: 'run',
        startAt: at('07:00'),
        durationS: 3300,
        pauses: [{ from: 1200, to: 1500 }],
        heartRate: [
          { t: 60, bpm: 130 },
          { t: 3540, bpm: 160 },
        ],
        distanceM: 9800,
        avgPowerW: 240,
        cadence: 170,
        ascentM: 85,
        calories: 640,
      },
    ]);
  });

  test('has no figure, neither 0 nor an estimate, where nothing was written', async () => {
    session(8);
    const samples = [{ revolutionsPerMinute: 88 }];
    phone.write('CyclingPedalingCadence', { ...span('07:00', '08:00'), samples });
    expect((await connect()).workouts).toMatchObject([
      { cadence: 88, distanceM: null, avgPowerW: null, calories: null, heartRate: [] },
    ]);
  });

  test.each([
    [57, 'run'],
    [79, 'walk'],
    [37, 'walk'],
    [9, 'cycle'],
    [70, 'strength'],
    [74, 'other'],
  ])('of exercise type %i is a %s', async (code, sport) => {
    session(code);
    expect((await connect()).workouts).toMatchObject([{ sport }]);
  });
});

describe('readings', () => {
  const mmHg = (inMillimetersOfMercury) => ({ inMillimetersOfMercury });

  test.each([
    ['RestingHeartRate', { beatsPerMinute: 52 }, { kind: 'restHr', value: 52 }],
    [
      'HeartRateVariabilityRmssd',
      { heartRateVariabilityMillis: 61 },
      { value: 61, method: 'rmssd' },
    ],
    ['OxygenSaturation', { percentage: 97 }, { kind: 'spo2', value: 97 }],
    ['RespiratoryRate', { rate: 14.2 }, { kind: 'resp', value: 14.2 }],
    ['BloodPressure', { systolic: mmHg(185), diastolic: mmHg(112) }, { value: 185, value2: 112 }],
    ['Weight', { weight: { inKilograms: 70, inGrams: 70_000 } }, { kind: 'weight', value: 70 }],
    ['BodyFat', { percentage: 18 }, { kind: 'bodyFat', value: 18 }],
    ['BodyTemperature', { temperature: { inCelsius: 36.6 } }, { kind: 'temp', value: 36.6 }],
    ['Vo2Max', { vo2MillilitersPerMinuteKilogram: 48 }, { kind: 'vo2max', value: 48 }],
  ])('come from %s in metric units', async (recordType, fields, reading) => {
    phone.write(recordType, { time: at('06:30'), zoneOffset: null, ...fields });
    expect((await connect()).readings).toMatchObject([{ ...reading, at: at('06:30') }]);
  });

  test('give skin temperature as its mean deviation', async () => {
    const deltas = [-0.25, -0.75].map((inCelsius) => ({ delta: { inCelsius } }));
    phone.write('SkinTemperature', { ...span('00:00', '06:00'), baseline: null, deltas });
    expect((await connect()).readings).toMatchObject([
      { kind: 'skinTemp', method: 'deviation', value: -0.5, at: at('06:00') },
    ]);
  });

  test('count only the stages that are sleep, and all of a session without stages', async () => {
    const stages = [7, 4, 5, 1, 6, 2, 3].map((stage, hour) => ({
      ...span(`0${hour}:00`, `0${hour + 1}:00`),
      stage,
    }));
    phone.write('SleepSession', { ...span('00:00', '07:00'), stages });
    phone.write('SleepSession', { ...span('14:00', '14:40'), stages: [] });

    const [night, nap] = (await connect()).readings;
    expect(night).toMatchObject({ value: 240, startAt: at('00:00'), at: at('07:00') });
    expect(night.stages.map(({ stage }) => stage).join()).toBe(
      'awake,light,deep,awake,rem,asleep,awake',
    );
    expect(nap).toMatchObject({ kind: 'sleep', value: 40 });
  });

  test('keep each app’s day totals apart, and leave out days with no records', async () => {
    const yesterday = addDays(TODAY, -1);
    phone.write('Steps', { ...span('08:00', '09:00'), count: 6100, origin: 'com.phone' });
    phone.write('Steps', { ...span('08:00', '09:00'), count: 4000 });
    phone.write('Steps', { ...span('12:00', '13:00'), count: 2400 });
    phone.write('TotalCaloriesBurned', {
      ...span('00:00', '23:59', yesterday),
      energy: energy(2300),
    });
    phone.write('Nutrition', { ...span('12:00', '12:30'), energy: energy(720) });
    phone.write('Hydration', { ...span('12:00', '12:30'), volume: { inMilliliters: 500 } });

    expect((await connect()).readings).toMatchObject([
      { kind: 'steps', origin: 'com.phone', value: 6100, at: at('00:00') },
      { kind: 'steps', origin: 'com.watch', value: 6400 },
      { kind: 'caloriesOut', value: 2300, at: at('00:00', yesterday) },
      { kind: 'food', value: 720 },
      { kind: 'water', value: 500 },
    ]);
  });
});

describe('paging', () => {
  function breathe(count) {
    for (let n = 0; n < count; n += 1)
      phone.write('RespiratoryRate', { time: at('03:00'), rate: 14 });
  }

  test('reaches the end of the history, and of the changes', async () => {
    breathe(2300);
    expect((await connect()).readings).toHaveLength(2300);
    breathe(250);
    expect((await syncAgain()).readings).toHaveLength(250);
  });

  test('starts over when the changes token has expired', async () => {
    await connect();
    breathe(3);
    phone.tokenEra += 1;
    expect((await syncAgain()).readings).toHaveLength(3);
    expect((await syncAgain()).readings).toHaveLength(0);
  });

  test('keeps a record that was deleted and written again under its id', async () => {
    const weigh = (inKilograms) =>
      phone.write('Weight', { id: 'w', time: at('07:00'), weight: { inKilograms } });
    weigh(80);
    await connect();
    phone.erase('w');
    weigh(70);
    expect(await syncAgain()).toMatchObject({ readings: [{ value: 70 }], deletions: [] });
  });
});
