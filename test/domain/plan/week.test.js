// How single weeks are sized and laid out, with figures worked out by hand.
import { addDays, datesFrom } from '@passada/domain/calendar';

import { createAccount } from '../../support/seasons/account.js';
import { enduranceIn, hardMinutesIn, minutesIn } from '../../support/seasons/facts.js';
import { addHistory, liveSeason } from '../../support/seasons/season.js';
import { RUNNING_HABIT } from '../../support/training.js';

const MONDAY = '2027-01-04';

function athleteWith({ habit = [], weeks = 6, until = MONDAY, ...profile }) {
  const account = createAccount(profile, MONDAY);
  addHistory(account, habit, { until, weeks });
  const ask = (kind, date = MONDAY) => account.ask(account.at(date), { kind });
  const did = (date, minutes, fields) =>
    account.add({ sport: 'run', minutes, startAt: account.at(date), ...fields });
  return { ...account, ask, did, firstWeek: (date) => ask('first', date).week };
}

const lengths = ({ days }, sport) => enduranceIn(days, sport).map(({ durationMin }) => durationMin);
const limitsOf = ({ figures }) => figures.limits.map(({ code }) => code);

describe('a first week with no history', () => {
  test.each([
    ['run', 2, [20, 20]],
    ['run', 7, [20, 20, 20]],
    ['walk', 3, [20, 20, 20]],
    ['cycle', 5, [30, 30, 30]],
    ['duathlon', 4, [20, 20, 30]],
  ])('is the starter week for %s on %i days', (sport, daysPerWeek, expected) => {
    expect(lengths(athleteWith({ sport, daysPerWeek }).firstWeek())).toEqual(expected);
  });

  test('starts from the minutes and longest session that the athlete gave', () => {
    const week = athleteWith({ recentWeeklyMin: 150, recentLongestMin: 60 }).firstWeek();
    expect(lengths(week)).toEqual([45, 45, 60]);
  });

  test.each(datesFrom(MONDAY, 7))('has a session today or tomorrow when made on %s', (today) => {
    const { days } = athleteWith({ daysPerWeek: 2, weekdays: [0, 1] }).firstWeek(today);
    const soon = days.filter(({ date }) => date === today || date === addDays(today, 1));
    expect(minutesIn(soon)).toBeGreaterThan(0);
    expect(minutesIn(days)).toBe(40);
  });

  test('stands in for chronic load, with each day gone replaced by what was done', () => {
    const athlete = athleteWith({});
    athlete.approve(athlete.ask('first'));
    athlete.did(MONDAY, 30, { avgHr: athlete.zones[2].lowBpm });
    // Monday's 30 minutes at 3, nothing for Wednesday, and Saturday's 20 at the athlete's own 3.
    expect(athlete.ask('nextWeek', '2027-01-08').week.figures.chronicLoad).toBe(150);
  });
});

describe('history', () => {
  test('of 17 days averages its two whole weeks', () => {
    const athlete = athleteWith({});
    [17, 10, 3].forEach((daysAgo, at) => athlete.did(addDays(MONDAY, -daysAgo), [90, 40, 50][at]));
    expect(athlete.firstWeek().figures).toMatchObject({ acuteLoad: 100, chronicLoad: 90 });
  });

  test('counts today once today has a workout', () => {
    const athlete = athleteWith({ habit: RUNNING_HABIT });
    athlete.did(MONDAY, 55);
    expect(athlete.firstWeek().figures.acuteLoad).toBe(2 * (50 + 70 + 55));
  });

  test.each([
    [40, 1.1],
    [60, 1.05],
    [80, 0.9],
  ])('with %i extra minutes of swimming gives a factor of %f', (minutes, factor) => {
    const athlete = athleteWith({ habit: RUNNING_HABIT });
    athlete.did('2027-01-03', minutes, { sport: 'other' });
    const week = athlete.firstWeek();
    expect(week.figures.factor).toBe(factor);
    expect(minutesIn(week.days)).toBe(Math.round(160 * factor));
    expect(limitsOf(week)).toEqual(['sportMinutes']);
  });

  test('counts an outsize workout as twice the next longest, except in load', () => {
    const athlete = athleteWith({
      sport: 'walk',
      daysPerWeek: 2,
      weeklyLimitMin: 600,
      habit: [[2, 'walk', 30, 1]],
    });
    athlete.did('2027-01-03', 400, { sport: 'walk' });
    const week = athlete.firstWeek();
    expect(week.figures.chronicLoad).toBe(130);
    expect(minutesIn(week.days)).toBe(Math.floor((0.9 * (4 * 30 + 60)) / 4));
  });

  test('prices easy minutes at what they cost this athlete', () => {
    const { figures, days } = athleteWith({
      habit: [
        [1, 'run', 40, 3],
        [4, 'run', 40, 3],
      ],
    }).firstWeek();
    expect([figures.targetLoad, figures.plannedLoad, minutesIn(days)]).toEqual([264, 264, 88]);
  });

  test('leaves a duathlete who never runs the shortest run', () => {
    const habit = [
      [1, 'cycle', 90],
      [5, 'cycle', 150],
    ];
    expect(lengths(athleteWith({ sport: 'duathlon', habit }).firstWeek(), 'run')).toEqual([15]);
  });
});

describe('hard days', () => {
  test('wait for four weeks of training, and start with 8 minutes', () => {
    const hardMinutes = (weeks) =>
      hardMinutesIn(athleteWith({ habit: RUNNING_HABIT, weeks }).firstWeek().days);
    expect([hardMinutes(3), hardMinutes(4)]).toEqual([0, 8]);
  });

  test('keep away from a hard workout on the Sunday before', () => {
    const athlete = athleteWith({
      habit: RUNNING_HABIT,
      daysPerWeek: 3,
      weekdays: [0, 2, 3],
      longDay: 3,
    });
    const hardDay = () => athlete.firstWeek().days.findIndex((day) => hardMinutesIn([day]) >= 8);
    expect(hardDay()).toBe(0);
    athlete.did('2027-01-03', 15, { effort: 9 });
    expect(hardDay()).toBe(2);
  });
});

test('the day that is missed most often is the first to be dropped', () => {
  const { proposals } = liveSeason({ weeks: 1, skips: (date) => date === MONDAY });
  expect(proposals[1].week.days.map((day) => minutesIn([day]))).toEqual([0, 0, 19, 0, 0, 25, 0]);
});

describe('starting again', () => {
  const habit = [
    [1, 'run', 60],
    [3, 'run', 60],
    [6, 'run', 80],
  ];

  function afterBreak(daysOff) {
    const athlete = athleteWith({ habit });
    athlete.approve(athlete.ask('first'));
    return { athlete, today: addDays(MONDAY, daysOff) };
  }

  test.each([
    [7, 140],
    [13, 140],
    [14, 100],
    [28, 80],
    [55, 80],
    [56, 60],
  ])('after %i days off has %i of the 200 minutes before', (daysOff, minutes) => {
    const { athlete, today } = afterBreak(daysOff);
    expect(minutesIn(athlete.ask('startAgain', today).week.repeats)).toBe(minutes);
  });

  test('is not on offer after six days off', () => {
    const { athlete, today } = afterBreak(6);
    expect(athlete.ask('startAgain', today)).toEqual({ refusal: 'startAgainNotNeeded' });
  });

  test('is the only proposal when the formula can’t fill a session', () => {
    const { athlete, today } = afterBreak(30);
    expect(athlete.ask('nextWeek', today)).toMatchObject({
      kind: 'startAgain',
      advice: { code: 'approve' },
      offers: [],
    });
  });
});

test.each(['2027-01-10', '2027-01-17'])('a small taper for a race on %s keeps strides', (date) => {
  const account = createAccount({}, MONDAY, { date, distanceM: 10_000 });
  const habit = [0, 2, 5].map((weekday) => [weekday, 'run', 40]);
  addHistory(account, habit, { until: MONDAY, weeks: 6 });
  const { days } = account.ask(account.at(MONDAY), { kind: 'first' }).week;
  expect(enduranceIn(days).map(({ kind }) => kind)).toContain('strides');
  expect(hardMinutesIn(days)).toBe(2);
});
