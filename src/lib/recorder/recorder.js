// Takes a recording from Start to the upload queue, through pauses, kills and a full disk.
// It needs no screen and no timer: each fix and each sensor's reading moves it on.
import { isRest } from '@passada/domain/guide/aim';
import { MAX_DURATION_S } from '@passada/domain/workouts/metrics';
import pLimit from 'p-limit';

import { beginJournal, loadJournal } from './journal';
import { createRecording } from './recording';

const SAVE_EVERY_S = 2;
// After longer than this the athlete has probably gone home, so the recording waits for them.
// Indoors nothing keeps the app alive behind another, so it may be gone for a whole session.
const RESUMES_WITHIN_S = { outdoors: 30 * 60, indoors: 3 * 3600 };
const RECOVERY_NOTICE_S = 20;
// A tap this soon after the start of a recording or a lap is the second half of a double tap.
const DOUBLE_TAP_S = 0.8;

const ignore = () => {};

/** `onChange(live)` gets the recording as it stands, or null when none is open. */
export function createRecorder({ storage, clock, uploads, newId, isAutoPauseOn, onChange }) {
  const line = pLimit(1);
  let open = null;
  let isRestored = false;

  const hasStatus = (...statuses) => statuses.includes(open?.recording.status());
  const isUnderWay = () => hasStatus('recording', 'paused', 'autoPaused');
  const isRunning = () => hasStatus('recording', 'autoPaused');
  const hasJustBegun = () => open.recording.read().nowS < DOUBLE_TAP_S;

  function publish(live = open.recording.read()) {
    const { isUnsaved, isRecovered, recording } = open;
    const isJustRecovered = isRecovered && live.nowS - recording.openedS < RECOVERY_NOTICE_S;
    onChange({ ...live, isJustRecovered, isUnsaved });
    return live;
  }

  async function save({ nowS }) {
    const saving = open;
    saving.isUnsaved = await saving.journal.save(nowS).then(
      () => false,
      () => true,
    );
  }

  function setStatus(status) {
    open.recording.mark({ status });
    return save(publish());
  }

  async function press(action) {
    if (!isRunning() || open.recording.read().lap.doneS < DOUBLE_TAP_S) return;
    open.recording.press(action);
    await save(publish());
  }

  // A race's clock never stops, and a recovery spent standing has to run out.
  const shouldAutoPause = ({ isRace, step }) =>
    isAutoPauseOn() && !isRace && !(step && isRest(step)) && open.recording.isStill();

  async function tick() {
    if (!isUnderWay()) return;
    const live = open.recording.read();
    const wanted = shouldAutoPause(live) ? 'autoPaused' : 'recording';
    if (!hasStatus('paused', wanted)) return setStatus(wanted);
    publish(live);
    if (live.nowS >= MAX_DURATION_S) return inTurn(finish).catch(ignore);
    const hasNews = hasStatus('recording') || open.isUnsaved;
    if (hasNews && live.nowS - open.journal.savedS() >= SAVE_EVERY_S) await save(live);
  }

  function adopt(journal, { isRecovered }) {
    open = { journal, recording: createRecording(journal, clock), isUnsaved: false, isRecovered };
  }

  function begin(details, startAt = clock.now()) {
    const header = { ...details, clientId: newId(), startAt: startAt.toISOString() };
    adopt(beginJournal(storage, header), { isRecovered: false });
    return save(publish());
  }

  function close() {
    open = null;
    onChange(null);
  }

  // The mark comes first: killed after it, the next launch hands over the very same workout.
  async function handOver(typed) {
    const { recording, journal } = open;
    if (isUnderWay()) {
      recording.mark({ ...typed, status: 'finished' });
      await save(recording.read());
    }
    try {
      await uploads.addWorkout(recording.toWorkout(), recording.header.athleteId);
    } catch (error) {
      publish();
      throw error;
    }
    // The workout is safe. A journal that stays is handed over again, and stored once.
    await journal.erase().catch(ignore);
    return recording.header.clientId;
  }

  async function finish(typed) {
    const clientId = open && (await handOver(typed));
    close();
    return clientId;
  }

  async function nextLeg(typed) {
    if (open === null || open.recording.header.legsAfter.length === 0 || hasJustBegun()) return;
    const tappedAt = clock.now();
    const { athleteId, zones, legsAfter, earlierS, activeS } = open.recording.read();
    const [leg, ...later] = legsAfter;
    await handOver(typed);
    await begin(
      { athleteId, zones, ...leg, legsAfter: later, earlierS: earlierS + activeS },
      tappedAt,
    );
  }

  /** Outdoors the time that the app was dead becomes a pause. A treadmill goes on without it. */
  function recover() {
    const { recording, journal } = open;
    const { isIndoor } = recording.header;
    const status = recording.status();
    const deadS = recording.openedS - journal.savedS();
    const resumes = deadS <= RESUMES_WITHIN_S[isIndoor ? 'indoors' : 'outdoors'];
    if (!(isIndoor && resumes)) recording.mark({ status: 'paused', t: journal.savedS() });
    if (resumes) recording.mark({ status });
    return save(publish());
  }

  async function restore() {
    if (isRestored) return;
    const journal = await loadJournal(storage);
    if (journal) adopt(journal, { isRecovered: true });
    isRestored = true;
    if (isUnderWay()) await recover();
    else await finish().catch(ignore);
  }

  /** Commands run one at a time, and only once any earlier recording has been read back. */
  const inTurn = (command, input) => line(() => restore().then(() => command(input)));

  return {
    tick,
    restore: () => inTurn(ignore),

    /** Takes a journal's header, as in recording.js, less its `clientId` and `startAt`. */
    start: (details) =>
      inTurn(async () => {
        if (isUnderWay()) return;
        await finish();
        await begin(details);
      }),

    pause: async () => isRunning() && !hasJustBegun() && setStatus('paused'),
    resume: async () => hasStatus('paused') && setStatus('recording'),
    lap: () => press('lap'),
    extend: () => press('extend'),

    /**
     * Takes what was typed indoors, as `{ distanceM }`, and resolves to the workout's client id.
     * If it rejects, the recording stays for another try.
     */
    finish: (typed) => inTurn(finish, typed),

    /** Like `finish`, but the next leg starts at once, with the GPS and the sensors still on. */
    nextLeg: (typed) => inTurn(nextLeg, typed),

    discard: () =>
      inTurn(async () => {
        await open?.journal.erase();
        close();
      }),

    async addFixes(fixes) {
      if (!isRestored) await inTurn(ignore);
      if (isUnderWay() && !open.recording.header.isIndoor) open.recording.addFixes(fixes);
      return tick();
    },

    addReading(reading) {
      if (isUnderWay()) open.recording.addReading(reading);
      return tick();
    },
  };
}
