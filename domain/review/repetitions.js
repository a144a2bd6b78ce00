// Finds deliberate hard efforts with no plan to go by. Hills, walk breaks and traffic make none.
import { mean, median, sum } from '../numbers.js';
import { boutsBetween, levelsOf, widened } from './bouts.js';
import { JOGGING_MPS, known, meanOver, medianOver } from './signals.js';

/** In each signal: how far an effort stands above easy going, how short it may be, and how few. */
const RULES = {
  speed: { lift: 1.17, shortestS: 25, fewest: 1 },
  power: { lift: 1.3, shortestS: 30, fewest: 1 },
  climbing: { lift: 1.35, shortestS: 40, fewest: 4 },
  heart: { lift: 1.14, shortestS: 90, fewest: 3 },
};
const LEAST_WORK_S = 180;
const FLANK_S = 45;
// With no easy running to compare, only this speed tells repetitions from a run with walk breaks.
const CLEARLY_FAST_MPS = 3.9;
const HEART_RISE_BPM = 8;
// One or two efforts are a session only when they are long, and follow a warm-up.
const SHORTEST_OF_FEW_S = { 1: 600, 2: 300 };
const WARM_UP_S = 360;

const ticksOf = ({ from, to }) => to - from;
const gapsOf = (bouts) => bouts.slice(1).map(({ from }, index) => from - bouts[index].to);

const withMostWork = (sets) => sets.sort((a, b) => sum(b, ticksOf) - sum(a, ticksOf))[0] ?? [];

function areAlike(lengths, share) {
  const usual = median(lengths);
  const like = lengths.filter((length) => Math.abs(length - usual) <= share * usual + 1);
  return like.length >= 0.75 * lengths.length;
}

/** The series of bouts with the most work in it, where none rests long after the one before. */
function mainSet(bouts, stepS) {
  const sets = [];
  bouts.forEach((bout, index) => {
    const longestRest = Math.max(240 / stepS, 2.5 * ticksOf(bout));
    if (index > 0 && bout.from - bouts[index - 1].to <= longestRest) sets.at(-1).push(bout);
    else sets.push([bout]);
  });
  return withMostWork(sets);
}

function standingOut(levels, values, { lift, shortestS }, stepS) {
  const flank = FLANK_S / stepS;
  const around = ({ from, to }) =>
    mean([medianOver(values, from - flank, from) ?? 0, medianOver(values, to, to + flank) ?? 0]);
  const bouts = boutsBetween(values, levels)
    .filter((bout) => ticksOf(bout) * stepS >= shortestS)
    .map((bout) => ({ ...bout, level: medianOver(values, bout.from, bout.to) }))
    .filter((bout) => bout.level >= lift * around(bout));
  const usual = median(bouts.map(({ level }) => level));
  return bouts.filter(({ level }) => level * lift >= usual);
}

function isDeliberate(set, name, signals, stepS) {
  const { [name]: values, heart, climbing } = signals;
  const { lift, fewest } = RULES[name];
  if (set.length < fewest || sum(set, ticksOf) * stepS < LEAST_WORK_S) return false;
  if (median(set.map(ticksOf)) * stepS < (SHORTEST_OF_FEW_S[set.length] ?? 0)) return false;
  if (set.length in SHORTEST_OF_FEW_S && set[0].from * stepS < WARM_UP_S) return false;

  const inside = (signal) => median(known(set.map(({ from, to }) => meanOver(signal, from, to))));
  const outside = (signal) =>
    known(set.reduce((rest, { from, to }) => rest.fill(null, from, to), [...signal]));
  const [isSpeed, level] = [name === 'speed', inside(values)];
  if (heart !== null && inside(heart) < median(outside(heart)) + HEART_RISE_BPM) return false;
  if (isSpeed && climbing !== null && inside(climbing) * lift < level) return false;

  const isRegular = areAlike(set.map(ticksOf), 0.1) && areAlike(gapsOf(set), 0.3);
  const easy = outside(values).filter((value) => !isSpeed || value >= JOGGING_MPS);
  if (easy.length < values.length / 5) {
    return isSpeed && isRegular && set.length >= 4 && level >= CLEARLY_FAST_MPS;
  }
  const rise = level / median(easy);
  const isFartlek = isSpeed && set.length >= 4 && (heart !== null || rise >= lift ** 2);
  return rise >= lift && (isRegular || isFartlek);
}

/** `[{ from, to }]` in ticks, from the best signal that shows any. */
export function findRepetitions(signals, stepS) {
  const names = signals.speed === null ? ['power', 'heart'] : ['speed', 'climbing'];
  for (const name of names.filter((each) => signals[each] !== null)) {
    const values = signals[name];
    const sets = levelsOf(values)
      .map((levels) => mainSet(standingOut(levels, values, RULES[name], stepS), stepS))
      .filter((set) => isDeliberate(set, name, signals, stepS));
    if (sets.length > 0) return withMostWork(sets).map((bout) => widened(bout, values));
  }
  return [];
}
