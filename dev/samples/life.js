// Lives a sample athlete's past through the real API, moving a stack's clock as it goes.
import { randomUUID } from 'node:crypto';

import {
  addDays,
  datesFrom,
  daysBetween,
  instantIn,
  offsetMinIn,
  wallClockIn,
  weekdayOf,
  weekStartOf,
} from '@passada/domain/calendar';

import { sampleReadings, syncReadings } from './readings.js';
import { recordingOf } from './session.js';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
const HABIT_DAYS = 42;
const FITTER_A_DAY = 0.0007;
const SATURDAY = 5;

function usualSession([, sport, minutes, hardMin = 0]) {
  const easy = { zone: 2, durationS: 30 * (minutes - hardMin) };
  const steps = hardMin
    ? [easy, { zone: 4, durationS: 60 * hardMin }, easy]
    : [{ zone: 2, durationS: 60 * minutes }];
  return { sport, steps, durationMin: minutes };
}

function habitsOf(client, sample, zones, firstDay) {
  const athlete = {
    easyMps: sample.easyMps,
    zones: sample.hasWatch ? zones : null,
    thresholdPowerW: sample.profile.thresholdPowerW ?? null,
  };
  async function post(...request) {
    const { body } = await client.post(...request);
    if (body.error) throw new Error(body.error.message);
    return body;
  }

  /** Weekday rides are on the trainer. */
  async function train(date, sessions) {
    let startAt = instantIn(timeZone, date, '06:40');
    for (const session of sessions) {
      const { sport, durationMin } = session;
      const conditions = {
        seed: daysBetween('2000-01-01', date),
        form: 1 + FITTER_A_DAY * Math.max(0, daysBetween(firstDay, date)),
        isIndoor: sport === 'cycle' && weekdayOf(date) < SATURDAY,
      };
      const workout =
        sport === 'strength'
          ? { sport, durationS: 60 * durationMin }
          : recordingOf(session, athlete, conditions);
      await post('/v1/workouts', { ...workout, startAt, clientId: randomUUID() });
      startAt = new Date(startAt.getTime() + (durationMin + 2) * 60_000);
    }
  }

  async function takeAdvice(request) {
    const { id, advice, offers } = await post('/v1/proposals', request);
    const offer = offers.find(({ kind }) => kind === advice.code);
    return offer ? takeAdvice(offer.request) : post(`/v1/proposals/${id}/approve`);
  }
  return { post, train, takeAdvice };
}

/** Leaves today's session still to do. An athlete who exists already is left as they are. */
export async function liveUntil(stack, sample, now) {
  const today = wallClockIn(timeZone, now).date;
  const firstDay = addDays(weekStartOf(today), -7 * sample.weeks);
  const goTo = (date, time) => stack.clock.set(instantIn(timeZone, date, time));
  goTo(firstDay, '06:00');
  const client = await stack.signIn(sample.email);
  if ((await client.get('/v1/me')).body.profile !== null) return client;

  const { body: me } = await client.put('/v1/me', {
    storageChoice: 'phone',
    timeZone,
    consent: true,
    ...sample.profile,
  });
  const { post, train, takeAdvice } = habitsOf(client, sample, me.zones, firstDay);
  for (const date of datesFrom(addDays(firstDay, -HABIT_DAYS), HABIT_DAYS)) {
    await train(
      date,
      sample.habit.filter(([weekday]) => weekday === weekdayOf(date)).map(usualSession),
    );
  }
  if (sample.race)
    await client.put('/v1/race', {
      ...sample.race,
      date: addDays(firstDay, 7 * sample.race.inWeek - 1),
    });

  let { week } = await post('/v1/plan');
  for (let number = 1; number <= sample.weeks + 1; number += 1) {
    goTo(week.weekStart, '06:00');
    if (number === sample.illInWeek) ({ week } = await takeAdvice({ kind: 'ill', days: 7 }));
    for (const { date, sessions } of week.days.filter((day) => day.date < today)) {
      goTo(date, '19:00');
      await train(date, sessions);
    }
    if (number <= sample.weeks) week = (await takeAdvice({})).nextWeek;
  }

  stack.clock.set(now);
  const utcOffsetMin = offsetMinIn(timeZone, now);
  if (sample.hasWatch)
    await syncReadings(client, sampleReadings({ until: today, days: 60, utcOffsetMin, now }));
  return client;
}
