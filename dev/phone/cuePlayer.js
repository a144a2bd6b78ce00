// Plays a cue's tone if the browser will: it refuses before the first tap, and offline has no file.
import { TONE_FILES } from '../../src/constants/tones';

export const cuePlayer = {
  play(tone, speak) {
    new Audio(TONE_FILES[tone]).play().catch(() => {});
    return speak();
  },
};
