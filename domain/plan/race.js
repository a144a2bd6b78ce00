// What a race goal asks of a week: its long sessions, its taper and race day itself.
import { addDays, daysBetween, WEEKDAYS, weekStartOf } from '../calendar.js';
import { median, sum } from '../numbers.js';
import { buildSession } from './sessions.js';
import { THRESHOLDS } from './thresholds.js';

const RULES = THRESHOLDS.race;

function usualSpeed(workouts, sport) {
  const speeds = workouts
    .filter((workout) => workout.sport === sport && workout.distanceM && workout.durationS)
    .map(({ distanceM, durationS }) => distanceM / durationS);
  return median(speeds) ?? RULES.defaultSpeedMps[sport];
}

/** Each sport's part of the race, with how long it takes at the athlete's usual speed. */
export function raceLegs({ race, sports, workouts }) {
  if (!race) return [];
  const shares = { run: RULES.duathlonRunShare, cycle: 1 - RULES.duathlonRunShare };
  return sports.map((sport) => {
    const distanceM = race.distanceM * (sports.length > 1 ? shares[sport] : 1);
    const minutes = Math.ceil(distanceM / usualSpeed(workouts, sport) / 60);
    const { raceLongMin } = THRESHOLDS.sports[sport];
    return {
      sport,
      minutes,
      longMin: Math.min(Math.round(minutes * RULES.longShare), raceLongMin),
    };
  });
}

const raceMinutes = (situation) => sum(raceLegs(situation), ({ minutes }) => minutes);

export const isShortRace = (situation) => raceMinutes(situation) <= RULES.shortMin;

export function raceSessions(situation) {
  const zone = isShortRace(situation) ? 4 : 3;
  return raceLegs(situation).map(({ sport, minutes }) =>
    buildSession({ sport, kind: 'race', minutes, zone: sport === 'walk' ? 2 : zone }),
  );
}

/** `{ kind: 'taper' | 'recovery', share }` for the weeks around the race, else null. */
export function racePhase(situation, weekStart) {
  const { race } = situation;
  if (!race) return null;
  // A race early in its week is tapered for in the two weeks before that one.
  const lastTaperWeek = weekStartOf(addDays(race.date, -1 - RULES.restDaysBefore));
  const weeksLeft = daysBetween(weekStart, lastTaperWeek) / 7;
  if (weeksLeft >= RULES.taperShares.length) return null;
  if (weeksLeft >= 0) return { kind: 'taper', share: RULES.taperShares.at(-1 - weeksLeft) };
  if (weekStart > addDays(race.date, 7)) return null;
  const share =
    raceMinutes(situation) > RULES.longMin ? RULES.shareAfterLong : THRESHOLDS.recovery.share;
  return { kind: 'recovery', share, isAfterRace: true };
}

/** The weekdays that the race, and the rest around it, leave for training. */
export function weekdaysClearOf(race, weekStart) {
  if (!race) return WEEKDAYS;
  const raceDay = daysBetween(weekStart, race.date);
  return WEEKDAYS.filter(
    (day) => day < raceDay - RULES.restDaysBefore || day > raceDay + RULES.restDaysAfter,
  );
}
