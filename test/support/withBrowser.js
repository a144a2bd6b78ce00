// The whole product and a browser, for scripts that run outside Playwright's test runner.
import { chromium } from '@playwright/test';

import { CHROMIUM, PHONE } from './browser.js';
import buildWebApp from './buildWebApp.js';
import { createDriver } from './driver.js';
import { startWebApp } from './webApp.js';

/** Calls `work({ server, newPhone })`, and leaves nothing behind. `options` are the server's. */
export async function withBrowser(options, work) {
  await buildWebApp();
  const [server, browser] = await Promise.all([startWebApp(options), chromium.launch(CHROMIUM)]);
  async function newPhone(differences) {
    const page = await browser.newPage({ ...PHONE, ...differences });
    return { page, app: createDriver(page, server) };
  }
  try {
    await work({ server, newPhone });
  } finally {
    await browser.close();
    await server.close();
  }
}
