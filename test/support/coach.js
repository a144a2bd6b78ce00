// A run to ask the coach about, and asking.
import { randomUUID } from 'node:crypto';

export const ask = (athlete, text, more) =>
  athlete.post('/v1/messages', { clientId: randomUUID(), text, ...more });

/** By default 7.21 km in 40:12, on the Sunday before the tests' clock starts. */
export async function addWorkout(athlete, fields) {
  const { body } = await athlete.post('/v1/workouts', {
    clientId: randomUUID(),
    sport: 'run',
    startAt: '2027-01-03T10:00:00Z',
    durationS: 2412,
    distanceM: 7210,
    avgHr: 141,
    ...fields,
  });
  return body;
}
