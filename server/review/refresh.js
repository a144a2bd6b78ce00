// Keeps each review true to its workout, and to the session that the workout completes.
import { reviewOf, sessionForReview } from '@passada/domain/review';

import { matchedWeeksBetween } from '../plan/view.js';
import { readTimelines, workoutsWithIds } from '../workouts/queries.js';
import { ownReviews } from './queries.js';

// A long ride's timeline is some tens of kilobytes, and a sync may bring hundreds at once.
const BATCH = 250;

const SAVE = `
  insert into reviews (user_id, workout_id, date, session, content)
  select ?, * from json_to_recordset(?) as made (id uuid, date date, session json, content json)
  on conflict (workout_id) do update
  set date = excluded.date, session = excluded.session, content = excluded.content`;

/** Maps each workout of these weeks to its session, or to null. */
const sessionsIn = (weeks) =>
  new Map(
    weeks.flatMap(({ days }) =>
      days.flatMap(({ date, sessions, extras }) => [
        ...extras.map(({ id }) => [id, null]),
        ...sessions.flatMap((session, index) =>
          session.done ? [[session.done.id, sessionForReview({ ...session, date, index })]] : [],
        ),
      ]),
    ),
  );

/** One workout can take a session from another, whose own figures haven't changed. */
async function withAnotherSession(scope, sessions, changedIds) {
  const others = [...sessions.keys()].filter((id) => !changedIds.has(id));
  if (!others.length) return [];
  const stored = await ownReviews(scope)
    .whereRaw('workout_id = any(?)', [others])
    .select('workoutId', scope.db.raw(`coalesce(session::text, 'null') as session`));
  const ids = stored
    .filter(({ workoutId, session }) => session !== JSON.stringify(sessions.get(workoutId)))
    .map(({ workoutId }) => workoutId);
  return ids.length ? workoutsWithIds(scope, ids) : [];
}

async function reviewBatch(scope, entries, sessions) {
  const samples = await readTimelines(
    scope,
    entries.map(({ id }) => id),
  );
  const rows = entries.map((entry) => {
    const session = sessions.get(entry.id) ?? null;
    const workout = { ...entry, ...samples.get(entry.id) };
    const content = reviewOf({ workout, session, zones: entry.basis.zones });
    return { id: entry.id, date: entry.date, session, content };
  });
  await scope.db.raw(SAVE, [scope.athlete.id, JSON.stringify(rows)]);
}

export async function followWorkouts(scope, { ids, dates, entries }) {
  const days = [...dates, ...entries.map(({ date }) => date)].sort();
  if (!days.length) return;
  const weeks = await matchedWeeksBetween(scope, days[0], days.at(-1));
  const sessions = sessionsIn(weeks);
  const moved = await withAnotherSession(scope, sessions, new Set(ids));
  const due = [...entries, ...moved];
  for (let from = 0; from < due.length; from += BATCH) {
    await reviewBatch(scope, due.slice(from, from + BATCH), sessions);
  }
}

export const followPlan = (scope) =>
  followWorkouts(scope, { ids: [], dates: [scope.today], entries: [] });
