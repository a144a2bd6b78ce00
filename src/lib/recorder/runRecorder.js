// Runs the recorder in the app: gives it the GPS, sensors and cues, and ties it to the account.
import { randomUUID } from 'expo-crypto';

import { onForeground } from '../../services/presence';
import { useRecorder, useRecorderSettings } from '../../stores/recorder';
import { useSession } from '../../stores/session';
import { storage } from '../storage';
import { createAnnouncer } from './announcer';
import { createGps } from './gps';
import { createRecorder } from './recorder';

// A recording that can't be read or handed over stays on disk, and Start tries again and says so.
const ignore = () => {};

/** Until the big clock on screen turns: the step's countdown, or else the total. */
function secondsToTurn({ status, activeS, step, lap }) {
  if (status !== 'recording') return 1;
  return 1 - ((step && Number.isFinite(step.leftS) ? lap.doneS : activeS) % 1);
}

export function runRecorder(services) {
  const { clock, location, session, sensors, uploads } = services;
  const gps = createGps(services);
  const announce = createAnnouncer(services);
  const recorder = createRecorder({
    storage,
    clock,
    uploads,
    newId: randomUUID,
    isAutoPauseOn: () => useRecorderSettings.getState().autoPause,
    onChange,
  });
  let timer;

  function onChange(live) {
    const isOn = live !== null && live.status !== 'finished';
    useRecorder.setState({ live });
    gps.want(isOn && !live.isIndoor, { isSilent: live?.signal === 'lost' });
    sensors.listen(isOn ? { sport: live.sport, onReading: recorder.addReading } : null);
    sensors.keepUp();
    announce(live);

    clearTimeout(timer);
    if (isOn) timer = setTimeout(recorder.tick, 1000 * secondsToTurn(live));
  }

  async function ownerId() {
    await recorder.restore();
    return useRecorder.getState().live?.athleteId ?? null;
  }

  async function finishIfAnothers() {
    const owner = await ownerId();
    const { athleteId } = useSession.getState();
    if (athleteId && owner && athleteId !== owner) await recorder.finish();
  }

  // An expired token ends nothing: the athlete is still out there, and signs in afterwards.
  session.onEnd(async ({ athleteId, reason }) => {
    if (reason === 'signedOut' && athleteId === (await ownerId())) await recorder.finish();
  });
  session.onDeleted(async (athleteId) => athleteId === (await ownerId()) && recorder.discard());
  useSession.subscribe(() => finishIfAnothers().catch(ignore));
  onForeground(gps.onForeground);
  location.listen(recorder.addFixes);
  recorder.restore().catch(ignore);

  const { pause, resume, lap, extend, finish, nextLeg, discard } = recorder;
  return {
    ...{ pause, resume, lap, extend, finish, nextLeg, discard },

    /** `legs` are as in recording.js. With one outdoors, nothing starts without precise location. */
    async start({ legs, zones }) {
      const { athleteId } = useSession.getState();
      const goesOutdoors = legs.some(({ isIndoor }) => !isIndoor);
      if (goesOutdoors && !(await gps.checkAccess({ ask: true }))) return;
      await recorder.start({ athleteId, zones, ...legs[0], legsAfter: legs.slice(1) });
    },
  };
}
