// Refuses what is past an import's limits.
import { MAX_FILE_MB, MAX_WORKOUTS_IN_FILE, MEGABYTE } from '@passada/domain/files/limits';

import { Refusal } from '../core/refusal.js';

export const MAX_FILE_BYTES = MAX_FILE_MB * MEGABYTE;
export const FORM_OVERHEAD_BYTES = 2 ** 14;

const USUAL_GZIP_GROWTH = 10;

/** What a file will take once it is out of its ZIP and its gzip. */
export const likelyBytesOf = ({ name, size, unpackedSize = size }) =>
  /\.gz$/i.test(name) ? USUAL_GZIP_GROWTH * unpackedSize : unpackedSize;

export const tooLarge = (code = 'fileTooLarge', megabytes = MAX_FILE_MB) =>
  new Refusal(413, code, { values: { megabytes } });

export function limitWorkouts(workouts) {
  if (workouts.length <= MAX_WORKOUTS_IN_FILE) return workouts;
  throw new Refusal(413, 'fileTooManyWorkouts', { values: { limit: MAX_WORKOUTS_IN_FILE } });
}
