// Decides when to tell the athlete that they are off their aim: only when sure, and seldom.
import { isRest, sideOf } from './aim.js';

// Between a span's ends GPS drifts by up to these metres, times the root of its stated accuracy.
// Over a long span it misjudges the route by up to this share.
const GPS = { driftM: 5.5, bestAccuracyM: 4, share: 0.02 };
// A step's opening gives drift one chance to mislead, and its later minutes many.
const OPENING = { upToS: 75, driftM: 4.7 };
// Power swings with each bend and bump, by about this many seconds' worth of the target.
const POWER_SWING_S = 3;
const MARGIN_BPM = 2;
// Nothing can be put right in a step's last seconds.
const LAST_WORD_S = 15;

/** The last minute is far off, or the whole step is a little off and still is. */
function sideOfPace({ lap, aim }) {
  const [recent, average] = [lap.recent.speed, lap.average.speed];
  if (recent === null) return null;
  const scale = Math.sqrt(Math.max(recent.accuracyM, GPS.bestAccuracyM));
  const driftM = scale * (lap.doneS <= OPENING.upToS ? OPENING : GPS).driftM;
  const overall = sideOf(average.value, aim, driftM / average.seconds + GPS.share * aim.high);
  const isStillOff = overall === sideOf(recent.value, aim);
  return sideOf(recent.value, aim, driftM / recent.seconds) ?? (isStillOff ? overall : null);
}

function sideOfPower({ lap, aim }) {
  const { power } = lap.recent;
  return power && sideOf(power.value, aim, (aim.high * POWER_SWING_S) / power.seconds);
}

const sideOfHeart = ({ aim, bpm }) => bpm && sideOf(bpm, aim, MARGIN_BPM);

/**
 * A step is watched once it `settlesS`, and a side has to hold for `lastsS`. The next alert waits
 * `quietS`, and twice as long each time.
 */
const WATCHES = {
  speed: { sideNow: sideOfPace, settlesS: 20, lastsS: 0, quietS: 120 },
  power: { sideNow: sideOfPower, settlesS: 20, lastsS: 10, quietS: 120 },
  heart: { sideNow: sideOfHeart, settlesS: 60, lastsS: 30, quietS: 180 },
};

function watchOf({ step, lap, aim }) {
  const watch = WATCHES[aim?.kind] ?? null;
  if (watch === null || isRest(step)) return null;
  return lap.doneS >= watch.settlesS && step.leftS >= LAST_WORD_S ? watch : null;
}

/**
 * Give the result each new `{ activeS, step, lap, aim, bpm }`. It answers 'above' or 'below' at
 * the moment to say so, and else null.
 */
export function createAlerts() {
  let state = { lapIndex: null };

  return (live) => {
    const { activeS, lap } = live;
    if (lap.index !== state.lapIndex) {
      state = { lapIndex: lap.index, side: null, sinceS: activeS, quietUntilS: 0, count: 0 };
    }
    const watch = watchOf(live);
    const side = watch && watch.sideNow(live);
    if (side !== state.side) Object.assign(state, { side, sinceS: activeS });
    if (side === null || activeS < Math.max(state.sinceS + watch.lastsS, state.quietUntilS)) {
      return null;
    }
    state.quietUntilS = activeS + watch.quietS * 2 ** state.count;
    state.count += 1;
    return side;
  };
}
