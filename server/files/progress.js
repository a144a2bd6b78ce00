// An import that goes on after its request is answered. Its progress is kept in the database, so a
// phone can ask any process, and one that lost its connection needn't send a gigabyte again.
import { DAY_MS } from '@passada/domain/calendar';

import { afterThoseIn } from '../core/lines.js';
import { found, Refusal } from '../core/refusal.js';
import { change } from '../core/scope.js';
import { workoutsWithIds } from '../workouts/queries.js';
import { importUpload } from './import.js';
import { errorOf, workoutIdsOf } from './replies.js';

const SAVE_EVERY_MS = 1000;
// An import that has been silent for this long died with its process.
const ABANDONED_MS = 30_000;
const MOST_LISTED = 10;
const LONGEST_NAME = 200;

function progressOf(scope, results, fileCount) {
  const stored = results.flatMap((result) => result.stored);
  const refused = results.filter(({ refusal }) => refusal !== null);
  const added = stored.filter(({ isNew }) => isNew).length;
  return {
    isDone: false,
    fileCount,
    filesRead: results.length,
    added,
    known: stored.length - added,
    refused: refused.length,
    workoutIds: workoutIdsOf(stored.slice(0, MOST_LISTED)),
    refusals: refused.slice(0, MOST_LISTED).map(({ name, refusal }) => ({
      name: name.split('/').at(-1).slice(-LONGEST_NAME),
      error: errorOf(scope, refusal),
    })),
    error: null,
  };
}

const save = (scope, id, progress) =>
  change(scope, ({ db, athlete, now }) =>
    db('imports')
      .insert({ userId: athlete.id, id, progress, updatedAt: now })
      .onConflict(['userId', 'id'])
      .merge(),
  );

async function importAndSave(scope, id, upload, onSaved) {
  let latest = { results: [], fileCount: null };
  const saveLatest = (ending) =>
    save(scope, id, { ...progressOf(scope, latest.results, latest.fileCount), ...ending }).then(
      onSaved,
    );

  // A save that fails is made up for by the next.
  const timer = setInterval(() => saveLatest().catch(() => {}), SAVE_EVERY_MS).unref();
  let error = null;
  try {
    await importUpload(scope, upload, (results, fileCount) => (latest = { results, fileCount }));
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    error = errorOf(scope, refusal);
  } finally {
    clearInterval(timer);
  }
  await saveLatest({ isDone: true, error });
}

/** `onSaved()` follows each save. An athlete's imports run one by one, which bounds the disk used. */
export const importWithProgress = (scope, id, upload, onSaved) =>
  afterThoseIn(`imports ${scope.athlete.id}`, () => importAndSave(scope, id, upload, onSaved));

export async function readProgress(scope, id) {
  const { db, athlete, now } = scope;
  const { progress, updatedAt } = found(
    await db('imports').where({ userId: athlete.id, id }).first(),
  );
  if (!progress.isDone && now - updatedAt > ABANDONED_MS) throw new Refusal(404, 'notFound');
  return { ...progress, workouts: await workoutsWithIds(scope, progress.workoutIds) };
}

export const forgetOldImports = ({ db }, now) =>
  db('imports')
    .where('updatedAt', '<', new Date(now - 7 * DAY_MS))
    .delete();
