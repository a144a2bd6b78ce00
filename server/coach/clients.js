// Calls the model and speech servers, which both speak the OpenAI protocol.
import OpenAI, { toFile } from 'openai';

import { Refusal } from '../core/refusal.js';

const MAX_REPLY_TOKENS = 800;

const clientFor = ({ url, key }) =>
  new OpenAI({
    baseURL: url,
    // The client insists on a key, and a local server needs none.
    apiKey: key ?? 'none',
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });

const mayBeRefusingTools = (error) =>
  [400, 422, 501].includes(error.status) ||
  /tool|function/i.test(error.error?.message ?? error.error);

/** Gives `complete(messages, tools)` for one reply. All its calls share one deadline. */
export function openModel({ settings: { model }, log }) {
  const client = clientFor(model);
  const signal = AbortSignal.timeout(model.timeoutMs);
  let takesTools = true;

  return async function complete(messages, offered) {
    const tools = takesTools ? offered : undefined;
    try {
      const { choices } = await client.chat.completions.create(
        { model: model.name, messages, tools, temperature: 0.2, max_tokens: MAX_REPLY_TOKENS },
        { signal },
      );
      const { content, tool_calls: calls } = choices[0].message;
      const answer = {
        text: (content ?? '').trim(),
        calls: (calls ?? []).filter((call) => call.function),
      };
      if (!answer.text && !answer.calls.length) throw new Error('The model said nothing.');
      if (answer.text.includes('\0')) throw new Error('The model’s answer is not text.');
      return answer;
    } catch (err) {
      if (tools && mayBeRefusingTools(err)) {
        takesTools = false;
        return complete(messages);
      }
      log.warn({ err }, 'the model failed');
      throw new Refusal(503, signal.aborted ? 'coachSlow' : 'coachUnreachable');
    }
  };
}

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
