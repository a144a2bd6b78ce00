// A file that is within every limit of size can still be built to take minutes.
import { fitFile, outingAt } from '../../dev/samples/fitFile.js';
import { serverForTests } from '../support/serverForTests.js';
import { importFile } from '../support/workoutFiles.js';

const server = serverForTests({ env: { FILE_TIMEOUT_S: '8' } });

const run = Buffer.from(fitFile([outingAt('2027-01-02T10:00:00Z', { durationS: 300 })]));

/** Each zero byte is a message of 255 fields that take no room. */
function endlessFit() {
  const fields = Array.from({ length: 255 }, (_, number) => [number, 0, 2]);
  const definition = Buffer.from([0x40, 0, 0, 0, 0xff, fields.length, ...fields.flat()]);
  return Buffer.concat([run.subarray(0, run[0]), definition, Buffer.alloc(14 * 2 ** 20)]);
}

test('a file that takes too long is given up, and the next one is read', async () => {
  const athlete = await server.newAthlete();
  const { status, body } = await importFile(athlete, endlessFit());
  expect([status, body.error.code]).toEqual([413, 'fileTooSlow']);
  expect(body.error.message).toContain('8 seconds');
  expect((await importFile(athlete, run)).body.workouts).toMatchObject([{ durationS: 300 }]);
});
