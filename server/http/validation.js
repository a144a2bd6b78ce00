// Checks a route's input. What a form sends is checked by the form's own yup schema;
// the rest, which can be large, by JSON Schema. Both fail with the same kind of problem.
import { isTimeZone, wallClockIn } from '@passada/domain/calendar';
import { problem, REQUIRED } from '@passada/domain/fields';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { isSchema, ValidationError } from 'yup';

const PROBLEMS = {
  required: () => REQUIRED,
  minLength: () => REQUIRED,
  minimum: ({ limit }) => problem('atLeast', { limit }),
  maximum: ({ limit }) => problem('atMost', { limit }),
  maxLength: ({ limit }) => problem('tooLong', { limit }),
  maxItems: ({ limit }) => problem('tooMany', { limit }),
  enum: ({ allowedValues }) => problem('oneOf', { options: allowedValues.join(', ') }),
  format: ({ format }) => problem(format === 'date' ? 'date' : 'form'),
  type: ({ type }) => problem(['number', 'integer'].find((kind) => type.includes(kind)) ?? 'form'),
};

function asValidationError({ keyword, params, instancePath }) {
  const path = [...instancePath.split('/'), params.missingProperty].filter(Boolean).join('.');
  return new ValidationError([PROBLEMS[keyword]?.(params) ?? problem('form')], undefined, path);
}

function jsonSchemaValidator(ajv, schema) {
  const isValid = ajv.compile(schema);
  return (input) => {
    const value = input ?? {};
    return isValid(value) ? { value } : { error: asValidationError(isValid.errors[0]) };
  };
}

// Only addresses carry numbers as text. Coercing a body would turn its nulls into zeros.
const ajvFor = (coerceTypes) =>
  addFormats(new Ajv({ coerceTypes, useDefaults: true, allowUnionTypes: true }));
const [forBody, forAddress] = [ajvFor(false), ajvFor(true)];

/** For input that is checked outside a route's own schema. Gives `{ value }` or `{ error }`. */
export const checkerFor = (schema) => jsonSchemaValidator(forBody, schema);

/** The cleaned input, or a thrown ValidationError. Rules are handed `now` and `todayIn(zone)`. */
export function validate(schema, input, now) {
  const todayIn = (zone) => wallClockIn(zone && isTimeZone(zone) ? zone : 'UTC', now).date;
  try {
    return schema.validateSync(input ?? {}, { stripUnknown: true, context: { now, todayIn } });
  } catch (error) {
    // yup throws other errors on input that it can't even cast, such as endless nesting.
    throw ValidationError.isError(error) ? error : new ValidationError([problem('form')]);
  }
}

const yupValidator = (clock, schema) => (input) => {
  try {
    return { value: validate(schema, input, clock.now()) };
  } catch (error) {
    return { error };
  }
};

export function checkInput(app, { clock }) {
  app.setValidatorCompiler(({ schema, httpPart }) =>
    isSchema(schema)
      ? yupValidator(clock, schema)
      : jsonSchemaValidator(httpPart === 'body' ? forBody : forAddress, schema),
  );

  // `?limit=&cursor=` asks for the defaults.
  app.addHook('preValidation', ({ query }, _, done) => {
    for (const name in query) if (query[name] === '') delete query[name];
    done();
  });

  // Many clients label every request as JSON, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null, undefined),
  );
}
