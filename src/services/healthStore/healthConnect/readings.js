// Health Connect's measurements and sleep sessions, as readings.
import { mean, sum } from '@passada/domain/numbers';

import { secondsBetween } from '../spans';
import { changedRecords, endOf, identityOf } from './records';

const PAGE_SIZE = 1000;
// 3 is out of bed and 7 awake in bed. 0 is unknown, and is left out.
const STAGES = { 1: 'awake', 2: 'asleep', 3: 'awake', 4: 'light', 5: 'deep', 6: 'rem', 7: 'awake' };

const minutesIn = (spans) =>
  sum(spans, ({ startAt, endAt }) => secondsBetween(startAt, endAt)) / 60;

function sleepOf(session) {
  const stages = session.stages
    .filter(({ stage }) => STAGES[stage])
    .map((span) => ({ stage: STAGES[span.stage], startAt: span.startTime, endAt: span.endTime }));
  const asleep = stages.filter(({ stage }) => stage !== 'awake');
  const sleep = { startAt: session.startTime };
  if (asleep.length) return { ...sleep, value: minutesIn(asleep), stages };
  // Some bands mark no stages, or only the time awake.
  const minutesInBed = secondsBetween(session.startTime, session.endTime) / 60;
  return { ...sleep, value: minutesInBed - minutesIn(stages) };
}

const valueIn = (field) => (record) => ({ value: record[field] });

const TYPES = {
  SleepSession: { kind: 'sleep', measure: sleepOf },
  RestingHeartRate: { kind: 'restHr', measure: valueIn('beatsPerMinute') },
  HeartRateVariabilityRmssd: {
    kind: 'hrv',
    measure: (record) => ({ method: 'rmssd', value: record.heartRateVariabilityMillis }),
  },
  OxygenSaturation: { kind: 'spo2', measure: valueIn('percentage') },
  RespiratoryRate: { kind: 'resp', measure: valueIn('rate') },
  SkinTemperature: {
    kind: 'skinTemp',
    measure: ({ deltas }) => ({
      method: 'deviation',
      value: mean(deltas.map(({ delta }) => delta.inCelsius)),
    }),
  },
  BloodPressure: {
    kind: 'bpSys',
    measure: ({ systolic, diastolic }) => ({
      value: systolic.inMillimetersOfMercury,
      value2: diastolic.inMillimetersOfMercury,
    }),
  },
  Weight: { kind: 'weight', measure: ({ weight }) => ({ value: weight.inKilograms }) },
  BodyFat: { kind: 'bodyFat', measure: valueIn('percentage') },
  BodyTemperature: { kind: 'temp', measure: (record) => ({ value: record.temperature.inCelsius }) },
  Vo2Max: { kind: 'vo2max', measure: valueIn('vo2MillilitersPerMinuteKilogram') },
};

export const READING_TYPES = Object.keys(TYPES);

export function readingLogOf(recordType) {
  const { kind, measure } = TYPES[recordType];
  const readingOf = (record) => ({
    ...identityOf(record, record.zoneOffset ?? record.endZoneOffset),
    kind,
    at: endOf(record),
    ...measure(record),
  });

  return {
    name: recordType,
    kind,
    async *changes(cursor, since, findDeleted) {
      const pages = changedRecords(recordType, { cursor, since, findDeleted, pageSize: PAGE_SIZE });
      for await (const { records, ...page } of pages) {
        yield { ...page, readings: records.map(readingOf) };
      }
    },
  };
}
