import { Linking, Platform } from 'react-native';

import { consentPage } from '../../src/services/consentPage';

const mockBrowser = { openAuthSessionAsync: jest.fn(), openBrowserAsync: jest.fn() };
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  openAuthSessionAsync: (...given) => mockBrowser.openAuthSessionAsync(...given),
  openBrowserAsync: (...given) => mockBrowser.openBrowserAsync(...given),
}));

const CONSENT = 'https://vendor.example/authorize';
const RETURNED = 'passada://devices?ticket=a.b-c';

beforeEach(() => Linking.addEventListener.mockReturnValue({ remove() {} }));

test('gives null when the athlete closes the page', async () => {
  mockBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  mockBrowser.openBrowserAsync.mockResolvedValue({ type: 'cancel' });
  expect(await consentPage.open(CONSENT)).toBeNull();
});

test('gives the address that the consent page returned to', async () => {
  mockBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'success', url: RETURNED });
  mockBrowser.openBrowserAsync.mockResolvedValue({ type: 'opened' });

  const opening = consentPage.open(CONSENT);
  // Android has no sign-in session of its own: the address arrives as a link to the app.
  if (Platform.OS === 'android') Linking.addEventListener.mock.lastCall[1]({ url: RETURNED });
  expect(new URL(await opening).searchParams.get('ticket')).toBe('a.b-c');
});
