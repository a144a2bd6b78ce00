// A strength session: five exercises for the athlete's sport, dosed by their weeks of practice.
import { sum } from '../numbers.js';
import { EXERCISES } from './exercises.js';
import { MOBILITY, ROUTINES } from './routines.js';

const WEEKS_TO_THIRD_SET = 4;
const WEEKS_PER_EXERCISE = 8;
const WARM_UP_S = 120;
const MIN_COOL_DOWN_S = 60;
const REST_S = 30;
const SIDE_CHANGE_S = 5;

const upToFive = (seconds) => Math.ceil(seconds / 5) * 5;

function grown({ from, to }, weeks) {
  const share = Math.min(weeks / (WEEKS_PER_EXERCISE - 1), 1);
  return Math.round(from + (to - from) * share);
}

/** The timed parts of an exercise. Each set opens with its rest, which is time to get in place. */
export function intervalsOf({ sets, eachSide, workS }) {
  const work = { phase: 'work', durationS: workS };
  const efforts = eachSide
    ? [
        { ...work, side: 'left' },
        { phase: 'changeSide', durationS: SIDE_CHANGE_S, side: 'right' },
        { ...work, side: 'right' },
      ]
    : [work];
  return Array.from({ length: sets }, (_, index) =>
    [{ phase: index === 0 ? 'getReady' : 'rest', durationS: REST_S }, ...efforts].map(
      (interval) => ({ ...interval, set: index + 1 }),
    ),
  ).flat();
}

function exerciseStep(exercise, { weeks, sets }) {
  const { reps: range, secondsEach, holdS, eachSide = false } = EXERCISES[exercise];
  const reps = range ? grown(range, weeks) : null;
  const workS = upToFive(reps ? reps * secondsEach : grown(holdS, weeks));
  const dose = { sets, reps, eachSide, workS };
  const durationS = sum(intervalsOf(dose), (interval) => interval.durationS);
  return { kind: 'exercise', exercise, ...dose, durationS, zone: 1 };
}

function sessionOf(focus, exercises) {
  const beforeCoolDownS = WARM_UP_S + sum(exercises, (step) => step.durationS);
  const durationMin = Math.ceil((beforeCoolDownS + MIN_COOL_DOWN_S) / 60);
  const steps = [
    { kind: 'warmUp', durationS: WARM_UP_S, zone: 1 },
    ...exercises,
    { kind: 'coolDown', durationS: durationMin * 60 - beforeCoolDownS, zone: 1 },
  ];
  return { sport: 'strength', type: 'strength', zone: 1, durationMin, focus, steps };
}

/** `slot` is 0 for the week's first strength day and 1 for its second. */
export function strengthSession({ sport, weeksDone, slot }) {
  const { focus, pairs } = ROUTINES[sport][slot];
  const hasMovedOn = weeksDone >= WEEKS_PER_EXERCISE;
  const dose = {
    weeks: hasMovedOn ? weeksDone - WEEKS_PER_EXERCISE : weeksDone,
    sets: weeksDone < WEEKS_TO_THIRD_SET ? 2 : 3,
  };
  const exercises = pairs.map(([first, second]) => exerciseStep(hasMovedOn ? second : first, dose));
  return sessionOf(focus, exercises);
}

/** Takes the place of strength in the last week before a race. */
export function mobilitySession() {
  const exercises = MOBILITY.map((exercise) => exerciseStep(exercise, { weeks: 0, sets: 1 }));
  return sessionOf('mobility', exercises);
}
