// The one form that corrects a workout: what it asks, its rules, and the request that it makes.
import { MINUTE_MS, wallClockAtOffset } from '@passada/domain/calendar';
import { problem } from '@passada/domain/fields';
import { isTyped } from '@passada/domain/workouts/grouping';
import { editsSchema, isPossibleSpeed } from '@passada/domain/workouts/input';
import { speedOf } from '@passada/domain/workouts/metrics';
import { withOverlap } from '@passada/domain/workouts/remainder';

import { startFields, typedDuration } from './forms';

/** Reads a day and a time on the clock of where the workout was done. */
const clockOf =
  ({ utcOffsetMin }) =>
  (day, time) =>
    new Date(Date.parse(`${day}T${time}:00Z`) - utcOffsetMin * MINUTE_MS);

function typedAnswers({ startAt, durationS, avgHr }, { utcOffsetMin }) {
  const { date, time } = wallClockAtOffset(startAt, utcOffsetMin);
  return { durationS, avgHr, workoutDay: date, workoutTime: time };
}

/** The form's first answers. It asks only what is among them. */
export function answersOf(workout) {
  const { sport, isRace, ignoresHeartRate, trim, copies } = workout;
  const typed = copies.find(isTyped);
  const hasMeasuredHr = copies.some((copy) => !isTyped(copy) && copy.avgHr !== null);
  return {
    sport,
    distanceM: withOverlap(workout).distanceM,
    isRace,
    ...((hasMeasuredHr || ignoresHeartRate) && { ignoresHeartRate }),
    ...(trim && { keptS: trim.durationS }),
    ...(typed && typedAnswers(typed, workout)),
  };
}

const durationIn = (answers, workout) =>
  (isTyped(workout) ? answers.durationS : answers.keptS) ?? withOverlap(workout).durationS;

export function editFormSchema(workout) {
  const untrimmedS = workout.trim?.untrimmedS ?? withOverlap(workout).durationS;
  const tooLate = problem('between', { min: 1, max: untrimmedS, measure: 'duration' });
  const isPossible = (distanceM, { parent }) =>
    isPossibleSpeed({ distanceM, durationS: isTyped(workout) ? parent.durationS : untrimmedS });
  return editsSchema
    .shape({
      ...startFields(clockOf(workout)),
      durationS: typedDuration,
      keptS: typedDuration.max(untrimmedS, tooLate),
      distanceM: editsSchema.fields.distanceM.test('speed', problem('tooFast'), isPossible),
    })
    .pick(Object.keys(answersOf(workout)));
}

/** Only what differs from the `first` answers, so that a measured distance stays measured. */
export function requestOf(answers, first, workout) {
  const changed = Object.entries(answers).filter(([name, answer]) => answer !== first[name]);
  const { workoutDay, workoutTime, ...request } = Object.fromEntries(changed);
  if (request.sport === 'strength') request.distanceM = null;
  if (!workoutDay && !workoutTime) return request;
  const startAt = clockOf(workout)(answers.workoutDay, answers.workoutTime).toISOString();
  return { ...request, startAt };
}

/** What `doubtsAbout` takes, or null when the `request` types no figure. */
export function typedFiguresIn(request, answers, workout) {
  if (!request.distanceM && !request.durationS && !request.avgHr) return null;
  const measured = workout.copies.find((copy) => copy.isWhole && !isTyped(copy) && speedOf(copy));
  const durationS = durationIn(answers, workout);
  const isTrimmed = workout.trim !== null && durationS < workout.trim.untrimmedS;
  return { ...answers, durationS, measuredM: isTrimmed ? null : (measured?.distanceM ?? null) };
}
