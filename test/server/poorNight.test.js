import { randomUUID } from 'node:crypto';

import { sampleReadings } from '../../dev/samples/readings.js';
import { at, healthAfter } from '../support/readings.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();

const sixWeeksOfRuns = Array.from({ length: 21 }, (_, position) => ({
  externalId: randomUUID(),
  sport: 'run',
  startAt: at('07:00', 2 * position + 1),
  durationS: position % 3 ? 2400 : 4200,
  avgHr: 140,
}));

test('a poor night before a demanding session proposes an easier day, with its readings', async () => {
  const athlete = await server.newAthlete();
  await athlete.post('/v1/sync', { workouts: sixWeeksOfRuns });
  const { week } = (await athlete.post('/v1/plan')).body;
  const day = week.days.find(({ type }) => ['tempo', 'interval', 'long'].includes(type));

  const now = `${day.date}T12:00:00Z`;
  server.clock.set(now);
  const readings = sampleReadings({ until: day.date, days: 14, poorNights: [day.date], now });
  const { cards } = await healthAfter(athlete, readings);

  const plan = (await athlete.get('/v1/plan')).body;
  const typeIn = ({ days }) => days.find(({ date }) => date === day.date).type;
  const proposal = plan.proposals.find(({ kind }) => kind === 'poorNight');
  expect(proposal.reason).toContain(`${cards.hrv.value} ms`);
  expect(proposal.reason).toContain(`${cards.restHr.value} bpm`);
  expect([typeIn(plan.week), typeIn(proposal)]).toEqual([day.type, 'easy']);
});
