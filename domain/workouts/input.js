// What a phone sends about a workout, declared once for the forms and the server.
import * as yup from 'yup';

import { isPlainDate } from '../calendar.js';
import {
  choiceField,
  dateField,
  integerField,
  numberField,
  optional,
  problem,
  REQUIRED,
  textField,
  uuidField,
} from '../fields.js';
import { WORKOUT_SPORTS } from '../sports.js';
import { startProblem } from './copy.js';
import {
  bySensor,
  HEART_RATE_RANGE,
  MAX_DURATION_S,
  MAX_HOURS,
  MAX_SPEED_MPS,
  speedOf,
} from './metrics.js';

export const NOTE_LIMIT = 1000;

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/i;

function checkStart(startAt, test) {
  if (typeof startAt !== 'string') return true;
  const isInstant = INSTANT.test(startAt) && isPlainDate(startAt.slice(0, 10));
  const cause = isInstant ? startProblem(startAt, test.options.context.now) : 'instant';
  return !cause || test.createError({ message: problem(cause) });
}

const effortField = () => integerField(1, 10);

const secondsField = () =>
  numberField(1, MAX_DURATION_S)
    .min(1, problem('workoutEmpty'))
    .max(MAX_DURATION_S, problem('workoutTooLong', { hours: MAX_HOURS }));

// Only the list is checked here: a bad sample inside it is dropped by the analysis.
const samplesField = () => optional(yup.mixed(Array.isArray).typeError(problem('form')));

const startField = () => textField(40).test('start', checkStart);
const distanceField = () => numberField(0, 2_000_000, 'distance');
const heartRateField = () => numberField(...HEART_RATE_RANGE, 'heartRate');

const sessionField = () =>
  yup
    .object({ date: dateField().required(REQUIRED), index: integerField(0, 2).required(REQUIRED) })
    .nullable()
    .default(undefined);

export const isPossibleSpeed = (workout) => (speedOf(workout) ?? 0) <= MAX_SPEED_MPS;

const sharedFields = {
  clientId: uuidField().required(REQUIRED),
  sport: choiceField(WORKOUT_SPORTS).required(REQUIRED),
  startAt: startField().required(REQUIRED),
  utcOffsetMin: optional(integerField(-840, 840)),
  isRace: optional(yup.boolean()),
  countsFor: sessionField(),
};

export const manualSchema = yup.object({
  ...sharedFields,
  durationS: secondsField().required(REQUIRED),
  distanceM: optional(distanceField()).test('speed', problem('tooFast'), (_, { parent }) =>
    isPossibleSpeed(parent),
  ),
  avgHr: optional(heartRateField()),
  effort: optional(effortField()),
});

export const recordingSchema = yup.object({
  ...sharedFields,
  endS: secondsField().required(REQUIRED),
  points: samplesField(),
  ...bySensor(samplesField),
  pauses: samplesField(),
  laps: samplesField(),
  isIndoor: optional(yup.boolean()),
  distanceM: optional(distanceField()),
});

const isRecording = (body) => (body?.endS ?? body?.points ?? null) !== null;

export const schemaFor = (body) => (isRecording(body) ? recordingSchema : manualSchema);

/** The adapter for a recording or a manual entry. */
export function copyFromPhone(body) {
  const { clientId: externalId, sport, startAt, utcOffsetMin } = body;
  const shared = { externalId, sport, startAt, utcOffsetMin };
  if (isRecording(body)) {
    const { endS: elapsedS, points, pauses, laps, isIndoor } = body;
    const totals = isIndoor ? { distanceM: body.distanceM } : {};
    const samples = { points, ...bySensor(({ stream }) => body[stream]) };
    return { ...shared, ...samples, source: 'phone', elapsedS, pauses, laps, isIndoor, totals };
  }
  const { durationS, distanceM, avgHr } = body;
  return { ...shared, source: 'manual', totals: { durationS, distanceM, avgHr } };
}

/** The edits that come along with a recording or a manual entry. */
export const editsFromPhone = ({ effort, isRace, countsFor }) => ({
  ...(effort && { effort }),
  ...(isRace && { isRace }),
  ...(countsFor && { countsFor }),
});

/** A field that is left out stays as it is, and null clears it. `keptS` trims the end. */
export const editsSchema = yup.object({
  effort: effortField().nullable(),
  note: textField(NOTE_LIMIT).nullable(),
  sport: choiceField(WORKOUT_SPORTS),
  distanceM: distanceField().nullable(),
  keptS: secondsField().nullable(),
  isRace: yup.boolean(),
  ignoresHeartRate: yup.boolean(),
  excluded: yup.boolean(),
  countsFor: sessionField(),
  // Only for a workout that was typed.
  startAt: startField().nonNullable(REQUIRED),
  durationS: secondsField().nonNullable(REQUIRED),
  avgHr: heartRateField().nullable(),
});

export const trimSchema = yup.object({ durationS: secondsField().required(REQUIRED) });
