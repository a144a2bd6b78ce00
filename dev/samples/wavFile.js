// Wraps 16-bit mono samples as a WAV file.

const MONO_PCM = 0x1_0001;
const SIXTEEN_BITS = 0x10_0002;

const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);

export function wavFile(values, rate) {
  const samples = Buffer.from(Int16Array.from(values).buffer);
  return Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + samples.length),
    Buffer.from('WAVEfmt '),
    words(16, MONO_PCM, rate, 2 * rate, SIXTEEN_BITS),
    Buffer.from('data'),
    words(samples.length),
    samples,
  ]);
}
