// Plays the real tones once the page has been touched. Until then a browser refuses all sound.
import { cuePlayer as tones } from '../../src/services/cuePlayer';

export const cuePlayer = {
  play: async (tone, speak) =>
    navigator.userActivation.hasBeenActive ? tones.play(tone, speak) : speak(),
};
