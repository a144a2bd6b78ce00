// Finds what a stored workout's GPX file is written from.
import { copiesOf, lengthS } from '../workouts/queries.js';

/** The file's `name` and what `writeGpx` takes, or null for a workout with no route. */
export async function gpxSourceOf(scope, workout) {
  const hasRoute = scope.db.raw(`json_typeof(detail -> 'route') = 'object' as has_route`);
  const copies = await copiesOf(scope, workout, [hasRoute, 'samples', 'startAt', 'endAt']);
  const routed = copies.find((copy) => copy.hasRoute);
  if (!routed) return null;
  const name = `${workout.date}-${workout.sport}-${workout.id.slice(0, 8)}.gpx`;
  return { name, workout, samples: routed.samples, endS: lengthS(routed) };
}
