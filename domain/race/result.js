// How a race went, from the workouts of its day.
import * as yup from 'yup';

import { integerField, numberField, optional } from '../fields.js';
import { sum } from '../numbers.js';
import { MAX_DURATION_S } from '../workouts/copy.js';
import { legsOf } from './expected.js';

/** A watch may measure a course this much short. */
export const FINISHED_SHARE = 0.9;
// Longer gaps between legs are no transitions: their starts were typed as guesses.
const MOST_TRANSITIONS_S = 20 * 60;

/** A null time goes back to the recorded one, and a null distance leaves the workout's as it is. */
export const officialSchema = yup.object({
  officialS: optional(integerField(60, MAX_DURATION_S, 'duration')),
  officialM: optional(numberField(200, 400_000, 'distance')),
});

const startMs = ({ startAt }) => new Date(startAt).getTime();

/** A warm-up or a jog home is not the race: take what was marked as one, then the nearest in length. */
function likeliest({ sport, distanceM }, workouts) {
  const offBy = (workout) => Math.abs((workout.distanceM ?? distanceM) - distanceM);
  const [first = null] = workouts
    .filter((workout) => workout.sport === sport)
    .sort((a, b) => b.isRace - a.isRace || offBy(a) - offBy(b));
  return first;
}

function workoutsOfLegs(legs, workouts) {
  if (legs.length === 1) return [likeliest(legs[0], workouts)];
  const ride = likeliest(legs[1], workouts);
  const isBefore = (workout) => ride === null || startMs(workout) < startMs(ride);
  const later = workouts.filter((workout) => !isBefore(workout));
  return [likeliest(legs[0], workouts.filter(isBefore)), ride, likeliest(legs[2], later)];
}

function clockOf(done) {
  const movingS = sum(done, ({ durationS }) => durationS);
  const wholeS =
    Math.round((startMs(done.at(-1)) - startMs(done[0])) / 1000) + done.at(-1).durationS;
  return wholeS >= movingS && wholeS <= movingS + MOST_TRANSITIONS_S ? wholeS : movingS;
}

/**
 * Null until a leg is recorded, and then `{ isFinished, durationS, recordedS, officialS, distanceM,
 * legs: [{ workoutId, sport, distanceM, durationS }] }`. `durationS` is the official time if known.
 */
export function resultOf(race, workouts, officialS = null) {
  const legs = legsOf(race);
  const done = workoutsOfLegs(legs, workouts).flatMap((workout, at) =>
    workout === null ? [] : { ...workout, distanceM: workout.distanceM ?? legs[at].distanceM },
  );
  if (!done.length) return null;
  const distanceM = sum(done, (workout) => workout.distanceM);
  const isWhole = done.length === legs.length && distanceM >= FINISHED_SHARE * race.distanceM;
  return {
    isFinished: isWhole || officialS !== null,
    durationS: officialS ?? clockOf(done),
    recordedS: clockOf(done),
    officialS,
    distanceM,
    legs: done.map(({ id, ...leg }) => ({
      workoutId: id,
      sport: leg.sport,
      distanceM: leg.distanceM,
      durationS: leg.durationS,
    })),
  };
}
