// Takes what a vendor delivers down the same paths as every other source's workouts and readings.
import { DAY_MS } from '@passada/domain/calendar';
import { copyProblem, normalCopy } from '@passada/domain/workouts/copy';

import { inWorker } from '../core/workers.js';
import { removeReadings, storeReadings } from '../health/readings.js';
import { removeCopies, storeCopies } from '../workouts/copies.js';
import { prepareCopy } from '../workouts/prepare.js';

const WORKOUT_FILE = new URL('./workoutFile.js', import.meta.url);

// A file costs a call, so only the workouts that count in today's load get their samples.
const FILE_DAYS = 28;

const idsOf = (records) => records.map(({ externalId }) => externalId);

const storedIn = ({ db, athlete }, table, source) =>
  db(table).where({ userId: athlete.id, source }).distinct('externalId');

async function newAmong(scope, source, workouts) {
  const stored = storedIn(scope, 'workoutCopies', source).whereIn('externalId', idsOf(workouts));
  const known = idsOf(await stored);
  return workouts.filter(({ externalId }) => !known.includes(externalId));
}

/** Stores a delivery, and gives the work that follows from it. */
export async function storeDelivery(scope, source, delivery = {}) {
  const { workouts = [], prepared = [], readings = [], removedIds } = delivery;
  const hasFiles = Boolean(scope.settings.vendors[source].fileOf);
  const possible = workouts
    .filter((workout) => !copyProblem(workout, scope.now))
    .map((workout) => normalCopy({ ...workout, source }));
  // A summary that comes again must not replace the copy that its file has since filled in.
  const copies = hasFiles ? await newAmong(scope, source, possible) : possible;

  await storeCopies(scope, [...prepared, ...copies.map((copy) => prepareCopy(copy, scope.now))]);
  if (readings.length) await storeReadings(scope, source, readings);
  if (removedIds) {
    await removeCopies(scope, source, removedIds);
    await removeReadings(scope, source, removedIds);
  }

  return copies
    .filter(({ startAt }) => hasFiles && scope.now - new Date(startAt) < FILE_DAYS * DAY_MS)
    .sort((a, b) => b.startAt.localeCompare(a.startAt))
    .map((summary) => ({ kind: 'file', summary }));
}

/** Delivers a workout's file in place of its summary. With no file, the summary stays. */
export async function fetchFile({ context, vendor, client }, { summary }) {
  const bytes = await vendor.fileOf(client, summary.externalId);
  if (!bytes) return {};
  const input = { bytes, summary, now: context.clock.now() };
  return { prepared: await inWorker(WORKOUT_FILE, 'prepareFile', input) };
}

export async function removeAllFrom(scope, source) {
  await removeCopies(scope, source);
  await removeReadings(scope, source, idsOf(await storedIn(scope, 'readings', source)));
}
