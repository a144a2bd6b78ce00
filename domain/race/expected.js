// How long each leg of a race should take, from the fitness estimate or else from recent training.
import { predictRace } from '../fitness/index.js';
import { median, sum } from '../numbers.js';

const DUATHLON_SPORTS = ['run', 'cycle', 'run'];
// The standard 10 km, 40 km and 5 km.
const DUATHLON_SHARES = [2 / 11, 8 / 11, 1 / 11];
// Against the same distance raced alone: the first run is held back, and the last is on tired legs.
const DUATHLON_SLOWING = [1.04, 1.02, 1.12];
const TRANSITION_S = 90;

const TYPICAL_MPS = { run: 2.2, walk: 1.4, cycle: 6.5 };
const RACE_LIFT = { run: 1, walk: 1.03, cycle: 1.06 };
// Riegel's: beyond the longest outing, time grows a little faster than distance.
const FATIGUE_EXPONENT = 0.06;
const RANGE_SHARES = { training: [0.92, 1.12], typical: [0.45, 1.3] };

/** `[{ sport, distanceM }]`, which add up to the race. */
export function legsOf({ sport, distanceM, legsM }) {
  if (sport !== 'duathlon') return [{ sport, distanceM }];
  const [first, ride] = legsM ?? DUATHLON_SHARES.map((share) => Math.round(share * distanceM));
  const distances = legsM ?? [first, ride, distanceM - first - ride];
  return distances.map((legM, index) => ({ sport: DUATHLON_SPORTS[index], distanceM: legM }));
}

function fromTraining({ sport, distanceM }, workouts) {
  const outings = workouts.filter(
    (one) => one.sport === sport && one.distanceM > 0 && !one.isIndoor && !one.isVirtual,
  );
  const usualMps = median(outings.map((one) => one.distanceM / one.durationS));
  if (usualMps === null) return { durationS: distanceM / TYPICAL_MPS[sport], basis: 'typical' };
  const beyond = Math.max(1, distanceM / Math.max(...outings.map((one) => one.distanceM)));
  const durationS = (distanceM / usualMps / RACE_LIFT[sport]) * beyond ** FATIGUE_EXPONENT;
  return { durationS, basis: 'training' };
}

function timeAlone(leg, { fitness, workouts }) {
  if (leg.sport === 'run' && fitness.run !== null) {
    return { ...predictRace(fitness.run, leg.distanceM), basis: 'prediction' };
  }
  const { durationS, basis } = fromTraining(leg, workouts);
  const [lowS, highS] = RANGE_SHARES[basis].map((share) => share * durationS);
  return { durationS, lowS, highS, basis };
}

/**
 * `{ durationS, lowS, highS, basis, legs: [{ sport, distanceM, durationS, lowS, transitionS }] }`.
 * `basis` is the weakest that any leg rests on: 'prediction', 'training' or 'typical'.
 * Only a time that `isFounded` may be shown as a prediction.
 */
export function expectedRace(race, evidence) {
  const legs = legsOf(race).map((leg, index) => ({
    ...leg,
    alone: timeAlone(leg, evidence),
    slowing: race.sport === 'duathlon' ? DUATHLON_SLOWING[index] : 1,
    transitionS: index === 0 ? 0 : TRANSITION_S,
  }));
  const total = (name) =>
    Math.round(sum(legs, (leg) => leg.alone[name] * leg.slowing + leg.transitionS));
  const basis = ['typical', 'training', 'prediction'].find((weakest) =>
    legs.some(({ alone }) => alone.basis === weakest),
  );
  return {
    durationS: total('durationS'),
    lowS: total('lowS'),
    highS: total('highS'),
    basis,
    // Training pace says little about a running race.
    isFounded: race.sport === 'run' ? basis === 'prediction' : basis !== 'typical',
    legs: legs.map(({ alone, slowing, ...leg }) => ({
      ...leg,
      durationS: alone.durationS * slowing,
      lowS: alone.lowS * slowing,
    })),
  };
}

/** The legs for a race in `durationS`. Time is gained where each has room, and lost evenly. */
export function legsIn(durationS, legs) {
  const overS = durationS - sum(legs, (leg) => leg.durationS + leg.transitionS);
  const giveOf = (leg) => (overS < 0 ? leg.durationS - leg.lowS : leg.durationS);
  return legs.map((leg) => ({
    sport: leg.sport,
    distanceM: leg.distanceM,
    transitionS: leg.transitionS,
    durationS: leg.durationS + (overS * giveOf(leg)) / sum(legs, giveOf),
  }));
}
