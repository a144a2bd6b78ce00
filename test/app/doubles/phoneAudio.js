// expo-audio's recorder and players, its files and expo-speech, with the habits of their native sides.
import { Platform } from 'react-native';

const FOLDER = `cache/${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}`;

export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    isAllowed: true,
    levelDb: -60,
    mode: {},
    isActive: false,
    take: null,
    files: new Set(),
    utterances: [],
    isEngineGone: false,
  });

const recorder = {
  async prepareToRecordAsync() {
    if (phone.take) throw new Error('The recorder is already prepared.');
    phone.take = {};
    recorder.uri = `${FOLDER}/recording-${Date.now()}.m4a`;
    phone.files.add(recorder.uri);
  },
  record() {
    if (!phone.mode.allowsRecording) throw new Error('Recording is not allowed.');
    phone.take.since = Date.now();
  },
  getStatus: () => ({
    isRecording: Boolean(phone.take?.since),
    durationMillis: phone.take?.since ? Date.now() - phone.take.since : 0,
    metering: phone.levelDb,
  }),
  async stop() {
    phone.take = null;
  },
};

export const players = [];

function createAudioPlayer() {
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
      if (player.loop || !player.playing) return;
      Object.assign(player, { playing: false, currentTime: 0.3 });
      listeners.forEach((listener) => listener({ didJustFinish: true }));
    },
  };
  players.push(player);
  return player;
}

export const expoAudio = {
  createAudioPlayer,
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  useAudioRecorder: () => recorder,
  requestRecordingPermissionsAsync: async () => ({ granted: phone.isAllowed }),
  setAudioModeAsync: async (mode) => Object.assign(phone, { mode }),
  setIsAudioActiveAsync: async (isActive) => Object.assign(phone, { isActive }),
};

function File(uri) {
  return {
    base64: async () =>
      phone.files.has(uri) ? 'c291bmQ=' : Promise.reject(new Error('No such file.')),
    delete: () => phone.files.delete(uri),
  };
}

function Directory(...parts) {
  return { exists: parts.join('/') === FOLDER, list: () => [...phone.files].map(File) };
}

export const expoFileSystem = { File, Directory, Paths: { cache: 'cache' } };

// A swipe away on Android shuts the engine down. It then has no voices, and reports nothing.
export const expoSpeech = {
  maxSpeechInputLength: 4000,
  async getAvailableVoicesAsync() {
    if (phone.isEngineGone) throw new Error('Unable to get voices.');
    return [
      { identifier: 'pt-pt-x-local', language: 'pt-PT' },
      { identifier: 'pt-br-x-network', language: 'pt-BR' },
      { identifier: 'pt-br-x-local', language: 'pt-BR' },
    ];
  },
  speak: (text, options) => phone.isEngineGone || phone.utterances.push({ text, ...options }),
  async stop() {
    if (!phone.isEngineGone) phone.utterances.forEach((utterance) => utterance.onStopped());
  },
};
