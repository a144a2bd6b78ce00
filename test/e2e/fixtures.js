// Gives each worker its own `server`, and each test an `app` to drive.
import { test as base, expect } from '@playwright/test';

import { createDriver } from '../support/driver.js';
import { startWebApp } from '../support/webApp.js';

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startWebApp();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async app({ page, server }, provide) {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await provide(createDriver(page, server));
    expect(crashes).toEqual([]);
  },
});

export { expect };
