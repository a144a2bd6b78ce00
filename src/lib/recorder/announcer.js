// Gives a recording's cues as a buzz, a tone and words, never two at once.
import { speakable } from '@passada/domain/coach/speakable';

import { haptics } from '../../services/haptics';
import { useRecorderSettings } from '../../stores/recorder';
import { oneAtATime } from '../oneAtATime';
import { currentText } from '../text';
import { createCues } from './cues';

// A cue that a phone call cut short never reports its end.
const LONGEST_CUE_MS = 20_000;

// A topic with no setting, such as a warning, is always given.
const isWanted = ({ topic }) => useRecorderSettings.getState()[`${topic}Cues`] ?? true;

/** Give the result each state of the recorder, null included. Those calls stand in for a timer. */
export function createAnnouncer({ clock, cuePlayer, speaker }) {
  // While one cue plays, only the newest of each topic waits.
  const waiting = new Map();
  let followed = null;
  let playing = null;

  const playWaiting = oneAtATime(async () => {
    const cues = [...waiting.values()];
    waiting.clear();
    if (!cues.length) return;
    const { t, language } = currentText();
    const words = speakable(cues.map((cue) => cue.text).join(' '), t);
    haptics.success();
    playing = { since: clock.now(), control: new AbortController() };
    const speak = () => speaker.say(words, language);
    await cuePlayer
      .play(cues[0].tone, speak, playing.control.signal)
      .finally(() => (playing = null));
  });

  function cutShort() {
    playing.control.abort();
    speaker.stop();
  }

  return (live) => {
    if (playing && (live === null || clock.now() - playing.since > LONGEST_CUE_MS)) cutShort();
    if (live === null) return waiting.clear();
    if (followed?.clientId !== live.clientId) {
      followed = { clientId: live.clientId, cuesFor: createCues(live) };
    }
    for (const cue of followed.cuesFor(live, currentText()).filter(isWanted)) {
      waiting.set(cue.topic, cue);
      // A cue that can't be played, as during a call, must not disturb the recording.
      playWaiting().catch(() => {});
    }
  };
}
