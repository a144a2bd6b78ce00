// Analyses again the copies whose digest a migration has cleared, and derives their entries anew.
import { changeAthlete } from '../core/scope.js';
import { refreshEntries } from './entries.js';
import { prepareNormal, readSamples } from './prepare.js';
import { KEPT_ON_REWRITE } from './rows.js';

const ENTRIES_PER_BATCH = 50;

const unprepared = (db) => db('workoutCopies').whereRaw('digest is null and not deleted');

async function prepareBatch(scope) {
  const { db, athlete } = scope;
  const entryIds = unprepared(db)
    .where({ userId: athlete.id })
    .orderBy('startAt')
    .limit(ENTRIES_PER_BATCH)
    .select('workoutId');
  const stored = await db('workoutCopies')
    .whereIn('workoutId', entryIds)
    .select('samples', ...KEPT_ON_REWRITE);
  const incoming = stored.map(({ samples, ...kept }) => ({
    ...prepareNormal(readSamples(samples)),
    ...kept,
  }));
  await refreshEntries(scope, incoming, { incoming });
  return incoming.length;
}

/** Each batch is a transaction, so an upgrade that is interrupted goes on where it stopped. */
export async function catchUp(context) {
  for (const { userId } of await unprepared(context.db).distinct('userId')) {
    while (await changeAthlete(context, userId, prepareBatch));
  }
}
