// A file's laps on the workout's clock, and which of them the device cut by itself.

const USUAL_AUTO_LAPS_M = [500, 1000, 1609, 2000, 5000, 8047, 10_000];
const SHORTEST_REMAINDER_S = 30;

/** Many makers state no trigger, or call every lap manual. Their round, even lengths still tell. */
function areEvenlyCut(laps) {
  const isNear = (lengthM) => (lap) => Math.abs((lap.distanceM ?? 0) / lengthM - 1) <= 0.01;
  return USUAL_AUTO_LAPS_M.some((lengthM) => laps.slice(0, -1).every(isNear(lengthM)));
}

/** Some apps give every lap the workout's own start, or none. */
function startsOf(laps, start) {
  const starts = [];
  for (const [index, lap] of laps.entries()) {
    const stated = Number.isFinite(lap.start) ? lap.start - start : 0;
    if (index === 0) starts.push(Math.max(stated, 0));
    else if (stated > starts.at(-1)) starts.push(stated);
    else starts.push(starts.at(-1) + (laps[index - 1].durationS ?? 0));
  }
  return starts;
}

/**
 * Takes a reader's `{ start, durationS, distanceM, avgHr, isAutomatic }`, with `elapsedS` where the
 * format has it. A single lap is only the workout again.
 */
export function lapsOf(laps, { start, elapsedS }) {
  if (laps.length < 2) return [];
  const starts = startsOf(laps, start);
  const lastEndS = starts.at(-1) + (laps.at(-1).elapsedS ?? elapsedS);
  const isUnfinished = elapsedS - lastEndS > SHORTEST_REMAINDER_S;
  const bounds = isUnfinished ? [...starts, lastEndS, elapsedS] : [...starts, elapsedS];
  const areAllAutomatic = areEvenlyCut(laps);

  return bounds.slice(1).map((to, index) => ({
    from: bounds[index],
    to,
    // What is left at the end has no trigger of its own.
    isAutomatic: areAllAutomatic || laps[Math.min(index, laps.length - 2)].isAutomatic,
    distanceM: laps[index]?.distanceM ?? null,
    avgHr: laps[index]?.avgHr ?? null,
  }));
}
