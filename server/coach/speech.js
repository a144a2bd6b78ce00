// Turns a clip of speech into text.
import { toFile } from 'openai';

import { Refusal } from '../core/refusal.js';
import { clientFor } from './client.js';

/** The audio is only ever in memory, and goes when this returns. */
export async function transcribe({ settings: { speech }, log, athlete }, { audio, format }) {
  if (!speech) throw new Refusal(503, 'voiceUnavailable');
  try {
    const file = await toFile(audio, `speech.${format}`, { type: `audio/${format}` });
    const { text } = await clientFor(speech).audio.transcriptions.create(
      { file, model: speech.name, language: athlete.language },
      { signal: AbortSignal.timeout(speech.timeoutMs) },
    );
    return text.trim();
  } catch (err) {
    log.warn({ err }, 'transcription failed');
    throw new Refusal(503, 'speechFailed');
  }
}
