// A sound file for Chromium's fake microphone: two seconds of vowel-like sound, then silence.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { wavFile } from '../../dev/samples/wavFile.js';

const RATE = 16_000;
const LENGTH_S = 40;

function voiceAt(seconds) {
  if (seconds < 0.5 || seconds > 2.5) return 0;
  const phase = 2 * Math.PI * (140 * seconds + 6 * Math.sin(5 * seconds));
  const harmonics = [1, 2, 3, 5, 8].reduce((total, one) => total + Math.sin(one * phase) / one, 0);
  return 9000 * harmonics * (0.7 + 0.3 * Math.sin(25 * seconds));
}

export function writeVoiceFile(file) {
  const samples = Int16Array.from({ length: RATE * LENGTH_S }, (_, at) => voiceAt(at / RATE));
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, wavFile(samples, RATE));
}
