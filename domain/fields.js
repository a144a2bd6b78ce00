// Field rules that forms and routes share. A problem is a text key with values, worded when shown.
import * as yup from 'yup';

import { isPlainDate } from './calendar.js';
import { readWithUnits } from './typedUnits.js';

/** A yup message that `describeProblem` words from the catalogue's `invalid.<key>`. */
export const problem = (key, values) => ({ key, values });

export const REQUIRED = problem('required');

const blankToNull = (value, typed) => (typeof typed === 'string' && !typed.trim() ? null : value);

/**
 * Reads a number as people type it: '72,5' and ' 72.5 ' are both 72.5, and blank is null.
 * With a `measure` it may name its unit, as in '72,5 kg' or '160 lb', and is then made metric.
 */
export function readTypedNumber(typed, measure) {
  if (typeof typed !== 'string') return typed;
  const text = typed.trim().replace(',', '.');
  if (!text) return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : readWithUnits(text, measure);
}

/** `measure` names the formatter that writes the bounds in the athlete's units. */
export function numberField(min, max, measure) {
  const outOfRange = problem('between', { min, max, measure });
  return yup
    .number()
    .transform((_, typed) => readTypedNumber(typed, measure))
    .typeError(problem('number'))
    .min(min, outOfRange)
    .max(max, outOfRange);
}

export const integerField = (min, max, measure) =>
  numberField(min, max, measure).integer(problem('integer'));

export const textField = (limit) =>
  yup
    .string()
    .transform((value) => (typeof value === 'string' ? value.trim() : value))
    .transform(blankToNull)
    .max(limit, problem('tooLong', { limit }))
    .test('storable', problem('form'), (text) => !text?.includes('\0'));

export const uuidField = () =>
  textField(36)
    .lowercase()
    .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, { message: problem('uuid') });

export const choiceField = (options) =>
  yup.string().oneOf(options, problem('oneOf', { options: options.join(', ') }));

export const dateField = () =>
  textField(40).test('date', problem('date'), (date) => !date || isPlainDate(date));

export const timeField = () => textField(40).matches(/^([01]\d|2[0-3]):[0-5]\d$/, problem('time'));

export const optional = (field) => field.nullable().default(null);

/** A sentence that names the field and the cause. */
export function describeProblem({ path, message, label }, { t, format }) {
  const { key = 'form', values = {} } = message ?? {};
  // An item of a list goes by the list's name.
  const name = path ? path.replace(/\[\d+]/g, '') : 'request';
  const field = label ?? t(`fields.${name}`, { defaultValue: path });
  const write = format[values.measure];
  const bounds = write ? { min: write(values.min), max: write(values.max) } : {};
  return t(`invalid.${key}`, { ...values, ...bounds, field });
}
