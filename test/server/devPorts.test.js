import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { metroCommand } from '../../dev/stack/expo.js';
import { freePort } from '../../dev/stack/ports.js';
import { until } from '../support/until.js';

const TWO_STARTS_MS = 240_000;

/** The part of the dev app that knows the addresses, as Metro serves it. */
async function servedWith(apiUrl) {
  const port = await freePort();
  const panel = { config: { apiUrl } };
  const metro = spawn(
    ...metroCommand(['--port', String(port), '--localhost'], panel, { stdio: 'ignore' }),
  );
  const exited = once(metro, 'exit');
  try {
    const address = `http://localhost:${port}/dev/phone/panel.bundle?platform=web&dev=true`;
    await until(() => fetch(address).catch(() => null));
    return await (await fetch(address)).text();
  } finally {
    metro.kill();
    await exited;
  }
}

test(
  'on a second start, the dev app calls the new ports whatever Metro has cached',
  async () => {
    const [first, second] = ['http://127.0.0.1:11001', 'http://127.0.0.1:11002'];
    const addressesIn = (bundle) => [first, second].filter((address) => bundle.includes(address));
    expect(addressesIn(await servedWith(first))).toEqual([first]);
    expect(addressesIn(await servedWith(second))).toEqual([second]);
  },
  TWO_STARTS_MS,
);
