// Finds which copies are of one workout. The answer doesn't depend on the order they came in.

export const SAME_START_MS = 60_000;

const lengthOf = ({ startAt, endAt }) => endAt - startAt;

const coversHalfOf = (part, other) =>
  Math.min(part.endAt, other.endAt) - Math.max(part.startAt, other.startAt) >= lengthOf(part) / 2;

function isSameWorkout(a, b) {
  if (a.sport === b.sport && coversHalfOf(a, b) && coversHalfOf(b, a)) return true;
  const areLegsInTurn = a.isLeg && b.isLeg && !coversHalfOf(a, b);
  return Math.abs(a.startAt - b.startAt) <= SAME_START_MS && !areLegsInTurn;
}

/** Each pair that is close enough in time to matter, the earlier copy first. */
function* closePairs(copies) {
  const inOrder = [...copies].sort((a, b) => a.startAt - b.startAt || a.endAt - b.endAt);
  for (const [index, copy] of inOrder.entries()) {
    for (let next = index + 1; inOrder[next]?.startAt - copy.endAt <= SAME_START_MS; next += 1) {
      yield [copy, inOrder[next]];
    }
  }
}

/** Each copy that holds several legs of a multisport outing, with the first of those legs. */
function spanningCopies(pairs) {
  const legsIn = new Map();
  for (const [a, b] of pairs) {
    const [leg, copy] = a.isLeg ? [a, b] : [b, a];
    if (leg.isLeg && !copy.isLeg && coversHalfOf(leg, copy)) {
      legsIn.set(copy, [...(legsIn.get(copy) ?? []), leg]);
    }
  }
  const firstLegs = new Map();
  for (const [copy, [first, ...others]] of legsIn) {
    if (others.some((leg) => !isSameWorkout(first, leg))) firstLegs.set(copy, first);
  }
  return firstLegs;
}

/**
 * Takes copies with `{ sport, startAt, endAt, isLeg }`, the times as Dates, and gives one list for
 * each workout. A copy that legs replace stays with the first leg, marked `isReplaced`.
 */
export function groupCopies(copies) {
  const pairs = [...closePairs(copies)];
  const replaced = spanningCopies(pairs);
  const groupOf = new Map(copies.map((copy) => [copy, [copy]]));

  function join(a, b) {
    const [kept, joining] = [groupOf.get(a), groupOf.get(b)];
    if (kept === joining) return;
    for (const copy of joining) {
      kept.push(copy);
      groupOf.set(copy, kept);
    }
  }

  for (const [copy, firstLeg] of replaced) join(firstLeg, copy);
  for (const [a, b] of pairs) {
    if (!replaced.has(a) && !replaced.has(b) && isSameWorkout(a, b)) join(a, b);
  }
  return [...new Set(groupOf.values())].map((group) =>
    group.map((copy) => ({ ...copy, isReplaced: replaced.has(copy) })),
  );
}
