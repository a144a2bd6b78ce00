// The open recording as the screen shows it, and how the athlete likes to record.
import { create } from 'zustand';

import { createPersistedStore } from './persisted';

/** `src/lib/recorder` changes it. `live` is null unless a recording is open. */
export const useRecorder = create(() => ({ live: null, locationProblem: null }));

export const useRecorderSettings = createPersistedStore('recorderSettings', {
  autoPause: false,
  keepAwake: true,
  stepCues: true,
  splitCues: true,
  paceCues: true,
  heartCues: true,
  fuelCues: true,
});
