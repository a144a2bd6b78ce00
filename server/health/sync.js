// Takes in one batch from the phone's health store, all in one transaction.
import { change, changeAthlete } from '../core/scope.js';
import { removeCopies, storeCopies } from '../workouts/copies.js';
import { changeReadings } from './readings.js';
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

const removeWorkouts = (scope, externalIds) =>
  externalIds.length ? removeCopies(scope, SOURCE, externalIds.flatMap(copyIdsOf)) : 0;

export async function syncHealthStore(outerScope, body) {
  const input = { source: SOURCE, athlete: outerScope.athlete, now: outerScope.now };
  const { workouts, readings, deletions } = await body.read(BATCH_READER, 'readBatch', input);

  return change(outerScope, async (scope) => {
    const goneWorkouts = await removeWorkouts(scope, deletions);
    const goneReadings = await changeReadings(scope, SOURCE, { deletions, rows: readings.kept });
    // The athlete is read again, since the readings may have moved their resting rate and zones.
    await changeAthlete(scope, scope.athlete.id, (fresh) => storeWorkouts(fresh, workouts.kept));

    return {
      workouts: workouts.kept.length,
      readings: readings.kept.length,
      deletions: goneWorkouts + goneReadings,
      skipped: [
        ...workouts.skipped.map((item) => ({ type: 'workout', ...item })),
        ...readings.skipped.map((item) => ({ type: 'reading', ...item })),
      ],
    };
  });
}
