// ZIPs, up to a whole account export, and following their import.
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { fitFile, outingAt } from '../../dev/samples/fitFile.js';
import { serverForTests } from '../support/serverForTests.js';
import { until } from '../support/until.js';
import { gpxFile, importFile, tcxFile, zipOf } from '../support/workoutFiles.js';

const server = serverForTests();

const runOn = (daysAgo, second = 0) =>
  outingAt(new Date(Date.UTC(2027, 0, 3 - daysAgo, 10, 0, second)).toISOString(), {
    durationS: 120,
  });
const named = (count, name, content) =>
  Object.fromEntries(Array.from({ length: count }, (_, n) => [name.replace('#', n), content(n)]));
const runs = (count, firstDay = 0) =>
  named(count, 'run-#.fit', (n) => fitFile([runOn(firstDay + n)]));
const nested = async (levels, options) =>
  zipOf(levels === 1 ? runs(1) : { 'inner.zip': await nested(levels - 1, options) }, options);
const zeros = (megabytes) => Buffer.alloc(megabytes * 2 ** 20);
const route = gpxFile({ ...runOn(0), at: () => null });

test('a ZIP gives a result for each workout file, and passes over the rest', async () => {
  const archive = await zipOf({
    'export/a.FIT': fitFile([runOn(1)]),
    'export/b.tcx.gz': gzipSync(tcxFile(runOn(2))),
    'export/plan.gpx': route,
    'export/cut.zip': (await nested(1)).subarray(0, 300),
    'export/photo.jpg': 'a picture',
    '__MACOSX/export/._a.FIT': 'a twin',
  });
  const { body } = await importFile(await server.newAthlete(), archive);
  expect(body.workouts).toHaveLength(2);
  expect(body.files).toMatchObject([
    { name: 'export/a.FIT', isNew: true, error: null },
    { name: 'export/b.tcx.gz', isNew: true, error: null },
    { name: 'export/plan.gpx', error: { message: expect.stringContaining('no recorded times') } },
    { name: 'export/cut.zip', error: { code: 'fileDamaged' } },
  ]);
});

test('Garmin’s account export gives its workouts, and no word about its other files', async () => {
  const monitoring = fitFile([], { type: 'monitoring' });
  const archive = await zipOf({
    'DI_CONNECT/Uploaded/Part1.zip': await zipOf({
      ...named(2000, 'day-#.fit', () => monitoring),
      ...runs(30),
    }),
    'DI_CONNECT/Uploaded/Part2.zip': await zipOf(runs(15, 30), { compress: false }),
    'DI_CONNECT/Fitness/Backup.zip': await zipOf({
      'course.fit': fitFile([runOn(0)], { type: 'course' }),
    }),
    'DI_CONNECT/User/profile.json': '{}',
  });
  const { body } = await importFile(await server.newAthlete(), archive);
  expect(body.workouts).toHaveLength(45);
  expect(body.files).toMatchObject(Array(45).fill({ isNew: true, error: null }));
});

test('a ZIP may be three levels deep, and larger than any one file', async () => {
  const archive = await zipOf(
    { 'film.mov': zeros(51), 'a.zip': await nested(2) },
    { compress: false },
  );
  expect((await importFile(await server.newAthlete(), archive)).body.workouts).toHaveLength(1);
});

test('the same file again and a second watch’s copy are not new', async () => {
  const files = { ...runs(3), 'again.fit': fitFile([runOn(0)]), 'watch.gpx': gpxFile(runOn(1, 9)) };
  const wanted = [true, true, true, false, false].map((isNew) => ({ isNew }));
  expect(
    (await importFile(await server.newAthlete(), await zipOf(files))).body.files,
  ).toMatchObject(wanted);

  const athlete = await server.newAthlete();
  const oneByOne = [];
  for (const file of Object.values(files))
    oneByOne.push(...(await importFile(athlete, file)).body.files);
  expect(oneByOne).toMatchObject(wanted);
});

async function withDirectory(files, patch) {
  const zip = await zipOf(files);
  patch(zip.subarray(zip.lastIndexOf('PK\x01\x02')));
  return zip;
}

test.each([
  ['archiveTooDeep', () => nested(4)],
  ['archiveTooLarge', () => zipOf({ ...runs(1), ...named(3, '#.gpx', () => zeros(40)) })],
  ['archiveTooLarge', async () => zipOf({ 'a.zip': await zipOf({ 'b.zip': zeros(101) }) })],
  [
    'archiveTooManyFiles',
    () => zipOf({ ...runs(1), ...named(10_000, '#.gpx', () => '<') }, { compress: false }),
  ],
  ['archiveEmpty', () => zipOf({ 'day.fit': fitFile([], { type: 'monitoring' }) })],
  ['archiveLocked', () => withDirectory(runs(1), (entry) => entry.writeUInt16LE(1, 8))],
  [
    'fileDamaged',
    () => withDirectory({ 'a.gpx': zeros(60) }, (entry) => entry.writeUInt32LE(100, 24)),
  ],
])('refusal %#, with nothing stored: %s', async (code, content) => {
  const athlete = await server.newAthlete();
  const { body } = await importFile(athlete, await content());
  expect(body.error).toEqual({ code, message: expect.stringMatching(/^[^{}]+ [^{}]+\.$/) });
  expect((await athlete.get('/v1/workouts')).body.items).toEqual([]);
});

describe('an import sent with a client id', () => {
  async function finished(athlete, content) {
    const id = randomUUID();
    expect((await importFile(athlete, content, 'upload', `?clientId=${id}`)).status).toBe(202);
    const read = () => athlete.get(`/v1/imports/${id}`);
    await until(async () => (await read()).body.isDone);
    return { id, read };
  }

  test('can be followed to its end, by its own athlete, for a week', async () => {
    const archive = await zipOf({
      ...runs(25),
      'again.fit': fitFile([runOn(0)]),
      'a/plan.gpx': route,
    });
    const { id, read } = await finished(await server.newAthlete(), archive);
    const { body } = await read();
    expect(body).toMatchObject({
      fileCount: 27,
      filesRead: 27,
      added: 25,
      known: 1,
      refused: 1,
      error: null,
    });
    expect(body.refusals).toMatchObject([{ name: 'plan.gpx', error: { code: 'fileIsRoute' } }]);
    expect(body.workouts).toHaveLength(10);
    expect((await (await server.newAthlete()).get(`/v1/imports/${id}`)).status).toBe(404);

    server.clock.set('2027-01-12T12:00:00Z');
    await server.sweep();
    expect((await read()).status).toBe(404);
  });

  test('says why it was refused', async () => {
    const { read } = await finished(await server.newAthlete(), route);
    expect((await read()).body).toMatchObject({ added: 0, error: { code: 'fileIsRoute' } });
  });

  test('is unknown once its process has died, so that the phone sends it again', async () => {
    const { id, read } = await finished(await server.newAthlete(), await nested(1));
    const progress = { isDone: false, workoutIds: [] };
    await server.context.db('imports').where({ id }).update({ progress });
    expect((await read()).status).toBe(200);
    server.clock.set('2027-01-04T12:05:00Z');
    expect((await read()).status).toBe(404);
  });
});
