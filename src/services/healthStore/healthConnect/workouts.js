// Health Connect's exercise sessions, with the figures that their app wrote beside them.
import { HOUR_MS } from '@passada/domain/calendar';
import { sum } from '@passada/domain/numbers';
import { aggregateRecord, ExerciseSegmentType, ExerciseType } from 'react-native-health-connect';

import { heartRateDuring, secondsBetween } from '../spans';
import { after, allRecords, between, changedRecords, identityOf } from './records';

const PAGE_SIZE = 10;

const SPORTS = {
  [ExerciseType.RUNNING]: 'run',
  [ExerciseType.RUNNING_TREADMILL]: 'run',
  [ExerciseType.WALKING]: 'walk',
  [ExerciseType.HIKING]: 'walk',
  [ExerciseType.BIKING]: 'cycle',
  [ExerciseType.BIKING_STATIONARY]: 'cycle',
  [ExerciseType.STRENGTH_TRAINING]: 'strength',
  [ExerciseType.WEIGHTLIFTING]: 'strength',
  [ExerciseType.CALISTHENICS]: 'strength',
};

const INDOORS = [ExerciseType.RUNNING_TREADMILL, ExerciseType.BIKING_STATIONARY];

const FIGURES = {
  Distance: (result) => result.DISTANCE.inMeters,
  Power: (result) => result.POWER_AVG.inWatts,
  CyclingPedalingCadence: (result) => result.RPM_AVG,
  StepsCadence: (result) => result.RATE_AVG,
  ElevationGained: (result) => result.ELEVATION_GAINED_TOTAL.inMeters,
  ActiveCaloriesBurned: (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
  TotalCaloriesBurned: (result) => result.ENERGY_TOTAL.inKilocalories,
};

export const WORKOUT_TYPES = ['ExerciseSession', 'HeartRate', ...Object.keys(FIGURES)];

async function figureOf({ startTime, endTime, metadata }, recordType) {
  const result = await aggregateRecord({
    recordType,
    timeRangeFilter: between(startTime, endTime),
    dataOriginFilter: [metadata.dataOrigin],
  });
  // With no records behind it, a figure is 0 or an estimate.
  return result.dataOrigins.length ? FIGURES[recordType](result) : null;
}

async function heartRateOf({ startTime, endTime, metadata }) {
  const series = await allRecords('HeartRate', {
    // A series that holds the session's first minutes may have begun before it.
    timeRangeFilter: between(Date.parse(startTime) - HOUR_MS, endTime),
    dataOriginFilter: [metadata.dataOrigin],
  });
  const beats = series
    .flatMap(({ samples }) => samples)
    .map(({ time, beatsPerMinute }) => ({ at: time, bpm: beatsPerMinute }));
  return heartRateDuring(beats, startTime, endTime);
}

async function workoutOf(session, isGranted) {
  const figure = (recordType) => (isGranted(recordType) ? figureOf(session, recordType) : null);
  const secondsAt = (time) => secondsBetween(session.startTime, time);
  const sport = SPORTS[session.exerciseType] ?? 'other';
  const pauses = session.segments
    .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
    .map(({ startTime, endTime }) => ({ from: secondsAt(startTime), to: secondsAt(endTime) }));

  return {
    ...identityOf(session, session.startZoneOffset),
    sport,
    isIndoor: INDOORS.includes(session.exerciseType),
    startAt: session.startTime,
    durationS: secondsAt(session.endTime) - sum(pauses, ({ from, to }) => to - from),
    pauses,
    heartRate: isGranted('HeartRate') ? await heartRateOf(session) : [],
    distanceM: await figure('Distance'),
    avgPowerW: await figure('Power'),
    cadence: await figure(sport === 'cycle' ? 'CyclingPedalingCadence' : 'StepsCadence'),
    ascentM: await figure('ElevationGained'),
    calories: (await figure('ActiveCaloriesBurned')) ?? (await figure('TotalCaloriesBurned')),
  };
}

export function workoutLogFor(isGranted) {
  const workoutsOf = (sessions) =>
    Promise.all(sessions.map((session) => workoutOf(session, isGranted)));

  return {
    name: 'ExerciseSession',
    async *changes(cursor, since, findDeleted) {
      const options = { cursor, since, findDeleted, pageSize: PAGE_SIZE };
      const pages = changedRecords('ExerciseSession', options);
      for await (const { records, ...page } of pages) {
        yield { ...page, workouts: await workoutsOf(records) };
      }
    },
    readFrom: async (from) =>
      workoutsOf(await allRecords('ExerciseSession', { timeRangeFilter: after(from) })),
  };
}
