// What the import routes answer.
import {
  arrayOf,
  boolean,
  errorShape,
  integer,
  nullable,
  object,
  string,
  uuid,
} from '../http/shapes.js';
import { readWorkout, workoutsWithIds } from '../workouts/queries.js';
import { reportShape } from '../workouts/shapes.js';

const fileShape = object({
  name: string,
  workoutIds: arrayOf(uuid),
  isNew: boolean,
  error: nullable(errorShape),
});

export const importedShape = object({ workouts: arrayOf(reportShape), files: arrayOf(fileShape) });

export const progressShape = object({
  isDone: boolean,
  fileCount: { ...nullable(integer), description: 'Null while the ZIP is searched' },
  filesRead: integer,
  added: { ...integer, description: 'Workouts that are new' },
  known: { ...integer, description: 'Workouts that were already there' },
  refused: { ...integer, description: 'Files that could not be imported' },
  workouts: arrayOf(reportShape, { description: 'The first few' }),
  refusals: arrayOf(object({ name: string, error: errorShape }), { description: 'The first few' }),
  error: { ...nullable(errorShape), description: 'Why the whole upload was refused' },
});

export const errorOf = ({ t }, { code, values }) => ({
  code,
  message: t(`errors.${code}`, values),
});

export const workoutIdsOf = (stored) => [...new Set(stored.map(({ workoutId }) => workoutId))];

/** Takes what `importUpload` gave. */
export async function importedReply(scope, { isArchive }, results) {
  const ids = workoutIdsOf(results.flatMap(({ stored }) => stored));
  const workouts = isArchive
    ? await workoutsWithIds(scope, ids)
    : await Promise.all(ids.map((id) => readWorkout(scope, id)));
  const files = results.map(({ name, stored, refusal }) => ({
    name,
    workoutIds: workoutIdsOf(stored),
    isNew: stored.some(({ isNew }) => isNew),
    error: refusal && errorOf(scope, refusal),
  }));
  return { workouts, files };
}
