// What an athlete does with a workout: add it, edit it, trim it and delete it.
import { Refusal } from '../core/refusal.js';
import { change } from '../core/scope.js';
import { inWorker } from '../core/workers.js';
import { readBody } from '../http/largeBodies.js';
import { eraseOwnCopies, storeCopies } from './copies.js';
import { refreshEntries } from './entries.js';
import { copiesOf, findEntry, lengthS, readWorkout } from './queries.js';

const UPLOAD = new URL('./upload.js', import.meta.url);
const PREPARE = new URL('./prepare.js', import.meta.url);

/** Saves changes to an entry and to the analyses of its copies, then derives it again. */
const revise = (outer, id, columns, analyses = []) =>
  change(outer, async (scope) => {
    const entry = await findEntry(scope, id);
    const before = await copiesOf(scope, entry, ['startAt', 'endAt', 'workoutId']);
    if (Object.keys(columns).length)
      await scope.db('workouts').where({ id: entry.id }).update(columns);
    for (const { copyId, ...analysis } of analyses) {
      await scope.db('workoutCopies').where({ id: copyId, deleted: false }).update(analysis);
    }
    const isOnlyNote = !analyses.length && Object.keys(columns).every((name) => name === 'note');
    if (!isOnlyNote) await refreshEntries(scope, before);
    return readWorkout(scope, id);
  });

const analyseAgain = async (copy, task, options) => ({
  copyId: copy.id,
  ...(await inWorker(PREPARE, task, { samples: copy.samples, ...options })),
});

export async function addWorkout(outer, bytes) {
  const { prepared, effort } = await readBody(UPLOAD, 'readUpload', { bytes, now: outer.now });
  return change(outer, async (scope) => {
    const [{ outcome, workoutId }] = await storeCopies(scope, [prepared]);
    if (outcome === 'deleted') return { externalId: prepared.externalId, deleted: true };
    const isRated = outcome === 'added' && effort;
    return isRated ? revise(scope, workoutId, { effort }) : readWorkout(scope, workoutId);
  });
}

export async function editWorkout(scope, id, { sport, ...edits }) {
  if (!sport) return revise(scope, id, edits);
  // What counts as an impossible jump depends on the sport, so tracks are measured again.
  const copies = await copiesOf(scope, await findEntry(scope, id), ['samples', 'startAt', 'endAt']);
  const analyses = await Promise.all(
    copies.map((copy) => analyseAgain(copy, 'analyseAs', { sport, endS: lengthS(copy) })),
  );
  return revise(scope, id, { ...edits, chosenSport: sport }, analyses);
}

/** The samples stay whole, so a later trim can move the end back again. */
export async function trimWorkout(scope, id, durationS) {
  const entry = await findEntry(scope, id);
  const copies = await copiesOf(scope, entry, ['samples', 'untrimmedS']);
  const recorded = copies.find((copy) => copy.source === 'phone');
  if (!recorded) throw new Refusal(409, 'notARecording');
  if (durationS > recorded.untrimmedS) {
    const values = { end: scope.format.duration(recorded.untrimmedS) };
    throw new Refusal(400, 'trimTooLate', { values });
  }
  const analysis = await analyseAgain(recorded, 'analyseFirst', { sport: entry.sport, durationS });
  return revise(scope, id, {}, [analysis]);
}

/** Gives the workout as it was, or what is left of it where a synced copy stays. */
export const deleteWorkout = (outer, id) =>
  change(outer, async (scope) => {
    const entry = await findEntry(scope, id);
    const copies = await copiesOf(scope, entry, []);
    const erased = await eraseOwnCopies(scope, entry.id);
    if (!erased) throw new Refusal(409, 'syncedWorkout');
    if (erased < copies.length) return readWorkout(scope, entry.id);
    return { ...entry, route: null, deleted: true };
  });
