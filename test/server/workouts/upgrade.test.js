// Workouts that release 1.0.0 hid or doubled come right when the server starts, with their edits.
import { readFileSync } from 'node:fs';

import { catchUp } from '@passada/server/workouts/catchUp';

import { serverForTests } from '../../support/serverForTests.js';

const fixture = (name) => readFileSync(new URL(`../../fixtures/${name}`, import.meta.url), 'utf8');
const server = serverForTests({
  dump: fixture('stored/format-1/database.sql') + fixture('wronglyMerged.sql'),
});

let athlete;
beforeAll(async () => {
  athlete = await server.signIn('merged@example.com');
});

const entries = async () => (await athlete.get('/v1/workouts')).body.items;
const entriesOn = async (date) =>
  (await entries())
    .filter((entry) => entry.date === date)
    .sort((a, b) => b.durationS - a.durationS);

test.each([
  [
    'a ride behind a dead watch',
    '2026-12-01',
    [{ durationS: 7200, note: 'Windy', effort: 6, zoneSeconds: expect.any(Array) }],
  ],
  [
    'a run behind a false start',
    '2026-12-02',
    [{ durationS: 1500, sport: 'run', note: 'Where is my run?' }, { durationS: 12 }],
  ],
  [
    'a typed run inside a typed ride',
    '2026-12-03',
    [
      { sport: 'cycle', avgHr: null },
      { sport: 'run', avgHr: 155, effort: 7 },
    ],
  ],
  ['a run that counted twice', '2026-12-05', [{ sport: 'run', avgHr: 141, note: 'Long run' }]],
])('%s', async (_, date, expected) => {
  expect(await entriesOn(date)).toMatchObject(expected);
});

test('starting again changes nothing', async () => {
  const before = await entries();
  await catchUp(server.context);
  expect(await entries()).toEqual(before);
});

test('a trim stays, and can still be undone', async () => {
  const [trimmed] = await entriesOn('2026-12-04');
  expect(trimmed).toMatchObject({ durationS: 1500, distanceM: 4388 });
  const { body } = await athlete.patch(`/v1/workouts/${trimmed.id}`, { keptS: null });
  expect(body.durationS).toBe(3300);
});
