// How long a week's long session should be, and how long it may be.
import { addDays } from '../../calendar.js';
import { clamp, mean } from '../../numbers.js';
import { isLong, isVeryLongRun, roundUp, sessionsOf } from '../days.js';
import { longSessionFor } from '../season/race.js';
import { raceSizeOf } from '../season/raceWeeks.js';
import { THRESHOLDS } from '../thresholds.js';

const RULES = THRESHOLDS.longSession;

/** The minutes of the week before's sessions: those done, and a long one that was only planned. */
function lastWeeksMinutes(sport, { pastDays, workouts }, weekStart) {
  const from = addDays(weekStart, -7);
  const inThatWeek = ({ date }) => date >= from && date < weekStart;
  const planned = sessionsOf(
    pastDays.filter(inThatWeek),
    (one) => isLong(one) && one.done === null,
  );
  return [...workouts.filter(inThatWeek), ...planned]
    .filter((one) => one.sport === sport)
    .map((one) => one.durationMin ?? one.durationS / 60);
}

/** Grows to its peak by the week that the table names. Near a long race's peak, every other week eases. */
function towardsRace(sport, situation, { race, weeksLeft }, { usualLongMin, longestMin }) {
  const { aimMin } = longSessionFor(race, sport, situation);
  const weeksToPeak = Math.max(0, weeksLeft - raceSizeOf(race).longestAt);
  const wantedMin = Math.max(aimMin / RULES.weeklyGrowth ** weeksToPeak, usualLongMin);
  if (race.size !== 'long') return { wantedMin, mostMin: Math.max(aimMin, usualLongMin) };

  const alternatesFromMin = RULES.alternateFromShare * aimMin;
  // A long session that is still far short gets the last week before the taper too.
  const isLastChance = weeksLeft < RULES.nearPeakAt[0] && longestMin < RULES.farShortShare * aimMin;
  if (isLastChance || RULES.nearPeakAt.includes(weeksLeft)) return { wantedMin, mostMin: aimMin };
  const offPeakMin = clamp(usualLongMin, ...RULES.offPeakShares.map((share) => share * aimMin));
  const easedMin = Math.max(alternatesFromMin, RULES.afterVeryLongShare * longestMin);
  return { wantedMin, mostMin: weeksLeft % 2 ? offPeakMin : Math.min(offPeakMin, easedMin) };
}

function plannedLong(sport, situation, season, { volume, easing }, last) {
  const { raceWeek, weeksLeft, race } = season;
  const { usualLongMin, longestMin } = volume;
  const { gentleMin, fullMin } = THRESHOLDS.sports[sport];
  if (raceWeek !== null) {
    if (raceWeek.isOver)
      return { wantedMin: 0, mostMin: Math.max(gentleMin, raceWeek.share * fullMin) };
    const mostMin = raceWeek.share * Math.min(longestMin, RULES.veryLongMin);
    return {
      wantedMin: weeksLeft === 0 ? 0 : mostMin,
      mostMin: Math.max(mostMin, Math.min(longestMin, fullMin)),
    };
  }
  if (easing === 'lighter') {
    // No session passes the long one, so cutting it below the average would cut the whole week.
    const mostMin = Math.max(
      RULES.lighterShare * Math.max(usualLongMin, ...last),
      last.length > 1 ? roundUp(mean(last), 5) : 0,
    );
    return { wantedMin: Math.min(mostMin, longestMin), mostMin };
  }
  if (easing === 'afterBreak')
    return { wantedMin: 0, mostMin: RULES.afterVeryLongShare * longestMin };
  if (easing === 'comeback') return { wantedMin: usualLongMin, mostMin: longestMin };
  if (easing !== null) return { wantedMin: 0, mostMin: Math.max(usualLongMin, gentleMin) };
  if (race !== null) return { ...towardsRace(sport, situation, season, volume), isForRace: true };
  return {
    wantedMin: usualLongMin,
    mostMin: Math.max(THRESHOLDS.goals.longMin[sport], usualLongMin),
  };
}

/**
 * `{ wantedMin, mostMin, isForRace }`. The long session takes its usual share of the week, or
 * `wantedMin` where that is more. `easing` is why the week is lighter, or null.
 */
export function longSessionOf(sport, situation, season, week) {
  const last = lastWeeksMinutes(sport, situation, season.weekStart);
  const {
    wantedMin,
    mostMin,
    isForRace = false,
  } = plannedLong(sport, situation, season, week, last);
  const veryLong = last.filter((minutes) => isVeryLongRun(sport, minutes));
  const afterLastMin = RULES.afterVeryLongShare * Math.min(...veryLong);
  return { wantedMin, mostMin: Math.min(mostMin, afterLastMin), isForRace };
}
