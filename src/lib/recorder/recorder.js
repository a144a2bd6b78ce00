// Takes a recording from Start to the upload queue, through pauses, kills and a full disk.
// It needs no screen and no timer: each fix and each heart rate moves it on.
import { MAX_DURATION_S } from '@passada/domain/workouts/copy';

import { beginJournal, loadJournal } from './journal';
import { createRecording } from './recording';

const SAVE_EVERY_S = 2;
// After longer than this the athlete has probably gone home, so the recording waits for them.
const RESUMES_WITHIN_S = 30 * 60;
const RECOVERY_NOTICE_S = 20;

const ignore = () => {};

/** `onChange(live)` gets the recording as it stands, or null when none is open. */
export function createRecorder({ storage, clock, uploads, isAutoPauseOn, onChange }) {
  let open = null;
  let isRestored = false;
  let lastCommand = Promise.resolve();

  const hasStatus = (...statuses) => statuses.includes(open?.recording.status());
  const isUnderWay = () => hasStatus('recording', 'paused', 'autoPaused');

  function publish() {
    const live = open?.recording.read();
    const isJustRecovered = live?.nowS - open?.recoveredS < RECOVERY_NOTICE_S;
    onChange(open && { ...live, isJustRecovered, isUnsaved: open.isUnsaved });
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
    open.recording.mark(status);
    return save(publish());
  }

  async function tick() {
    if (!isUnderWay()) return;
    const wanted = isAutoPauseOn() && open.recording.isStill() ? 'autoPaused' : 'recording';
    if (!hasStatus('paused', wanted)) return setStatus(wanted);
    const live = publish();
    if (live.nowS >= MAX_DURATION_S) return inTurn(finish).catch(ignore);
    const hasNews = hasStatus('recording') || open.isUnsaved;
    if (hasNews && live.nowS - open.journal.savedS() >= SAVE_EVERY_S) await save(live);
  }

  function adopt(journal) {
    open = { journal, recording: createRecording(journal, clock), isUnsaved: false };
  }

  async function close() {
    await open?.journal.erase();
    open = null;
    publish();
  }

  // The mark comes first: killed after it, the next launch hands over the very same workout.
  async function finish() {
    if (!open) return null;
    const { athleteId, clientId } = open.journal.header;
    if (isUnderWay()) await setStatus('finished');
    await uploads.addWorkout(open.recording.toWorkout(), athleteId);
    await close();
    return clientId;
  }

  /** The time that the app was dead becomes a pause. */
  function recover() {
    const { recording, journal } = open;
    const status = recording.status();
    open.recoveredS = recording.openedS;
    recording.mark('paused', journal.savedS());
    if (recording.openedS - journal.savedS() <= RESUMES_WITHIN_S) recording.mark(status);
  }

  async function restore() {
    if (isRestored) return;
    const journal = await loadJournal(storage);
    if (journal) adopt(journal);
    isRestored = true;
    if (isUnderWay()) recover();
    else await finish().catch(ignore);
    publish();
  }

  /** Commands run one at a time, and only once any earlier recording has been read back. */
  function inTurn(command) {
    const done = lastCommand.then(restore).then(command);
    lastCommand = done.catch(ignore);
    return done;
  }

  return {
    tick,
    restore: () => inTurn(ignore),

    /** Takes `{ clientId, athleteId, sport, zones, session? }`. Rejects if the disk is full. */
    start: (details) =>
      inTurn(async () => {
        if (isUnderWay()) return;
        await finish();
        adopt(await beginJournal(storage, { ...details, startAt: clock.now().toISOString() }));
        publish();
      }),

    pause: async () => hasStatus('recording', 'autoPaused') && setStatus('paused'),
    resume: async () => hasStatus('paused') && setStatus('recording'),

    /** Resolves to the workout's client id. If it rejects, the recording stays for another try. */
    finish: () => inTurn(finish),
    discard: () => inTurn(close),

    async addFixes(fixes) {
      if (!isRestored) await inTurn(ignore);
      if (isUnderWay()) open.recording.addFixes(fixes);
      return tick();
    },

    addBeat(bpm) {
      if (isUnderWay()) open.recording.addBeat(bpm);
      return tick();
    },
  };
}
