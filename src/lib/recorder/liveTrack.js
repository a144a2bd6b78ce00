// Distance, speed and the map's line while recording. Each fix is judged by its own time.
import { Track } from '@passada/domain/track/track';

import { createLiveLine } from './liveLine';

/** `pauses` is the stopwatch's growing list. */
export function createLiveTrack({ sport, pauses }) {
  const track = new Track({ sport });
  const linesTo = createLiveLine(track.path);
  let pausesBegun = 0;
  let newest = null;
  let reading = null;

  function measure() {
    const { distanceM, speedMps, position } = track.read();
    return { distanceM, speedMps, position: position ?? newest, lines: linesTo(position) };
  }

  return {
    /** Phones repeat fixes, and open with one remembered from before Start. */
    isNew: (fix) => (newest ? fix.t > newest.t : fix.t >= 0),

    /** Whether the fix counts, which one taken during a pause doesn't. */
    add(fix) {
      [newest, reading] = [fix, null];
      for (; pausesBegun < pauses.length && pauses[pausesBegun].from < fix.t; pausesBegun += 1) {
        track.endSegment();
      }
      const counts = !pausesBegun || fix.t >= (pauses[pausesBegun - 1].to ?? Infinity);
      if (counts) track.add(fix);
      return counts;
    },

    distanceM: () => track.distanceM,
    read: () => (reading ??= measure()),
  };
}
