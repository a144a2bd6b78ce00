// expo-audio's recorder, its files and expo-speech, with the habits of their native sides.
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
    durationMillis: Date.now() - phone.take?.since,
    metering: phone.levelDb,
  }),
  async stop() {
    phone.take = null;
  },
};

export const expoAudio = {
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

export const expoSpeech = {
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: async () => [
    { identifier: 'pt-pt-x-local', language: 'pt-PT' },
    { identifier: 'pt-br-x-network', language: 'pt-BR' },
    { identifier: 'pt-br-x-local', language: 'pt-BR' },
  ],
  speak: (text, options) => phone.utterances.push({ text, ...options }),
  stop: async () => phone.utterances.forEach((utterance) => utterance.onStopped()),
};
