// Imports an uploaded file, or each workout file of an uploaded ZIP.
import { MEGABYTE } from '@passada/domain/files/limits';

import { afterThoseIn } from '../core/lines.js';
import { Refusal } from '../core/refusal.js';
import { inWorkerFor } from '../core/workers.js';
import { storeCopies } from '../workouts/copies.js';
import { likelyBytesOf, MAX_FILE_BYTES, tooLarge } from './limits.js';

const TASKS = new URL('./tasks.js', import.meta.url);
const FILES_PER_BATCH = 20;
const LARGE_BYTES = 4 * MEGABYTE;
// Searching the largest ZIP may take as long as reading this many files.
const TIMEOUTS_PER_SEARCH = 10;

async function runTask(athleteId, { name, input, seconds, isBrief }) {
  try {
    return await inWorkerFor(athleteId, TASKS, name, input, { timeoutS: seconds, isBrief });
  } catch (error) {
    if (error.name === 'AbortError') throw new Refusal(413, 'fileTooSlow', { values: { seconds } });
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal(413, 'tooManySamples') : error;
  }
}

/** Two large files would hold both threads and could fill the memory, so athletes alternate. */
function runOn(file, { id }, task) {
  const run = () => runTask(id, task);
  if (likelyBytesOf(file) <= LARGE_BYTES) return run();
  return afterThoseIn(`large files ${id}`, () => afterThoseIn('large files', run));
}

function filesIn({ athlete, settings }, upload) {
  if (!upload.isArchive) return [upload];
  const seconds = TIMEOUTS_PER_SEARCH * settings.fileTimeoutS;
  return runOn(upload, athlete, { name: 'workoutFilesIn', input: upload, seconds });
}

async function copiesIn({ athlete, settings, now }, file, isBrief) {
  if (file.problem) throw new Refusal(400, file.problem);
  if ((file.unpackedSize ?? file.size) > MAX_FILE_BYTES) throw tooLarge();
  const seconds = settings.fileTimeoutS;
  return runOn(file, athlete, { name: 'prepareFile', input: { file, now }, seconds, isBrief });
}

/** It never rejects, so the upload isn't closed under a thread that still reads it. */
function readBatch(scope, files) {
  // A ZIP's files take both threads, each for only a moment.
  const isBrief = files.length > 1;
  return Promise.all(
    files.map((file) =>
      copiesIn(scope, file, isBrief).then(
        (copies) => ({ name: file.name, copies, refusal: null }),
        (refusal) => ({ name: file.name, copies: [], refusal }),
      ),
    ),
  );
}

/** One bad file doesn't keep the others out. */
async function storeBatch(scope, files) {
  const failed = files.find(({ refusal }) => refusal !== null && !(refusal instanceof Refusal));
  if (failed) throw failed.refusal;
  const stored = await storeCopies(
    scope,
    files.flatMap(({ copies }) => copies),
  );
  return files.map(({ name, copies, refusal }) => ({
    name,
    stored: stored.splice(0, copies.length),
    refusal,
  }));
}

/**
 * Gives `{ name, stored, refusal }` for each workout file, with `stored` as `storeCopies` answers.
 * `onProgress(results, fileCount)` follows each batch.
 */
export async function importUpload(scope, upload, onProgress = () => {}) {
  const files = await filesIn(scope, upload);
  const readFrom = (first) => readBatch(scope, files.slice(first, first + FILES_PER_BATCH));
  const results = [];

  // The threads read the next batch while the database stores this one.
  let reading = readFrom(0);
  try {
    while (results.length < files.length) {
      const batch = await reading;
      reading = readFrom(results.length + batch.length);
      results.push(...(await storeBatch(scope, batch)));
      onProgress(results, files.length);
    }
  } finally {
    await reading;
  }
  if (results.every(({ refusal }) => refusal !== null)) throw results[0].refusal;
  return results;
}
