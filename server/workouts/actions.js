// What an athlete does with a workout: add it, edit it and delete it.
import { problem } from '@passada/domain/fields';
import { editsOf, retyped, TYPED_FIELDS } from '@passada/domain/workouts/edits';
import { isPossibleSpeed } from '@passada/domain/workouts/input';
import { rankCopies } from '@passada/domain/workouts/ranking';
import { ValidationError } from 'yup';

import { Refusal } from '../core/refusal.js';
import { change } from '../core/scope.js';
import { eraseOwnCopies, storeCopies } from './copies.js';
import { refreshEntries } from './entries.js';
import { prepareNormal, readSamples, trimStored } from './prepare.js';
import { copiesOf, findEntry, readWorkout } from './queries.js';
import { KEPT_ON_REWRITE } from './rows.js';
import { withSamples } from './samples.js';

const UPLOAD = new URL('./upload.js', import.meta.url);

function checkSpeed(figures) {
  if (!isPossibleSpeed(figures)) throw new ValidationError(problem('tooFast'), null, 'distanceM');
}

/** The entry's typed copy with the figures that `request` types again, as a list of none or one. */
async function retype({ db }, copies, request) {
  const typed = copies.find((copy) => copy.source === 'manual');
  const asks = (field) => request[field] !== undefined;
  if (!typed && TYPED_FIELDS.some(asks)) throw new Refusal(409, 'notTyped');
  if (!typed || ![...TYPED_FIELDS, 'distanceM'].some(asks)) return [];

  const { samples, ...kept } = await db('workoutCopies')
    .where({ id: typed.id })
    .first('samples', ...KEPT_ON_REWRITE);
  const copy = retyped(readSamples(samples), request);
  checkSpeed(copy.totals);
  return [{ ...prepareNormal(copy), ...kept }];
}

/** The samples stay whole, so a later trim can move the end back again. */
async function trimmedAtFor(scope, entry, copies, keptS) {
  if (keptS === null) return null;
  const { trim } = await readWorkout(scope, entry.id);
  if (trim === null) throw new Refusal(409, 'notARecording');
  const { untrimmedS } = trim;
  if (keptS > untrimmedS) {
    throw new Refusal(400, 'trimTooLate', { values: { end: scope.format.duration(untrimmedS) } });
  }
  if (keptS === untrimmedS) return null;
  return new Date(
    await withSamples(scope, trimStored, { ranked: rankCopies(copies, null), keptS }),
  );
}

/** Takes a `request` of `editsSchema`. A refusal undoes all of it. */
export const editWorkout = (outer, id, request) =>
  change(outer, async (scope) => {
    const entry = await findEntry(scope, id);
    const copies = await copiesOf(scope, entry);
    const incoming = await retype(scope, copies, request);
    const edited = { ...entry, ...editsOf(request) };
    if (request.keptS !== undefined) {
      edited.trimmedAt = await trimmedAtFor(scope, entry, copies, request.keptS);
    }
    const linked = await refreshEntries(scope, [...copies, ...incoming], { incoming, edited });

    // The edit may have merged it into another entry.
    const { workoutId } = linked.find((copy) => copy.id === copies[0].id);
    const workout = await readWorkout(scope, workoutId);
    if (request.distanceM) checkSpeed(workout);
    return workout;
  });

export async function addWorkout(outer, body) {
  const { prepared, edits } = await body.read(UPLOAD, 'readUpload', { now: outer.now });
  return change(outer, async (scope) => {
    const [{ outcome, workoutId }] = await storeCopies(scope, [prepared]);
    if (outcome === 'deleted') return { externalId: prepared.externalId, deleted: true };
    const isEdited = outcome === 'added' && Object.keys(edits).length > 0;
    return isEdited ? editWorkout(scope, workoutId, edits) : readWorkout(scope, workoutId);
  });
}

/** Gives the workout as it was, or what is left of it where a synced copy stays. */
export const deleteWorkout = (outer, id) =>
  change(outer, async (scope) => {
    const entry = await findEntry(scope, id);
    const copies = await copiesOf(scope, entry);
    const erased = await eraseOwnCopies(scope, { workoutId: entry.id, isReplaced: false });
    if (!erased) throw new Refusal(409, 'syncedWorkout');
    if (erased < copies.length) return readWorkout(scope, entry.id);
    return { ...entry, route: null, deleted: true };
  });
