// Chooses a week's hard sessions: which families the season calls for, and how much of each.
import { daysBetween } from '../../calendar.js';
import { hasBase, usualHardWork } from '../history/hardWork.js';
import { raceSizeOf } from '../season/raceWeeks.js';
import { THRESHOLDS } from '../thresholds.js';
import { FAMILIES } from './families.js';
import { workMinutesOf } from './session.js';

const RULES = THRESHOLDS.hard;

/** For each emphasis, the first and second hard session of the three full weeks in four. */
const MENUS = {
  run: {
    endurance: [
      ['thresholdBlocks', 'fartlek'],
      ['hills', 'steady'],
      ['progression', 'fartlek'],
    ],
    threshold: [
      ['thresholdBlocks', 'intervals'],
      ['threshold', 'hills'],
      ['thresholdBlocks', 'intervals'],
    ],
    speed: [
      ['intervals', 'thresholdBlocks'],
      ['threshold', 'repeats'],
      ['intervals', 'thresholdBlocks'],
    ],
    racePace: [
      ['thresholdBlocks', 'steady'],
      ['threshold', 'fartlek'],
      ['thresholdBlocks', 'progression'],
    ],
  },
  cycle: {
    endurance: [
      ['sweetSpot', 'tempo'],
      ['tempo', 'sweetSpot'],
      ['sweetSpot', 'tempo'],
    ],
    threshold: [
      ['thresholdBlocks', 'sweetSpot'],
      ['overUnders', 'tempo'],
      ['thresholdBlocks', 'sweetSpot'],
    ],
    speed: [
      ['intervals', 'thresholdBlocks'],
      ['overUnders', 'sweetSpot'],
      ['intervals', 'thresholdBlocks'],
    ],
    racePace: [
      ['sweetSpot', 'overUnders'],
      ['thresholdBlocks', 'tempo'],
      ['sweetSpot', 'intervals'],
    ],
  },
};

/** What gives an easy day some variety. */
export const DRILLS = { run: ['strides'], cycle: ['cadence'], walk: ['brisk', 'hills'] };

export const familyKeyOf = ({ sport, kind }) => `${sport}/${kind}`;

function rungUpTo(family, workMin) {
  const { ladder } = FAMILIES[family.sport][family.kind];
  return Math.max(
    0,
    ladder.filter((_, rung) => workMinutesOf({ ...family, rung }) <= workMin).length - 1,
  );
}

/**
 * A dose is `{ sport, kind, rung }`. A family goes on from where its last session left it, or else
 * starts from the hard work that the athlete already does.
 */
export function doseOf(family, situation, { progress }) {
  const { ladder, timesUsual = 0 } = FAMILIES[family.sport][family.kind];
  const last = progress.doses[familyKeyOf(family)];
  if (!last)
    return { ...family, rung: rungUpTo(family, timesUsual * usualHardWork(situation).minutes) };
  const rung = situation.history.strain.level ? Math.min(last.rung, last.nextRung) : last.nextRung;
  return { ...family, rung: Math.min(rung, ladder.length - 1) };
}

const withAtMost = (dose, workMin) => ({
  ...dose,
  rung: Math.min(dose.rung, rungUpTo(dose, workMin)),
});

/** One more hard day than the athlete is used to, where the goal has a use for it. */
export function hardDaysWanted(situation, season) {
  const { profile } = situation;
  if (season.isAllEasy || season.isGentle || !hasBase(situation, season.weekStart)) return 0;
  const { days } = usualHardWork(situation);
  const isRecent = ({ date }) =>
    date < season.weekStart &&
    daysBetween(date, season.weekStart) <= THRESHOLDS.race.oneHardDayForDays;
  const bounds = [
    [true, Math.min(days + 1, RULES.needs.length)],
    [season.goal === 'keepFit', Math.max(days, 1)],
    [profile.hasCondition, days],
    [profile.hasRecentInjury, 1],
    [season.race?.isFirst, season.race?.hardDays],
    [season.weeksLeft === 0 || season.races.some(isRecent), 1],
  ];
  return Math.min(...bounds.filter(([applies]) => applies).map(([, most]) => most));
}

function needsTest(sport, { fitness, profile, today }, { progress, block, goesByFeel }) {
  const isUnknown =
    sport === 'run' ? fitness.run === null : fitness.cycle && !profile.thresholdPowerW;
  const isDue =
    progress.testedOn === null || daysBetween(progress.testedOn, today) > RULES.testEveryDays;
  return Boolean(isUnknown) && isDue && block !== 'taper' && !goesByFeel;
}

function weekdayDoses(situation, season, count) {
  const { weekNumber, weekOfBlock, emphasis } = season;
  // A duathlete's sports take turns to go first.
  const sports = weekNumber % 2 ? situation.sports : [...situation.sports].reverse();
  const families = sports.flatMap((sport) => {
    const menu = MENUS[sport][emphasis];
    return menu[weekOfBlock % menu.length]
      .slice(0, 2 / sports.length)
      .map((kind) => ({ sport, kind }));
  });
  // Someone new to hard work meets a small dose of it before a test.
  const mayTest = usualHardWork(situation).minutes > 0;
  return families.map((family, at) => {
    const isTest = mayTest && at === count - 1 && needsTest(family.sport, situation, season);
    return doseOf(isTest ? { ...family, kind: 'test' } : family, situation, season);
  });
}

function racePaceDose(situation, season) {
  if (season.race === null) return null;
  const { racePaceAt, racePaceMin } = raceSizeOf(season.race);
  const family = { sport: situation.sports.at(-1), kind: 'longRacePace' };
  return racePaceAt.includes(season.weeksLeft)
    ? withAtMost(doseOf(family, situation, season), racePaceMin)
    : null;
}

/** The lists of doses to try for a week with up to `count` hard days, the best first. */
export function hardChoices(situation, season, count) {
  if (!count) return [[]];
  const isNear = season.race?.size === 'long' && season.weeksLeft <= RULES.taperDoseFromWeek;
  const tapered = (dose) =>
    season.block === 'taper' || isNear
      ? withAtMost(dose, RULES.taperDoseShare * workMinutesOf(dose))
      : dose;
  const [first, second] = weekdayDoses(situation, season, count);
  const long = racePaceDose(situation, season);
  const choices = [[long, first], [long], [first, second], [first], [second], []];
  return choices
    .filter((doses) => doses.length <= count && !doses.includes(null))
    .map((doses) => doses.map(tapered));
}

/** The same doses with the largest one a rung lower; null when all are at their lowest. */
export function lowered(doses) {
  const [largest] = doses
    .filter(({ rung }) => rung > 0)
    .sort((a, b) => workMinutesOf(b) - workMinutesOf(a));
  return largest
    ? doses.map((dose) => (dose === largest ? { ...dose, rung: dose.rung - 1 } : dose))
    : null;
}
