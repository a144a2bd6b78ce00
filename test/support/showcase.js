// An athlete with something on every screen, for the tour of the screens and the README's pictures.
import { randomUUID } from 'node:crypto';

import { inventOuting } from '../../dev/samples/outing.js';
import { sampleReadings, syncReadings } from '../../dev/samples/readings.js';
import { newAddress, PROFILE } from './server.js';
import { localTime } from './training.js';
import { fillWatchRunner } from './watchRunner.js';

/** A runner on the day of a hard session, after a recorded run and with next week to review. */
export async function newShowcase(server, preferences) {
  const athlete = await server.signIn(newAddress());
  const post = async (...request) => (await athlete.post(...request)).body;
  server.clock.set(localTime('2027-01-04', '06:00'));
  await fillWatchRunner(athlete, server.clock.now());
  await athlete.patch('/v1/me', { timeZone: PROFILE.timeZone });
  await athlete.patch('/v1/me/preferences', preferences);
  await athlete.put('/v1/race', { date: '2027-03-14', distanceM: 10_000, name: 'Harbour 10K' });
  const { week } = await post('/v1/plan');

  const hardDay = week.days.find(({ type }) => type === 'tempo');
  server.clock.set(localTime(hardDay.date, '13:00'));
  await syncReadings(
    athlete,
    sampleReadings({ until: hardDay.date, days: 3, utcOffsetMin: -180, now: server.clock.now() }),
  );
  const workout = await post('/v1/workouts', {
    ...inventOuting({ seed: 5, durationS: 2100, everyS: 2, bpm: 141 }),
    clientId: randomUUID(),
    startAt: localTime('2027-01-04'),
  });
  const proposal = await post('/v1/proposals', {});
  const questions =
    preferences.language === 'pt'
      ? ['Como foi minha última corrida?', 'Como eu dormi?']
      : ['How was my last run?', 'How did I sleep?'];
  for (const text of questions) await post('/v1/messages', { clientId: randomUUID(), text });

  return {
    email: athlete.email,
    paths: {
      workout: `/workouts/${workout.id}`,
      proposal: `/proposals/${proposal.id}`,
      session: `/sessions/${hardDay.date}/0`,
      strength: `/strength/${week.days.find(({ type }) => type === 'strength').date}`,
    },
  };
}
