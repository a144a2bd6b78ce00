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
import { WORKOUT, WORKOUT_TYPES, workoutLogFor } from './appleHealth/workouts';

const WAKING_TYPES = [SLEEP, WORKOUT];

// The two halves of a blood pressure can only be asked about together.
const TYPE_GROUPS = [
  ...WORKOUT_TYPES.map((type) => [type]),
  ...[...READING_LOGS, ...DAY_TOTALS].map(({ types }) => types),
];

const typesIn = (groups) => [...new Set(groups.flat())];

// Each version of iOS adds types, and asking an older one for them fails.
const availableGroups = () =>
  TYPE_GROUPS.filter((types) => types.every((type) => isObjectTypeAvailable(type)));

const wereAsked = async (toRead) =>
  (await getRequestStatusForAuthorization({ toRead })) === AuthorizationRequestStatus.unnecessary;

/** One new type makes iOS say that a whole list needs asking, and reading that type is an error. */
async function askedTypes() {
  const groups = availableGroups();
  if (await wereAsked(typesIn(groups))) return typesIn(groups);
  const answers = await Promise.all(groups.map(wereAsked));
  return typesIn(groups.filter((_, index) => answers[index]));
}

export const healthStore = {
  name: 'appleHealth',

  // iOS never says what was refused: once the athlete has answered, a refused type reads as empty.
  async access() {
    if (!isHealthDataAvailable()) return 'unsupported';
    if (!isProtectedDataAvailable()) return 'locked';
    const asked = await askedTypes();
    if (asked.length === 0) return 'refused';
    return asked.length < typesIn(availableGroups()).length ? 'unasked' : 'granted';
  },

  requestAccess: () => requestAuthorization({ toRead: typesIn(availableGroups()) }),

  async readers() {
    const asked = await askedTypes();
    const mayRead = (type) => asked.includes(type);
    const isReadable = ({ types }) => types.every(mayRead);
    return {
      workouts: mayRead(WORKOUT) ? [workoutLogFor(mayRead)] : [],
      readings: READING_LOGS.filter(isReadable),
      dayTotals: DAY_TOTALS.filter(isReadable),
    };
  },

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
