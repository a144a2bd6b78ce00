import { startAccountServer } from '../support/accountServer.js';
import { newAddress } from '../support/server.js';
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
  await expect(app.text('taking too long to answer')).toBeVisible();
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
  await expect(app.role('heading', 'About you')).toBeVisible();
});

test.describe('on a Brazilian phone', () => {
  test.use({ locale: 'pt-BR' });

  test('the first screen and the e-mail are in Portuguese', async ({ app, server }) => {
    await app.signIn(newAddress());
    await expect(app.role('heading', 'Sobre você')).toBeVisible();
    expect(server.mail.inbox[0].text).toContain('Seu código do Passada');
  });
});
