// A runner whose watch has synced three months of runs and nights, and who has no plan yet.
import { DAY_MS, offsetMinIn, wallClockIn } from '@passada/domain/calendar';

import { sampleReadings, syncReadings } from '../../dev/samples/readings.js';
import { watchWorkoutsBetween } from '../../dev/samples/watchWorkouts.js';
import { PROFILE } from './server.js';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

export async function fillWatchRunner(client, now) {
  await client.put('/v1/me', {
    ...PROFILE,
    restHr: null,
    timeZone,
    usualTime: '07:00',
    storageChoice: 'healthStore',
  });
  const [until, utcOffsetMin] = [wallClockIn(timeZone, now).date, offsetMinIn(timeZone, now)];
  await syncReadings(client, sampleReadings({ until, days: 90, utcOffsetMin, now }));
  await client.post('/v1/sync', {
    workouts: watchWorkoutsBetween(new Date(now - 90 * DAY_MS), now),
  });
}
