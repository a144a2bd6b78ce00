// Lays a session's repetitions over the signals, wherever and for however long they were really done.
import { clamp, median, sum } from '../numbers.js';
import { known, medianOver, smoothedRising } from './signals.js';

// Evidence is counted in log-likelihood. It takes this much to believe that a part was of another
// length than planned: more for a long one, in which pace has more time to wander.
const offPlanCost = (ticks) => 10 + 0.25 * ticks;
// A stop may be a crossing in the middle of an effort, so it hardly counts against one.
const STOP_COST = 0.01;
const SHORTEST = { share: 0.3, ticks: 18 };
// Work that is no further above easy than this can't be told from it.
const LEAST_LIFT = 1.04;

/** A tick's spread: its jump from the next but one, and the slow wander that no jump shows. */
function spreadOf({ values, easy, wander }) {
  const jumps = [];
  for (let tick = 2; tick < values.length; tick += 4) {
    if (values[tick] !== null && values[tick - 2] !== null) {
      jumps.push(Math.abs(values[tick] - values[tick - 2]));
    }
  }
  return Math.hypot(median(jumps) ?? 0, wander * easy);
}

/** Running totals of how much more each tick looks like work at `levels` than like easy going. */
function evidenceFor(levels, channels) {
  const totals = new Float64Array(channels[0].values.length + 1);
  // A channel that doesn't show the work has no say, unless none of them does.
  const isShown = channels.some(({ easy }, at) => levels[at] >= LEAST_LIFT * easy);
  channels.forEach(({ values, easy, spread }, at) => {
    const lift = (isShown ? levels[at] : LEAST_LIFT * easy) - easy;
    if (lift <= 0) return;
    // A wild value, or a walked recovery, counts for little more than a plain one.
    const [low, high] = [easy - 0.5 * spread, easy + lift + 1.5 * spread];
    const weight = lift / Math.max(spread, lift / 3) ** 2;
    for (let tick = 0, total = 0; tick < values.length; tick += 1) {
      const above = clamp(values[tick], low, high) - easy - lift / 2;
      total += values[tick] === null ? -STOP_COST : weight * above;
      totals[tick + 1] += total;
    }
  });
  return totals;
}

/** The best score with which a part can end at each tick, and the tick at which it then began. */
function extend(before, totals, { ticks, fewest = 0, cost = offPlanCost(ticks) }) {
  const scores = new Float64Array(before.length).fill(-Infinity);
  const starts = new Int32Array(before.length);
  const opening = (tick) => before[tick] - totals[tick];
  let best = 0;
  for (let end = fewest; end < before.length; end += 1) {
    if (opening(end - fewest) > opening(best)) best = end - fewest;
    const isAsPlanned = end >= ticks && opening(end - ticks) >= opening(best) - cost;
    starts[end] = isAsPlanned ? end - ticks : best;
    scores[end] = totals[end] + opening(starts[end]) - (isAsPlanned ? 0 : cost);
  }
  return { scores, starts };
}

/** Dynamic programming over repetitions and ticks. The athlete may have stopped after any of them. */
function bestFit(repetitions, evidence) {
  const none = new Float64Array(evidence.length);
  let scores = new Float64Array(evidence.length).fill(-Infinity, 1);
  let finish = { score: -offPlanCost(0), count: 0, end: 0 };
  const trail = repetitions.map(({ ticks, ticksBefore }, index) => {
    const rest = extend(scores, none, { ticks: ticksBefore, cost: offPlanCost(0) });
    const fewest = clamp(Math.round(SHORTEST.share * ticks), Math.min(ticks, 3), SHORTEST.ticks);
    const work = extend(rest.scores, evidence, { ticks, fewest });
    ({ scores } = work);
    for (let end = 0; end < scores.length; end += 1) {
      if (scores[end] > finish.score) finish = { score: scores[end], count: index + 1, end };
    }
    return { rest: rest.starts, work: work.starts };
  });

  const bouts = [];
  for (let index = finish.count - 1, to = finish.end; index >= 0; index -= 1) {
    const from = trail[index].work[to];
    bouts.unshift({ from, to });
    to = trail[index].rest[from];
  }
  return bouts;
}

/**
 * Takes `repetitions` as `[{ ticks, ticksBefore }]`, and for each signal its `values`, its `easy`
 * level and the share of that by which it may `wander`. Gives `[{ from, to }]` in ticks.
 */
export function alignRepetitions(repetitions, signals) {
  const channels = signals.map((signal) => ({ ...signal, spread: spreadOf(signal) }));
  // Even in a session that was cut short, this many ticks are work.
  const surelyWork = Math.floor(0.15 * sum(repetitions, ({ ticks }) => ticks));
  const reach = clamp(Math.floor(repetitions[0].ticks / 3), 1, 12);
  const guessed = channels.map(
    ({ values }) => smoothedRising(values, reach).at(-1 - surelyWork) ?? 0,
  );
  const bouts = bestFit(repetitions, evidenceFor(guessed, channels));
  if (!bouts.length) return [];

  const measured = channels.map(({ values }) =>
    median(known(bouts.map(({ from, to }) => medianOver(values, from, to)))),
  );
  return bestFit(repetitions, evidenceFor(measured, channels));
}
