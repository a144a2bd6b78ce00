// Apple's refresh token, which we hold only because Apple wants it revoked when an account goes.
import { importPKCS8, SignJWT } from 'jose';

import { decrypt, encrypt } from '../core/secrets.js';
import { APPLE_ISSUER } from './identityTokens.js';

const PATIENCE_MS = 4000;
const QUEUE = 'revokeAppleToken';

async function clientSecret({ audience, teamId, keyId, privateKey }, now) {
  const iat = Math.floor(now.getTime() / 1000);
  return new SignJWT({ iss: teamId, sub: audience, aud: APPLE_ISSUER, iat, exp: iat + 300 })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .sign(await importPKCS8(privateKey, 'ES256'));
}

async function postToApple({ settings, clock }, path, fields) {
  const { apple } = settings.identityProviders;
  const response = await fetch(apple.url + path, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: apple.audience,
      client_secret: await clientSecret(apple, clock.now()),
      ...fields,
    }),
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  const text = await response.text();
  if (!response.ok) throw Object.assign(new Error('Apple refused'), { status: response.status });
  return text;
}

/** The encrypted refresh token, or null: trouble here must not keep a proven athlete out. */
export async function sealedTokenFor(context, code) {
  try {
    const fields = { grant_type: 'authorization_code', code };
    const { refresh_token: token } = JSON.parse(await postToApple(context, '/auth/token', fields));
    return token ? await encrypt(context.settings, token) : null;
  } catch (err) {
    context.log.warn({ err }, 'Apple code exchange failed');
    return null;
  }
}

export async function queueRevocation(scope) {
  const sealedTokens = await scope
    .db('identities')
    .where({ userId: scope.athlete.id })
    .whereNotNull('sealedToken')
    .select('sealedToken');
  for (const job of sealedTokens) await scope.jobs.send(scope, QUEUE, job);
}

async function revoke(context, { sealedToken }) {
  const token = await decrypt(context.settings, sealedToken);
  await postToApple(context, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
}

// Doubling from a minute, twelve retries outlast an outage of some days.
export const REVOCATION_JOBS = {
  [QUEUE]: { handle: revoke, retryLimit: 12, retryDelay: 60, retryBackoff: true },
};
