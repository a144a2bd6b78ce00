// The names that people know for the apps that write to a phone's health store.

// By the start of the app's Android package name or iOS bundle id, in lower case.
const NAMES = {
  'com.apple.health': 'Apple Health',
  'com.coros': 'COROS',
  'com.cronometer': 'Cronometer',
  'com.fitbit': 'Fitbit',
  'com.garmin': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.google.android.apps.healthdata': 'Health Connect',
  'com.huami': 'Zepp',
  'com.huawei': 'Huawei Health',
  'com.myfitnesspal': 'MyFitnessPal',
  'com.nike': 'Nike Run Club',
  'com.omronhealthcare': 'Omron',
  'com.ouraring': 'Oura',
  'com.samsung': 'Samsung Health',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.stt.android.suunto': 'Suunto',
  'com.wahoofitness': 'Wahoo',
  'com.whoop': 'WHOOP',
  'com.withings': 'Withings',
  'com.xiaomi': 'Mi Fitness',
  'com.yazio': 'YAZIO',
  'com.yf.smart.coros': 'COROS',
  'com.zwift': 'Zwift',
  'fi.polar': 'Polar Flow',
  'jp.co.omron': 'Omron',
};

/** Null for an app that we don't know, so that its id is never shown. */
export const originName = (origin) =>
  Object.entries(NAMES).find(([start]) => origin?.toLowerCase().startsWith(start))?.[1] ?? null;

/** The app behind a record where we know it, and otherwise its source. */
export const sourceName = ({ source, origin }, t) => originName(origin) ?? t(`sources.${source}`);
