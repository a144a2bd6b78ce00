import { addDays, datesFrom } from '@passada/domain/calendar';
import { formatFor } from '@passada/domain/format';
import { bandOf } from '@passada/domain/health/bloodPressure';
import { normalOn, poorNightSigns } from '@passada/domain/health/cards';
import { formatReading } from '@passada/domain/health/format';
import { sourceName } from '@passada/domain/health/origins';
import { textFor } from '@passada/domain/text';

const TODAY = '2027-01-04';

describe('blood pressure', () => {
  test.each([
    [120, 80, 'optimal', 'normal'],
    [130, 85, 'normal', 'borderline'],
    [140, 90, 'borderline', 'stage1'],
    [160, 100, 'stage1', 'stage2'],
    [180, 110, 'stage2', 'stage3'],
  ])('systolic %i or diastolic %i turns %s into %s', (systolic, diastolic, below, from) => {
    expect([bandOf(systolic - 1, 60), bandOf(systolic, 60)]).toEqual([below, from]);
    expect([bandOf(115, diastolic - 1), bandOf(115, diastolic)]).toEqual([below, from]);
  });

  test.each([
    [185, 85],
    [150, 112],
    [179.6, 70],
  ])('%d/%d is stage 3', (systolic, diastolic) => {
    expect(bandOf(systolic, diastolic)).toBe('stage3');
  });
});

describe('the normal', () => {
  const seriesFrom = (first, values) =>
    datesFrom(first, values.length).map((date, at) => ({ date, value: values[at], value2: null }));

  test('is the median of the 28 days that end today', () => {
    const series = seriesFrom(addDays(TODAY, -29), [99, 99, 50, 51, 52, 53, 54, 55, 90]);
    expect(normalOn(series, TODAY)).toEqual({ normal: 53, normal2: null, needed: 0 });
  });

  test('needs seven days', () => {
    const series = seriesFrom(addDays(TODAY, -28), [50, 51, 52, 53, 54, 55, 56]);
    expect(normalOn(series, TODAY)).toMatchObject({ normal: null, needed: 1 });
  });
});

describe('a poor night', () => {
  const NORMALS = { hrv: 58, restHr: 52, sleep: 450 };
  function signsOf(values, changes) {
    const cards = Object.entries(values).map(([kind, value]) => [
      kind,
      { kind, value, normal: NORMALS[kind], date: TODAY, ...changes },
    ]);
    return poorNightSigns(Object.fromEntries(cards), TODAY).map(({ kind }) => kind);
  }

  test.each([
    [{ hrv: 46.4, restHr: 57, sleep: 361 }, ['hrv', 'restHr']],
    [{ hrv: 46.5, restHr: 57, sleep: 360 }, ['restHr', 'sleep']],
    [{ hrv: 46.4, restHr: 56.9, sleep: 360 }, ['hrv', 'sleep']],
    [{ hrv: 58, restHr: 52, sleep: 200 }, []],
  ])('takes two signs: %j gives %j', (values, signs) => {
    expect(signsOf(values)).toEqual(signs);
  });

  test('is never judged from an older night, or without a normal', () => {
    const poor = { hrv: 30, restHr: 70, sleep: 200 };
    expect(signsOf(poor, { date: '2027-01-03' })).toEqual([]);
    expect(signsOf(poor, { normal: null })).toEqual([]);
  });
});

test.each([
  [{ kind: 'sleep', value: 430 }, '7 h 10 min', '7 h 10 min'],
  [{ kind: 'bpSys', value: 185, value2: 112 }, '185/112 mmHg', '185/112 mmHg'],
  [{ kind: 'steps', value: 6400 }, '6,400', '6.400'],
  [{ kind: 'bodyFat', value: 18.26 }, '18.3%', '18,3%'],
  [{ kind: 'skinTemp', method: 'absolute', value: 35 }, '35.0 °C', '95,0 °F'],
  [{ kind: 'skinTemp', method: 'deviation', value: 0.5 }, '+0.5 °C', '+0,9 °F'],
  [{ kind: 'skinTemp', method: 'deviation', value: 0.01 }, '0.0 °C', '0,0 °F'],
])('%j reads as %s, and as %s in Portuguese with imperial units', (reading, metric, imperial) => {
  expect(formatReading(reading, formatFor({ language: 'en', units: 'metric' }))).toBe(metric);
  expect(formatReading(reading, formatFor({ language: 'pt', units: 'imperial' }))).toBe(imperial);
});

test('an app is called by its name, and never by its id', () => {
  const nameOf = (origin) => sourceName({ source: 'healthStore', origin }, textFor('en'));
  expect(nameOf('com.fitbit.FitbitMobile')).toBe('Fitbit');
  expect(nameOf('org.example.cuff')).toBe('Health store');
  expect(nameOf(null)).toBe('Health store');
});
