// The plan for race day: a time, its pacing, walk breaks, fuel and what to get ready.
import { daysBetween } from '../calendar.js';
import { expectedRace, legsIn } from './expected.js';
import { fuelFor } from './fuel.js';
import { stretchesOf } from './pacing.js';

// The long runs that count are those of the last weeks of training.
const LONG_RUN_DAYS = 56;
// Long runs are enough at this share of the race, and at these lengths for any race.
const ENOUGH = { share: 0.75, distanceM: 28_000, durationS: 170 * 60 };
const WALK_S = 60;
// This near, someone who chases a time loses more by walking than they would by tiring.
const NEARLY_ENOUGH = 0.9;
const FAR_SHORT = 0.7;
const RUN_BETWEEN_WALKS_S = { short: 540, farShort: 240 };

const CHECKLISTS = {
  run: ['runKit', 'breakfast', 'charged', 'wayThere'],
  walk: ['runKit', 'breakfast', 'charged', 'wayThere'],
  cycle: ['bike', 'rideKit', 'breakfast', 'charged', 'wayThere'],
  duathlon: ['bike', 'transitionKit', 'breakfast', 'charged', 'wayThere'],
};

/** 1 when the long runs were enough for this race, and less as they fell short. */
function readiness(race, durationS, workouts) {
  const runs = workouts.filter(({ sport }) => sport === 'run');
  const enoughM = Math.min(ENOUGH.share * race.distanceM, ENOUGH.distanceM);
  const enoughS = Math.min(ENOUGH.share * durationS, ENOUGH.durationS);
  const shares = runs
    .filter(({ date }) => daysBetween(date, runs.at(-1).date) < LONG_RUN_DAYS)
    .map((run) => Math.max((run.distanceM ?? 0) / enoughM, run.durationS / enoughS));
  return Math.max(0, ...shares);
}

function walkBreaksFor(race, { aim, durationS }, { workouts, unbrokenS }) {
  if (race.sport !== 'run') return null;
  if (unbrokenS !== null && unbrokenS < ENOUGH.share * durationS) {
    return { runS: Math.min(unbrokenS, RUN_BETWEEN_WALKS_S.short), walkS: WALK_S };
  }
  const ready = readiness(race, durationS, workouts);
  if (ready >= (aim === 'goal' ? NEARLY_ENOUGH : 1)) return null;
  return { runS: RUN_BETWEEN_WALKS_S[ready < FAR_SHORT ? 'farShort' : 'short'], walkS: WALK_S };
}

/** A goal faster than the range would end in a walk. A slower one is the athlete's to choose. */
function aimOf({ goalS = null, isFirst }, expected) {
  if (goalS !== null && goalS >= expected.lowS) return { aim: 'goal', durationS: goalS };
  if (!isFirst) return { aim: 'expected', durationS: expected.durationS };
  return { aim: 'finish', durationS: Math.round((expected.durationS + expected.highS) / 2) };
}

/**
 * Takes the `race` as `{ sport, distanceM, legsM, goalS, isFirst }`, `fitness` as `{ run, cycle }`
 * and recent `workouts`, oldest first. `unbrokenS` is how long a new runner can run without walking.
 *
 * A race plan is:
 *   durationS, aim   the time to go for: the 'goal', the 'expected' one, or a calm one to 'finish'
 *   expected         { durationS, lowS, highS, basis }, as in expected.js
 *   legs             [{ sport, distanceM, durationS, transitionS }], with the transition before it
 *   stretches        [{ toM, clockS, speedMps, leg, sport, cue, zone, powerW }]. `toM` and `clockS`
 *                    count from the start of the race, and the clock runs through transitions
 *   walkBreaks       { runS, walkS } or null. Paces are averages, with the walks in them
 *   fuel             as in fuel.js
 *   checklist        codes of what to get ready the day before
 */
export function racePlanFor({ race, fitness, workouts: all, unbrokenS = null, units = 'metric' }) {
  const workouts = all.filter(({ excluded }) => !excluded);
  const { legs: expectedLegs, ...expected } = expectedRace(race, { fitness, workouts });
  const { aim, durationS } = aimOf(race, expected);
  const legs = legsIn(durationS, expectedLegs);
  const isToFinish = Boolean(race.isFirst);
  const thresholdPowerW = fitness.cycle?.thresholdPowerW ?? null;
  const stretches = stretchesOf(legs, { durationS, isToFinish, thresholdPowerW, units });
  const fuel = fuelFor(race.sport, stretches);
  return {
    durationS,
    aim,
    expected,
    legs,
    stretches,
    walkBreaks: isToFinish
      ? walkBreaksFor(race, { aim, durationS }, { workouts, unbrokenS })
      : null,
    fuel,
    checklist: [...CHECKLISTS[race.sport], ...(fuel === null ? [] : ['fuel'])],
  };
}
