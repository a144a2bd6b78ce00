// Where a week stands in the season.
import { addDays, daysBetween, weekStartOf } from '../../calendar.js';
import { approvedWeek, racesOf } from '../inForce/weekInForce.js';
import { THRESHOLDS } from '../thresholds.js';
import { hasNoNextGoal, hasNoPacesYet } from './newRunner.js';
import { progressFor } from './progress.js';
import { raceSessionsOf } from './race.js';
import { raceSizeOf, raceWeekOf, weeksLeftTo } from './raceWeeks.js';

const { every } = THRESHOLDS.lighterWeek;

/** Without a race, each block of four weeks takes the next emphasis. */
const EMPHASES = ['endurance', 'threshold', 'speed'];

const RACE_EMPHASES = {
  short: { base: 'endurance', build: 'threshold', peak: 'speed', taper: 'speed' },
  middle: { base: 'endurance', build: 'threshold', peak: 'threshold', taper: 'threshold' },
  long: { base: 'endurance', build: 'threshold', peak: 'racePace', taper: 'racePace' },
};

function blockOf(race, weekStart, weeksLeft) {
  const { buildFrom, peakFrom } = raceSizeOf(race);
  if (raceWeekOf([race], weekStart)) return 'taper';
  if (weeksLeft <= peakFrom) return 'peak';
  return weeksLeft <= buildFrom ? 'build' : 'base';
}

/** A week's place, `{ weeksLeft, block, emphasis, weekOfBlock }`, counted back from the race. */
export function placeBefore(race, weekStart) {
  const weeksLeft = Math.max(0, weeksLeftTo(race, weekStart));
  const block = blockOf(race, weekStart, weeksLeft);
  const weekOfBlock = every - 1 - (weeksLeft % every);
  return { weeksLeft, block, emphasis: RACE_EMPHASES[race.size][block], weekOfBlock };
}

export const weekNumberOf = (firstDay, weekStart) =>
  Math.max(0, daysBetween(weekStartOf(firstDay), weekStart)) / 7 + 1;

const isAllEasy = (profile, progress) =>
  profile.sport === 'walk' || progress.stage !== null || hasNoNextGoal(profile, progress);

/** Counted on from week 1. The emphases start again after a race, and after learning to run. */
export function placeWithNoRace({ profile, plan, start }, weekStart, progress) {
  const weeksTo = (date) => weekNumberOf(start?.on ?? weekStart, weekStartOf(date)) - 1;
  const blockOn = (date) => Math.floor(weeksTo(date) / every);
  const freshStarts = racesOf(plan)
    .filter(({ date }) => date < weekStart)
    .map(({ date }) => addDays(date, THRESHOLDS.race.enduranceForDays))
    .concat(progress.ladderEndedOn ?? []);
  const turn = blockOn(weekStart) - Math.max(0, ...freshStarts.map(blockOn));
  const emphasis = EMPHASES[turn < 0 || isAllEasy(profile, progress) ? 0 : turn % EMPHASES.length];
  return { weeksLeft: null, block: null, emphasis, weekOfBlock: weeksTo(weekStart) % every };
}

/** A lighter week that follows a light one would only cost fitness. */
function followsLightWeek({ plan, current }, weekStart) {
  const isNext = current !== null && current.weekStart < weekStart;
  return isNext && ['stepBack', 'recovery'].includes(approvedWeek(plan, current.weekStart)?.kind);
}

/**
 * A week's season is its place, with:
 *   weekStart, weekNumber    counted from the plan's first week
 *   goal, race               keepFit, getFaster or race; the race that it leads to, or null
 *   races, raceWeek          every race, and what they make of this week
 *   isLighterDue             whether it is a fourth week
 *   isAllEasy                for a walker or a new runner, who has no hard days
 *   isGentle, goesByFeel     for someone with a recent injury or a condition
 *   hasNoPaces               for a new runner
 *   progress
 */
export function seasonAt(situation, weekStart) {
  const { profile, plan, start } = situation;
  const race = situation.race !== null && situation.race.date >= weekStart ? situation.race : null;
  const races = racesOf(plan).map((one) =>
    one === race && weekStartOf(one.date) === weekStart
      ? { ...one, sessions: raceSessionsOf(one, situation) }
      : one,
  );
  const weekNumber = weekNumberOf(start?.on ?? weekStart, weekStart);
  const progress = progressFor(situation, weekStart);
  const place = race
    ? placeBefore(race, weekStart)
    : placeWithNoRace(situation, weekStart, progress);
  const raceWeek = raceWeekOf(races, weekStart);
  const isGentle = progress.gentleUntil !== null && weekStart < progress.gentleUntil;
  const keepsFit = ['keepFit', 'startRunning'].includes(profile.goal);
  return {
    ...place,
    weekStart,
    weekNumber,
    goal: race ? 'race' : keepsFit ? 'keepFit' : 'getFaster',
    race,
    races,
    raceWeek,
    isLighterDue:
      place.weekOfBlock === every - 1 &&
      weekNumber > 1 &&
      raceWeek === null &&
      !followsLightWeek(situation, weekStart),
    isAllEasy: isAllEasy(profile, progress),
    isGentle,
    goesByFeel: isGentle || Boolean(profile.hasCondition),
    hasNoPaces: hasNoPacesYet(profile, progress, weekStart),
    progress,
  };
}
