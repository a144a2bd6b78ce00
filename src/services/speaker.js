// Speaks text aloud with the phone's own voices.
import { LANGUAGE_TAGS } from '@passada/domain/text';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { audioSession } from './audioSession';

const PATIENCE_MS = { toStart: 10_000, perCharacter: 150 };

// Android can't read the region in "pt-BR", so it is given the language and a voice of the region.
async function voiceFor(language) {
  const tag = LANGUAGE_TAGS[language];
  if (Platform.OS !== 'android') return { language: tag };
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const voice = voices.find((one) => one.language === tag && !one.identifier.endsWith('network'));
  return { language, voice: voice?.identifier };
}

let stops = 0;

const utter = (text, language, stopsAtCall) =>
  new Promise((resolve) => {
    // A speech engine that has failed reports nothing at all.
    const timer = setTimeout(resolve, PATIENCE_MS.toStart + text.length * PATIENCE_MS.perCharacter);
    const end = () => resolve(clearTimeout(timer));
    voiceFor(language).then((voice) => {
      if (stops !== stopsAtCall) return end();
      const options = { ...voice, onDone: end, onStopped: end, onError: end };
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), options);
    });
  });

export const speaker = {
  /** Resolves when the text has been said, was stopped, or could not be said. Calls queue. */
  say(text, language) {
    const stopsAtCall = stops;
    return audioSession.whileAudible(() => utter(text, language, stopsAtCall));
  },

  stop() {
    stops += 1;
    return Speech.stop();
  },
};
