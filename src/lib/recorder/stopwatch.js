// A recording's time: seconds since Start, its pauses, and the status that the last mark gave it.
import { clamp, roundTo, sum } from '@passada/domain/numbers';

/** `reachedS` is how far an earlier launch had counted. */
export function createStopwatch({ clock, startAt, reachedS }) {
  const pauses = [];
  let originMs = Date.parse(startAt);
  let latestS = reachedS;
  let status = 'recording';

  const secondOf = (ms) => roundTo((ms - originMs) / 1000, 2);
  const pausedBy = (t) => sum(pauses, ({ from, to }) => clamp(t, from, to ?? Infinity) - from);

  return {
    pauses,
    secondOf,
    status: () => status,

    /** The seconds of exercise that were done by second `t`. */
    activeAt: (t) => roundTo(t - pausedBy(t), 2),

    /** Counts on from where it was if the phone's clock is set back. */
    nowS() {
      const nowMs = clock.now().getTime();
      if (secondOf(nowMs) < latestS) originMs = nowMs - latestS * 1000;
      latestS = secondOf(nowMs);
      return latestS;
    },

    /** From second `t` on, the status is 'recording', 'paused', 'autoPaused' or 'finished'. */
    mark({ t, status: next }) {
      if (status === 'recording' && next !== 'recording') pauses.push({ from: t, to: null });
      if (status !== 'recording' && next === 'recording') pauses.at(-1).to = t;
      status = next;
    },
  };
}
