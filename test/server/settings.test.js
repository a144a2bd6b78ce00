import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { readSettings } from '@passada/server/settings';

import { ROOT } from '../../dev/stack/expo.js';
import { explainDatabase } from '../../server/startUp.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();

const GOOD = {
  DATABASE_URL: 'postgres://passada@/passada?host=/var/run/postgresql',
  SMTP_URL: 'smtps://me%40example.com:a%2Fb@mail.example.com',
  MAIL_FROM: 'coach@example.com',
  SECRET_KEY: 'ab'.repeat(32),
  PUBLIC_URL: 'https://example.com',
};

test('every missing or wrong setting is named at once', () => {
  const read = () =>
    readSettings({
      DATABASE_URL: 'mysql://here',
      SECRET_KEY: 'short',
      MAIL_FROM: '',
      WHOOP_CLIENT_ID: 'a',
    });
  for (const complaint of [
    'DATABASE_URL must start with postgres://',
    'SMTP_URL is missing',
    'MAIL_FROM is missing',
    'SECRET_KEY must be 64 hex digits',
    'PUBLIC_URL is missing',
    'WHOOP_CLIENT_SECRET is missing',
  ]) {
    expect(read).toThrow(complaint);
  }
});

test.each(['ab/cd', '123/cd', 'ab#cd', '123?cd'])(
  'a bare password %s is told how to be written',
  (password) => {
    expect(readSettings(GOOD).smtpUrl).toBe(GOOD.SMTP_URL);
    const read = () =>
      readSettings({ ...GOOD, SMTP_URL: `smtps://me:${password}@mail.example.com` });
    expect(read).toThrow(/SMTP_URL is not a valid address.*%2F/);
  },
);

test('a certificate from a private authority is told how to be trusted', () => {
  const refusal = new Error('self-signed certificate in certificate chain');
  expect(() => explainDatabase(refusal)).toThrow(/DATABASE_URL: self-signed.*sslrootcert=/);
});

const databaseAt = (part) => Object.assign(new URL(server.databaseUrl), part).href;

test.each([
  [
    /DATABASE_URL.*Create that database/,
    () => ({ DATABASE_URL: databaseAt({ pathname: '/absent' }) }),
  ],
  [/HOST and PORT.*free port/, () => ({ PORT: new URL(server.apiUrl).port })],
  [/TRUST_PROXY.*IP addresses/, () => ({ TRUST_PROXY: 'true' })],
])('a server that can’t start says %s', async (advice, wrong) => {
  const env = { ...GOOD, DATABASE_URL: server.databaseUrl, PORT: '0', ...wrong() };
  const starting = promisify(execFile)(process.execPath, ['server/main.js'], { cwd: ROOT, env });
  await expect(starting).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(advice) });
});
