// Puts fixes in order and on the phone's clock, which may be set apart from the satellites'.

const STEADY_MS = 500;
const LONGEST_DELIVERY_MS = 10_000;

/** Give the result each batch of fixes as it arrives. */
export function createFixTimes(clock) {
  let skewMs = 0;
  let last = null;

  return (fixes) => {
    if (!fixes.length) return fixes;
    const inOrder = [...fixes].sort((a, b) => a.at - b.at);
    const { at } = inOrder.at(-1);
    const lagMs = clock.now() - at;
    // A remembered or delayed fix is late once. New fixes that are all equally late are on time.
    const isSteady =
      last !== null && at - last.at > STEADY_MS && Math.abs(lagMs - last.lagMs) < STEADY_MS;
    if (lagMs < skewMs || (isSteady && lagMs - skewMs > LONGEST_DELIVERY_MS)) skewMs = lagMs;
    last = { at, lagMs };
    return inOrder.map((fix) => ({ ...fix, at: fix.at + skewMs }));
  };
}
