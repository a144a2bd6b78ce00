import { DAY_MS } from '@passada/domain/calendar';
import { generateKeyPair, SignJWT, UnsecuredJWT, decodeJwt, decodeProtectedHeader } from 'jose';

import { startIdentity } from '../../dev/servers/identity.js';
import { createClient } from '../../dev/stack/client.js';
import { readSettings } from '../../server/social/settings.js';
import { MONDAY_MORNING, newAddress, PROFILE } from '../support/server.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests({ standIns: { identity: startIdentity } });

async function credential(provider, claims) {
  const { nonce } = (await server.stranger.post('/v1/auth/nonce')).body;
  const all = { email: newAddress(), nonce, ...claims };
  return { provider, ...(await server.identity.credentialFor(provider, all)) };
}

const exchange = (body) => server.stranger.post('/v1/auth/social', body);

async function accountOf(provider, claims) {
  const { body } = await exchange(await credential(provider, claims));
  return (await createClient(server.apiUrl, body.token).get('/v1/me')).body;
}

const REFUSED = { status: 400, body: { error: { code: 'identityRefused' } } };

describe.each(['apple', 'google'])('%s', (provider) => {
  test('opens a new account, and the same one the next time', async () => {
    const email = newAddress();
    const first = await accountOf(provider, { email });
    expect(first).toMatchObject({ email, profile: null });
    expect((await accountOf(provider, { email })).id).toBe(first.id);
  });

  test('joins the account of an address that it vouches for', async () => {
    const athlete = await server.newAthlete();
    const joined = await accountOf(provider, { email: athlete.email.toUpperCase() });
    expect(joined.id).toBe(athlete.id);
  });

  test('keeps the account when the address changes at the provider', async () => {
    const first = await accountOf(provider, { sub: 'steady' });
    expect(await accountOf(provider, { sub: 'steady' })).toMatchObject({ email: first.email });
  });

  test.each([
    ['expired', { exp: Date.parse(MONDAY_MORNING) / 1000 - 1 }],
    ['without an expiry', { exp: undefined }],
    ['for another audience', { aud: 'another.app' }],
    ['from another issuer', { iss: 'https://issuer.example' }],
  ])('refuses a token that is %s', async (_, claims) => {
    expect(await exchange(await credential(provider, claims))).toMatchObject(REFUSED);
  });

  test('refuses a token that is unsigned, signed by a stranger, or no token', async () => {
    const real = (await credential(provider)).idToken;
    const { privateKey } = await generateKeyPair('RS256');
    const signed = new SignJWT(decodeJwt(real)).setProtectedHeader(decodeProtectedHeader(real));
    const unsigned = new UnsecuredJWT(decodeJwt(real)).encode();
    for (const idToken of [unsigned, await signed.sign(privateKey), 'not.a.token']) {
      expect(await exchange({ provider, idToken })).toMatchObject(REFUSED);
    }
  });
});

test.each([
  ['apple', { email_verified: 'false' }],
  ['google', { email_verified: false }],
  ['google', { hd: undefined }],
])('%s with %o gets an account of its own', async (provider, claims) => {
  const athlete = await server.newAthlete();
  const signIn = () => accountOf(provider, { email: athlete.email, ...claims });
  const [first, second] = await Promise.all([signIn(), signIn()]);
  expect(first).toMatchObject({ id: second.id, email: null, profile: null });
});

test('a nonce works once, even when it is sent twice at the same moment', async () => {
  const body = await credential('apple');
  const replies = await Promise.all([exchange(body), exchange(body)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test.each([undefined, 'made-up'])('Apple’s token with the nonce %s is refused', async (nonce) => {
  expect(await exchange(await credential('apple', { nonce }))).toMatchObject(REFUSED);
});

test('only providers with settings are offered, and half a setup is named', async () => {
  const { body } = await server.stranger.get('/v1/auth/providers');
  expect(body.providers).toEqual(['apple', 'google']);
  expect(readSettings({}).identityProviders).toEqual({});
  const withoutKey = { APPLE_CLIENT_ID: 'app', APPLE_TEAM_ID: 'team', APPLE_KEY_ID: 'key' };
  expect(() => readSettings(withoutKey)).toThrow('APPLE_PRIVATE_KEY is missing');
});

describe('Google with an address that it doesn’t vouch for', () => {
  const hotmail = () => newAddress().replace('example.com', 'hotmail.example');
  const idOf = async (client) => (await client.get('/v1/me')).body.id;
  const withGoogle = async (email) =>
    createClient(server.apiUrl, (await exchange(await credential('google', { email }))).body.token);
  async function confirm(client, email) {
    await client.post('/v1/auth/code', { email });
    await client.post('/v1/auth/verify', { email, code: server.mail.lastCodeFor(email) });
  }

  test('and then a code for it, make one account', async () => {
    const email = hotmail();
    const first = await accountOf('google', { email });
    expect(first).toMatchObject({ email: null, claimedEmail: email });

    const { body } = await (await server.signIn(email)).get('/v1/me');
    expect(body).toMatchObject({ id: first.id, email, claimedEmail: null });
    expect(await accountOf('google', { email })).toEqual(body);
  });

  test('joins the address’s account only by a code that it enters itself', async () => {
    const email = hotmail();
    const ownId = await idOf(await server.signIn(email));
    const google = await withGoogle(email);
    await server.signIn(email);
    expect(await idOf(await withGoogle(email))).not.toBe(ownId);

    await confirm(google, email);
    expect(await idOf(await withGoogle(email))).toBe(ownId);
  });

  describe('and a code for it the next day', () => {
    const nextDay = () => server.clock.set(new Date(server.clock.now().getTime() + DAY_MS));
    afterEach(() => server.clock.set(MONDAY_MORNING));

    test('leaves the address’s former holder no way into its new holder’s account', async () => {
      const email = hotmail();
      const former = await withGoogle(email);
      nextDay();
      const ownId = await idOf(await server.signIn(email));
      expect((await former.get('/v1/me')).status).toBe(401);
      expect(await idOf(await withGoogle(email))).not.toBe(ownId);
    });

    test('keeps the records, and lets Google in again after a code of its own', async () => {
      const email = hotmail();
      const { body: before } = await (await withGoogle(email)).put('/v1/me', PROFILE);
      nextDay();
      const { body } = await (await server.signIn(email)).get('/v1/me');
      expect(body).toMatchObject({ id: before.id, profile: before.profile });

      await confirm(await withGoogle(email), email);
      expect(await idOf(await withGoogle(email))).toBe(before.id);
    });

    test('asks nothing more where Google was signed in', async () => {
      const email = hotmail();
      const google = await withGoogle(email);
      nextDay();
      await confirm(google, email);
      expect(await accountOf('google', { email })).toMatchObject({ id: await idOf(google), email });
    });
  });

  test('claims nothing if Google never checked the address', async () => {
    const email = hotmail();
    const stranger = await accountOf('google', { email, email_verified: false });
    expect(await idOf(await server.signIn(email))).not.toBe(stranger.id);
  });
});
