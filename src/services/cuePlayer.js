// Plays a workout cue's tone over lowered music, through expo-audio.
import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { TONE_FILES } from '../constants/tones';
import { audioSession } from './audioSession';

const LONGEST_TONE_MS = 2000;

const players = {};
const playerOf = (name) =>
  (players[name] ??= createAudioPlayer(TONE_FILES[name], { keepAudioSessionActive: true }));

async function sound(tone) {
  const player = playerOf(tone);
  if (player.currentTime > 0) await player.seekTo(0);
  await new Promise((resolve) => {
    // A tone that a phone call cuts short never reports its end.
    const timer = setTimeout(end, LONGEST_TONE_MS);
    const watch = player.addListener('playbackStatusUpdate', (now) => now.didJustFinish && end());
    function end() {
      clearTimeout(timer);
      watch.remove();
      resolve();
    }
    player.play();
  });
  player.pause();
}

export const cuePlayer = {
  /** Sounds the tone, then keeps the music low until `speak()` resolves. */
  play: (tone, speak) =>
    audioSession.whileAudible(async () => {
      // Android lowers music for a player but not for speech, so silence plays under the words.
      const bed = Platform.OS === 'android' ? playerOf('silence') : null;
      if (bed) bed.loop = true;
      bed?.play();
      try {
        await sound(tone);
        await speak();
      } finally {
        bed?.pause();
      }
    }),
};
