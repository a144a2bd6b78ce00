// The seasons that the planner is held to. Each takes the habits that `liveSeason` knows.
import { addDays, weekdayOf } from '@passada/domain/calendar';

import { addHistory, liveSeason } from './season.js';

export const FIRST_DAY = '2027-01-04';

const sundayOfWeek = (week) => addDays(FIRST_DAY, 7 * week - 1);

/** A run at 5:45 /km, with `hardMin` of it in zone 4 and a fifth faster. */
function run(weekday, minutes, hardMin = 0) {
  const distanceM = 2.9 * 60 * (minutes + hardMin / 5);
  const zoneSeconds = [0, 60 * (minutes - hardMin), 0, 60 * hardMin, 0];
  return (hasStrap) => [
    weekday,
    'run',
    minutes,
    hasStrap && (hardMin ? 3 : 2),
    { distanceM, ...(hasStrap && { zoneSeconds }) },
  ];
}

const ride = (weekday, minutes) => (hasStrap) => [
  weekday,
  'cycle',
  minutes,
  hasStrap && 2,
  { distanceM: 450 * minutes },
];
const walk = (weekday, minutes) => (hasStrap) => [
  weekday,
  'walk',
  minutes,
  hasStrap && 1,
  { distanceM: 85 * minutes },
];

const story =
  ({ habit = [], ...athlete }) =>
  ({ hasStrap = true, profile, ...habits } = {}) =>
    liveSeason({
      ...athlete,
      ...habits,
      hasStrap,
      profile: { ...athlete.profile, ...profile },
      prepare: (account, until) =>
        addHistory(
          account,
          habit.map((row) => row(hasStrap)),
          { until, weeks: 12 },
        ),
    });

const racing = (weeks, race) => ({
  weeks: weeks + 2,
  race: { date: sundayOfWeek(weeks), ...race },
});

export const STORIES = {
  marathoner: story({
    ...racing(16, { distanceM: 42_195, goalS: 13_500 }),
    profile: { daysPerWeek: 5 },
    habit: [run(0, 50), run(1, 60, 24), run(2, 50), run(3, 60, 30), run(5, 110)],
  }),
  firstMarathoner: story({
    ...racing(18, { distanceM: 42_195 }),
    habit: [run(0, 35), run(2, 40), run(3, 35), run(5, 65)],
  }),
  halfMarathoner: story({
    ...racing(14, { distanceM: 21_097 }),
    profile: { daysPerWeek: 3 },
    habit: [run(1, 40), run(3, 45), run(5, 60)],
  }),
  newRunner: story({ weeks: 16, profile: { daysPerWeek: 3, goal: 'startRunning' } }),
  cyclist: story({
    ...racing(16, { distanceM: 120_000 }),
    profile: {
      sport: 'cycle',
      thresholdPowerW: 240,
      dayLimitsMin: [90, 90, 90, 90, 90, null, null],
    },
    habit: [ride(0, 60), ride(2, 75), ride(3, 60), ride(5, 210)],
  }),
  duathlete: story({
    ...racing(14, { legsM: [10_000, 40_000, 5000] }),
    profile: { sport: 'duathlon', daysPerWeek: 6, thresholdPowerW: 230 },
    habit: [run(0, 40), ride(1, 60), run(2, 45, 16), ride(3, 60), ride(5, 110), run(6, 70)],
  }),
  walker: story({
    weeks: 16,
    profile: { sport: 'walk', goal: 'keepFit' },
    habit: [walk(0, 30), walk(2, 30), walk(5, 50)],
  }),
};

/** A four-day runner who never runs on Wednesday, and takes the week without it when it is offered. */
export const missesWednesdays = story({
  weeks: 14,
  habit: [run(0, 40), run(2, 40), run(3, 40), run(5, 60)],
  profile: { goal: 'getFaster', daysPerWeek: 4 },
  skips: (date) => weekdayOf(date) === 2,
  takesOffers: ['dropDay'],
});

/** The marathoner, with seven days of flu from the Monday of their sixth week. */
export const marathonerWithFlu = (habits) =>
  STORIES.marathoner({
    ...habits,
    requestOn: (date) => date === addDays(FIRST_DAY, 35) && { kind: 'ill', days: 7 },
  });
