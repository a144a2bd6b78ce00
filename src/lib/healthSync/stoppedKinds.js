// The kinds of data that no longer arrive from the health store, and why.
import { DAY_MS } from '@passada/domain/calendar';

// iOS never says that a type was refused, and neither store says that a watch's app went quiet.
const DAILY_KINDS = ['sleep', 'restHr', 'hrv', 'steps'];
const SILENT_AFTER_MS = 4 * DAY_MS;

/**
 * Takes the time of each kind's latest record, and the kinds that a sync `read` and that `failed`.
 * Gives the kinds for each cause.
 */
export function stoppedKinds(latestAt, { read, failed }, now) {
  const seen = Object.keys(latestAt).filter((kind) => !failed.includes(kind));
  const isSilent = (kind) =>
    DAILY_KINDS.includes(kind) && now - new Date(latestAt[kind]) > SILENT_AFTER_MS;
  return {
    failed: [...new Set(failed)],
    refused: seen.filter((kind) => !read.includes(kind)),
    silent: seen.filter((kind) => read.includes(kind) && isSilent(kind)),
  };
}
