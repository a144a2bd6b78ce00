// What each released format stored, on the server and on the phone, must open whole today.
import { readdirSync, readFileSync } from 'node:fs';

import { expect, test as base } from '@playwright/test';

import { createDriver } from '../support/driver.js';
import { startWebApp } from '../support/webApp.js';

const STORED = new URL('../fixtures/stored/', import.meta.url);

for (const format of readdirSync(STORED).filter((name) => name.startsWith('format-'))) {
  const read = (name) => readFileSync(new URL(`${format}/${name}`, STORED), 'utf8');
  const replies = JSON.parse(read('replies.json'));
  const { email } = replies['/v1/me'];

  const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async server({}, provide) {
      const server = await startWebApp({ dump: read('database.sql') });
      await provide(server);
      await server.close();
    },
  });

  test(`the database of ${format} gives every reply that it gave`, async ({ server }) => {
    const athlete = await server.signIn(email);
    for (const [address, reply] of Object.entries(replies)) {
      expect((await athlete.get(address)).body, address).toMatchObject(reply);
    }

    const recorded = Object.values(replies).find(({ source }) => source === 'phone');
    const { body: gpx } = await athlete.get(`/v1/workouts/${recorded.id}/gpx`);
    expect(String(gpx).match(/<trkpt/g)).toHaveLength(1702);
    const [{ id }] = replies['/v1/plan'].proposals;
    expect((await athlete.post(`/v1/proposals/${id}/approve`)).status).toBe(200);
  });

  test(`the phone storage of ${format} loses no workout or setting`, async ({ page, server }) => {
    const app = createDriver(page, server);
    server.clock.set('2027-01-04T12:20:00Z');
    await page.addInitScript(
      (saved) => Object.assign(localStorage, saved),
      JSON.parse(read('phone.json')),
    );
    await page.route(/\/v1\//, (route) => route.abort());
    await app.open();

    await expect(app.text('Your recording is safe')).toBeVisible();
    await expect(app.text('Strap connected')).toBeVisible();
    await app.openTab('This Week');
    await expect(app.role('listitem')).toHaveCount(7);

    await page.unrouteAll();
    await app.openTab('Record');
    await app.tap('Finish');
    await app.tap('Back');
    await app.openTab('Record');
    await expect(app.role('switch', /^Auto-pause/)).toBeChecked();
    await app.tap('Devices');
    await expect(app.button('Sync now').first()).toBeVisible();

    const athlete = await server.signIn(email);
    const minutesToday = async () =>
      (await athlete.get('/v1/workouts')).body.items
        .filter(({ source, date }) => source === 'phone' && date === '2027-01-04')
        .map(({ durationS }) => Math.floor(durationS / 60));
    await expect.poll(minutesToday).toEqual([5, 10]);
  });
}
