// Health Connect, read only. docs/health-store.md describes what a health store offers the sync.
import * as Linking from 'expo-linking';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { DAY_TOTAL_TYPES, dayTotalsOf } from './healthConnect/dayTotals';
import { READING_TYPES, readingLogOf } from './healthConnect/readings';
import { WORKOUT_TYPES, workoutLogFor } from './healthConnect/workouts';

const STORE_PAGE = 'market://details?id=com.google.android.apps.healthdata';
// Older phones lack these and there is no way to ask, so they get a dialog of their own.
const EXTRAS = ['SkinTemperature', 'ReadHealthDataHistory', 'BackgroundAccessPermission'];
const CORE = [...new Set([...WORKOUT_TYPES, ...READING_TYPES, ...DAY_TOTAL_TYPES])].filter(
  (recordType) => !EXTRAS.includes(recordType),
);

const askToRead = (recordTypes) =>
  requestPermission(recordTypes.map((recordType) => ({ accessType: 'read', recordType })));

async function grantedTypes() {
  await initialize();
  return (await getGrantedPermissions()).map(({ recordType }) => recordType);
}

export const healthStore = {
  name: 'healthConnect',

  async access() {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unsupported';
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'missing';
    const granted = await grantedTypes();
    const refused = CORE.filter((recordType) => !granted.includes(recordType));
    if (refused.length === CORE.length) return 'refused';
    return refused.length ? 'partial' : 'granted';
  },

  async requestAccess() {
    await initialize();
    const granted = await askToRead(CORE);
    if (granted.length) await askToRead(EXTRAS);
  },

  async readers() {
    const granted = await grantedTypes();
    const isGranted = (recordType) => granted.includes(recordType);
    return {
      workouts: isGranted('ExerciseSession') ? [workoutLogFor(isGranted)] : [],
      readings: READING_TYPES.filter(isGranted).map(readingLogOf),
      dayTotals: DAY_TOTAL_TYPES.filter(isGranted).map(dayTotalsOf),
    };
  },

  install: () => Linking.openURL(STORE_PAGE),
  openSettings: async () => openHealthConnectSettings(),
};
