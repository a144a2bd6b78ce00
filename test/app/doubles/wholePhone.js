// Puts a double under every native library that the release entry loads.
import { createBluetoothDouble } from './bluetooth';
import { createGpsDouble } from './gps';

const mockPhone = {
  buildSettings: {},
  keychain: new Map(),
  notifications: new Map(),
  tasks: {},
  gps: createGpsDouble(),
  bluetooth: createBluetoothDouble(),
};
export { mockPhone as phone };

// Hermes has none of these, though Node does.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat']) delete Intl[name];

// Jest has no XMLHttpRequest, so requests leave through axios' build for Node.
jest.mock('axios', () => require('axios/dist/node/axios.cjs'));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: (Root) => Object.assign(mockPhone, { Root }),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: mockPhone.buildSettings } }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key, text) => mockPhone.keychain.set(key, text),
  deleteItemAsync: async (key) => mockPhone.keychain.delete(key),
}));
jest.mock('expo-location', () => mockPhone.gps.library);
jest.mock('expo-task-manager', () => ({
  defineTask(name, executor) {
    mockPhone.tasks[name] = executor;
    if (name === 'recording') mockPhone.gps.taskManager.defineTask(name, executor);
  },
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
  unregisterTaskAsync: async () => {},
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [...mockPhone.notifications.values()],
  scheduleNotificationAsync: async (one) => mockPhone.notifications.set(one.identifier, one),
  cancelScheduledNotificationAsync: async (id) => mockPhone.notifications.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.notifications.clear(),
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock('expo-audio', () => require('./phoneAudio').expoAudio);
jest.mock('expo-speech', () => require('./phoneAudio').expoSpeech);
jest.mock('expo-file-system', () => require('./phoneAudio').expoFileSystem);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-ble-plx', () => mockPhone.bluetooth.library);
jest.mock('react-native-health-connect', () => require('./healthConnect').library);
jest.mock('react-native-nitro-modules', () => require('./appleHealth').nitro);
