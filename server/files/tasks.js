// The parts of an import that run in a worker thread.
import { startProblem } from '@passada/domain/workouts/copy';

import { prepareCopy } from '../workouts/prepare.js';
import { readWorkoutFile } from './read.js';
import { bytesOf } from './zip.js';

export { workoutFilesIn } from './archive.js';

export async function prepareFile({ file, now }) {
  const copies = await readWorkoutFile(bytesOf(file));
  // A logger's first fixes, from before its clock was set, must not keep the real outing out.
  const dated = copies.filter(({ startAt }) => !startProblem(startAt, now));
  return (dated.length > 0 ? dated : copies).map((copy) => prepareCopy(copy, now));
}
