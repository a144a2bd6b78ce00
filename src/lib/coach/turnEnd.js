// Tells from the microphone's levels when the athlete has finished speaking.
import { MAX_SPEECH_S } from '@passada/domain/coach/message';

const SILENCE_DB = -70;
const VOICE_OVER_NOISE_DB = 10;
const VOICED_SAMPLES = 3;
const PAUSE_MS = 1400;
const PATIENCE_MS = 30_000;
const LONGEST_MS = (MAX_SPEECH_S - 2) * 1000;

// Judged against the whole take, since a street is louder than a voice in a quiet room.
function voicedAmong(samples) {
  const levelOf = ({ levelDb = SILENCE_DB }) => Math.max(levelDb, SILENCE_DB);
  const levels = samples.map(levelOf).sort((a, b) => a - b);
  const noise = levels[Math.floor(levels.length / 6)];
  const threshold = noise + Math.max(VOICE_OVER_NOISE_DB, (levels.at(-1) - noise) / 3);
  return samples.filter((sample) => levelOf(sample) > threshold);
}

/** From the `{ levelDb, elapsedMs }` so far: 'spoken', 'silent', or null to keep listening. */
export function turnEnd(samples) {
  const { elapsedMs } = samples.at(-1);
  const voiced = voicedAmong(samples);
  if (voiced.length < VOICED_SAMPLES) return elapsedMs >= PATIENCE_MS ? 'silent' : null;
  const hasPaused = elapsedMs - voiced.at(-1).elapsedMs >= PAUSE_MS;
  return hasPaused || elapsedMs >= LONGEST_MS ? 'spoken' : null;
}
