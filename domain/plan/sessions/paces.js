// What a week's sessions are built with. It is fixed when the week is proposed.
import { predictRace } from '../../fitness/index.js';
import { roundTo } from '../../numbers.js';
import { ENDURANCE_SPORTS } from '../../sports.js';
import { THRESHOLDS } from '../thresholds.js';
import { middleOf, racePaceTarget, rideTargets, runTargets } from './targets.js';

/** The goal's pace only where the goal lies inside the predicted range. */
function racePaceOf({ distanceM, goalS }, run) {
  const { durationS, lowS, highS } = predictRace(run, distanceM);
  const isWithinRange = goalS !== null && goalS >= lowS && goalS <= highS;
  return racePaceTarget(distanceM / (isWithinRange ? goalS : durationS));
}

function targetsOf(sport, { fitness: { run }, profile, race }) {
  if (sport === 'cycle' && profile.thresholdPowerW) return rideTargets(profile.thresholdPowerW);
  if (sport !== 'run' || run === null) return {};
  return { ...runTargets(run.paces), race: race?.sport === 'run' ? racePaceOf(race, run) : null };
}

/** The speed of the athlete's own easy outings, else the one that their fitness suggests. */
export function easySpeedOf(sport, { history, fitness: { run } }) {
  const suggested = sport === 'run' && run ? middleOf(run.paces.easy) : null;
  return history.habits[sport].easyMps ?? suggested;
}

/**
 * Paces are, for each sport, `{ easyLoad, easyMps, targets }`: the load of an easy minute, its speed
 * or null, and the known ranges by name.
 */
export function pacesFor(situation, { goesByFeel, hasNoPaces = false }) {
  const pacesOf = (sport) => {
    const easyMps = easySpeedOf(sport, situation);
    return {
      easyLoad: situation.history.habits[sport].easyLoad ?? THRESHOLDS.sports[sport].easyZone,
      easyMps: easyMps && roundTo(easyMps, 3),
      targets: goesByFeel || (sport === 'run' && hasNoPaces) ? {} : targetsOf(sport, situation),
    };
  };
  return Object.fromEntries(ENDURANCE_SPORTS.map((sport) => [sport, pacesOf(sport)]));
}

const PACE_ZONES = { steady: 3, threshold: 4, interval: 5 };

/** `[{ sport, zone, speedMps }]` for each zone whose speed is known. */
export function usualSpeeds(situation) {
  return situation.sports.flatMap((sport) => {
    const ranges = (sport === 'run' && situation.fitness.run?.paces) || null;
    const faster = Object.entries(ranges ? PACE_ZONES : {}).map(([name, zone]) => ({
      sport,
      zone,
      speedMps: middleOf(ranges[name]),
    }));
    const easy = {
      sport,
      zone: THRESHOLDS.sports[sport].easyZone,
      speedMps: easySpeedOf(sport, situation),
    };
    return [easy, ...faster].filter(({ speedMps }) => speedMps !== null);
  });
}
