// Finds the workout files in a ZIP, and in the ZIPs inside it, before any of them is read.
import { MAX_ARCHIVE_LEVELS, MAX_FILES_IN_ARCHIVE, MEGABYTE } from '@passada/domain/files/limits';

import { Refusal } from '../core/refusal.js';
import { isOtherFit } from './formats/fit.js';
import { likelyBytesOf, tooLarge } from './limits.js';
import { headOf, openZip } from './zip.js';

// Exports also hold pictures, tables and each day's steps, which are passed over but not endless.
const MOST_ENTRIES = 300_000;
// XML shrinks to about a twentieth. What shrinks far more was made to exhaust a server.
const MOST_GROWTH = 50;
const LEAST_ROOM_BYTES = 100 * MEGABYTE;
// Inner ZIPs are unpacked to disk, and hardly shrink at all.
const MOST_INNER_BYTES = 2048 * MEGABYTE;

const WORKOUT_NAME = /\.(fit|tcx|gpx)(\.gz)?$/i;
const ZIP_NAME = /\.zip$/i;
// macOS adds a hidden twin, named ._run.fit, of each file that it zips.
const TWIN_NAME = /(^|\/)\._/;

const tooMany = (limit) => new Refusal(413, 'archiveTooManyFiles', { values: { limit } });

/** Each is a `name` with what `bytesOf` takes, or with the `problem` of a damaged part, as a code. */
export async function workoutFilesIn(upload) {
  const roomBytes = Math.max(LEAST_ROOM_BYTES, MOST_GROWTH * upload.size);
  const files = [];
  const seen = { entries: 0, bytes: 0, innerBytes: 0 };

  function spend(what, bytes, limit) {
    seen[what] += bytes;
    if (seen[what] > limit) throw tooLarge('archiveTooLarge', Math.round(limit / MEGABYTE));
  }

  /** Unpacked behind the upload in its own file, so that it goes when the upload does. */
  function unpackInner(entry, { unpackedSize }) {
    const start = upload.size + seen.innerBytes;
    spend('innerBytes', unpackedSize, MOST_INNER_BYTES);
    return entry.unpackTo(start);
  }

  async function look(entry, level) {
    const file = { name: entry.name, ...(await entry.locate()) };
    spend('bytes', likelyBytesOf(file), roomBytes);
    if (ZIP_NAME.test(file.name)) {
      await search(file.isDeflated ? await unpackInner(entry, file) : file, level + 1);
    } else if (!(await isOtherFit(headOf(file)))) files.push(file);
  }

  async function search(place, level) {
    if (level > MAX_ARCHIVE_LEVELS) {
      throw new Refusal(413, 'archiveTooDeep', { values: { limit: MAX_ARCHIVE_LEVELS } });
    }
    const zip = await openZip(place);
    seen.entries += zip.entryCount;
    if (seen.entries > MOST_ENTRIES) throw tooMany(MOST_ENTRIES);

    for await (const entry of zip.entries()) {
      const { name } = entry;
      if (TWIN_NAME.test(name) || !(WORKOUT_NAME.test(name) || ZIP_NAME.test(name))) continue;
      await look(entry, level).catch((refusal) => {
        if (refusal.status !== 400) throw refusal;
        files.push({ name, problem: refusal.code });
      });
      if (files.length > MAX_FILES_IN_ARCHIVE) throw tooMany(MAX_FILES_IN_ARCHIVE);
    }
  }

  await search(upload, 1);
  if (files.length === 0) throw new Refusal(400, 'archiveEmpty');
  return files;
}
