// The Bluetooth sensors that the athlete has paired, and how they are doing.
// `src/lib/sensors` changes both.
import { create } from 'zustand';

import { createPersistedStore } from './persisted';

/** A store for each kind of sensor. Its `device` is `{ id, name }` or null. */
export const PAIRED = {
  strap: createPersistedStore('pairedStrap', { device: null }),
  powerMeter: createPersistedStore('pairedPowerMeter', { device: null }),
};

/** `pairing` is null, 'searching', 'searched' or 'testing', which shows the `kind`'s `reading`. */
export const useSensors = create(() => ({
  pairing: null,
  kind: null,
  found: [],
  reading: null,
  problem: null,
}));
