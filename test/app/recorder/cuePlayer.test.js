// A cue lowers the athlete's music from its tone to its last word, and then gives it back.
import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';

import { cuePlayer } from '../../../src/services/cuePlayer';
import { phone, resetPhone } from '../doubles/phoneAudio';

const mockPlayers = [];

function mockCreatePlayer() {
  const listeners = new Set();
  const player = {
    currentTime: 0,
    // A clip that has ended stays at its end.
    play: () => (player.playing = player.currentTime === 0),
    pause: () => (player.playing = false),
    seekTo: async (seconds) => (player.currentTime = seconds),
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    reachEnd() {
      Object.assign(player, { playing: false, currentTime: 0.3 });
      listeners.forEach((listener) => listener({ didJustFinish: true }));
    },
  };
  mockPlayers.push(player);
  return player;
}

jest.mock('expo-audio', () => ({
  ...require('../doubles/phoneAudio').expoAudio,
  createAudioPlayer: mockCreatePlayer,
}));

// iOS lowers music while the session is active, and Android while any player plays.
const isMusicLow = () =>
  Platform.OS === 'ios' ? phone.isActive : mockPlayers.some((player) => player.playing);

test('music is low while the words are spoken, each time', async () => {
  resetPhone();
  const speak = jest.fn(isMusicLow);
  for (const time of [1, 2]) {
    const cue = cuePlayer.play('up', speak);
    await setImmediate();
    mockPlayers.find((player) => player.playing && !player.loop).reachEnd();
    await cue;
    expect(speak).toHaveNthReturnedWith(time, true);
    expect(isMusicLow()).toBe(false);
  }
  expect(phone.mode).toMatchObject({
    interruptionMode: 'duckOthers',
    shouldPlayInBackground: true,
  });
});
