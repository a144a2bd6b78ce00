// What the phone shows of a workout that is waiting is what the server makes of it later.
import { randomUUID } from 'node:crypto';

import { packWorkout } from '@passada/domain/workouts/packing';

import { inventOuting } from '../../../dev/samples/outing.js';
import { withPendingWorkouts } from '../../../src/lib/workouts/pendingInPlan.js';
import { pendingReport, pendingSummary } from '../../../src/lib/workouts/pendingReport.js';
import { reading } from '../../support/copies.js';
import { serverForTests } from '../../support/serverForTests.js';
import { newWorkoutsAthlete } from '../../support/workoutsAthlete.js';

const server = serverForTests();
const MONDAY = { startAt: '2027-01-04T09:00:00Z', utcOffsetMin: -180, sport: 'run' };

let athlete, me;
beforeEach(async () => {
  athlete = await newWorkoutsAthlete(server, { thresholdPowerW: 220, weekdays: [0, 2, 4, 5] });
  me = (await athlete.get('/v1/me')).body;
});

test.each([
  [
    'a recording',
    {
      ...inventOuting(),
      pauses: [{ from: 100, to: 160 }],
      laps: [
        { from: 0, to: 900, step: 0 },
        { from: 900, to: 1800, step: 1 },
      ],
    },
    { keptS: 1200, distanceM: 3700, isRace: true, ignoresHeartRate: true, effort: 8 },
  ],
  [
    'a trainer ride',
    { sport: 'cycle', endS: 900, isIndoor: true, distanceM: 8000, power: reading(210, 0, 900) },
    {},
  ],
  [
    'a typed workout',
    { durationS: 3000, effort: 3, countsFor: { date: '2027-01-02', index: 1 } },
    { sport: 'walk', durationS: 1800, distanceM: 3000, startAt: '2027-01-03T09:00:00Z' },
  ],
])('the report of %s, with its edits', async (_, sent, edits) => {
  const body = { ...MONDAY, clientId: randomUUID(), ...sent };
  const onPhone = pendingReport(packWorkout(body), { ...me.profile, zones: me.zones }, edits);
  const { id, userId, deleted, review, ...onServer } = await athlete.edit(
    await athlete.add(body),
    edits,
  );
  expect(JSON.parse(JSON.stringify(onPhone))).toMatchObject(onServer);
});

const outcomesIn = ({ week }) => ({
  doneMin: week.doneMin,
  doneDistanceM: week.doneDistanceM,
  doneLoad: Math.round(week.doneLoad),
  days: week.days.map(({ status, isOpen, sessions, extras }) => [
    ...[status, isOpen, extras.length],
    ...sessions.map((session) => [session.status, Boolean(session.completedWorkoutId)]),
  ]),
});

test.each([
  ['done', { durationS: 1800 }],
  ['partlyDone', { durationS: 300 }],
  ['planned', { sport: 'cycle' }],
])('the plan, where it leaves today %s', async (status, outing) => {
  const { body: cached } = await athlete.post('/v1/plan');
  const body = { ...MONDAY, clientId: randomUUID(), ...inventOuting(outing) };
  const queued = [{ ...pendingSummary(packWorkout(body)), id: body.clientId, isPending: true }];
  const onPhone = (plan) => withPendingWorkouts(plan, queued, me, cached.today);
  expect(onPhone(cached).week.days[0].status).toBe(status);

  await athlete.add(body);
  const { body: fresh } = await athlete.get('/v1/plan');
  expect(outcomesIn(onPhone(cached))).toEqual(outcomesIn(fresh));
  // The upload's reply may be lost, which leaves the workout both stored and queued.
  expect(outcomesIn(onPhone(fresh))).toEqual(outcomesIn(fresh));
});
