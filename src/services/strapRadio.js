// Finds and listens to Bluetooth heart rate straps, through react-native-ble-plx.
import * as Linking from 'expo-linking';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';

const HEART_RATE_SERVICE = '0000180d-0000-1000-8000-00805f9b34fb';
const MEASUREMENT = '00002a37-0000-1000-8000-00805f9b34fb';
const FLAGS = { wideRate: 0x01, contact: 0x06, noContact: 0x04 };

const ACCESS_BY_STATE = {
  PoweredOn: 'granted',
  PoweredOff: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

// The library keeps one manager. Making it raises the iOS prompt, so it waits for its first use.
const manager = () => new BleManager();

// Ending what has already ended rejects.
const ignore = () => {};

/** Beats a minute, or null from a strap that is off the skin. */
function bpmOf(base64) {
  const [flags, low, high] = Array.from(atob(base64 ?? ''), (byte) => byte.charCodeAt(0));
  if ((flags & FLAGS.contact) === FLAGS.noContact) return null;
  return (flags & FLAGS.wideRate ? low + 256 * high : low) || null;
}

async function isAllowedOnAndroid(ask) {
  const permissions = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    ...(Platform.Version >= 31 ? ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'] : []),
  ].map((name) => `android.permission.${name}`);
  if (ask) await PermissionsAndroid.requestMultiple(permissions);
  const answers = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
  return answers.every(Boolean);
}

export const strapRadio = {
  /** 'granted', 'denied', 'off' or 'unsupported'. With `ask`, Android may show its dialog. */
  async access({ ask }) {
    if (Platform.OS === 'android' && !(await isAllowedOnAndroid(ask))) return 'denied';
    return new Promise((resolve) => {
      const watch = manager().onStateChange((state) => {
        if (!ACCESS_BY_STATE[state]) return;
        watch.remove();
        resolve(ACCESS_BY_STATE[state]);
      }, true);
    });
  },

  /** Returns the function that stops it. */
  scan({ onFound, onProblem }) {
    const fail = ({ errorCode }) =>
      onProblem(errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'failed');
    manager()
      .startDeviceScan([HEART_RATE_SERVICE], {}, (error, device) =>
        error ? fail(error) : onFound({ id: device.id, name: device.name ?? device.localName }),
      )
      .catch(fail);
    return () => manager().stopDeviceScan().catch(ignore);
  },

  /** One connection, until `onLost` or the returned function ends it. */
  connect(id, { isReconnecting, onBpm, onLost }) {
    const watches = [];
    let hasEnded = false;

    function end() {
      hasEnded = true;
      watches.splice(0).forEach((watch) => watch.remove());
      return manager().cancelDeviceConnection(id).catch(ignore);
    }
    const lose = () => hasEnded || end().then(onLost);

    async function subscribe() {
      // With autoConnect Android waits for the strap as iOS does, but is slow to find a new one.
      await manager().connectToDevice(id, { autoConnect: isReconnecting });
      await manager().discoverAllServicesAndCharacteristicsForDevice(id);
      if (hasEnded) return end();
      watches.push(
        manager().onDeviceDisconnected(id, lose),
        manager().monitorCharacteristicForDevice(
          id,
          HEART_RATE_SERVICE,
          MEASUREMENT,
          (error, sent) => (error ? lose() : onBpm(bpmOf(sent.value))),
        ),
      );
    }

    subscribe().catch(lose);
    return end;
  },

  openSettings: () => Linking.openSettings(),
};
