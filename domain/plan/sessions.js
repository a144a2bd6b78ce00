// Builds each kind of endurance session from steps. Its duration, zone and load follow from them.
import { roundTo, sum } from '../numbers.js';
import { THRESHOLDS } from './thresholds.js';

const WARM_UP_S = 600;
const COOL_DOWN_S = 300;
const WALK_IN_S = 180;
const WALK_OUT_S = 120;

/** Seconds of running and of walking. A new runner moves on one stage a week. */
export const RUN_WALK_STAGES = [
  [60, 90],
  [90, 90],
  [120, 60],
  [180, 60],
  [300, 60],
  [480, 60],
  [720, 60],
];

const TYPES = {
  long: 'long',
  race: 'long',
  tempo: 'tempo',
  intervals: 'interval',
  hills: 'interval',
};

const step = (kind, durationS, zone) => ({ kind, durationS, zone });
const secondsOf = (steps) => sum(steps, ({ durationS }) => durationS);

const repeats = (count, work, rest) =>
  Array.from({ length: 2 * count - 1 }, (_, index) => (index % 2 ? rest : work));

function runWalk({ totalS, stage }) {
  const [runS, walkS] = RUN_WALK_STAGES[stage];
  const roomS = totalS - WALK_IN_S - WALK_OUT_S + walkS;
  const whole = Math.floor(roomS / (runS + walkS));
  // One more run, with all a little shorter, is better than a long walk at the end.
  const count = !whole || roomS % (runS + walkS) > WALK_IN_S ? whole + 1 : whole;
  const eachS = Math.min(runS, Math.floor((roomS / count - walkS) / 30) * 30);
  const main = repeats(count, step('run', eachS, 2), step('walk', walkS, 1));
  const walkOutS = totalS - WALK_IN_S - secondsOf(main);
  return [step('walkIn', WALK_IN_S, 1), ...main, step('walkOut', walkOutS, 1)];
}

/** Puts `main` between an easy start and finish, or gives null when the session is too short. */
function framed(main, totalS, first, last) {
  const spareS = totalS - secondsOf([first, ...main, last]);
  return spareS < 0 ? null : [{ ...first, durationS: first.durationS + spareS }, ...main, last];
}

const withinEasy = (main, { totalS, easyZone }) =>
  framed(main, totalS, step('easy', 300, easyZone), step('easy', 120, easyZone));

function hardSet(count, kind, zone, recoverS, { totalS, hardMin }) {
  const set = repeats(
    count,
    step(kind, (hardMin * 60) / count, zone),
    step('recover', recoverS, 1),
  );
  // Time beyond a generous warm-up is spent easy, after the efforts.
  const afterS = totalS - secondsOf(set) - 1.5 * WARM_UP_S - COOL_DOWN_S;
  const main = afterS >= COOL_DOWN_S ? [...set, step('easy', afterS, 2)] : set;
  return framed(main, totalS, step('warmUp', WARM_UP_S, 2), step('coolDown', COOL_DOWN_S, 1));
}

function intervals(shape) {
  const { hardMin } = shape;
  const eachMin = [4, 3].find((minutes) => hardMin % minutes === 0 && hardMin >= 4 * minutes) ?? 2;
  return hardSet(hardMin / eachMin, 'fast', 4, eachMin > 2 ? 120 : 60, shape);
}

function hills(shape) {
  const eachMin = shape.hardMin > 10 ? 2 : 1;
  return hardSet(shape.hardMin / eachMin, 'hill', 4, eachMin * 60, shape);
}

function drills(kind, workS, shape) {
  const count = Math.min(6, Math.floor((shape.totalS - 300) / (workS + 120)));
  const rest = step('easy', 120, shape.easyZone);
  return withinEasy(repeats(count, step(kind, workS, 2), rest), shape);
}

const continuous = ({ totalS, easyZone }) => [step('easy', totalS, easyZone)];

const STEPS = {
  runWalk,
  intervals,
  hills,
  easy: continuous,
  long: continuous,
  offTheBike: ({ totalS }) => [step('quickFeet', 300, 2), step('easy', totalS - 300, 2)],
  strides: (shape) => withinEasy(repeats(6, step('stride', 20, 3), step('easy', 60, 2)), shape),
  cadence: (shape) => drills(shape.sport === 'cycle' ? 'spin' : 'quickFeet', 60, shape),
  brisk: (shape) => drills('brisk', 120, shape),
  tempo: (shape) => hardSet(shape.hardMin > 24 ? 4 : 2, 'steady', 3, 120, shape),
  race: ({ totalS, zone }) => [step('race', totalS, zone)],
};

/** Easy minutes cost what they usually cost this athlete; until that is known, their zone. */
function weightOf(zone, price) {
  if (!price) return zone;
  return zone > 2 ? Math.max(zone, price) : price;
}

/** Null when a hard set and its warm-up don't fit in `minutes`. */
export function buildSession({ sport, kind, minutes, price, ...details }) {
  const { easyZone } = THRESHOLDS.sports[sport];
  const steps = STEPS[kind]({ sport, totalS: minutes * 60, easyZone, ...details });
  if (!steps) return null;
  const load = sum(steps, ({ durationS, zone }) => durationS * weightOf(zone, price)) / 60;
  // Strides are over before heart rate rises, so they don't set the session's zone.
  const zone = Math.max(...steps.filter((one) => one.kind !== 'stride').map((one) => one.zone));
  const type = TYPES[kind] ?? 'easy';
  return { sport, type, kind, zone, durationMin: minutes, load: roundTo(load, 2), steps };
}

/** The same session made easy and no longer than `minutes`; null when that is too short to plan. */
export function easedSession(session, minutes, { history, progress }) {
  const { sport, durationMin, load } = session;
  const { shortestMin, easyZone } = THRESHOLDS.sports[sport];
  if (minutes < shortestMin) return null;
  return buildSession({
    sport,
    kind: session.kind === 'runWalk' ? 'runWalk' : 'easy',
    stage: progress.runWalkStage ?? 0,
    minutes: Math.min(minutes, durationMin),
    price: Math.min(load / durationMin, history.sports[sport].price ?? easyZone),
  });
}
