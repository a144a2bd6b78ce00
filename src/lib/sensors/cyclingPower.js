// Reads the Cycling Power Measurement of Bluetooth's Cycling Power service. It is little-endian:
// 16 bits of flags, signed watts, and then only the fields that the flags name.
import { sum } from '@passada/domain/numbers';

const FIXED_BYTES = 4;
const FIELDS_BEFORE_CRANK = [
  { name: 'pedal balance', flag: 0x01, bytes: 1 },
  { name: 'accumulated torque', flag: 0x04, bytes: 2 },
  { name: 'wheel revolutions', flag: 0x10, bytes: 6 },
];
const CRANK = { flag: 0x20, bytes: 4 };

const TICKS_A_MINUTE = 60 * 1024;
// Both crank counters have 16 bits, so the clock starts again every 64 s.
const WRAP = 2 ** 16;
const COASTING_AFTER_MS = 3000;
const FASTEST_RPM = 250;

const countedSince = (before, now) => (now - before + WRAP) % WRAP;

function crankOf(packet) {
  const flags = packet.getUint16(0, true);
  const at =
    FIXED_BYTES + sum(FIELDS_BEFORE_CRANK, ({ flag, bytes }) => (flags & flag ? bytes : 0));
  if (!(flags & CRANK.flag) || packet.byteLength < at + CRANK.bytes) return null;
  return { turns: packet.getUint16(at, true), ticks: packet.getUint16(at + 2, true) };
}

/** Gives `{ watts, cadence }` for each packet. Cadence is null until two turns have been timed. */
export function createPowerReader() {
  let lastTurn = null;
  let cadence = null;

  // Packets repeat the last turn until there is a new one.
  function cadenceAfter(crank, nowMs) {
    const isCoasting = lastTurn !== null && nowMs - lastTurn.heardMs > COASTING_AFTER_MS;
    if (crank.ticks === lastTurn?.ticks) return isCoasting ? 0 : cadence;
    const before = lastTurn;
    lastTurn = { ...crank, heardMs: nowMs };
    if (before === null || isCoasting) return null;
    const turns = countedSince(before.turns, crank.turns);
    const rpm = Math.round((turns * TICKS_A_MINUTE) / countedSince(before.ticks, crank.ticks));
    return rpm <= FASTEST_RPM ? rpm : null;
  }

  return (bytes, nowMs) => {
    if (bytes.length < FIXED_BYTES) return null;
    const packet = new DataView(bytes.buffer);
    const crank = crankOf(packet);
    if (crank) cadence = cadenceAfter(crank, nowMs);
    // Pedalling backwards reads as negative power.
    return { watts: Math.max(packet.getInt16(2, true), 0), cadence };
  };
}
