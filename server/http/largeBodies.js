// JSON bodies that can be too large to parse on the main thread without stalling other requests.
import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';

import { Refusal } from '../core/refusal.js';
import { withSpooled } from '../core/spool.js';
import { inWorkerFor } from '../core/workers.js';

const LIMIT_MB = 50;
const LIMIT_BYTES = LIMIT_MB * 2 ** 20;
const IN_MEMORY_BYTES = 2 ** 20;
// A body this small is read in a millisecond or two, and needn't queue behind large ones.
const INLINE_BYTES = 2 ** 15;

// Twice what 48 hours at 1 Hz hold. Parsed, a body of tiny values takes twenty times its size.
const MOST_VALUES = 4_000_000;
const [COMMA, BRACKET, BRACE] = Buffer.from(',[{');

function countValues(bytes) {
  let count = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === COMMA || byte === BRACKET || byte === BRACE) count += 1;
  }
  return count;
}

export function parseBytes(bytes) {
  if (countValues(bytes) > MOST_VALUES) throw new Refusal(413, 'tooManySamples');
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new Refusal(400, 'unreadable');
  }
}

/** Runs in whichever thread reads the body. */
export async function callWithBody({ moduleUrl, name, input, held }) {
  const tasks = await import(moduleUrl);
  return tasks[name]({ ...input, bytes: held.bytes ?? readFileSync(held.fd) });
}

const tooLarge = () => new Refusal(413, 'tooLarge', { values: { megabytes: LIMIT_MB } });

async function* chunksOf({ raw }) {
  let size = 0;
  try {
    for await (const chunk of raw.iterator({ destroyOnReturn: false })) {
      size += chunk.length;
      if (size > LIMIT_BYTES) break;
      yield chunk;
    }
  } catch {
    throw new Refusal(400, 'unreadable');
  }
  raw.resume();
  if (size > LIMIT_BYTES) throw tooLarge();
}

async function read(request, moduleUrl, name, input) {
  const task = (held) => ({ moduleUrl: String(moduleUrl), name, input, held });
  const inWorker = (held) =>
    inWorkerFor(request.scope.athlete.id, import.meta.url, 'callWithBody', task(held));

  const size = Number(request.headers['content-length'] ?? LIMIT_BYTES);
  if (size > LIMIT_BYTES) throw tooLarge();
  if (size > IN_MEMORY_BYTES) return withSpooled(chunksOf(request), inWorker);
  const bytes = Buffer.concat(await Readable.from(chunksOf(request)).toArray());
  return size > INLINE_BYTES ? inWorker({ bytes }) : callWithBody(task({ bytes }));
}

/**
 * A route whose schema only describes its body. The handler calls `body.read(moduleUrl, name,
 * input)`, which gives what that export makes of `{ ...input, bytes }`.
 */
export const postLarge = (app, path, schema, handler) =>
  app.register(async (own) => {
    own.removeAllContentTypeParsers();
    own.addContentTypeParser('application/json', async () => null);
    own.post(path, { schema, validatorCompiler: () => () => true }, (request, reply) => {
      request.body = { read: (...task) => read(request, ...task) };
      return handler(request, reply);
    });
  });
