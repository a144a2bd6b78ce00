// OAuth's authorization-code flow, which all three vendors follow.
import { request, troubleOf } from './request.js';
import { Trouble } from './trouble.js';

const callbackOf = ({ settings }, vendor) =>
  `${settings.publicUrl}/v1/vendors/${vendor.id}/callback`;

export function consentUrl(context, vendor, state) {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: vendor.keys.clientId,
    redirect_uri: callbackOf(context, vendor),
    ...(vendor.scope && { scope: vendor.scope }),
    state,
  });
  return `${vendor.keys.authorizeUrl}?${query}`;
}

function grantTrouble(vendor, reply) {
  const trouble = troubleOf(vendor, reply);
  if (reply.status >= 500 || trouble.code === 'rateLimited') return trouble;
  const isTokenDead = /"invalid_(grant|request)"/.test(reply.bytes.toString());
  return new Trouble(isTokenDead ? 'expired' : 'misconfigured', { status: reply.status });
}

async function askForGrant({ clock }, vendor, fields) {
  const { clientId, clientSecret, tokenUrl } = vendor.keys;
  const inBody = vendor.takesSecretInBody && { client_id: clientId, client_secret: clientSecret };
  const reply = await request(vendor, tokenUrl, {
    method: 'POST',
    headers: {
      accept: 'application/json',
      ...(!inBody && { authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}` }),
    },
    body: new URLSearchParams({ ...fields, ...inBody }),
  });
  if (!reply.ok) throw grantTrouble(vendor, reply);

  const grant = JSON.parse(reply.bytes);
  if (typeof grant.access_token !== 'string') throw new Trouble('nonsense');
  const tokens = {
    accessToken: grant.access_token,
    refreshToken: grant.refresh_token ?? fields.refresh_token,
    expiresAt: grant.expires_in ? clock.now().getTime() + grant.expires_in * 1000 : null,
  };
  return { grant, tokens };
}

/** Gives our `tokens`, and the vendor's whole answer as `grant`. */
export const exchangeCode = (context, vendor, code) =>
  askForGrant(context, vendor, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: callbackOf(context, vendor),
  });

export async function refreshTokens(context, vendor, { refreshToken }) {
  const { tokens } = await askForGrant(context, vendor, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
    ...(vendor.refreshScope && { scope: vendor.refreshScope }),
  });
  return tokens;
}
