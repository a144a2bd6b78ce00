// One pass over the health store, which sends the server whatever it doesn't have yet.
import { DAY_MS } from '@passada/domain/calendar';
import { clamp } from '@passada/domain/numbers';

import { ApiError } from '../../services/api';
import { phoneTimeZone } from '../../services/locale';
import { dayTotalFeed } from './dayTotalFeed';
import { findDeleted } from './findDeleted';
import { workoutFeed } from './workoutFeed';

// The fitness estimate rests on 26 weeks of workouts.
export const HISTORY_DAYS = { workouts: 26 * 7, readings: 90, dayTotals: 90 };

// Deletions go last, so that a workout rewritten under a new id keeps its entry on the server.
const BATCH_SIZES = { workouts: 10, readings: 500, deletions: 500 };
const REFUSED_FOR_ITS_CONTENT = [400, 413];

const readingFeed = (log, span) => ({
  pages: (cursor) => log.changes(cursor, span.since, span.findDeleted),
});

const FEEDS = { workouts: workoutFeed, readings: readingFeed, dayTotals: dayTotalFeed };

/** Each has `name`, `kind`, `span`, and `pages(cursor)` of `{ workouts?, readings?, deletions?, cursor }`. */
async function feedsOf(healthStore, { lastSyncAt }, { now, heldIn }) {
  const readers = await healthStore.readers();
  return Object.entries(FEEDS).flatMap(([list, feedOf]) =>
    readers[list].map((reader) => {
      const { name, kind = 'workout' } = reader;
      const server = { syncedAt: lastSyncAt, heldIn: (part) => heldIn({ kind, ...part }) };
      const span = {
        since: new Date(new Date(lastSyncAt ?? now) - HISTORY_DAYS[list] * DAY_MS),
        now,
        timeZone: phoneTimeZone(),
        findDeleted: (present) => findDeleted(present, server),
      };
      return { name, kind, span, ...feedOf(reader, span) };
    }),
  );
}

function* batchesOf(page) {
  for (const [list, size] of Object.entries(BATCH_SIZES)) {
    const items = page[list] ?? [];
    for (let at = 0; at < items.length; at += size) yield { [list]: items.slice(at, at + size) };
  }
}

/** Null for a batch of deletions. */
function latestIn({ workouts = [], readings = [] }) {
  const times = [...workouts.map(({ startAt }) => startAt), ...readings.map(({ at }) => at)];
  return times.length > 0 ? new Date(Math.max(...times.map(Date.parse))) : null;
}

// A store doesn't say how much it holds, but it gives the oldest first.
const shareReached = (reached, { since, now }) => clamp((reached - since) / (now - since), 0, 1);

const stopsEveryFeed = (error) =>
  error instanceof ApiError && !REFUSED_FOR_ITS_CONTENT.includes(error.status);

/**
 * Resolves to the kinds that were `read`, and those that `failed`. One that fails keeps its cursor
 * and lets the others go on. It throws when the server can take nothing, and stops early once
 * `isWanted()` is false.
 */
export async function copyChanges(healthStore, link, pass) {
  const { isWanted, send, onCursor, onRecords, onProgress } = pass;
  const feeds = await feedsOf(healthStore, link, pass);
  const kinds = { read: [], failed: [] };

  for (const [position, feed] of feeds.entries()) {
    try {
      for await (const page of feed.pages(link.cursors[feed.name])) {
        for (const batch of batchesOf(page)) {
          if (!isWanted()) return kinds;
          await send(batch);
          const latest = latestIn(batch);
          if (latest === null) continue;
          onRecords(feed.kind, latest.toISOString());
          onProgress((position + shareReached(latest, feed.span)) / feeds.length);
        }
        onCursor(feed.name, page.cursor);
      }
      kinds.read.push(feed.kind);
    } catch (error) {
      if (stopsEveryFeed(error)) throw error;
      kinds.failed.push(feed.kind);
    }
    onProgress((position + 1) / feeds.length);
  }
  return kinds;
}
