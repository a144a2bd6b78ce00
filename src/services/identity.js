// Apple's and Google's sign-in sheets. Each gives a credential, or null if the athlete backs out.
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { webClientId, iosClientId } = Constants.expoConfig?.extra?.google ?? {};
const isIos = Platform.OS === 'ios';

async function apple(newNonce) {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await newNonce(),
    });
    return { idToken: identityToken, authorizationCode };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function google() {
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices();
  const { type, data } = await GoogleSignin.signIn();
  if (type !== 'success') return null;
  // Left signed in, the library would never again ask which account to use.
  await GoogleSignin.signOut();
  return { idToken: data.idToken };
}

/** Holds only the providers that this build can use. */
export const identity = {
  ...(isIos && { apple }),
  ...(webClientId && (iosClientId || !isIos) && { google }),
};
