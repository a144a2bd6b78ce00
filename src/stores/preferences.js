// How the athlete likes things shown. A null language follows the phone's.
import { createPersistedStore } from './persisted';

export const usePreferences = createPersistedStore('preferences', {
  language: null,
  units: 'metric',
  theme: 'dark',
});
