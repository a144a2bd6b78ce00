// Serves the dev panel: the mail inbox, sample athletes, the clock and the hardware switches.
import { fileURLToPath } from 'node:url';

import cors from '@fastify/cors';
import serveFiles from '@fastify/static';
import Fastify from 'fastify';

import { SAMPLES } from '../samples/index.js';
import { liveUntil } from '../samples/life.js';
import { startStack } from '../stack/index.js';
import { freePort } from '../stack/ports.js';
import { DEFAULT_SWITCHES, SWITCHES } from '../switches.js';

const PAGE = fileURLToPath(new URL('page', import.meta.url));

export async function startPanel(
  stack,
  { host = '127.0.0.1', publicHost = host, port, appUrl } = {},
) {
  const panelPort = await freePort(port);
  const url = `http://${publicHost}:${panelPort}`;
  const switches = { ...DEFAULT_SWITCHES };
  const state = () => ({
    url,
    config: stack.appConfig,
    switches,
    now: stack.clock.now().getTime(),
    realNow: Date.now(),
  });

  const app = Fastify({ forceCloseConnections: true });
  await app.register(serveFiles, { root: PAGE });
  await app.register(async (forTheApp) => {
    await forTheApp.register(cors);
    forTheApp.get('/state', async () => state());
  });

  app.get('/overview', async () => ({
    ...state(),
    appUrl,
    inbox: stack.mail.inbox.slice(0, 8),
    samples: SAMPLES.map(({ email, description }) => ({ email, description })),
    switchList: SWITCHES,
  }));
  app.post('/clock', async ({ body }) => {
    if (body.to > stack.clock.now()) await stack.travelTo(body.to);
    return state();
  });
  app.post('/switches', async ({ body }) => Object.assign(switches, body));
  app.post('/samples', async ({ body }) => {
    // Their past is lived on a second server, so that this one's clock stays where it is.
    const past = await startStack({ databaseUrl: stack.context.settings.databaseUrl });
    const sample = SAMPLES.find(({ email }) => email === body.email);
    await liveUntil(past, sample, stack.clock.now()).finally(past.close);
    return state();
  });

  await app.listen({ host, port: panelPort });
  return { url, state, switches, close: () => app.close() };
}
