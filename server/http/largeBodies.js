// JSON bodies that can be too large to parse on the main thread without stalling other requests.
import { Refusal } from '../core/refusal.js';
import { inWorker } from '../core/workers.js';
import { UPLOAD_LIMIT_BYTES, waitForRoom } from './uploadRoom.js';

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

/** Calls a module's export with `input`, in a worker thread when `input.bytes` is large. */
export const readBody = async (moduleUrl, name, input) =>
  input.bytes.length <= INLINE_BYTES
    ? (await import(String(moduleUrl)))[name](input)
    : inWorker(moduleUrl, name, input, { transferList: [input.bytes.buffer] });

/** A route whose body stays bytes. Its schema describes the body, and the handler checks it. */
export const postLarge = (app, path, schema, handler) =>
  app.register(async (own) => {
    own.removeAllContentTypeParsers();
    own.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (_, bytes) => bytes);
    const options = { bodyLimit: UPLOAD_LIMIT_BYTES, preParsing: waitForRoom, schema };
    own.post(path, { ...options, validatorCompiler: () => () => true }, (request, reply) => {
      request.body ??= Buffer.alloc(0);
      return handler(request, reply);
    });
  });
