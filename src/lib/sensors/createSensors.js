// Pairs and remembers Bluetooth sensors. The radio is in use only while pairing or recording.
import { PAIRED, useSensors } from '../../stores/sensors';
import { checkAccess, openConnection } from './connection';
import { SENSOR_KINDS, SENSORS } from './kinds';

const SEARCH_MS = 30_000;

const idOf = (kind) => PAIRED[kind].getState().device?.id;

function isPairing(stage, kind) {
  const state = useSensors.getState();
  return state.pairing === stage && state.kind === kind;
}

export function createSensors({ bluetooth, clock }) {
  const connections = new Map();
  let recording = null;
  let stopScan = null;
  let searchTimer;

  const isRecorded = (kind) => SENSORS[kind].sports.includes(recording?.sport);

  function hear(kind, reading) {
    if (isPairing('testing', kind)) useSensors.setState({ reading });
    if (isRecorded(kind)) recording.onReading(reading);
  }

  function connectWanted() {
    const wanted = SENSOR_KINDS.filter(
      (kind) => idOf(kind) && (isRecorded(kind) || isPairing('testing', kind)),
    );
    const devices = new Map(
      wanted.map(idOf).map((id) => {
        const kinds = wanted.filter((kind) => idOf(kind) === id);
        return [`${id} ${kinds}`, { id, kinds }];
      }),
    );
    for (const [name, connection] of connections) {
      if (devices.has(name)) continue;
      connection.close();
      connections.delete(name);
    }
    for (const [name, device] of devices) {
      if (connections.has(name)) continue;
      connections.set(name, openConnection({ bluetooth, clock }, device, hear));
    }
  }

  function setPairing(pairing, fields) {
    clearTimeout(searchTimer);
    stopScan?.();
    stopScan = null;
    useSensors.setState({ pairing, reading: null, problem: null, ...fields });
    connectWanted();
  }

  function onFound(device) {
    const { found } = useSensors.getState();
    if (found.every(({ id }) => id !== device.id)) {
      useSensors.setState({ found: [...found, device] });
    }
  }

  for (const store of Object.values(PAIRED)) store.subscribe(connectWanted);

  return {
    async search(kind) {
      setPairing('searching', { kind, found: [] });
      const isAllowed = await checkAccess(bluetooth, { ask: true, toScan: true });
      if (!isAllowed || !isPairing('searching', kind) || stopScan) return;
      const onProblem = (problem) => setPairing('searched', { problem });
      stopScan = bluetooth.scan(SENSORS[kind].service, { onFound, onProblem });
      searchTimer = setTimeout(() => setPairing('searched'), SEARCH_MS);
    },

    pair(kind, device) {
      PAIRED[kind].setState({ device });
      setPairing('testing', { kind });
    },

    endPairing: () => setPairing(null),
    forget: (kind) => PAIRED[kind].setState({ device: null }),

    /** Takes `{ sport, onReading }`, and feeds it from that sport's sensors. Null stops it. */
    listen(listener) {
      recording = listener;
      connectWanted();
    },

    keepUp: () => connections.forEach((connection) => connection.keepUp()),
  };
}
