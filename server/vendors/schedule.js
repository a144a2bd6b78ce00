// What each link has to do, and when. Its tasks wait in its row, so a restart loses none of them.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { addDays, HOUR_MS, instantIn, MINUTE_MS } from '@passada/domain/calendar';
import { clamp } from '@passada/domain/numbers';

import { found } from '../core/refusal.js';
import { change } from '../core/scope.js';
import { ownLinks, updateLink } from './links.js';

const HISTORY_DAYS = 90;
// A watch can go days without meeting its phone, and vendors list workouts by when they started.
const OVERLAP_DAYS = 7;
const MOST_TRIES = 6;
const STALLED_MS = 45_000;
const USUAL_PAUSE_S = 90;
const LONGEST_PAUSE_S = 86_400;

export const PUSH_TO_WATCH = { kind: 'watch' };

export const queueOf = (vendorId) => `sync-${vendorId}`;

export const isImporting = (link, now) => now - link.importProgressAt < STALLED_MS;

export const wake = (context, { id, userId, vendor }) =>
  context.jobs.send(context, queueOf(vendor), { id, userId }, { singletonKey: id });

/** Work that is already waiting gets a new id, so it is done again if it is under way just now. */
function withWork(tasks, works) {
  const isAskedAgain = (task) => works.some((work) => isDeepStrictEqual(work, task.work));
  return [
    ...tasks.filter((task) => !isAskedAgain(task)),
    ...works.map((work) => ({ id: randomUUID(), tries: 0, work })),
  ];
}

export async function addWork(scope, link, works) {
  await updateLink(scope, link, { tasks: withWork(link.tasks, works), dueAt: scope.now });
  await wake(scope, link);
}

const urgencyOf = ({ work }) => ['delivery', 'feed', 'watch', 'file'].indexOf(work.kind);

/** A task that keeps failing goes last, so it holds up no other. */
export const nextTaskOf = ({ tasks }) =>
  tasks.toSorted((a, b) => a.tries - b.tries || urgencyOf(a) - urgencyOf(b))[0];

export const feedWork = (feed, today, lastReadOn = today) => ({
  kind: 'feed',
  feed,
  since: addDays(lastReadOn, -OVERLAP_DAYS),
  today,
});

/** Asks for all that webhooks may have missed; the first time, for the whole history. */
export function beginCatchUp(scope, link) {
  const { now, today, athlete } = scope;
  const vendor = scope.settings.vendors[link.vendor];
  const lastReadOn = link.caughtUpOn ?? addDays(today, OVERLAP_DAYS - HISTORY_DAYS);
  const reads = Object.keys(vendor.feeds).map((feed) => feedWork(feed, today, lastReadOn));
  // Each midnight, another day comes within the watch's seven.
  const midnight = instantIn(athlete.timeZone, addDays(today, 1));
  return updateLink(scope, link, {
    tasks: withWork(link.tasks, vendor.watch ? [...reads, PUSH_TO_WATCH] : reads),
    dueAt: now,
    caughtUpOn: today,
    catchUpAt: vendor.watch ? midnight : new Date(now.getTime() + vendor.catchUpHours * HOUR_MS),
  });
}

export const syncNow = (outer, vendor) =>
  change(outer, async (scope) => {
    const link = found(await ownLinks(scope).where({ vendor, status: 'connected' }).first());
    await beginCatchUp(scope, await updateLink(scope, link, { problem: null }));
    await wake(scope, link);
  });

const without = (tasks, { id }) => tasks.filter((task) => task.id !== id);

/** The link's fields once `task` is done, and has led to the work in `following`. */
export function afterSuccess({ now }, link, task, following) {
  const tasks = withWork(without(link.tasks, task), following);
  return {
    tasks,
    problem: tasks.some(({ tries }) => tries) ? link.problem : null,
    lastSyncAt: task.work.kind === 'watch' ? link.lastSyncAt : now,
    importProgressAt: link.importProgressAt && tasks.length ? now : null,
  };
}

/** The link's fields once `task` has met trouble. */
export function afterTrouble({ now }, link, task, { code, waitS }) {
  const stopped = { problem: code, importProgressAt: null };
  if (code === 'expired') return { ...stopped, status: 'expired', problem: null, dueAt: null };
  if (code === 'rateLimited') {
    const pauseS = clamp(waitS || USUAL_PAUSE_S, 0, LONGEST_PAUSE_S);
    const dueAt = new Date(now.getTime() + pauseS * 1000);
    return { ...stopped, dueAt, pausedUntil: dueAt };
  }

  const tries = task.tries + 1;
  const dueAt = new Date(now.getTime() + Math.min(2 ** task.tries, 60) * MINUTE_MS);
  if (tries < MOST_TRIES || code === 'unreachable') {
    const tasks = link.tasks.map((one) => (one.id === task.id ? { ...one, tries } : one));
    return { ...stopped, dueAt, tasks };
  }
  // Giving up on a feed leaves a gap, which the next catch-up closes by starting over.
  const caughtUpOn = task.work.kind === 'feed' ? null : link.caughtUpOn;
  return { ...stopped, dueAt, tasks: without(link.tasks, task), caughtUpOn };
}

export async function sweep(context, now) {
  const due = await context
    .db('linkedAccounts')
    .where('dueAt', '<=', now)
    .whereIn('vendor', Object.keys(context.settings.vendors))
    .select('id', 'userId', 'vendor');
  for (const link of due) await wake(context, link);
}
