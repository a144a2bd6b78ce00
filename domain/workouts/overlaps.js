// Finds the minutes that separate workouts both measured, and which of them gives those up.
import { sum } from '../numbers.js';
import { isTyped, SAME_START_MS } from './grouping.js';
import { speedOf } from './metrics.js';
import { longestFirst, sportOf } from './ranking.js';
import { commonTo, totalMs, unionOf } from './spans.js';

// A gym session or a walk that was left running must not take a run's minutes.
const HARDEST_FIRST = ['run', 'cycle', 'walk', 'other', 'strength'];

function claimOf({ id, ranked, edits, figures }) {
  // A typed start is a guess, so only a device can show that minutes are the same.
  const measured = ranked.filter((copy) => !isTyped(copy)).map((copy) => copy.figures.activeSpans);
  return {
    id,
    shown: { ...ranked[0], figures },
    spans: commonTo(figures.activeSpans, unionOf(measured)),
    // Its source says that it paused for this long, but not when.
    unplacedMs: Math.max(totalMs(figures.activeSpans) - 1000 * figures.durationS, 0),
    isLeg: ranked.some((copy) => copy.isLeg),
    isVouchedFor: edits.isRace || edits.chosenDistanceM !== null,
    hasDistance: speedOf(figures) !== null,
    sportRank: HARDEST_FIRST.indexOf(sportOf(ranked, edits.chosenSport)),
  };
}

const strongestFirst = (a, b) =>
  b.isVouchedFor - a.isVouchedFor ||
  a.sportRank - b.sportRank ||
  b.hasDistance - a.hasDistance ||
  longestFirst(a.shown, b.shown);

// Legs follow one another, whatever their clocks say.
const clash = (a, b) => !(a.isLeg && b.isLeg) && commonTo(a.spans, b.spans).length > 0;

/**
 * Takes `[{ id, ranked, edits, figures }]`. Maps the id of each that gives minutes up to the `spans`
 * that it shares, and the `durationS` for which both were surely under way in them.
 */
export function overlapsAmong(workouts) {
  const claims = workouts
    .filter(({ edits }) => !edits.excluded)
    .map(claimOf)
    .sort(strongestFirst);
  const overlaps = new Map();
  for (const [index, claim] of claims.entries()) {
    const keepers = claims.slice(0, index).filter((stronger) => clash(stronger, claim));
    const spans = commonTo(claim.spans, unionOf(keepers.map((keeper) => keeper.spans)));
    const sureMs = totalMs(spans) - sum([claim, ...keepers], ({ unplacedMs }) => unplacedMs);
    // Two devices' clocks can be this far apart.
    if (sureMs < SAME_START_MS) continue;
    overlaps.set(claim.id, { spans, durationS: Math.round(sureMs / 1000) });
  }
  return overlaps;
}
