// Stands in for Bluetooth: a strap and a power meter that send the replayed athlete's packets.
import { SENSORS } from '../../src/lib/sensors/kinds';
import { switches } from './panel';
import { followReplay } from './replay';

const CRANK_FLAG = 0x20;
const TURN_MS = 60_000 / 88;

/** The counters run with the clock, and wrap at 16 bits as a real meter's do. */
function powerPacket({ fix, watts }) {
  const turns = watts ? Math.floor(fix.at / TURN_MS) : 0;
  const fields = [CRANK_FLAG, watts, turns, Math.round(turns * TURN_MS * 1.024)];
  return new Uint8Array(Uint16Array.from(fields).buffer);
}

const DEVICES = [
  {
    kind: 'strap',
    id: 'C4:1F:00:00:7A:21',
    name: 'Pulso HR 7A21',
    packetOf: ({ bpm }) => Uint8Array.of(0, bpm),
  },
  { kind: 'powerMeter', id: 'C4:1F:00:00:3C:08', name: 'Giro Power 3C08', packetOf: powerPacket },
];

function isInReach({ kind }) {
  const state = switches.getState();
  return state.bluetooth === 'granted' && state[kind] !== 'dropped';
}

export const bluetooth = {
  access: async () => switches.getState().bluetooth,
  scan(service, { onFound }) {
    const device = DEVICES.find(({ kind }) => SENSORS[kind].service === service);
    return followReplay(() => isInReach(device) && onFound({ id: device.id, name: device.name }));
  },
  connect(id, { channels: [{ onPacket }], onLost }) {
    const device = DEVICES.find((one) => one.id === id);
    const disconnect = followReplay((second) => {
      if (isInReach(device)) return onPacket(device.packetOf(second));
      disconnect();
      onLost();
    });
    return disconnect;
  },
  openSettings: async () => alert('Bluetooth is allowed or refused in the dev panel.'),
};
