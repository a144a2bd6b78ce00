// How much faster work a week may hold, and in what form. An intensity is
// `{ sets, hasStrides, needs }`: a set for each hard day, and the week that it takes to carry them.
import { daysBetween } from '../calendar.js';
import { clamp, sum } from '../numbers.js';
import { recentHardMinutes } from './hardWork.js';
import { isShortRace } from './race.js';
import { THRESHOLDS } from './thresholds.js';

const RULES = THRESHOLDS.hard;
const [FOR_ONE, FOR_TWO] = RULES.needs;
const { chronicWeeks } = THRESHOLDS.history;
const A_MONDAY = '2024-01-01';
const FRIDAY = 4;

/** The kinds that a lone hard day goes through. A race leans them towards its own pace. */
const ROTATIONS = {
  noRace: ['tempo', 'intervals', 'tempo', 'hills', 'intervals'],
  shortRace: ['intervals', 'tempo', 'intervals'],
  longRace: ['tempo', 'hills', 'tempo'],
};

export const ALL_EASY = { sets: [], hasStrides: false, needs: { sessions: 0, weekMin: 0 } };

export const canCarry = ({ needs }, sessions, weekMin) =>
  sessions >= needs.sessions && weekMin >= needs.weekMin;

/** Takes the next of `options` each week, so that sessions vary. */
export const inTurn = (options, weekStart) =>
  options.at((daysBetween(A_MONDAY, weekStart) / 7) % options.length);

const evenMinutes = (minutes) => 2 * Math.floor(minutes / 2);

/** Four straight weeks of training come before any faster work. */
export function hasBase({ history, today }, weekStart) {
  const from = weekStart > today ? weekStart : today;
  return (
    history.weeksTrained === chronicWeeks &&
    daysBetween(history.trainingSince, from) + 1 >= chronicWeeks * 7
  );
}

function loneKindOf(situation, weekStart) {
  const goal = isShortRace(situation) ? 'shortRace' : 'longRace';
  return inTurn(ROTATIONS[situation.race?.date > weekStart ? goal : 'noRace'], weekStart);
}

const oneSet = (kind) => (hardMin) =>
  hardMin <= (kind === 'tempo' ? RULES.maxTempoMin : RULES.maxFastMin) && [{ kind, hardMin }];

const twoSets = (weekStart) => (hardMin) => {
  const fastMin = Math.min(evenMinutes(hardMin * RULES.fastShare), RULES.maxFastMin);
  const fast = { kind: inTurn(['intervals', 'hills', 'intervals'], weekStart), hardMin: fastMin };
  return hardMin >= FOR_TWO.hardMin && [fast, { kind: 'tempo', hardMin: hardMin - fastMin }];
};

/** From `most` hard minutes down to the least. Strides come out of a large enough dose. */
function dosesFrom(most, canStride) {
  if (most < FOR_ONE.hardMin) return [];
  const withStrides = { hardMin: most - RULES.stridesMin, hasStrides: true };
  return [
    ...(canStride && most >= RULES.stridesBesideHardMin ? [withStrides] : []),
    { hardMin: most, hasStrides: false },
    ...dosesFrom(most - 2, canStride),
  ];
}

/** Each way to share `sets` between the sports. A duathlete's sports take turns to go first. */
function acrossSports(sets, sports, weekStart) {
  const [first, second] = inTurn([sports, [...sports].reverse()], weekStart);
  const orders = second
    ? [
        [first, second],
        [second, first],
        [first, first],
        [second, second],
      ]
    : [[first, first]];
  return orders
    .slice(0, 2 ** sets.length)
    .map((order) => sets.map((set, at) => ({ ...set, sport: order[at] })));
}

function needsOf(sets, hasStrides, { origin, history }) {
  const { sessions, weekMin } = RULES.needs[sets.length - 1];
  const isBeginner = origin?.opening?.reason.code === 'starter' && !history.isNewlyFound;
  const hardMin = sum(sets, (set) => set.hardMin) + (hasStrides ? RULES.stridesMin : 0);
  return {
    sessions,
    weekMin: Math.max(
      weekMin,
      hardMin / RULES.maxShare,
      isBeginner ? RULES.beginnerWeekMin : 0,
      sets[0].kind === 'tempo' ? 0 : RULES.fastFromWeekMin,
    ),
  };
}

/** Every intensity that a week of up to `weekMin` might take, the hardest first. */
export function intensitiesFor(situation, { weekStart, weekMin, maxHardDays, taperShare }) {
  const { planned, measured } = recentHardMinutes(situation, weekStart);
  const earned = Math.max(planned + RULES.growthMin, measured) * (taperShare ?? 1);
  const affordable = RULES.maxShare * (weekMin - RULES.baseWeekMin);
  const most = clamp(
    Math.min(earned, affordable),
    FOR_ONE.hardMin,
    RULES.maxTempoMin + RULES.maxFastMin,
  );
  const canStride = situation.sports.includes('run');
  // The first hard day, and one in a taper, is a tempo.
  const mayVary = !taperShare && Math.max(planned, measured) >= FOR_ONE.hardMin;
  const forms = [
    mayVary && maxHardDays >= 2 && twoSets(weekStart),
    mayVary && maxHardDays >= 1 && oneSet(loneKindOf(situation, weekStart)),
    maxHardDays >= 1 && oneSet('tempo'),
  ].filter(Boolean);

  const withHardDays = forms.flatMap((setsOf) =>
    dosesFrom(evenMinutes(most), canStride && !taperShare).flatMap(({ hardMin, hasStrides }) => {
      const sets = setsOf(hardMin);
      if (!sets) return [];
      const needs = needsOf(sets, hasStrides, situation);
      return acrossSports(sets, situation.sports, weekStart).map((shared) => ({
        sets: shared,
        hasStrides,
        needs,
      }));
    }),
  );
  // A taper too small for a tempo keeps its edge with strides, unless they might follow the race.
  const sharpens = taperShare && daysBetween(weekStart, situation.race.date) >= FRIDAY;
  const leastMin = sharpens ? RULES.stridesMin / RULES.maxShare : RULES.stridesFromWeekMin;
  const stridesOnly = { sets: [], hasStrides: true, needs: { sessions: 2, weekMin: leastMin } };
  return canStride && (taperShare ? sharpens : inTurn([false, true], weekStart))
    ? [...withHardDays, stridesOnly]
    : withHardDays;
}
