// The recorder on its real adapters, in a phone with no screen mounted and no timer running.
import { zonesFor } from '@passada/domain/zones';
import { setImmediate } from 'node:timers/promises';

import { shift, START } from '../../domain/track/outings';
import { killableStorage } from '../../support/killableStorage';
import { createBluetoothDouble, METER, STRAP } from '../doubles/bluetooth';
import { createGpsDouble } from '../doubles/gps';

export const ZONES = zonesFor({ maxHr: 190, restHr: 60 });
const ANDROID_16 = 36;

export const settled = () => setImmediate();

/** A new process on the same phone: fresh modules, and the disk and radios as they were left. */
function launchOn(phone) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.resetModules();
  const storage = killableStorage(phone.disk);
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    ...storage,
    setItem: (...entry) =>
      phone.isFull ? Promise.reject(new Error('The disk is full.')) : storage.setItem(...entry),
  }));
  jest.doMock('expo-location', () => phone.gps.library);
  jest.doMock('expo-task-manager', () => phone.gps.taskManager);
  jest.doMock('react-native-ble-plx', () => phone.radio.library);
  jest.doMock('expo-crypto', () => require('node:crypto'));
  Object.assign(require('react-native').PermissionsAndroid, {
    requestMultiple: async () => ({}),
    check: async (name) =>
      name.includes('LOCATION') ? phone.gps.grant !== 'none' : phone.radio.state !== 'Unauthorized',
  });
  jest.spyOn(require('react-native').Platform, 'Version', 'get').mockReturnValue(ANDROID_16);

  const services = {
    ...require('../../../src/services/location'),
    ...require('../../../src/services/bluetooth'),
    clock: { now: () => new Date(phone.nowMs) },
    cache: { clear: async () => {} },
    secureStore: { remove: async () => {} },
    cuePlayer: { play: (_, speak) => speak() },
    speaker: { say: async (text) => phone.spoken.push(text) },
    uploads: {
      async addWorkout(body, athleteId) {
        if (phone.isFull && phone.isOffline) throw new Error('The disk is full.');
        phone.queued.push({ ...body, athleteId });
      },
    },
  };
  services.session = require('../../../src/lib/session').createSession(services);
  services.sensors = require('../../../src/lib/sensors/createSensors').createSensors(services);
  services.recorder = require('../../../src/lib/recorder/runRecorder').runRecorder(services);

  const { useRecorder, useRecorderSettings } = require('../../../src/stores/recorder');
  const { usePreferences } = require('../../../src/stores/preferences');
  const { useSession } = require('../../../src/stores/session');
  const { focusManager } = require('@tanstack/react-query');
  return {
    ...services,
    live: () => useRecorder.getState().live,
    locationProblem: () => useRecorder.getState().locationProblem,
    sensorState: require('../../../src/stores/sensors').useSensors.getState,
    setSettings: useRecorderSettings.setState,
    setPreferences: usePreferences.setState,
    async signIn(athleteId) {
      await require('../../../src/stores/persisted').openStoresOf(athleteId);
      usePreferences.setState({ units: 'metric' });
      useSession.setState({ athleteId });
    },
    setInFront(isInFront) {
      phone.gps.isInFront = isInFront;
      focusManager.setFocused(isInFront);
      return settled();
    },
  };
}

export async function lockedPhone() {
  let northM = 0;
  const phone = {
    nowMs: Date.parse('2027-01-04T12:00:00Z'),
    disk: new Map(),
    gps: createGpsDouble(),
    radio: createBluetoothDouble(),
    spoken: [],
    queued: [],

    async launch() {
      phone.radio.links.clear();
      Object.assign(phone, launchOn(phone));
      await phone.signIn('ana');
      await settled();
    },

    pair(kind, device) {
      phone.sensors.pair(kind, device);
      phone.sensors.endPairing();
    },

    async start(first, ...later) {
      await phone.recorder.start({ legs: [{ sport: 'run', ...first }, ...later], zones: ZONES });
      await settled();
    },

    /** Runs straight on. */
    async goOn(
      seconds,
      { hasSignal = true, speedMps = 3, bpm = 150, watts = 200, skewS = 0 } = {},
    ) {
      for (let left = seconds; left > 0; left -= 1) {
        phone.nowMs += 1000;
        northM += speedMps;
        const fix = { ...START, alt: 760, accuracy: 4, at: phone.nowMs + skewS * 1000 };
        if (hasSignal) await phone.gps.deliver(shift(fix, { northM }));
        phone.radio.notify(STRAP, '2a37', [0, bpm]);
        phone.radio.notify(METER, '2a63', [0, 0, watts % 256, watts >> 8]);
        await settled();
      }
    },
  };
  await phone.launch();
  return phone;
}
