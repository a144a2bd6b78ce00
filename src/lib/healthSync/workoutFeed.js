// A store's new and changed workouts, and recent ones whose figures a watch's app wrote later.
import { DAY_MS } from '@passada/domain/calendar';

const SETTLING_MS = 3 * DAY_MS;
const FIGURES = ['distanceM', 'avgPowerW', 'cadence', 'ascentM', 'calories'];

const figuresOf = (workout) =>
  [workout.heartRate.length, ...FIGURES.map((name) => workout[name] ?? 0)].map(Math.round);

// A figure that vanished was most likely refused since, and what the server has must not go with it.
function hasGained(workout, sent) {
  if (!sent) return true;
  const figures = figuresOf(workout);
  const isAnyLost = sent.some((figure, at) => figure && !figures[at]);
  return !isAnyLost && sent.some((figure, at) => figure !== figures[at]);
}

/** Its cursor holds the store's own `position`, and the figures last `sent` of each recent workout. */
export const workoutFeed = (log, { since, now, findDeleted }) => ({
  async *pages(cursor = { sent: {} }) {
    let { position } = cursor;
    const known = { ...cursor.sent };
    const remember = (workout) => (known[workout.externalId] = figuresOf(workout));

    for await (const page of log.changes(position, since, findDeleted)) {
      position = page.cursor;
      page.workouts.forEach(remember);
      yield { ...page, cursor: { ...cursor, position } };
    }

    const recent = await log.readFrom(new Date(now - SETTLING_MS));
    const workouts = recent.filter((workout) => hasGained(workout, known[workout.externalId]));
    workouts.forEach(remember);
    const sent = Object.fromEntries(recent.map(({ externalId: id }) => [id, known[id]]));
    yield { workouts, cursor: { position, sent } };
  },
});
