// The phone's GPS, through an expo-location task that goes on while the screen is locked.
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

const TASK = 'recording';

// From Android 16 each delivery to a locked phone spends the app's daily quota of jobs, and fixes
// are lost once that is gone. So there they come three at a time.
const androidOptions = () => ({
  timeInterval: 1000,
  distanceInterval: 0,
  deferredUpdatesInterval: Platform.Version >= 36 ? 2500 : 0,
});

const fixOf = ({ timestamp, coords }) => ({
  at: timestamp,
  lat: coords.latitude,
  lon: coords.longitude,
  // An unknown altitude comes as a number too, and only its accuracy gives it away.
  alt: coords.altitudeAccuracy > 0 ? coords.altitude : null,
  accuracy: coords.accuracy ?? 0,
});

export const location = {
  /** Call it while the bundle loads: a fix that finds no task defined ends the updates. */
  listen: (onFixes) =>
    TaskManager.defineTask(TASK, async ({ data }) => onFixes(data?.locations?.map(fixOf) ?? [])),

  /** 'granted', 'denied', 'approximate' or 'off'. With `ask`, the phone may show its dialog. */
  async access({ ask }) {
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    const { granted, android, ios } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return 'denied';
    return android?.accuracy === 'fine' || ios?.accuracy === 'full' ? 'granted' : 'approximate';
  },

  /** Starts or restarts the updates. Android shows the notice, and rejects unless we are in front. */
  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.BestForNavigation,
      ...(Platform.OS === 'android' && androidOptions()),
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },

  openSettings: (access) =>
    access === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
