// Finds what was deleted while the store kept no log, by comparing it with what the server holds.
import { DAY_MS } from '@passada/domain/calendar';

// A watch may write a reading each minute.
const SPAN_PER_REQUEST_MS = 7 * DAY_MS;

/**
 * The server may hold another phone's records, and some that this store no longer lets us read.
 * So only the time between each app's first and last record here is compared, up to `syncedAt`.
 */
function* spansOf(present, syncedAt) {
  for (const origin of new Set(present.map((record) => record.origin))) {
    const own = present.filter((record) => record.origin === origin);
    const times = own.map(({ at }) => Date.parse(at)).sort((a, b) => a - b);
    const end = Math.min(times.at(-1), Date.parse(syncedAt));
    for (let start = times[0]; start <= end; start += SPAN_PER_REQUEST_MS) {
      const [from, to] = [start, Math.min(start + SPAN_PER_REQUEST_MS, end)].map((ms) =>
        new Date(ms).toISOString(),
      );
      yield { origin, from, to };
    }
  }
}

/** `present` is `[{ externalId, origin, at }]`. `heldIn({ origin, from, to })` gives ids. */
export async function findDeleted(present, { syncedAt, heldIn }) {
  const presentIds = new Set(present.map(({ externalId }) => externalId));
  const deleted = new Set();
  for (const span of syncedAt === null ? [] : spansOf(present, syncedAt)) {
    for (const id of await heldIn(span)) if (!presentIds.has(id)) deleted.add(id);
  }
  return [...deleted];
}
