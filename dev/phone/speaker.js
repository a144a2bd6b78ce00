// Speaks where the browser has voices, and lists all that was said in `passadaSpoken` for tests.
import { speaker as voices } from '../../src/services/speaker';

const SILENT_SPEECH_MS = 1500;

globalThis.passadaSpoken = [];

// Browsers load their voices on the first request.
const hasVoices = () => speechSynthesis.getVoices().length > 0;
hasVoices();

export const speaker = {
  say(text, language) {
    globalThis.passadaSpoken.push(text);
    if (hasVoices()) return voices.say(text, language);
    console.info(`Passada says: ${text}`);
    return new Promise((resolve) => setTimeout(resolve, SILENT_SPEECH_MS));
  },
  stop: voices.stop,
};
