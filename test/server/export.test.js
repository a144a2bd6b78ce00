import { unzipSync } from 'fflate';

import { STAND_INS } from '../../dev/servers/index.js';
import { everyTable, rowsMentioning } from '../support/catalogue.js';
import { newFullAccount, PERSONAL } from '../support/fillAccount.js';
import { serverForTests } from '../support/serverForTests.js';
import { importFile } from '../support/workoutFiles.js';

const server = serverForTests({ standIns: STAND_INS });

const WITHHELD_COLUMNS = [
  'identities.sealed_token',
  'link_attempts.state_hash',
  'linked_accounts.sealed_tokens',
  'sessions.token_hash',
  // These have files of their own.
  'workout_copies.samples',
];

async function exportOf(athlete) {
  const { body: zip } = await athlete.get('/v1/me/export');
  const files = Object.entries(unzipSync(Uint8Array.from(zip)));
  const texts = Object.fromEntries(files.map(([name, bytes]) => [name, `${Buffer.from(bytes)}`]));
  return { zip, texts, json: (name) => JSON.parse(texts[`json/${name}.json`]) };
}

describe('the export of a full account', () => {
  let athlete, other, exported;

  beforeAll(async () => {
    [athlete, other] = [await newFullAccount(server), await newFullAccount(server)];
    exported = await exportOf(athlete);
  });

  test('has every row of every table, and withholds only keys', async () => {
    const { db } = server.context;
    const held = await rowsMentioning(db, [athlete.id, athlete.email]);
    const withheld = [];
    for (const { name, columns } of await everyTable(db)) {
      if (!held[name] || name.startsWith('pgboss.')) continue;
      const table = name.replace('public.', '');
      const rows = exported.json(table);
      expect({ table, rows: rows.length }).toEqual({ table, rows: held[name].length });
      const fields = Object.keys(rows[0]).map((field) => field.toLowerCase());
      const missing = columns.filter((column) => !fields.includes(column.replaceAll('_', '')));
      withheld.push(...missing.map((column) => `${table}.${column}`));
    }
    expect(withheld.sort()).toEqual([...WITHHELD_COLUMNS].sort());
  });

  test('has nothing of another athlete', () => {
    const everything = Object.values(exported.texts).join();
    expect([other.id, other.email].filter((trace) => everything.includes(trace))).toEqual([]);
  });

  test('calls a vendor by its name', () => {
    expect(
      Object.values(exported.texts)
        .join()
        .match(/.{20}vendor[ABC]/g),
    ).toBeNull();
    expect(exported.json('linked_accounts')).toMatchObject([{ vendor: 'polar' }]);
    expect(exported.texts['csv/readings.csv']).toContain(',"polar",');
  });

  test('has each sample of a recording', () => {
    const { id } = exported.json('workout_copies').find(({ source }) => source === 'phone');
    const { points, heartRate } = exported.json(`samples/${id}`);
    expect([points.length, heartRate.length]).toEqual([1801, 1801]);
    expect(points[0].lat).toBeCloseTo(PERSONAL.place.lat, 3);
  });

  test('keeps text as text and numbers as numbers in a spreadsheet', () => {
    const csv = exported.texts['csv/workouts.csv'];
    expect(csv).toContain(`,"'${PERSONAL.note.replaceAll('"', '""')}",`);
    expect(csv).toContain(',-180,');
  });

  test('imports into a new account with the same distances', async () => {
    const { workouts } = (await importFile(await server.newAthlete(), exported.zip)).body;
    const { items } = (await athlete.get('/v1/workouts?limit=100')).body;
    const reports = await Promise.all(items.map(({ id }) => athlete.get(`/v1/workouts/${id}`)));
    const routed = reports.map(({ body }) => body).filter(({ route }) => route);
    const figures = ({ sport, date, distanceM, durationS }) => [sport, date, distanceM, durationS];
    expect(routed.length).toBeGreaterThan(1);
    expect(workouts.map(figures)).toEqual(routed.reverse().map(figures));
  });
});

test('a table longer than a page is exported whole', async () => {
  const athlete = await server.newAthlete();
  for (const first of [0, 500, 1000]) {
    const readings = Array.from({ length: 500 }, (_, index) => ({
      externalId: `r${first + index}`,
      origin: 'watch',
      kind: 'restHr',
      at: new Date(Date.UTC(2027, 0, -first - index, 9)).toISOString(),
      value: 52,
    }));
    await athlete.post('/v1/sync', { readings });
  }
  const { json, texts } = await exportOf(athlete);
  expect(new Set(json('readings').map(({ externalId }) => externalId)).size).toBe(1500);
  expect(texts['csv/readings.csv'].trim().split('\r\n')).toHaveLength(1501);
});
