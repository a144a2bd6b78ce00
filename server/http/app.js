// The Fastify app: shared plugins, then each feature's routes.
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { LogController } from 'fastify';

import { guardRoutes } from './access.js';
import { answerBrokenHttp, answerError, answerErrors } from './errors.js';
import { describeApi } from './openapi.js';
import { boolean, object } from './shapes.js';
import { checkInput } from './validation.js';

// The route's pattern is logged, never its address, which can hold ids and codes.
function logReply(request, reply, done) {
  const { method, routeOptions } = request;
  const ms = Math.round(reply.elapsedTime);
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
  done();
}

// Node hangs up only on the connections that are idle at the moment when it starts to close.
function hangUpWhileDraining(app) {
  let timer;
  app.addHook('preClose', async () => {
    timer = setInterval(() => app.server.closeIdleConnections(), 100);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}

export async function createApp(context) {
  const app = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.trustProxy,
    clientErrorHandler: answerBrokenHttp,
    frameworkErrors: answerError,
    requestTimeout: 300_000,
    // While draining, a request that still arrives is served, not answered in Fastify's own words.
    return503OnClosing: false,
  });

  await app.register(helmet);
  // Any origin may call: access rests on the bearer token, which a browser never adds by itself.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  app.addHook('onResponse', logReply);
  hangUpWhileDraining(app);
  checkInput(app, context);
  answerErrors(app);
  guardRoutes(app, context);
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
