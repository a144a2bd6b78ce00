// Verifies an identity token against its provider's published keys.
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

import { Refusal } from '../core/refusal.js';
import { spendNonce } from './nonces.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';

// Apple sends this claim as a boolean or as text.
const isVerified = (claims) => String(claims.email_verified) === 'true';

const PROVIDERS = {
  apple: { issuer: APPLE_ISSUER, takesNonce: true, vouchesFor: () => true },
  google: {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    // Google's phone library can't set a nonce, and on iOS it adds one of its own.
    takesNonce: false,
    // Google checked any other address only once, and it may have changed hands since.
    vouchesFor: (claims) => /@gmail\.com$/i.test(claims.email) || Boolean(claims.hd),
  },
};

export const PROVIDER_NAMES = Object.keys(PROVIDERS);

function keysAt(url, log) {
  const keyFor = createRemoteJWKSet(new URL(url));
  return (...token) =>
    keyFor(...token).catch((err) => {
      const isTokensFault =
        err instanceof errors.JWKSNoMatchingKey || err instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokensFault) throw err;
      log.warn({ err }, 'identity keys failed');
      throw new Refusal(503, 'providerUnreachable');
    });
}

/**
 * Returns `verify(provider, idToken)`, which gives `{ provider, subject, email, isProven }`. `email`
 * is null unless the provider has checked it, and `isProven` says that it still vouches for it.
 */
export function createTokenVerifier(context) {
  const { settings, clock, log } = context;
  const keySets = {};

  return async function verify(provider, idToken) {
    const own = settings.identityProviders[provider];
    if (!own) throw new Refusal(400, 'providerNotOffered');
    const { issuer, takesNonce, vouchesFor } = PROVIDERS[provider];
    keySets[provider] ??= keysAt(own.keysUrl, log);

    const { payload: claims } = await jwtVerify(idToken, keySets[provider], {
      algorithms: ['RS256'],
      issuer,
      audience: own.audience,
      requiredClaims: ['sub', 'exp'],
      currentDate: clock.now(),
    }).catch((error) => {
      throw error instanceof Refusal ? error : new Refusal(400, 'identityRefused');
    });
    if (takesNonce && !(await spendNonce(context, String(claims.nonce)))) {
      throw new Refusal(400, 'identityRefused');
    }

    const email = claims.email && isVerified(claims) ? claims.email.toLowerCase() : null;
    return { provider, subject: claims.sub, email, isProven: email !== null && vouchesFor(claims) };
  };
}
