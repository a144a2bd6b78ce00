// Raises async-storage's 6 MB limit on Android, which a few long recordings offline would fill.
import configPlugins from 'expo/config-plugins.js';

const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

export const withStorageSize = (config) =>
  configPlugins.withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [...gradle.modResults.filter(({ key }) => key !== SIZE.key), SIZE],
  }));
