// The workout forms: the route's own rules, asked for in the parts that people type.
import { deviceInstant, deviceWallClock, isPlainDate } from '@passada/domain/calendar';
import { dateField, problem, readTypedNumber, REQUIRED, timeField } from '@passada/domain/fields';
import { startProblem } from '@passada/domain/workouts/copy';
import { manualSchema, trimSchema } from '@passada/domain/workouts/input';

const DURATION_PARTS = { hours: 3600, minutes: 60, seconds: 1 };

/** Seconds from the typed parts: null while all are blank, and NaN if one is no number. */
export function readDuration(typed) {
  const parts = Object.keys(DURATION_PARTS).filter((part) => readTypedNumber(typed[part]) !== null);
  if (!parts.length) return null;
  return parts.reduce(
    (total, part) => total + readTypedNumber(typed[part]) * DURATION_PARTS[part],
    0,
  );
}

export const writeDuration = (durationS) => ({
  hours: String(Math.floor(durationS / 3600) || ''),
  minutes: String(Math.floor(durationS / 60) % 60 || ''),
  seconds: String(Math.round(durationS) % 60 || ''),
});

const typedDuration = trimSchema.fields.durationS.typeError(problem('duration'));

function checkStart(workoutDay, test) {
  if (!workoutDay || !isPlainDate(workoutDay)) return true;
  const { now } = test.options.context;
  const cause =
    workoutDay > deviceWallClock(now).date ? 'workoutInFuture' : startProblem(workoutDay, now);
  return !cause || test.createError({ message: problem(cause) });
}

const hasPassed = (time, { parent, options }) =>
  !(deviceInstant(parent.workoutDay, time) > options.context.now);

export const manualFormSchema = manualSchema.omit(['clientId', 'startAt', 'utcOffsetMin']).shape({
  workoutDay: dateField().required(REQUIRED).test('start', checkStart),
  workoutTime: timeField().required(REQUIRED).test('past', problem('workoutInFuture'), hasPassed),
  durationS: typedDuration,
});

export const manualEntryOf = ({ workoutDay, workoutTime, ...fields }) => ({
  ...fields,
  ...(fields.sport === 'strength' && { distanceM: null }),
  startAt: deviceInstant(workoutDay, workoutTime).toISOString(),
});

export const trimFormSchema = trimSchema.shape({ durationS: typedDuration });
