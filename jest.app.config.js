// App tests, run once as iOS and once as Android, so that each platform's own files are loaded.
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'p-limit',
  'yocto-queue',
];

const projectFor = (platform, otherPlatform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.{js,jsx}'],
  testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup.js',
    '<rootDir>/test/app/setup.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
});

export default {
  projects: [projectFor('ios', 'android'), projectFor('android', 'ios')],
  testTimeout: 60_000,
};
