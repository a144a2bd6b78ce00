// The plan through the API: the first week, matching workouts, and weeks that repeat.
import { serverForTests } from '../support/serverForTests.js';
import {
  addWorkout,
  approve,
  ask,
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

  test('dims earlier days, and after Saturday evening proposes next week too', async () => {
    goTo('2027-01-09', '19:00');
    const athlete = await server.newAthlete();
    const { week, proposals } = (await athlete.post('/v1/plan')).body;
    expect(statuses(week)).toEqual([...Array(5).fill('before'), 'planned', 'rest']);
    expect(proposals).toMatchObject([{ weekStart: '2027-01-11', figures: { factor: 1.1 } }]);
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
    expect(body.week.days[5]).toMatchObject({ type: 'long', durationMin: 72 });
  });

  test('says the same in a session’s text as in its steps, in the athlete’s language', async () => {
    const athlete = await runnerWithPlan(server, MONDAY);
    const [session] = athlete.week.days[2].sessions;
    expect(athlete.week.days[2].reason).toContain('2 steady blocks of 4 min at 148–161 bpm');
    expect(session.steps.filter(({ zone }) => zone === session.zone)).toMatchObject(
      Array(2).fill({ name: 'Steady', durationS: 240, lowBpm: 148, highBpm: 161 }),
    );

    await planOf(athlete);
    await athlete.patch('/v1/me/preferences', { language: 'pt' });
    expect((await planOf(athlete)).week.days[2].title).toBe('Corrida de ritmo');
    await athlete.patch('/v1/me', { maxHr: 200 });
    expect((await planOf(athlete)).week.days[2].reason).toContain('155–169 bpm');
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
    const athlete = await server.newAthlete();
    const [planned] = (await athlete.post('/v1/plan')).body.week.days[0].sessions;
    goTo('2027-01-05');
    const run = await addWorkout(athlete, '2027-01-05', 20);
    expect(run.load).toBe(40);

    await athlete.patch(`/v1/workouts/${run.id}`, { countsFor: { date: MONDAY, index: 0 } });
    const [session] = (await planOf(athlete)).week.days[0].sessions;
    expect(session).toMatchObject({ status: 'done', done: { id: run.id, load: planned.load } });
    expect(planned.load).toBeLessThan(40);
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

  test('a long break marks the week out of date, and starting again counts history anew', async () => {
    const athlete = await runnerWithPlan(server, MONDAY);
    goTo('2027-01-18');
    const { week, offers } = await planOf(athlete);
    expect(week.isOutOfDate).toBe(true);

    const offer = offers.find(({ kind }) => kind === 'startAgain');
    const { body } = await approve(athlete, await ask(athlete, offer.request));
    expect(body.week).toMatchObject({ kind: 'first', plannedMin: 80, isOutOfDate: false });
    expect((await ask(athlete)).figures).toMatchObject({ chronicLoad: 160, plannedMin: 88 });
  });
});

describe('a race goal', () => {
  test('has an outlook that ends in a taper, and can be cleared', async () => {
    const athlete = await runnerWithPlan(server, MONDAY);
    const { body } = await athlete.put('/v1/race', { date: '2027-02-14', distanceM: 10_000 });
    expect(body.outlook.verdict).toBe('ready');
    expect(body.outlook.weeks.map(({ phase }) => phase)).toEqual([
      'build',
      'build',
      'build',
      'recovery',
      'taper',
      'race',
    ]);
    expect((await planOf(athlete)).proposals).toEqual([]);
    expect((await athlete.delete('/v1/race')).body).toEqual({ race: null, outlook: null });
  });

  test('is called unsafe when the time is too short, and refused when it is past', async () => {
    const athlete = await server.newAthlete();
    const marathon = (date) => athlete.put('/v1/race', { date, distanceM: 42_195 });
    expect((await marathon('2027-03-07')).body.outlook.text).toContain('isn’t enough time');
    expect((await marathon('2027-01-03')).body.error).toMatchObject({ field: 'date' });
  });

  test('in this week is proposed, not imposed', async () => {
    const athlete = await runnerWithPlan(server, MONDAY);
    await athlete.put('/v1/race', { date: '2027-01-10', distanceM: 5000 });
    const { week, proposals } = await planOf(athlete);
    expect(outline(week)).toEqual(outline(athlete.week));
    expect(proposals[0].days.slice(5).map(({ title }) => title)).toEqual(['Rest', 'Race day']);
  });
});
