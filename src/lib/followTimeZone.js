// Hermes reads the time zone once, so after travel every Date would keep the old one.
import { reloadAppAsync } from 'expo';

import { phoneTimeZone } from '../services/locale';
import { onForeground } from '../services/presence';
import { useRecorder } from '../stores/recorder';

/** Starts the JavaScript afresh when the app is opened in another zone, but never in a recording. */
export function followTimeZone() {
  const startedIn = phoneTimeZone();
  onForeground(() => {
    if (phoneTimeZone() !== startedIn && useRecorder.getState().live === null) {
      reloadAppAsync('The time zone changed');
    }
  });
}
