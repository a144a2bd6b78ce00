// Stays connected to one strap. A locked Android runs no timers, so retries ride on callbacks.
import { useStrap } from '../../stores/strap';

const RETRY_MS = 5000;

/** Whether Bluetooth can be used. If not, the store says why. */
export async function checkAccess(strapRadio, { ask }) {
  const access = await strapRadio.access({ ask }).catch(() => 'failed');
  useStrap.setState({ problem: access === 'granted' ? null : access });
  return access === 'granted';
}

export function openConnection({ strapRadio, clock }, id, onBpm) {
  let disconnect = null;
  let isEngaged = false;
  let isClosed = false;
  let hasAnswered = false;
  let triedAt = null;

  function hear(bpm) {
    hasAnswered = true;
    if (bpm && !isClosed) onBpm(bpm);
  }

  function onLost() {
    isEngaged = false;
    disconnect = null;
    keepUp();
  }

  async function keepUp() {
    if (isClosed || isEngaged || (triedAt && Math.abs(clock.now() - triedAt) < RETRY_MS)) return;
    const ask = !triedAt;
    triedAt = clock.now();
    isEngaged = true;
    isEngaged = await checkAccess(strapRadio, { ask });
    if (!isEngaged || isClosed) return;
    disconnect = strapRadio.connect(id, { isReconnecting: hasAnswered, onBpm: hear, onLost });
    hasAnswered = false;
  }

  keepUp();
  return {
    id,
    keepUp,
    close() {
      isClosed = true;
      disconnect?.();
    },
  };
}
