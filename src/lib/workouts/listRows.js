// Lays out the list of workouts: queued ones among the rest, under a heading for each week.
import { weekStartOf } from '@passada/domain/calendar';

const newestFirst = (a, b) =>
  Date.parse(b.date) - Date.parse(a.date) || Date.parse(b.startAt) - Date.parse(a.startAt);

/** The oldest week has no total while more pages remain, since part of it may be missing. */
export function listRows(stored, queued, hasMore) {
  const uploadedIds = new Set(stored.map((workout) => workout.externalId));
  const workouts = [...queued.filter(({ id }) => !uploadedIds.has(id)), ...stored];
  const rows = [];
  let week = null;
  for (const workout of workouts.sort(newestFirst)) {
    const weekStart = weekStartOf(workout.date);
    if (week?.weekStart !== weekStart) {
      week = { type: 'week', key: weekStart, weekStart, totalS: 0 };
      rows.push(week);
    }
    if (!workout.excluded) week.totalS += workout.durationS;
    rows.push({ type: 'workout', key: workout.id, workout });
  }
  if (hasMore && week) week.totalS = null;
  return rows;
}
