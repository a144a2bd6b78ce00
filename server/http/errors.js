// Turns whatever a route throws into `{ error: { code, message } }`, worded for the athlete.
import { describeProblem } from '@passada/domain/fields';
import { ValidationError } from 'yup';

import { Refusal } from '../core/refusal.js';
import { wordingFor } from './wording.js';

// PostgreSQL's error classes: 22 is bad data; 08, 53 and 57 are a lost or overloaded server.
const BAD_DATA = /^22...$/;
const DATABASE_DOWN = /^(08...|53...|57...|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;

const isDatabaseDown = (error) =>
  DATABASE_DOWN.test(error.code) ||
  error.name === 'KnexTimeoutError' ||
  /connection (terminated|error)/i.test(error.message);

function refusalFor(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const megabytes = Math.round(request.routeOptions.bodyLimit / 2 ** 20);
    return new Refusal(413, 'tooLarge', { values: { megabytes } });
  }
  if (error.statusCode < 500) return new Refusal(error.statusCode, 'unreadable');
  if (BAD_DATA.test(error.code)) {
    request.log.warn({ err: error }, 'the database refused a value');
    return new Refusal(400, 'unstorable');
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return isDatabaseDown(error) ? new Refusal(503, 'unavailable') : new Refusal(500, 'unexpected');
}

function answer(error, request, reply) {
  const wording = wordingFor(request);
  if (ValidationError.isError(error)) {
    const message = describeProblem({ path: error.path, message: error.errors[0] }, wording);
    return reply.code(400).send({ error: { code: 'invalid', message, field: error.path } });
  }
  const { status, code, values, extra, headers = {} } = refusalFor(error, request);
  const message = wording.t(`errors.${code}`, values);
  return reply
    .code(status)
    .headers(headers)
    .send({ error: { code, message }, ...extra });
}

export function answerErrors(app) {
  app.setErrorHandler(answer);
  app.setNotFoundHandler((request, reply) => answer(new Refusal(404, 'notFound'), request, reply));
}
