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
import {
  HEART_RATE_RANGE,
  MAX_DURATION_S,
  MAX_HOURS,
  MAX_SPEED_MPS,
  startProblem,
} from './copy.js';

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

const isPossibleDistance = (distanceM, { parent }) =>
  !(parent.durationS > 0 && distanceM > parent.durationS * MAX_SPEED_MPS);

const sharedFields = {
  clientId: uuidField().required(REQUIRED),
  sport: choiceField(WORKOUT_SPORTS).required(REQUIRED),
  startAt: textField(40).required(REQUIRED).test('start', checkStart),
  utcOffsetMin: optional(integerField(-840, 840)),
};

export const manualSchema = yup.object({
  ...sharedFields,
  durationS: secondsField().required(REQUIRED),
  distanceM: optional(numberField(0, 2_000_000, 'distance')).test(
    'speed',
    problem('tooFast'),
    isPossibleDistance,
  ),
  avgHr: optional(numberField(...HEART_RATE_RANGE, 'heartRate')),
  effort: optional(effortField()),
});

export const recordingSchema = yup.object({
  ...sharedFields,
  endS: secondsField().required(REQUIRED),
  points: samplesField(),
  heartRate: samplesField(),
  pauses: samplesField(),
});

const isRecording = (body) => (body?.endS ?? body?.points ?? null) !== null;

export const schemaFor = (body) => (isRecording(body) ? recordingSchema : manualSchema);

/** The adapter for a recording or a manual entry. */
export function copyFromPhone(body) {
  const { clientId: externalId, sport, startAt, utcOffsetMin } = body;
  const shared = { externalId, sport, startAt, utcOffsetMin };
  if (isRecording(body)) {
    const { endS: elapsedS, points, heartRate, pauses } = body;
    return { ...shared, source: 'phone', elapsedS, points, heartRate, pauses };
  }
  const { durationS, distanceM, avgHr } = body;
  return { ...shared, source: 'manual', totals: { durationS, distanceM, avgHr } };
}

/** A field that is left out stays as it is, and null clears it. */
export const editsSchema = yup.object({
  effort: effortField().nullable(),
  note: textField(NOTE_LIMIT).nullable(),
  sport: choiceField(WORKOUT_SPORTS),
  excluded: yup.boolean(),
  countsFor: yup
    .object({ date: dateField().required(REQUIRED), index: integerField(0, 1).required(REQUIRED) })
    .nullable()
    .default(undefined),
});

export const trimSchema = yup.object({ durationS: secondsField().required(REQUIRED) });
