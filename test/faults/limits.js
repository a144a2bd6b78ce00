// Goes just past each stated limit, on a release server whose heap is capped.
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { HOUR_MS } from '@passada/domain/calendar';

import { fitFile, outingAt } from '../../dev/samples/fitFile.js';
import { importFile } from '../support/workoutFiles.js';
import { withDeployment } from './deployment.js';
import { isWorded } from './replies.js';
import { recordingFor } from './writes.js';

const HEAP_MB = 192;
const TOO_LONG_S = 48 * 3600 + 1;

const megabytes = (count) => Buffer.alloc(count * 2 ** 20 + 1, ' ');

const posting = (path, body) => (athlete) => athlete.post(path, body);
const uploading = (fields) => posting('/v1/workouts', { ...recordingFor(100), ...fields });
const importing = (bytes) => (athlete) => importFile(athlete, bytes);
const saying = (audio, durationS) =>
  posting('/v1/transcriptions', { audio, durationS, format: 'm4a' });

/** Each is what is sent, the words that its refusal must hold, and how to send it. */
const excesses = () => [
  ['a long recording', '48 hours', uploading({ endS: TOO_LONG_S })],
  [
    'a long manual entry',
    '48 hours',
    uploading({ endS: null, points: null, durationS: TOO_LONG_S }),
  ],
  ['a start far ahead', 'future', uploading({ startAt: new Date(Date.now() + 25 * HOUR_MS) })],
  ['a large recording', '50 MB', uploading({ padding: megabytes(50).toString() })],
  ['a large file', '50 MB', importing(megabytes(50))],
  ['a far larger file', '50 MB', importing(megabytes(60))],
  ['a file that unpacks large', '50 MB', importing(gzipSync(megabytes(50), { level: 1 }))],
  [
    'a large FIT file',
    '15 MB',
    importing(Buffer.concat([fitFile([outingAt('2025-01-05')]), megabytes(15)])),
  ],
  [
    'a long message',
    '2000 characters',
    posting('/v1/messages', { clientId: randomUUID(), text: 'a'.repeat(2001) }),
  ],
  ['long speech', '60 seconds', saying('AAAA', 61)],
  ['long speech that claims to be short', '60 seconds', saying('AAAA'.repeat(200_000), 5)],
  ['a sync of many workouts', '500', posting('/v1/sync', { workouts: Array(501).fill({}) })],
  ['a sync of many readings', '500', posting('/v1/sync', { readings: Array(501).fill({}) })],
  ['a long page', '100', (athlete) => athlete.get('/v1/workouts?limit=101')],
];

/** Each excess is sent by all the `athletes` at once. */
export const passEveryLimit = ({ athletes: count }) =>
  withDeployment({ heap: `--max-old-space-size=${HEAP_MB}` }, async (deployment) => {
    const athletes = await Promise.all(
      Array.from({ length: count }, () => deployment.newAthlete()),
    );
    const outcome = { slowestMs: 0, problems: [] };
    for (const [what, words, send] of excesses()) {
      const start = performance.now();
      const replies = await Promise.all(
        athletes.map((athlete) => send(athlete).catch(({ cause }) => ({ body: { cause } }))),
      );
      outcome.slowestMs = Math.max(outcome.slowestMs, performance.now() - start);
      for (const { status, body } of replies) {
        const isClear = status < 500 && isWorded(body.error) && body.error.message.includes(words);
        if (!isClear) outcome.problems.push(`${what}: ${status} ${JSON.stringify(body)}`);
      }
    }
    return outcome;
  });
