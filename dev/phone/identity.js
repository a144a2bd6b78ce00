// Stands in for Apple's and Google's sign-in sheets, with a window of the identity stand-in.
import { AuthRequest } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { config } from './panel';

// The window returns to this same app, which hands the answer to its opener.
maybeCompleteAuthSession();

async function ask(provider, extraParams) {
  const request = new AuthRequest({
    clientId: 'passada',
    redirectUri: `${window.location.origin}/`,
    responseType: 'code id_token',
    usePKCE: false,
    extraParams,
  });
  const authorizationEndpoint = `${config.identityUrl}/${provider}/authorize`;
  const { type, params } = await request.promptAsync({ authorizationEndpoint });
  return type === 'success' ? { idToken: params.id_token, authorizationCode: params.code } : null;
}

export const identity = {
  apple: async (newNonce) => ask('apple', { nonce: await newNonce() }),
  google: () => ask('google'),
};
