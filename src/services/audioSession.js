// The phone's one audio session, shared by spoken replies, workout cues and the microphone.
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

// A call resets whatever it leaves out, so each names the whole mode.
const setMode = (allowsRecording) =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
    allowsRecording,
  });

// On Android an inactive session blocks every later sound, and speech needs none.
const setActive = async (isActive) => Platform.OS === 'ios' && setIsAudioActiveAsync(isActive);

// iOS refuses during a phone call. The sound is still worth trying.
const ignore = () => {};

let sounding = 0;

export const audioSession = {
  allowRecording: () => setMode(true),

  /** Gives the session back, so that the athlete's music returns to its full volume. */
  async release() {
    if (!sounding) await setActive(false).catch(ignore);
  },

  /** Runs `play` so that it is heard on a muted or locked phone, over lowered music. */
  async whileAudible(play) {
    sounding += 1;
    try {
      await setMode(false)
        .then(() => setActive(true))
        .catch(ignore);
      return await play();
    } finally {
      sounding -= 1;
      await audioSession.release();
    }
  },
};
