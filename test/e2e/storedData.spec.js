// What each released format stored, on the server and on the phone, must open whole today.
import { readdirSync, readFileSync } from 'node:fs';

import { expect, test as base } from '@playwright/test';

import { createDriver } from '../support/driver.js';
import { finishRecording } from '../support/recording.js';
import { startWebApp } from '../support/webApp.js';

const STORED = new URL('../fixtures/stored/', import.meta.url);
const RECORDED_FIXES = { 'format-1': 721, 'format-2': 1702 };

// What was never stored: sentences, the drawing of a route, and what the planner foresees or suggests.
const MADE_WHEN_READ = [
  'reason',
  'coordinates',
  'values',
  'outlook',
  'offers',
  'advice',
  'paces',
  'weeklyLimitMin',
];

// Format 1 showed this 55-minute run as its 28-minute recording. It comes back whole, which
// workoutUpgrade.test.js checks, and the sums and the proposal that rest on it follow.
const ONCE_HIDDEN = '39621df4-41bb-48ba-bb13-744953d696cd';

function storedPartOf(replies) {
  const kept = JSON.parse(JSON.stringify(replies), (key, value) =>
    MADE_WHEN_READ.includes(key) ? undefined : value,
  );
  const { [`/v1/workouts/${ONCE_HIDDEN}`]: hidden, ...others } = kept;
  if (!hidden) return kept;
  const { items } = others['/v1/workouts?limit=100'];
  const { weeks, completion } = others['/v1/progress'];
  const [{ kind, weekStart, status }] = others['/v1/plan'].proposals;
  return {
    ...others,
    '/v1/workouts?limit=100': {
      items: items.map((item) => (item.id === ONCE_HIDDEN ? { id: item.id } : item)),
    },
    '/v1/progress': {
      completion,
      weeks: weeks.map((week) => (week.load ? { weekStart: week.weekStart } : week)),
    },
    '/v1/plan': { ...others['/v1/plan'], proposals: [{ kind, weekStart, status }] },
  };
}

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

  test(`the database of ${format} gives back all that it stored`, async ({ server }) => {
    const athlete = await server.signIn(email);
    for (const [address, reply] of Object.entries(storedPartOf(replies))) {
      expect((await athlete.get(address)).body, address).toMatchObject(reply);
    }

    const recorded = Object.values(replies).find(({ sources }) => sources?.includes('phone'));
    const { body: gpx } = await athlete.get(`/v1/workouts/${recorded.id}/gpx`);
    expect(String(gpx).match(/<trkpt/g)).toHaveLength(RECORDED_FIXES[format]);
    const [{ id }] = (await athlete.get('/v1/plan')).body.proposals;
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
    await finishRecording(app);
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
