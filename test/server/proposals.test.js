// Proposals through the API: Saturday, refreshing, deciding, expiry and changes during the week.
import { announce, changeAthlete } from '../../server/core/scope.js';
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
} from '../support/training.js';

const server = serverForTests();
const [MONDAY, WEDNESDAY, SATURDAY, NEXT_MONDAY] = ['04', '06', '09', '11'].map(
  (day) => `2027-01-${day}`,
);

const goTo = (date, time = '09:00') => server.clock.set(localTime(date, time));
const rowsOf = (table, { id }) => server.context.db(table).where({ userId: id });

let athlete;
beforeEach(async () => {
  athlete = await runnerWithPlan(server, MONDAY);
});

describe('next week', () => {
  test('is proposed once, on Saturday at 18:00 local time', async () => {
    const pending = () => rowsOf('proposals', athlete).where({ weekStart: NEXT_MONDAY });
    goTo(SATURDAY, '17:58');
    await addWorkout(athlete, SATURDAY, 70);
    await server.sweep();
    expect(await pending()).toHaveLength(0);

    goTo(SATURDAY, '18:00');
    await Promise.all([server.sweep(), server.sweep()]);
    await server.sweep();
    expect(await pending()).toHaveLength(1);

    await reject(athlete, (await planOf(athlete)).proposals[0]);
    await server.sweep();
    expect((await planOf(athlete)).proposals).toEqual([]);
  });

  test('waits for a weekend session, until Sunday at 15:00', async () => {
    const [early, late] = [
      await runnerWithPlan(server, MONDAY, { longDay: 6 }),
      await runnerWithPlan(server, MONDAY, { longDay: 6 }),
    ];
    goTo('2027-01-10', '14:58');
    await addWorkout(early, '2027-01-10', 70);
    expect((await planOf(early)).proposals).toHaveLength(1);
    expect(await planOf(late)).toMatchObject({
      proposals: [],
      proposalAt: '2027-01-10T18:00:00.000Z',
    });

    goTo('2027-01-10', '15:00');
    expect((await planOf(late)).proposals).toHaveLength(1);
  });

  test('read on Sunday has Sunday’s figures, and names each miss', async () => {
    await doAsPlanned(server, athlete, athlete.week.days.slice(0, 3));
    goTo(SATURDAY);
    const saturdays = await ask(athlete);
    expect(saturdays.reason).toContain('The session that you missed');

    goTo('2027-01-10');
    const { status, body } = await approve(athlete, saturdays);
    const acuteLoad = athlete.week.days[0].load + athlete.week.days[2].load;
    expect([status, body.error.code]).toEqual([409, 'proposalOutdated']);
    expect(body.proposal.figures.acuteLoad).toBe(acuteLoad);
    expect(body.proposal.reason).toMatch(
      new RegExp(
        `^You have done 2 of the week’s 4 sessions.*The 2 sessions that you missed.*load of ${acuteLoad}`,
      ),
    );
    expect((await approve(athlete, body.proposal)).status).toBe(200);
  });

  test('after a whole week off, told of or not, advises a comeback on Sunday', async () => {
    const silent = await runnerWithPlan(server, MONDAY);
    await addWorkout(silent, '2027-01-03', 30);
    goTo('2027-01-10', '16:00');
    const [{ advice, offers }] = (await planOf(silent)).proposals;
    expect(advice.code).toBe('startAgain');
    expect((await ask(silent, offers[0].request)).reason).toContain('70% of the');
  });

  test('is easier, and says why, after a week that felt far harder than planned', async () => {
    await doAsPlanned(server, athlete, athlete.week.days, { avgHr: 140, effort: 9 });
    const [{ reason, days, figures, advice }] = (await planOf(athlete)).proposals;
    expect(reason).toContain('3 sessions felt much harder than planned. An easier week');
    expect(days.filter(({ zone }) => zone > 2)).toEqual([]);
    expect([figures.limits[0].code, advice.code]).toEqual(['strain', 'approve']);
  });

  test('drops missed sessions, advises keeping a week within reach, and waits for approval', async () => {
    goTo(SATURDAY, '18:30');
    await addWorkout(athlete, SATURDAY, 70);
    const { proposals, nextWeek, week } = await planOf(athlete);
    expect(proposals[0]).toMatchObject({
      figures: {
        acuteLoad: 140,
        chronicLoad: 275,
        factor: 1.1,
        targetLoad: 302.5,
        plannedLoad: 302,
        limits: [],
      },
      advice: { code: 'keep' },
      reason: expect.stringContaining('3 sessions that you missed are dropped'),
      recentWeeks: [320, 320, 320, 140].map((load) => ({ load })),
    });
    expect([nextWeek, week.id]).toEqual([null, athlete.week.id]);

    await approve(athlete, proposals[0]);
    goTo(NEXT_MONDAY);
    expect(outline((await planOf(athlete)).week)).toEqual(outline(proposals[0]));
  });

  test('keeps its id when asked for again, and gets a new one with a new workout', async () => {
    const first = await ask(athlete);
    expect((await ask(athlete)).id).toBe(first.id);
    await addWorkout(athlete, MONDAY, 45);

    const { proposals } = await planOf(athlete);
    const { status, body } = await approve(athlete, first);
    expect(proposals).toHaveLength(1);
    expect([status, body.error.code, body.proposal.id]).toEqual([
      409,
      'proposalOutdated',
      proposals[0].id,
    ]);
    expect((await athlete.get(`/v1/proposals/${first.id}`)).body.replacedBy).toBe(proposals[0].id);
  });

  test('approved twice at once leaves one week, and can’t then be rejected', async () => {
    const proposal = await ask(athlete);
    const replies = await Promise.all([approve(athlete, proposal), approve(athlete, proposal)]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    expect(await rowsOf('planWeeks', athlete).where({ weekStart: NEXT_MONDAY })).toHaveLength(1);
    expect((await reject(athlete, proposal)).status).toBe(409);
  });

  test('once approved, is proposed again only when a workout moves its target by 5%', async () => {
    goTo(SATURDAY, '19:00');
    await doAsPlanned(server, athlete, athlete.week.days);
    await approve(athlete, (await planOf(athlete)).proposals[0]);
    const sunday = (time, minutes) =>
      addWorkout(athlete, '2027-01-10', minutes, { startAt: localTime('2027-01-10', time) });
    await sunday('05:00', 20);
    expect((await planOf(athlete)).proposals).toEqual([]);

    await sunday('07:00', 90);
    const { proposals } = await planOf(athlete);
    expect(proposals).toMatchObject([{ weekStart: NEXT_MONDAY, figures: { factor: 0.9 } }]);

    await reject(athlete, proposals[0]);
    await sunday('10:00', 15);
    expect((await planOf(athlete)).proposals).toEqual([]);
  });

  test('expires at Monday midnight in the athlete’s latest time zone', async () => {
    goTo('2027-01-10', '22:00');
    const [proposal] = (await planOf(athlete)).proposals;
    await athlete.patch('/v1/me', { timeZone: 'Europe/Lisbon' });

    expect((await approve(athlete, proposal)).body.error.code).toBe('proposalExpired');
    expect(await planOf(athlete)).toMatchObject({
      week: { weekStart: NEXT_MONDAY, isRepeated: true },
      proposals: [],
    });
  });

  test('is no other athlete’s to read or decide', async () => {
    const [proposal, other] = [await ask(athlete), await server.newAthlete()];
    const replies = [
      await other.get(`/v1/proposals/${proposal.id}`),
      await approve(other, proposal),
      await reject(other, proposal),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
  });
});

describe('during the week', () => {
  beforeEach(() => goTo(WEDNESDAY));

  test.each([
    [
      { kind: 'move', date: SATURDAY, toDate: '2027-01-10' },
      { 5: 'rest 0', 6: 'long 70' },
    ],
    [{ kind: 'lessTime', minutes: 30 }, { 2: 'tempo 30' }],
    [{ kind: 'lessTime', minutes: 15 }, { 2: 'easy 15' }],
    [{ kind: 'lessTime', minutes: 10 }, { 2: 'rest 0' }],
    [{ kind: 'skip', date: '2027-01-07' }, { 3: 'rest 0' }],
    [{ kind: 'swapSport', date: SATURDAY, sport: 'cycle' }, { 5: 'easy 60' }],
    [{ kind: 'easier', date: SATURDAY }, { 5: 'long 50' }],
    [
      { kind: 'ill', days: 2 },
      { 2: 'rest 0', 3: 'rest 0', 5: 'easy 40' },
    ],
    [
      { kind: 'away', date: MONDAY, toDate: WEDNESDAY },
      { 2: 'rest 0', 3: 'tempo 42' },
    ],
  ])('%j changes only those days, and only on approval', async (request, changed) => {
    const proposal = await ask(athlete, request);
    expect(outline((await planOf(athlete)).week)).toEqual(outline(athlete.week));
    const { body } = await approve(athlete, proposal);
    expect(outline(body.week)).toEqual(Object.assign(outline(athlete.week), changed));
  });

  test('requests wait side by side, and each applies what its card shows', async () => {
    const move = await ask(athlete, { kind: 'move', date: SATURDAY, toDate: '2027-01-10' });
    const shorter = await ask(athlete, { kind: 'lessTime', minutes: 30 });
    expect((await planOf(athlete)).proposals.map(({ id }) => id)).toEqual([move.id, shorter.id]);

    expect(outline((await approve(athlete, move)).body.week)).toEqual(outline(move));
    const { body } = await approve(athlete, shorter);
    expect(outline(body.week)).toEqual(Object.assign(outline(move), { 2: 'tempo 30' }));
  });

  test('a card that another approval has overtaken is refused, with the fresh one', async () => {
    const shorter = await ask(athlete, { kind: 'lessTime', date: SATURDAY, minutes: 30 });
    await approve(athlete, await ask(athlete, { kind: 'move', date: WEDNESDAY, toDate: SATURDAY }));
    const { body } = await approve(athlete, shorter);
    expect([body.error.code, body.proposal.days[5].type]).toEqual(['proposalOutdated', 'tempo']);
  });

  test('harder stays within the target, and never gives back what was skipped', async () => {
    expect((await ask(athlete, { kind: 'harder' })).error).toMatchObject({ code: 'noRoom' });
    await approve(athlete, await ask(athlete, { kind: 'lessTime', date: SATURDAY, minutes: 60 }));
    expect((await ask(athlete, { kind: 'harder' })).error).toMatchObject({ code: 'noRoom' });

    await approve(athlete, await ask(athlete, { kind: 'easier', date: SATURDAY }));
    const { days, figures } = await ask(athlete, { kind: 'harder' });
    expect(days[2].title).toBe('Threshold 3 × 4');
    expect(figures.plannedLoad).toBeLessThanOrEqual(figures.targetLoad);
  });

  test('a change says what is true of its own day, and warns of a hard eve to the long run', async () => {
    const moved = await ask(athlete, { kind: 'move', date: WEDNESDAY, toDate: '2027-01-08' });
    expect(moved.reason).toContain('a hard session on the eve of the long one');
    const { days } = await ask(athlete, { kind: 'lessTime', date: SATURDAY, minutes: 0 });
    expect(days.map(({ reason }) => reason).join()).not.toMatch(/today|yesterday|tomorrow/i);
  });

  test('a missed or finished day can’t be moved', async () => {
    await addWorkout(athlete, WEDNESDAY, 50);
    for (const date of [MONDAY, WEDNESDAY, NEXT_MONDAY]) {
      const { error } = await ask(athlete, { kind: 'move', date, toDate: '2027-01-08' });
      expect(error.code).toBe('dayClosed');
    }
  });

  test('a poor night before a hard session proposes an easier day, once, beside a move', async () => {
    const signs = [
      { kind: 'hrv', value: 41, normal: 60 },
      { kind: 'sleep', value: 310, normal: 450 },
    ];
    const poorNight = () =>
      changeAthlete(server.context, athlete.id, (scope) => announce(scope, 'poorNight', { signs }));
    const move = await ask(athlete, { kind: 'move', date: SATURDAY, toDate: '2027-01-10' });
    await poorNight();
    const [, proposal] = (await planOf(athlete)).proposals;
    expect(proposal.reason).toContain('41 ms, against your normal of 60 ms. You slept 5 h 10 min');
    expect(proposal.days[2]).toMatchObject({ type: 'easy', isChanged: true });

    await reject(athlete, proposal);
    await poorNight();
    expect((await planOf(athlete)).proposals).toMatchObject([{ id: move.id }]);
  });

  test('a hard session moved next to a hard workout becomes easy', async () => {
    await addWorkout(athlete, WEDNESDAY, 40, { sport: 'cycle', effort: 8 });
    const { days } = await ask(athlete, { kind: 'move', date: WEDNESDAY, toDate: '2027-01-07' });
    expect(days.slice(2, 4).map(({ type }) => type)).toEqual(['strength', 'easy']);
  });

  test('a change expires at midnight', async () => {
    const proposal = await ask(athlete, { kind: 'ill' });
    goTo('2027-01-07', '00:00');
    expect((await approve(athlete, proposal)).status).toBe(409);
  });

  test('days of an approved next week can be changed too', async () => {
    await approve(athlete, await ask(athlete));
    const { body } = await approve(
      athlete,
      await ask(athlete, { kind: 'away', date: NEXT_MONDAY, toDate: NEXT_MONDAY }),
    );
    expect(body.nextWeek.days[0].type).toBe('rest');
  });

  test('new weekdays make a proposal that doesn’t make up for a missed day', async () => {
    await athlete.patch('/v1/me', { weekdays: [3, 4, 5, 6] });
    const [proposal] = (await planOf(athlete)).proposals;
    expect(proposal.kind).toBe('calendar');
    expect(proposal.changes.every((date) => date >= WEDNESDAY)).toBe(true);
    expect(proposal.figures.plannedMin).toBeLessThanOrEqual(
      athlete.week.plannedMin - athlete.week.days[0].durationMin,
    );
  });

  test('a new sport is proposed from its starter week', async () => {
    await athlete.patch('/v1/me', { sport: 'cycle' });
    const { body } = await approve(athlete, (await planOf(athlete)).proposals[0]);
    expect(body.week.days[5]).toMatchObject({ title: 'Easy ride', durationMin: 30 });
  });

  test('new days wait for their answer, and Reject puts them back', async () => {
    await athlete.patch('/v1/me', { daysPerWeek: 3, weekdays: [1, 4, 6] });
    await athlete.patch('/v1/me', { longDay: 6 });
    goTo('2027-01-12');
    const { proposals } = await planOf(athlete);
    expect(proposals).toMatchObject([
      { kind: 'calendar', weekStart: NEXT_MONDAY, expiresOn: null },
    ]);

    expect((await reject(athlete, proposals[0])).body.proposals).toEqual([]);
    expect((await athlete.get('/v1/me')).body.profile).toMatchObject({
      daysPerWeek: 4,
      weekdays: null,
      longDay: null,
    });
  });

  test('a setting that is put back by hand needs no answer', async () => {
    await athlete.patch('/v1/me', { daysPerWeek: 3 });
    await athlete.patch('/v1/me', { daysPerWeek: 4 });
    expect((await planOf(athlete)).proposals).toEqual([]);
  });

  test('a usual time applies at once', async () => {
    await athlete.patch('/v1/me', { usualTime: '19:00' });
    const { week, proposals } = await planOf(athlete);
    expect([week.days[5].time, proposals]).toEqual(['19:00', []]);
  });

  test('a time limit that binds is named, with an offer to raise it', async () => {
    await athlete.patch('/v1/me', { weeklyLimitMin: 120 });
    const { figures, offers } = await ask(athlete);
    expect(figures).toMatchObject({ plannedMin: 120, limits: [{ code: 'weeklyTime' }] });
    expect(offers).toMatchObject([{ kind: 'raiseLimit', weeklyLimitMin: 150 }]);
  });
});
