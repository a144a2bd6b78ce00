// The whole product for a browser: the server with every stand-in, the dev panel and the web build.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import serveFiles from '@fastify/static';
import Fastify from 'fastify';

import { startPanel } from '../../dev/panel/server.js';
import { STAND_INS } from '../../dev/servers/index.js';
import { WEB_BUILD } from './buildWebApp.js';
import { startTestServer } from './server.js';

export async function startWebApp(options) {
  const server = await startTestServer({ standIns: STAND_INS, ...options });
  const panel = await startPanel(server);
  const page = await readFile(path.join(WEB_BUILD, 'index.html'), 'utf8');

  const sendPage = (_, reply) => {
    const state = `<script>globalThis.passadaPanel = ${JSON.stringify(panel.state())}</script>`;
    return reply
      .code(200)
      .type('text/html')
      .send(page.replace('</head>', `${state}</head>`));
  };
  const site = Fastify({ forceCloseConnections: true });
  await site.register(serveFiles, { root: WEB_BUILD, index: false, wildcard: false });
  site.setNotFoundHandler(sendPage);
  const appUrl = await site.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...server,
    panel,
    appUrl,
    close: () => Promise.all([site.close(), panel.close(), server.close()]),
  };
}
