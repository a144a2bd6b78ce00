// Which questions a goal needs, and the form that asks them in onboarding and on Goal.
import { problem } from '@passada/domain/fields';
import { raceSchema } from '@passada/domain/plan';

export const TRAINING_QUESTIONS = [
  'recentWeeklyM',
  'recentWeeklyMin',
  'recentLongestMin',
  'hardSessionsPerWeek',
  'recentRace',
  'thresholdPowerW',
];

const trains = ({ goal }) => goal !== 'startRunning';
const wantsSpeed = ({ goal }) => ['getFaster', 'race'].includes(goal);
const isOneOf = (sports, { sport }) => sports.includes(sport);

/** The questions that only some are asked, each with its test of `{ goal, sport }`. */
const ASKED_IF = {
  sport: trains,
  race: ({ goal }) => goal === 'race',
  recentWeeklyM: (aim) => trains(aim) && isOneOf(['run', 'walk'], aim),
  recentWeeklyMin: trains,
  recentLongestMin: trains,
  dayLimitsMin: trains,
  hardSessionsPerWeek: (aim) => wantsSpeed(aim) && aim.sport !== 'walk',
  recentRace: (aim) => wantsSpeed(aim) && isOneOf(['run', 'duathlon'], aim),
  thresholdPowerW: (aim) => trains(aim) && isOneOf(['cycle', 'duathlon'], aim),
};

export const isAsked = (question, aim) => ASKED_IF[question]?.(aim) ?? true;

/** What RaceFields holds for a race, or for null. A duathlon has legs, and any other one distance. */
export function raceAnswersOf(race, sport) {
  const { date = null, name = null, goalS = null, distanceM = null, legsM = null } = race ?? {};
  return sport === 'duathlon'
    ? { date, name, goalS, distanceM: null, legsM: legsM ?? [null, null, null] }
    : { date, name, goalS, distanceM, legsM: null };
}

/** The form keeps what was typed of a recent race while its switch is off. */
export const recentRaceAnswersOf = (recentRace) => ({
  hasRecentRace: recentRace !== null,
  recentRace: recentRace ?? { distanceM: null, durationS: null, date: null },
});

// An answer that was left behind by a change of goal must neither be checked nor saved.
function onlyAsked({ hasRecentRace, ...typed }) {
  const answers = {
    ...typed,
    race: raceAnswersOf(typed.race, typed.sport),
    recentRace: hasRecentRace ? typed.recentRace : null,
  };
  const asked = Object.entries(answers).filter(([name]) => isAsked(name, answers));
  return { sport: 'run', ...Object.fromEntries(asked) };
}

/** Profile fields with a goal that must be chosen, and a `race`, which is null for other goals. */
export const withGoal = (profileFields) =>
  profileFields
    .shape({
      goal: profileFields.fields.goal.required(problem('noGoal')),
      race: raceSchema.nullable().default(null),
    })
    .transform(onlyAsked);
