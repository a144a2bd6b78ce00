// Takes what a vendor delivers down the same paths as every other source's workouts and readings.
import { DAY_MS } from '@passada/domain/calendar';
import { copyProblem, normalCopy } from '@passada/domain/workouts/copy';

import { announce } from '../core/scope.js';
import { inWorkerFor } from '../core/workers.js';
import { removeAllReadings, removeReadings, storeReadings } from '../health/readings.js';
import { removeCopies, storeCopies } from '../workouts/copies.js';
import { prepareCopy } from '../workouts/prepare.js';

const WORKOUT_FILE = new URL('./workoutFile.js', import.meta.url);

// A file costs a call, so only the workouts that count in today's load get their samples.
const FILE_DAYS = 28;

const idsOf = (records) => records.map(({ externalId }) => externalId);

async function newAmong({ db, athlete }, source, workouts) {
  const stored = await db('workoutCopies')
    .where({ userId: athlete.id, source })
    .whereIn('externalId', idsOf(workouts))
    .select('externalId');
  const known = idsOf(stored);
  return workouts.filter(({ externalId }) => !known.includes(externalId));
}

/** Stores a delivery. Gives the work `following` from it, and the kinds of record left `unread`. */
export async function storeDelivery(scope, source, delivery = {}) {
  const { workouts = [], prepared = [], readings = [], removedIds } = delivery;
  const hasFiles = Boolean(scope.settings.vendors[source].fileOf);
  const possible = workouts
    .filter((workout) => workout !== null && !copyProblem(workout, scope.now))
    .map((workout) => normalCopy({ ...workout, source }));
  // A summary that comes again must not replace the copy that its file has since filled in.
  const copies = hasFiles ? await newAmong(scope, source, possible) : possible;

  await storeCopies(scope, [...prepared, ...copies.map((copy) => prepareCopy(copy, scope.now))]);
  const { skipped } = await storeReadings(scope, source, readings);
  if (removedIds) {
    await removeCopies(scope, source, removedIds);
    await removeReadings(scope, source, removedIds);
  }

  const following = copies
    .filter(({ startAt }) => hasFiles && scope.now - new Date(startAt) < FILE_DAYS * DAY_MS)
    .sort((a, b) => b.startAt.localeCompare(a.startAt))
    .map((summary) => ({ kind: 'file', summary }));
  const unread = [
    possible.length < workouts.length && 'workouts',
    // A value that a body can't have is how a device says that it measured nothing.
    skipped.some(({ code }) => code !== 'impossibleValue') && 'readings',
  ];
  return { following, unread: unread.filter(Boolean) };
}

/** Delivers a workout's file in place of its summary. With no file, the summary stays. */
export async function fetchFile({ context, link, vendor, client }, { summary }) {
  const bytes = await vendor.fileOf(client, summary.externalId);
  if (!bytes) return {};
  const input = { bytes, summary, now: context.clock.now() };
  return { prepared: await inWorkerFor(link.userId, WORKOUT_FILE, 'prepareFile', input) };
}

export async function removeAllFrom(scope, source) {
  const { db, athlete } = scope;
  const itsEntries = db('workoutCopies').where({ userId: athlete.id, source }).select('workoutId');
  const workouts = await db('workouts').whereIn('id', itsEntries).select('id', 'date');
  await removeCopies(scope, source);
  const readings = await removeAllReadings(scope, source);
  await announce(scope, 'sourceRemoved', { workouts, readings });
}
