// Turns whatever a route throws into `{ error: { code, message } }`, worded for the athlete.
import { describeProblem } from '@passada/domain/fields';
import { textFor } from '@passada/domain/text';
import { ValidationError } from 'yup';

import { Refusal } from '../core/refusal.js';
import { wordingFor } from './wording.js';

// PostgreSQL's error classes: 22 is bad data; 08, 53 and 57 are a lost or overloaded server.
const BAD_DATA = /^22...$/;
const DATABASE_DOWN = /^(08...|53...|57...|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
const CONNECTING = ['getaddrinfo', 'connect'];

const isDatabaseDown = (error) =>
  DATABASE_DOWN.test(error.code) ||
  CONNECTING.includes(error.syscall) ||
  error.severity === 'FATAL' ||
  error.name === 'KnexTimeoutError' ||
  /connection (terminated|error)|timeout expired/i.test(error.message);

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

export function answerError(error, request, reply) {
  const words = wordingFor(request);
  if (ValidationError.isError(error)) {
    const message = describeProblem({ path: error.path, message: error.errors[0] }, words);
    return reply.code(400).send({ error: { code: 'invalid', message, field: error.path } });
  }
  const { status, code, values, extra, headers = {} } = refusalFor(error, request);
  // Hanging up on a caller who is still sending can cost them the answer, so the rest is discarded.
  if (status === 413) reply.removeHeader('connection');
  const message = words.t(`errors.${code}`, values);
  return reply
    .code(status)
    .headers(headers)
    .send({ error: { code, message }, ...extra });
}

/** For what never became a request, such as endless headers or a body that stalled. */
export function answerBrokenHttp(_, socket) {
  const error = { code: 'unreadable', message: textFor('en')('errors.unreadable') };
  const body = JSON.stringify({ error });
  const head = [
    'HTTP/1.1 400 Bad Request',
    'Connection: close',
    'Cache-Control: no-store',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

export function answerErrors(app) {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) =>
    answerError(new Refusal(404, 'notFound'), request, reply),
  );
}
