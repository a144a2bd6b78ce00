import { DAY_MS } from '@passada/domain/calendar';

import { VENDOR_STAND_INS } from '../../../dev/servers/vendors/standIns.js';
import { serverForTests } from '../../support/serverForTests.js';
import { accountOf, linkedAthlete, resetVendors, settle } from '../../support/vendors.js';

const server = serverForTests({ standIns: VENDOR_STAND_INS });
afterEach(() => resetVendors(server));

const guideCalls = () =>
  server.suunto.calls.filter((call) => call.includes('guides')).map((call) => call.split(' ')[0]);

const guidesOf = (member) =>
  [...member.guides.values()].sort((a, b) => a.externalId.localeCompare(b.externalId));

const onWatch = (member) =>
  guidesOf(member).map(({ localDate, activities, steps }) => ({
    date: localDate,
    sport: { 1: 'run', 2: 'cycle' }[activities[0]],
    steps: steps.map(({ fields: [band], transitions }) => [
      transitions[0].condition.value,
      band.min,
      band.max,
    ]),
  }));

const runsAndRides = (days) =>
  days.flatMap(({ date, sessions }) =>
    sessions
      .filter(({ sport }) => sport === 'run' || sport === 'cycle')
      .map(({ sport, steps }) => ({
        date,
        sport,
        steps: steps.map((step) => [step.durationS, step.lowBpm, step.highBpm]),
      })),
  );

async function withFirstWeek(profile) {
  const { athlete, member } = await linkedAthlete(server, server.suunto, profile);
  const { week } = (await athlete.post('/v1/plan')).body;
  await settle(server, athlete);
  server.suunto.calls.length = 0;
  return { athlete, member, week };
}

async function plannedNow(athlete) {
  await settle(server, athlete);
  return runsAndRides((await athlete.get('/v1/plan')).body.week.days);
}

test('runs and rides go to the watch with a band for each step, and nothing else does', async () => {
  const { athlete, member, week } = await withFirstWeek({ sport: 'duathlon', daysPerWeek: 6 });
  expect(onWatch(member)).toEqual(runsAndRides(week.days));
  expect(new Set(onWatch(member).map(({ sport }) => sport))).toEqual(new Set(['run', 'cycle']));
  expect((await accountOf(athlete, server.suunto)).sessionsOnWatch).toBe(member.guides.size);

  expect(onWatch((await withFirstWeek({ sport: 'walk' })).member)).toEqual([]);
});

test('only an approved change is sent, and only the session that it touches', async () => {
  const { athlete, member } = await withFirstWeek();
  const request = { kind: 'easier', date: onWatch(member).at(-1).date };
  const proposal = (await athlete.post('/v1/proposals', request)).body;
  await athlete.patch('/v1/me', { weightKg: 72 });
  await settle(server, athlete);
  expect(server.suunto.calls).toEqual([]);

  await athlete.post(`/v1/proposals/${proposal.id}/approve`);
  expect(await plannedNow(athlete)).toEqual(onWatch(member));
  expect(guideCalls()).toEqual(['PUT']);
});

test('as days pass, past sessions leave and next week’s come within the seven', async () => {
  const { athlete, member, week } = await withFirstWeek();
  const proposal = (await athlete.post('/v1/proposals', {})).body;
  await athlete.post(`/v1/proposals/${proposal.id}/approve`);
  await settle(server, athlete);
  expect(guideCalls()).toEqual([]);

  server.clock.advance(3 * DAY_MS);
  await settle(server, athlete);
  const [gone, come] = [week, proposal].map(({ days }) => runsAndRides(days.slice(0, 3)));
  expect(onWatch(member)).toEqual([...runsAndRides(week.days.slice(3)), ...come]);
  expect(guideCalls()).toEqual([...come.map(() => 'POST'), ...gone.map(() => 'DELETE')]);
});

test('new zones and a new language reach the watch, whatever became of the guides there', async () => {
  const { athlete, member } = await withFirstWeek();
  const [[removedId], [movedId, moved]] = member.guides;
  member.guides.delete(removedId);
  member.guides.delete(movedId);
  member.guides.set('another', moved);

  await athlete.patch('/v1/me/preferences', { language: 'pt' });
  await athlete.patch('/v1/me', { maxHr: 178 });
  expect(await plannedNow(athlete)).toEqual(onWatch(member));
  expect(guidesOf(member)[0].description).toContain('Do seu plano');
  expect((await accountOf(athlete, server.suunto)).problem).toBeNull();
});
