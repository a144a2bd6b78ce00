// A server that speaks the OpenAI chat protocol, and answers from the facts that it is sent.
import Fastify from 'fastify';

import { answerFromFacts } from './modelAnswers.js';

const KEPT_REQUESTS = 20;

export async function startModel() {
  const requests = [];
  const script = [];

  const app = Fastify({ forceCloseConnections: true });
  app.post('/v1/chat/completions', async ({ body }, reply) => {
    if (requests.push(body) > KEPT_REQUESTS) requests.shift();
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
      choices: [choice],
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
    close: () => app.close(),
  };
}
