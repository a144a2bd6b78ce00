// A vendor's consent page and token endpoint. Codes and refresh tokens work once.
import { randomUUID } from 'node:crypto';

import { UnsecuredJWT } from 'jose';

import { newMember } from './members.js';
import { consentPage } from './pages.js';

export const CLIENT = { id: 'passada-dev', secret: 'passada-dev-secret' };

const isOurClient = ({ takesSecretInBody }, { headers, body }) =>
  takesSecretInBody
    ? body.client_id === CLIENT.id && body.client_secret === CLIENT.secret
    : headers.authorization === `Basic ${btoa(`${CLIENT.id}:${CLIENT.secret}`)}`;

export function serveOAuth(app, vendor, { clock, members, apiUrl }) {
  const { authorizePath, tokenPath, lifeS, refreshes, extraFields } = vendor.oauth;
  const callback = `${apiUrl}/v1/vendors/${vendor.id}/callback`;
  let grants = [];

  function spend(name, value) {
    const grant = value && grants.find((one) => one[name] === value);
    grants = grants.filter((one) => one !== grant);
    return grant;
  }

  app.get(authorizePath, ({ query }, reply) =>
    query.client_id === CLIENT.id && query.redirect_uri === callback
      ? reply.type('text/html').send(consentPage(vendor))
      : reply.code(400).send('Unknown client or redirect address'),
  );

  app.post(authorizePath, ({ query: { state, scope }, body }, reply) => {
    const back = (answer) =>
      reply.redirect(`${callback}?${new URLSearchParams({ ...answer, state })}`);
    if (body.answer !== 'allow') return back({ error: 'access_denied' });
    const id = Number(body.member);
    if (!members.has(id)) members.set(id, newMember(id));
    const code = randomUUID();
    grants.push({ member: members.get(id), scope, code });
    return back({ code });
  });

  app.post(tokenPath, async (request, reply) => {
    if (!isOurClient(vendor.oauth, request))
      return reply.code(401).send({ error: 'invalid_client' });
    const { body } = request;
    const former =
      body.grant_type === 'refresh_token'
        ? spend('refreshToken', body.refresh_token)
        : body.redirect_uri === callback && spend('code', body.code);
    if (!former) return reply.code(400).send({ error: 'invalid_grant' });

    const { member } = former;
    const grant = {
      member,
      accessToken: new UnsecuredJWT({ user: member.username, jti: randomUUID() }).encode(),
      refreshToken: refreshes(former.scope ?? body.scope) ? randomUUID() : undefined,
      expiresAt: clock.now().getTime() + lifeS * 1000,
    };
    grants.push(grant);
    return {
      access_token: grant.accessToken,
      token_type: 'bearer',
      expires_in: lifeS,
      refresh_token: grant.refreshToken,
      ...extraFields(member),
    };
  });

  return {
    memberOf: ({ headers }) =>
      grants.find(
        ({ accessToken, expiresAt }) =>
          headers.authorization === `Bearer ${accessToken}` && expiresAt > clock.now(),
      )?.member,
    withdraw(member) {
      grants = grants.filter((grant) => grant.member !== member);
      member.withdrawals += 1;
    },
  };
}
