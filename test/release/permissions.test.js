// The generated Android manifest and Info.plist ask for what Passada needs, and nothing else.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expoCommand } from '../../dev/stack/expo.js';

const words = (text) => text.trim().split(/\s+/);

const ANDROID = words(`
  INTERNET VIBRATE RECORD_AUDIO MODIFY_AUDIO_SETTINGS
  ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION
  FOREGROUND_SERVICE FOREGROUND_SERVICE_LOCATION RECEIVE_BOOT_COMPLETED
  BLUETOOTH BLUETOOTH_ADMIN BLUETOOTH_CONNECT BLUETOOTH_SCAN
`);
const HEALTH_CONNECT = words(`
  EXERCISE HEART_RATE DISTANCE POWER ELEVATION_GAINED ACTIVE_CALORIES_BURNED TOTAL_CALORIES_BURNED
  SLEEP RESTING_HEART_RATE HEART_RATE_VARIABILITY OXYGEN_SATURATION RESPIRATORY_RATE
  SKIN_TEMPERATURE STEPS NUTRITION HYDRATION BLOOD_PRESSURE WEIGHT BODY_FAT BODY_TEMPERATURE VO2_MAX
  HEALTH_DATA_HISTORY HEALTH_DATA_IN_BACKGROUND
`).map((name) => `health.READ_${name}`);
const IOS = words('LocationWhenInUse BluetoothAlways Microphone HealthShare HealthUpdate Motion')
  .map((name) => `NS${name}UsageDescription`)
  .sort();

let config, android, ios;

beforeAll(async () => {
  const command = expoCommand(['config', '--type', 'introspect', '--json']);
  config = JSON.parse((await promisify(execFile)(...command)).stdout);
  ({ android, ios } = config._internal.modResults);
}, 120_000);

test('Android’s permissions', () => {
  const { manifest } = android.manifest;
  const asked = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .map((element) => element.$)
    .filter((permission) => permission['tools:node'] !== 'remove');
  const names = asked.map((one) => one['android:name'].replace('android.permission.', ''));
  expect(new Set(names)).toEqual(new Set([...ANDROID, ...HEALTH_CONNECT]));
  expect(asked.filter((permission) => permission['android:maxSdkVersion'])).toEqual([]);
});

test('Android keeps workouts out of backups, and has room for many', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '256' }),
  );
});

test('iOS’s permissions, each explained in both languages', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual(IOS);
  for (const key of IOS) {
    expect(ios.infoPlist[key]).toBe(config.locales.en.ios[key]);
    expect(config.locales['pt-BR'].ios[key]).toMatch(/^O Passada /);
  }
});

test('iOS’s background modes, entitlements and transport security', () => {
  expect(new Set(ios.infoPlist.UIBackgroundModes)).toEqual(
    new Set(words('location bluetooth-central audio fetch processing')),
  );
  expect(Object.keys(ios.entitlements).sort()).toEqual([
    'aps-environment',
    'com.apple.developer.applesignin',
    'com.apple.developer.healthkit',
    'com.apple.developer.healthkit.background-delivery',
  ]);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
