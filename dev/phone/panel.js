// The dev app's link to the dev panel: the server's address, the movable clock and the switches.
import { createStore } from 'zustand';

import { createMovableClock } from '../clock';
import { DEFAULT_SWITCHES } from '../switches';

const POLL_MS = 1000;
const DRIFT_MS = 5000;

// The panel puts its state in the page when it serves an exported build. Metro has a variable.
const first = globalThis.passadaPanel ?? JSON.parse(process.env.EXPO_PUBLIC_PASSADA_PANEL);
const clockListeners = new Set();

export const { config } = first;
export const clock = createMovableClock();
export const switches = createStore(() => DEFAULT_SWITCHES);
export const onClockMoved = (listener) => clockListeners.add(listener);

let aheadOffsetMs = -Infinity;

/** Moves the app's clock on without the server's. It stays ahead until the panel's passes it. */
export function runAhead(ms) {
  clock.advance(ms);
  aheadOffsetMs = clock.now() - Date.now();
}

let followedAt = 0;

function follow(state) {
  // A slow reply must not undo a newer one.
  if (state.realNow < followedAt) return;
  followedAt = state.realNow;
  if (JSON.stringify(state.switches) !== JSON.stringify(switches.getState()))
    switches.setState(state.switches);
  const now = Date.now() + Math.max(state.now - state.realNow, aheadOffsetMs);
  if (Math.abs(now - clock.now()) < DRIFT_MS) return;
  clock.set(now);
  clockListeners.forEach((listener) => listener());
}

const poll = () =>
  fetch(`${first.url}/state`)
    .then((reply) => reply.json())
    .then(follow, () => {});

if (first.now) follow(first);
else poll();
setInterval(poll, POLL_MS);

// Browser tests push the state in, so that they needn't wait for a poll, offline included.
globalThis.followPassadaPanel = follow;
