// Reads the workouts that the fitness estimate rests on: never more than 26 weeks of them.
import { addDays } from '@passada/domain/calendar';
import { EVIDENCE_DAYS, fitnessOf, runningTrend } from '@passada/domain/fitness';

import { readReviews } from '../review/queries.js';

const COLUMNS = [
  'id',
  'sport',
  'date',
  'durationS',
  'elapsedS',
  'distanceM',
  'ascentM',
  'avgHr',
  'bestEfforts',
  'powerCurve',
  'isRace',
  'isIndoor',
  'isVirtual',
];

async function readRecord(scope) {
  const { db, athlete, today } = scope;
  const from = addDays(today, -EVIDENCE_DAYS);
  const workouts = await db('workouts')
    .where({ userId: athlete.id, excluded: false })
    .whereIn('sport', ['run', 'cycle'])
    .whereBetween('date', [from, today])
    .orderBy(['date', 'startAt'])
    .select(COLUMNS);
  const reviews = await readReviews(scope, from, today);
  for (const workout of workouts) workout.review = reviews.get(workout.id) ?? null;
  return { workouts, profile: athlete.profile, zoneBasis: athlete.zoneBasis, today };
}

export const readFitness = async (scope) => fitnessOf(await readRecord(scope));

export const readTrend = async (scope) => runningTrend(await readRecord(scope));
