// How the athlete likes things shown. A null language follows the phone's.
import { phoneUnits } from '../services/locale';
import { createPersistedStore } from './persisted';

export const usePreferences = createPersistedStore('preferences', {
  language: null,
  units: phoneUnits(),
  theme: 'dark',
  // The account's language, units and theme as last seen here.
  agreed: null,
  // The workout whose peak heart rate the athlete declined as their maximum.
  declinedPeak: null,
});
