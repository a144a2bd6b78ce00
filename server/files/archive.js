// Lists and unpacks the workout files in a ZIP, one at a time.
import {
  MAX_FILES_IN_ARCHIVE,
  MAX_UNPACKED_ARCHIVE_MB,
  MEGABYTE,
} from '@passada/domain/files/limits';
import { sum } from '@passada/domain/numbers';
import { unzipSync } from 'fflate';

import { Refusal } from '../core/refusal.js';
import { MAX_FILE_BYTES, tooLarge } from './limits.js';

// Exports also hold pictures and tables, which are passed over but can't be endless.
const MOST_ENTRIES = 20 * MAX_FILES_IN_ARCHIVE;

// macOS adds a hidden twin, named ._run.fit, of each file that it zips.
const isWorkoutFile = (name) => /\.(fit|tcx|gpx)(\.gz)?$/i.test(name) && !/(^|\/)\._/.test(name);

export const isArchive = (bytes) => bytes.toString('latin1', 0, 2) === 'PK';

/** Unpacks the entries for which `isWanted(entry, index)` holds, each to its stated size at most. */
function unzip(bytes, isWanted) {
  let index = -1;
  try {
    return Object.values(unzipSync(bytes, { filter: (entry) => isWanted(entry, (index += 1)) }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(400, 'fileDamaged');
  }
}

export function workoutFilesIn(bytes) {
  const files = [];
  unzip(bytes, ({ name, size, originalSize }, index) => {
    if (isWorkoutFile(name)) files.push({ name, index, size: Math.max(size, originalSize) });
    if (files.length <= MAX_FILES_IN_ARCHIVE && index < MOST_ENTRIES) return false;
    throw new Refusal(413, 'archiveTooManyFiles', { values: { limit: MAX_FILES_IN_ARCHIVE } });
  });
  if (!files.length) throw new Refusal(400, 'archiveEmpty');
  if (sum(files, ({ size }) => size) > MAX_UNPACKED_ARCHIVE_MB * MEGABYTE) {
    throw tooLarge('archiveTooLarge', MAX_UNPACKED_ARCHIVE_MB);
  }
  return files;
}

export function unpack(bytes, file) {
  if (file.size > MAX_FILE_BYTES) throw tooLarge();
  const [unpacked] = unzip(bytes, (_, index) => index === file.index);
  return Buffer.from(unpacked.buffer, unpacked.byteOffset, unpacked.length);
}
