// The sample athletes that the dev panel can create. Each is filled in through the real API.
import { randomUUID } from 'node:crypto';

import {
  addDays,
  datesFrom,
  DAY_MS,
  instantIn,
  offsetMinIn,
  wallClockIn,
  weekdayOf,
} from '@passada/domain/calendar';

import { inventOuting } from './outing.js';
import { sampleReadings, syncReadings } from './readings.js';
import { watchWorkoutsBetween } from './watchWorkouts.js';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
const todayAt = (now) => wallClockIn(timeZone, now).date;

const onboard = (client, profile) =>
  client.put('/v1/me', { storageChoice: 'phone', timeZone, consent: true, ...profile });

/** Records the outings of `routine`, keyed by weekday, over the last `days`. */
async function recordRoutine(client, now, days, routine) {
  for (const [seed, date] of datesFrom(addDays(todayAt(now), -days), days).entries()) {
    const outing = routine[weekdayOf(date)];
    if (!outing) continue;
    await client.post('/v1/workouts', {
      ...inventOuting({ seed, everyS: 2, ...outing, durationS: outing.durationS + seed * 7 }),
      clientId: randomUUID(),
      startAt: instantIn(timeZone, date, '07:10'),
    });
  }
}

export const SAMPLES = [
  {
    email: 'beginner@passada.example',
    description: 'New to running, with only a phone and two walks',
    async fill(client, now) {
      await onboard(client, {
        birthDate: '1984-09-02',
        sport: 'run',
        daysPerWeek: 3,
        weightKg: 82,
        heightCm: 170,
      });
      const walk = { sport: 'walk', durationS: 1500, bpm: null };
      await recordRoutine(client, now, 7, { 2: walk, 5: walk });
    },
  },
  {
    email: 'runner@passada.example',
    description: 'A runner whose watch has synced three months of runs and nights',
    async fill(client, now) {
      await onboard(client, {
        birthDate: '1992-04-18',
        sport: 'run',
        daysPerWeek: 4,
        weightKg: 70,
        heightCm: 174,
        maxHr: 190,
        usualTime: '07:00',
        storageChoice: 'healthStore',
      });
      const utcOffsetMin = offsetMinIn(timeZone, now);
      await syncReadings(
        client,
        sampleReadings({ until: todayAt(now), days: 90, utcOffsetMin, now }),
      );
      await client.post('/v1/sync', {
        workouts: watchWorkoutsBetween(new Date(now - 90 * DAY_MS), now),
      });
    },
  },
  {
    email: 'duathlete@passada.example',
    description: 'A duathlete who records with a strap, ten weeks from a race',
    async fill(client, now) {
      await onboard(client, {
        birthDate: '1979-11-27',
        sport: 'duathlon',
        daysPerWeek: 5,
        weightKg: 75,
        heightCm: 181,
        maxHr: 184,
        restHr: 52,
      });
      await recordRoutine(client, now, 49, {
        1: { sport: 'run', durationS: 2100, bpm: 141 },
        2: { sport: 'cycle', durationS: 3300, bpm: 134 },
        4: { sport: 'run', durationS: 2700, bpm: 139 },
        6: { sport: 'cycle', durationS: 5700, bpm: 136 },
      });
      await client.put('/v1/race', {
        date: addDays(todayAt(now), 70),
        distanceM: 55_000,
        name: 'Lakeside Duathlon',
      });
    },
  },
];
