// Replays an invented athlete, one second for each second on the dev clock. They follow the step
// under way, as closely as the dev panel says.
import { metresBetween } from '@passada/domain/track/geometry';

import { useRecorder } from '../../src/stores/recorder';
import { inventOuting } from '../samples/outing';
import { clock, runAhead, switches } from './panel';

const OUTING_S = 3600;
const BEAT_MS = 200;
const LONGEST_CATCH_UP_MS = 2 * 3_600_000;
const PROGRESS_KEY = 'replay.seconds';
const AHEAD_KEY = 'replay.clockOffsetMs';
const EFFORTS = { 'on target': 1, 'too hard': 1.14, 'too easy': 0.86 };
const USUAL_WATTS = 165;
const NEW_RUNNER_MPS = { walkIn: 1.4, walk: 1.4, walkOut: 1.4, run: 2.1 };
const HEART_LAG_S = 20;

const outings = {};
const listeners = new Set();
let playedS = Number(localStorage.getItem(PROGRESS_KEY));
let playedAt = 0;
let bpm = 115;

// A reload stands for a killed app, whose clock doesn't go back.
const aheadMs = Date.now() + Number(sessionStorage.getItem(AHEAD_KEY) ?? NaN) - clock.now();
if (aheadMs > 0) runAhead(aheadMs);

/** At the outing's end the athlete turns round, so that a replay can last any time. */
const indexAt = (seconds) => OUTING_S - Math.abs((Math.floor(seconds) % (2 * OUTING_S)) - OUTING_S);
const legAt = ({ points }, seconds) => [points[indexAt(seconds)], points[indexAt(seconds + 1)]];

function placeAt(outing, seconds) {
  const [from, to] = legAt(outing, seconds);
  const between = (field) => from[field] + (to[field] - from[field]) * (seconds % 1);
  return { lat: between('lat'), lon: between('lon'), alt: between('alt'), accuracy: from.accuracy };
}

function nextSecond() {
  const { sport = 'run', step } = useRecorder.getState().live ?? {};
  const outing = (outings[sport] ??= inventOuting({ seed: 3, sport, durationS: OUTING_S }));
  const { movement, effort } = switches.getState();
  const push = movement === 'moving' ? EFFORTS[effort] : 0;
  const aimed = (kind) =>
    step?.target?.kind === kind ? (step.target.low + step.target.high) / 2 : null;

  const ownMps = metresBetween(...legAt(outing, playedS));
  playedS += (push * (aimed('speed') ?? NEW_RUNNER_MPS[step?.kind] ?? ownMps)) / ownMps;
  const usualBpm = step ? (step.lowBpm + step.highBpm) / 2 : outing.heartRate[indexAt(playedS)].bpm;
  bpm += (usualBpm * EFFORTS[effort] - bpm) / HEART_LAG_S;
  const watts = push * (aimed('power') ?? USUAL_WATTS) * (1 + 0.02 * Math.sin(playedS));
  return {
    fix: { at: playedAt, ...placeAt(outing, playedS) },
    bpm: Math.round(bpm),
    watts: Math.round(watts),
  };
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
  if (listeners.size) catchUp();
  const isRecording = useRecorder.getState().live?.status === 'recording';
  const speed = isRecording ? parseInt(switches.getState().replaySpeed, 10) : 1;
  if (speed > 1) skip(((speed - 1) * BEAT_MS) / 1000);
}, BEAT_MS);
addEventListener('pagehide', () => localStorage.setItem(PROGRESS_KEY, playedS));

/** Calls `listener({ fix, bpm, watts })` each second, until the returned function is called. */
export function followReplay(listener) {
  if (!listeners.size) playedAt = clock.now().getTime();
  listeners.add(listener);
  return () => listeners.delete(listener);
}

globalThis.skipPassadaReplay = skip;
