// A blood pressure or a weight that the athlete types in, declared once for form and server.
import * as yup from 'yup';

import {
  choiceField,
  dateField,
  integerField,
  numberField,
  optional,
  problem,
  REQUIRED,
  textField,
  timeField,
  uuidField,
} from '../fields.js';
import { DIASTOLIC_RANGE, KINDS, TYPED_KINDS } from './kinds.js';

/** No reading is older than this; a device with an unset clock can say otherwise. */
export const FIRST_DATE = '2000-01-01';

const onlyFor = (kind, field) =>
  yup
    .number()
    .when('kind', ([chosen]) =>
      chosen === kind ? field.required(REQUIRED) : field.nullable().strip(),
    );

const isBelowSystolic = (diastolic, { parent }) =>
  ![diastolic, parent.systolic].every(Number.isFinite) || diastolic < parent.systolic;

const isInstant = (text) => text === null || Number.isFinite(Date.parse(text));

/**
 * It was taken on `date` at `time`; without those at the instant `at`, or just now.
 * Sending a `clientId` again replaces that reading, so a retry is safe and a slip can be corrected.
 */
export const typedReadingSchema = yup.object({
  clientId: uuidField(),
  kind: choiceField(TYPED_KINDS).required(REQUIRED),
  systolic: onlyFor('bpSys', integerField(...KINDS.bpSys.range)),
  diastolic: onlyFor(
    'bpSys',
    integerField(...DIASTOLIC_RANGE).test('lower', problem('diastolic'), isBelowSystolic),
  ),
  weightKg: onlyFor('weight', numberField(...KINDS.weight.range, 'weight')),
  date: optional(dateField()),
  time: optional(timeField()),
  at: optional(textField(40).test('instant', problem('instant'), isInstant)),
});

export const valuesOf = ({ systolic, diastolic, weightKg }) => ({
  value: systolic ?? weightKg,
  value2: diastolic ?? null,
});
