// Pairs and remembers a heart rate strap. Bluetooth is in use only while pairing or recording.
import { usePairedStrap, useStrap } from '../../stores/strap';
import { checkAccess, openConnection } from './connection';

const SEARCH_MS = 30_000;

export function createStrap({ strapRadio, clock, session }) {
  let onRecordedBpm = null;
  let connection = null;
  let stopScan = null;
  let searchTimer;

  const isPairing = (stage) => useStrap.getState().pairing === stage;

  function hear(bpm) {
    if (isPairing('testing')) useStrap.setState({ testBpm: bpm });
    onRecordedBpm?.(bpm);
  }

  function connectIfWanted() {
    const isWanted = onRecordedBpm || isPairing('testing');
    const id = isWanted ? usePairedStrap.getState().device?.id : undefined;
    if (id === connection?.id) return;
    connection?.close();
    connection = id ? openConnection({ strapRadio, clock }, id, hear) : null;
  }

  function setPairing(pairing, fields) {
    clearTimeout(searchTimer);
    stopScan?.();
    stopScan = null;
    useStrap.setState({ pairing, testBpm: null, problem: null, ...fields });
    connectIfWanted();
  }

  function onFound(device) {
    const { found } = useStrap.getState();
    if (!found.some(({ id }) => id === device.id)) useStrap.setState({ found: [...found, device] });
  }

  const forget = () => usePairedStrap.setState({ device: null });

  usePairedStrap.subscribe(connectIfWanted);
  session.onEnd(({ reason }) => reason === 'deleted' && forget());

  return {
    async search() {
      setPairing('searching', { found: [] });
      const isAllowed = await checkAccess(strapRadio, { ask: true });
      if (!isAllowed || !isPairing('searching') || stopScan) return;
      const onProblem = (problem) => setPairing('searched', { problem });
      stopScan = strapRadio.scan({ onFound, onProblem });
      searchTimer = setTimeout(() => setPairing('searched'), SEARCH_MS);
    },

    pair(device) {
      usePairedStrap.setState({ device });
      setPairing('testing');
    },

    endPairing: () => setPairing(null),
    forget,

    /** Sends each heart rate to `onBpm`, from whichever strap is paired. Null stops it. */
    listen(onBpm) {
      onRecordedBpm = onBpm;
      connectIfWanted();
    },

    keepUp: () => connection?.keepUp(),
  };
}
