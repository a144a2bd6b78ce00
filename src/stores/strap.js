// The heart rate strap that this phone remembers, and how it is doing. `src/lib/strap` changes both.
import { create } from 'zustand';

import { createPersistedStore } from './persisted';

export const usePairedStrap = createPersistedStore('pairedStrap', { device: null });

/** `pairing` is null, 'searching', 'searched' or 'testing', which shows `testBpm`. */
export const useStrap = create(() => ({ pairing: null, found: [], testBpm: null, problem: null }));
