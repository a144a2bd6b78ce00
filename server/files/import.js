// Imports an uploaded file, or each file of an uploaded ZIP.
import { afterThoseIn } from '../core/lines.js';
import { Refusal } from '../core/refusal.js';
import { inWorker } from '../core/workers.js';
import { storeCopies } from '../workouts/copies.js';
import { readWorkout, workoutsWithIds } from '../workouts/queries.js';

const TASKS = new URL('./tasks.js', import.meta.url);

// Files are read one at a time, since a large one can fill a thread's memory. Athletes alternate,
// so nobody waits behind another's whole archive, and recordings always have a thread left.
const inTurn = (athleteId, work) =>
  afterThoseIn(`files ${athleteId}`, () => afterThoseIn('files', work));

async function readWithin(seconds, input) {
  try {
    const signal = AbortSignal.timeout(seconds * 1000);
    return await inWorker(TASKS, 'readUpload', input, { signal });
  } catch (error) {
    if (error.name === 'AbortError') throw new Refusal(413, 'fileTooSlow', { values: { seconds } });
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal(413, 'tooManySamples') : error;
  }
}

const read = ({ athlete, now, settings }, file) =>
  inTurn(athlete.id, () => readWithin(settings.fileTimeoutS, { ...file, now }));

async function store(scope, name, copies) {
  const stored = await storeCopies(scope, copies);
  return {
    name,
    workoutIds: [...new Set(stored.map(({ workoutId }) => workoutId))],
    isNew: stored.some(({ outcome }) => outcome === 'added'),
    error: null,
  };
}

/** One bad file doesn't keep the rest of its archive out. */
const importEntry = (scope, path, entry) =>
  read(scope, { path, entry }).then(
    ({ copies }) => store(scope, entry.name, copies),
    (refusal) => {
      if (!(refusal instanceof Refusal)) throw refusal;
      const { code, values } = refusal;
      const error = { code, message: scope.t(`errors.${code}`, values) };
      return { name: entry.name, workoutIds: [], isNew: false, error, refusal };
    },
  );

async function importArchive(scope, path, entries) {
  const files = [];
  for (const entry of entries) files.push(await importEntry(scope, path, entry));
  if (files.every(({ refusal }) => refusal)) throw files[0].refusal;
  const ids = files.flatMap(({ workoutIds }) => workoutIds);
  return { files, workouts: await workoutsWithIds(scope, ids) };
}

export async function importUpload(scope, { name, path }) {
  const { copies, entries } = await read(scope, { path });
  if (entries) return importArchive(scope, path, entries);
  const file = await store(scope, name, copies);
  const workouts = await Promise.all(file.workoutIds.map((id) => readWorkout(scope, id)));
  return { files: [file], workouts };
}
