// The Fastify app: shared plugins, then each feature's routes.
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { LogController } from 'fastify';

import { guardRoutes } from './access.js';
import { TIMEOUTS, watchConnections } from './connections.js';
import { answerBrokenHttp, answerError, answerErrors } from './errors.js';
import { limitRoutes } from './limits.js';
import { describeApi } from './openapi.js';
import { boolean, object } from './shapes.js';
import { takeTurns } from './turns.js';
import { checkInput } from './validation.js';

// The route's pattern is logged, never its address, which can hold ids and codes.
function logReply(request, reply, done) {
  const { method, routeOptions } = request;
  const ms = Math.round(reply.elapsedTime);
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
  done();
}

// Replies hold health data, which must not stay in a phone's or a proxy's HTTP cache.
const forbidCaching = (_, response) => response.setHeader('cache-control', 'no-store');

/** `userOfToken(context, token)` finds whose session a bearer token is. */
export async function createApp(context, userOfToken) {
  const app = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.trustProxy,
    clientErrorHandler: answerBrokenHttp,
    frameworkErrors: answerError,
    ...TIMEOUTS,
    // While draining, a request that still arrives is served, not answered in Fastify's own words.
    return503OnClosing: false,
  });

  await app.register(helmet);
  // Any origin may call: access rests on the bearer token, which a browser never adds by itself.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  app.addHook('onResponse', logReply);
  app.server.prependListener('request', forbidCaching);
  watchConnections(app);
  takeTurns(app);
  checkInput(app, context);
  answerErrors(app);
  guardRoutes(app, context, userOfToken);
  limitRoutes(app, context);
  await describeApi(app, context);

  app.get(
    '/healthz',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server is ready',
        response: { 200: object({ ok: boolean }) },
      },
    },
    async () => {
      await context.db.raw('select 1');
      return { ok: true };
    },
  );

  for (const { routes } of context.features) {
    if (routes) await app.register(async (scoped) => routes(scoped, context));
  }
  return app;
}
