// A race goal, and what it asks of the training before it.
import { clamp, sum } from '../../numbers.js';
import { expectedRace } from '../../race/expected.js';
import { racePlanFor } from '../../race/racePlan.js';
import { sportsOf } from '../../sports.js';
import { roundDown, roundUp } from '../days.js';
import { usualHardWork } from '../history/hardWork.js';
import { easySpeedOf, pacesFor } from '../sessions/paces.js';
import { sessionOf } from '../sessions/session.js';
import { stepOf } from '../sessions/steps.js';
import { racePaceTarget } from '../sessions/targets.js';
import { THRESHOLDS } from '../thresholds.js';
import { STAGES_MIN } from './newRunner.js';
import { raceSizeOf } from './raceWeeks.js';

const RULES = THRESHOLDS.race;

/** The plan for the day itself, with today's fitness. */
export function racePlanOf(race, { fitness, workouts, current }, units) {
  const stage = current?.progress.stage ?? null;
  const unbrokenS = stage === null ? null : STAGES_MIN[stage] * 60;
  return racePlanFor({ race, fitness, workouts, unbrokenS, units });
}

/** A session for each leg. */
export function raceSessionsOf(race, situation) {
  const { durationS, legs } = racePlanOf(race, situation);
  const paces = pacesFor(situation, { goesByFeel: true });
  const isFast = durationS <= RULES.zone4UpToMin * 60 && !race.isFirst;
  return legs.map(({ sport, distanceM, durationS: legS }) => {
    const hasPace = sport === 'run' && situation.fitness.run !== null;
    const target = hasPace ? racePaceTarget(distanceM / legS) : null;
    const zone = sport === 'walk' ? 2 : isFast ? 4 : 3;
    const steps = [stepOf('race', 60 * Math.max(1, Math.round(legS / 60)), zone, target)];
    return { ...sessionOf({ sport, type: 'long', kind: 'race', steps }, paces), distanceM };
  });
}

/**
 * A sport's long session for this race, in minutes: the `peakMin` that makes it no first race, what
 * is `enoughMin` to get round, and the `aimMin` to grow to.
 */
export function longSessionFor(race, sport, situation) {
  const legsMin = sum(race.sessions, (leg) => (leg.sport === sport ? leg.durationMin : 0));
  const toGetRoundMin = RULES.enoughShare * legsMin;
  if (race.sport !== 'run' || sport !== 'run') {
    const aimMin = roundUp(clamp(legsMin, ...RULES.longMin[sport]), 5);
    const enoughMin = roundDown(Math.min(toGetRoundMin, aimMin), 5);
    return { peakMin: enoughMin, enoughMin, aimMin };
  }
  const { longM, longMin } = raceSizeOf(race);
  const easyMps = easySpeedOf(sport, situation) ?? THRESHOLDS.starter.typicalMps[sport];
  const [peakMin, aimMin] = longM.map((metres) =>
    clamp(roundDown(metres / easyMps / 60, 5), ...longMin),
  );
  const isFirstShort = race.isFirst && race.size === 'short';
  const enoughMin = isFirstShort ? Math.min(peakMin, roundDown(toGetRoundMin, 5)) : peakMin;
  return { peakMin, enoughMin, aimMin: isFirstShort ? peakMin : aimMin };
}

function hasGoneThatLong(race, sport, situation, earlier) {
  const { recentLongestMin, recentRace } = situation.profile;
  const { peakMin } = longSessionFor(race, sport, situation);
  const peakM =
    race.sport === 'run' && race.size !== 'short' ? raceSizeOf(race).longM[0] : Infinity;
  const told = [
    { durationS: 60 * (recentLongestMin ?? 0) },
    ...(recentRace && sport === 'run' ? [recentRace] : []),
  ];
  return [...earlier.filter((one) => one.sport === sport && !one.excluded), ...told].some(
    ({ durationS, distanceM }) => durationS >= 60 * peakMin || (distanceM ?? 0) >= peakM,
  );
}

/**
 * A race is what the athlete typed, `{ date, distanceM, name, goalS, legsM }`, and what was settled
 * as it was set, from the `earlier` workouts of 26 weeks:
 *   sport, setOn, size     short, middle or long: a row of the table
 *   isFirst, hardDays      whether it is a first, and the hard days a week that the athlete then did
 *   sessions               race day, for a week that repeats
 */
export function raceOf(fields, situation, earlier) {
  const { date, name = null, goalS = null, legsM = null, setOn = situation.today } = fields;
  const typed = {
    date,
    name,
    goalS,
    legsM,
    distanceM: legsM ? sum(legsM) : fields.distanceM,
    sport: legsM ? 'duathlon' : situation.profile.sport,
  };
  const minutes = expectedRace(typed, situation).durationS / 60;
  const size = Object.keys(RULES.sizes).find((row) =>
    typed.sport === 'run'
      ? typed.distanceM <= RULES.sizes[row].upToM
      : minutes <= RULES.sizes[row].upToMin,
  );
  const known = { ...typed, setOn, size, isFirst: false, hardDays: usualHardWork(situation).days };
  const timed = { ...known, sessions: raceSessionsOf(known, situation) };
  const isFirst = !sportsOf(typed.sport).every((sport) =>
    hasGoneThatLong(timed, sport, situation, earlier),
  );
  return { ...known, isFirst, sessions: raceSessionsOf({ ...known, isFirst }, situation) };
}
