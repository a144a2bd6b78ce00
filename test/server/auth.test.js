import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@passada/domain/calendar';

import { newAddress } from '../support/server.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();

const askCode = (email, headers) => server.stranger.post('/v1/auth/code', { email }, headers);
const verify = (email, code) => server.stranger.post('/v1/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode() {
  const email = newAddress();
  await askCode(email);
  return { email, code: server.mail.lastCodeFor(email) };
}

test('a new account has no profile, and nothing else opens until it has one', async () => {
  const athlete = await server.signIn(newAddress());
  expect((await athlete.get('/v1/me')).body).toMatchObject({ email: athlete.email, profile: null });
  expect((await athlete.patch('/v1/me', {})).body.error.code).toBe('profileNeeded');
});

test('an address and a code count as people type them', async () => {
  const first = await server.signIn('ana@example.com');
  await askCode(' Ana@Example.COM ');
  const code = server.mail.lastCodeFor('ana@example.com');
  const { body } = await verify('ANA@example.com ', `${code.slice(0, 3)} ${code.slice(3)}`);
  const again = await server.stranger.get('/v1/me', undefined, {
    authorization: `Bearer ${body.token}`,
  });
  expect(again.body.id).toBe((await first.get('/v1/me')).body.id);
});

test('a code works once, even when sent twice at the same moment', async () => {
  const { email, code } = await mailedCode();
  const replies = await Promise.all([verify(email, code), verify(email, code)]);
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
});

test.each([
  [9, 200],
  [10, 400],
])('after %i minutes a code gets %i', async (minutes, status) => {
  const { email, code } = await mailedCode();
  server.clock.advance(minutes * MINUTE_MS);
  expect((await verify(email, code)).status).toBe(status);
});

test.each([
  [4, undefined],
  [5, 'tooManyWrongCodes'],
])('after %i wrong tries the right code is refused with: %s', async (tries, refusal) => {
  const { email, code } = await mailedCode();
  await Promise.all(Array.from({ length: tries }, () => verify(email, otherThan(code))));
  expect((await verify(email, code)).body.error?.code).toBe(refusal);
});

test('replies are the same with and without an account', async () => {
  const replyTo = async (email) => [
    (await askCode(email)).body,
    (await verify(email, otherThan(server.mail.lastCodeFor(email)))).body,
  ];
  expect(await replyTo((await server.newAthlete()).email)).toEqual(await replyTo(newAddress()));
});

test('neither codes nor tokens are stored in the clear', async () => {
  const { token } = await server.newAthlete();
  const { email, code } = await mailedCode();
  const { db } = server.context;
  const stored = JSON.stringify([await db('signInCodes'), await db('sessions')]);
  for (const secret of [token, email, `"${code}"`]) expect(stored).not.toContain(secret);
});

test('the sixth code in a row to one address is refused, with the wait', async () => {
  const email = newAddress();
  for (let sent = 0; sent < 5; sent += 1) expect((await askCode(email)).status).toBe(200);
  const refused = await askCode(email);
  expect(refused.status).toBe(429);
  expect(refused.body.error.message).toMatch(/wait 15 minutes/);
});

test('one caller cannot mail any number of addresses', async () => {
  const caller = { 'x-forwarded-for': '203.0.113.9' };
  const replies = await Promise.all(
    Array.from({ length: 62 }, () => askCode(newAddress(), caller)),
  );
  expect(replies.filter((reply) => reply.status === 429)).toHaveLength(2);
});

test('the mail is in the language that the phone asks for', async () => {
  await askCode(newAddress(), { 'accept-language': 'pt-BR' });
  expect(server.mail.inbox[0].subject).toBe('Seu código de acesso ao Passada');
});

test('signing out ends one session, or all of them', async () => {
  const email = newAddress();
  const [phone, tablet, spare] = [
    await server.signIn(email),
    await server.signIn(email),
    await server.signIn(email),
  ];
  await phone.post('/v1/auth/sign-out');
  expect((await phone.get('/v1/me')).status).toBe(401);
  expect((await tablet.get('/v1/me')).status).toBe(200);
  await tablet.post('/v1/auth/sign-out', { everywhere: true });
  expect((await spare.get('/v1/me')).status).toBe(401);
});

test('the phone whose reply was lost can send its code again, and nobody else can', async () => {
  const { email, code } = await mailedCode();
  const send = (attemptId) => server.stranger.post('/v1/auth/verify', { email, code, attemptId });
  const attemptId = randomUUID();
  server.clock.advance(9.9 * MINUTE_MS);
  await send(attemptId);
  server.clock.advance(MINUTE_MS);

  for (const another of [randomUUID(), undefined]) {
    expect((await send(another)).body.error.code).toBe('expiredCode');
  }
  expect((await send(attemptId)).status).toBe(200);
  server.clock.advance(10 * MINUTE_MS);
  expect((await send(attemptId)).status).toBe(400);
});

test('a token lasts while it is used, and expires after half a year unused', async () => {
  const [regular, absent] = [await server.newAthlete(), await server.newAthlete()];
  for (let visit = 0; visit < 3; visit += 1) {
    server.clock.advance(182 * DAY_MS);
    expect((await regular.get('/v1/me')).status).toBe(200);
  }
  expect((await absent.get('/v1/me')).body.error.code).toBe('signedOut');

  await server.sweep();
  const left = await server.context.db('sessions').whereIn('userId', [regular.id, absent.id]);
  expect(left.map(({ userId }) => userId)).toEqual([regular.id]);
});
