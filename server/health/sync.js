// Takes in one batch from the phone's health store, all in one transaction.
import { change, changeAthlete } from '../core/scope.js';
import { readBody } from '../http/largeBodies.js';
import { removeCopies, storeCopies } from '../workouts/copies.js';
import { removeReadings, storeRows } from './readings.js';
import { copyIdsOf } from './incomingWorkouts.js';

const SOURCE = 'healthStore';
const BATCH_READER = new URL('./batch.js', import.meta.url);

async function storeWorkouts(scope, workouts) {
  if (!workouts.length) return;
  const copies = workouts.flatMap((workout) => workout.copies);
  // An edit in the store can change a workout's number of legs.
  const current = new Set(copies.map(({ externalId }) => externalId));
  const formerIds = workouts.flatMap(({ externalId }) => copyIdsOf(externalId));
  await storeCopies(scope, copies);
  await removeCopies(
    scope,
    SOURCE,
    formerIds.filter((id) => !current.has(id)),
  );
}

async function removeRecords(scope, externalIds) {
  if (!externalIds.length) return 0;
  const readings = await removeReadings(scope, SOURCE, externalIds);
  return readings + (await removeCopies(scope, SOURCE, externalIds.flatMap(copyIdsOf)));
}

export async function syncHealthStore(outerScope, bytes) {
  const input = { bytes, source: SOURCE, athlete: outerScope.athlete, now: outerScope.now };
  const { workouts, readings, deletions } = await readBody(BATCH_READER, 'readBatch', input);

  return change(outerScope, async (scope) => {
    const removed = await removeRecords(scope, deletions);
    await storeRows(scope, SOURCE, readings.kept);
    // The athlete is read again, since the readings may have moved their resting rate and zones.
    await changeAthlete(scope, scope.athlete.id, (fresh) => storeWorkouts(fresh, workouts.kept));

    return {
      workouts: workouts.kept.length,
      readings: readings.kept.length,
      deletions: removed,
      skipped: [
        ...workouts.skipped.map((item) => ({ type: 'workout', ...item })),
        ...readings.skipped.map((item) => ({ type: 'reading', ...item })),
      ],
    };
  });
}
