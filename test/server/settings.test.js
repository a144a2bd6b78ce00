import { readSettings } from '@passada/server/settings';

test('every missing or wrong setting is named at once', () => {
  const read = () =>
    readSettings({ DATABASE_URL: 'mysql://here', SECRET_KEY: 'short', MAIL_FROM: '' });
  for (const complaint of [
    'DATABASE_URL must start with postgres://',
    'SMTP_URL is missing',
    'MAIL_FROM is missing',
    'SECRET_KEY must be 64 hex digits',
    'PUBLIC_URL is missing',
  ]) {
    expect(read).toThrow(complaint);
  }
});
