// Domain and server tests, run as the native ES modules that the server itself loads.
export default {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{domain,server,release}/**/*.test.js'],
  transform: {},
  testTimeout: 60_000,
};
