// Gives athletes recordings and races through the API.
import { randomUUID } from 'node:crypto';

import { addDays, datesFrom, weekdayOf } from '@passada/domain/calendar';

import { approve, localTime, planOf } from '../training.js';

export async function upload(athlete, date, recording, time = '07:00') {
  const sent = { clientId: randomUUID(), startAt: localTime(date, time), ...recording };
  const { body } = await athlete.post('/v1/workouts', sent);
  if (body.error) throw new Error(body.error.message);
  return body;
}

/** Syncs `weeks` of runs up to the day before `until`. `kmByWeekday` counts from Monday. */
export function syncRuns(athlete, { until, weeks, kmByWeekday, speedMps, avgHr }) {
  const workouts = datesFrom(addDays(until, -7 * weeks), 7 * weeks)
    .map((date) => ({ date, distanceM: 1000 * kmByWeekday[weekdayOf(date)] }))
    .filter(({ distanceM }) => distanceM > 0)
    .map(({ date, distanceM }) => ({
      ...{ sport: 'run', externalId: date, origin: 'com.example.watch', distanceM, avgHr },
      startAt: localTime(date),
      durationS: Math.round(distanceM / speedMps),
    }));
  return athlete.post('/v1/sync', { workouts });
}

export const MARATHONER = {
  weeks: 10,
  kmByWeekday: [0, 12, 10, 12, 0, 8, 30],
  speedMps: 3,
  avgHr: 142,
};

/** Sets the race, and has a plan that holds it. */
export async function enterRace(athlete, race) {
  const { body } = await athlete.put('/v1/race', race);
  if (body.error) throw new Error(body.error.message);
  await athlete.post('/v1/plan');
  for (const proposal of (await planOf(athlete)).proposals) await approve(athlete, proposal);
}
