// Gives an athlete workouts through the API, for the plan's tests and benches.
import { randomUUID } from 'node:crypto';

import { addDays, datesFrom, weekdayOf } from '@passada/domain/calendar';

const SYNC_LIMIT = 500;

/** In zone 2 for the test profile. */
const EASY_HR = 140;

/** `[weekday, sport, minutes]` for each workout of a usual week: 160 minutes, a load of 320. */
export const RUNNING_HABIT = [
  [0, 'run', 40],
  [2, 'run', 50],
  [5, 'run', 70],
];

/** A wall-clock time in São Paulo, where the test profile lives. */
export const localTime = (date, time = '07:00') => `${date}T${time}:00-03:00`;

export async function addWorkout(athlete, date, minutes, fields) {
  const entry = {
    clientId: randomUUID(),
    sport: 'run',
    startAt: localTime(date),
    durationS: minutes * 60,
  };
  const { body } = await athlete.post('/v1/workouts', { ...entry, ...fields });
  if (body.error) throw new Error(body.error.message);
  return body;
}

/** Syncs `weeks` of the habit, ending on the day before `until`. */
export async function syncHabit(athlete, { habit = RUNNING_HABIT, until, weeks = 6 }) {
  const workouts = datesFrom(addDays(until, -7 * weeks), 7 * weeks).flatMap((date) =>
    habit
      .filter(([weekday]) => weekday === weekdayOf(date))
      .map(([, sport, minutes]) => ({
        sport,
        externalId: `${date}/${sport}`,
        origin: 'com.example.watch',
        startAt: localTime(date, sport === 'run' ? '07:00' : '12:00'),
        durationS: minutes * 60,
        avgHr: EASY_HR,
      })),
  );
  while (workouts.length) {
    const { body } = await athlete.post('/v1/sync', { workouts: workouts.splice(0, SYNC_LIMIT) });
    if (body.error) throw new Error(body.error.message);
  }
}

/** A new athlete with six weeks of the running habit, and their first week. */
export async function runnerWithPlan(server, until, profile) {
  const athlete = await server.newAthlete(profile);
  await syncHabit(athlete, { until });
  return { ...athlete, week: (await athlete.post('/v1/plan')).body.week };
}

export const planOf = async (athlete) => (await athlete.get('/v1/plan')).body;

export const ask = async (athlete, request = {}) =>
  (await athlete.post('/v1/proposals', request)).body;

export const approve = (athlete, { id }) => athlete.post(`/v1/proposals/${id}/approve`);

export const reject = (athlete, { id }) => athlete.post(`/v1/proposals/${id}/reject`);

/** Each day as 'type minutes', to compare weeks at a glance. */
export const outline = ({ days }) => days.map(({ type, durationMin }) => `${type} ${durationMin}`);

/** Does the sessions of these days as they were planned, each on its own day. */
export async function doAsPlanned(server, athlete, days, fields) {
  for (const { date, sessions } of days) {
    server.clock.set(localTime(date, '12:00'));
    for (const [index, { sport, durationMin }] of sessions.entries()) {
      await addWorkout(athlete, date, durationMin, {
        sport,
        startAt: localTime(date, ['05:00', '10:00'][index]),
        ...fields,
      });
    }
  }
}
