// Works on the stored samples of an entry's copies, without stalling other requests.
import { sum } from '@passada/domain/numbers';

import { inWorkerFor } from '../core/workers.js';

const TASKS = new URL('./prepare.js', import.meta.url);

// Samples this small take a millisecond or two, less than the wait for a thread.
const INLINE_BYTES = 2 ** 13;

/** Calls a task of prepare.js with `input`, once each of its `ranked` copies has its `samples`. */
export async function withSamples({ db, athlete }, task, input) {
  const stored = await db('workoutCopies')
    .whereRaw('id = any(?)', [input.ranked.map(({ id }) => id)])
    .select('id', 'samples');
  const ranked = input.ranked.map(({ id, samples, figures, isWhole }) => ({
    samples: samples ?? stored.find((row) => row.id === id).samples,
    figures,
    isWhole,
  }));
  return sum(ranked, ({ samples }) => samples.length) <= INLINE_BYTES
    ? task({ ...input, ranked })
    : inWorkerFor(athlete.id, TASKS, task.name, { ...input, ranked });
}
