// Illness, pain and travel: they hold in every week that they reach, and can end early.
import { serverForTests } from '../support/serverForTests.js';
import {
  approve,
  ask,
  doAsPlanned,
  localTime,
  outline,
  planOf,
  runnerWithPlan,
} from '../support/training.js';

const server = serverForTests();
const january = (day) => `2027-01-${String(day).padStart(2, '0')}`;
const goTo = (day, time = '09:00') => server.clock.set(localTime(january(day), time));
const typesOf = ({ days }) => days.map(({ type }) => type);
const away = (from, to) => ({ kind: 'away', date: january(from), toDate: january(to) });
const knee = (level, signs) => ({ kind: 'pain', place: 'knee', level, ...signs });

let athlete;
const agree = async (request) => (await approve(athlete, await ask(athlete, request))).body;

beforeEach(async () => {
  athlete = await runnerWithPlan(server, january(4));
  await doAsPlanned(server, athlete, athlete.week.days.slice(0, 2));
  goTo(6);
});

describe('an illness', () => {
  test('holds in a week that only repeats: rest, then easy days', async () => {
    goTo(9);
    await agree({ kind: 'ill', days: 7 });
    goTo(11);
    const { week } = await planOf(athlete);
    expect(week.isRepeated).toBe(true);
    expect(outline(week)).toEqual([...Array(5).fill('rest 0'), 'easy 40', 'rest 0']);
    goTo(18);
    expect(typesOf((await planOf(athlete)).week)[2]).toBe('easy');
  });

  test('of four days or more makes next week easy, and advises a comeback', async () => {
    await agree({ kind: 'ill', days: 7 });
    const proposal = await ask(athlete);
    expect(typesOf(proposal).slice(0, 3)).toEqual(['rest', 'rest', 'easy']);
    expect(proposal.reason).toContain('until 12 January');
    expect(proposal.advice.code).toBe('startAgain');

    const comeback = await ask(athlete, proposal.offers[0].request);
    expect(comeback.reason).toContain('70% of the');
    expect((await planOf(athlete)).proposals).toHaveLength(2);
    expect((await approve(athlete, comeback)).body).toMatchObject({
      proposals: [],
      nextWeek: { kind: 'comeback' },
    });
  });

  test('that passes early ends with Back again, which asks about fever', async () => {
    await agree({ kind: 'ill', days: 7 });
    goTo(8);
    const proposal = await ask(athlete, { kind: 'back' });
    expect(proposal.reason).toContain('24 hours without fever');
    const { body } = await approve(athlete, proposal);
    expect(outline(body.week).slice(2)).toEqual([
      'rest 0',
      'rest 0',
      'rest 0',
      'easy 40',
      'rest 0',
    ]);
    expect(body.absence).toBeNull();
    expect((await ask(athlete, { kind: 'back' })).error.code).toBe('notAway');
  });

  test('leaves a session that was done that morning', async () => {
    await doAsPlanned(server, athlete, [athlete.week.days[2]]);
    expect((await agree({ kind: 'ill' })).week.days[2]).toMatchObject({
      type: 'tempo',
      status: 'done',
    });
  });

  test('gets no session back from a new calendar', async () => {
    await agree({ kind: 'ill', days: 3 });
    await athlete.patch('/v1/me', { weekdays: [1, 2, 4, 6] });
    const [proposal] = (await planOf(athlete)).proposals;
    expect(typesOf(proposal).slice(2, 5)).toEqual(['rest', 'rest', 'rest']);
  });
});

describe('a trip', () => {
  test('on the long run’s day moves it to a free one', async () => {
    const proposal = await ask(athlete, away(9, 9));
    expect(typesOf(proposal).slice(4)).toEqual(['long', 'rest', 'rest']);
    expect(proposal.reason).toContain('Saturday’s session matters most, so it moves to Friday');
  });

  test('that runs into an approved next week shows both weeks on one card', async () => {
    await agree({});
    const proposal = await ask(athlete, away(9, 17));
    expect(proposal.laterDays.filter(({ isChanged }) => isChanged)).toHaveLength(4);
    const { body } = await approve(athlete, proposal);
    expect([body.nextWeek.plannedMin, body.proposals]).toEqual([0, []]);
  });

  test('next week leaves this one alone, and shapes that one when it is proposed', async () => {
    const plan = await agree(away(15, 19));
    expect([outline(plan.week), plan.nextWeek]).toEqual([outline(athlete.week), null]);
    expect(typesOf(await ask(athlete)).slice(4)).toEqual(['rest', 'rest', 'rest']);
  });

  test('whose end was typed a year off is undone by Back again', async () => {
    await agree({ kind: 'away', date: january(6), toDate: '2028-01-08' });
    expect(outline((await agree({ kind: 'back' })).week)).toEqual(outline(athlete.week));
  });

  test('beyond next week is refused with the reason', async () => {
    expect((await ask(athlete, away(18, 20))).error.code).toBe('tooFarAhead');
  });
});

describe('pain', () => {
  test('that is mild gives three easy days', async () => {
    const { week } = await agree(knee(3));
    expect(outline(week)).toEqual(Object.assign(outline(athlete.week), { 2: 'easy 40' }));
  });

  test.each([
    [knee(4), false],
    [knee(2, { changesGait: true }), false],
    [knee(2, { atRest: true }), true],
    [knee(1, { onBone: true }), true],
  ])('%j rests, and names a professional: %s', async (request, needsOne) => {
    const proposal = await ask(athlete, request);
    expect(typesOf(proposal).slice(2)).toEqual(Array(5).fill('rest'));
    expect(proposal.reason.includes('doctor or physiotherapist')).toBe(needsOne);
  });

  test('in the chest gives the care warning, however slight', async () => {
    const { warning } = await ask(athlete, { kind: 'pain', place: 'chest', level: 1 });
    expect(warning).toContain('seek medical care');
  });

  test('allows a painless other sport, checks in every third day, and ends in a comeback', async () => {
    const offered = async () => (await planOf(athlete)).offers.map(({ kind }) => kind);
    await agree(knee(6));
    const { week } = await agree({ kind: 'swapSport', date: january(9), sport: 'cycle' });
    expect(week.days[5]).toMatchObject({ title: 'Easy ride', durationMin: 60 });

    goTo(8);
    expect(await offered()).toEqual([]);
    goTo(9);
    expect(await offered()).toEqual(['checkIn']);
    await agree(knee(5));
    expect(await offered()).toEqual([]);

    goTo(13);
    expect((await planOf(athlete)).week.plannedMin).toBe(0);
    expect((await ask(athlete, knee(5))).reason).toContain('doctor or physiotherapist');
    await agree({ kind: 'back' });
    expect(await offered()).toEqual(['startAgain', 'update']);
  });
});
