// The race goal: its outlook, and how it holds in weeks that were never approved.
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
const titlesOf = ({ days }) => days.map(({ title }) => title);
const setRace = async (athlete, date, distanceM) =>
  (await athlete.put('/v1/race', { date, distanceM })).body;

test('a race has an outlook of blocks that ends in a taper, and can be cleared', async () => {
  const athlete = await runnerWithPlan(server, MONDAY);
  const { outlook, racePlan } = await setRace(athlete, '2027-03-14', 10_000);
  expect([outlook.verdict, racePlan.stretches.at(-1).toM]).toEqual(['ready', 10_000]);
  expect(outlook.weeks.map(({ block }) => block).join(' ')).toBe(
    'base base build build build build peak peak peak taper',
  );
  expect(outlook.weeks.flatMap(({ phase }, at) => (phase === 'recovery' ? at : []))).toEqual([
    1, 5,
  ]);
  expect(await planOf(athlete)).toMatchObject({
    proposals: [],
    goal: { title: '10 km race', weekNumber: 1, weekCount: 10, daysLeft: 69 },
  });
  expect((await athlete.delete('/v1/race')).body).toMatchObject({ race: null, outlook: null });
});

test('too little time is said plainly, with a date and a distance that do work', async () => {
  const athlete = await runnerWithPlan(server, MONDAY);
  const { outlook } = await setRace(athlete, '2027-03-21', 42_195);
  expect(outlook.text).toMatch(/isn’t enough time.*would leave enough time.*ready for 21.1 km/);
  expect((await setRace(athlete, outlook.alternatives.date, 42_195)).outlook.verdict).toBe('ready');
  expect((await setRace(athlete, '2027-03-21', 21_097)).outlook.verdict).toBe('ready');
  expect((await setRace(athlete, '2027-01-03', 42_195)).error).toMatchObject({ field: 'date' });
});

test('there is enough time only when the long run really gets there', async () => {
  const athlete = await runnerWithPlan(server, MONDAY);
  const { outlook } = await setRace(athlete, '2027-02-14', 21_097);
  expect(outlook.peakLongMin / outlook.neededLongMin).toBeGreaterThanOrEqual(0.9);
  expect(outlook.verdict).toBe('tight');
});

test('history that arrives after the race was set decides whether it is a first', async () => {
  const athlete = await server.newAthlete();
  expect((await setRace(athlete, '2027-03-14', 10_000)).race.isFirst).toBe(true);
  await syncHabit(athlete, { until: MONDAY });
  expect((await athlete.get('/v1/race')).body.race.isFirst).toBe(false);
});

test('a duathlon is run, ride and run, each with its own distance', async () => {
  const athlete = await server.newAthlete({ sport: 'duathlon' });
  const legsM = [5000, 20_000, 2500];
  const { race } = (await athlete.put('/v1/race', { date: '2027-01-10', legsM })).body;
  const { sessions } = (await athlete.post('/v1/plan')).body.week.days[6];
  expect(race.distanceM).toBe(27_500);
  expect(sessions.map(({ sport, distanceM }) => `${sport} ${distanceM}`)).toEqual([
    'run 5000',
    'cycle 20000',
    'run 2500',
  ]);
});

test('race week’s minutes done leave out the race, as its minutes planned do', async () => {
  const athlete = await server.newAthlete();
  await setRace(athlete, '2027-01-10', 10_000);
  await athlete.post('/v1/plan');
  server.clock.set(localTime('2027-01-10', '12:00'));
  await addWorkout(athlete, '2027-01-06', 30);
  await addWorkout(athlete, '2027-01-10', 62, { distanceM: 10_000 });
  expect((await planOf(athlete)).week.doneMin).toBe(30);
});

test('a duathlete’s outlook speaks of the long run and of the long ride', async () => {
  const athlete = await server.newAthlete({ sport: 'duathlon' });
  const race = { date: '2027-05-02', legsM: [5000, 20_000, 2500] };
  const { text } = (await athlete.put('/v1/race', race)).body.outlook;
  expect(text.match(/long (run|ride)/g).sort()).toEqual(['long ride', 'long run']);
});

test('a race in this week is proposed, not imposed, and Reject takes it back', async () => {
  const athlete = await runnerWithPlan(server, MONDAY);
  await setRace(athlete, '2027-01-10', 5000);
  const { week, proposals } = await planOf(athlete);
  expect(outline(week)).toEqual(outline(athlete.week));
  expect(titlesOf(proposals[0]).slice(5)).toEqual(['Rest', 'Race day']);
  expect((await reject(athlete, proposals[0])).body.race).toBeNull();
});

describe('with race week’s proposal unanswered', () => {
  let athlete;
  beforeEach(async () => {
    athlete = await runnerWithPlan(server, MONDAY);
    await setRace(athlete, '2027-01-17', 10_000);
    await doAsPlanned(server, athlete, athlete.week.days);
    goTo('2027-01-11');
  });

  test('the week that repeats has the taper and the race', async () => {
    const { week } = await planOf(athlete);
    expect(week).toMatchObject({ kind: 'race', isRepeated: true, isOutOfDate: false });
    expect(titlesOf(week).slice(5)).toEqual(['Rest', 'Race day']);
    expect(week.plannedMin).toBeLessThan(athlete.week.plannedMin / 2);
    expect(week.days[3].sessions).toMatchObject([{ focus: 'mobility' }]);
  });

  test.each([
    [6, 'Start it only if you are fully well'],
    [7, 'takes your race on 17 January off the plan'],
  ])('an illness of %i days says what becomes of the race', async (days, sentence) => {
    expect((await ask(athlete, { kind: 'ill', days })).reason).toContain(sentence);
  });

  test('recovery holds when the next race is set the day after', async () => {
    await doAsPlanned(server, athlete, (await planOf(athlete)).week.days);
    goTo('2027-01-18');
    await setRace(athlete, '2027-04-18', 21_097);
    const { week, lastRace } = await planOf(athlete);
    const updated = await ask(athlete, { kind: 'update' });
    expect([week.kind, lastRace.date]).toEqual(['recovery', '2027-01-17']);
    for (const { days } of [week, updated]) {
      expect(days.map(({ type }) => type).join(' ')).toMatch(
        /^rest rest( (rest|easy|strength)){5}$/,
      );
    }
  });

  test('a removed race stays until that is approved, even a day late, and is then gone', async () => {
    await athlete.delete('/v1/race');
    goTo('2027-01-12');
    const { week, proposals } = await planOf(athlete);
    expect(titlesOf(week)).toContain('Race day');
    expect(titlesOf((await approve(athlete, proposals[0])).body.week)).not.toContain('Race day');
  });
});
