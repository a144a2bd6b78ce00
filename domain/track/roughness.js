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
export class Roughness {
  before = null;
  middle = null;
  count = 1;

  constructor({ spacingS, memoryS, guessM, missOf }) {
    this.spacingS = spacingS;
    this.mostCounted = memoryS / spacingS;
    this.metres = guessM;
    this.missOf = missOf;
  }

  add(after) {
    const waitedS = this.middle ? after.t - this.middle.t : this.spacingS;
    if (Math.round(waitedS) < this.spacingS) return;
    if (waitedS > this.spacingS + GAP_S) this.restart();
    if (this.before) {
      const largestM = LARGEST_MISS_RATIO * this.metres + SMALLEST_MISS_M;
      const missM = Math.min(this.missOf(this.before, this.middle, after), largestM);
      this.count = Math.min(this.count + 1, this.mostCounted);
      this.metres += (missM - this.metres) / this.count;
    }
    this.before = this.middle;
    this.middle = after;
  }

  restart() {
    this.before = null;
    this.middle = null;
  }
}
