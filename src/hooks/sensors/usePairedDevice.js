// The athlete's paired sensor of a kind, or null.
import { useStore } from 'zustand';

import { PAIRED } from '../../stores/sensors';

export const usePairedDevice = (kind) => useStore(PAIRED[kind]).device;
