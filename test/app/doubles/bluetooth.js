// react-native-ble-plx, a strap and a power meter, with the habits of their native sides.

const bleError = (errorCode) => Object.assign(new Error('Bluetooth failed.'), { errorCode });
const [CANCELLED, CONNECTION_FAILED, DISCONNECTED, NOT_CONNECTED, NOT_DISCOVERED] = [
  2, 200, 201, 205, 303,
].map(bleError);

export const STRAP = { id: 'AA:BB', name: 'Chest strap' };
export const METER = { id: 'CC:DD', name: 'Smart trainer' };

const SERVICES = {
  '180d': { device: STRAP, characteristic: '2a37' },
  1818: { device: METER, characteristic: '2a63' },
};
const numberOf = (uuid) => /^0000(\w{4})-0000-1000-8000-00805f9b34fb$/.exec(uuid)[1];

export function createBluetoothDouble() {
  const links = new Map();
  const phone = { state: 'PoweredOn', wasUsed: false, isInReach: true, onScan: null, links };

  // A monitor ends for good on its first error.
  function endMonitor({ monitors }, characteristic, error) {
    const monitor = monitors.get(characteristic);
    monitors.delete(characteristic);
    monitor?.(error, null);
  }

  function dropLink(id) {
    const link = links.get(id);
    links.delete(id);
    for (const name of [...link.monitors.keys()]) endMonitor(link, name, DISCONNECTED);
    link.onDisconnected?.(null, { id });
  }

  const manager = {
    onStateChange(listener) {
      Promise.resolve('Unknown')
        .then(listener)
        .then(() => listener(phone.state));
      return { remove() {} };
    },
    async startDeviceScan([service], _, listener) {
      const { device } = SERVICES[numberOf(service)];
      phone.onScan = listener;
      [device, device].forEach((one) => listener(null, one));
    },
    async stopDeviceScan() {
      phone.onScan = null;
    },
    async connectToDevice(id) {
      if (links.has(id)) dropLink(id);
      if (!phone.isInReach) throw CONNECTION_FAILED;
      links.set(id, { monitors: new Map() });
    },
    async discoverAllServicesAndCharacteristicsForDevice(id) {
      if (!links.has(id)) throw NOT_CONNECTED;
      links.get(id).isDiscovered = true;
    },
    async cancelDeviceConnection(id) {
      if (!links.has(id)) throw NOT_CONNECTED;
      dropLink(id);
    },
    onDeviceDisconnected(id, onDisconnected) {
      const link = Object.assign(links.get(id), { onDisconnected });
      return { remove: () => delete link.onDisconnected };
    },
    monitorCharacteristicForDevice(id, service, uuid, listener) {
      const link = links.get(id);
      const characteristic = numberOf(uuid);
      const isThere =
        link.isDiscovered && characteristic === SERVICES[numberOf(service)].characteristic;
      if (isThere) link.monitors.set(characteristic, listener);
      else listener(NOT_DISCOVERED, null);
      return { remove: () => endMonitor(link, characteristic, CANCELLED) };
    },
  };

  function BleManager() {
    phone.wasUsed = true;
    return manager;
  }

  return Object.assign(phone, {
    notify({ id }, characteristic, bytes) {
      const value = bytes && Buffer.from(bytes).toString('base64');
      links.get(id)?.monitors.get(characteristic)?.(null, { value });
    },
    goOutOfReach() {
      phone.isInReach = false;
      [...links.keys()].forEach(dropLink);
    },
    library: { BleManager, BleErrorCode: { LocationServicesDisabled: 601 } },
  });
}
