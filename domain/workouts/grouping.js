// Finds which copies are of one workout. The answer doesn't depend on the order they came in.
import { sum } from '../numbers.js';
import { longestFirst, WHOLE_SHARE } from './ranking.js';
import { lengthMs, repeatedMs, sharedMs } from './spans.js';

export const SAME_START_MS = 60_000;

// What is left of a multisport outing without its transitions, at the least.
const LEGS_SHARE = 0.9;

export const isTyped = (copy) => copy.source === 'manual';
const isRecorded = (copy) => copy.source === 'phone';

const startTogether = (a, b) => Math.abs(a.startAt - b.startAt) <= SAME_START_MS;
const isHalfInside = (part, other) => sharedMs(part, other) >= Math.max(lengthMs(part) / 2, 1);
const shareHalf = (a, b) => isHalfInside(a, b) || isHalfInside(b, a);
const areOneLeg = (a, b) =>
  startTogether(a, b) ? shareHalf(a, b) : isHalfInside(a, b) && isHalfInside(b, a);
const agreeInSport = (a, b) => a.sport === b.sport || [a.sport, b.sport].includes('other');

/** For each copy, the others that are close enough in time to matter, earliest first. */
function neighboursOf(copies) {
  const inOrder = [...copies].sort((a, b) => a.startAt - b.startAt || longestFirst(a, b));
  const neighbours = new Map(inOrder.map((copy) => [copy, []]));
  for (const [index, copy] of inOrder.entries()) {
    for (let next = index + 1; next < inOrder.length; next += 1) {
      const later = inOrder[next];
      if (later.startAt - copy.endAt > SAME_START_MS) break;
      neighbours.get(copy).push(later);
      neighbours.get(later).push(copy);
    }
  }
  return neighbours;
}

/** Those of the `parts` that follow one another. */
const inTurn = (parts) =>
  parts.reduce(
    (turns, part) => (turns.some((turn) => shareHalf(turn, part)) ? turns : [...turns, part]),
    [],
  );

/**
 * The first leg of a multisport outing that `copy` spans, or null. Legs come marked from a file,
 * or are workouts of different sports, recorded one by one, that fill it.
 */
function firstLegIn(copy, neighbours) {
  if (copy.isLeg || isTyped(copy)) return null;
  const inside = neighbours.filter((other) => !isTyped(other) && isHalfInside(other, copy));
  const marked = inTurn(inside.filter((other) => other.isLeg));
  if (marked.length > 1) return marked[0];

  const filledMs = LEGS_SHARE * lengthMs(copy);
  const isPart = (other) =>
    lengthMs(other) < filledMs && (copy.sport === 'other' || isRecorded(other));
  const parts = inTurn(inside.filter(isPart).sort(longestFirst));
  const changesSport = parts.some((part) => !agreeInSport(part, parts[0]));
  return changesSport && sum(parts, lengthMs) >= filledMs ? parts[0] : null;
}

const coversMostOf = (part, copy) => part.figures.durationS >= WHOLE_SHARE * copy.figures.durationS;

/** Whether `copy` is of the same workout as `member`, whose `group` has its longest copy first. */
function belongsWith(copy, member, group) {
  const [longest] = group;
  if (isTyped(copy)) {
    const isSameTime = startTogether(copy, member) || shareHalf(copy, member);
    return isSameTime && copy.sport === member.sport && !group.some(isTyped);
  }
  // Two recordings are two workouts, unless both are only parts of what another device covers.
  const isWholeRecording = (other) => isRecorded(other) && coversMostOf(other, longest);
  if (isRecorded(copy) && group.some(isWholeRecording)) return false;
  // Legs follow one another, even where a watch lets one run on under the next.
  if (copy.isLeg && member.isLeg) return areOneLeg(copy, member);
  if (startTogether(copy, member)) return true;
  // An "other" agrees with a ride and with a run, but doesn't make them one.
  const isSameSport = copy.sport === member.sport || group.every((one) => agreeInSport(copy, one));
  return isSameSport && shareHalf(copy, member) && sharedMs(copy, longest) > 0;
}

/** The closest group, so that a short copy never chains two. A typed one gathers all its parts. */
function groupsToJoin(copy, groups) {
  const parts = groups.map(([longest]) => longest);
  const partsS = sum(parts, ({ figures }) => figures.durationS) - repeatedMs(parts) / 1000;
  const areParts =
    isTyped(copy) &&
    WHOLE_SHARE * partsS <= copy.figures.durationS &&
    !parts.some((part) => coversMostOf(part, copy));
  return areParts ? groups : groups.slice(0, 1);
}

/**
 * Takes analysed copies, with their sport and end as corrected, and gives one list for each
 * workout. A copy that legs replace stays with one of them, marked `isReplaced`.
 */
export function groupCopies(copies) {
  const neighbours = neighboursOf(copies);
  const replaced = new Map(
    copies.map((copy) => [copy, firstLegIn(copy, neighbours.get(copy))]).filter(([, leg]) => leg),
  );
  const groupOf = new Map();
  function join(copy, groups) {
    const group = [...groups.flat(), copy];
    for (const member of group) groupOf.set(member, group);
  }

  // A typed start is a guess, so it has no say in which measured copies are one.
  const inOrder = [...copies].sort((a, b) => isTyped(a) - isTyped(b) || longestFirst(a, b));
  for (const copy of inOrder.filter((each) => !replaced.has(each))) {
    const closestFirst = neighbours
      .get(copy)
      .filter((member) => groupOf.has(member) && belongsWith(copy, member, groupOf.get(member)))
      .map((member) => ({ group: groupOf.get(member), ms: sharedMs(copy, member) }))
      .sort((a, b) => b.ms - a.ms)
      .map(({ group }) => group);
    join(copy, groupsToJoin(copy, [...new Set(closestFirst)]));
  }
  for (const [copy, firstLeg] of replaced) {
    let leg = firstLeg;
    while (replaced.has(leg)) leg = replaced.get(leg);
    join(copy, [groupOf.get(leg)]);
  }
  return [...new Set(groupOf.values())].map((group) =>
    group.map((copy) => ({ ...copy, isReplaced: replaced.has(copy) })),
  );
}
