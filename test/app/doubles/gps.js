// expo-location and expo-task-manager, with the habits of their native sides.
import { Platform } from 'react-native';

export function createGpsDouble() {
  const phone = { isSwitchedOn: true, grant: 'precise', isInFront: true, options: null, starts: 0 };
  let task;
  let deferred = [];
  let reportedAt = -Infinity;

  // Behind a locked screen fixes wait out the deferral, and each delivery is one of Android's jobs.
  function report(locations) {
    deferred.push(...locations);
    const waitedMs = deferred.at(-1).timestamp - reportedAt;
    if (!phone.isInFront && waitedMs < (phone.options.deferredUpdatesInterval ?? 0)) return null;
    const data = { locations: deferred };
    [reportedAt, deferred] = [deferred.at(-1).timestamp, []];
    phone.jobs += 1;
    return task({ data, error: null });
  }

  async function permission() {
    const isPrecise = phone.grant === 'precise';
    return {
      granted: phone.grant !== 'none',
      ...Platform.select({
        ios: { ios: { scope: 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' } },
        android: { android: { accuracy: isPrecise ? 'fine' : 'coarse' } },
      }),
    };
  }

  return Object.assign(phone, {
    jobs: 0,

    /** Takes `{ at, lat, lon, alt, accuracy }`, and reaches the app only while it is registered. */
    deliver(...fixes) {
      const locations = fixes.map(({ at, lat, lon, alt, accuracy }) => ({
        timestamp: at,
        coords: {
          latitude: lat,
          longitude: lon,
          accuracy,
          altitude: alt ?? 0,
          altitudeAccuracy: alt === null ? Platform.select({ ios: -1, android: 0 }) : 3,
        },
      }));
      return phone.options && report(locations);
    },
    fail: () => task({ error: { code: 0, message: 'Location is unknown.' } }),

    taskManager: { defineTask: (_, executor) => (task = executor) },
    library: {
      Accuracy: { BestForNavigation: 6 },
      ActivityType: { Fitness: 3 },
      hasServicesEnabledAsync: async () => phone.isSwitchedOn,
      getForegroundPermissionsAsync: permission,
      requestForegroundPermissionsAsync: permission,
      hasStartedLocationUpdatesAsync: async () => Boolean(phone.options),
      async startLocationUpdatesAsync(_, options) {
        if (Platform.OS === 'android' && !phone.isInFront) throw new Error('Not in front.');
        Object.assign(phone, { options, starts: phone.starts + 1 });
      },
      async stopLocationUpdatesAsync() {
        if (!phone.options) throw new Error('The task was not found.');
        phone.options = null;
      },
    },
  });
}
