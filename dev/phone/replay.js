// Replays an invented outing, one second of it for each second on the dev clock.
import { useRecorder } from '../../src/stores/recorder';
import { inventOuting } from '../samples/outing';
import { clock, runAhead, switches } from './panel';

const OUTING_S = 3600;
const BEAT_MS = 200;
const LONGEST_CATCH_UP_MS = 2 * 3_600_000;
const PROGRESS_KEY = 'replay.seconds';
const AHEAD_KEY = 'replay.clockOffsetMs';

const outings = {};
const listeners = new Set();
let playedS = Number(localStorage.getItem(PROGRESS_KEY));
let playedAt = 0;

// A reload stands for a killed app, whose clock doesn't go back.
const aheadMs = Date.now() + Number(sessionStorage.getItem(AHEAD_KEY) ?? NaN) - clock.now();
if (aheadMs > 0) runAhead(aheadMs);

/** At the outing's end the athlete turns round, so that a replay can last any time. */
function nextSecond() {
  const sport = useRecorder.getState().live?.sport ?? 'run';
  outings[sport] ??= inventOuting({ seed: 3, sport, durationS: OUTING_S, noiseM: 1 });
  if (switches.getState().movement === 'moving') playedS += 1;
  const index = OUTING_S - Math.abs((playedS % (2 * OUTING_S)) - OUTING_S);
  const { t, ...place } = outings[sport].points[index];
  return { fix: { at: playedAt, ...place }, bpm: outings[sport].heartRate[index].bpm };
}

function catchUp() {
  const now = clock.now().getTime();
  if (now < playedAt || now - playedAt > LONGEST_CATCH_UP_MS) playedAt = now;
  while (playedAt + 1000 <= now) {
    playedAt += 1000;
    const second = nextSecond();
    listeners.forEach((listener) => listener(second));
  }
}

/** Lives through `seconds` at once. The app's clock moves too, so the pace stays true. */
function skip(seconds) {
  for (let second = 0; second < seconds; second += 1) {
    runAhead(1000 * Math.min(1, seconds - second));
    catchUp();
  }
  sessionStorage.setItem(AHEAD_KEY, clock.now() - Date.now());
}

setInterval(() => {
  if (!listeners.size) return;
  catchUp();
  const isRecording = useRecorder.getState().live?.status === 'recording';
  const speed = isRecording ? parseInt(switches.getState().replaySpeed, 10) : 1;
  if (speed > 1) skip(((speed - 1) * BEAT_MS) / 1000);
}, BEAT_MS);
addEventListener('pagehide', () => localStorage.setItem(PROGRESS_KEY, playedS));

/** Calls `listener({ fix, bpm })` each second, until the returned function is called. */
export function followReplay(listener) {
  if (!listeners.size) playedAt = clock.now().getTime();
  listeners.add(listener);
  return () => listeners.delete(listener);
}

globalThis.skipPassadaReplay = skip;
