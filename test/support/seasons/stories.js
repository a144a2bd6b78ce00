// The seasons that the planner is held to, each as the figure that tells how it went.
import { enduranceIn, minutesIn } from './facts.js';
import { addHistory, liveSeason } from './season.js';

const GOAL_MIN = 150;
const FIRST_WEEK_RUNS = ['2027-01-04', '2027-01-06', '2027-01-09'];

const withHabit = (habit) => (account, until) => addHistory(account, habit, { until, weeks: 8 });

/** A year of a four-day runner who starts from nothing and takes the app's advice. */
export function beginnerYear(habits) {
  const minutes = liveSeason({ weeks: 52, ...habits }).weeks.map(({ days }) => minutesIn(days));
  return {
    goalWeek: minutes.findIndex((week) => week >= GOAL_MIN) + 1 || Infinity,
    leastMin: Math.min(...minutes),
    mostMin: Math.max(...minutes),
  };
}

/** The latest that the goal is reached, over each way to miss two of the first week's runs. */
export const goalWeekAfterTwoMisses = () =>
  Math.max(
    ...FIRST_WEEK_RUNS.map(
      (done) =>
        beginnerYear({ skips: (date) => date !== done && FIRST_WEEK_RUNS.includes(date) }).goalWeek,
    ),
  );

/** The most running planned for a duathlete who runs 60 minutes a week and rides eight hours. */
export function duathleteRunMin() {
  const habit = [
    [1, 'cycle', 120],
    [2, 'run', 30],
    [3, 'cycle', 120],
    [4, 'run', 30],
    [5, 'cycle', 240],
  ];
  const firstWeeks = [2, 3, 4, 5, 6, 7].map(
    (daysPerWeek) =>
      liveSeason({
        weeks: 1,
        profile: { sport: 'duathlon', daysPerWeek },
        prepare: withHabit(habit),
      }).weeks[0],
  );
  return Math.max(...firstWeeks.map(({ days }) => minutesIn(days, 'run')));
}

/** Twelve weeks to a marathon and one after, from 340 minutes a week with a long run of 150. */
export const marathonSeason = () =>
  liveSeason({
    weeks: 13,
    profile: { daysPerWeek: 5 },
    race: { date: '2027-03-28', distanceM: 42_195 },
    prepare: withHabit([
      [0, 'run', 60],
      [1, 'run', 70],
      [3, 'run', 60],
      [5, 'run', 150],
    ]),
  });

export function longestBeforeTaper({ weeks }) {
  const build = weeks.slice(
    0,
    weeks.findIndex(({ kind }) => kind === 'taper'),
  );
  return Math.max(...build.flatMap(({ days }) => enduranceIn(days)).map((one) => one.durationMin));
}
