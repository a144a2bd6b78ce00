// `npm run dev`: the API with its stand-ins, the dev panel, and the app through Expo.
// With `--phone` they listen on the local network, for a phone's development build.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { startPanel } from './panel/server.js';
import { STAND_INS } from './servers/index.js';
import { metroCommand } from './stack/expo.js';
import { startStack } from './stack/index.js';
import { freePort } from './stack/ports.js';
import { ensureDatabase } from './stack/postgres.js';

function networkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const outer = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!outer) throw new Error('This computer is on no network that a phone could join.');
  return outer.address;
}

/** A real model or speech server, when its settings are given, replaces its stand-in. */
const realServices = () =>
  Object.fromEntries(Object.entries(process.env).filter(([name]) => /^(MODEL|SPEECH)_/.test(name)));

async function untilAnswering(url) {
  while (!(await fetch(url).catch(() => null))) await sleep(500);
}

async function run() {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const hosts = phone ? { host: '0.0.0.0', publicHost: networkAddress() } : {};
  const databaseUrl = process.env.DATABASE_URL ?? (await ensureDatabase('passada_dev')).url;
  const appPort = await freePort(8081);
  const appUrl = `http://localhost:${appPort}`;

  const stack = await startStack({
    databaseUrl,
    standIns: STAND_INS,
    env: realServices(),
    port: 3000,
    ...hosts,
  });
  await stack.scheduleSweep();
  const panel = await startPanel(stack, { port: 3001, appUrl, ...hosts });

  const reach = phone ? ['--lan', '--dev-client', '--scheme', 'passada'] : ['--localhost'];
  const expo = spawn(
    ...metroCommand(
      ['--port', String(appPort), ...reach],
      { url: panel.url, config: stack.appConfig },
      { stdio: ['ignore', 'inherit', 'inherit'] },
    ),
  );
  expo.on('exit', async (code) => {
    await Promise.all([panel.close(), stack.close()]);
    process.exit(code ?? 0);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());

  await untilAnswering(`${appUrl}/status`);
  console.log(`
  Passada is running.

    Open the app   ${appUrl}
    Dev panel      ${panel.url}   (sign-in codes, sample athletes, the clock)
    API            ${stack.apiUrl}/v1/openapi.json
`);
}

await run().catch((error) => {
  console.error(`Passada could not start. ${error.message || error.code}`);
  process.exit(1);
});
