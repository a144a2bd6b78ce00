import { setTimeout as sleep } from 'node:timers/promises';

import { startAccountServer } from '../support/accountServer.js';
import { newAddress, PROFILE } from '../support/server.js';
import { test as base, expect } from './fixtures.js';

const test = base.extend({
  async accountServerAnswers({ page, server }, provide) {
    let standIn;
    await provide(async (...answers) => {
      standIn = await startAccountServer(answers);
      await page.route('**/v1/auth/*', (route) =>
        route.continue({ url: route.request().url().replace(server.apiUrl, standIn.url) }),
      );
      return standIn;
    });
    await standIn?.close();
  },
});

async function askForCode(app, email = newAddress()) {
  await app.open();
  await app.field('E-mail address').fill(email);
  await app.tap('Send code');
}

test('a slow server shows progress and gets one more try', async ({
  app,
  accountServerAnswers,
}) => {
  const standIn = await accountServerAnswers('hang');
  await askForCode(app);
  await expect(app.text('Trying once more')).toBeVisible();
  await expect(app.text('taking too long to answer')).toBeVisible({ timeout: 30_000 });
  expect(standIn.requests).toEqual(['code', 'code']);
});

test('an unreachable server asks to try again, and the address is kept', async ({
  app,
  accountServerAnswers,
}) => {
  await accountServerAnswers('drop');
  await askForCode(app, 'ana@example.com');
  await expect(app.text('Check your connection and try again')).toBeVisible();
  await expect(app.field('E-mail address')).toHaveValue('ana@example.com');
});

test('a refusal shows the server’s reason', async ({ app, accountServerAnswers }) => {
  const error = { code: 'tooManyRequests', message: 'Please wait 3 minutes.' };
  await accountServerAnswers({ status: 429, body: { error } });
  await askForCode(app);
  await expect(app.text(error.message)).toBeVisible();
});

test('an expired code says so, and a new one works', async ({ app, server }) => {
  const email = newAddress();
  const enterLastCode = async () => {
    await app.field('Six-digit code').fill(server.mail.lastCodeFor(email));
    await app.tap('Sign in');
  };
  await askForCode(app, email);
  await expect(app.text('We sent a code')).toBeVisible();
  server.clock.advance(11 * 60_000);
  await enterLastCode();
  await expect(app.text('That code has expired')).toBeVisible();

  await app.tap('Send a new code');
  await expect(app.text('We sent a new code')).toBeVisible();
  await enterLastCode();
  await expect(app.role('heading', 'Your goal')).toBeVisible();
});

test('a right code signs in though its reply and the request after it are lost', async ({
  app,
  page,
  server,
}) => {
  const { email } = await server.newAthlete();
  const loseOneReply = (address) =>
    page.route(address, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await askForCode(app, email);
  await expect(app.text('We sent a code')).toBeVisible();
  await loseOneReply('**/v1/auth/verify');
  await loseOneReply('**/v1/me');
  await app.field('Six-digit code').fill(server.mail.lastCodeFor(email));
  await app.tap('Sign in');
  await expect(app.text('Check your connection')).toBeVisible();

  await page.route('**/v1/auth/verify', async (route) => {
    const response = await route.fetch();
    await sleep(11_000);
    await route.fulfill({ response });
  });
  await app.tap('Sign in');
  await expect(app.role('heading', 'This Week')).toBeVisible({ timeout: 30_000 });
});

test('Google with a Hotmail address opens that address’s account after one code', async ({
  app,
  server,
}) => {
  const email = newAddress().replace('example.com', 'hotmail.example');
  await (await server.signIn(email)).put('/v1/me', PROFILE);
  await app.signInWith('Google', email);
  await app.tap('Send code');
  await expect(app.text(`We sent a code to ${email}`)).toBeVisible();
  await app.field('Six-digit code').fill(server.mail.lastCodeFor(email));
  await app.tap('Sign in');
  await expect(app.role('heading', 'This Week')).toBeVisible();
});

test.describe('on a Brazilian phone', () => {
  test.use({ locale: 'pt-BR' });

  test('the privacy policy, first screen and e-mail are in Portuguese', async ({
    app,
    page,
    server,
  }) => {
    await app.open();
    const opening = page.waitForEvent('popup');
    await app.role('link', 'Política de privacidade').click();
    await expect((await opening).getByText('O que a sua conta guarda')).toBeVisible();
    await app.signIn(newAddress());
    await expect(app.role('heading', 'Seu objetivo')).toBeVisible();
    expect(server.mail.inbox[0].text).toContain('Seu código do Passada');
  });
});
