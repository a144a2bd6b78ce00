// Apple Health's workouts, with the samples that were taken during them.
import {
  queryQuantitySamples,
  queryStatisticsForQuantitySeparateBySource,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  WorkoutActivityType,
  WorkoutEventType,
} from '@kingstinct/react-native-healthkit';

import { heartRateDuring, secondsBetween } from '../spans';
import { changedSamples, identityOf, originOf, quantityType } from './samples';

export const WORKOUT = 'HKWorkoutTypeIdentifier';
const HEART_RATE = quantityType('HeartRate');
const PAGE_SIZE = 10;

const SPORTS = {
  [WorkoutActivityType.running]: 'run',
  [WorkoutActivityType.walking]: 'walk',
  [WorkoutActivityType.hiking]: 'walk',
  [WorkoutActivityType.cycling]: 'cycle',
  [WorkoutActivityType.traditionalStrengthTraining]: 'strength',
  [WorkoutActivityType.functionalStrengthTraining]: 'strength',
  [WorkoutActivityType.coreTraining]: 'strength',
};

const total = (unit) => ({ unit, statistic: 'cumulativeSum', field: 'sumQuantity' });
const average = (unit) => ({ unit, statistic: 'discreteAverage', field: 'averageQuantity' });

const FIGURES = {
  DistanceWalkingRunning: total('m'),
  DistanceCycling: total('m'),
  ActiveEnergyBurned: total('kcal'),
  StepCount: total('count'),
  RunningPower: average('W'),
  CyclingPower: average('W'),
  CyclingCadence: average('count/min'),
};

export const WORKOUT_TYPES = [WORKOUT, HEART_RATE, ...Object.keys(FIGURES).map(quantityType)];

/** Reads what was measured during `span`: the workout itself, or one of its legs. */
function measuresDuring(workout, { startDate, endDate }, mayRead) {
  const date = { startDate, endDate };

  // Not every app links its samples to the workout, so its own from the same time count too.
  async function belonging(query, originOfItem) {
    const linked = await query({ workout, date });
    if (linked.length) return linked;
    return (await query({ date })).filter((item) => originOfItem(item) === originOf(workout));
  }

  return {
    async heartRate() {
      if (!mayRead(HEART_RATE)) return [];
      const samples = await belonging(
        (filter) => queryQuantitySamples(HEART_RATE, { filter, unit: 'count/min', limit: 0 }),
        originOf,
      );
      const beats = samples.map((sample) => ({ at: sample.startDate, bpm: sample.quantity }));
      return heartRateDuring(beats, startDate, endDate);
    },

    async figure(name) {
      const type = quantityType(name);
      if (!mayRead(type)) return null;
      const { unit, statistic, field } = FIGURES[name];
      const [result] = await belonging(
        (filter) => queryStatisticsForQuantitySeparateBySource(type, [statistic], { filter, unit }),
        ({ source }) => source.bundleIdentifier,
      );
      return result?.[field]?.quantity ?? null;
    },
  };
}

async function sportFigures(sport, durationS, { figure }) {
  if (sport === 'cycle') {
    return {
      distanceM: await figure('DistanceCycling'),
      avgPowerW: await figure('CyclingPower'),
      cadence: await figure('CyclingCadence'),
    };
  }
  if (sport !== 'run' && sport !== 'walk') return {};
  const steps = await figure('StepCount');
  return {
    distanceM: await figure('DistanceWalkingRunning'),
    avgPowerW: await figure('RunningPower'),
    cadence: steps && steps / (durationS / 60),
  };
}

function pausesDuring({ events = [] }, { startDate, endDate }) {
  const timesOf = (wanted) =>
    events
      .filter((event) => event.type === wanted)
      .map((event) => secondsBetween(startDate, event.startDate));
  const lengthS = secondsBetween(startDate, endDate);
  const resumes = timesOf(WorkoutEventType.resume);
  return timesOf(WorkoutEventType.pause)
    .filter((from) => from >= 0 && from < lengthS)
    .map((from) => ({ from, to: Math.min(lengthS, ...resumes.filter((t) => t >= from)) }));
}

async function activityOf(workout, span, mayRead) {
  const sport = SPORTS[span.activityType] ?? 'other';
  const measures = measuresDuring(workout, span, mayRead);
  return {
    sport,
    startAt: span.startDate.toISOString(),
    durationS: Math.round(span.duration),
    pauses: pausesDuring(workout, span),
    heartRate: await measures.heartRate(),
    calories: await measures.figure('ActiveEnergyBurned'),
    ...(await sportFigures(sport, span.duration, measures)),
  };
}

// Intervals are activities too, but only those of a multisport workout are legs.
function legsOf(workout, mayRead) {
  if (workout.workoutActivityType !== WorkoutActivityType.swimBikeRun) return null;
  const legs = workout.activities?.filter(
    ({ activityType }) => activityType !== WorkoutActivityType.transition,
  );
  return legs?.length ? Promise.all(legs.map((leg) => activityOf(workout, leg, mayRead))) : null;
}

async function workoutOf(workout, mayRead) {
  const span = {
    activityType: workout.workoutActivityType,
    startDate: workout.startDate,
    endDate: workout.endDate,
    duration: workout.duration.quantity,
  };
  const whole = await activityOf(workout, span, mayRead);
  return {
    ...identityOf(workout),
    ...whole,
    distanceM: workout.totalDistance?.quantity ?? whole.distanceM,
    calories: workout.totalEnergyBurned?.quantity ?? whole.calories,
    ascentM: workout.metadata.HKElevationAscended?.quantity,
    isIndoor: Boolean(workout.metadata.HKIndoorWorkout),
    legs: await legsOf(workout, mayRead),
  };
}

export function workoutLogFor(mayRead) {
  const workoutsOf = (samples) => Promise.all(samples.map((sample) => workoutOf(sample, mayRead)));

  return {
    name: WORKOUT,
    async *changes(cursor, since) {
      const options = { list: 'workouts', cursor, since, limit: PAGE_SIZE };
      const pages = changedSamples(queryWorkoutSamplesWithAnchor, options);
      for await (const { samples, ...page } of pages) {
        yield { ...page, workouts: await workoutsOf(samples) };
      }
    },
    readFrom: async (startDate) =>
      workoutsOf(await queryWorkoutSamples({ limit: 0, filter: { date: { startDate } } })),
  };
}
