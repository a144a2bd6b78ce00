// The weekly minutes at which growth levels off.
import { clamp } from '../../numbers.js';
import { roundUp } from '../days.js';
import { longSessionFor } from '../season/race.js';
import { raceSizeOf } from '../season/raceWeeks.js';
import { THRESHOLDS } from '../thresholds.js';

const { goals, race: RACE, newRunner, longSession } = THRESHOLDS;

const shareOfSport = (sport, profile) =>
  profile.sport === 'duathlon' ? goals.duathlonShares[sport] : 1;

/** Enough to carry the long session, and a step up from where the athlete began. */
function raceLevel(sport, situation, { race }, ownMin) {
  const { profile } = situation;
  const { aimMin } = longSessionFor(race, sport, situation);
  const scale = RACE.weekScale[profile.sport] * shareOfSport(sport, profile);
  const [lowMin, highMin] = raceSizeOf(race).weekMin.map((minutes) => scale * minutes);
  const wantedMin = Math.max(
    RACE.timesStartingMin * ownMin,
    aimMin / longSession.topShareBySessions.at(-1),
  );
  const roomMin = aimMin + (profile.daysPerWeek - 1) * THRESHOLDS.sports[sport].fullMin;
  return Math.min(clamp(wantedMin, lowMin, highMin), roomMin);
}

function goalLevel(sport, situation, season, ownMin) {
  const { profile } = situation;
  const { stage } = season.progress;
  if (sport === 'run' && stage !== null) {
    return Math.min(newRunner.runs, profile.daysPerWeek) * newRunner.sessionMinByStage[stage];
  }
  if (season.race !== null) return roundUp(raceLevel(sport, situation, season, ownMin), 5);
  const days = Math.min(profile.daysPerWeek, goals.mostDays);
  return roundUp(
    days * goals.minutesADay[season.goal][profile.sport] * shareOfSport(sport, profile),
    5,
  );
}

/** What the goal needs in a sport. Someone who is already above that keeps their level. */
export function levelOf(sport, situation, season) {
  const ownMin = season.progress.ownLevel?.minutes[sport] ?? 0;
  const keptMin = Math.max(ownMin, situation.history.habits[sport].chronicMin);
  const goalMin = goalLevel(sport, situation, season, ownMin);
  return keptMin > goalMin ? roundUp(keptMin, 5) : goalMin;
}
