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
  !Number.isFinite(parent.systolic) || !(diastolic >= parent.systolic);

/** Without a date and a time, the reading was taken just now. `clientId` makes a retry safe. */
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
});
