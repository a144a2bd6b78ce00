// What a task's success or trouble makes of its link.
import { HOUR_MS, MINUTE_MS } from '@passada/domain/calendar';
import { clamp } from '@passada/domain/numbers';

import { withWork } from './schedule.js';

const MOST_TRIES = 6;
const USUAL_PAUSE_S = 90;
const LONGEST_PAUSE_S = 86_400;

const without = (tasks, { id }) => tasks.filter((task) => task.id !== id);

/** A link's `unreadOn` has the last date on which each kind of record could not be read. */
const withUnread = ({ unreadOn }, kinds, today) => ({
  ...unreadOn,
  ...Object.fromEntries(kinds.map((kind) => [kind, today])),
});

/** The link's fields once `task` is done, with what `storeDelivery` gave. */
export function afterSuccess({ now, today }, link, task, { following, unread }) {
  const tasks = withWork(without(link.tasks, task), following);
  const isTroubled = tasks.some(({ tries }) => tries);
  return {
    tasks,
    problem: isTroubled ? link.problem : null,
    refusedSince: isTroubled ? link.refusedSince : null,
    unreadOn: withUnread(link, unread, today),
    lastSyncAt: task.work.kind === 'watch' ? link.lastSyncAt : now,
    importProgressAt: link.importProgressAt && tasks.length ? now : null,
  };
}

/** The link's fields once `task` has met trouble. */
export function afterTrouble({ now, today, settings }, link, task, { code, waitS }) {
  const stopped = { problem: code, importProgressAt: null };
  if (code === 'rateLimited') {
    const pauseS = clamp(waitS || USUAL_PAUSE_S, 0, LONGEST_PAUSE_S);
    const dueAt = new Date(now.getTime() + pauseS * 1000);
    return { ...stopped, dueAt, pausedUntil: dueAt };
  }

  const tries = task.tries + 1;
  const retrying = {
    ...stopped,
    dueAt: new Date(now.getTime() + Math.min(2 ** task.tries, 60) * MINUTE_MS),
    tasks: link.tasks.map((one) => (one.id === task.id ? { ...one, tries } : one)),
  };
  if (code === 'expired') {
    const { doubtHours = 0 } = settings.vendors[link.vendor];
    const refusedSince = link.refusedSince ?? now;
    const isDoubted = now - refusedSince < doubtHours * HOUR_MS;
    return isDoubted
      ? { ...retrying, refusedSince }
      : { ...stopped, status: 'expired', problem: null, dueAt: null };
  }
  if (tries < MOST_TRIES || code === 'unreachable') return retrying;

  const { kind } = task.work;
  return {
    ...retrying,
    tasks: without(link.tasks, task),
    // Giving up on a feed leaves a gap, which the next catch-up closes by starting over.
    caughtUpOn: kind === 'feed' ? null : link.caughtUpOn,
    unreadOn: withUnread(link, kind === 'file' ? ['files'] : [], today),
  };
}
