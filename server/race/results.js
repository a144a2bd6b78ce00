// Reads the results of races, and takes their official figures.
import { addDays } from '@passada/domain/calendar';
import { expectedRace } from '@passada/domain/race/expected';
import { resultOf } from '@passada/domain/race/result';

import { found, Refusal } from '../core/refusal.js';
import { change } from '../core/scope.js';
import { readFitness } from '../fitness/read.js';
import { readRaces } from '../plan/race.js';
import { editWorkout } from '../workouts/actions.js';
import { workoutsBetween } from '../workouts/queries.js';

const MOST_LISTED = 50;
const TRAINING_DAYS = 91;
// An official pace this many times slower or faster than the recorded one is a slip of the finger.
const MOST_APART = 2;

const own = ({ db, athlete }, table) => db(table).where({ userId: athlete.id });

const counted = (scope) =>
  own(scope, 'workouts')
    .where({ excluded: false })
    .select('id', 'sport', 'date', 'startAt', 'durationS', 'distanceM', 'isRace');

async function withResults(scope, races) {
  if (!races.length) return [];
  const workouts = await counted(scope).whereRaw('date = any(?)', [races.map(({ date }) => date)]);
  const official = await own(scope, 'officialTimes');
  return races.map((race) => {
    const isOfTheDay = ({ date }) => date === race.date;
    const officialS = official.find(isOfTheDay)?.durationS ?? null;
    return { race, result: resultOf(race, workouts.filter(isOfTheDay), officialS) };
  });
}

/** The goal races that have a result, and the workouts that were only marked as races. Newest first. */
export async function listResults(scope) {
  const goals = await withResults(scope, (await readRaces(scope)).slice(-MOST_LISTED));
  const run = goals.filter(
    ({ race, result }) => result?.isFinished || (result && race.date < scope.today),
  );
  const marked = await counted(scope)
    .whereRaw('is_race')
    .orderBy('date', 'desc')
    .limit(MOST_LISTED);
  const others = marked
    .filter(
      ({ date, distanceM }) => distanceM !== null && !goals.some(({ race }) => race.date === date),
    )
    .map((workout) => {
      const race = { ...workout, name: null, goalS: null, isGoal: false };
      return { race, result: resultOf(race, [workout]) };
    });
  return { items: [...run, ...others].sort((a, b) => b.race.date.localeCompare(a.race.date)) };
}

/** As it stood on the eve, since the race itself moves the estimate. */
async function predictionFor(scope, race) {
  const eve = addDays(race.date, -1);
  const training = await workoutsBetween(scope, addDays(eve, -TRAINING_DAYS), eve);
  const expected = expectedRace(race, {
    fitness: await readFitness({ ...scope, today: eve }),
    workouts: training.filter(({ excluded }) => !excluded),
  });
  return expected.isFounded ? expected : null;
}

async function raceOn(scope, date) {
  const race = found((await readRaces(scope)).find((one) => one.date === date));
  return (await withResults(scope, [race]))[0];
}

export async function readResult(scope, date) {
  const { race, result } = await raceOn(scope, date);
  return { race, result, prediction: result && (await predictionFor(scope, race)) };
}

/** The official distance corrects the workout, so that it counts for bests and for the estimate. */
export const saveOfficial = (outer, date, { officialS, officialM }) =>
  change(outer, async (scope) => {
    const { race, result } = await raceOn(scope, date);
    if (result === null) throw new Refusal(409, 'raceNotRecorded');

    await own(scope, 'officialTimes').where({ date }).delete();
    if (officialS !== null) {
      const apart = officialS / race.distanceM / (result.recordedS / result.distanceM);
      if (Math.max(apart, 1 / apart) > MOST_APART) throw new Refusal(400, 'officialTime');
      await scope
        .db('officialTimes')
        .insert({ userId: scope.athlete.id, date, durationS: officialS });
    }
    if (officialM !== null && race.sport !== 'duathlon') {
      await editWorkout(scope, result.legs[0].workoutId, { distanceM: officialM, isRace: true });
    }
    return readResult(scope, date);
  });
