// The plan through the API: the first week, matching workouts, and weeks that repeat.
import { serverForTests } from '../support/serverForTests.js';
import {
  addWorkout,
  approve,
  ask,
  doAsPlanned,
  localTime,
  outline,
  planOf,
  reject,
  runnerWithPlan,
  syncHabit,
} from '../support/training.js';

const server = serverForTests();
const MONDAY = '2027-01-04';

const goTo = (date, time = '09:00') => server.clock.set(localTime(date, time));
const statuses = ({ days }) => days.map(({ status }) => status);

describe('the first week', () => {
  test('is absent until asked for, and is made once however often that is', async () => {
    const athlete = await server.newAthlete();
    expect(await planOf(athlete)).toMatchObject({ week: null, proposals: [] });

    const replies = await Promise.all([athlete.post('/v1/plan'), athlete.post('/v1/plan')]);
    const { week, proposals } = await planOf(athlete);
    expect(replies.map(({ body }) => body.week.id)).toEqual([week.id, week.id]);
    expect(proposals).toEqual([]);
    expect(week.days.map(({ type, zone, zoneLine }) => [type, zone, zoneLine]).slice(0, 4)).toEqual(
      [
        ['easy', 2, 'Z2'],
        ['rest', null, 'Up to Z1'],
        ['easy', 2, 'Z2'],
        ['strength', 1, 'Z1'],
      ],
    );
  });

  test('made on Thursday rests on nothing from before, and is followed by one as large', async () => {
    goTo('2027-01-07');
    const athlete = await server.newAthlete();
    const { week } = (await athlete.post('/v1/plan')).body;
    expect(week.days.slice(0, 3)).toMatchObject(
      Array(3).fill({ status: 'before', sessions: [], reason: 'Before the start of your plan.' }),
    );
    expect(outline(week).slice(3)).toEqual(['easy 30', 'rest 0', 'easy 30', 'rest 0']);

    goTo('2027-01-08');
    expect((await planOf(athlete)).offers).toEqual([]);
    await doAsPlanned(server, athlete, week.days.slice(3));
    const [proposal] = (await planOf(athlete)).proposals;
    expect(proposal).toMatchObject({ advice: { code: 'approve' }, figures: { plannedMin: 90 } });
    expect(proposal.reason).not.toMatch(/load|missed/);
  });

  test('made on Sunday night is followed by a whole first week', async () => {
    goTo('2027-01-10', '21:00');
    const athlete = await server.newAthlete();
    const { week, proposals } = (await athlete.post('/v1/plan')).body;
    expect(week.days[6].reason).toBe('A day off. A gentle stroll is fine.');
    expect(proposals).toMatchObject([
      {
        weekStart: '2027-01-11',
        offers: [],
        figures: { chronicLoad: 0, factor: null, plannedMin: 90 },
      },
    ]);

    await approve(athlete, proposals[0]);
    goTo('2027-01-11');
    expect(await planOf(athlete)).toMatchObject({ week: { kind: 'first' }, offers: [] });
  });

  test('made late in the evening begins the next day, with nothing missed or lost', async () => {
    goTo(MONDAY, '22:30');
    const athlete = await server.newAthlete();
    const { week } = (await athlete.post('/v1/plan')).body;
    expect(week.days[0]).toMatchObject({ status: 'before', sessions: [] });

    await doAsPlanned(server, athlete, week.days.slice(1));
    const plan = await planOf(athlete);
    expect(statuses(plan.week)).not.toContain('missed');
    expect(plan.proposals[0].figures.plannedMin).toBeGreaterThanOrEqual(90);
  });

  test('made late on a training Sunday begins on Monday, answered or not', async () => {
    goTo('2027-01-10', '22:30');
    const athlete = await server.newAthlete({ daysPerWeek: 3, weekdays: [1, 3, 6] });
    await syncHabit(athlete, { until: '2027-01-10' });
    const { week, proposals } = (await athlete.post('/v1/plan')).body;
    expect(statuses(week)).toEqual(Array(7).fill('before'));
    expect(proposals).toMatchObject([{ weekStart: '2027-01-11', advice: { code: 'approve' } }]);

    goTo('2027-01-11');
    expect((await planOf(athlete)).week.plannedMin).toBe(proposals[0].figures.plannedMin);
  });

  test('is gentler, and goes by feel, after a recent injury', async () => {
    const { week, ...athlete } = await runnerWithPlan(server, MONDAY, { hasRecentInjury: true });
    expect(week).toMatchObject({
      plannedMin: 128,
      reason: expect.stringContaining('ask your doctor'),
    });
    expect(week.days.flatMap(({ steps }) => steps).filter(({ zone }) => zone > 2)).toEqual([]);
    expect((await planOf(athlete)).goesByFeel).toBe(true);
  });

  test('asks how much time each day has when it outgrows the athlete’s weekdays', async () => {
    const athlete = await server.newAthlete({ sport: 'cycle', daysPerWeek: 3 });
    const habit = [
      [0, 'cycle', 70],
      [2, 'cycle', 60],
      [4, 'cycle', 75],
      [5, 'cycle', 180],
      [6, 'cycle', 120],
    ];
    await syncHabit(athlete, { habit, until: MONDAY });
    const { offers, suggestedDayLimitsMin } = (await athlete.post('/v1/plan')).body;
    expect(offers).toMatchObject([{ kind: 'dayLimits' }]);
    expect(suggestedDayLimitsMin).toEqual([75, 75, 60, 75, 75, null, null]);

    await athlete.patch('/v1/me', { dayLimitsMin: suggestedDayLimitsMin });
    const { body } = await approve(athlete, (await planOf(athlete)).proposals[0]);
    expect(
      Math.max(...body.week.days.slice(0, 5).map((day) => day.durationMin)),
    ).toBeLessThanOrEqual(75);
    expect(body).toMatchObject({
      offers: [],
      week: { figures: { limits: [{ code: 'dayTime' }] } },
    });
  });

  test('is offered a replacement when history arrives, and stays until that is approved', async () => {
    goTo('2027-01-06');
    const athlete = await server.newAthlete();
    const { week } = (await athlete.post('/v1/plan')).body;
    await syncHabit(athlete, { until: MONDAY });

    const plan = await planOf(athlete);
    expect(outline(plan.week)).toEqual(outline(week));
    expect(plan.proposals).toMatchObject([
      { kind: 'history', changes: ['2027-01-06', '2027-01-09'] },
    ]);
    const { body } = await approve(athlete, plan.proposals[0]);
    expect(body.week.days[5]).toMatchObject({ type: 'long', durationMin: 70 });
  });

  test('names a session by its steps, in the athlete’s language and present zones', async () => {
    const athlete = await runnerWithPlan(server, MONDAY);
    const [session] = athlete.week.days[2].sessions;
    expect(session.title).toBe('Threshold 2 × 4');
    expect(session.steps.filter(({ zone }) => zone === session.zone)).toMatchObject(
      Array(2).fill({ name: 'Threshold', durationS: 240, lowBpm: 162, highBpm: 175, target: null }),
    );

    await planOf(athlete);
    await athlete.patch('/v1/me/preferences', { language: 'pt' });
    expect((await planOf(athlete)).week.days[2].title).toBe('Limiar 2 × 4');
    await athlete.patch('/v1/me', { maxHr: 200 });
    expect((await planOf(athlete)).week.days[2].steps[1].lowBpm).toBe(170);
  });

  test('has paces and distances from a recent race, which then change only on approval', async () => {
    const recentRace = { distanceM: 10_000, durationS: 3000, date: '2026-12-20' };
    const athlete = await runnerWithPlan(server, MONDAY, { recentRace });
    const [{ target, distanceM }] = athlete.week.days[2].sessions;
    const { thresholdMps } = (await athlete.get('/v1/fitness')).body.run;
    expect(target).toMatchObject({ kind: 'speed' });
    expect([target.low < thresholdMps, thresholdMps < target.high, distanceM > 5000]).toEqual([
      true,
      true,
      true,
    ]);

    await athlete.patch('/v1/me', { recentRace: { ...recentRace, durationS: 2700 } });
    expect((await planOf(athlete)).week.days[2].sessions[0].target).toEqual(target);
  });
});

describe('a workout', () => {
  test('completes its day’s session, in part if short, and repairs a miss when it is late', async () => {
    const athlete = await runnerWithPlan(server, MONDAY);
    goTo('2027-01-08');
    expect(statuses((await planOf(athlete)).week).slice(0, 4)).toEqual([
      'missed',
      'rest',
      'missed',
      'missed',
    ]);

    const run = await addWorkout(athlete, MONDAY, 40);
    const ride = await addWorkout(athlete, '2027-01-05', 30, { sport: 'cycle' });
    await addWorkout(athlete, '2027-01-06', 15);
    await addWorkout(athlete, '2027-01-07', 15, { sport: 'strength' });
    const { week } = await planOf(athlete);
    expect(statuses(week)).toEqual([
      'done',
      'rest',
      'partlyDone',
      'done',
      'rest',
      'planned',
      'rest',
    ]);
    expect(week.days[0].sessions[0].completedWorkoutId).toBe(run.id);
    expect(week.days[1].extras).toMatchObject([{ id: ride.id }]);

    await athlete.delete(`/v1/workouts/${run.id}`);
    expect((await planOf(athlete)).week.days[0].status).toBe('missed');
  });

  test('can count for another session, and then takes its estimated load from that plan', async () => {
    const athlete = await runnerWithPlan(server, MONDAY);
    const {
      date,
      sessions: [planned],
    } = athlete.week.days[2];
    goTo('2027-01-08');
    const run = await addWorkout(athlete, '2027-01-08', planned.durationMin);
    expect(run.load).toBe(planned.load - 16);

    await athlete.patch(`/v1/workouts/${run.id}`, { countsFor: { date, index: 0 } });
    const [session] = (await planOf(athlete)).week.days[2].sessions;
    expect(session).toMatchObject({ status: 'done', done: { id: run.id, load: planned.load } });
  });

  test('that was a run-walk keeps its load however hard it felt, and however much was walked', async () => {
    const athlete = await server.newAthlete();
    await athlete.post('/v1/plan');
    const { id } = await addWorkout(athlete, MONDAY, 30);
    expect((await athlete.patch(`/v1/workouts/${id}`, { effort: 9 })).body.load).toBe(60);
    expect((await athlete.patch(`/v1/workouts/${id}`, { avgHr: 125 })).body.load).toBe(60);
  });

  test('that never came is not spoken of by the day after', async () => {
    const athlete = await runnerWithPlan(server, MONDAY);
    expect(athlete.week.days[6].reason).toBe('Recovery from Saturday’s long run.');
    goTo('2027-01-10');
    expect((await planOf(athlete)).week.days[6].reason).toBe('A day off. A gentle stroll is fine.');
  });

  test('late on Sunday belongs to that week', async () => {
    const athlete = await runnerWithPlan(server, MONDAY, { longDay: 6 });
    goTo('2027-01-11');
    await addWorkout(athlete, '2027-01-10', 70, { startAt: localTime('2027-01-10', '22:30') });
    const { week } = (await athlete.get('/v1/plan/weeks/2027-01-10')).body;
    expect(week.days[6]).toMatchObject({ type: 'long', status: 'done' });
  });
});

describe('with no new week approved', () => {
  test('the last one repeats without its changes, and an updated week can be reviewed', async () => {
    const athlete = await runnerWithPlan(server, MONDAY);
    await approve(athlete, await ask(athlete, { kind: 'lessTime', minutes: 20 }));
    goTo('2027-01-10');
    await syncHabit(athlete, { until: '2027-01-10', weeks: 1 });
    await reject(athlete, (await planOf(athlete)).proposals[0]);

    goTo('2027-01-11');
    const { week, offers, proposals } = await planOf(athlete);
    expect(week).toMatchObject({
      weekStart: '2027-01-11',
      label: 'Repeated week',
      isOutOfDate: false,
    });
    expect(outline(week)).toEqual(outline(athlete.week));
    expect(proposals).toEqual([]);

    const { body } = await approve(athlete, await ask(athlete, offers[0].request));
    expect(body).toMatchObject({ week: { isRepeated: false }, offers: [] });
  });

  test('a long break marks the week out of date, and a comeback leaves the windows alone', async () => {
    const athlete = await runnerWithPlan(server, MONDAY);
    goTo('2027-01-11');
    const { week, offers } = await planOf(athlete);
    expect(week.isOutOfDate).toBe(true);

    const offer = offers.find(({ kind }) => kind === 'startAgain');
    const { body } = await approve(athlete, await ask(athlete, offer.request));
    expect(body.offers).toEqual([]);
    expect(body.week).toMatchObject({
      kind: 'comeback',
      plannedMin: 112,
      isOutOfDate: false,
      figures: { chronicLoad: 240, factor: null },
    });
  });
});

test('a new runner’s ladder moves on after two runs, and tells how far they have come', async () => {
  const athlete = await server.newAthlete({ goal: 'startRunning', daysPerWeek: 3 });
  const { week, goal } = (await athlete.post('/v1/plan')).body;
  expect(goal).toMatchObject({ kind: 'startRunning', weekNumber: 1, weekCount: 10 });
  expect(week.days[1].reason).not.toMatch(/bpm|zone/i);

  await doAsPlanned(server, athlete, week.days);
  await approve(athlete, (await planOf(athlete)).proposals[0]);
  goTo('2027-01-11');
  expect((await athlete.get('/v1/plan/ladder')).body.ladder).toMatchObject({
    stage: 2,
    runs: 3,
    weeksInARow: 1,
    milestone: { unbrokenMin: 1, date: '2027-01-05' },
  });
});
