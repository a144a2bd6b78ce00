// Health Connect's measurements and sleep sessions, as readings.
import { mean, sum } from '@passada/domain/numbers';

import { secondsBetween } from '../spans';
import { changedRecords, identityOf } from './records';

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
  const sleep = { kind: 'sleep', startAt: session.startTime };
  if (asleep.length) return { ...sleep, value: minutesIn(asleep), stages };
  // Some bands mark no stages, or only the time awake.
  const minutesInBed = secondsBetween(session.startTime, session.endTime) / 60;
  return { ...sleep, value: minutesInBed - minutesIn(stages) };
}

const MEASURES = {
  SleepSession: sleepOf,
  RestingHeartRate: ({ beatsPerMinute }) => ({ kind: 'restHr', value: beatsPerMinute }),
  HeartRateVariabilityRmssd: ({ heartRateVariabilityMillis }) => ({
    kind: 'hrv',
    method: 'rmssd',
    value: heartRateVariabilityMillis,
  }),
  OxygenSaturation: ({ percentage }) => ({ kind: 'spo2', value: percentage }),
  RespiratoryRate: ({ rate }) => ({ kind: 'resp', value: rate }),
  SkinTemperature: ({ deltas }) => ({
    kind: 'skinTemp',
    method: 'deviation',
    value: mean(deltas.map(({ delta }) => delta.inCelsius)),
  }),
  BloodPressure: ({ systolic, diastolic }) => ({
    kind: 'bpSys',
    value: systolic.inMillimetersOfMercury,
    value2: diastolic.inMillimetersOfMercury,
  }),
  Weight: ({ weight }) => ({ kind: 'weight', value: weight.inKilograms }),
  BodyFat: ({ percentage }) => ({ kind: 'bodyFat', value: percentage }),
  BodyTemperature: ({ temperature }) => ({ kind: 'temp', value: temperature.inCelsius }),
  Vo2Max: (record) => ({ kind: 'vo2max', value: record.vo2MillilitersPerMinuteKilogram }),
};

export const READING_TYPES = Object.keys(MEASURES);

export function readingLogOf(recordType) {
  const readingOf = (record) => ({
    ...identityOf(record, record.zoneOffset ?? record.endZoneOffset),
    at: record.time ?? record.endTime,
    ...MEASURES[recordType](record),
  });

  return {
    name: recordType,
    async *changes(cursor, since) {
      const pages = changedRecords(recordType, { cursor, since, pageSize: PAGE_SIZE });
      for await (const { records, ...page } of pages) {
        yield { ...page, readings: records.map(readingOf) };
      }
    },
  };
}
