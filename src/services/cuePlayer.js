// Plays a workout cue's tone over lowered music, through expo-audio.
import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import alert from '../../assets/tones/alert.wav';
import done from '../../assets/tones/done.wav';
import down from '../../assets/tones/down.wav';
import mark from '../../assets/tones/mark.wav';
import silence from '../../assets/tones/silence.wav';
import up from '../../assets/tones/up.wav';
import { audioSession } from './audioSession';

const CLIPS = { alert, done, down, mark, silence, up };
const LONGEST_TONE_MS = 2000;

const players = {};
const playerOf = (name) =>
  (players[name] ??= createAudioPlayer(CLIPS[name], { keepAudioSessionActive: true }));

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
