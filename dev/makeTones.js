// `node dev/makeTones.js` synthesises the workout cues' tones into assets/tones.
import { writeFileSync } from 'node:fs';

import { wavFile } from './samples/wavFile.js';

const RATE = 16_000;
const NOTE_S = 0.16;
// On Android no cue can last, or keep the music low, for longer than the silence under it.
const SILENCE = { seconds: 15, rate: 8000 };
const [C5, E5, G5, A5, C6, REST] = [523.25, 659.26, 783.99, 880, 1046.5, 0];

const TONES = {
  up: [E5, A5],
  down: [A5, E5],
  mark: [G5],
  done: [C5, E5, G5, C6],
  alert: [C6, REST, C6],
};

/** A quick rise and a long fall, so that no note clicks. */
const note = (hertz) =>
  Array.from({ length: RATE * NOTE_S }, (_, index) => {
    const share = index / (RATE * NOTE_S);
    const loudness = Math.min(share * 20, 1) * (1 - share);
    return 26_000 * loudness * Math.sin((2 * Math.PI * hertz * index) / RATE);
  });

const write = (name, samples, rate) =>
  writeFileSync(new URL(`../assets/tones/${name}.wav`, import.meta.url), wavFile(samples, rate));

for (const [name, notes] of Object.entries(TONES)) write(name, notes.flatMap(note), RATE);
write('silence', Array(SILENCE.seconds * SILENCE.rate).fill(0), SILENCE.rate);
