// A recording's time: seconds since Start, its pauses, and the status that the last mark gave it.
import { roundTo } from '@passada/domain/numbers';

/** `reachedS` is how far an earlier launch had counted. */
export function createStopwatch({ clock, startAt, reachedS }) {
  const pauses = [];
  let originMs = Date.parse(startAt);
  let latestS = reachedS;
  let pausedS = 0;
  let status = 'recording';

  const secondOf = (ms) => roundTo((ms - originMs) / 1000, 2);
  const stoppedS = () => (status === 'recording' ? null : pauses.at(-1).from);

  return {
    pauses,
    secondOf,
    stoppedS,
    status: () => status,
    activeS: (nowS) => (stoppedS() ?? nowS) - pausedS,

    /** Counts on from where it was if the phone's clock is set back. */
    nowS() {
      const nowMs = clock.now().getTime();
      if (secondOf(nowMs) < latestS) originMs = nowMs - latestS * 1000;
      latestS = secondOf(nowMs);
      return latestS;
    },

    /** From second `t` on, the status is 'recording', 'paused', 'autoPaused' or 'finished'. */
    mark({ t, status: next }) {
      const from = stoppedS();
      if (from === null && next !== 'recording') pauses.push({ from: t, to: null });
      if (from !== null && next === 'recording') {
        pauses.at(-1).to = t;
        pausedS += t - from;
      }
      status = next;
    },
  };
}
