// Reads the body of an uploaded recording or manual entry, in a worker thread when it is large.
import { copyFromPhone, schemaFor } from '@passada/domain/workouts/input';

import { Refusal } from '../core/refusal.js';
import { validate } from '../http/validation.js';
import { prepareCopy } from './prepare.js';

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

function parse(bytes) {
  if (countValues(bytes) > MOST_VALUES) throw new Refusal(413, 'tooManySamples');
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new Refusal(400, 'unreadable');
  }
}

export function readUpload({ bytes, now }) {
  const sent = parse(bytes);
  const body = validate(schemaFor(sent), sent, now);
  return { prepared: prepareCopy(copyFromPhone(body), now), effort: body.effort };
}
