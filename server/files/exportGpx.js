// Makes the GPX file of a stored workout.
import { inWorker } from '../core/workers.js';
import { copiesOf, lengthS } from '../workouts/queries.js';

const WRITER = new URL('./formats/writeGpx.js', import.meta.url);

/** `{ name, text }`, or null for a workout with no route. */
export async function gpxOf(scope, workout) {
  const hasRoute = scope.db.raw(`json_typeof(detail -> 'route') = 'object' as has_route`);
  const copies = await copiesOf(scope, workout, [hasRoute, 'samples', 'startAt', 'endAt']);
  const routed = copies.find((copy) => copy.hasRoute);
  if (!routed) return null;
  const task = { workout, samples: routed.samples, endS: lengthS(routed) };
  return {
    name: `${workout.date}-${workout.sport}-${workout.id.slice(0, 8)}.gpx`,
    text: await inWorker(WRITER, 'writeGpx', task),
  };
}
