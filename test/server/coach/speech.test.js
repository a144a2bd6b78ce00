// Transcription, on a server that has speech but no model.
import { startSpeech } from '../../../dev/servers/speech.js';
import { ask } from '../../support/coach.js';
import { serverForTests } from '../../support/serverForTests.js';

const server = serverForTests({ standIns: { speech: startSpeech } });

let athlete;
beforeAll(async () => {
  athlete = await server.newAthlete();
});

const transcribe = (bytes, durationS) =>
  athlete.post('/v1/transcriptions', {
    audio: Buffer.alloc(bytes, 7).toString('base64'),
    format: 'm4a',
    durationS,
  });

test('a clip reaches the speech server whole, and its text comes back', async () => {
  server.speech.willHear(' How was my last run?\n');
  expect((await transcribe(12_000, 3)).body).toEqual({ text: 'How was my last run?' });
  expect(server.speech.clips).toEqual([{ name: 'speech.m4a', bytes: 12_000 }]);
});

test.each([
  [12_000, 61],
  [600_000, 5],
])('%d bytes that claim %d s are refused', async (bytes, durationS) => {
  server.speech.willHear();
  const { status, body } = await transcribe(bytes, durationS);
  expect([status, body.error.message]).toEqual([
    413,
    'You can speak for up to 60 seconds at a time.',
  ]);
  expect(server.speech.clips).toEqual([]);
});

test('a speech server that answers nonsense is a 503', async () => {
  server.speech.willHear(() => ({ words: 3 }));
  expect(await transcribe(100, 1)).toMatchObject({
    status: 503,
    body: { error: { code: 'speechFailed' } },
  });
});

test('without a model the coach is unavailable, and still warns', async () => {
  expect((await athlete.get('/v1/coach')).body).toEqual({ hasChat: false, hasVoice: false });
  expect((await ask(athlete, 'Hello')).status).toBe(503);
  expect((await ask(athlete, 'dor no peito')).body.warning).toContain('seek medical care');
});
