// Asks the language model, and copes with the ways in which its servers differ.
import { Refusal } from '../core/refusal.js';
import { clientFor } from './client.js';

const MAX_REPLY_TOKENS = 300;
const WITHOUT_TOOLS = { tools: undefined, reasoning_effort: undefined };

// Some servers open the thought in their own template, so only its closing tag arrives.
const THINKING = /^[^]*<\/think>|<think>[^]*$/gi;

/** The settings of models that were seen to think, which the limit on a reply would cut short. */
const thinkers = new WeakSet();

const hasThought = (message) =>
  Boolean(message.reasoning ?? message.reasoning_content) || /<\/?think>/i.test(message.content);

function answerOf({ content, tool_calls: calls }) {
  if (!content?.trim() && !calls?.length) throw new Error('The model said nothing.');
  if (content?.includes('\0')) throw new Error('The model’s answer is not text.');
  return {
    text: (content ?? '').replace(THINKING, '').trim(),
    calls: (calls ?? []).filter((call) => call.function),
  };
}

/** What to change in a request that the server refused, or null when nothing would help. */
function remedyFor(error, options) {
  if (!options.tools) return null;
  if (/reasoning_effort/.test(error.message) && !options.reasoning_effort) {
    return { reasoning_effort: 'none' };
  }
  const mayBeTools =
    [400, 422, 501].includes(error.status) ||
    (error.status && /tool|function/i.test(error.message));
  return mayBeTools ? WITHOUT_TOOLS : null;
}

/** A model for one reply. All its requests share one deadline. */
export function openModel({ settings: { model }, log }, tools) {
  const client = clientFor(model);
  const signal = AbortSignal.timeout(model.timeoutMs);
  const options = {
    model: model.name,
    tools,
    temperature: model.temperature,
    max_completion_tokens: thinkers.has(model) ? undefined : MAX_REPLY_TOKENS,
  };

  async function request(body) {
    try {
      return await client.chat.completions.create({ ...options, ...body }, { signal });
    } catch (err) {
      const remedy = remedyFor(err, options);
      if (remedy === null) throw err;
      log.warn({ err }, 'the model refused a request with tools');
      Object.assign(options, remedy);
      return request(body);
    }
  }

  // What was cut short is never shown: it may be half a sentence, or all private reasoning.
  async function wholeAnswer(body) {
    const { choices, usage } = await request(body);
    const { message, finish_reason: ending } = choices[0];
    if (hasThought(message) || usage?.completion_tokens_details?.reasoning_tokens)
      thinkers.add(model);
    if (!['length', 'content_filter'].includes(ending)) return answerOf(message);
    if (!options.max_completion_tokens) return { text: '', calls: [] };
    options.max_completion_tokens = undefined;
    return wholeAnswer(body);
  }

  return {
    hasTools: () => Boolean(options.tools),
    /** Resolves to the model's `text` and its tool `calls`. */
    complete: (messages, { mayCall = true } = {}) =>
      wholeAnswer({ messages, ...(!mayCall && WITHOUT_TOOLS) }).catch((err) => {
        log.warn({ err }, 'the model failed');
        throw new Refusal(503, signal.aborted ? 'coachSlow' : 'coachUnreachable');
      }),
  };
}
