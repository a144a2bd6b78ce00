import { createExports } from '../../../src/lib/files/createExports';

// As FileSystemDownload.swift and FileSystemDownload.kt word them.
test.each([
  ['Unable to download a file: response has status 429', 'tooManyDownloads'],
  ['Unable to download a file: response has status: 503', 'unavailable'],
  ['Unable to download a file: response has status: 401', 'signedOut'],
  ['write failed: ENOSPC (No space left on device)', 'phoneFull'],
  ['Unable to download a file: The network connection was lost.', 'downloadFailed'],
])('an export that fails with “%s” says %s', async (message, code) => {
  const session = { onEnd() {}, tokenRefused: jest.fn() };
  const files = { download: () => Promise.reject(new Error(message)) };
  const { share } = createExports({ config: {}, files, session });
  await expect(share({ path: '/v1/me/export' })).rejects.toMatchObject({ code });
  expect(session.tokenRefused).toHaveBeenCalledTimes(code === 'signedOut' ? 1 : 0);
});
