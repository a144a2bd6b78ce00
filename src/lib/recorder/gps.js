// Keeps location updates on while they are wanted, restarting them when they fall silent.
import { useRecorder } from '../../stores/recorder';
import { oneAtATime } from '../oneAtATime';
import { currentText } from '../text';

const RETRY_MS = { stopped: 5000, silent: 60_000 };

export function createGps({ location, clock }) {
  let isWanted = null;
  let isRunning = false;
  let triedAt = 0;

  /** Whether precise location can be had. If not, the store says why. */
  async function checkAccess({ ask }) {
    const access = await location.access({ ask });
    useRecorder.setState({ locationProblem: access === 'granted' ? null : access });
    return access === 'granted';
  }

  async function start() {
    if (!(await checkAccess({ ask: false }))) return false;
    const { t } = currentText();
    await location.start({ title: t('record.notice.title'), body: t('record.notice.body') });
    return true;
  }

  // Android refuses to start in the background, so a failure only means another try later.
  const apply = oneAtATime(async () => {
    isRunning = await (isWanted ? start() : location.stop()).then(Boolean, () => false);
  });

  function refresh() {
    triedAt = clock.now();
    return apply();
  }

  return {
    checkAccess,

    /** The first call also stops any updates that a killed app left registered. */
    want(isOn, { isSilent }) {
      const waitedMs = Math.abs(clock.now() - triedAt);
      const isRetryDue = isRunning
        ? isSilent && waitedMs >= RETRY_MS.silent
        : waitedMs >= RETRY_MS.stopped;
      if (isOn === isWanted && !(isOn && isRetryDue)) return;
      isWanted = isOn;
      refresh();
    },

    /** Updates restored in the background have no service, and the settings may have changed. */
    onForeground() {
      if (isWanted) refresh();
      else if (useRecorder.getState().locationProblem) checkAccess({ ask: false });
    },
  };
}
