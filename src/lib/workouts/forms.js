// The workout forms: the route's own rules, asked for in the parts that people type.
import { deviceInstant, isPlainDate } from '@passada/domain/calendar';
import { dateField, problem, REQUIRED, timeField } from '@passada/domain/fields';
import { startProblem } from '@passada/domain/workouts/copy';
import { manualSchema } from '@passada/domain/workouts/input';

export const typedDuration = manualSchema.fields.durationS.typeError(problem('duration'));

/** The day and time of a start. `instantOf(day, time)` says which clock they are read on. */
export function startFields(instantOf) {
  const isAhead = (day, time, { options }) => instantOf(day, time) > options.context.now;
  function checkDay(day, test) {
    if (!day || !isPlainDate(day)) return true;
    const cause = isAhead(day, '00:00', test)
      ? 'workoutInFuture'
      : startProblem(day, test.options.context.now);
    return !cause || test.createError({ message: problem(cause) });
  }
  const hasPassed = (time, test) => !isAhead(test.parent.workoutDay, time, test);
  return {
    workoutDay: dateField().required(REQUIRED).test('start', checkDay),
    workoutTime: timeField().required(REQUIRED).test('past', problem('workoutInFuture'), hasPassed),
  };
}

export const manualFormSchema = manualSchema
  .pick(['sport', 'distanceM', 'avgHr', 'effort'])
  .shape({ ...startFields(deviceInstant), durationS: typedDuration });

export const manualEntryOf = ({ workoutDay, workoutTime, ...fields }) => ({
  ...fields,
  ...(fields.sport === 'strength' && { distanceM: null }),
  startAt: deviceInstant(workoutDay, workoutTime).toISOString(),
});
