// Runs the recorder in the app: gives it the GPS, the strap and the cues, and ties it to the account.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { onForeground } from '../../services/presence';
import { useRecorder, useRecorderSettings } from '../../stores/recorder';
import { useSession } from '../../stores/session';
import { createAnnouncer } from './announcer';
import { createGps } from './gps';
import { createRecorder } from './recorder';

// A recording that can't be read or handed over stays on disk, and Start tries again and says so.
const ignore = () => {};

export function runRecorder(services) {
  const { clock, location, session, strap, uploads } = services;
  const gps = createGps(services);
  const announce = createAnnouncer(services);
  const recorder = createRecorder({
    storage: AsyncStorage,
    clock,
    uploads,
    isAutoPauseOn: () => useRecorderSettings.getState().autoPause,
    onChange,
  });
  let timer;

  function onChange(live) {
    const isOn = Boolean(live) && live.status !== 'finished';
    useRecorder.setState({ live });
    gps.want(isOn, { isSilent: live?.signal === 'lost' });
    strap.listen(isOn ? recorder.addBeat : null);
    strap.keepUp();
    announce(live);

    // Where timers run, the clock on screen turns exactly on the second.
    clearTimeout(timer);
    const intoSecond = live?.status === 'recording' ? live.activeS % 1 : 0;
    if (isOn) timer = setTimeout(recorder.tick, 1000 * (1 - intoSecond));
  }

  const ownerId = () => useRecorder.getState().live?.athleteId;

  async function finishIfAnothers() {
    await recorder.restore();
    const { athleteId } = useSession.getState();
    if (athleteId && ownerId() && athleteId !== ownerId()) await recorder.finish();
  }

  // An expired token ends nothing: the athlete is still out there, and signs in afterwards.
  session.onEnd(async ({ athleteId, reason }) => {
    await recorder.restore();
    if (athleteId !== ownerId()) return;
    if (reason === 'deleted') await recorder.discard();
    if (reason === 'signedOut') await recorder.finish();
  });
  useSession.subscribe(() => finishIfAnothers().catch(ignore));
  onForeground(gps.onForeground);
  location.listen(recorder.addFixes);
  recorder.restore().catch(ignore);

  const { pause, resume, finish, discard } = recorder;
  return {
    /** Takes `{ sport, zones, session? }`. Without precise location, nothing starts. */
    async start(details) {
      const { athleteId } = useSession.getState();
      if (!(await gps.checkAccess({ ask: true }))) return;
      await recorder.start({ ...details, athleteId, clientId: randomUUID() });
    },
    pause,
    resume,
    finish,
    discard,
  };
}
