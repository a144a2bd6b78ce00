import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { fitFile, outingAt } from '../../dev/samples/fitFile.js';
import { seededRandom } from '../../dev/samples/outing.js';
import { serverForTests } from '../support/serverForTests.js';
import { gpxFile, importFile, tcxFile, zipOf } from '../support/workoutFiles.js';

const server = serverForTests();

const runOn = (daysAgo) =>
  outingAt(new Date(Date.UTC(2027, 0, 3 - daysAgo, 10)).toISOString(), { durationS: 120 });
const run = runOn(0);
const megabytes = (count) => Buffer.alloc(count * 2 ** 20);

async function zipClaiming(megabytesUnpacked) {
  const zip = await zipOf({ 'run.gpx': randomBytes(2 ** 20) });
  zip.writeUInt32LE(megabytesUnpacked * 2 ** 20, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test.each([
  ['fileEmpty', () => ''],
  ['fileUnknown', () => 'date,distance\n2027-01-02,5'],
  ['fileUnknown', () => '<html><body>Please sign in</body></html>'],
  ['fileEncoding', () => Buffer.from(`\uFEFF${gpxFile(run)}`, 'utf16le')],
  ['fileEncoding', () => Buffer.from(gpxFile(run), 'utf16le').swap16()],
  ['fileDamaged', () => `<gpx>${'<trk>'.repeat(100_000)}`],
  ['fileDamaged', async () => (await zipOf({ 'run.gpx': gpxFile(run) })).subarray(0, 500)],
  ['fileIsRoute', () => gpxFile({ ...run, at: () => null })],
  ['fileIsRoute', () => fitFile([run], { type: 'course' })],
  ['fileIsRoute', () => tcxFile(run).replaceAll('Activity', 'Course')],
  ['fileNoWorkout', () => fitFile([], { type: 'weight' })],
  ['fileFromStrava', () => fitFile([run], { maker: 'strava' })],
  ['fileFromStrava', () => gpxFile(run, { creator: 'StravaGPX iPhone' })],
  ['workoutUndated', () => fitFile([outingAt('1990-02-01T00:00:00Z')])],
  ['workoutInFuture', () => gpxFile(runOn(-5))],
  ['workoutTooLong', () => gpxFile(outingAt('2026-12-01', { durationS: 49 * 3600, everyS: 60 }))],
  ['workoutTooLong', () => fitFile([outingAt('2026-12-01', { durationS: 49 * 3600, everyS: 60 })])],
  ['fileTooLarge', () => megabytes(51)],
  ['fileTooLarge', () => gzipSync(megabytes(51))],
  ['fileTooLarge', () => zipClaiming(51)],
  ['fitTooLarge', () => Buffer.concat([fitFile([run]), megabytes(15)])],
  ['fileTooManyWorkouts', () => fitFile(many(201, runOn))],
  ['archiveEmpty', () => zipOf({ 'notes.txt': 'nothing' })],
  ['archiveTooLarge', () => zipClaiming(501)],
])('refusal %#: %s', async (code, content) => {
  const athlete = await server.newAthlete();
  const { body } = await importFile(athlete, await content());
  expect(body.error).toEqual({ code, message: expect.stringMatching(/^[^{}]+ [^{}]+\.$/) });
  expect((await athlete.get('/v1/workouts')).body.items).toEqual([]);
});

test('a request with no file, or a broken form, says so', async () => {
  const athlete = await server.newAthlete();
  const codeFor = async (...request) =>
    (await athlete.post('/v1/workouts/import', ...request)).body.error.code;
  expect(await codeFor({})).toBe('fileMissing');
  expect(await codeFor(new FormData())).toBe('fileMissing');
  expect(await codeFor('x', { 'content-type': 'multipart/form-data' })).toBe('unreadable');
});

test('200 files sent at once are all taken', async () => {
  const athlete = await server.newAthlete();
  const replies = await Promise.all(many(200, (day) => importFile(athlete, fitFile([runOn(day)]))));
  expect(new Set(replies.map(({ body }) => body.workouts[0].id)).size).toBe(200);
});

test('past the limit on imports, a file is refused and nothing is stored', async () => {
  const athlete = await server.newAthlete();
  const file = (date) => fitFile([outingAt(date, { durationS: 300 })]);
  await importFile(athlete, file('2027-01-01'));
  await server.context.db('rateLimits').whereLike('key', 'imports:%').update({ points: 2000 });

  expect((await importFile(athlete, file('2027-01-02'))).status).toBe(429);
  expect((await athlete.get('/v1/workouts')).body.items).toHaveLength(1);
});

test('no damage to a file makes the server fail', async () => {
  const athlete = await server.newAthlete();
  const random = seededRandom(7);
  const below = (limit) => Math.floor(random() * limit);
  const samples = [
    fitFile([run]),
    tcxFile(run),
    gpxFile(run),
    await zipOf({ 'a.fit': fitFile([run]) }),
  ];
  for (let round = 0; round < 160; round += 1) {
    const bytes = Buffer.from(samples[round % samples.length]);
    for (let hit = below(12); hit >= 0; hit -= 1) bytes[below(bytes.length)] = below(256);
    expect((await importFile(athlete, bytes)).status).toBeLessThan(500);
  }
});
