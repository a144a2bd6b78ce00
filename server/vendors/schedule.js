// What each link has to do, and when. Its tasks wait in its row, so a restart loses none of them.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { addDays, HOUR_MS, instantIn } from '@passada/domain/calendar';

import { found } from '../core/refusal.js';
import { change } from '../core/scope.js';
import { ownLinks, updateLink } from './links.js';

const HISTORY_DAYS = 90;
// A watch can go days without meeting its phone, and vendors list workouts by when they started.
const OVERLAP_DAYS = 7;
const STALLED_MS = 45_000;

export const PUSH_TO_WATCH = { kind: 'watch' };

export const queueOf = (vendorId) => `sync-${vendorId}`;

export const isImporting = ({ importProgressAt }, now) =>
  importProgressAt !== null && now - importProgressAt < STALLED_MS;

export const wake = (context, { id, userId, vendor }) =>
  context.jobs.send(context, queueOf(vendor), { id, userId }, { singletonKey: id });

/** Work that is already waiting gets a new id, so it is done again if it is under way just now. */
export function withWork(tasks, works) {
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

export async function sweep(context, now) {
  const due = await context
    .db('linkedAccounts')
    .where('dueAt', '<=', now)
    .whereIn('vendor', Object.keys(context.settings.vendors))
    .select('id', 'userId', 'vendor');
  for (const link of due) await wake(context, link);
}
