// Reads the Heart Rate Measurement of Bluetooth's Heart Rate service.

const FLAGS = { wideRate: 0x01, contact: 0x06, noContact: 0x04 };

/** `{ bpm }`, or null from a strap that is off the skin. */
export function readHeartRate([flags, low, high]) {
  if ((flags & FLAGS.contact) === FLAGS.noContact) return null;
  const bpm = flags & FLAGS.wideRate ? low + 256 * high : low;
  return bpm ? { bpm } : null;
}
