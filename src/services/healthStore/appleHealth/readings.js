// Apple Health's measurements and sleep samples, as readings.
import {
  queryCategorySamplesWithAnchor,
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
} from '@kingstinct/react-native-healthkit';

import { secondsBetween } from '../spans';
import { changedSamples, identityOf, quantityType } from './samples';

export const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const BLOOD_PRESSURE = 'HKCorrelationTypeIdentifierBloodPressure';
const PRESSURES = ['BloodPressureSystolic', 'BloodPressureDiastolic'].map(quantityType);

const PAGE_SIZE = 500;
// 0 is time in bed, which is not sleep.
const STAGES = { 1: 'asleep', 2: 'awake', 3: 'light', 4: 'deep', 5: 'rem' };

// Without a unit, a query answers in whichever one the athlete likes to see.
const QUANTITIES = {
  RestingHeartRate: { kind: 'restHr', unit: 'count/min' },
  HeartRateVariabilitySDNN: { kind: 'hrv', method: 'sdnn', unit: 'ms' },
  HeartRateVariabilityRMSSD: { kind: 'hrv', method: 'rmssd', unit: 'ms' },
  OxygenSaturation: { kind: 'spo2', unit: '%' },
  RespiratoryRate: { kind: 'resp', unit: 'count/min' },
  AppleSleepingWristTemperature: { kind: 'skinTemp', method: 'absolute', unit: 'degC' },
  BodyMass: { kind: 'weight', unit: 'kg' },
  BodyFatPercentage: { kind: 'bodyFat', unit: '%' },
  BodyTemperature: { kind: 'temp', unit: 'degC' },
  VO2Max: { kind: 'vo2max', unit: 'ml/(kg*min)' },
};

/** `types` are those to ask permission for. `measure` gives null for a sample to leave out. */
function readingLog({ kind, types, query, list, measure }) {
  function readingOf(sample) {
    const measured = measure(sample);
    return measured
      ? { ...identityOf(sample), kind, at: sample.endDate.toISOString(), ...measured }
      : [];
  }

  return {
    name: types[0],
    kind,
    types,
    async *changes(cursor, since) {
      const pages = changedSamples(query, { list, cursor, since, limit: PAGE_SIZE });
      for await (const { samples, ...page } of pages) {
        yield { ...page, readings: samples.flatMap(readingOf) };
      }
    },
  };
}

const quantityLog = ([name, { kind, unit, ...reading }]) =>
  readingLog({
    kind,
    types: [quantityType(name)],
    query: (options) => queryQuantitySamplesWithAnchor(quantityType(name), { ...options, unit }),
    // A percentage arrives as a fraction of one.
    measure: ({ quantity }) => ({ ...reading, value: unit === '%' ? quantity * 100 : quantity }),
  });

// Each stage is a sample of its own. The server joins them into nights.
const sleepLog = readingLog({
  kind: 'sleep',
  types: [SLEEP],
  query: (options) => queryCategorySamplesWithAnchor(SLEEP, options),
  measure(sample) {
    const stage = STAGES[sample.value];
    if (!stage) return null;
    const [startAt, endAt] = [sample.startDate.toISOString(), sample.endDate.toISOString()];
    const value = stage === 'awake' ? 0 : secondsBetween(startAt, endAt) / 60;
    return { startAt, value, stages: [{ stage, startAt, endAt }] };
  },
});

// Permission is asked for the two halves: naming the pair fails the whole request.
const bloodPressureLog = readingLog({
  kind: 'bpSys',
  types: PRESSURES,
  query: (options) => queryCorrelationSamplesWithAnchor(BLOOD_PRESSURE, options),
  list: 'correlations',
  measure({ objects }) {
    const [value, value2] = PRESSURES.map(
      (type) => objects.find((half) => half.quantityType === type)?.quantity,
    );
    return { value, value2 };
  },
});

export const READING_LOGS = [
  sleepLog,
  bloodPressureLog,
  ...Object.entries(QUANTITIES).map(quantityLog),
];
