// The app's identity, native configuration and build settings.
import { PRIVACY_PATH } from './domain/privacy.js';
import { PERMISSION_TEXTS } from './plugins/permissionTexts.js';
import { withPrivacyPolicy } from './plugins/withPrivacyPolicy.js';
import { withStorageSize } from './plugins/withStorageSize.js';

const GROUND = '#0f172a';
const APP_ID = 'app.passada';
const MAPBOX_TILES =
  'https://api.mapbox.com/styles/v1/mapbox/{theme}-v11/tiles/256/{z}/{x}/{y}{density}';
// A patch of open sea, on which Mapbox draws the logo that every map of theirs must show.
const MAPBOX_LOGO =
  'https://api.mapbox.com/styles/v1/mapbox/dark-v11/static/-30,-30,10/100x32@2x?attribution=false';

const HEALTH_READS = [
  'EXERCISE',
  'HEART_RATE',
  'DISTANCE',
  'POWER',
  'ELEVATION_GAINED',
  'ACTIVE_CALORIES_BURNED',
  'TOTAL_CALORIES_BURNED',
  'SLEEP',
  'RESTING_HEART_RATE',
  'HEART_RATE_VARIABILITY',
  'OXYGEN_SATURATION',
  'RESPIRATORY_RATE',
  'SKIN_TEMPERATURE',
  'STEPS',
  'NUTRITION',
  'HYDRATION',
  'BLOOD_PRESSURE',
  'WEIGHT',
  'BODY_FAT',
  'BODY_TEMPERATURE',
  'VO2_MAX',
  'HEALTH_DATA_HISTORY',
  'HEALTH_DATA_IN_BACKGROUND',
];

const apiUrl = process.env.API_URL;
const mapboxToken = process.env.MAPBOX_TOKEN;
const google = {
  webClientId: process.env.GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.GOOGLE_IOS_CLIENT_ID,
};
const googlePlugin = google.iosClientId && [
  '@react-native-google-signin/google-signin',
  { iosUrlScheme: google.iosClientId.split('.').reverse().join('.') },
];

/** `assets` is the folder's path from the project root, which differs for the dev entry. */
export const passadaConfig = (assets) => ({
  name: 'Passada',
  slug: 'passada',
  scheme: 'passada',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: GROUND,
  icon: `${assets}/icon.png`,
  locales: Object.fromEntries(Object.entries(PERMISSION_TEXTS).map(([tag, ios]) => [tag, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: `${assets}/mark.png`, backgroundColor: GROUND },
    allowBackup: false,
    permissions: [
      // Android keeps the location task's jobs through a restart, and crashes without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      ...HEALTH_READS.map((name) => `android.permission.health.READ_${name}`),
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: `${assets}/icon.png` },
  plugins: [
    [
      'expo-splash-screen',
      { image: `${assets}/mark.png`, imageWidth: 240, backgroundColor: GROUND },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    '@react-native-community/datetimepicker',
    // Cues need iOS's audio mode, set above, but not Android's media service.
    ['expo-audio', { enableBackgroundPlayback: false }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        // A recording starts with the app in front, so "while using" is all that it needs.
        isAndroidBackgroundLocationEnabled: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['react-native-ble-plx', { modes: ['central'] }],
    withStorageSize,
    [withPrivacyPolicy, `${apiUrl}${PRIVACY_PATH}`],
    // Without a scene, an app built for iOS 27 stops at launch.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    '@kingstinct/react-native-healthkit',
    // Android draws only this icon's outline. A recording's notification uses it too.
    ['expo-notifications', { icon: `${assets}/notification.png`, color: '#2563eb' }],
    'expo-background-task',
    'expo-apple-authentication',
    googlePlugin,
  ].filter(Boolean),
  extra: {
    google,
    apiUrl,
    tileUrl: mapboxToken && `${MAPBOX_TILES}?access_token=${mapboxToken}`,
    mapLogoUrl: mapboxToken && `${MAPBOX_LOGO}&access_token=${mapboxToken}`,
  },
});

export default passadaConfig('./assets');
