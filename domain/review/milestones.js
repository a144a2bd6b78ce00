// The bests and firsts of a workout. They depend on all that came before, so they are never stored.

// With fewer earlier workouts in a sport, everything would be a best.
export const FEWEST_EARLIER = 3;
// A kilometre is nobody's milestone, though its best time is.
const SHORTEST_FIRST_M = 5000;

/**
 * `earlier` tells of the workouts before this one in its sport: their `count`, the `farthestM`, and
 * the standard distances at which one had `matchedM` this one's time.
 */
export function milestonesOf({ distanceM, bestEfforts }, earlier) {
  if (earlier.count < FEWEST_EARLIER || distanceM === null) return [];
  const isNew = (effort) => effort.distanceM > earlier.farthestM;
  const first = bestEfforts.filter((one) => isNew(one) && one.distanceM >= SHORTEST_FIRST_M).at(-1);
  const best = bestEfforts
    .filter((one) => !isNew(one) && !earlier.matchedM.includes(one.distanceM))
    .at(-1);
  return [
    first && { code: 'first', ...first },
    !first && distanceM > earlier.farthestM && { code: 'farthest', distanceM },
    best && { code: 'best', ...best },
  ].filter(Boolean);
}
