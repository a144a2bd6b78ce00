// Builds the app's long-lived parts on the adapters that the entry hands in.
import { createNavigationContainerRef } from '@react-navigation/native';

import { createApi } from '../services/api';
import { onForeground, watchPresence } from '../services/presence';
import { speechFiles } from '../services/speechFiles';
import { createAccountSync } from './accountSync';
import { keepUpInBackground } from './background';
import { createCache } from './cache';
import { createExports } from './files/createExports';
import { createImports } from './files/createImports';
import { createHealthSync } from './healthSync/createHealthSync';
import { runRecorder } from './recorder/runRecorder';
import { createReminders } from './reminders/createReminders';
import { createSensors } from './sensors/createSensors';
import { createSession } from './session';
import { createUploads } from './uploads/createUploads';

export function createServices(adapters) {
  watchPresence();
  // A crash in voice mode can leave its take behind.
  speechFiles.deleteAll();

  const services = {
    ...adapters,
    cache: createCache(),
    navigation: createNavigationContainerRef(),
  };
  services.api = createApi({
    apiUrl: adapters.config.apiUrl,
    onTokenRefused: (token) => services.session.tokenRefused(token),
  });
  services.session = createSession(services);
  services.syncAccount = createAccountSync(services);
  services.uploads = createUploads(services);
  services.sensors = createSensors(services);
  services.recorder = runRecorder(services);
  services.fileImports = createImports(services);
  services.fileExports = createExports(services);
  services.healthSync = createHealthSync(services);
  services.reminders = createReminders(services);
  keepUpInBackground(services);

  const wake = () => services.session.restore().then(services.session.forgetDeleted);
  wake();
  // Launched in the background before the phone's first unlock, the keychain gave nothing.
  onForeground(wake);

  return services;
}
