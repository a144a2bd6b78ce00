// A server that speaks the OpenAI chat protocol, and answers from the facts that it is sent.
import Fastify from 'fastify';

import { answerFromFacts } from './modelAnswers.js';

const KEPT_REQUESTS = 20;
const THOUGHT = 'The athlete seems to want praise. I had better not say so.';
const THOUGHT_TOKENS = 1500;

const isCutShort = (body) =>
  (body.max_completion_tokens ?? body.max_tokens ?? Infinity) < THOUGHT_TOKENS;

/** How real servers differ: what each `refuses`, and the `choice` that it makes of a message. */
const MANNERS = {
  plain: {},
  refusesOldParameters: {
    refuses: (body) =>
      ['max_tokens', 'temperature']
        .filter((name) => name in body)
        .map((name) => `Unsupported parameter: '${name}' is not supported with this model.`)[0],
  },
  needsReasoningEffort: {
    refuses: (body) =>
      body.tools &&
      body.reasoning_effort !== 'none' &&
      "To use function tools, set reasoning_effort to 'none'.",
  },
  refusesTools: { refuses: (body) => body.tools && 'This model does not support tools' },
  thinksApart: {
    choice: (message, body) =>
      isCutShort(body)
        ? { message: { content: '', reasoning: THOUGHT }, finish_reason: 'length' }
        : { message: { ...message, reasoning: THOUGHT } },
  },
  thinksAloud: {
    choice: (message, body) =>
      isCutShort(body)
        ? { message: { content: THOUGHT }, finish_reason: 'length' }
        : { message: { ...message, content: `${THOUGHT}\n</think>\n\n${message.content ?? ''}` } },
  },
  stopsShort: {
    choice: () => ({
      message: { content: 'If your knee hurts tomorrow you should' },
      finish_reason: 'length',
    }),
  },
};

export async function startModel() {
  const requests = [];
  const script = [];
  let manner = MANNERS.plain;

  const app = Fastify({ forceCloseConnections: true });
  app.post('/v1/chat/completions', async ({ body }, reply) => {
    if (requests.push(body) > KEPT_REQUESTS) requests.shift();
    const refusal = manner.refuses?.(body);
    if (refusal)
      return reply.code(400).send({ error: { message: refusal, type: 'invalid_request_error' } });

    const step = script.shift() ?? answerFromFacts;
    const answer = typeof step === 'function' ? await step(body, reply) : step;
    if (reply.sent) return reply;
    const message = {
      role: 'assistant',
      content: null,
      ...(typeof answer === 'string' ? { content: answer } : answer),
    };
    const choice = { index: 0, message, finish_reason: message.tool_calls ? 'tool_calls' : 'stop' };
    return {
      id: 'chatcmpl-local',
      object: 'chat.completion',
      model: body.model,
      choices: [{ ...choice, ...manner.choice?.(message, body) }],
    };
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    env: { MODEL_URL: `${url}/v1` },
    requests,
    /** For tests: the next answers, each a text, a message or `(body, reply) => either`. */
    willAnswer(...steps) {
      script.splice(0, Infinity, ...steps);
      requests.length = 0;
    },
    /** For tests: behaves from now on in the one of `MANNERS` that has this name. */
    behave(name) {
      manner = MANNERS[name];
    },
    close: () => app.close(),
  };
}
