// The recorder on its real adapters, in a phone with no screen mounted and no timer running.
import { zonesFor } from '@passada/domain/zones';
import { setImmediate } from 'node:timers/promises';

import { inventOuting } from '../../../dev/samples/outing';
import { killableStorage } from '../../support/killableStorage';
import { createBluetoothDouble } from '../doubles/bluetooth';
import { createGpsDouble } from '../doubles/gps';

const ZONES = zonesFor({ maxHr: 190, restHr: 60 });
const OUTING = inventOuting({ durationS: 3600, hillsM: 0 });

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
  jest.doMock('react-native-ble-plx', () => phone.bluetooth.library);
  jest.doMock('expo-crypto', () => require('node:crypto'));
  Object.assign(require('react-native').PermissionsAndroid, {
    requestMultiple: async () => ({}),
    check: async () => phone.bluetooth.state !== 'Unauthorized',
  });

  const services = {
    ...require('../../../src/services/location'),
    ...require('../../../src/services/strapRadio'),
    clock: { now: () => new Date(phone.nowMs) },
    cache: { clear: async () => {} },
    secureStore: { remove: async () => {} },
    cuePlayer: { play: (_, speak) => speak() },
    speaker: { say: async (text) => phone.spoken.push(text) },
    uploads: {
      async addWorkout(body, athleteId) {
        if (phone.isFull) throw new Error('The disk is full.');
        phone.queued.push({ ...body, athleteId });
      },
    },
  };
  services.session = require('../../../src/lib/session').createSession(services);
  services.strap = require('../../../src/lib/strap/createStrap').createStrap(services);
  services.recorder = require('../../../src/lib/recorder/runRecorder').runRecorder(services);

  const { useRecorder, useRecorderSettings } = require('../../../src/stores/recorder');
  const { useSession } = require('../../../src/stores/session');
  const { focusManager } = require('@tanstack/react-query');
  return {
    ...services,
    live: () => useRecorder.getState().live,
    locationProblem: () => useRecorder.getState().locationProblem,
    strapState: require('../../../src/stores/strap').useStrap.getState,
    setSettings: useRecorderSettings.setState,
    setPreferences: require('../../../src/stores/preferences').usePreferences.setState,
    signIn: (athleteId) => useSession.setState({ athleteId }),
    setInFront(isInFront) {
      phone.gps.isInFront = isInFront;
      focusManager.setFocused(isInFront);
      return settled();
    },
  };
}

export async function lockedPhone() {
  let second = 0;
  const phone = {
    nowMs: Date.parse('2027-01-04T12:00:00Z'),
    disk: new Map(),
    gps: createGpsDouble(),
    bluetooth: createBluetoothDouble(),
    spoken: [],
    queued: [],

    launch() {
      Object.assign(phone, launchOn(phone));
      return settled();
    },

    async start(details) {
      await phone.recorder.start({ sport: 'run', zones: ZONES, ...details });
      await settled();
    },

    /** Runs on at about 3 m/s. */
    async goOn(seconds, { hasSignal = true, isMoving = true, bpm = 150, skewS = 0 } = {}) {
      for (let left = seconds; left > 0; left -= 1) {
        phone.nowMs += 1000;
        if (isMoving) second += 1;
        const at = phone.nowMs + skewS * 1000;
        if (hasSignal) await phone.gps.deliver({ ...OUTING.points[second], at });
        phone.bluetooth.notify(btoa(String.fromCharCode(0, bpm)));
        await settled();
      }
    },
  };
  await phone.launch();
  phone.signIn('ana');
  return phone;
}
