// Gives a recording's cues as a buzz, a tone and words, never two at once.
import { speakable } from '@passada/domain/coach/speakable';

import { haptics } from '../../services/haptics';
import { useRecorderSettings } from '../../stores/recorder';
import { oneAtATime } from '../oneAtATime';
import { currentText } from '../text';
import { createCues } from './cues';

// Warnings have no setting, and are always given.
const isWanted = ({ topic }) => useRecorderSettings.getState()[`${topic}Cues`] ?? true;

/** Give the result each state of the recorder, null included. */
export function createAnnouncer({ cuePlayer, speaker }) {
  // While one cue plays, only the newest of each topic waits.
  const waiting = new Map();
  let cuesFor = null;

  const playWaiting = oneAtATime(async () => {
    const cues = [...waiting.values()];
    waiting.clear();
    if (!cues.length) return;
    const { t, language } = currentText();
    const words = speakable(cues.map((cue) => cue.text).join(' '), t);
    haptics.success();
    await cuePlayer.play(cues[0].tone, () => speaker.say(words, language));
  });

  return (live) => {
    cuesFor = live && (cuesFor ?? createCues(live));
    if (!live) return waiting.clear();
    for (const cue of cuesFor(live, currentText()).filter(isWanted)) {
      waiting.set(cue.topic, cue);
      // A cue that can't be played, as during a call, must not disturb the recording.
      playWaiting().catch(() => {});
    }
  };
}
