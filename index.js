// The release entry: hands the phone's real services to the app.
import Constants from 'expo-constants';

import startApp from './app/startApp';
import { followTimeZone } from './src/lib/followTimeZone';
import { phoneAdapters } from './src/services/phoneAdapters';

startApp({
  config: Constants.expoConfig.extra,
  clock: { now: () => new Date() },
  ...phoneAdapters,
});
followTimeZone();
