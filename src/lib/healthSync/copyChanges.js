// One pass over the health store, which sends the server whatever it doesn't have yet.
import { DAY_MS } from '@passada/domain/calendar';
import { clamp } from '@passada/domain/numbers';

import { ApiError } from '../../services/api';
import { phoneTimeZone } from '../../services/locale';
import { dayTotalFeed } from './dayTotalFeed';
import { workoutFeed } from './workoutFeed';

export const HISTORY_DAYS = 90;

// Deletions go last, so that a workout rewritten under a new id keeps its entry on the server.
const BATCH_SIZES = { workouts: 10, readings: 500, deletions: 500 };
const REFUSED_FOR_ITS_CONTENT = [400, 413];

const readingFeed = ({ name, changes }, { since }) => ({
  name,
  pages: (cursor) => changes(cursor, since),
});

/** Each feed's `pages(cursor)` yields `{ workouts?, readings?, deletions?, cursor }`. */
async function feedsOf(healthStore, span) {
  const { workouts, readings, dayTotals } = await healthStore.readers();
  return [
    ...workouts.map((log) => workoutFeed(log, span)),
    ...readings.map((log) => readingFeed(log, span)),
    ...dayTotals.map((totals) => dayTotalFeed(totals, span)),
  ];
}

function* batchesOf(page) {
  for (const [list, size] of Object.entries(BATCH_SIZES)) {
    const items = page[list] ?? [];
    for (let at = 0; at < items.length; at += size) yield { [list]: items.slice(at, at + size) };
  }
}

// A store doesn't say how much it holds, but it gives the oldest first.
function shareReached({ workouts, readings }, { since, now }) {
  const reached = workouts?.at(-1).startAt ?? readings?.at(-1).at ?? since;
  return clamp((new Date(reached) - since) / (now - since), 0, 1);
}

const stopsEveryFeed = (error) =>
  error instanceof ApiError && !REFUSED_FOR_ITS_CONTENT.includes(error.status);

/**
 * Resolves to whether every feed was copied. One that fails keeps its cursor and lets the others
 * go on. It throws when the server can take nothing, and stops early once `isWanted()` is false.
 */
export async function copyChanges(
  healthStore,
  link,
  { now, isWanted, send, onCursor, onProgress },
) {
  const since = new Date(new Date(link.lastSyncAt ?? now) - HISTORY_DAYS * DAY_MS);
  const span = { since, now, timeZone: phoneTimeZone() };
  const feeds = await feedsOf(healthStore, span);
  let isComplete = true;

  for (const [position, feed] of feeds.entries()) {
    try {
      for await (const page of feed.pages(link.cursors[feed.name])) {
        for (const batch of batchesOf(page)) {
          if (!isWanted()) return false;
          await send(batch);
          onProgress((position + shareReached(batch, span)) / feeds.length);
        }
        onCursor(feed.name, page.cursor);
      }
    } catch (error) {
      if (stopsEveryFeed(error)) throw error;
      isComplete = false;
    }
    onProgress((position + 1) / feeds.length);
  }
  return isComplete;
}
