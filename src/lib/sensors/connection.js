// Stays connected to one device. A locked Android runs no timers, so retries ride on callbacks.
import { useSensors } from '../../stores/sensors';
import { SENSORS } from './kinds';

const RETRY_MS = 5000;

/** Whether Bluetooth can be used. If not, the store says why. */
export async function checkAccess(bluetooth, options) {
  const access = await bluetooth.access(options).catch(() => 'failed');
  useSensors.setState({ problem: access === 'granted' ? null : access });
  return access === 'granted';
}

/** One device can be several `kinds`, as is a trainer that passes on a strap's heart rate. */
export function openConnection({ bluetooth, clock }, { id, kinds }, onReading) {
  let disconnect = null;
  let isEngaged = false;
  let isClosed = false;
  let hasAnswered = false;
  let triedAt = null;

  function channelOf(kind) {
    const { service, characteristic, createReader } = SENSORS[kind];
    const read = createReader();
    function onPacket(bytes) {
      hasAnswered = true;
      const reading = read(bytes, clock.now().getTime());
      if (reading && !isClosed) onReading(kind, reading);
    }
    return { service, characteristic, onPacket };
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
    isEngaged = await checkAccess(bluetooth, { ask });
    if (!isEngaged || isClosed) return;
    const channels = kinds.map(channelOf);
    disconnect = bluetooth.connect(id, { channels, isReconnecting: hasAnswered, onLost });
    hasAnswered = false;
  }

  keepUp();
  return {
    keepUp,
    close() {
      isClosed = true;
      disconnect?.();
    },
  };
}
