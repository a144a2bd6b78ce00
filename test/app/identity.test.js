import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { identity } from '../../src/services/identity';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { google: { webClientId: 'web-id', iosClientId: 'ios-id' } } },
}));

test('Apple is offered only on iOS', () => {
  expect(Object.keys(identity)).toEqual(Platform.OS === 'ios' ? ['apple', 'google'] : ['google']);
});

test('Google gives its identity token, and is left signed out', async () => {
  const [configure, signOut] = ['configure', 'signOut'].map((name) =>
    jest.spyOn(GoogleSignin, name),
  );
  expect(await identity.google()).toEqual({ idToken: 'mockIdToken' });
  expect(configure).toHaveBeenCalledWith({ webClientId: 'web-id', iosClientId: 'ios-id' });
  expect(signOut).toHaveBeenCalled();
});

test('backing out of Google’s sheet is no error', async () => {
  jest.spyOn(GoogleSignin, 'signIn').mockResolvedValue({ type: 'cancelled', data: null });
  expect(await identity.google()).toBeNull();
});
