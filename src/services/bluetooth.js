// Finds and listens to Bluetooth sensors, through react-native-ble-plx.
import * as Linking from 'expo-linking';
import pLimit from 'p-limit';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';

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

const bytesOf = (base64) => Uint8Array.from(atob(base64 ?? ''), (byte) => byte.charCodeAt(0));

// Android shows one permission dialog at a time, and refuses a request made meanwhile.
const inTurn = pLimit(1);

async function isAllowed(names, ask) {
  const permissions = names.map((name) => `android.permission.${name}`);
  if (ask) await inTurn(() => PermissionsAndroid.requestMultiple(permissions));
  const answers = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
  return answers.every(Boolean);
}

/** A scan could place the phone, so Android wants location for it. Connecting needs none. */
async function refusalOnAndroid({ ask, toScan }) {
  const radio = ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'];
  if (Platform.Version >= 31 && !(await isAllowed(radio, ask))) return 'denied';
  const location = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];
  return toScan && !(await isAllowed(location, ask)) ? 'locationDenied' : null;
}

export const bluetooth = {
  /** 'granted', 'denied', 'locationDenied', 'off' or 'unsupported'. `ask` may show a dialog. */
  async access(options) {
    const refusal = Platform.OS === 'android' && (await refusalOnAndroid(options));
    if (refusal) return refusal;
    return new Promise((resolve) => {
      const watch = manager().onStateChange((state) => {
        if (!ACCESS_BY_STATE[state]) return;
        watch.remove();
        resolve(ACCESS_BY_STATE[state]);
      }, true);
    });
  },

  /** Returns the function that stops it. */
  scan(service, { onFound, onProblem }) {
    const fail = ({ errorCode }) =>
      onProblem(errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'failed');
    manager()
      .startDeviceScan([service], {}, (error, device) =>
        error ? fail(error) : onFound({ id: device.id, name: device.name ?? device.localName }),
      )
      .catch(fail);
    return () => manager().stopDeviceScan().catch(ignore);
  },

  /**
   * One connection, until `onLost` or the returned function ends it.
   * Each of `channels` is `{ service, characteristic, onPacket(bytes) }`.
   */
  connect(id, { channels, isReconnecting, onLost }) {
    const watches = [];
    let hasEnded = false;

    function end() {
      hasEnded = true;
      watches.splice(0).forEach((watch) => watch.remove());
      return manager().cancelDeviceConnection(id).catch(ignore);
    }
    const lose = () => hasEnded || end().then(onLost);

    async function subscribe() {
      // With autoConnect Android waits for the device as iOS does, but is slow to find a new one.
      await manager().connectToDevice(id, { autoConnect: isReconnecting });
      await manager().discoverAllServicesAndCharacteristicsForDevice(id);
      if (hasEnded) return end();
      watches.push(
        manager().onDeviceDisconnected(id, lose),
        ...channels.map(({ service, characteristic, onPacket }) =>
          manager().monitorCharacteristicForDevice(id, service, characteristic, (error, sent) =>
            error ? lose() : onPacket(bytesOf(sent.value)),
          ),
        ),
      );
    }

    subscribe().catch(lose);
    return end;
  },

  openSettings: () => Linking.openSettings(),
};
