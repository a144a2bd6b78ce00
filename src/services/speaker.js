// Speaks text aloud with the phone's own voices.
import { LANGUAGE_TAGS } from '@passada/domain/text';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { audioSession } from './audioSession';

const PATIENCE_MS = { toStart: 10_000, perCharacter: 150 };

// Android can't read the region in "pt-BR", so it is given the language and a voice of the region.
// After a swipe away its engine is gone for good: this rejects, and speech would never report.
async function voiceFor(language) {
  const tag = LANGUAGE_TAGS[language];
  if (Platform.OS !== 'android') return { language: tag };
  const voices = await Speech.getAvailableVoicesAsync();
  const voice = voices.find((one) => one.language === tag && !one.identifier.endsWith('network'));
  return { language, voice: voice?.identifier };
}

const unfinished = new Set();

export const speaker = {
  /** Resolves when the text has been said, was stopped, or could not be said. Calls queue. */
  say(text, language) {
    let end;
    const ended = new Promise((resolve) => (end = resolve));
    unfinished.add(end);
    // For a screen that waits on an engine which hangs. A locked phone has to call `stop`.
    const timer = setTimeout(end, PATIENCE_MS.toStart + text.length * PATIENCE_MS.perCharacter);

    function utter(voice) {
      if (!unfinished.has(end)) return;
      const options = { ...voice, onDone: end, onStopped: end, onError: end };
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), options);
    }

    return audioSession.whileAudible(async () => {
      voiceFor(language).then(utter).catch(end);
      await ended;
      clearTimeout(timer);
      unfinished.delete(end);
    });
  },

  /** Ends every call at once, whether or not the engine answers. */
  stop() {
    unfinished.forEach((end) => end());
    unfinished.clear();
    return Speech.stop();
  },
};
