// How single weeks are sized and laid out, with figures worked out by hand.
import { addDays, datesFrom } from '@passada/domain/calendar';

import { createAccount } from '../../support/seasons/account.js';
import {
  enduranceIn,
  hardMinutesIn,
  holding,
  isHard,
  minutesIn,
} from '../../support/seasons/facts.js';
import { nameOf } from '../../support/seasons/print.js';
import { addHistory, liveSeason } from '../../support/seasons/season.js';
import { STORIES } from '../../support/seasons/stories.js';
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

describe('a first week with no history', () => {
  test.each([
    ['run', 2, [30, 30]],
    ['run', 7, [30, 30, 30]],
    ['walk', 3, [30, 30, 30]],
    ['cycle', 5, [30, 30, 30]],
    ['duathlon', 4, [30, 30, 30]],
  ])('is the starter week for %s on %i days', (sport, daysPerWeek, expected) => {
    expect(lengths(athleteWith({ sport, daysPerWeek }).firstWeek())).toEqual(expected);
  });

  test('starts from the minutes and longest session that the athlete gave', () => {
    const week = athleteWith({ recentWeeklyMin: 150, recentLongestMin: 60 }).firstWeek();
    expect(lengths(week)).toEqual([45, 45, 60]);
  });

  test('turns a weekly distance into minutes', () => {
    expect(minutesIn(athleteWith({ recentWeeklyM: 31_200 }).firstWeek().days)).toBe(200);
  });

  test('has the hard sessions that the athlete said they do', () => {
    const told = (hardSessionsPerWeek) =>
      athleteWith({
        recentWeeklyMin: 300,
        recentLongestMin: 100,
        daysPerWeek: 5,
        hardSessionsPerWeek,
      });
    expect([0, 2].map((count) => holding(told(count).firstWeek().days, isHard).length)).toEqual([
      0, 2,
    ]);
  });

  test.each(datesFrom(MONDAY, 6))('has a session today or tomorrow when made on %s', (today) => {
    const { days } = athleteWith({ daysPerWeek: 2, longDay: 3 }).firstWeek(today);
    const soon = days.filter(({ date }) => date === today || date === addDays(today, 1));
    expect(minutesIn(soon)).toBe(30);
    expect(minutesIn(days.filter(({ date }) => date < today))).toBe(0);
  });

  test('stands in for chronic load, with each day gone replaced by what was done', () => {
    const athlete = athleteWith({});
    athlete.approve(athlete.ask('first'));
    athlete.did(MONDAY, 30, { avgHr: athlete.zones[2].lowBpm });
    // Monday's 30 minutes at 3, nothing for Wednesday, and Saturday's 30 at the athlete's own 3.
    expect(athlete.ask('nextWeek', '2027-01-08').week.figures.chronicLoad).toBe(180);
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
    expect(minutesIn(week.days)).toBeGreaterThan(160 * factor - 5);
    expect(minutesIn(week.days)).toBeLessThanOrEqual(160 * factor);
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
      hardMinutesIn(holding(athleteWith({ habit: RUNNING_HABIT, weeks }).firstWeek().days, isHard));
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
  const profile = { recentWeeklyMin: 54, recentLongestMin: 20 };
  const { proposals } = liveSeason({ weeks: 1, profile, skips: (date) => date === MONDAY });
  expect(proposals[1].week.days.map((day) => minutesIn([day]) > 0)).toEqual([
    false,
    false,
    true,
    false,
    false,
    true,
    false,
  ]);
});

test('less time trims easy minutes, then repetitions, and only then the kind', () => {
  const { account } = STORIES.marathoner({ weeks: 4 });
  const { date } = holding(
    account.weekOn('2027-02-01').days,
    ({ kind }) => kind === 'intervals',
  )[0];
  const within = (minutes) =>
    nameOf(
      account
        .ask(account.at(date), { kind: 'lessTime', minutes })
        .week.days.find((day) => day.date === date).sessions[0],
    );
  expect([53, 40, 18].map(within)).toEqual(['Intervals 6 × 4', 'Intervals 4 × 4', 'Easy run']);
});

describe('a comeback', () => {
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
    [27, 100],
    [28, 90],
    [56, 90],
  ])('after %i days off has %i of the 200 minutes before', (daysOff, minutes) => {
    const { athlete, today } = afterBreak(daysOff);
    const [week] = athlete.ask('startAgain', today).effects.weeks;
    expect(minutesIn(week.repeats ?? week.days)).toBe(minutes);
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

test('a taper too small for a hard day keeps strides', () => {
  const athlete = athleteWith({ habit: [0, 2, 5].map((weekday) => [weekday, 'run', 40]) });
  athlete.setRace(athlete.at(MONDAY), { date: '2027-01-10', distanceM: 10_000 });
  const { days } = athlete.firstWeek();
  expect(enduranceIn(days).map(({ kind }) => kind)).toContain('strides');
  expect(hardMinutesIn(days)).toBe(2);
});
