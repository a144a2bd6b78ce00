// The app's identity, native configuration and build settings.
const GROUND = '#0f172a';
const APP_ID = 'app.passada';

/** `assets` is the folder's path from the project root, which differs for the dev entry. */
export const passadaConfig = (assets) => ({
  name: 'Passada',
  slug: 'passada',
  scheme: 'passada',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: GROUND,
  icon: `${assets}/icon.png`,
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: `${assets}/mark.png`, backgroundColor: GROUND },
    allowBackup: false,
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
    [
      'expo-audio',
      {
        microphonePermission: 'Passada listens only while voice mode is open, and keeps no audio.',
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
});

export default passadaConfig('./assets');
