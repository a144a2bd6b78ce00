// Measures how rough a series is: how far a sample typically lies from between its neighbours.

// One spike or sharp corner must not pass for noise.
const LARGEST_MISS_RATIO = 3;
const SMALLEST_MISS_M = 0.05;
// Samples this far apart say more about the route than about the receiver.
const GAP_S = 15;

/**
 * Takes a sample every `spacingS`, and averages `missOf(before, middle, after)` over about
 * `memoryS`. It starts from `guessM`, which the first few samples outweigh.
 */
export function createRoughness({ spacingS, memoryS, guessM, missOf }) {
  let before = null;
  let middle = null;
  let count = 1;

  function add(after) {
    const waitedS = middle ? after.t - middle.t : spacingS;
    if (Math.round(waitedS) < spacingS) return;
    if (waitedS > spacingS + GAP_S) restart();
    if (before) {
      const largestM = LARGEST_MISS_RATIO * roughness.metres + SMALLEST_MISS_M;
      const missM = Math.min(missOf(before, middle, after), largestM);
      count = Math.min(count + 1, memoryS / spacingS);
      roughness.metres += (missM - roughness.metres) / count;
    }
    before = middle;
    middle = after;
  }

  function restart() {
    before = null;
    middle = null;
  }

  const roughness = { metres: guessM, add, restart };
  return roughness;
}
