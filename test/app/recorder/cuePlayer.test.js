// A cue lowers the athlete's music from its tone to its last word, and always gives it back.
// No timer runs here, as none does on a locked Android.
import { setImmediate as settled } from 'node:timers/promises';
import { Platform } from 'react-native';

import { createAnnouncer } from '../../../src/lib/recorder/announcer';
import { cuePlayer } from '../../../src/services/cuePlayer';
import { speaker } from '../../../src/services/speaker';
import { phone, players, resetPhone } from '../doubles/phoneAudio';

jest.mock('expo-audio', () => require('../doubles/phoneAudio').expoAudio);
jest.mock('expo-speech', () => require('../doubles/phoneAudio').expoSpeech);
jest.mock('../../../src/lib/recorder/cues', () => ({ createCues: () => (live) => live.cues }));
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

// iOS lowers music while the session is active, and Android while any player plays.
const isMusicLow = () =>
  Platform.OS === 'ios' ? phone.isActive : players.some((player) => player.playing);

let announce;
let nowMs = 0;
beforeEach(() => {
  resetPhone();
  announce = createAnnouncer({ clock: { now: () => new Date(nowMs) }, cuePlayer, speaker });
});

async function after(seconds, text) {
  nowMs += 1000 * seconds;
  announce({ clientId: 'one', cues: text ? [{ topic: 'step', tone: 'up', text }] : [] });
  await settled();
}

function endOf(player) {
  player.reachEnd();
  return settled();
}
const endOfTone = () => endOf(players.at(-1));

test('music is low while the words are spoken, each time', async () => {
  for (const text of ['Warm-up.', 'Steady.']) {
    await after(1, text);
    await endOfTone();
    expect([phone.utterances.at(-1).text, isMusicLow()]).toEqual([text, true]);
    phone.utterances.at(-1).onDone();
    await settled();
    expect(isMusicLow()).toBe(false);
  }
  expect(phone.mode).toMatchObject({
    interruptionMode: 'duckOthers',
    shouldPlayInBackground: true,
  });
});

test.each([
  ['tone', () => {}],
  ['words', endOfTone],
])('a cue that never ends its %s gives way at a later fix, and at Finish', async (_, getThere) => {
  await after(1, 'Warm-up.');
  await getThere();
  phone.isEngineGone = true;
  await after(21);
  expect(isMusicLow()).toBe(false);

  phone.isEngineGone = false;
  await after(1, 'Steady.');
  await getThere();
  expect(isMusicLow()).toBe(true);
  announce(null);
  await settled();
  expect(isMusicLow()).toBe(false);
});

if (Platform.OS === 'android') {
  test('swiped away in mid-sentence, music comes back with no fix, and tones go on', async () => {
    await after(1, 'Warm-up.');
    await endOfTone();
    phone.isEngineGone = true;
    await endOf(players[0]);
    expect(isMusicLow()).toBe(false);

    await after(1, 'Steady.');
    expect(players.at(-1).playing).toBe(true);
    await endOfTone();
    expect(isMusicLow()).toBe(false);
  });
}
