// Plays a workout cue's tone over lowered music, through expo-audio. It sets no timer, since a
// locked Android runs none.
import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { TONE_FILES } from '../constants/tones';
import { audioSession } from './audioSession';

const players = {};
const playerOf = (name) =>
  (players[name] ??= createAudioPlayer(TONE_FILES[name], { keepAudioSessionActive: true }));

/** Plays a clip from its beginning, and gives `{ ended, stop }`. */
async function start(name) {
  const player = playerOf(name);
  if (player.currentTime > 0) await player.seekTo(0);
  let watch;
  const ended = new Promise((resolve) => {
    watch = player.addListener('playbackStatusUpdate', (now) => now.didJustFinish && resolve());
  });
  player.play();
  return {
    ended,
    stop() {
      watch.remove();
      player.pause();
    },
  };
}

export const cuePlayer = {
  /** Sounds the tone, then keeps the music low until `speak()` resolves or `signal` aborts. */
  play(tone, speak, signal) {
    const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    return audioSession.whileAudible(async () => {
      // Android lowers music for a player but not for speech, so silence plays under the words.
      // It runs out by itself, and the music comes back even if the app never gets another turn.
      const bed = Platform.OS === 'android' ? await start('silence') : null;
      const chime = await start(tone);
      const ends = [chime.ended.then(speak), aborted, ...(bed ? [bed.ended] : [])];
      await Promise.race(ends).finally(() => [chime, bed].forEach((clip) => clip?.stop()));
    });
  },
};
