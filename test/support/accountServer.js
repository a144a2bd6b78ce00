// A small stand-in for the account routes, for answers that the real server doesn't give at will.
import cors from '@fastify/cors';
import Fastify from 'fastify';

/** Each request takes the next of `answers`: 'hang', 'drop' or `{ status, body }`. */
export async function startAccountServer(answers) {
  const requests = [];
  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors);

  app.post('/v1/auth/:step', (request, reply) => {
    const answer = answers[Math.min(requests.length, answers.length - 1)];
    requests.push(request.params.step);
    if (answer === 'drop') request.socket.destroy();
    else if (answer !== 'hang') reply.code(answer.status).send(answer.body);
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, requests, close: () => app.close() };
}
