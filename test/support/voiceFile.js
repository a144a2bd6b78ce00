// A sound file for Chromium's fake microphone: two seconds of vowel-like sound, then silence.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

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
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const MONO_PCM = 0x1_0001;
  const SIXTEEN_BITS = 0x10_0002;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(
    file,
    Buffer.concat([
      Buffer.from('RIFF'),
      words(36 + samples.byteLength),
      Buffer.from('WAVEfmt '),
      words(16, MONO_PCM, RATE, 2 * RATE, SIXTEEN_BITS),
      Buffer.from('data'),
      words(samples.byteLength),
      Buffer.from(samples.buffer),
    ]),
  );
}
