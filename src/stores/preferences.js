// How the athlete likes things shown. A null language follows the phone's.
import { phoneUnits } from '../services/locale';
import { createPersistedStore } from './persisted';

export const usePreferences = createPersistedStore('preferences', {
  language: null,
  units: phoneUnits(),
  theme: 'dark',
});
