// One open recording: takes fixes, heart rates and marks into its journal, and tells how it stands.
import { Track } from '@passada/domain/track/track';
import { isGoodFix } from '@passada/domain/track/fixes';
import { HEART_RATE_RANGE } from '@passada/domain/workouts/copy';
import { zoneOf } from '@passada/domain/zones';

import { createFixTimes } from './fixTimes';
import { createLiveTrack } from './liveTrack';
import { createStopwatch } from './stopwatch';

const GOOD_ACCURACY_M = 15;
const WEAK_AFTER_S = 10;
const LOST_AFTER_S = 45;
const BEAT_LASTS_S = 5;
// Some straps report four times a second.
const BEAT_SPACING_S = 0.8;

/** The step that a guided session has reached, or null once they are all done. */
function stepAt(steps, activeS) {
  let endS = 0;
  for (const [index, step] of steps.entries()) {
    endS += step.durationS;
    if (activeS < endS) return { ...step, index, leftS: endS - Math.floor(activeS) };
  }
  return null;
}

/** Starts from whatever the journal already holds. */
export function createRecording(journal, clock) {
  const { clientId, sport, startAt, session, zones } = journal.header;
  const stopwatch = createStopwatch({ clock, startAt, reachedS: journal.savedS() });
  const track = createLiveTrack({ sport, pauses: stopwatch.pauses });
  journal.all('marks').forEach(stopwatch.mark);
  journal.all('points').forEach(track.add);

  // Fed through pauses too, so that auto-pause sees the athlete set off again.
  const movement = new Track({ sport });
  const onPhoneClock = createFixTimes(clock);
  const openedS = stopwatch.nowS();
  let lastFix = null;
  let lastBeat = null;

  const silenceAt = (nowS) => nowS - (lastFix?.heardS ?? openedS);

  function signalAfter(silentS) {
    if (silentS >= LOST_AFTER_S) return 'lost';
    if (!lastFix) return 'finding';
    return silentS < WEAK_AFTER_S && lastFix.accuracy <= GOOD_ACCURACY_M ? 'good' : 'weak';
  }

  return {
    openedS,
    status: stopwatch.status,

    /** With no signal there is no telling, and the clock had better run. */
    isStill: () => movement.read().isStill && silenceAt(stopwatch.nowS()) < LOST_AFTER_S,

    mark(status, t = stopwatch.nowS()) {
      stopwatch.mark({ t, status });
      journal.add('marks', { t, status });
    },

    addFixes(fixes) {
      const heardS = stopwatch.nowS();
      for (const { at, ...place } of onPhoneClock(fixes)) {
        const fix = { t: stopwatch.secondOf(at), ...place };
        if (!isGoodFix(fix) || !track.isNew(fix)) continue;
        lastFix = { heardS, accuracy: fix.accuracy };
        movement.add(fix);
        if (track.add(fix)) journal.add('points', fix);
      }
    },

    addBeat(bpm) {
      const t = stopwatch.nowS();
      const [lowest, highest] = HEART_RATE_RANGE;
      if (bpm < lowest || bpm > highest || t - lastBeat?.t < BEAT_SPACING_S) return;
      lastBeat = { t, bpm };
      if (stopwatch.status() === 'recording') journal.add('heartRate', lastBeat);
    },

    read() {
      const nowS = stopwatch.nowS();
      const activeS = stopwatch.activeS(nowS);
      const silentS = silenceAt(nowS);
      const bpm = nowS - lastBeat?.t <= BEAT_LASTS_S ? lastBeat.bpm : null;
      return {
        ...journal.header,
        ...track.read(),
        ...(silentS >= WEAK_AFTER_S && { speedMps: null }),
        status: stopwatch.status(),
        nowS,
        activeS,
        signal: signalAfter(silentS),
        bpm,
        zone: bpm && zoneOf(bpm, zones),
        step: session ? stepAt(session.steps, activeS) : null,
      };
    },

    /** A finished recording as the server takes it. It ends where its clock last stopped. */
    toWorkout: () => ({
      clientId,
      sport,
      startAt,
      endS: stopwatch.stoppedS(),
      points: journal.all('points'),
      heartRate: journal.all('heartRate'),
      pauses: stopwatch.pauses.slice(0, -1),
    }),
  };
}
