// One open recording: takes fixes, readings, marks and presses into its journal, and tells how it
// stands. The journal's header is `{ clientId, athleteId, startAt, zones }` and a leg, as in
// domain/guide/legs.js, with any `legsAfter` it and the `earlierS` that the legs before it took.
import { aimOf } from '@passada/domain/guide/aim';
import { createGuide } from '@passada/domain/guide/guide';
import { roundTo } from '@passada/domain/numbers';
import { isGoodFix } from '@passada/domain/track/fixes';
import { Track } from '@passada/domain/track/track';
import { elapsedAt } from '@passada/domain/workouts/timeline';
import { zoneOf } from '@passada/domain/zones';

import { createFixTimes } from './fixTimes';
import { createLiveTrack } from './liveTrack';
import { createReadings } from './readings';
import { createSignal } from './signal';
import { createStopwatch } from './stopwatch';

const USUALLY = { isIndoor: false, isRace: false, session: null, legsAfter: [], earlierS: 0 };

/** Starts from whatever the journal already holds. */
export function createRecording(journal, clock) {
  const header = { ...USUALLY, ...journal.header };
  const { clientId, sport, startAt, session, zones, isIndoor, isRace } = header;
  const stopwatch = createStopwatch({ clock, startAt, reachedS: journal.savedS() });
  const track = createLiveTrack({ sport, pauses: stopwatch.pauses });
  const guide = createGuide(session?.steps ?? []);

  /** Whether the fix counts. */
  function follow(fix) {
    if (!track.add(fix)) return false;
    guide.addFix(fix, { activeS: stopwatch.activeAt(fix.t), distanceM: track.distanceM() });
    return true;
  }
  const followWatts = ({ t, value }) => guide.addWatts(value, stopwatch.activeAt(t));

  journal.all('marks').forEach(stopwatch.mark);
  journal.all('presses').forEach(guide.press);
  journal.all('points').forEach(follow);
  journal.all('power').forEach(followWatts);

  // Fed through pauses too, so that auto-pause sees the athlete set off again.
  const movement = new Track({ sport });
  const onPhoneClock = createFixTimes(clock);
  const openedS = stopwatch.nowS();
  const signal = createSignal(openedS);
  const readings = createReadings((stream, sample) => {
    if (stopwatch.status() !== 'recording') return;
    journal.add(stream, sample);
    if (stream === 'power') followWatts(sample);
  });

  const secondAt = (activeS) => roundTo(elapsedAt(activeS, stopwatch.pauses.slice(0, -1)), 2);

  // A race's stretches aren't its session's steps, and one free lap is just the workout.
  function lapsUpTo(activeS) {
    const laps = guide.lapsUpTo(activeS);
    if (isRace || (session === null && laps.length === 1)) return [];
    return laps.map(({ fromS, toS, step }) => ({ from: secondAt(fromS), to: secondAt(toS), step }));
  }

  return {
    header,
    openedS,
    status: stopwatch.status,

    /** With no signal there is no telling, and the clock had better run. */
    isStill: () => movement.read().isStill && signal.at(stopwatch.nowS()) !== 'lost',

    /** Takes `{ status, t?, distanceM? }`. The distance is the one typed after an indoor workout. */
    mark({ t = stopwatch.nowS(), ...rest }) {
      stopwatch.mark({ t, ...rest });
      journal.add('marks', { t, ...rest });
    },

    /** Takes one of the guide's actions. */
    press(action) {
      const t = stopwatch.nowS();
      const press = { t, action, activeS: stopwatch.activeAt(t) };
      guide.press(press);
      journal.add('presses', press);
    },

    addFixes(fixes) {
      const heardS = stopwatch.nowS();
      for (const { at, ...place } of onPhoneClock(fixes)) {
        const fix = { t: stopwatch.secondOf(at), ...place };
        if (!isGoodFix(fix) || !track.isNew(fix)) continue;
        signal.hear(fix, heardS);
        movement.add(fix);
        if (follow(fix)) journal.add('points', fix);
      }
    },

    addReading: (reading) => readings.add(reading, stopwatch.nowS()),

    /** The header, and what the track, the sensors and the guide say now. Unknowns are null. */
    read() {
      const nowS = stopwatch.nowS();
      const activeS = stopwatch.activeAt(nowS);
      const sensed = readings.read(nowS);
      const guidance = guide.read(activeS);
      return {
        ...header,
        ...track.read(),
        ...(!signal.isFresh(nowS) && { speedMps: null }),
        ...sensed,
        ...guidance,
        status: stopwatch.status(),
        nowS,
        activeS,
        signal: isIndoor ? null : signal.at(nowS),
        zone: sensed.bpm && zoneOf(sensed.bpm, zones),
        aim: guidance.step && aimOf(guidance.step, { isIndoor, ...sensed }),
      };
    },

    /** A finished recording as the server takes it. It ends on the last second that it showed. */
    toWorkout() {
      const activeS = Math.floor(stopwatch.activeAt(stopwatch.nowS()));
      const endS = secondAt(activeS);
      return {
        ...{ clientId, sport, startAt, endS, isIndoor, isRace },
        distanceM: journal.all('marks').at(-1).distanceM ?? null,
        points: journal.all('points'),
        heartRate: journal.all('heartRate'),
        power: journal.all('power'),
        cadence: journal.all('cadence'),
        pauses: stopwatch.pauses.filter(({ from }) => from < endS),
        laps: lapsUpTo(activeS),
      };
    },
  };
}
