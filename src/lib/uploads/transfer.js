// One item's trip to the server, which may take as long as it keeps moving.

const TICK_MS = 10_000;
const MOST_STILL_TICKS = 9;

/** `signal` aborts after 90 s with no call of `onMove`, or on `end`. */
export function startTransfer() {
  const controller = new AbortController();
  let stillTicks = 0;
  // Ticks are counted, not time, so the minutes for which the app was suspended are no stall.
  const timer = setInterval(() => {
    stillTicks += 1;
    if (stillTicks >= MOST_STILL_TICKS) end();
  }, TICK_MS);

  function end() {
    clearInterval(timer);
    controller.abort();
  }

  return { signal: controller.signal, onMove: () => (stillTicks = 0), end };
}
