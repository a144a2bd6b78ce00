// Routes to list the identity providers, get a nonce, and trade an identity token for ours.
import { createRateLimit } from '../core/rateLimit.js';
import { arrayOf, object, oneOf, string } from '../http/shapes.js';
import { wordingFor } from '../http/wording.js';
import { sealedTokenFor } from './appleTokens.js';
import { signInAs } from './identities.js';
import { createTokenVerifier, PROVIDER_NAMES } from './identityTokens.js';
import { issueNonce } from './nonces.js';

const config = { access: 'public' };
const providerName = oneOf(PROVIDER_NAMES);
const credential = { ...string, minLength: 1, maxLength: 8192 };

export function routes(app, context) {
  const verify = createTokenVerifier(context);
  const limitCaller = createRateLimit(context, { name: 'socialSignIn', times: 180, seconds: 900 });

  app.get(
    '/v1/auth/providers',
    {
      config,
      schema: {
        summary: 'The identity providers that this server is set up for',
        response: { 200: object({ providers: arrayOf(providerName) }) },
      },
    },
    async () => ({ providers: Object.keys(context.settings.identityProviders) }),
  );

  app.post(
    '/v1/auth/nonce',
    {
      config,
      schema: {
        summary: 'A single-use nonce to put in an identity token',
        response: { 200: object({ nonce: string }) },
      },
    },
    async (request) => {
      await limitCaller(request.ip);
      return { nonce: await issueNonce(context) };
    },
  );

  app.post(
    '/v1/auth/social',
    {
      config,
      schema: {
        summary: 'Trade an Apple or Google identity token for a token',
        body: object(
          { provider: providerName, idToken: credential, authorizationCode: credential },
          ['provider', 'idToken'],
        ),
        response: { 200: object({ token: string }) },
      },
    },
    async (request) => {
      const { provider, idToken, authorizationCode } = request.body;
      await limitCaller(request.ip);
      const identity = await verify(provider, idToken);
      const hasAppleCode = provider === 'apple' && authorizationCode;
      const sealedToken = hasAppleCode ? await sealedTokenFor(context, authorizationCode) : null;
      const { language } = wordingFor(request).format;
      return { token: await signInAs(context, { ...identity, sealedToken, language }) };
    },
  );
}
