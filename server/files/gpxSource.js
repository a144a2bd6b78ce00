// Finds what a stored workout's GPX file is written from.
import { copiesOf, hasRoute } from '../workouts/queries.js';

/** The file's `name` and what `writeGpx` takes, or null for a workout with no route. */
export async function gpxSourceOf(scope, workout) {
  if (!(await hasRoute(scope, workout))) return null;
  const name = `${workout.date}-${workout.sport}-${workout.id.slice(0, 8)}.gpx`;
  return { name, workout, ranked: await copiesOf(scope, workout, ['samples']) };
}
