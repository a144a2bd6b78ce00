// Stands in for Apple and Google: their keys and identity tokens, and Apple's token endpoints.
import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';

import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { OAuth2Issuer } from 'oauth2-mock-server';

const PROVIDERS = {
  apple: { name: 'Apple', iss: 'https://appleid.apple.com', aud: 'app.passada' },
  google: { name: 'Google', iss: 'https://accounts.google.com', aud: 'passada.apps.example' },
};
const TEAM_ID = 'PASSADADEV';
// Google gives the `hd` claim only to accounts of a Workspace domain.
const WORKSPACE_DOMAIN = 'example.com';

const consentPage = (name) => `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width" />
  <title>${name} stand-in</title>
  <form method="post" style="font: 16px system-ui; display: grid; gap: 16px; max-width: 320px; margin: 64px auto">
    <h1>${name} stand-in</h1>
    <label for="email">Sign in to Passada as</label>
    <input id="email" name="email" type="email" value="ana@example.com" required style="font: inherit; padding: 12px" />
    <button style="font: inherit; padding: 12px">Continue</button>
  </form>
</html>`;

export async function startIdentity({ clock, host, publicHost }) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const teamKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const codes = new Set();
  const apple = { isDown: false, refreshTokens: new Set() };

  /** What the provider's library hands the app. `claims` replace the usual ones. */
  async function credentialFor(provider, { email, ...claims }) {
    const { iss, aud } = PROVIDERS[provider];
    const iat = Math.floor(clock.now() / 1000);
    const sub = createHash('sha256').update(`${provider} ${email}`).digest('hex').slice(0, 21);
    const isWorkspace = email.toLowerCase().endsWith(`@${WORKSPACE_DOMAIN}`);
    const own =
      provider === 'apple'
        ? { email_verified: 'true' }
        : { email_verified: true, ...(isWorkspace && { hd: WORKSPACE_DOMAIN }) };
    const usual = { iss, aud, sub, email, iat, nbf: undefined, exp: iat + 600 };
    const idToken = await issuer.buildToken({
      scopesOrTransform: (_, payload) => Object.assign(payload, usual, own, claims),
    });
    if (provider !== 'apple') return { idToken };
    const authorizationCode = randomUUID();
    codes.add(authorizationCode);
    return { idToken, authorizationCode };
  }

  async function checkClient({ body }, reply) {
    if (apple.isDown) return reply.code(503).send();
    const expected = { issuer: TEAM_ID, subject: body.client_id, audience: PROVIDERS.apple.iss };
    await jwtVerify(body.client_secret, teamKeys.publicKey, {
      ...expected,
      currentDate: clock.now(),
    }).catch(() => reply.code(400).send({ error: 'invalid_client' }));
  }

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);

  app.get('/:provider/auth/keys', async () => ({ keys: issuer.keys.toJSON() }));

  app.get('/:provider/authorize', ({ params }, reply) =>
    reply.type('text/html').send(consentPage(PROVIDERS[params.provider].name)),
  );

  app.post('/:provider/authorize', async ({ params, query, body }, reply) => {
    const claims = { email: body.email, nonce: query.nonce };
    const { idToken, authorizationCode: code } = await credentialFor(params.provider, claims);
    const answer = { state: query.state, id_token: idToken, ...(code && { code }) };
    return reply.redirect(`${query.redirect_uri}#${new URLSearchParams(answer)}`);
  });

  app.post('/apple/auth/token', { preHandler: checkClient }, async ({ body }, reply) => {
    if (!codes.delete(body.code)) return reply.code(400).send({ error: 'invalid_grant' });
    const token = randomUUID();
    apple.refreshTokens.add(token);
    return { access_token: randomUUID(), token_type: 'Bearer', refresh_token: token };
  });

  app.post('/apple/auth/revoke', { preHandler: checkClient }, ({ body }, reply) => {
    apple.refreshTokens.delete(body.token);
    reply.send();
  });

  await app.listen({ host, port: 0 });
  const url = `http://${publicHost}:${app.server.address().port}`;
  issuer.url = url;

  return {
    env: {
      APPLE_CLIENT_ID: PROVIDERS.apple.aud,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: 'DEVKEY',
      APPLE_PRIVATE_KEY: teamKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      APPLE_URL: `${url}/apple`,
      GOOGLE_CLIENT_IDS: PROVIDERS.google.aud,
      GOOGLE_KEYS_URL: `${url}/google/auth/keys`,
    },
    appConfig: { identityUrl: url },
    apple,
    credentialFor,
    close: () => app.close(),
  };
}
