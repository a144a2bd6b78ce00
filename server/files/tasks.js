// The parts of an import that run in a worker thread. Uploads wait on disk, not in memory.
import { readFileSync } from 'node:fs';

import { startProblem } from '@passada/domain/workouts/copy';

import { prepareCopy } from '../workouts/prepare.js';
import { isArchive, unpack, workoutFilesIn } from './archive.js';
import { readWorkoutFile } from './read.js';

// A ZIP's entries are asked for one after another, so it stays in memory for a moment after each.
let archive = null;
const forgetArchive = setTimeout(() => (archive = null), 1000).unref();

function archiveAt(path) {
  if (archive?.path !== path) archive = { path, bytes: readFileSync(path) };
  forgetArchive.refresh();
  return archive.bytes;
}

/** Gives the prepared `copies` of the upload or of its `entry`; for a whole ZIP, its `entries`. */
export async function readUpload({ path, entry, now }) {
  const upload = entry ? archiveAt(path) : readFileSync(path);
  if (!entry && isArchive(upload)) return { entries: workoutFilesIn(upload) };
  const copies = await readWorkoutFile(entry ? unpack(upload, entry) : upload);
  // A logger's first fixes, from before its clock was set, must not keep the real outing out.
  const dated = copies.filter(({ startAt }) => !startProblem(startAt, now));
  return { copies: (dated.length ? dated : copies).map((copy) => prepareCopy(copy, now)) };
}
