// react-native-ble-plx and one strap, with the habits of their native sides.

const bleError = (errorCode) => Object.assign(new Error('Bluetooth failed.'), { errorCode });
const [CANCELLED, CONNECTION_FAILED, DISCONNECTED, NOT_CONNECTED, NOT_DISCOVERED] = [
  2, 200, 201, 205, 303,
].map(bleError);

export const STRAP = { id: 'AA:BB', name: 'Chest strap' };

export function createBluetoothDouble() {
  const phone = { state: 'PoweredOn', wasUsed: false, isInReach: true, onScan: null, link: null };

  // A monitor ends for good on its first error.
  function endMonitor(link, error) {
    const { monitor } = link;
    link.monitor = null;
    monitor?.(error, null);
  }

  function dropLink() {
    const { link } = phone;
    phone.link = null;
    endMonitor(link, DISCONNECTED);
    link.onDisconnected?.(null, STRAP);
  }

  const manager = {
    onStateChange(listener) {
      Promise.resolve('Unknown')
        .then(listener)
        .then(() => listener(phone.state));
      return { remove() {} };
    },
    async startDeviceScan([service], _, listener) {
      phone.onScan = listener;
      if (service.startsWith('0000180d')) [STRAP, STRAP].forEach((one) => listener(null, one));
    },
    async stopDeviceScan() {
      phone.onScan = null;
    },
    async connectToDevice() {
      if (phone.link) dropLink();
      if (!phone.isInReach) throw CONNECTION_FAILED;
      phone.link = {};
    },
    async discoverAllServicesAndCharacteristicsForDevice() {
      if (!phone.link) throw NOT_CONNECTED;
      phone.link.isDiscovered = true;
    },
    async cancelDeviceConnection() {
      if (!phone.link) throw NOT_CONNECTED;
      dropLink();
    },
    onDeviceDisconnected(_, onDisconnected) {
      const link = Object.assign(phone.link, { onDisconnected });
      return { remove: () => delete link.onDisconnected };
    },
    monitorCharacteristicForDevice(_, __, characteristic, listener) {
      const { link } = phone;
      if (link.isDiscovered && characteristic.startsWith('00002a37')) link.monitor = listener;
      else listener(NOT_DISCOVERED, null);
      return { remove: () => endMonitor(link, CANCELLED) };
    },
  };

  function BleManager() {
    phone.wasUsed = true;
    return manager;
  }

  return Object.assign(phone, {
    notify: (value) => phone.link?.monitor?.(null, { value }),
    goOutOfReach() {
      phone.isInReach = false;
      dropLink();
    },
    library: { BleManager, BleErrorCode: { LocationServicesDisabled: 601 } },
  });
}
