// Voice mode on the real microphone and speaker adapters.
import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createVoiceMode } from '../../../src/lib/coach/voiceMode';
import { ApiError } from '../../../src/services/api';
import { useMicrophone } from '../../../src/services/microphone';
import { speaker } from '../../../src/services/speaker';
import { phone, resetPhone } from '../doubles/phoneAudio';

jest.mock('expo-audio', () => require('../doubles/phoneAudio').expoAudio);
jest.mock('expo-file-system', () => require('../doubles/phoneAudio').expoFileSystem);
jest.mock('expo-speech', () => require('../doubles/phoneAudio').expoSpeech);
jest.useFakeTimers();

const api = { post: jest.fn() };
const ask = jest.fn();
let voice;

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const phase = () => voice.store.getState().phase;
const expectNoAudio = () => expect([phone.take, [...phone.files]]).toEqual([null, []]);

async function hear(...stretches) {
  for (const [levelDb, ms] of stretches) {
    phone.levelDb = levelDb;
    await wait(ms);
  }
}
const speak = () => hear([-20, 1500], [-60, 1600]);

beforeEach(() => {
  resetPhone();
  api.post.mockReset().mockResolvedValue({ text: 'How fast was I?' });
  ask.mockReset().mockResolvedValue({ reply: { text: 'You held 5:35 /km.', warning: null } });
  voice = createVoiceMode({ api, speaker, microphone: renderHook(useMicrophone).result.current });
});

afterEach(async () => {
  voice.close();
  await wait(200);
});

test('silence ends the turn, the reply is spoken, and it listens again', async () => {
  voice.open(ask);
  await speak();

  expect(api.post.mock.calls[0][1]).toMatchObject({ audio: 'c291bmQ=', format: 'm4a' });
  expect(ask).toHaveBeenCalledWith('How fast was I?');
  expect(phone.utterances[0].text).toBe('You held 5 minutes and 35 seconds per kilometre.');
  expect(phone.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
  expect(phone.isActive).toBe(Platform.OS === 'ios');
  expectNoAudio();

  phone.utterances[0].onDone();
  await wait(200);
  expect(phase()).toBe('listening');
});

test('in a loud street, a breath between words does not end the turn', async () => {
  voice.open(ask);
  await hear([-30, 3000], [-10, 1000], [-30, 900], [-10, 1000]);
  expect(phase()).toBe('listening');
  await hear([-30, 1600]);
  expect(phase()).toBe('speaking');
});

test('with nothing said, it pauses and sends nothing', async () => {
  voice.open(ask);
  await wait(31_000);
  expect([phase(), api.post.mock.calls]).toEqual(['paused', []]);
  expectNoAudio();
});

test('closing in mid-sentence sends nothing, and it can be opened again at once', async () => {
  voice.open(ask);
  await hear([-20, 1000]);
  voice.close();
  voice.open(ask);
  await wait(300);
  expect(phase()).toBe('listening');

  voice.close();
  await wait(200);
  expect(api.post).not.toHaveBeenCalled();
  expectNoAudio();
});

test.each([
  ['transcription', api.post],
  ['model', ask],
])('a failed %s is said aloud and shown, and leaves no file', async (_, failing) => {
  const error = new ApiError({ status: 503, message: 'Please try again.' });
  failing.mockRejectedValue(error);
  voice.open(ask);
  await speak();
  expect(phone.utterances[0].text).toBe('Please try again.');

  phone.utterances[0].onDone();
  await wait(200);
  expect(voice.store.getState()).toMatchObject({ phase: 'paused', error });
  expectNoAudio();
});

test.each([
  [
    'that the model raised',
    'I feel odd.',
    async () => ({ reply: { warning: 'Please seek medical care.', text: 'Rest.' } }),
  ],
  ['when the server can’t be reached', 'My chest hurts.', () => Promise.reject(new Error('down'))],
  ['while the server hangs', 'My chest hurts.', () => new Promise(() => {})],
])('a warning is spoken %s', async (_, text, answer) => {
  api.post.mockResolvedValue({ text });
  voice.open(answer);
  await speak();
  expect(phone.utterances[0].text).toContain('seek medical care');
});

test('without permission nothing is recorded', async () => {
  phone.isAllowed = false;
  await voice.open(ask);
  expect(phase()).toBe('denied');
  expectNoAudio();
});

test('Portuguese is spoken with a Brazilian voice, and a silent engine does not hang', async () => {
  const said = speaker.say('Olá', 'pt');
  await wait(11_000);
  await said;
  expect(phone.utterances[0]).toMatchObject(
    Platform.select({
      ios: { language: 'pt-BR' },
      android: { language: 'pt', voice: 'pt-br-x-local' },
    }),
  );
  expect(phone.isActive).toBe(false);
});
