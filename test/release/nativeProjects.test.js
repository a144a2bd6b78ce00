// Generates the Android and iOS projects, which needs neither SDK, and reads what the stores check.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expoCommand, ROOT } from '../../dev/stack/expo.js';
import { PERMISSION_TEXTS } from '../../plugins/permissionTexts.js';

const ANDROID = 'android/app/src/main';

let folder;
const read = (file, encoding = 'utf8') => readFile(path.join(folder, file), encoding);

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'passada-native-'));
  for (const name of ['package.json', 'app.config.js', 'assets']) {
    await cp(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  for (const name of ['node_modules', 'domain', 'plugins']) {
    await symlink(path.join(ROOT, name), path.join(folder, name));
  }
  const options = { cwd: folder, env: { API_URL: 'https://api.passada.example' } };
  await promisify(execFile)(...expoCommand(['prebuild', '--no-install'], options));
}, 300_000);

afterAll(() => rm(folder, { recursive: true }));

test('iOS starts the app in a scene', async () => {
  expect(await read('ios/Passada/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*<string>EXExpoAppSceneDelegate</,
  );
  expect(await read('ios/Passada/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test.each(['en', 'pt-BR'])('iOS has every purpose text in %s', async (language) => {
  const asked = (await read('ios/Passada/Info.plist')).match(/NS\w+UsageDescription/g);
  const texts = await read(`ios/Passada/Supporting/${language}.lproj/InfoPlist.strings`);
  expect(asked).toContain('NSMotionUsageDescription');
  for (const key of asked) expect(texts).toContain(`${key} = "${PERMISSION_TEXTS[language][key]}"`);
});

test('Health Connect’s rationale opens the privacy policy, before and from Android 14', async () => {
  const activities = (await read(`${ANDROID}/AndroidManifest.xml`)).split('<activity');
  const answering = (action) => activities.filter((activity) => activity.includes(action));
  expect(answering('ACTION_SHOW_PERMISSIONS_RATIONALE')).toEqual([
    expect.stringContaining('android:name=".PrivacyPolicyActivity" android:exported="true"'),
  ]);
  expect(answering('action.VIEW_PERMISSION_USAGE')).toEqual([
    expect.stringContaining('android:targetActivity=".PrivacyPolicyActivity"'),
  ]);
  expect(await read(`${ANDROID}/java/app/passada/PrivacyPolicyActivity.kt`)).toContain(
    'Uri.parse("https://api.passada.example/privacy")',
  );
});

test('Android’s notifications have an icon of their own, under the name that recording looks for', async () => {
  expect(await read(`${ANDROID}/AndroidManifest.xml`)).toMatch(
    /notifications\.default_notification_icon" android:resource="@drawable\/notification_icon"/,
  );
  const icon = await read(`${ANDROID}/res/drawable-xxxhdpi/notification_icon.png`, null);
  const RGBA = 6;
  expect({ width: icon.readUInt32BE(16), colours: icon[25] }).toEqual({ width: 96, colours: RGBA });
});
