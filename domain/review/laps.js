// What a workout's laps say about where its efforts were. Automatic laps say nothing.

const REACH_S = 25;

const pressed = (laps) => (laps ?? []).filter(({ isAutomatic }) => !isAutomatic);

const lastsAbout = (lap, step, share) =>
  Math.abs(lap.durationS - step.durationS) <= 3 + share * step.durationS;

/** A guided recording names its steps, but it may have followed another session than this. */
function guided(laps, steps) {
  const named = laps.filter(({ step }) => step !== null);
  if (named.length < 2 || named.some(({ step }) => step >= steps.length)) return null;
  const timed = named.filter((lap) => lastsAbout(lap, steps[lap.step], 0));
  return timed.length >= (named.length - 1) / 2 ? named : null;
}

/** A watch that followed the session, or an athlete who pressed Lap at each change. */
function inStep(laps, steps, work) {
  const [first, last] = [work[0], work.at(-1)];
  const set = steps.slice(first, last + 1);
  const fitsFrom = (_, offset) =>
    offset + set.length <= laps.length &&
    (offset > 0 || first === 0) &&
    set.every((step, at) =>
      lastsAbout(laps[offset + at], step, work.includes(first + at) ? 0.08 : 0.25),
    );
  const offsets = laps.flatMap((lap, offset) => (fitsFrom(lap, offset) ? [offset] : []));
  if (offsets.length !== 1) return null;
  return set.map((_, at) => ({ ...laps[offsets[0] + at], step: first + at }));
}

/** The laps that are the steps numbered in `work`, each with its `step`; null if laps don't tell. */
export function lapsOfWork(allLaps, steps, work) {
  const laps = pressed(allLaps);
  const numbered = guided(laps, steps) ?? inStep(laps, steps, work);
  return numbered?.filter(({ step }) => work.includes(step)) ?? null;
}

/** Moves each end of `{ fromS, durationS }` to a press of Lap that is close to it. */
export function snappedToLaps(span, laps) {
  const presses = pressed(laps).flatMap(({ fromS, durationS }) => [fromS, fromS + durationS]);
  function snapped(timeS) {
    const away = (pressS) => Math.abs(pressS - timeS);
    const near = presses.filter((pressS) => away(pressS) <= Math.min(REACH_S, span.durationS / 3));
    return near.sort((a, b) => away(a) - away(b))[0] ?? timeS;
  }
  const fromS = snapped(span.fromS);
  return { ...span, fromS, durationS: snapped(span.fromS + span.durationS) - fromS };
}
