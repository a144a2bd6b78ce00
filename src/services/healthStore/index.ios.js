// Apple Health, read only. docs/health-store.md describes what a health store offers the sync.
import {
  AuthorizationRequestStatus,
  clearBackgroundTypes,
  configureBackgroundTypes,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isObjectTypeAvailable,
  isProtectedDataAvailable,
  requestAuthorization,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import * as Linking from 'expo-linking';

import { DAY_TOTALS } from './appleHealth/dayTotals';
import { READING_LOGS, SLEEP } from './appleHealth/readings';
import { WORKOUT, workoutLog } from './appleHealth/workouts';

const WAKING_TYPES = [SLEEP, WORKOUT];

// Each version of iOS adds types, and asking an older one for them fails.
const availableTypes = ({ types }) => types.filter((type) => isObjectTypeAvailable(type));

const permissions = () => ({
  toRead: [...new Set([workoutLog, ...READING_LOGS, ...DAY_TOTALS].flatMap(availableTypes))],
});

export const healthStore = {
  name: 'appleHealth',

  // iOS never says what was refused: once the athlete has answered, a refused type reads as empty.
  async access() {
    if (!isHealthDataAvailable()) return 'unsupported';
    if (!isProtectedDataAvailable()) return 'locked';
    const status = await getRequestStatusForAuthorization(permissions());
    return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'refused';
  },

  requestAccess: () => requestAuthorization(permissions()),

  readers: async () => ({
    workouts: [workoutLog],
    readings: READING_LOGS.filter((log) => availableTypes(log).length),
    dayTotals: DAY_TOTALS,
  }),

  openSettings: () => Linking.openURL('x-apple-health://'),

  /** Has iOS wake the app for a new night or workout. Resolves to the function that stops it. */
  async watch(listener) {
    await configureBackgroundTypes(WAKING_TYPES, UpdateFrequency.immediate);
    const subscriptions = WAKING_TYPES.map((type) => subscribeToChanges(type, listener));
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      return clearBackgroundTypes();
    };
  },
};
