// Makes Health Connect's "privacy policy" link open ours. Its library's plugin only opens the app.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withDangerousMod } = configPlugins;

const ACTIVITY = 'PrivacyPolicyActivity';

const sourceOf = (appId, url) => `package ${appId}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(${JSON.stringify(url)})))
    finish()
  }
}
`;

const named = (name) => [{ $: { 'android:name': name } }];

const UP_TO_ANDROID_13 = {
  $: {
    'android:name': `.${ACTIVITY}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [{ action: named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') }],
};

const FROM_ANDROID_14 = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${ACTIVITY}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: named('android.intent.action.VIEW_PERMISSION_USAGE'),
      category: named('android.intent.category.HEALTH_PERMISSIONS'),
    },
  ],
};

const including = (element, elements = []) => [
  ...elements.filter(({ $ }) => $['android:name'] !== element.$['android:name']),
  element,
];

function declareActivity(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.activity = including(UP_TO_ANDROID_13, application.activity);
  application['activity-alias'] = including(FROM_ANDROID_14, application['activity-alias']);
  return mod;
}

export function withPrivacyPolicy(config, url) {
  async function writeActivity(mod) {
    const main = await AndroidConfig.Paths.getMainActivityAsync(mod.modRequest.projectRoot);
    const file = path.join(path.dirname(main.path), `${ACTIVITY}.kt`);
    await writeFile(file, sourceOf(config.android.package, url));
    return mod;
  }
  const declared = withAndroidManifest(config, declareActivity);
  return withDangerousMod(declared, ['android', writeActivity]);
}
