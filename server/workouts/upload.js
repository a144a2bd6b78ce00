// Reads the body of an uploaded recording or manual entry, in a worker thread when it is large.
import { copyFromPhone, editsFromPhone, schemaFor } from '@passada/domain/workouts/input';

import { parseBytes } from '../http/largeBodies.js';
import { validate } from '../http/validation.js';
import { prepareCopy } from './prepare.js';

export function readUpload({ bytes, now }) {
  const sent = parseBytes(bytes);
  const body = validate(schemaFor(sent), sent, now);
  return { prepared: prepareCopy(copyFromPhone(body), now), edits: editsFromPhone(body) };
}
