// After travel the app starts afresh, since Hermes would keep the old time zone.
import { focusManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { followTimeZone } from '../../src/lib/followTimeZone';
import { useRecorder } from '../../src/stores/recorder';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('a new time zone reloads the app, once no recording is open', () => {
  const openIn = (timeZone) => {
    getCalendars.mockReturnValue([{ timeZone }]);
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  };
  openIn('America/Sao_Paulo');
  followTimeZone();

  openIn('America/Sao_Paulo');
  useRecorder.setState({ live: { sport: 'run' } });
  openIn('America/Manaus');
  expect(reloadAppAsync).not.toHaveBeenCalled();

  useRecorder.setState({ live: null });
  openIn('America/Manaus');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
